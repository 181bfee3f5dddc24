import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { DRAWN_LANDFORMS, DRAWN_WALKS } from './drawn-catalogue.sql';

/** Directories whose files are not drawn on tiles, or only through `map_catalogue`. */
const UNDRAWN_PATH_PATTERN = '^(places|trails|photos|forecast|boundaries)/';

/** Returns a hash that changes whenever an import changes what the map draws. */
export async function readMapDataHash(database: Database): Promise<string> {
  const files = sql`string_agg(sha256 || extract(epoch FROM imported_at), ',' ORDER BY path)`;
  const catalogue = sql`(SELECT hash FROM map_catalogue)`;
  const { hash } = await database
    .selectFrom('importedFiles')
    .select(sql<string>`left(md5(concat(${files}, ${catalogue})), 16)`.as('hash'))
    .where('path', '!~*', UNDRAWN_PATH_PATTERN)
    .executeTakeFirstOrThrow();
  return hash;
}

/** Call it after an import has published its places and matched its trails. */
export async function refreshCatalogueHash(database: Database): Promise<void> {
  await sql`
    INSERT INTO map_catalogue (hash)
    SELECT coalesce(sum(hashtextextended(item, 0))::text, '') FROM (
      SELECT concat(track_hash, matched_graph_id) FROM ${DRAWN_WALKS}
      UNION ALL
      SELECT concat(name, lat, lon, elevation_m) FROM ${DRAWN_LANDFORMS}
    ) AS items (item)
    ON CONFLICT ((true)) DO UPDATE SET hash = excluded.hash
  `.execute(database);
}
