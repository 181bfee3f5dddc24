import { WEATHER_ENDPOINTS } from '@vadrouille/domain/api/weather';
import {
  type DepartureAdvice,
  findDaylight,
  planDeparture,
} from '@vadrouille/domain/departure/plan-departure';
import type { TrailHours } from '@vadrouille/domain/departure/trail-hours';
import { createWalk, type TimedTrail, type Walk } from '@vadrouille/domain/departure/walk-weather';
import { useMemo } from 'react';

import { WEATHER_CACHE_TTL_MS } from '@/features/weather/weatherCache';
import { useApiQuery } from '@/services/api/useApiQuery';
import type { Savable } from '@/services/offline/savedReplies';

export interface DeparturePlan {
  trail: TimedTrail;
  trailHours: Savable<TrailHours>;
  walk: Walk;
  advice: DepartureAdvice;
  hasForecast: boolean;
}

interface DeparturePlanQuery {
  plan: DeparturePlan | undefined;
  isFetching: boolean;
  refetch: () => void;
}

function createPlan(
  trail: TimedTrail,
  trailHours: TrailHours,
  nowMs: number,
): DeparturePlan | undefined {
  const { date, points } = trailHours;
  const daylight = points[0] && findDaylight(points[0], date);
  if (!daylight) return undefined;
  const walk = createWalk(trail, points);
  const advice = planDeparture(walk, { ...daylight, date, nowMs });
  return {
    trail,
    trailHours,
    walk,
    advice,
    hasForecast: points.every(({ hours }) => hours.length > 0),
  };
}

export function useDeparturePlan(
  placeId: string,
  trail: TimedTrail,
  date: string,
  nowMs: number,
): DeparturePlanQuery {
  const { data, isFetching, refetch } = useApiQuery(WEATHER_ENDPOINTS.getTrailHours, {
    params: { id: placeId },
    query: { date },
    staleTime: WEATHER_CACHE_TTL_MS,
  });
  const plan = useMemo(() => data && createPlan(trail, data, nowMs), [trail, data, nowMs]);
  return { plan, isFetching, refetch: () => void refetch() };
}
