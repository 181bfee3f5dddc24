import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** Lengths are in Web Mercator metres. */
const CELL_SIZE = sql.lit(4000);

/** Cells overlap by more than the error of the bundled coast, so that none of that error shows. */
const CELL_MARGIN = sql.lit(900);

/** A cell in which a coastline ends is split in four, down to this width. */
const MIN_CELL_SIZE = sql.lit(200);

/** Hides the anti-aliased seam between the quarters of a split cell. */
const QUARTER_MARGIN = sql.lit(30);

const PROBE_OFFSET = sql.lit(0.001);

/** The coastlines that cross `box`, and whether none of them ends inside it. */
const CELL_LINES = sql`
  SELECT lines, NOT ST_Intersects(ST_Boundary(lines), box) AS is_complete
  FROM (
    SELECT ST_CollectionExtract(ST_Collect(ST_Intersection(geometry, ST_Expand(box, 1))), 2) AS lines
    FROM osm_coastlines
    -- The lines of a replaced extract stay in the view until the import commits.
    WHERE ST_Intersects(geometry, box) AND extract_id IN (SELECT id FROM osm_extracts)
  ) AS collected
  WHERE lines IS NOT NULL
`;

/**
 * Derives land and sea polygons from OSM coastlines, which are open lines with the land on their
 * left. Each cell of a grid is cut along them, so a gap in the data affects only its surroundings.
 */
export async function rebuildCoastPolygons(transaction: Database): Promise<void> {
  await sql`DELETE FROM coast_polygons`.execute(transaction);
  await sql`
    WITH RECURSIVE grid AS (
      SELECT DISTINCT square.geom AS square
      FROM osm_coastlines,
        ST_Subdivide(geometry, 32) AS section,
        ST_SquareGrid(${CELL_SIZE}, section) AS square
      WHERE ST_Intersects(square.geom, section)
    ),
    cells (box, lines, is_complete) AS (
      SELECT box, lines, is_complete
      FROM grid,
        osm_extracts,
        ST_Transform(ST_MakeEnvelope(
          min_lon, greatest(min_lat, -85), max_lon, least(max_lat, 85), 4326
        ), 3857) AS coverage,
        ST_Intersection(ST_Expand(square, ${CELL_MARGIN}), coverage) AS box,
        LATERAL (${CELL_LINES}) AS clipped
      WHERE square && coverage AND ST_Area(box) > 0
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
        FROM ST_Dump(ST_Intersection(lines, box)) AS line,
          ST_PointN(line.geom, 1) AS first_point,
          ST_PointN(line.geom, 2) AS second_point,
          ST_Azimuth(first_point, second_point) AS azimuth
      ) AS land,
      ST_Dump(ST_Split(box, lines)) AS face
    WHERE is_complete AND land.points IS NOT NULL
  `.execute(transaction);
}
