import { sql } from 'kysely';

import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { ImportedPhotosTable } from '../pipeline/import.tables';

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
}

/** Lists the published photos whose image an import has replaced. */
export async function listReplacedPhotoIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM photos WHERE credit IS NOT NULL EXCEPT SELECT id FROM imported_photos
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Gives each imported photo to the place that has its source. */
export async function attachImportedPhotos(database: Database): Promise<void> {
  // Galleries sort by creation time, so the offset keeps the order of credits.json. Unchanged photos
  // are left out of the selection, since ON CONFLICT would lock them.
  await sql`
    INSERT INTO photos (id, place_id, width, height, credit, perceptual_hash, created_at)
    SELECT id, place_id, width, height, credit, perceptual_hash,
      now() + sort_index * interval '1 millisecond'
    FROM imported_photos
    JOIN (
      SELECT place_id, unnest(source_ids) AS source_id
      FROM imported_places WHERE status_before_withdrawal IS NULL
    ) AS sources USING (source_id)
    WHERE NOT EXISTS (
      SELECT FROM photos
      WHERE (photos.id, photos.place_id, photos.credit, photos.perceptual_hash) =
        (imported_photos.id, sources.place_id, imported_photos.credit, imported_photos.perceptual_hash)
    )
    ON CONFLICT (id) DO UPDATE SET place_id = excluded.place_id, credit = excluded.credit,
      perceptual_hash = excluded.perceptual_hash
  `.execute(database);
}

/** Lists the places whose cover has moved to another place, or that have a photo and no cover. */
export async function listOutdatedCoverPlaceIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT places.id FROM places JOIN photos ON photos.id = cover_photo_id
    WHERE photos.place_id <> places.id
    UNION
    SELECT places.id FROM places JOIN photos ON photos.place_id = places.id
    WHERE cover_photo_id IS NULL AND source = 'catalogue' AND photos.status = 'visible'
  `.execute(database);
  return rows.map(({ id }) => id);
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
