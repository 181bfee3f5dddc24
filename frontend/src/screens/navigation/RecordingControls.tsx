import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { createRecordingSource } from '@/features/navigation/session/trailRecording';
import { useRecordingSession, useRecordingStatus } from '@/features/recording/useRecording';
import { useRecordingActions } from '@/features/recording/useRecordingActions';

/** Starts, pauses or continues the recording. A drive offers only to pause one. */
export function RecordButton({ plan }: { plan: NavigationPlan }): ReactElement | null {
  const { t } = useTranslation('recording');
  const session = useRecordingSession();
  const status = useRecordingStatus();
  const { startRecording } = useRecordingActions();
  if (status === 'recording') {
    return (
      <IconButton
        variant="surface"
        icon="pause-circle"
        color="danger"
        label={t('pauseRecording')}
        onPress={session.pauseRecording}
      />
    );
  }
  if (plan.kind === 'route' && plan.route.mode === 'car') return null;
  return (
    <IconButton
      variant="surface"
      icon="radio-button-checked"
      label={t(status === 'idle' ? 'start' : 'resumeRecording')}
      onPress={() => startRecording(createRecordingSource(plan))}
    />
  );
}

/** Offers to continue a recording that is paused, or that a restart interrupted. */
export function StoppedRecordingBanner(): ReactElement | null {
  const { t } = useTranslation(['recording', 'guidance']);
  const status = useRecordingStatus();
  const { startRecording } = useRecordingActions();
  if (status === 'idle' || status === 'recording') return null;
  return (
    <Banner
      tone="warning"
      icon="pause"
      message={t(`guidance:recording.${status}`)}
      action={{ label: t('resume'), onPress: () => startRecording() }}
    />
  );
}
