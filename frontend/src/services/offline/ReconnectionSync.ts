import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../api/useApi';
import { useIsOnline } from '../connectivity';
import { useRegions } from '../regions/regionsStore';
import {
  checkServerHealth,
  isOfflineMode,
  subscribeToSettledMode,
  useIsServerDown,
} from './offlineMode';
import { buildRegionsKey } from './savedPlaces';

export const HEALTH_CHECK_INTERVAL_MS = 5000;

/** Polls a server that is down, and refetches the queries that may have outdated saved replies. */
export function ReconnectionSync(): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isServerDown = useIsServerDown();
  const regionsKey = buildRegionsKey(useRegions());

  useEffect(() => {
    if (!isOnline || !isServerDown) return undefined;
    void checkServerHealth(api);
    const timer = setInterval(() => void checkServerHealth(api), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOnline, isServerDown]);

  useEffect(
    () =>
      subscribeToSettledMode((isOffline) => {
        if (!isOffline) void queryClient.invalidateQueries();
      }),
    [queryClient],
  );

  useEffect(() => {
    if (isOfflineMode()) void queryClient.invalidateQueries();
  }, [queryClient, regionsKey]);
  return null;
}
