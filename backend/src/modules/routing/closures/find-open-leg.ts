import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { least, sum } from 'd3-array';

import { decodeShape, type ValhallaLeg } from '../engine/valhalla-api';
import { findLeg, throwNoPathError } from '../find-leg';
import { RouteError } from '../route-error';
import type { RoutingContext } from '../routing-context';
import type { DatedRouteQuery } from '../valhalla-request';
import {
  findEnteredClosure,
  isUsableUntilClosure,
  listExclusions,
  MAX_SEARCH_COUNT,
} from './closed-segments';
import type { Position, RestrictedSegment } from './restriction-index';

const MIN_REPORTED_DETOUR_S = 120;

interface CheckedLeg {
  leg: ValhallaLeg;
  line: Position[];
  segments: RestrictedSegment[];
  closedSegments: RestrictedSegment[];
}

export interface OpenLeg extends CheckedLeg {
  avoidsClosure?: true;
  endsAtClosure?: true;
}

async function findCheckedLeg(
  { callValhalla, restrictions }: RoutingContext,
  query: DatedRouteQuery,
  exclusions: Coordinates[],
): Promise<CheckedLeg | undefined> {
  const leg = await findLeg(callValhalla, query, exclusions);
  if (!leg) return undefined;
  const line = decodeShape(leg.shape);
  const segments = restrictions.listSegments(line, query.mode, query.date);
  const closedSegments = segments.filter(({ access }) => access === 'closed');
  return { leg, line, segments, closedSegments };
}

/** Searches until a leg is open. Only the last of the returned legs can be. */
async function listAttempts(
  context: RoutingContext,
  query: DatedRouteQuery,
): Promise<CheckedLeg[]> {
  const attempts: CheckedLeg[] = [];
  while (attempts.length < MAX_SEARCH_COUNT && attempts.at(-1)?.closedSegments.length !== 0) {
    const exclusions = attempts.flatMap(({ closedSegments }) => listExclusions(closedSegments));
    const attempt = await findCheckedLeg(context, query, exclusions);
    if (!attempt || attempts.some(({ leg }) => leg.shape === attempt.leg.shape)) break;
    attempts.push(attempt);
  }
  return attempts;
}

function computeClosedLengthM({ line, closedSegments }: CheckedLeg): number {
  return sum(closedSegments, ({ index }) =>
    computeDistanceM(getCoordinates(line[index]!), getCoordinates(line[index + 1]!)),
  );
}

/**
 * Finds a leg on the ways that are open on `query.date`. Without one, the leg may leave a closed way
 * that contains the origin, and may stop at a closure near the destination.
 */
export async function findOpenLeg(
  context: RoutingContext,
  query: DatedRouteQuery,
): Promise<OpenLeg> {
  const attempts = await listAttempts(context, query);
  if (attempts.length === 0) return throwNoPathError(context.callValhalla, query);
  const usableAttempts = attempts.filter(({ line, closedSegments }) =>
    isUsableUntilClosure(line, closedSegments, query.mode),
  );
  const best = least(usableAttempts, computeClosedLengthM);
  const entry = best && findEnteredClosure(best.line, best.closedSegments);
  if (best && !entry) {
    const detourS = best.leg.summary.time - attempts[0]!.leg.summary.time;
    return detourS >= MIN_REPORTED_DETOUR_S ? { ...best, avoidsClosure: true } : best;
  }
  if (best && entry) {
    const to = getCoordinates(best.line[entry.index]!);
    const shortLeg = (await listAttempts(context, { ...query, to })).findLast(
      ({ line, closedSegments }) => !findEnteredClosure(line, closedSegments),
    );
    if (shortLeg) return { ...shortLeg, endsAtClosure: true };
  }
  const { mode, date } = query;
  throw new RouteError(
    'route_closed',
    `With mode (${mode}), every way between "from" and "to" is closed on date (${date})`,
  );
}
