import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { openAppSettings } from '@/services/openAppSettings';
import { showToast } from '@/services/toasts';

import type { RecordingSource } from './recordingStore';
import { saveRecording } from './saveRecording';
import { useRecordingSession } from './useRecording';
import { getWalkSummaryHref } from './walkSummaryNavigation';

interface RecordingActions {
  startRecording: (source?: RecordingSource) => void;
  isStarting: boolean;
  /** Replaces the screen with the walk's summary, or calls `onUnsaved`. */
  finishRecording: (onUnsaved?: () => void) => void;
  isFinishing: boolean;
}

export function useDefaultWalkName(): (startedAt: string) => string {
  const { t } = useTranslation('recording');
  const { formatDate } = useFormatters();
  return (startedAt) => t('defaultName', { date: formatDate(startedAt) });
}

export function useRecordingActions(): RecordingActions {
  const { t } = useTranslation(['recording', 'common']);
  const session = useRecordingSession();
  const { requestPermission } = useLocationAccess();
  const formatDefaultName = useDefaultWalkName();

  const start = useMutation({
    // The hook's request also lets the map show the position.
    mutationFn: async (source?: RecordingSource) =>
      (await requestPermission()) === 'granted' ? session.startRecording(source) : 'denied',
    onSettled: (result = 'unavailable') => {
      if (result === 'started') return;
      showToast({
        tone: 'error',
        message: t(`failure.${result}`),
        action: { label: t('common:actions.openSettings'), onPress: () => void openAppSettings() },
      });
    },
  });

  const finish = useMutation({
    mutationFn: () => saveRecording(session, formatDefaultName),
    onError: () => showToast({ tone: 'error', message: t('saveFailed') }),
  });

  return {
    startRecording: (source) => start.mutate(source),
    isStarting: start.isPending,
    finishRecording: (onUnsaved) =>
      finish.mutate(undefined, {
        onSettled: (walk) => (walk ? router.replace(getWalkSummaryHref(walk.id)) : onUnsaved?.()),
      }),
    isFinishing: finish.isPending,
  };
}
