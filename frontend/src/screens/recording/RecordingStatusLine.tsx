import { isAccurateFix } from '@vadrouille/domain/navigation/position-fix';
import { GPS_TIMEOUT_MS } from '@vadrouille/domain/navigation/thresholds';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePositionSource } from '@/services/location/positionSource';
import { spacing } from '@/theme/metrics';

function useHasGpsSignal(): boolean {
  const { store } = usePositionSource();
  const [hasSignal, setHasSignal] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ fix }, previous) => {
      if (!fix || fix === previous.fix || !isAccurateFix(fix)) return;
      setHasSignal(true);
      clearTimeout(timer);
      timer = setTimeout(() => setHasSignal(false), GPS_TIMEOUT_MS);
    });
    return (): void => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
  return hasSignal;
}

export function RecordingStatusLine({ isPaused }: { isPaused: boolean }): ReactElement {
  const { t } = useTranslation(['recording', 'guidance']);
  const hasSignal = useHasGpsSignal();
  const activeText = hasSignal ? t('guidance:recording.recording') : t('waitingForGps');
  const activeIcon = hasSignal ? 'radio-button-checked' : 'gps-not-fixed';
  return (
    <View style={styles.row}>
      <Icon
        name={isPaused ? 'pause' : activeIcon}
        size={18}
        color={hasSignal && !isPaused ? 'danger' : 'textSecondary'}
      />
      <Text aria-live="polite" variant="label">
        {isPaused ? t('guidance:recording.paused') : activeText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
