import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../ServicesContext';
import type { LocationAccess, LocationPermission } from './locationProvider';

const QUERY_KEY = ['location', 'permission'];

/** Some browsers have no Permissions API, which makes the position unavailable. */
const NO_ACCESS: LocationAccess = {
  permission: 'denied',
  canAskAgain: false,
  isApproximate: false,
};

interface LocationAccessState extends Omit<LocationAccess, 'permission'> {
  permission: LocationPermission | 'checking';
  /** Shows the system prompt, if the system still allows one. Call it on a user action. */
  requestPermission: () => Promise<LocationPermission>;
}

/** Returns the location permission, which is read again on each return to the foreground. */
export function useLocationAccess({ refetchOnMount = false } = {}): LocationAccessState {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();
  const readAccess = (): Promise<LocationAccess> =>
    locationProvider.getAccess().catch(() => NO_ACCESS);
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readAccess,
    refetchOnMount: refetchOnMount && 'always',
    refetchOnReconnect: false,
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<LocationPermission> {
    const permission = await locationProvider.requestPermission().catch(() => NO_ACCESS.permission);
    // Some browsers go on reporting a one-time permission as undetermined.
    queryClient.setQueryData(QUERY_KEY, { ...(await readAccess()), permission });
    return permission;
  }

  return {
    permission: data?.permission ?? 'checking',
    canAskAgain: data?.canAskAgain ?? false,
    isApproximate: data?.permission === 'granted' && data.isApproximate,
    requestPermission,
  };
}
