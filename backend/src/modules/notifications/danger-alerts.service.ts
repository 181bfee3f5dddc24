import type { DangerType } from '@vadrouille/domain/dangers/danger';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../server-dependencies';
import { publishToAll, publishToUsers } from '../live/live-events.repository';
import { listNearbyUserIds } from './alert-positions.repository';
import { updateSubjectRows } from './notifications.repository';

interface CreatedDanger extends Coordinates {
  id: string;
  type: DangerType;
  placeId: string;
  placeName: string;
  authorId: string;
}

/** Makes every open app refetch its dangers when `transaction` commits. */
export function publishDangerChange(transaction: Database): Promise<void> {
  return publishToAll(transaction, { type: 'dangers_changed' });
}

/** Publishes the change, and alerts the nearby users other than the author. It is idempotent. */
export async function publishNewDanger(
  { pushGateway, clock }: Pick<ServerDependencies, 'pushGateway' | 'clock'>,
  transaction: Database,
  danger: CreatedDanger,
): Promise<void> {
  const { id, type, placeId, placeName, authorId } = danger;
  const nearbyUserIds = await listNearbyUserIds(transaction, danger, clock.getNow());
  await pushGateway.send(
    nearbyUserIds.filter((userId) => userId !== authorId),
    { kind: 'danger', subjectId: id, dangerType: type, placeId, placeName },
    transaction,
  );
  await publishDangerChange(transaction);
}

/** Corrects the alerts already sent for `dangerId`, without notifying their users again. */
export async function updateDangerAlerts(
  transaction: Database,
  dangerId: string,
  dangerType: DangerType,
): Promise<void> {
  const subject = { kind: 'danger', subjectId: dangerId } as const;
  const userIds = await updateSubjectRows(transaction, subject, { dangerType });
  await publishToUsers(transaction, userIds, { type: 'inbox_changed' });
}
