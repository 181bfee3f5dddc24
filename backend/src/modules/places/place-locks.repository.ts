import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** The row count at which the `log_place_change` trigger logs one bulk change and stops. */
const BULK_CHANGE_ROW_COUNT = '1000';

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
