import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '@/services/connectivity';
import { useServices } from '@/services/ServicesContext';

import type { Guidance } from './guidance';
import { getNavigationSession, type NavigationSession } from './navigationSession';
import { useIsMuted } from './navigationStorage';

export function useNavigationSession(): NavigationSession {
  return getNavigationSession(useServices());
}

/** Returns null when idle. The caller renders again on each fix. */
export function useGuidance(): Guidance | null {
  const snapshot = useStore(useNavigationSession().store, (state) => state.snapshot);
  const isOffline = !useIsOnline();
  const isMuted = useIsMuted();
  return useMemo(
    () => snapshot && { ...snapshot, isOffline, isMuted },
    [snapshot, isOffline, isMuted],
  );
}

/** Returns null when idle. The caller renders again only when the plan changes. */
export function useActivePlan(): NavigationPlan | null {
  return useStore(useNavigationSession().store, ({ snapshot }) => snapshot?.plan ?? null);
}
