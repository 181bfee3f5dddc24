import type { Endpoints } from '@vadrouille/domain/api/endpoints';
import type { WeatherReport } from '@vadrouille/domain/weather/weather';

import type { ApiClient } from '@/services/api/apiClient';
import type { Savable } from '@/services/offline/savedReplies';

import { WEATHER_CACHE_TTL_MS } from './weatherCache';

export interface DatedWeather {
  /** When the server produced `report`, in milliseconds since the epoch. */
  fetchedAt: number;
  report: WeatherReport;
}

export async function fetchWeather(
  api: ApiClient,
  endpoint: Endpoints['getPlaceWeather' | 'getHighestPointWeather'],
  placeId: string,
  signal?: AbortSignal,
): Promise<DatedWeather> {
  const { savedAt, ...report }: Savable<WeatherReport> = await api.sendRequest(endpoint, {
    params: { id: placeId },
    signal,
  });
  return { fetchedAt: savedAt ? Date.parse(savedAt) : Date.now(), report };
}

/** Subtracts the age that a saved report already had when the query read it. */
export function computeStaleTimeMs(query: {
  state: { data?: DatedWeather; dataUpdatedAt: number };
}): number {
  const { data, dataUpdatedAt } = query.state;
  const ageMs = data ? Math.max(0, dataUpdatedAt - data.fetchedAt) : 0;
  return Math.max(0, WEATHER_CACHE_TTL_MS - ageMs);
}
