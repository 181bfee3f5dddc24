import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type SavedPlace, toSavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { weatherReportSchema } from '@vadrouille/domain/weather/weather';

import { useApi } from '@/services/api/useApi';

import { useMidnightInvalidation } from './useMidnightInvalidation';
import {
  saveWeatherEntry,
  useWeatherEntry,
  WEATHER_CACHE_TTL_MS,
  type WeatherEntry,
} from './weatherCache';

/** The cached entry is the query's initial data, so `weatherCache` must be hydrated. */
export function usePlaceWeather(place: SavedPlace): UseQueryResult<WeatherEntry> {
  const api = useApi();
  const cachedEntry = useWeatherEntry(place.id);
  useMidnightInvalidation();
  return useQuery({
    queryKey: ['weather', 'place', place.id],
    queryFn: async ({ signal }): Promise<WeatherEntry> => {
      const report = await api.get(`/places/${place.id}/weather`, weatherReportSchema, { signal });
      const entry = { place: toSavedPlace(place), fetchedAt: Date.now(), report };
      saveWeatherEntry(entry);
      return entry;
    },
    staleTime: WEATHER_CACHE_TTL_MS,
    initialData: cachedEntry,
    // A `fetchedAt` in the future means that the device's clock was set back: the entry is stale.
    initialDataUpdatedAt: () =>
      cachedEntry && cachedEntry.fetchedAt <= Date.now() ? cachedEntry.fetchedAt : 0,
  });
}
