import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type CatalogueInfo,
  catalogueInfoSchema,
} from '@vadrouille/domain/catalogue/catalogue-info';

import { useApi } from './useApi';

export function useCatalogueInfo(): UseQueryResult<CatalogueInfo> {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue'],
    queryFn: ({ signal }) => api.get('/catalogue', catalogueInfoSchema, { signal }),
  });
}
