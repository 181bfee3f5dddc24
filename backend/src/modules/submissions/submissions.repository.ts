import type { CheckResult } from '@vadrouille/domain/contributions/check-reason';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { DUPLICATE_RADIUS_M } from '@vadrouille/domain/submissions/limits';
import type { DuplicatePlace, Submission } from '@vadrouille/domain/submissions/submission';
import { sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { buildPlaceCondition, buildUnindexedDistanceM } from '../places/place-conditions.sql';
import { buildAuthorColumn } from '../users/users.sql';

export type SubmissionRow = Omit<
  Submission,
  'photos' | 'submittedBy' | 'createdAt' | 'checkedAt'
> & {
  userId: string | null;
  createdAt: Date;
  checkedAt: Date | null;
};

export interface SubmissionFilter {
  id?: string;
  userId?: string;
  /** Keeps the submissions that await a moderator. */
  isFlagged?: true;
}

/** Lists the moderators' queue oldest first, and any other selection newest first. */
export function listSubmissionRows(
  database: Database,
  { id, userId, isFlagged }: SubmissionFilter,
  range: CreationRange,
): Promise<SubmissionRow[]> {
  let query = database
    .selectFrom('submissions')
    .innerJoin('places', 'places.id', 'submissions.placeId')
    .select(['id', 'name', 'category', 'lat', 'lon', 'commune', 'department', 'status', 'source'])
    .select(['isCommuneApproximate', 'createdAt', 'userId', 'verdict', 'reasons', 'checkedAt'])
    .select(({ fn }) => fn.coalesce('descriptionFr', 'descriptionEn').as('description'))
    .select(buildAuthorColumn('submissions.userId'));
  if (id) query = query.where('id', '=', id);
  if (userId) query = query.where('userId', '=', userId);
  if (isFlagged) query = query.where('status', '=', 'pending').where('verdict', '=', 'review');
  return applyCreationRange(
    query,
    ['createdAt', 'id'],
    range,
    isFlagged ? 'asc' : 'desc',
  ).execute();
}

export async function findSubmissionRow(
  database: Database,
  filter: SubmissionFilter & { id: string },
): Promise<SubmissionRow | undefined> {
  return (await listSubmissionRows(database, filter, { rowCount: 1 }))[0];
}

/** Locks and returns the pending and rejected submissions of `userId`. */
export function lockUnpublishedSubmissions(
  transaction: Database,
  userId: string,
): Promise<Pick<SubmissionRow, 'id' | 'status'>[]> {
  return transaction
    .selectFrom('submissions')
    .innerJoin('places', 'places.id', 'submissions.placeId')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .where('status', '<>', 'published')
    .orderBy('id')
    .forNoKeyUpdate('places')
    .execute();
}

export async function insertSubmission(
  database: Database,
  submission: { placeId: string; userId: string },
): Promise<void> {
  await database.insertInto('submissions').values(submission).execute();
}

/** Returns false when the submission is gone or already has a verdict. */
export async function saveCheckResult(
  database: Database,
  placeId: string,
  result: CheckResult & { checkedAt: Date },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('submissions')
    .set(result)
    .where('placeId', '=', placeId)
    .where('verdict', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function savePublicationTime(
  database: Database,
  placeId: string,
  publishedAt: Date,
): Promise<void> {
  const update = database.updateTable('submissions').set({ publishedAt });
  await update.where('placeId', '=', placeId).execute();
}

/** Serializes automatic verdicts until the transaction ends. */
export async function lockVerdicts(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('submission_verdicts'))`.execute(transaction);
}

/** Clears the author of those of `placeIds` that other users reviewed or photographed. Returns their ids. */
export async function anonymizeSharedSubmissions(
  transaction: Database,
  placeIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ placeId: string }>`
    UPDATE submissions SET user_id = NULL
    WHERE place_id = ANY(${placeIds}) AND EXISTS (
      SELECT FROM (
        SELECT place_id, user_id FROM reviews UNION ALL SELECT place_id, user_id FROM photos
      ) AS content
      WHERE content.place_id = submissions.place_id AND content.user_id <> submissions.user_id
    )
    RETURNING place_id
  `.execute(transaction);
  return rows.map(({ placeId }) => placeId);
}

/** Lists the published places of the same category within `DUPLICATE_RADIUS_M`, nearest first. */
export function listPossibleDuplicates(
  database: Database,
  { category, ...near }: Coordinates & { category: PlaceCategory },
): Promise<DuplicatePlace[]> {
  return database
    .selectFrom('places')
    .select(['id', 'name', sql<number>`round(${buildUnindexedDistanceM(near)})`.as('distanceM')])
    .where(
      buildPlaceCondition({
        includeUnlisted: true,
        category: [category],
        near,
        radiusKm: DUPLICATE_RADIUS_M / 1000,
      }),
    )
    .orderBy('distanceM')
    .orderBy('id')
    .execute();
}
