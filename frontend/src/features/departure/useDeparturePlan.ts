import { WEATHER_ENDPOINTS } from '@vadrouille/domain/api/weather';
import { assessOuting } from '@vadrouille/domain/conditions/assess-outing';
import type { Assessment, Outing } from '@vadrouille/domain/conditions/outing';
import { appendReturn } from '@vadrouille/domain/departure/append-return';
import {
  type DepartureAdvice,
  findDaylight,
  planDeparture,
} from '@vadrouille/domain/departure/plan-departure';
import type { TrailHours } from '@vadrouille/domain/departure/trail-hours';
import { createWalk, type TimedTrail, type Walk } from '@vadrouille/domain/departure/walk-weather';
import { computeRoundTrip, lacksReturn } from '@vadrouille/domain/trails/round-trip';
import type { Trail } from '@vadrouille/domain/trails/trail';

import type { Outings } from '@/features/conditions/useOutings';
import { WEATHER_CACHE_TTL_MS } from '@/features/weather/weatherCache';
import { useApiQuery } from '@/services/api/useApiQuery';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import type { Savable } from '@/services/offline/savedReplies';

export interface DeparturePlan {
  trail: TimedTrail;
  trailHours: Savable<TrailHours>;
  walk: Walk;
  /** The answer of the same day, which outranks `advice`. */
  assessment: Assessment;
  advice: DepartureAdvice;
  hasForecast: boolean;
  /** Whether the times count the way back of a one-way hike. */
  returnLeg: 'included' | 'excluded' | undefined;
}

export interface DeparturePlanQuery {
  plan: DeparturePlan | undefined;
  isFetching: boolean;
  refetch: () => void;
}

function createPlan(
  hike: Trail & TimedTrail,
  trailHours: TrailHours,
  outing: Outing,
): DeparturePlan | undefined {
  const { date } = trailHours;
  const roundTrip = computeRoundTrip(hike);
  const { trail, points } = roundTrip?.isExpected
    ? appendReturn(hike, trailHours.points, roundTrip)
    : { trail: hike, points: trailHours.points };
  const returnLeg = roundTrip?.isExpected ? 'included' : 'excluded';
  const daylight = points[0] && findDaylight(outing.place, date);
  if (!daylight) return undefined;
  const walk = createWalk(trail, points);
  const assessment = assessOuting(outing);
  const { reasons } = assessment;
  const advice = planDeparture(walk, { ...daylight, date, nowMs: outing.nowMs, reasons });
  return {
    trail,
    trailHours,
    walk,
    assessment,
    advice,
    hasForecast: points.every(({ hours }) => hours.length > 0),
    returnLeg: lacksReturn(hike) ? returnLeg : undefined,
  };
}

export function useDeparturePlan(
  placeId: string,
  trail: Trail & TimedTrail,
  { outing, isLoading }: Outings,
): DeparturePlanQuery {
  const isOffline = useIsOfflineMode();
  const isAnswerPending = isLoading && !isOffline;
  const { data, isFetching, refetch } = useApiQuery(WEATHER_ENDPOINTS.getTrailHours, {
    params: { id: placeId },
    query: { date: outing.date },
    staleTime: WEATHER_CACHE_TTL_MS,
  });
  const plan = data && !isAnswerPending ? createPlan(trail, data, outing) : undefined;
  return { plan, isFetching: isFetching || isAnswerPending, refetch: () => void refetch() };
}
