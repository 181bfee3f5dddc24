import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { isAvailableOnDate, isClosedOnDate } from '@vadrouille/domain/places/market-days';
import { isIndoorPlace } from '@vadrouille/domain/planning/indoor-place';
import { createPlanDays, findBestDay, type PlanDay } from '@vadrouille/domain/planning/plan-day';
import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';

import { usePlaceQuery } from '@/features/places/placeQueries';
import { useHighestPointWeatherQuery } from '@/features/trails/trailQueries';
import { useParisDate } from '@/features/weather/useParisDate';
import { usePlaceWeather } from '@/features/weather/usePlaceWeather';

export interface PlanDays {
  weatherQuery: ReturnType<typeof usePlaceWeather>;
  /** From today on. */
  days: PlanDay[];
  plannedDay: PlanDay | undefined;
  bestDay: PlanDay | undefined;
  trail: TrailSummary | undefined;
  isIndoor: boolean;
  isLoading: boolean;
  isHighestPointMissing: boolean;
  /** False for a market whose days are unknown. */
  hasAvailableDay: boolean;
  /** True for a market whose known days exclude `date`. */
  isClosedOn: (date: string) => boolean;
}

/** `weatherCache` must be hydrated. */
export function usePlanDays(place: SavedPlace, plannedDate: string | null): PlanDays {
  const today = useParisDate();
  const weatherQuery = usePlaceWeather(place);
  const isHike = place.category === 'trail';
  const placeQuery = usePlaceQuery(place.id, {
    isEnabled: ['trail', 'castle', 'museum', 'market'].includes(place.category),
  });
  const details = placeQuery.data;
  const isIndoor = isIndoorPlace(details ?? place);
  const highestPointQuery = useHighestPointWeatherQuery(place.id, {
    isEnabled: details?.trail?.figureSource === 'track',
  });
  const days = createPlanDays(
    weatherQuery.data?.report.days.filter(({ date }) => date >= today) ?? [],
    highestPointQuery.data?.report.days,
  );
  const availableDays = days.filter(({ date }) => isAvailableOnDate(details ?? place, date));
  return {
    weatherQuery,
    days,
    plannedDay: days.find(({ date }) => date === plannedDate),
    bestDay: isIndoor ? undefined : findBestDay(availableDays, plannedDate),
    trail: details?.trail,
    isIndoor,
    isLoading: weatherQuery.isLoading || placeQuery.isLoading || highestPointQuery.isLoading,
    isHighestPointMissing: isHike && !highestPointQuery.data,
    hasAvailableDay: availableDays.length > 0,
    isClosedOn: (date) => isClosedOnDate(details ?? place, date),
  };
}
