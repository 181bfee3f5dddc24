import type { Estimate } from '@vadrouille/domain/recording/outing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

interface WalkFiguresProps {
  distanceKm: number;
  movingTimeS: number;
  gainM: number | null;
  estimate?: Estimate;
  /** For a year's totals, which are longer. */
  isCompact?: boolean;
}

/** The distance, moving time and climb of a recording, a walk or a year. */
export function WalkFigures({
  distanceKm,
  movingTimeS,
  gainM,
  estimate,
  isCompact = false,
}: WalkFiguresProps): ReactElement {
  const { t } = useTranslation('recording');
  const { formatTrackDistance, formatDuration, formatElevation } = useFormatters();
  const figures = [
    ['distance', formatTrackDistance, distanceKm, estimate?.distanceKm],
    ['movingTime', formatDuration, movingTimeS / 60, estimate?.durationMin],
    ['gain', formatElevation, gainM, estimate?.gainM],
  ] as const;
  return (
    <View style={styles.row}>
      {figures.map(([name, formatValue, value, estimatedValue]) => {
        const label = t(`figures.${name}`);
        const text = value === null ? null : formatValue(value);
        const estimateText =
          typeof estimatedValue === 'number' &&
          t('summary.estimate', { value: formatValue(estimatedValue) });
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={[label, text ?? t('figures.unknown'), estimateText]
              .filter(Boolean)
              .join(', ')}
            style={styles.cell}
          >
            <Text variant={isCompact ? 'subtitle' : 'statistic'}>{text ?? '–'}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            {estimateText && (
              <Text variant="micro" color="accentText">
                {estimateText}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
});
