import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';

/** `attributes` leaves out the texts, the ratings, the popularity and the cover photo. */
export type RevisionScope = 'all' | 'attributes';

/** Returns a value that changes with each committed write to `scope` of the places or their weather. */
export async function readPlaceRevision(database: Database, scope: RevisionScope): Promise<string> {
  const selection = sql<{ revision: string | null }>`
    SELECT string_agg(transaction_id::text, ',' ORDER BY transaction_id) AS revision
    FROM place_revisions WHERE scope = ${scope}`;
  return (await prepareStatement(selection).execute(database)).rows[0]?.revision ?? '';
}
