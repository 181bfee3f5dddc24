import { createWordPattern, FLOOD_PRONE_WORDS } from '@vadrouille/domain/planning/indoor-place';
import type { PlanBOrigin } from '@vadrouille/domain/planning/plan-b';
import { createSimilarityFilter, PLAN_B_LIMITS } from '@vadrouille/domain/planning/plan-b-rules';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { buildNoAlertCondition } from '../places/place-alerts.sql';
import {
  buildPlaceCondition,
  buildUnindexedDistanceM,
  buildVicinityCondition,
  type Vicinity,
} from '../places/place-conditions.sql';
import { buildFavorableCodeCondition, WEATHER_AS_PLACES } from '../places/place-weather.sql';
import {
  type PlaceRow,
  type PlaceSummaryRow,
  selectRankedPlaces,
  type SortedPlaceRow,
} from '../places/places.sql';
import { buildMarketDayCondition } from '../places/planning-conditions.sql';
import { buildOpeningCondition } from '../places/visit-conditions.sql';

/** Each leaves enough places once those across water, or outdoors, are dropped. */
const SIMILAR_CANDIDATE_COUNT = 30;
const INDOOR_CANDIDATE_COUNT = 120;

const FULL_TEXT = sql`concat_ws(' ', name, description_fr, description_en)`;

interface CandidateQuery extends Omit<Vicinity, 'near'> {
  favorableDate?: string;
  /** Runs on rows of `places`, from the nearest, only until `rowCount` meet it. */
  condition: RawBuilder<SqlBool>;
  rowCount: number;
}

function selectNearestPlaces(
  origin: PlanBOrigin,
  { favorableDate, condition, category, radiusKm, rowCount }: CandidateQuery,
): RawBuilder<SortedPlaceRow> {
  const bounds = [buildVicinityCondition({ category, near: origin, radiusKm })];
  if (favorableDate) bounds.push(buildFavorableCodeCondition([favorableDate]));
  return selectRankedPlaces(
    sql`
      SELECT id, ${buildUnindexedDistanceM(origin)} AS sort_key FROM ${WEATHER_AS_PLACES}
      WHERE ${sql.join(bounds, sql` AND `)} ORDER BY sort_key, id`,
    rowCount,
    sql`id IS DISTINCT FROM ${origin.id ?? null} AND (access = 'open' OR 'private_property' <> ALL(labels))
      AND ${condition}`,
  );
}

export async function listSimilarCandidates(
  database: Database,
  origin: PlanBOrigin,
  date: string,
): Promise<PlaceSummaryRow[]> {
  const { category, ...hikeFilter } = createSimilarityFilter(origin);
  const selection = selectNearestPlaces(origin, {
    favorableDate: date,
    category: category ?? [origin.category],
    radiusKm: PLAN_B_LIMITS.similarRadiusKm,
    condition: sql`${buildPlaceCondition(hikeFilter)} AND ${buildMarketDayCondition([date])}
      AND ${buildNoAlertCondition([date])}
      AND ${FULL_TEXT} !~* ${createWordPattern(FLOOD_PRONE_WORDS)}`,
    rowCount: SIMILAR_CANDIDATE_COUNT,
  });
  return (await selection.execute(database)).rows;
}

type DescribedRow = PlaceSummaryRow & Pick<PlaceRow, 'labels' | 'descriptionFr' | 'descriptionEn'>;

/** Lists the nearest museums and castles, with the columns that `isIndoorPlace` reads. */
export async function listIndoorCandidates(
  database: Database,
  origin: PlanBOrigin,
  date: string,
): Promise<DescribedRow[]> {
  const nearestPlaces = selectNearestPlaces(origin, {
    category: ['museum', 'castle'],
    radiusKm: PLAN_B_LIMITS.indoorRadiusKm,
    condition: sql`${buildPlaceCondition({})} AND access <> 'exterior_only'
      AND ${buildOpeningCondition(date)} IS NOT FALSE AND ${buildNoAlertCondition([date])}`,
    rowCount: INDOOR_CANDIDATE_COUNT,
  });
  const { rows } = await sql<DescribedRow>`
    SELECT nearest.*, places.labels, places.description_fr, places.description_en
    FROM (${nearestPlaces}) AS nearest JOIN places USING (id) ORDER BY sort_key, id
  `.execute(database);
  return rows;
}
