import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { MultiLineString, Position } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../../../infrastructure/database/database';
import { DRAWN_WALKS } from '../drawn-catalogue.sql';

/** Lines in Web Mercator. */
interface WalkLines {
  /** In the same order for any box, so that neighbouring metatiles keep the same ones. */
  walks: Position[][];
  /** The roads and paths of the extracts that may lie within `wayMarginM` of a walk. */
  ways: Position[][];
}

/** Smaller pieces have tighter boxes, which select fewer ways. */
const PIECE_VERTEX_COUNT = 16;

/** Leaves out the parts of walks that are matched to ways, which the map draws already. */
export async function listWalkLines(
  database: Database,
  bbox: BoundingBox,
  { toleranceM, wayMarginM }: { toleranceM: number; wayMarginM: number },
): Promise<WalkLines> {
  const envelope = sql`ST_MakeEnvelope(${sql.join(bbox)}, 4326)`;
  const { rows } = await sql<{ isWalk: boolean; lines: MultiLineString }>`
    WITH walks AS MATERIALIZED (
      SELECT place_id, ST_Simplify(ST_Transform(ST_ClipByBox2D(
        CASE WHEN matched_graph_id IS NULL OR unmatched_line IS NULL
          THEN line::geometry ELSE unmatched_line END,
        ${envelope}
      ), 3857), ${toleranceM}) AS geometry
      FROM ${DRAWN_WALKS} AND line && ${envelope}::geography
    ), ways AS (
      SELECT DISTINCT ON (extract_id, osm_id) way.geometry
      FROM walks, ST_Subdivide(walks.geometry, ${sql.lit(PIECE_VERTEX_COUNT)}) AS piece, LATERAL (
        SELECT extract_id, osm_id, geometry FROM osm_features
        WHERE layer IN ('road', 'path') AND NOT is_duplicate
          AND geometry && ST_Expand(piece, ${wayMarginM})
        OFFSET 0
      ) AS way
      WHERE EXISTS (
        SELECT FROM osm_extracts WHERE ST_Transform(ST_Envelope(walks.geometry), 4326)
          && ST_MakeEnvelope(min_lon, min_lat, max_lon, max_lat, 4326)
      )
    )
    SELECT place_id IS NOT NULL AS is_walk,
      ST_AsGeoJSON(ST_Multi(ST_CollectionExtract(geometry, 2)), 1, 0)::json AS lines
    FROM (SELECT * FROM walks UNION ALL SELECT NULL, geometry FROM ways) AS lines
    WHERE NOT ST_IsEmpty(geometry)
    ORDER BY place_id
  `.execute(database);
  const selectLines = (isWalk: boolean): Position[][] =>
    rows.flatMap((row) => (row.isWalk === isWalk ? row.lines.coordinates : []));
  return { walks: selectLines(true), ways: selectLines(false) };
}
