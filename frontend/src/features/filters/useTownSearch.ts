import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { Page } from '@vadrouille/domain/http/pagination';
import type { Town } from '@vadrouille/domain/towns/town';

import { useApiQuery } from '@/services/api/useApiQuery';

export function useTownSearch(text: string): UseQueryResult<Page<Town>> {
  return useApiQuery(PLACE_ENDPOINTS.searchTowns, {
    query: { q: text },
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
}
