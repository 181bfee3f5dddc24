import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { getQueryKey } from '@/services/api/queryKeys';
import { getSession } from '@/services/session/session';
import { showToast } from '@/services/toasts';
import { waitForDelay } from '@/services/waitForDelay';

const PROFILE_REFRESH_TIMEOUT_MS = 2000;

/** Refetches the profile first, since the suspension may have been lifted. */
async function runUnlessSuspended(action: () => void, queryClient: QueryClient): Promise<void> {
  await Promise.race([
    queryClient.refetchQueries({ queryKey: getQueryKey(ACCOUNT_ENDPOINTS.getProfile) }),
    waitForDelay(PROFILE_REFRESH_TIMEOUT_MS),
  ]);
  const user = getSession()?.user;
  if (user?.suspensionReason === null) action();
  else if (user) showToast({ message: (t) => t('codes.account_suspended', { ns: 'errors' }) });
}

/** Returns false when the user must sign in or complete their profile first. */
function tryExplorerAction(action: () => void, queryClient: QueryClient): boolean {
  const user = getSession()?.user;
  if (!user?.isProfileComplete) return false;
  if (user.suspensionReason === null) action();
  else void runUnlessSuspended(action, queryClient);
  return true;
}

/**
 * Returns a function that runs `action` for an explorer. A visitor signs in first, above the calling
 * screen, which keeps its state, and `action` runs on their return. It should therefore read the
 * user from `getSession()`. An open sheet would cover sign-in: hide it while the screen lacks focus.
 */
export function useExplorerGate(): (action: () => void) => void {
  const queryClient = useQueryClient();
  const pendingActionRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (action) tryExplorerAction(action, queryClient);
    }, [queryClient]),
  );

  return useCallback(
    (action) => {
      if (tryExplorerAction(action, queryClient)) return;
      pendingActionRef.current = action;
      router.navigate('/sign-in');
    },
    [queryClient],
  );
}
