import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { WeatherCoverage } from '@vadrouille/domain/weather/weather';

import { useApiQuery } from '@/services/api/useApiQuery';

/** Returns the kind of data behind today's weather scores, once the server has responded. */
export function useWeatherCoverage(): WeatherCoverage | undefined {
  return useApiQuery(PLACE_ENDPOINTS.getWeatherCoverage).data;
}
