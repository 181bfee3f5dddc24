import { sql } from 'kysely';

import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { PlaceChanges } from './plan-place-changes';

async function movePhotos(database: Database): Promise<void> {
  await sql`
    UPDATE photos SET place_id = place_redirects.place_id
    FROM place_redirects WHERE photos.place_id = place_redirects.old_place_id
  `.execute(database);
}

/**
 * For each table with a foreign key to `places`: how its rows follow `place_redirects` after a
 * merge, or null when they stay. A test fails when a table is missing here.
 */
export const MERGE_HANDLERS: Record<string, ((database: Database) => Promise<void>) | null> = {
  imported_places: null,
  photos: movePhotos,
  place_redirects: null,
};

/** Replaces the held redirects, and moves the content of merged places to their successors. */
export async function applyRedirects(
  database: Database,
  redirects: PlaceChanges['redirects'],
): Promise<void> {
  await database
    .deleteFrom('placeRedirects')
    .where('oldPlaceId', '<>', sql<string>`ALL(${redirects.map(({ oldPlaceId }) => oldPlaceId)})`)
    .execute();
  if ((await upsertRows(database, 'placeRedirects', ['oldPlaceId'], redirects)) === 0) return;
  for (const moveRows of Object.values(MERGE_HANDLERS)) await moveRows?.(database);
}
