import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import type { CreationKey } from '../../http/pagination';
import type { PhotosTable } from './photos.tables';

export type PhotoRow = Selectable<PhotosTable>;

function selectVisiblePhotos(
  database: Database,
): SelectQueryBuilder<Tables, 'photos' | 'places', PhotoRow> {
  return database
    .selectFrom('photos')
    .innerJoin('places', 'places.id', 'photos.placeId')
    .where('photos.status', '=', 'visible')
    .where('places.status', '=', 'published')
    .selectAll('photos');
}

export function findVisiblePhoto(database: Database, id: string): Promise<PhotoRow | undefined> {
  return selectVisiblePhotos(database).where('photos.id', '=', id).executeTakeFirst();
}

/** Lists the photos of `placeId`, oldest first. */
export function listVisiblePhotos(
  database: Database,
  { placeId, after, rowCount }: { placeId: string; after?: CreationKey; rowCount: number },
): Promise<PhotoRow[]> {
  let query = selectVisiblePhotos(database).where('photos.placeId', '=', placeId);
  if (after) {
    query = query.where(sql`(photos.created_at, photos.id)`, '>', sql`(${after[0]}, ${after[1]})`);
  }
  return query.orderBy('photos.createdAt').orderBy('photos.id').limit(rowCount).execute();
}
