import type { UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { CatalogueInfo } from '@vadrouille/domain/catalogue/catalogue-info';

import { useApiQuery } from './useApiQuery';

export function useCatalogueInfo(): UseQueryResult<CatalogueInfo> {
  return useApiQuery(PLACE_ENDPOINTS.getCatalogue);
}
