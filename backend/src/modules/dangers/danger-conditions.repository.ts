import { DANGER_TRAIL_RADIUS_M } from '@vadrouille/domain/dangers/limits';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

/** Without `now`, it uses the time of the database. */
export function buildActiveDangerCondition(now?: Date): RawBuilder<boolean> {
  return sql`(dangers.status = 'active'
    AND (dangers.expires_at IS NULL OR dangers.expires_at > ${now ?? sql`now()`}))`;
}

/** Selects `(danger_id, place_id)` for each active danger and each place that shows it. */
export function selectDangerPlaces(now?: Date): RawBuilder<unknown> {
  const isActive = buildActiveDangerCondition(now);
  return sql`
    SELECT id AS danger_id, place_id FROM dangers WHERE ${isActive} AND NOT is_on_route
    UNION SELECT id, trails.place_id FROM dangers
    JOIN trails ON ST_DWithin(location, line, ${sql.lit(DANGER_TRAIL_RADIUS_M)}, false)
    WHERE ${isActive}`;
}

export function buildAreaCondition([
  minLon,
  minLat,
  maxLon,
  maxLat,
]: BoundingBox): RawBuilder<boolean> {
  return sql`(dangers.lon BETWEEN ${minLon} AND ${maxLon}
    AND dangers.lat BETWEEN ${minLat} AND ${maxLat})`;
}
