import { RECORDING_MIN_LENGTH_M } from '@vadrouille/domain/recording/thresholds';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { PreciseLocationBanner } from '@/features/location/PreciseLocationBanner';
import { useRecordingSession, useRecordingStatus } from '@/features/recording/useRecording';
import { useRecordingActions } from '@/features/recording/useRecordingActions';
import { KeepAwake } from '@/services/KeepAwake';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { useServices } from '@/services/ServicesContext';
import { WALKS_HREF } from '@/services/walks/walkNavigation';
import { contentColumn, spacing } from '@/theme/metrics';

import { LiveFigures } from './LiveFigures';
import { RecordingMap } from './RecordingMap';
import { RecordingStatusLine } from './RecordingStatusLine';

export function RecordScreen(): ReactElement {
  const { t } = useTranslation('recording');
  const { crashReporter } = useServices();
  const session = useRecordingSession();
  const status = useRecordingStatus();
  const { isApproximate } = useLocationAccess();
  const { startRecording, isStarting, finishRecording, isFinishing } = useRecordingActions();
  const [dialog, setDialog] = useState<'finish' | 'discard' | 'tooShort' | null>(null);
  const isBrowser = Platform.OS === 'web';

  useEffect(() => {
    session.loadTrack().catch((error: Error) => crashReporter.reportError(error));
  }, [session, status, crashReporter]);

  /** A log that cannot be read is not too short: saving it reports the failure. */
  async function confirmFinish(): Promise<void> {
    const track = await session.loadTrack().catch(() => null);
    setDialog(track && track.distanceM < RECORDING_MIN_LENGTH_M ? 'tooShort' : 'finish');
  }

  const header = (
    <ScreenHeader
      hasBackButton
      title={t('title')}
      parentHref={WALKS_HREF}
      trailing={
        status !== 'idle' && (
          <IconButton
            icon="delete-outline"
            label={t('discard.action')}
            onPress={() => setDialog('discard')}
          />
        )
      }
    />
  );

  return (
    <Screen title={t('title')} fullWidth header={header}>
      {isBrowser && status === 'recording' && <KeepAwake />}
      <RecordingMap />
      <ActionBar>
        <View style={styles.panel}>
          {isApproximate && <PreciseLocationBanner purpose="recording" />}
          {status === 'idle' ? (
            <>
              <Text color="textSecondary">{t(isBrowser ? 'browserHint' : 'hint')}</Text>
              <Button
                icon="radio-button-checked"
                label={t('start')}
                loading={isStarting || isFinishing}
                onPress={() => startRecording()}
              />
            </>
          ) : (
            <>
              {status === 'interrupted' ? (
                <Banner tone="warning" message={t('interrupted')} />
              ) : (
                <RecordingStatusLine isPaused={status === 'paused'} />
              )}
              <LiveFigures />
              <ButtonRow>
                <Button
                  variant="secondary"
                  icon="sports-score"
                  label={t('finish')}
                  loading={isFinishing}
                  onPress={() => void confirmFinish()}
                />
                {status === 'recording' ? (
                  <Button icon="pause" label={t('pause')} onPress={session.pauseRecording} />
                ) : (
                  <Button
                    icon="play-arrow"
                    label={t('resume')}
                    loading={isStarting}
                    disabled={isFinishing}
                    onPress={() => startRecording()}
                  />
                )}
              </ButtonRow>
            </>
          )}
        </View>
      </ActionBar>
      <ConfirmDialog
        visible={dialog === 'finish'}
        title={t('confirmFinish.title')}
        message={t('confirmFinish.message')}
        confirmLabel={t('confirmFinish.confirm')}
        onConfirm={() => {
          setDialog(null);
          finishRecording();
        }}
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'discard' || dialog === 'tooShort'}
        title={t('discard.title')}
        message={t(dialog === 'tooShort' ? 'discard.tooShort' : 'discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={() => {
          setDialog(null);
          void session.clearRecording();
        }}
        onCancel={() => setDialog(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg },
});
