import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** Lengths are in Web Mercator metres. */
const CELL_SIZE = sql.lit(4000);

/** Cells overlap by more than the error of the bundled coast, so that none of that error shows. */
const CELL_MARGIN = sql.lit(900);

/** A cell whose coast is incomplete is split in four, down to this width. */
const MIN_CELL_SIZE = sql.lit(200);

/** Hides the anti-aliased seam between the quarters of a split cell. */
const QUARTER_MARGIN = sql.lit(30);

const PROBE_OFFSET = sql.lit(0.001);

/** The coastlines that cross `box`, and whether they are all the coast that it has. */
const CELL_LINES = sql`
  SELECT lines, NOT ST_Intersects(box, ST_Boundary(lines))
    AND NOT EXISTS (SELECT FROM unmatched_points WHERE point && box) AS is_complete
  FROM (
    SELECT ST_CollectionExtract(ST_Collect(ST_ClipByBox2D(line, ST_Expand(box, 1))), 2) AS lines
    FROM staged_coastlines WHERE line && box
  ) AS collected
  WHERE NOT ST_IsEmpty(lines)
`;

export async function deleteCoastPolygons(transaction: Database): Promise<void> {
  await sql`DELETE FROM coast_polygons`.execute(transaction);
}

export async function hasCoastlines(database: Database): Promise<boolean> {
  return (await sql`SELECT FROM osm_coastlines LIMIT 1`.execute(database)).rows.length > 0;
}

/**
 * Stages the coastlines, and the points of `bundledCoast` far from any. Those points reveal the
 * shores that no extract contains, which must not become sea.
 */
export async function stageCoast(
  transaction: Database,
  bundledCoast: Coordinates[],
): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE staged_coastlines ON COMMIT DROP AS
    SELECT geometry AS line FROM osm_coastlines
    -- The lines of a replaced extract stay in the view until the import is published.
    WHERE extract_id IN (SELECT id FROM osm_extracts);
    CREATE INDEX ON staged_coastlines USING gist (line);
    CREATE TEMPORARY TABLE unmatched_points (point geometry) ON COMMIT DROP;
  `.execute(transaction);
  await sql`
    INSERT INTO unmatched_points
    SELECT point
    FROM unnest(
        ${bundledCoast.map(({ lon }) => lon)}::float8[], ${bundledCoast.map(({ lat }) => lat)}::float8[]
      ) AS bundled (lon, lat),
      ST_Transform(ST_Point(lon, lat, 4326), 3857) AS point
    WHERE NOT EXISTS (SELECT FROM staged_coastlines WHERE ST_DWithin(line, point, ${CELL_MARGIN}))
  `.execute(transaction);
  await sql`CREATE INDEX ON unmatched_points USING gist (point)`.execute(transaction);
}

/**
 * Derives land and sea polygons from OSM coastlines, which are open lines with the land on their
 * left. Each cell of a grid is cut along them, so a gap in the data affects only its surroundings.
 * Call `stageCoast` first.
 */
export async function insertCoastPolygons(transaction: Database): Promise<void> {
  await sql`
    WITH RECURSIVE grid AS (
      SELECT DISTINCT square.geom AS square
      FROM staged_coastlines, ST_SquareGrid(${CELL_SIZE}, line) AS square
    ),
    cells (box, lines, is_complete) AS (
      SELECT box, lines, is_complete
      FROM grid, ST_Expand(square, ${CELL_MARGIN}) AS box, LATERAL (${CELL_LINES}) AS clipped
      UNION ALL
      SELECT quarter.*
      FROM cells AS parent, LATERAL (
        SELECT box, lines, is_complete
        FROM generate_series(1, 4) AS corner_index,
          ST_Envelope(ST_MakeLine(
            ST_Centroid(parent.box), ST_PointN(ST_ExteriorRing(ST_Envelope(parent.box)), corner_index)
          )) AS envelope,
          ST_Intersection(ST_Expand(envelope, ${QUARTER_MARGIN}), parent.box) AS box,
          LATERAL (${CELL_LINES}) AS clipped
      ) AS quarter
      WHERE NOT parent.is_complete AND ST_Perimeter(parent.box) > 4 * ${MIN_CELL_SIZE}
    )
    INSERT INTO coast_polygons (is_land, geometry)
    SELECT ST_Intersects(face.geom, land.points), face.geom
    FROM cells,
      LATERAL (
        -- One point just left of the first segment of each line.
        SELECT ST_Collect(ST_Translate(
          ST_Centroid(ST_MakeLine(first_point, second_point)),
          -cos(azimuth) * ${PROBE_OFFSET}, sin(azimuth) * ${PROBE_OFFSET}
        )) AS points
        FROM ST_Dump(ST_ClipByBox2D(lines, box)) AS line,
          ST_PointN(line.geom, 1) AS first_point,
          ST_PointN(line.geom, 2) AS second_point,
          ST_Azimuth(first_point, second_point) AS azimuth
      ) AS land,
      ST_Dump(ST_Split(box, lines)) AS face
    WHERE is_complete AND land.points IS NOT NULL
  `.execute(transaction);
}
