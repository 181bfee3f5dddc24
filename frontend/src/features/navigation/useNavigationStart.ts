import { useMutation } from '@tanstack/react-query';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';

import { useNavigationSession } from './session/useNavigationSession';
import { useTrailRecordingStart } from './useTrailRecordingStart';

export type StartFailure = 'denied' | 'unavailable';

interface NavigationStart {
  startNavigation: (plan: NavigationPlan) => void;
  isStarting: boolean;
  failure?: StartFailure;
}

/** `onStarted` is not called once the calling component has unmounted. */
export function useNavigationStart(onStarted: () => void): NavigationStart {
  const session = useNavigationSession();
  const startTrailRecording = useTrailRecordingStart();
  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: async (plan: NavigationPlan) => {
      const result = await session.startNavigation(plan);
      if (result === 'started') await startTrailRecording(plan);
      return result;
    },
  });
  const outcome = isError ? 'unavailable' : data;
  return {
    startNavigation: (plan) =>
      mutate(plan, { onSuccess: (result) => result === 'started' && onStarted() }),
    isStarting: isPending,
    failure: outcome === 'started' ? undefined : outcome,
  };
}
