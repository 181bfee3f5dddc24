import { sql } from 'kysely';

import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { ImportedPhotosTable } from '../../modules/catalogue/catalogue.tables';

export type ImportedPhoto = ImportedPhotosTable;

export function listImportedPhotos(database: Database): Promise<ImportedPhoto[]> {
  return database.selectFrom('importedPhotos').selectAll().execute();
}

export async function saveImportedPhotos(
  database: Database,
  photos: readonly ImportedPhoto[],
): Promise<void> {
  await upsertRows(database, 'importedPhotos', ['id'], photos);
}

export async function deleteImportedPhoto(database: Database, photoId: string): Promise<void> {
  await database.deleteFrom('importedPhotos').where('id', '=', photoId).execute();
  await database.deleteFrom('photos').where('id', '=', photoId).execute();
}

/** Gives each imported photo to the place that has its source. */
export async function attachImportedPhotos(database: Database): Promise<void> {
  // Galleries sort by creation time, so the offset keeps the order of credits.json.
  await sql`
    INSERT INTO photos (id, place_id, width, height, credit, perceptual_hash, created_at)
    SELECT id, place_id, width, height, credit, perceptual_hash,
      now() + sort_index * interval '1 millisecond'
    FROM imported_photos
    JOIN (
      SELECT place_id, unnest(source_ids) AS source_id
      FROM imported_places WHERE status_before_withdrawal IS NULL
    ) AS sources USING (source_id)
    ON CONFLICT (id) DO UPDATE SET place_id = excluded.place_id, credit = excluded.credit,
      perceptual_hash = excluded.perceptual_hash
    WHERE (photos.place_id, photos.credit, photos.perceptual_hash)
      IS DISTINCT FROM (excluded.place_id, excluded.credit, excluded.perceptual_hash)
  `.execute(database);
}

/** Clears covers whose photo moved to another place, then fills in the missing ones. */
export async function updateCoverPhotos(database: Database): Promise<void> {
  await sql`
    UPDATE places SET cover_photo_id = NULL
    FROM photos WHERE photos.id = places.cover_photo_id AND photos.place_id <> places.id
  `.execute(database);
  await sql`
    UPDATE places SET cover_photo_id = covers.id
    FROM (
      SELECT DISTINCT ON (place_id) place_id, id FROM photos WHERE status = 'visible'
      ORDER BY place_id, credit IS NULL, created_at, id
    ) AS covers
    WHERE places.id = covers.place_id AND places.cover_photo_id IS NULL
      AND places.source = 'catalogue'
  `.execute(database);
}

export function listUnattachedPhotos(database: Database): Promise<ImportedPhoto[]> {
  return database
    .selectFrom('importedPhotos')
    .leftJoin('photos', 'photos.id', 'importedPhotos.id')
    .selectAll('importedPhotos')
    .where('photos.id', 'is', null)
    .orderBy('sortIndex')
    .execute();
}
