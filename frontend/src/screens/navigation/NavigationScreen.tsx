import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CREDIT_HEIGHT } from '@/components/map/MapCredit';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { PreciseLocationBanner } from '@/features/location/PreciseLocationBanner';
import type { Guidance } from '@/features/navigation/session/guidance';
import {
  useGuidance,
  useNavigationSession,
} from '@/features/navigation/session/useNavigationSession';
import { getPlaceHref } from '@/features/places/placeNavigation';
import { recordingStore } from '@/features/recording/recordingStore';
import { useRecordingActions } from '@/features/recording/useRecordingActions';
import { KeepAwake } from '@/services/KeepAwake';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { goBackOrReplace } from '@/services/navigation';
import { contentColumn, spacing } from '@/theme/metrics';

import { IdleNavigationScreen } from './IdleNavigationScreen';
import { InstructionCard } from './InstructionCard';
import { NavigationButtons } from './NavigationButtons';
import { NavigationMap } from './NavigationMap';
import { NavigationNotices } from './NavigationNotices';
import { ProgressPanel } from './ProgressPanel';

export function NavigationScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  const insets = useSafeAreaInsets();
  const session = useNavigationSession();
  const { finishRecording } = useRecordingActions();
  // The session prompts for the permission by itself.
  const { isApproximate } = useLocationAccess({ refetchOnMount: true });
  // Keeps the ended navigation on screen during the closing transition.
  const [finalGuidance, setFinalGuidance] = useState<Guidance | null>(null);
  const guidance = useGuidance() ?? finalGuidance;
  const [isFollowing, setIsFollowing] = useState(true);
  const [noticesTop, setNoticesTop] = useState(0);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  if (!guidance) return <IdleNavigationScreen />;

  const { placeId } = guidance.plan.destination;

  function closeScreen(): void {
    goBackOrReplace(getPlaceHref(placeId));
  }

  function endNavigation(): void {
    setFinalGuidance(guidance);
    session.stopNavigation();
    const isRecorded = recordingStore.getState().recording?.source?.id === placeId;
    if (isRecorded && guidance?.plan.kind === 'trail') finishRecording(closeScreen);
    else closeScreen();
  }

  return (
    <Screen title={t('title')} edges={[]} fullWidth>
      {!guidance.hasArrived && <KeepAwake />}
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.md }]}>
        {isApproximate ? (
          <PreciseLocationBanner purpose="guidance" />
        ) : (
          <InstructionCard guidance={guidance} />
        )}
        <View
          style={styles.controls}
          onLayout={({ nativeEvent }) => setNoticesTop(nativeEvent.layout.y)}
        >
          <NavigationNotices guidance={guidance} onHeightChange={setNoticesHeight} />
          <NavigationButtons plan={guidance.plan} isMuted={guidance.isMuted} />
        </View>
        {!isFollowing && (
          <Chip
            selected
            role="button"
            icon="navigation"
            label={t('recenter')}
            onPress={() => setIsFollowing(true)}
            style={styles.recenterButton}
          />
        )}
      </View>
      <NavigationMap
        guidance={guidance}
        isFollowing={isFollowing}
        topInset={noticesTop + noticesHeight}
        bottomInset={panelHeight}
        onUserGesture={() => setIsFollowing(false)}
      />
      <ProgressPanel
        guidance={guidance}
        onMinimize={closeScreen}
        onEnd={endNavigation}
        onHeightChange={setPanelHeight}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...contentColumn,
    flex: 1,
    zIndex: 1,
    overflow: 'hidden',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  recenterButton: { position: 'absolute', bottom: CREDIT_HEIGHT + spacing.xs, left: spacing.md },
});
