import type { Danger } from '@vadrouille/domain/dangers/danger';
import type { ModeratedDanger } from '@vadrouille/domain/dangers/moderated-danger';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { DangerIndex } from '@vadrouille/domain/offline/archive-format';

import { ForbiddenError, NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { SigningDependencies } from '../../infrastructure/images/photo-signature';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { recordDeletion } from '../contributions/tombstones.service';
import { type DecisionDependencies, logDecision } from '../decision-log/decision-log.service';
import { publishDangerChange } from '../notifications/danger-alerts.service';
import { withdrawNotifications } from '../notifications/inbox.service';
import { getPublishedPlace } from '../places/places.service';
import type { UserRow } from '../users/users.tables';
import { convertDangerRow, convertModeratedDangerRow, getDangerStatus } from './danger-reply';
import {
  anonymizeDangers,
  type DangerFilter,
  type DangerRow,
  listActiveDangers,
  listRegionDangers,
  lockDanger,
  updateDanger,
} from './dangers.repository';

export { redirectDangers } from './dangers.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

export async function listDangers(
  { database, clock }: Dependencies,
  query: PageQuery & DangerFilter,
  viewerId?: string,
): Promise<Page<Danger>> {
  const now = clock.getNow();
  const rows = await listActiveDangers(database, query, getCreationRange(query), now);
  const convertRow = (row: DangerRow): Danger => convertDangerRow(row, now, viewerId);
  return createPage(rows, { limit: query.limit, getKey: getCreationKey, convertRow });
}

export async function listPlaceDangers(
  dependencies: Dependencies,
  placeId: string,
  query: PageQuery,
  viewerId?: string,
): Promise<Page<Danger>> {
  const place = await getPublishedPlace(dependencies.database, placeId);
  return listDangers(dependencies, { ...query, placeId: place.id }, viewerId);
}

/** Includes confirmed dangers, which stay until someone resolves them. */
export async function listModeratedDangers(
  dependencies: Dependencies & SigningDependencies,
  query: PageQuery,
): Promise<Page<ModeratedDanger>> {
  const { database, clock } = dependencies;
  const rows = await listActiveDangers(database, {}, getCreationRange(query), clock.getNow());
  const convertRow = (row: DangerRow): ModeratedDanger =>
    convertModeratedDangerRow(dependencies, row);
  return createPage(rows, { limit: query.limit, getKey: getCreationKey, convertRow });
}

export async function readDangerIndex(
  { database, clock }: Dependencies,
  placeIds: string[],
  bbox?: BoundingBox,
): Promise<DangerIndex> {
  const now = clock.getNow();
  const rows = await listRegionDangers(database, { placeIds, bbox }, now);
  const dangers = rows.map((row) => ({ ...convertDangerRow(row, now), placeIds: row.placeIds }));
  return { placeIds, dangers };
}

/** It is idempotent, and leaves an expired or rejected danger as it is. */
export async function resolveDanger(
  dependencies: DecisionDependencies,
  user: Pick<UserRow, 'id' | 'role'>,
  id: string,
): Promise<Danger> {
  const { database, clock } = dependencies;
  // An author retracts a queued report this way, possibly before it has arrived.
  await recordDeletion(database, { userId: user.id, id });
  return runTransaction(database, async (transaction) => {
    const row = await lockDanger(transaction, id);
    if (!row) throw new NotFoundError('danger', id);
    if (row.userId !== user.id && user.role !== 'moderator') {
      throw new ForbiddenError('not_author', `danger (${id}) belongs to another user`);
    }
    const now = clock.getNow();
    if (getDangerStatus(row, now) !== 'active') return convertDangerRow(row, now, user.id);
    await updateDanger(transaction, id, { status: 'resolved', resolvedAt: now });
    await logDecision(
      dependencies,
      transaction,
      { targetType: 'danger', targetId: id, action: 'resolve', reason: '', moderatorId: user.id },
      { authorId: row.userId, placeId: row.placeId },
    );
    await withdrawNotifications(transaction, 'danger', id);
    await publishDangerChange(transaction);
    return convertDangerRow({ ...row, status: 'resolved' }, now, user.id);
  });
}

/** An active danger stays, without its author, note or photo. */
export async function deleteUserDangers(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const activeCount = await anonymizeDangers(transaction, userId, now);
  if (activeCount > 0) await publishDangerChange(transaction);
}
