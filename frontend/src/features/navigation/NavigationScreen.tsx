import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { goBackOrReplace } from '@/services/navigation';
import { contentColumn, spacing } from '@/theme/metrics';

import { InstructionCard } from './InstructionCard';
import { KeepAwake } from './KeepAwake';
import { NavigationButtons } from './NavigationButtons';
import { NavigationMap } from './NavigationMap';
import { NavigationNotices } from './NavigationNotices';
import { ProgressPanel } from './ProgressPanel';
import type { Guidance } from './session/guidance';
import {
  useGuidance,
  useIsNavigationRestored,
  useNavigationSession,
} from './session/useNavigationSession';

export function NavigationScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const insets = useSafeAreaInsets();
  const session = useNavigationSession();
  const isRestored = useIsNavigationRestored();
  // Keeps the ended navigation on screen during the closing transition.
  const [finalGuidance, setFinalGuidance] = useState<Guidance | null>(null);
  const guidance = useGuidance() ?? finalGuidance;
  const [isFollowing, setIsFollowing] = useState(true);
  const [panelHeight, setPanelHeight] = useState(0);

  if (!guidance) {
    return (
      <Screen
        title={t('title')}
        scrollable
        header={<ScreenHeader title={t('title')} hasBackButton />}
      >
        {isRestored && (
          <EmptyState
            icon="directions"
            title={t('idle.title')}
            message={t('idle.message')}
            action={{ label: t('common:notFound.action'), onPress: () => router.dismissTo('/') }}
          />
        )}
      </Screen>
    );
  }

  const { placeId } = guidance.plan.destination;

  function closeScreen(): void {
    goBackOrReplace({ pathname: '/place/[id]', params: { id: placeId } });
  }

  function endNavigation(): void {
    setFinalGuidance(guidance);
    session.stopNavigation();
    closeScreen();
  }

  return (
    <Screen title={t('title')} edges={[]} fullWidth>
      {!guidance.hasArrived && <KeepAwake />}
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.md }]}>
        <InstructionCard guidance={guidance} />
        <View style={styles.controls}>
          <NavigationNotices guidance={guidance} />
          <NavigationButtons
            plan={guidance.plan}
            isMuted={guidance.isMuted}
            isFollowing={isFollowing}
            onRecenter={() => setIsFollowing(true)}
          />
        </View>
      </View>
      <NavigationMap
        guidance={guidance}
        isFollowing={isFollowing}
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
  controls: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
});
