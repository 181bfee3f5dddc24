import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RouteOptionsButton } from '@/features/directions/RouteOptionsButton';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

import { listRoutes, type TripLeg } from './useTripLegs';

export function TripTotals({ legs }: { legs: TripLeg[] }): ReactElement {
  const { t } = useTranslation(['tripScreen', 'directions']);
  const { formatDistance, formatDuration } = useFormatters();
  const routes = listRoutes(legs);
  const isLoading = legs.some(({ status }) => status === 'loading');
  const missingCount = legs.length - routes.length;
  const totals = {
    distance: formatDistance(routes.reduce((sum, { distanceM }) => sum + distanceM, 0) / 1000),
    duration: formatDuration(
      routes.reduce((sum, { durationS }) => sum + Math.ceil(durationS / 60), 0),
    ),
  };

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          {(['distance', 'duration'] as const).map((name) => (
            <View key={name} accessible style={styles.total}>
              <Text variant="statistic" color="accentText">
                {isLoading || routes.length === 0 ? '–' : totals[name]}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(`totals.${name}`)}
              </Text>
            </View>
          ))}
          <RouteOptionsButton />
        </View>
        {!isLoading && missingCount > 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('totals.incomplete', { count: missingCount })}
          </Text>
        )}
      </Card>
      {routes.some(({ isDemo }) => isDemo) && (
        <Banner tone="warning" icon="science" message={t('directions:demo')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  total: { flexGrow: 1, alignItems: 'center' },
});
