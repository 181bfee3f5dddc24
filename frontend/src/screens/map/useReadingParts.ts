import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { ReadingPart } from '@vadrouille/domain/search/query-reading';
import { useIsFocused } from 'expo-router';

import { buildPlaceQueryParams } from '@/features/filters/placeQueryParams';
import type { ResolvedSearch } from '@/features/filters/resolveSearch';
import { useApiQuery } from '@/services/api/useApiQuery';

/** Returns how the search text is read. The request has no box, so a pan does not change it. */
export function useReadingParts(search: ResolvedSearch): ReadingPart[] {
  const isFocused = useIsFocused();
  const { data } = useApiQuery(PLACE_ENDPOINTS.searchPlaces, {
    query: { ...buildPlaceQueryParams(search), limit: 1 },
    enabled: isFocused && search.text !== '' && !search.isAwaitingPosition,
  });
  return data?.reading?.parts ?? [];
}
