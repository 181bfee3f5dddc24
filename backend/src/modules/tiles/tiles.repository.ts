import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** Directories whose files are not drawn on tiles. */
const UNDRAWN_PATH_PATTERN = '^(places|trails|photos|forecast|boundaries)/';

/** Returns a hash that changes whenever an import reads a file that the map draws. */
export async function readMapDataHash(database: Database): Promise<string> {
  const files = sql`string_agg(sha256 || extract(epoch FROM imported_at), ',' ORDER BY path)`;
  const { hash } = await database
    .selectFrom('importedFiles')
    .select(sql<string>`left(md5(coalesce(${files}, '')), 16)`.as('hash'))
    .where('path', '!~*', UNDRAWN_PATH_PATTERN)
    .executeTakeFirstOrThrow();
  return hash;
}
