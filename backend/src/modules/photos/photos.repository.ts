import {
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.repository';
import { buildActiveDangerCondition } from '../dangers/danger-conditions.repository';
import { FOLLOW_REDIRECTS } from '../places/places.sql';
import { buildContributionColumns, type ContributionColumns } from '../votes/votes.repository';
import type { PhotosTable } from './photos.tables';

export type PhotoRow = Selectable<PhotosTable> & ContributionColumns;
/** `place` and `placeStatus` are meaningless when `placeId` is null. */
export type UploadRow = PhotoRow;
type PhotoSelection = SelectQueryBuilder<Tables, 'photos' | 'places', PhotoRow>;

export const PHOTO_ORDER_COLUMNS = ['photos.createdAt', 'photos.id'] as const;

/** Selects the photos that have a place, whatever the status of either. */
export function selectPhotos(database: Database, viewerId?: string): PhotoSelection {
  return database
    .selectFrom('photos')
    .innerJoin('places', 'places.id', 'photos.placeId')
    .selectAll('photos')
    .select(buildContributionColumns('photo', viewerId));
}

export function selectPublicPhotos(database: Database, viewerId?: string): PhotoSelection {
  return selectPhotos(database, viewerId)
    .where('photos.status', '=', 'visible')
    .where(buildUnblockedCondition('photos.userId', viewerId))
    .where('places.status', '=', 'published');
}

export function findPublicPhoto(database: Database, id: string): Promise<PhotoRow | undefined> {
  return selectPublicPhotos(database).where('photos.id', '=', id).executeTakeFirst();
}

/** Selects photos with or without a place. */
export function selectUploads(database: Database, viewerId?: string): PhotoSelection {
  return database
    .selectFrom('photos')
    .leftJoin('places', 'places.id', 'photos.placeId')
    .selectAll('photos')
    .select(buildContributionColumns('photo', viewerId)) as unknown as PhotoSelection;
}

/** For `selectUploads`. False for an unattached photo and for that of an unpublished place. */
export const IS_PHOTO_PUBLISHED = sql<boolean>`
  (places.status = 'published' OR photos.purpose IS NOT NULL)`;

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
export function findUpload(database: Database, id: string): Promise<UploadRow | undefined> {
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
  database: Database,
  values: Insertable<PhotosTable>,
): Promise<boolean> {
  const result = await database
    .insertInto('photos')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Returns false unless `id` is an unattached photo of `userId`. */
export async function updateUnattachedPhoto(
  database: Database,
  { id, userId, ...changes }: Updateable<PhotosTable> & { id: string; userId: string },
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
  database: Database,
  photoIds: readonly string[],
): Promise<{ id: string; placeId: string | null }[]> {
  return database
    .deleteFrom('photos')
    .where('id', '=', sql<string>`ANY(${photoIds})`)
    .returning(['id', 'placeId'])
    .execute();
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
