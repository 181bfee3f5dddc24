import { useQuery } from '@tanstack/react-query';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';

import { useGuidance } from '@/features/navigation/session/useNavigationSession';
import { usePositionSource } from '@/services/location/positionSource';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { useServices } from '@/services/ServicesContext';

/** Without a network, a receiver needs over 30 s for its first fix. */
const FIX_TIMEOUT_MS = 60_000;
const REFRESH_INTERVAL_MS = 10_000;

interface EmergencyFix {
  /** The latest fix, which may be old. */
  fix: PositionFix | null;
  /** Why `fix` is null. */
  status: 'locating' | 'denied' | 'unavailable';
}

interface EmergencyFixState extends EmergencyFix {
  /** Prompts for the permission again, then reads the position. */
  requestFix: () => Promise<unknown>;
}

/** Returns the position of the active navigation, or else reads one at intervals while mounted. */
export function useEmergencyFix({ isEnabled = true } = {}): EmergencyFixState {
  const { locationProvider } = useServices();
  const { readFix } = usePositionSource();
  const { requestPermission } = useLocationAccess();
  const guidance = useGuidance();
  // The position watch stops at arrival, after which the user may have moved far.
  const navigationFix = guidance?.hasArrived ? null : guidance?.position;
  const liveFix = guidance?.isGpsLost ? null : navigationFix;
  const { data, refetch } = useQuery({
    queryKey: ['location', 'emergency'],
    queryFn: async ({ client, queryKey }): Promise<EmergencyFix> => {
      const previous = client.getQueryData<EmergencyFix>(queryKey);
      // Only the first read prompts for the permission.
      const permission = await (
        previous ? locationProvider.getPermission() : requestPermission()
      ).catch(() => 'denied');
      if (permission !== 'granted') return { fix: previous?.fix ?? null, status: 'denied' };
      const fix = await readFix({ timeoutMs: FIX_TIMEOUT_MS, isPrecise: true }).catch(
        () => previous?.fix ?? null,
      );
      return { fix, status: 'unavailable' };
    },
    enabled: isEnabled && !liveFix,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return {
    fix: liveFix ?? data?.fix ?? navigationFix ?? null,
    status: data?.status ?? 'locating',
    requestFix: () => requestPermission().then(() => refetch()),
  };
}
