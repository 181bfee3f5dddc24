import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { NotificationPayload } from '@vadrouille/domain/notifications/notification';

import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listNearbyUserIds } from './alert-positions.repository';
import { publishToAll, publishToUsers } from './live-events.repository';
import { listSubjectIds, updateSubjectRows } from './notifications.repository';

export type DangerAlert = Extract<NotificationPayload, { kind: 'danger' }>;

/** Makes every open app refetch its dangers when `transaction` commits. */
export function publishDangerChange(transaction: Database): Promise<void> {
  return publishToAll(transaction, { type: 'dangers_changed' });
}

/** Sends `alert` to the users near `danger`, other than its author, `danger.userId`. */
export async function sendNearbyAlerts(
  { pushGateway, clock }: Pick<ServerDependencies, 'pushGateway' | 'clock'>,
  transaction: Database,
  danger: Coordinates & { userId: string | null },
  alert: DangerAlert,
): Promise<void> {
  const nearbyUserIds = await listNearbyUserIds(transaction, danger, clock.getNow());
  const recipientIds = nearbyUserIds.filter((userId) => userId !== danger.userId);
  await pushGateway.send(recipientIds, alert, transaction);
}

/** Corrects the alerts already sent for `alert.subjectId`, without notifying their users again. */
export async function updateDangerAlerts(transaction: Database, alert: DangerAlert): Promise<void> {
  const { kind, subjectId } = alert;
  const userIds = await updateSubjectRows(transaction, { kind, subjectId }, alert);
  await publishToUsers(transaction, userIds, { type: 'inbox_changed' });
}

/** Lists the dangers that have an alert in the inbox of `userId`, or else in any inbox. */
export function listAlertedDangerIds(database: Database, userId?: string): Promise<string[]> {
  return listSubjectIds(database, { kind: 'danger', userId });
}
