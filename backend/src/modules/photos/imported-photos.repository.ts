import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** Lists the published photos whose image an import has replaced. */
export async function listReplacedPhotoIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM photos WHERE credit IS NOT NULL EXCEPT SELECT id FROM imported_photos
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Assigns each imported photo to the place that has its source. */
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
