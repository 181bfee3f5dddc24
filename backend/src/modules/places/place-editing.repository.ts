import type { PlaceStatus } from '@vadrouille/domain/places/place';
import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import { updateRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { PlacesTable } from './places.tables';

/** The row count at which the `log_place_change` trigger logs one bulk change and stops. */
const BULK_CHANGE_ROW_COUNT = '1000';

export function lockPlace(
  transaction: Database,
  id: string,
): Promise<Selectable<PlacesTable> | undefined> {
  const selection = transaction.selectFrom('places').selectAll().where('id', '=', id);
  return selection.forNoKeyUpdate().executeTakeFirst();
}

/** Returns false when a place already has `place.id`. */
export async function insertPendingPlace(
  database: Database,
  place: Omit<Insertable<PlacesTable>, 'status' | 'source'>,
): Promise<boolean> {
  const result = await database
    .insertInto('places')
    .values({ ...place, status: 'pending', source: 'community' })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updatePlace(
  database: Database,
  id: string,
  changes: Updateable<PlacesTable>,
): Promise<void> {
  await database.updateTable('places').set(changes).where('id', '=', id).execute();
}

/** Every row must have the same keys. */
export async function updatePlaces(
  database: Database,
  rows: readonly (Partial<Selectable<PlacesTable>> & { id: string })[],
): Promise<void> {
  await updateRows(database, 'places', 'id', rows);
}

/** Returns false when the place does not have `currentStatus`. */
export async function replacePlaceStatus(
  database: Database,
  placeId: string,
  currentStatus: PlaceStatus,
  status: PlaceStatus,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('places')
    .set({ status })
    .where('id', '=', placeId)
    .where('status', '=', currentStatus)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function saveTrailSummaries(
  database: Database,
  rows: readonly { placeId: string; summary: TrailSummary | null }[],
): Promise<void> {
  await sql`
    UPDATE places SET trail = summary FROM unnest(
      ${rows.map(({ placeId }) => placeId)}::uuid[], ${rows.map(({ summary }) => summary)}::jsonb[]
    ) AS batch (place_id, summary)
    WHERE id = place_id AND trail IS DISTINCT FROM summary
  `.execute(database);
}

export async function deletePlaces(database: Database, placeIds: readonly string[]): Promise<void> {
  await database
    .deleteFrom('places')
    .where('id', '=', sql<string>`ANY(${placeIds})`)
    .execute();
}

/** Locks the places by ascending id. Rows that reference them can still be inserted. */
export async function lockPlaces(
  transaction: Database,
  placeIds: readonly string[],
): Promise<void> {
  await sql`
    SELECT FROM places WHERE id = ANY(${placeIds}) ORDER BY id FOR NO KEY UPDATE
  `.execute(transaction);
}

/** Makes `place_changes` log the writes of `transaction` as one bulk change, without positions. */
export async function markBulkChange(transaction: Database): Promise<void> {
  await sql`
    SELECT set_config('vadrouille.changed_places', ${BULK_CHANGE_ROW_COUNT}, true),
      set_config('vadrouille.changed_place_weather', ${BULK_CHANGE_ROW_COUNT}, true)
  `.execute(transaction);
}
