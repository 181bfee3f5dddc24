import { type Insertable, sql, type Updateable } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { buildActiveDangerCondition } from '../contributions/contributions.sql';
import { executeContentWrite } from '../places/place-statistics.service';
import { FOLLOW_REDIRECTS } from '../places/places.sql';
import {
  IS_PHOTO_PUBLISHED,
  PHOTO_ORDER_COLUMNS,
  type PhotoRow,
  selectPhotos,
  selectPublicPhotos,
  selectUploads,
} from './photos.sql';
import type { PhotosTable } from './photos.tables';

export function findPublicPhoto(database: Database, id: string): Promise<PhotoRow | undefined> {
  return selectPublicPhotos(database).where('photos.id', '=', id).executeTakeFirst();
}

/** The photo of a danger is public only while that danger is active at `now`. */
export async function isPhotoPublic(database: Database, id: string, now: Date): Promise<boolean> {
  const selection = selectUploads(database)
    .clearSelect()
    .select('photos.id')
    .where('photos.status', '=', 'visible')
    .where(IS_PHOTO_PUBLISHED)
    .where(sql<boolean>`(photos.purpose IS DISTINCT FROM 'danger' OR EXISTS (
      SELECT FROM dangers WHERE photo_id = photos.id AND ${buildActiveDangerCondition(now)}
    ))`);
  return (await selection.where('photos.id', '=', id).executeTakeFirst()) !== undefined;
}

/** Finds a photo with or without a place. */
export function findUpload(database: Database, id: string): Promise<PhotoRow | undefined> {
  return selectUploads(database).where('photos.id', '=', id).executeTakeFirst();
}

/** Lists the public photos of `placeId`, oldest first. */
export function listPhotosOfPlace(
  database: Database,
  placeId: string,
  range: CreationRange,
  viewerId?: string,
): Promise<PhotoRow[]> {
  const selection = selectPublicPhotos(database, viewerId).where('photos.placeId', '=', placeId);
  return applyCreationRange(selection, PHOTO_ORDER_COLUMNS, range, 'asc').execute();
}

/** Lists the photos that `userId` has on published places, hidden ones included, newest first. */
export function listPhotosOfUser(
  database: Database,
  userId: string,
  range: CreationRange,
): Promise<PhotoRow[]> {
  const selection = selectPhotos(database)
    .where('photos.userId', '=', userId)
    .where('places.status', '=', 'published');
  return applyCreationRange(selection, PHOTO_ORDER_COLUMNS, range).execute();
}

/** Returns false when a photo already has `values.id`, or its user already has an entry. */
export async function insertPhoto(
  transaction: Database,
  values: Insertable<PhotosTable>,
): Promise<boolean> {
  const insertion = transaction
    .insertInto('photos')
    .values(values)
    .onConflict((conflict) => conflict.doNothing());
  return (await executeContentWrite(transaction, insertion.returning('placeId'))).length > 0;
}

export async function updatePhotoPlace(
  transaction: Database,
  id: string,
  placeId: string,
): Promise<void> {
  // A subquery of RETURNING reads the row as it was before the statement.
  const previousPlaceId = transaction.selectFrom('photos').select('placeId').where('id', '=', id);
  const update = transaction.updateTable('photos').set({ placeId }).where('id', '=', id);
  await executeContentWrite(
    transaction,
    update.returning(['placeId', previousPlaceId.as('previousPlaceId')]),
  );
}

/** Returns false unless `id` is an unattached photo of `userId`. */
export async function updateUnattachedPhoto(
  database: Database,
  {
    id,
    userId,
    ...changes
  }: Omit<Updateable<PhotosTable>, 'placeId'> & { id: string; userId: string },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('photos')
    .set(changes)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where('placeId', 'is', null)
    .where('purpose', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

/** Locks the uploads made before `time` that are still attached to nothing. */
export function lockUnattachedPhotos(transaction: Database, time: Date): Promise<{ id: string }[]> {
  return transaction
    .selectFrom('photos')
    .select('id')
    .where('placeId', 'is', null)
    .where('purpose', 'is', null)
    .where('createdAt', '<', time)
    .forUpdate()
    .skipLocked()
    .execute();
}

export function deletePhotoRows(
  transaction: Database,
  photoIds: readonly string[],
): Promise<{ id: string }[]> {
  const deletion = transaction.deleteFrom('photos').where('id', '=', sql<string>`ANY(${photoIds})`);
  return executeContentWrite(transaction, deletion.returning(['id', 'placeId']));
}

export async function listPhotoIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ id }) => id);
}

export async function redirectPhotos(database: Database): Promise<void> {
  await sql`UPDATE photos ${FOLLOW_REDIRECTS}`.execute(database);
}
