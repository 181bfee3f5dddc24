import { sql } from 'kysely';

import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { PlaceChanges } from './plan-place-changes';

export async function deleteOtherRedirects(
  database: Database,
  redirects: PlaceChanges['redirects'],
): Promise<void> {
  await database
    .deleteFrom('placeRedirects')
    .where('oldPlaceId', '<>', sql<string>`ALL(${redirects.map(({ oldPlaceId }) => oldPlaceId)})`)
    .execute();
}

/** Returns false when no redirect is new. */
export async function saveRedirects(
  database: Database,
  redirects: PlaceChanges['redirects'],
): Promise<boolean> {
  return (await upsertRows(database, 'placeRedirects', ['oldPlaceId'], redirects)) > 0;
}
