import { useQuery } from '@tanstack/react-query';
import { type WeatherCoverage, weatherCoverageSchema } from '@vadrouille/domain/weather/weather';

import { useApi } from '@/services/api/useApi';

/** Returns the kind of data behind today's weather scores, once the server has answered. */
export function useWeatherCoverage(): WeatherCoverage | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['weather', 'coverage'],
    queryFn: ({ signal }) => api.get('/weather/coverage', weatherCoverageSchema, { signal }),
  }).data;
}
