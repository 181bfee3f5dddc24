import { sql } from 'kysely';

// Tiles are cached until the next import, so they draw nothing that a user has submitted.
const IS_IMPORTED = sql`status = 'published' AND source = 'catalogue'`;

/** The `FROM` and `WHERE` clauses of the walks that tiles draw as paths. */
export const DRAWN_WALKS = sql`trails JOIN places ON places.id = place_id
  WHERE ${IS_IMPORTED} AND trail -> 'isApproximate' = 'false'`;

/** The same for the places among which tiles find summits, passes, lakes and waterfalls. */
export const DRAWN_LANDFORMS = sql`places
  WHERE ${IS_IMPORTED} AND category IN ('natural_site', 'panorama', 'lake', 'waterfall')`;
