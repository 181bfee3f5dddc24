import { sql } from 'kysely';

import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { PlaceChanges } from './plan-place-changes';

async function moveAllRows(database: Database, table: string): Promise<void> {
  await sql`
    UPDATE ${sql.table(table)} AS moved SET place_id = place_redirects.place_id
    FROM place_redirects
    WHERE moved.place_id = place_redirects.old_place_id
  `.execute(database);
}

/** An author has one review per place, so their other reviews stay on the withdrawn places. */
async function moveReviews(database: Database): Promise<void> {
  await sql`
    UPDATE reviews SET place_id = moved.place_id
    FROM (
      SELECT DISTINCT ON (place_redirects.place_id, user_id) id, place_redirects.place_id
      FROM reviews AS merged JOIN place_redirects ON merged.place_id = old_place_id
      WHERE NOT EXISTS (
        SELECT FROM reviews WHERE place_id = place_redirects.place_id AND user_id = merged.user_id
      )
      ORDER BY place_redirects.place_id, user_id, created_at DESC
    ) AS moved
    WHERE reviews.id = moved.id
  `.execute(database);
}

/**
 * For each table with a foreign key to `places`: how its rows follow `place_redirects` after a
 * merge, or null when they stay. A test fails when a table is missing here.
 */
export const MERGE_HANDLERS: Record<string, typeof moveAllRows | null> = {
  dangers: moveAllRows,
  imported_places: null,
  listing_reports: moveAllRows,
  photos: moveAllRows,
  place_redirects: null,
  place_weather: null,
  reviews: moveReviews,
  submissions: null,
  trails: null,
};

export async function deleteOtherRedirects(
  database: Database,
  redirects: PlaceChanges['redirects'],
): Promise<void> {
  await database
    .deleteFrom('placeRedirects')
    .where('oldPlaceId', '<>', sql<string>`ALL(${redirects.map(({ oldPlaceId }) => oldPlaceId)})`)
    .execute();
}

/** Moves the content of merged places to their successors. Returns false when no redirect is new. */
export async function saveRedirects(
  database: Database,
  redirects: PlaceChanges['redirects'],
): Promise<boolean> {
  if ((await upsertRows(database, 'placeRedirects', ['oldPlaceId'], redirects)) === 0) return false;
  for (const [table, moveRows] of Object.entries(MERGE_HANDLERS)) await moveRows?.(database, table);
  return true;
}
