import { useQueryClient } from '@tanstack/react-query';
import { createPlaceSummary } from '@vadrouille/domain/checklists/saved-place';
import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import { useMemo } from 'react';

import { usePlaceQuery } from '@/features/places/placeQueries';
import { useWeatherEntry } from '@/features/weather/weatherCache';
import { matchesAnyKey } from '@/services/api/queryKeys';

import { findCachedSummary } from './findCachedSummary';
import { useSavedPlace } from './useSavedPlace';

export interface PlaceDetail {
  /** The full place, once fetched. */
  place: Place | undefined;
  /** `place`, or until then the copy from a list, a favorite, a checklist or the weather cache. */
  summary: PlaceSummary | undefined;
  error: Error | null;
  retryRequests: () => void;
}

export function usePlaceDetail(placeId: string): PlaceDetail {
  const queryClient = useQueryClient();
  const { data: place, error } = usePlaceQuery(placeId);
  const weatherEntry = useWeatherEntry(placeId);
  const savedPlace = useSavedPlace(placeId, place) ?? weatherEntry?.place;
  const cachedSummary = useMemo(
    () => findCachedSummary(queryClient, placeId),
    [queryClient, placeId],
  );

  return {
    place,
    summary: place ?? cachedSummary ?? (savedPlace && createPlaceSummary(savedPlace)),
    error,
    retryRequests: () =>
      void queryClient.refetchQueries({
        type: 'active',
        predicate: (query) =>
          query.queryKey.includes(placeId) || matchesAnyKey(query, [[{ params: { id: placeId } }]]),
      }),
  };
}
