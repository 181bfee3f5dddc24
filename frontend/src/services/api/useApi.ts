import { createContext, useContext } from 'react';

import type { ApiClient } from './apiClient';

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const apiClient = useContext(ApiContext);
  if (!apiClient) throw new Error('useApi must be called inside AppProviders');
  return apiClient;
}
