import type { WeatherDay, WeatherReport } from '@vadrouille/domain/weather/weather';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useWeatherDayLabel } from '@/features/weather/useWeatherDayLabel';
import { SourceCaption } from '@/features/weather/WeatherDays';
import { WeatherIcon } from '@/features/weather/WeatherIcon';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

interface DayCellProps {
  title: string;
  day: WeatherDay;
  isToday: boolean;
}

function DayCell({ title, day, isToday }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { formatDegrees, formatPrecipitation, formatSpeed } = useFormatters();
  const label = useWeatherDayLabel(day, isToday);
  return (
    <View accessible role="img" aria-label={`${title}. ${label}`}>
      <View style={styles.figures}>
        <WeatherIcon condition={day.condition} size={20} />
        <Text variant="caption" color="textSecondary">
          {formatDegrees(day.minTemperatureC)}
        </Text>
        <Text variant="label">{formatDegrees(day.maxTemperatureC)}</Text>
      </View>
      <View style={styles.figures}>
        {[formatSpeed(day.windKmh), formatPrecipitation(day.precipitationMm)].map((text) => (
          <Text key={text} variant="micro" color="textSecondary" style={styles.detail}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface WeatherComparisonProps {
  columns: { title: string; report: WeatherReport }[];
  /** The date and source of each row. */
  days: WeatherDay[];
  today: string;
}

export function WeatherComparison({ columns, days, today }: WeatherComparisonProps): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const { formatElevation } = useFormatters();
  const formatDate = useDateFormatter();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.dateCell} />
        {columns.map(({ title, report }) => (
          <View key={title} accessible style={styles.cell}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {formatElevation(report.elevationM)}
            </Text>
          </View>
        ))}
      </View>
      {days.map(({ date }, index) => (
        <Fragment key={date}>
          <SourceCaption days={days} index={index} />
          <View style={styles.row}>
            <Text aria-hidden variant="label" style={styles.dateCell}>
              {date === today ? t('todayShort') : formatDate(date, 'shortDay')}
            </Text>
            {columns.map(({ title, report }) => {
              const day = report.days.find((candidate) => candidate.date === date);
              return (
                <View key={title} style={styles.cell}>
                  {day && <DayCell title={title} day={day} isToday={date === today} />}
                </View>
              );
            })}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  dateCell: { flex: 3 },
  cell: { flex: 5 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  detail: { fontWeight: '400' },
}));
