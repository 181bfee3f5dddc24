import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import type { Outing } from '@vadrouille/domain/conditions/outing';
import { needsHours } from '@vadrouille/domain/conditions/visit-weather';
import { isIndoorPlace } from '@vadrouille/domain/planning/indoor-place';
import { createPlanDays } from '@vadrouille/domain/planning/plan-day';
import { computeRoundTrip } from '@vadrouille/domain/trails/round-trip';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';

import { usePlaceDangers } from '@/features/dangers/dangerQueries';
import { usePlaceQuery } from '@/features/places/placeQueries';
import { useTidesQuery } from '@/features/tides/useTidesQuery';
import { useHighestPointWeatherQuery, useTrailQuery } from '@/features/trails/trailQueries';
import { useParisDate } from '@/features/weather/useParisDate';
import { usePlaceHours } from '@/features/weather/usePlaceHours';
import { usePlaceWeather } from '@/features/weather/usePlaceWeather';
import type { WeatherUsage } from '@/features/weather/weatherCache';
import { useNowMs } from '@/services/useNowMs';

import { useConditionsQuery } from './useConditionsQuery';

export interface Outings {
  /** That of the requested date. */
  outing: Outing;
  /** One for each day of the coming week. */
  week: Outing[];
  /** True while a first reply is due that could change the answer. */
  isLoading: boolean;
  weatherQuery: ReturnType<typeof usePlaceWeather>;
}

/** Gathers the input of `assessOuting`. `weatherCache` must be hydrated. */
export function useOutings(savedPlace: SavedPlace, date: string, usage?: WeatherUsage): Outings {
  const { id } = savedPlace;
  const today = useParisDate();
  const tickMs = useNowMs();
  const weatherQuery = usePlaceWeather(savedPlace, usage);
  // A place's page owns this query: a retry from here would unmount the page's sections in a loop.
  const placeQuery = usePlaceQuery(id, { isEnabled: usage !== 'page' });
  const place = placeQuery.data ?? savedPlace;
  const isIndoor = isIndoorPlace(place);
  const highestPointQuery = useHighestPointWeatherQuery(id, {
    isEnabled: placeQuery.data?.trail?.figureSource === 'track',
  });
  const trailQuery = useTrailQuery(id, { isEnabled: placeQuery.data?.trail?.shape === 'one_way' });
  const roundTrip = trailQuery.data && computeRoundTrip(trailQuery.data);
  const days = createPlanDays(
    weatherQuery.data?.report.days.filter((day) => day.date >= today) ?? [],
    highestPointQuery.data?.report.days,
  );
  const hoursQuery = usePlaceHours(id, today, {
    dayCount: WEATHER_DAY_COUNT,
    isEnabled: !isIndoor && days.some((day) => needsHours(day, place)),
  });
  const conditionsQuery = useConditionsQuery(id);
  const conditions = conditionsQuery.data;
  const isEnabled = conditions?.hasTides === true;
  const weekTidesQuery = useTidesQuery(id, today, { isEnabled });
  const tidesQuery = useTidesQuery(id, date, { isEnabled });
  const dangerList = usePlaceDangers(id);
  // An empty list that is saved, or has failed, says nothing of today's dangers.
  const isOutdated = dangerList.isError || dangerList.savedAt !== undefined;
  const hasDangers = dangerList.dangers.length > 0 || !isOutdated;
  // The timer does not run while the app is suspended.
  const nowMs = Math.max(tickMs, conditionsQuery.dataUpdatedAt, weatherQuery.dataUpdatedAt);

  function createOuting(outingDate: string): Outing {
    const day = days.find((candidate) => candidate.date === outingDate);
    const tides = (outingDate === date ? tidesQuery : weekTidesQuery).data;
    return {
      place: roundTrip?.isExpected ? { ...place, trail: roundTrip } : place,
      isIndoor,
      date: outingDate,
      nowMs,
      day,
      hours: day && needsHours(day, place) ? hoursQuery.data?.hours : undefined,
      snowElevationM: hoursQuery.data?.snowElevationM,
      bulletinReport: conditions,
      dangers: hasDangers ? dangerList.dangers : undefined,
      tides: conditions?.hasTides === false ? null : tides,
    };
  }

  const queries = [
    weatherQuery,
    placeQuery,
    highestPointQuery,
    trailQuery,
    hoursQuery,
    conditionsQuery,
    tidesQuery,
    dangerList,
  ];
  return {
    outing: createOuting(date),
    week: listDates(today, WEATHER_DAY_COUNT).map(createOuting),
    isLoading: queries.some(({ isLoading }) => isLoading),
    weatherQuery,
  };
}
