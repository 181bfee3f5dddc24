import { EXTRAPOLATION_ELEVATION_M } from '@vadrouille/domain/climate/climate';
import { FAVORABLE_LIMITS } from '@vadrouille/domain/weather/favorable-weather';
import type { WeatherDay, WeatherReport } from '@vadrouille/domain/weather/weather';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

import { useElevationPhrase } from './useElevationPhrase';

interface WeatherNotesProps {
  report: WeatherReport;
  /** The day whose sunrise and sunset are shown. */
  day: WeatherDay;
}

export function Note({
  text,
  ...iconProps
}: ComponentProps<typeof Icon> & { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon size={16} {...iconProps} />
      <Text variant="caption" style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

interface SourceNotesProps {
  report: Omit<WeatherReport, 'days'>;
  /** A sentence that follows the source. */
  suffix?: string;
}

/** The origin of a report, after a warning in high mountains. */
export function SourceNotes({ report, suffix }: SourceNotesProps): ReactElement {
  const { t } = useTranslation('weather');
  const elevation = useElevationPhrase(report);
  const formatDate = useDateFormatter();

  function describeSource({ forecast }: SourceNotesProps['report']): string {
    if (!forecast) return t('source.climatology', { elevation });
    if (forecast.isDemo) return t('source.demo', { elevation });
    return t('source.forecast', {
      elevation,
      publishers: forecast.publishers.join(', '),
      time: formatDate(forecast.updatedAt, 'deviceDateTime'),
    });
  }

  return (
    <>
      {report.elevationM > EXTRAPOLATION_ELEVATION_M && (
        <Note name="air" color="cloud" text={t('highMountain')} />
      )}
      <Text variant="caption" color="textSecondary">
        {`${[describeSource(report), suffix].filter(Boolean).join('. ')}.`}
      </Text>
    </>
  );
}

export function WeatherNotes({ report, day }: WeatherNotesProps): ReactElement {
  const { t } = useTranslation('weather');
  const { formatDegrees, formatPrecipitation, formatSpeed } = useFormatters();
  const formatDate = useDateFormatter();
  return (
    <>
      {day.sunrise !== null && day.sunset !== null && (
        <View style={styles.sunTimes}>
          <Note
            name="wb-twilight"
            color="rating"
            text={t('sunrise', { time: formatDate(day.sunrise, 'parisTime') })}
          />
          <Note
            name="bedtime"
            color="cloud"
            text={t('sunset', { time: formatDate(day.sunset, 'parisTime') })}
          />
        </View>
      )}
      {report.days.some(({ isFavorable }) => isFavorable) && (
        <Note
          name="check-circle"
          color="success"
          text={t('favorableRule', {
            minHigh: formatDegrees(FAVORABLE_LIMITS.minHighC),
            maxHigh: formatDegrees(FAVORABLE_LIMITS.maxHighC),
            precipitation: formatPrecipitation(FAVORABLE_LIMITS.precipitationMm),
            wind: formatSpeed(FAVORABLE_LIMITS.windKmh),
          })}
        />
      )}
      <SourceNotes report={report} suffix={t('source.uv')} />
    </>
  );
}

const styles = StyleSheet.create({
  sunTimes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  note: { flexDirection: 'row', gap: spacing.xs },
  noteText: { flexShrink: 1 },
});
