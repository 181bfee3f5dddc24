import type { ClimateMonth } from '@vadrouille/domain/climate/climate';
import { shiftMonthNumber } from '@vadrouille/domain/climate/month-ranges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import type { MonthSelectionProps } from './ClimateChart';
import { findMonthRating, RATING_STYLES } from './monthRating';
import { useClimateText } from './useClimateText';

/** The arrows are the full-size alternative to the bars, which are narrower than a touch target. */
export function MonthDetails({
  climate,
  selectedMonth,
  onSelectMonth,
}: MonthSelectionProps): ReactElement {
  const { t } = useTranslation('climate');
  const { formatMonthTitle, listFacts } = useClimateText(climate);
  const styles = useStyles();
  const values = climate.months[selectedMonth - 1] as ClimateMonth;
  const facts = listFacts(values);
  const rating = findMonthRating(climate, selectedMonth);
  return (
    <View testID="climate-month" aria-live="polite" style={styles.details}>
      <View style={styles.header}>
        <IconButton
          isRepeatable
          icon="chevron-left"
          label={t('previousMonth')}
          onPress={() => onSelectMonth(shiftMonthNumber(selectedMonth, -1))}
        />
        <View style={styles.heading}>
          <View style={styles.title}>
            <Text variant="bodyStrong">{formatMonthTitle(selectedMonth)}</Text>
            <View>
              {rating && <Badge label={t(`${rating}.label`)} {...RATING_STYLES[rating]} />}
            </View>
          </View>
          <Text variant="caption" color="textSecondary" align="center">
            {t('facts.rainyDays', { count: values.rainyDays })}
          </Text>
        </View>
        <IconButton
          isRepeatable
          icon="chevron-right"
          label={t('nextMonth')}
          onPress={() => onSelectMonth(shiftMonthNumber(selectedMonth, 1))}
        />
      </View>
      <View style={styles.facts}>
        {[facts.slice(0, 2), facts.slice(2)].map((pair, index) => (
          <View key={index} style={styles.factPair}>
            {pair.map(({ label, value }) => (
              <View key={label} accessible style={styles.fact}>
                <Text variant="caption" color="textSecondary">
                  {label}
                </Text>
                <Text variant="bodyStrong">{value}</Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.sm },
  // The four facts wrap two by two.
  factPair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  fact: { flexGrow: 1, alignItems: 'center' },
}));
