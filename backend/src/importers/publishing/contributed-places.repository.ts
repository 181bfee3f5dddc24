import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { buildActiveDangerCondition } from '../../modules/contributions/contributions.sql';

/** Lists the source ids of the places with a review, a user's photo, an active danger or an edit. */
export async function listContributedSourceIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ sourceId: string }>`
    SELECT unnest(source_ids) AS source_id FROM imported_places
    WHERE place_id IN (
      SELECT place_id FROM reviews
      UNION SELECT place_id FROM photos WHERE credit IS NULL
      UNION SELECT place_id FROM dangers WHERE ${buildActiveDangerCondition()}
      UNION SELECT place_id FROM imported_places WHERE overrides IS NOT NULL
    )
  `.execute(database);
  return rows.map(({ sourceId }) => sourceId);
}
