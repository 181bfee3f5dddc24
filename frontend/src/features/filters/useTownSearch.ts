import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createPageSchema, type Page } from '@vadrouille/domain/http/pagination';
import { type Town, townSchema } from '@vadrouille/domain/towns/town';

import { useApi } from '@/services/api/useApi';

const townPageSchema = createPageSchema(townSchema);

export function useTownSearch(text: string): UseQueryResult<Page<Town>> {
  const api = useApi();
  return useQuery({
    queryKey: ['towns', text],
    queryFn: ({ signal }) => api.get('/towns', townPageSchema, { params: { q: text }, signal }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
}
