import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { MIN_REPORTED_GAP_M } from '@vadrouille/domain/routing/limits';
import { getCoordinates } from '@vadrouille/domain/trails/track';

import type { Database } from '../../infrastructure/database/database';
import { decodeShape } from './engine/valhalla-api';
import { findLeg } from './find-leg';
import type { RoutingContext } from './routing-context';
import type { DatedRouteQuery } from './valhalla-request';
import { listWaterSpans, type WaterSpan } from './water-gap.repository';

/** Narrower water is a brook or a moat, or the line grazes a shore. */
const MIN_CROSSING_M = 20;
/** Sources put a beach up to this far below the high-water line, which is the coastline. */
const MAX_FORESHORE_M = 300;
/** A walk around the water still counts as the rest of the way up to this ratio, or this length. */
const MAX_WALK_RATIO = 3;
const SHORT_WALK_M = 1500;

/** The remaining gap between the end of a route and its destination. */
export interface Gap {
  lengthM: number;
  isAcrossWater: boolean;
  /** The walk that crosses the water is covered at high tide. */
  isTidal?: boolean;
}

function mergeSpans(spans: WaterSpan[], lengthM: number): WaterSpan[] {
  const mergedSpans: WaterSpan[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (previous && (span.start - previous.end) * lengthM < 1) {
      previous.end = Math.max(previous.end, span.end);
      previous.isSea ||= span.isSea;
    } else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}

/** A point in a lake or a river represents that water, so the gap ends at its shore. */
async function measureStraightGap(
  database: Database,
  from: Coordinates,
  to: Coordinates,
): Promise<Gap> {
  const lengthM = computeDistanceM(from, to);
  if (lengthM < MIN_REPORTED_GAP_M) return { lengthM, isAcrossWater: false };
  const spans = mergeSpans(await listWaterSpans(database, from, to), lengthM);
  const finalSpan = spans.find(({ end }) => (1 - end) * lengthM < 1);
  const isAcrossWater = spans.some((span) => {
    const widthM = (span.end - span.start) * lengthM;
    return span === finalSpan ? span.isSea && widthM > MAX_FORESHORE_M : widthM >= MIN_CROSSING_M;
  });
  const endsInLake = finalSpan && !finalSpan.isSea && !isAcrossWater;
  return { lengthM: endsInLake ? finalSpan.start * lengthM : lengthM, isAcrossWater };
}

/** Water is no obstacle after a drive when a footbridge or a short walk gets past it. */
export async function measureGap(
  { callValhalla, restrictions, database }: RoutingContext,
  { from, to, mode, date }: Pick<DatedRouteQuery, 'from' | 'to' | 'mode' | 'date'>,
): Promise<Gap> {
  const gap = await measureStraightGap(database, from, to);
  if (!gap.isAcrossWater || mode === 'walk') return gap;
  const walkQuery = { from, to, date, mode: 'walk', locale: 'fr', units: 'metric' } as const;
  const walk = await findLeg(callValhalla, walkQuery);
  const maxWalkM = Math.max(MAX_WALK_RATIO * gap.lengthM, SHORT_WALK_M);
  if (!walk || walk.summary.has_ferry || walk.summary.length * 1000 > maxWalkM) return gap;
  const line = decodeShape(walk.shape);
  const { isAcrossWater } = await measureStraightGap(database, getCoordinates(line.at(-1)!), to);
  if (isAcrossWater) return gap;
  const isTidal = restrictions.listSegments(line, 'walk', date).some(({ way }) => way.isTidal);
  return { ...gap, isAcrossWater, isTidal };
}
