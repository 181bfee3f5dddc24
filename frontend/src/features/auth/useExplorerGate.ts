import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { getSession } from '@/services/session/session';
import { showToast } from '@/services/toasts';

/** Returns false when the user must sign in or complete their profile first. */
function tryExplorerAction(action: () => void): boolean {
  const user = getSession()?.user;
  if (!user?.isProfileComplete) return false;
  if (user.suspensionReason === null) action();
  else showToast({ message: (t) => t('codes.account_suspended', { ns: 'errors' }) });
  return true;
}

/**
 * Returns a function that runs `action` for an explorer. A visitor signs in first, above the calling
 * screen, which keeps its state, and `action` runs on their return. It should therefore read the
 * user from `getSession()`. An open sheet would cover sign-in: hide it while the screen lacks focus.
 */
export function useExplorerGate(): (action: () => void) => void {
  const pendingActionRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (action) tryExplorerAction(action);
    }, []),
  );

  return useCallback((action) => {
    if (tryExplorerAction(action)) return;
    pendingActionRef.current = action;
    router.navigate('/sign-in');
  }, []);
}
