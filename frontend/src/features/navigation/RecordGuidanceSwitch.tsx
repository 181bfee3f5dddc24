import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/ui/Switch';
import { recordingStore } from '@/features/recording/recordingStore';
import { useRecordingStatus } from '@/features/recording/useRecording';

/** Hidden while a recording runs, since guidance then joins it. */
export function RecordGuidanceSwitch(): ReactElement | null {
  const { t } = useTranslation('navigation');
  const recordsGuidance = recordingStore.useStore((state) => state.recordsGuidance);
  // Read once, since the recording being started exists before this switch unmounts.
  const [isRecording] = useState(useRecordingStatus() === 'recording');
  if (isRecording) return null;
  return (
    <Switch
      label={t('trail.record')}
      value={recordsGuidance}
      onValueChange={(value) =>
        recordingStore.update((state) => ({ ...state, recordsGuidance: value }))
      }
    />
  );
}
