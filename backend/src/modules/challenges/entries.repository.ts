import type { HiddenReason } from '@vadrouille/domain/contributions/contribution';
import { sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { buildUnblockedCondition } from '../blocks/blocks.sql';
import { PHOTO_ORDER_COLUMNS, type PhotoRow, selectUploads } from '../photos/photos.sql';
import type { ChallengeRow } from './challenges.tables';

/** Lists the visible entries of `challengeId`, newest first. */
export function listEntryRows(
  database: Database,
  challengeId: string,
  range: CreationRange,
  viewerId?: string,
): Promise<PhotoRow[]> {
  const selection = selectUploads(database, viewerId)
    .where('photos.challengeId', '=', challengeId)
    .where('photos.status', '=', 'visible')
    .where(buildUnblockedCondition('photos.userId', viewerId));
  return applyCreationRange(selection, PHOTO_ORDER_COLUMNS, range).execute();
}

/** Lists the winners of `challenges` and the entries of `viewerId` in them, hidden ones included. */
export function listWinnerAndViewerEntries(
  database: Database,
  challenges: ChallengeRow[],
  viewerId?: string,
): Promise<PhotoRow[]> {
  const winnerIds = challenges.flatMap(({ winnerPhotoId }) => winnerPhotoId ?? []);
  return selectUploads(database, viewerId)
    .where('photos.challengeId', '=', sql<string>`ANY(${challenges.map(({ id }) => id)})`)
    .where(sql<boolean>`(photos.id = ANY(${winnerIds}) OR photos.user_id = ${viewerId ?? null})`)
    .where(buildUnblockedCondition('photos.userId', viewerId))
    .execute();
}

export interface RankedEntry {
  id: string;
  userId: string;
  hiddenReason: HiddenReason | null;
  voteCount: number;
}

/** Ranks entries by their Helpful votes before `endsAt`, then by age. A lock blocks their deletion. */
export async function listRankedEntries(
  database: Database,
  { id, endsAt }: ChallengeRow,
  { shouldLock = false }: { shouldLock?: boolean } = {},
): Promise<RankedEntry[]> {
  const { rows } = await sql<RankedEntry>`
    SELECT id, user_id, hidden_reason, (
      SELECT count(*) FROM votes
      WHERE photo_id = photos.id AND kind = 'helpful' AND votes.created_at < ${endsAt}
    ) AS vote_count
    FROM photos WHERE challenge_id = ${id}
    ORDER BY vote_count DESC, created_at, id
    ${sql.raw(shouldLock ? 'FOR KEY SHARE' : '')}
  `.execute(database);
  return rows;
}
