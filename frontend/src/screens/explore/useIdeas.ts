import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { buildPlaceQueryParams } from '@/features/filters/placeQueryParams';
import { resolveSearch } from '@/features/filters/resolveSearch';
import { useParisDate } from '@/features/weather/useParisDate';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { usePreferences } from '@/services/preferences';

import { type Idea, listIdeas } from './listIdeas';

/** Returns the ideas that have a result around `coordinates`, or undefined while they load. */
export function useIdeas(coordinates: Coordinates | null): Idea[] | undefined {
  const api = useApi();
  const today = useParisDate();
  const ideas = listIdeas(new Date(), usePreferences().units);
  const queries = ideas.map(({ filters }) => ({
    ...buildPlaceQueryParams(resolveSearch(filters, { status: 'located', coordinates }, today)),
    limit: 1,
  }));

  async function fetchIdeas(signal: AbortSignal): Promise<Idea[]> {
    const pages = await Promise.all(
      queries.map((query) => api.sendRequest(PLACE_ENDPOINTS.searchPlaces, { query, signal })),
    );
    return ideas.filter((_, index) => {
      const place = pages[index]?.items[0];
      // A weather idea announces a forecast, which seasonal averages are not.
      return place && (place.favorableDays?.some(({ source }) => source === 'forecast') ?? true);
    });
  }

  const { data, isError } = useQuery({
    queryKey: [...getQueryKey(PLACE_ENDPOINTS.searchPlaces), 'ideas', queries],
    queryFn: ({ signal }) => fetchIdeas(signal),
    enabled: coordinates !== null,
    placeholderData: keepPreviousData,
  });
  return data ?? (isError ? [] : undefined);
}
