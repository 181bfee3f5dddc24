import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { NEARBY_DISTANCE_PENALTY } from '@vadrouille/domain/places/ranking';
import {
  createWordPattern,
  FLOOD_PRONE_WORDS,
  INDOOR_CASTLE_LABELS,
  INDOOR_CASTLE_WORDS,
  OPEN_AIR_WORDS,
  OUTDOOR_NAME_WORDS,
  RUIN_WORDS,
} from '@vadrouille/domain/planning/indoor-place';
import { createSimilarityFilter, PLAN_B_LIMITS } from '@vadrouille/domain/planning/plan-b-rules';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import {
  buildPlaceCondition,
  buildUnindexedDistanceM,
  buildVicinityCondition,
  type Vicinity,
} from '../places/place-conditions.repository';
import {
  buildNearbyScore,
  type PlaceSummaryRow,
  selectRankedPlaces,
  type SortedPlaceRow,
} from '../places/places.repository';
import { buildMarketDayCondition } from '../places/planning-conditions.repository';
import {
  buildFavorableCodeCondition,
  WEATHER_AS_PLACES,
} from '../weather/weather-search.repository';

/** Exceeds `PLAN_B_LIMITS.placeCount`, since the weather at a highest point can reject a hike. */
const SIMILAR_CANDIDATE_COUNT = 10;

/** The radii at which the search pauses. They are below those of `PLAN_B_LIMITS`. */
const RING_RADII_KM = [5, 18];

const NAME = sql`name`;
const FULL_TEXT = sql`concat_ws(' ', name, description_fr, description_en)`;

interface CandidateQuery extends Omit<Vicinity, 'near'> {
  favorableDate?: string;
  /** Runs on rows of `places`, in order of score, only until `rowCount` meet it. */
  condition: RawBuilder<SqlBool>;
  rowCount: number;
}

function buildWordCondition(text: RawBuilder<unknown>, words: string[]): RawBuilder<SqlBool> {
  return sql`(${text} ~* ${createWordPattern(words)})`;
}

/**
 * Lists by popularity less a distance penalty, one ring at a time from the origin. Once the list is
 * full, a farther place needs a minimum popularity to enter it, so few of them are read.
 */
async function listCandidates(
  database: Database,
  origin: PlaceSummary,
  { favorableDate, condition, category, radiusKm, rowCount }: CandidateQuery,
): Promise<PlaceSummaryRow[]> {
  const distanceM = buildUnindexedDistanceM(origin);
  const score = buildNearbyScore(distanceM);
  let rows: SortedPlaceRow[] = [];
  let innerRadiusKm = 0;
  for (const outerRadiusKm of [...RING_RADII_KM, radiusKm]) {
    const bounds = [buildVicinityCondition({ category, near: origin, radiusKm: outerRadiusKm })];
    if (favorableDate) bounds.push(buildFavorableCodeCondition([favorableDate]));
    if (innerRadiusKm > 0) bounds.push(sql`${distanceM} > ${innerRadiusKm * 1000}`);
    const minScore = rows[rowCount - 1]?.sortKey;
    if (minScore !== undefined) {
      const minPopularity = minScore + NEARBY_DISTANCE_PENALTY * Math.log2(1 + innerRadiusKm);
      bounds.push(sql`popularity >= ${Math.floor(minPopularity)} AND ${score} >= ${minScore}`);
    }
    const selection = selectRankedPlaces(
      sql`
        SELECT id, ${score} AS sort_key FROM ${WEATHER_AS_PLACES}
        WHERE ${sql.join(bounds, sql` AND `)} ORDER BY sort_key DESC, id`,
      rowCount,
      sql`id <> ${origin.id} AND 'private_property' <> ALL(labels) AND ${condition}`,
    );
    rows = [...rows, ...(await selection.execute(database)).rows]
      .sort((left, right) => right.sortKey - left.sortKey || (left.id < right.id ? -1 : 1))
      .slice(0, rowCount);
    innerRadiusKm = outerRadiusKm;
  }
  return rows;
}

export function listSimilarCandidates(
  database: Database,
  origin: PlaceSummary,
  date: string,
): Promise<PlaceSummaryRow[]> {
  const { category, ...hikeFilter } = createSimilarityFilter(origin);
  return listCandidates(database, origin, {
    favorableDate: date,
    category: category ?? [origin.category],
    radiusKm: PLAN_B_LIMITS.similarRadiusKm,
    condition: sql`${buildPlaceCondition(hikeFilter)} AND ${buildMarketDayCondition([date])}
      AND NOT ${buildWordCondition(FULL_TEXT, FLOOD_PRONE_WORDS)}`,
    rowCount: SIMILAR_CANDIDATE_COUNT,
  });
}

/** Applies the rule of `isIndoorPlace`. */
export function listIndoorPlaces(
  database: Database,
  origin: PlaceSummary,
): Promise<PlaceSummaryRow[]> {
  return listCandidates(database, origin, {
    category: ['museum', 'castle'],
    radiusKm: PLAN_B_LIMITS.indoorRadiusKm,
    condition: sql`
      ${buildPlaceCondition({})} AND (category = 'museum' OR (
        (labels && ${INDOOR_CASTLE_LABELS} OR ${buildWordCondition(FULL_TEXT, INDOOR_CASTLE_WORDS)})
        AND NOT ${buildWordCondition(FULL_TEXT, RUIN_WORDS)}
      ))
      AND NOT ${buildWordCondition(NAME, OUTDOOR_NAME_WORDS)}
      AND NOT ${buildWordCondition(FULL_TEXT, OPEN_AIR_WORDS)}`,
    rowCount: PLAN_B_LIMITS.placeCount,
  });
}
