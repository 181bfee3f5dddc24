import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { isFavorableDay } from '@vadrouille/domain/weather/favorable-weather';
import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text, type TextProps } from '@/components/ui/Text';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { hasStormRisk } from './hours/hourGroups';
import { TemperatureBar, type TemperatureRange } from './TemperatureBar';
import { useWeatherDayLabel } from './useWeatherDayLabel';
import { WeatherIcon } from './WeatherIcon';

/** Points at 100% text size. The details wrap under the temperatures when both do not fit. */
const TEMPERATURES_MIN_WIDTH = 172;
const DETAILS_MIN_WIDTH = 134;
const MARK_SIZE = 12;
const DETAIL_PROPS = { variant: 'micro', style: { fontWeight: '400' } } as const;

interface WeatherDayRowProps {
  day: WeatherDay;
  week: TemperatureRange;
  isToday: boolean;
  onPress: () => void;
}

/** A column of `minWidth` points at 100% text size. */
function Cell({ minWidth, style, ...textProps }: TextProps & { minWidth: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="right"
      style={[{ minWidth: minWidth * fontScale }, style]}
      {...textProps}
    />
  );
}

/** A high of 11.6 °C keeps its decimal, since "12°" would contradict the missing good-day mark. */
function countHighFractionDigits(day: WeatherDay): number {
  const roundedDay = { ...day, maxTemperatureC: Math.round(day.maxTemperatureC) };
  return isFavorableDay(roundedDay) === day.isFavorable ? 0 : 1;
}

export function WeatherDayRow({ day, week, isToday, onPress }: WeatherDayRowProps): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { formatDegrees, formatSpeed, formatPrecipitation } = useFormatters();
  const formatDate = useDateFormatter();
  const label = useWeatherDayLabel(day, isToday);

  return (
    <PressableScale testID="weather-day" onPress={() => onPress()}>
      <View role="img" aria-label={label} style={styles.row}>
        <View style={[styles.temperatures, { flexBasis: TEMPERATURES_MIN_WIDTH * fontScale }]}>
          <Cell minWidth={54} variant="label" color="text" align="left">
            {isToday ? t('todayShort') : capitalizeText(formatDate(day.date, 'shortDay'))}
          </Cell>
          <View>
            {hasStormRisk(day) ? (
              <Icon name="thunderstorm" color="danger" size={20} />
            ) : (
              <WeatherIcon condition={day.condition} size={20} />
            )}
            {day.isFavorable && (
              <View style={styles.mark}>
                <Icon name="check-circle" color="success" size={MARK_SIZE} />
              </View>
            )}
          </View>
          <Cell minWidth={22}>{formatDegrees(day.minTemperatureC)}</Cell>
          <TemperatureBar day={day} week={week} />
          <Cell minWidth={33} variant="label" color="text" align="center">
            {formatDegrees(day.maxTemperatureC, countHighFractionDigits(day))}
          </Cell>
        </View>
        <View style={[styles.details, { flexBasis: DETAILS_MIN_WIDTH * fontScale }]}>
          <Cell minWidth={52} {...DETAIL_PROPS}>
            {formatSpeed(day.windKmh)}
          </Cell>
          <Cell minWidth={46} {...DETAIL_PROPS}>
            {formatPrecipitation(day.precipitationMm)}
          </Cell>
          <Cell minWidth={36} {...DETAIL_PROPS}>
            {t('uv', { index: day.uvIndex })}
          </Cell>
        </View>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.sm + spacing.xxs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  temperatures: { flexGrow: 3, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  mark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
