import { DANGER_TRAIL_RADIUS_M } from '@vadrouille/domain/dangers/limits';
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

/** Selects `(place_id, content)`, a text that changes whenever the dangers of that place do. */
export function selectDangerContents(): RawBuilder<unknown> {
  return sql`
    SELECT links.place_id, string_agg(
      ROW(id, type, note, note_check_reasons, photo_id, lat, lon, expires_at)::text, '' ORDER BY id
    ) AS content
    FROM (${selectDangerPlaces()}) AS links JOIN dangers ON id = danger_id
    GROUP BY links.place_id`;
}
