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
  type PlaceCriteria,
} from '../places/place-conditions.repository';
import { type PlaceSummaryRow, SUMMARY_COLUMNS } from '../places/places.repository';

/** Exceeds `PLAN_B_LIMITS.placeCount`, since the weather at a highest point can reject a hike. */
const SIMILAR_CANDIDATE_COUNT = 10;

const NAME = sql`name`;
const FULL_TEXT = sql`concat_ws(' ', name, description_fr, description_en)`;

interface CandidateQuery {
  criteria: PlaceCriteria;
  textCondition: RawBuilder<SqlBool>;
  rowCount: number;
}

function buildWordCondition(text: RawBuilder<unknown>, words: string[]): RawBuilder<SqlBool> {
  return sql`(${text} ~* ${createWordPattern(words)})`;
}

/** Lists by popularity less a distance penalty. */
async function listCandidates(
  database: Database,
  origin: PlaceSummary,
  { criteria, textCondition, rowCount }: CandidateQuery,
): Promise<PlaceSummaryRow[]> {
  // OFFSET 0 sorts first, so that `textCondition` runs only until `rowCount` rows are found.
  const selection = sql<PlaceSummaryRow>`
    SELECT ${SUMMARY_COLUMNS} FROM (
      SELECT ${SUMMARY_COLUMNS}, labels, description_fr, description_en, popularity
        - ${NEARBY_DISTANCE_PENALTY} * ln(1 + ${buildUnindexedDistanceM(origin)} / 1000) / ln(2) AS score
      FROM places
      WHERE ${buildPlaceCondition({ ...criteria, near: origin })}
        AND id <> ${origin.id} AND 'private_property' <> ALL(labels)
      ORDER BY score DESC, id OFFSET 0
    ) AS ranked
    WHERE ${textCondition} ORDER BY score DESC, id LIMIT ${rowCount}`;
  return (await selection.execute(database)).rows;
}

export function listSimilarCandidates(
  database: Database,
  origin: PlaceSummary,
  date: string,
): Promise<PlaceSummaryRow[]> {
  return listCandidates(database, origin, {
    criteria: {
      ...createSimilarityFilter(origin),
      radiusKm: PLAN_B_LIMITS.similarRadiusKm,
      favorableDate: [date],
    },
    textCondition: sql`NOT ${buildWordCondition(FULL_TEXT, FLOOD_PRONE_WORDS)}`,
    rowCount: SIMILAR_CANDIDATE_COUNT,
  });
}

/** Applies the rule of `isIndoorPlace`. */
export function listIndoorPlaces(
  database: Database,
  origin: PlaceSummary,
): Promise<PlaceSummaryRow[]> {
  return listCandidates(database, origin, {
    criteria: { category: ['museum', 'castle'], radiusKm: PLAN_B_LIMITS.indoorRadiusKm },
    textCondition: sql`
      (category = 'museum' OR (
        (labels && ${INDOOR_CASTLE_LABELS} OR ${buildWordCondition(FULL_TEXT, INDOOR_CASTLE_WORDS)})
        AND NOT ${buildWordCondition(FULL_TEXT, RUIN_WORDS)}
      ))
      AND NOT ${buildWordCondition(NAME, OUTDOOR_NAME_WORDS)}
      AND NOT ${buildWordCondition(FULL_TEXT, OPEN_AIR_WORDS)}`,
    rowCount: PLAN_B_LIMITS.placeCount,
  });
}
