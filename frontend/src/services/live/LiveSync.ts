import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../connectivity';
import { useServices } from '../ServicesContext';
import { useSessionUser } from '../session/session';
import { startLiveConnection } from './liveConnection';
import { subscribeToDangerChanges } from './liveMessages';
import { refreshQueries } from './refreshQueries';

/** Holds the live connection while online, and refreshes queries whose key starts with `dangers`. */
export function LiveSync(): null {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const userId = useSessionUser()?.id;

  useEffect(() => (isOnline ? startLiveConnection(apiUrl) : undefined), [apiUrl, isOnline, userId]);
  useEffect(
    () => subscribeToDangerChanges(() => void refreshQueries(queryClient, ['dangers'])),
    [queryClient],
  );

  return null;
}
