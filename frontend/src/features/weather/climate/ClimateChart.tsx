import type { ClimateSummary } from '@vadrouille/domain/climate/climate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { findMonthRating, type MonthRating, RATING_STYLES } from './monthRating';
import { useClimateText } from './useClimateText';

/** Points of bar height per point of score. One scale for all places keeps them comparable. */
const BAR_SCALE = 1.4;
const BAR_RADIUS = 6;

/** Twelve initials must fit side by side on a narrow screen. */
const INITIAL_MAX_FONT_SCALE = 1.3;

const BAR_COLORS: Record<MonthRating, ColorToken> = { best: 'primary', avoid: 'chartDanger' };

export interface MonthSelectionProps {
  climate: ClimateSummary;
  selectedMonth: number;
  onSelectMonth: (month: number) => void;
}

function ScoreBar({ score, rating }: { score: number; rating?: MonthRating }): ReactElement {
  const { colors } = useTheme();
  const height = Math.max(BAR_RADIUS, Math.round(score * BAR_SCALE));
  const fill = colors[rating ? BAR_COLORS[rating] : 'chartNeutral'];
  return (
    <>
      {rating && (
        <Icon name={RATING_STYLES[rating].icon} color={RATING_STYLES[rating].tone} size={14} />
      )}
      <Svg aria-hidden width="100%" height={height}>
        <Rect width="100%" height={height} rx={BAR_RADIUS} fill={fill} />
      </Svg>
    </>
  );
}

export function ClimateChart({
  climate,
  selectedMonth,
  onSelectMonth,
}: MonthSelectionProps): ReactElement {
  const { t } = useTranslation('climate');
  const { describeMonth, formatMonthTitle } = useClimateText(climate);
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('chart')} style={styles.chart}>
      {climate.months.map((values) => {
        const { month, score } = values;
        const isSelected = month === selectedMonth;
        return (
          <PressableScale
            key={month}
            role="radio"
            aria-label={describeMonth(values)}
            aria-checked={isSelected}
            onPress={() => onSelectMonth(month)}
            style={styles.column}
          >
            <ScoreBar score={score} rating={findMonthRating(climate, month)} />
            <View style={[styles.initial, isSelected && styles.selectedInitial]}>
              <Text
                variant="micro"
                align="center"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={INITIAL_MAX_FONT_SCALE}
              >
                {formatMonthTitle(month).charAt(0)}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xxs, marginTop: spacing.xs },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.sm,
  },
  initial: {
    alignSelf: 'stretch',
    marginTop: spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  selectedInitial: { backgroundColor: colors.accent },
}));
