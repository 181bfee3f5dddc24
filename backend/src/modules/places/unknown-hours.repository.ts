import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { HAS_UNKNOWN_HOURS } from './visit-conditions.sql';

/** Returns the subset of `placeIds` that meets `HAS_UNKNOWN_HOURS`. */
export async function filterIdsWithUnknownHours(
  database: Database,
  placeIds: readonly string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM places WHERE id = ANY(${placeIds}::uuid[]) AND ${HAS_UNKNOWN_HOURS}
  `.execute(database);
  return new Set(rows.map(({ id }) => id));
}
