import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';

interface TripSummaryProps {
  /** Null when unknown, which makes the distance the main value. */
  durationS: number | null;
  distanceM: number;
  /** Follows the distance. */
  detail?: string;
}

export function TripSummary({ durationS, distanceM, detail }: TripSummaryProps): ReactElement {
  const { formatDistance, formatDuration } = useFormatters();
  const [mainValue, ...otherValues] = [
    durationS !== null && formatDuration(Math.max(1, durationS / 60)),
    formatDistance(distanceM / 1000),
    detail,
  ].filter(Boolean);
  return (
    <View accessible testID="trip-summary" style={styles.summary}>
      <Text variant="statistic" color="primary">
        {mainValue}
      </Text>
      <Text variant="label" color="textSecondary" style={styles.details}>
        {otherValues.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  details: { fontWeight: '400' },
});
