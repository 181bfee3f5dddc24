import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RetryBanner } from '@/components/ui/RetryBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePlaceDangers } from '@/features/dangers/dangerQueries';
import { useDangerLayer } from '@/features/dangers/useDangerLayer';
import { PlaceErrorState } from '@/features/places/PlaceErrorState';
import { PlaceMap } from '@/features/places/PlaceMap';
import { getPlaceHref } from '@/features/places/placeNavigation';
import { useTrailQuery } from '@/features/trails/trailQueries';
import { useTrailSummaryText } from '@/features/trails/trailText';
import { useWalkWaypoints } from '@/features/walks/useWalkQuery';
import { usePlaceDetail } from '@/screens/place-detail/usePlaceDetail';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

export function PlaceMapScreen(): ReactElement {
  const { t } = useTranslation(['common', 'trails']);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { summary, error, retryRequests } = usePlaceDetail(id);
  const trailQuery = useTrailQuery(summary?.id ?? id, { isEnabled: summary?.trail !== undefined });
  const dangerLayer = useDangerLayer(usePlaceDangers(id).dangers, { trail: trailQuery.data });
  const trailSummaryText = useTrailSummaryText(summary?.trail);
  const waypoints = useWalkWaypoints(id);
  const title = summary?.name ?? t('tabs.map');

  return (
    <Screen
      title={title}
      fullWidth
      header={
        <ScreenHeader
          title={title}
          subtitle={trailSummaryText}
          hasBackButton
          parentHref={getPlaceHref(id)}
        />
      }
    >
      {trailQuery.isLoadingError && (
        <View style={styles.banner}>
          <RetryBanner message={t('trails:loadFailed')} onRetry={() => void trailQuery.refetch()} />
        </View>
      )}
      {summary && (
        <PlaceMap
          place={summary}
          trail={trailQuery.data}
          waypoints={waypoints}
          isInteractive
          bottomInset={bottom}
        >
          {dangerLayer.markers}
        </PlaceMap>
      )}
      {dangerLayer.sheet}
      {!summary && error && <PlaceErrorState error={error} onRetry={retryRequests} />}
      {!summary && !error && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
