import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** A part of a straight line, as fractions of its length. */
export interface WaterSpan {
  start: number;
  end: number;
  isSea: boolean;
}

/** Lists where the line from `from` to `to` is over imported water, by `start`. Spans may overlap. */
export async function listWaterSpans(
  database: Database,
  from: Coordinates,
  to: Coordinates,
): Promise<WaterSpan[]> {
  const { rows } = await sql<WaterSpan>`
    SELECT least(first_fraction, last_fraction) AS start,
      greatest(first_fraction, last_fraction) AS end, is_sea
    FROM ST_Transform(
        ST_MakeLine(ST_Point(${from.lon}, ${from.lat}, 4326), ST_Point(${to.lon}, ${to.lat}, 4326)),
        3857
      ) AS line,
      LATERAL (
        SELECT geometry, TRUE AS is_sea FROM coast_polygons WHERE NOT is_land AND geometry && line
        UNION ALL
        SELECT geometry, FALSE FROM osm_water_areas
        WHERE geometry && line AND class <> 'basin' AND NOT is_intermittent
      ) AS water,
      ST_Dump(ST_CollectionExtract(
        ST_Intersection(line, ST_MakeValid(ST_ClipByBox2D(geometry, ST_Expand(line, 1)))), 2
      )) AS part,
      ST_LineLocatePoint(line, ST_StartPoint(part.geom)) AS first_fraction,
      ST_LineLocatePoint(line, ST_EndPoint(part.geom)) AS last_fraction
    WHERE first_fraction IS NOT NULL
    ORDER BY 1
  `.execute(database);
  return rows;
}
