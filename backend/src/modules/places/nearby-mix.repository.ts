import { hasAlertOn } from '@vadrouille/domain/bulletins/bulletin';
import { computeCircleBoundingBox } from '@vadrouille/domain/geo/circle';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import {
  CANDIDATE_COUNTS,
  DISTANCE_PENALTY,
  FAME_SCALES,
  type MixCandidate,
} from '@vadrouille/domain/places/nearby-mix';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildNoAlertCondition } from './place-alerts.sql';
import {
  buildPlaceCondition,
  buildUnindexedDistanceM,
  hasNonTextCriterion,
  type PlaceCriteria,
} from './place-conditions.sql';
import { selectWithWeather } from './place-weather.sql';
import type { PlaceRange } from './places.repository';
import { type PlaceSummaryRow, SUMMARY_COLUMNS } from './places.sql';

interface CandidateRow {
  candidates: MixCandidate[];
}

/** The fields of `MixCandidate`. A null is absent, as in an offline archive. */
const CANDIDATE_OBJECT = sql`json_strip_nulls(json_build_object(
  'id', id, 'name', name, 'category', category, 'lat', lat, 'lon', lon, 'popularity', popularity,
  'elevationM', elevation_m, 'marketWeekdays', market_weekdays, 'marketSchedule', market_schedule,
  'openingPeriods', opening_schedule -> 'periods', 'access', access, 'alerts', alerts,
  'trail', CASE WHEN category = 'trail' THEN json_build_object('maxElevationM', trail -> 'maxElevationM') END
))`;

const FAME_SCORE = sql.raw(
  `CASE category ${Object.entries(FAME_SCALES)
    .map(
      ([category, [local, national]]) =>
        `WHEN '${category}' THEN (popularity - ${local}) / ${national - local}::float8`,
    )
    .join(' ')} END`,
);

async function readCandidates(
  database: Database,
  selectIds: (condition: RawBuilder<SqlBool>) => RawBuilder<unknown>,
  { today, isPrepared }: { today: string; isPrepared: boolean },
): Promise<MixCandidate[]> {
  const selectCandidates = (condition: RawBuilder<SqlBool>): RawBuilder<CandidateRow> => sql`
    SELECT coalesce(json_agg(${CANDIDATE_OBJECT}), '[]') AS candidates FROM places
    WHERE id = ANY(ARRAY(${selectIds(condition)}))`;
  // No index has `alerts`, so its condition is added only when it changes the result.
  const query = selectCandidates(sql`TRUE`);
  const { candidates } = (await (isPrepared ? prepareStatement(query) : query).execute(database))
    .rows[0]!;
  if (!candidates.some((place) => hasAlertOn(place, [today]))) return candidates;
  return (await selectCandidates(buildNoAlertCondition([today])).execute(database)).rows[0]!
    .candidates;
}

/** Lists the best matches by fame and distance within `radiusKm`, as `selectMixCandidates` does. */
export function listNearCandidates(
  database: Database,
  criteria: PlaceCriteria,
  { origin, radiusKm, today }: { origin: Coordinates; radiusKm: number; today: string },
): Promise<MixCandidate[]> {
  const { weight, scaleKm } = DISTANCE_PENALTY;
  const radiusM = radiusKm * 1000;
  const boxCondition = buildPlaceCondition({
    bbox: computeCircleBoundingBox(origin, radiusM),
    includeUnlisted: true,
  });
  // OFFSET 0 computes each distance once.
  const selectIds = (condition: RawBuilder<SqlBool>): RawBuilder<unknown> => sql`
    SELECT id FROM (
      SELECT id, row_number() OVER (ORDER BY score DESC, id DESC) AS overall_rank,
        row_number() OVER (PARTITION BY category ORDER BY score DESC, id DESC) AS category_rank
      FROM (
        SELECT id, category COLLATE "C", ${FAME_SCORE}
          - ${sql.lit(weight)} * ln(1 + (distance_m / ${sql.lit(scaleKm * 1000)}) ^ 2) AS score
        FROM (
          SELECT id, category, popularity, ${buildUnindexedDistanceM(origin)} AS distance_m
          FROM places WHERE ${buildPlaceCondition(criteria)} AND ${boxCondition} AND ${condition}
          OFFSET 0
        ) AS matches
        WHERE distance_m <= ${sql.lit(radiusM)}
      ) AS scored
    ) AS ranked
    WHERE overall_rank <= ${sql.lit(CANDIDATE_COUNTS.overall)}
      OR category_rank <= ${sql.lit(CANDIDATE_COUNTS.perCategory)}`;
  return readCandidates(database, selectIds, { today, isPrepared: !hasNonTextCriterion(criteria) });
}

/** Lists the most popular matches of each category. */
export function listPopularCandidates(
  database: Database,
  criteria: PlaceCriteria,
  today: string,
): Promise<MixCandidate[]> {
  const categories = criteria.category?.length ? criteria.category : PLACE_CATEGORIES;
  return readCandidates(
    database,
    (condition) => sql`
      SELECT best.id FROM unnest(${categories}::text[]) AS kinds (kind), LATERAL (
        SELECT id FROM places
        WHERE category = kind AND ${buildPlaceCondition({ ...criteria, category: undefined })}
          AND ${condition}
        ORDER BY popularity DESC, id DESC LIMIT ${sql.lit(CANDIDATE_COUNTS.perCategory)}
      ) AS best`,
    { today, isPrepared: false },
  );
}

/** Lists the places of `ids`, in no particular order. */
export async function listSummaryRows(
  database: Database,
  ids: readonly string[],
  { today, outlookDates, typicalMonth }: PlaceRange & { today: string },
): Promise<PlaceSummaryRow[]> {
  const selection = sql<PlaceSummaryRow>`SELECT ${SUMMARY_COLUMNS} FROM places WHERE id = ANY(${ids})`;
  const query = selectWithWeather(selection, today, outlookDates, typicalMonth);
  return (await prepareStatement(query).execute(database)).rows;
}
