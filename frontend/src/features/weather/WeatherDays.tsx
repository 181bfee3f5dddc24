import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { WeatherDayRow } from './WeatherDayRow';

interface WeatherDaysProps {
  days: readonly WeatherDay[];
  today: string;
}

interface SourceCaptionProps {
  days: readonly WeatherDay[];
  index: number;
}

/** Names the source of the day at `index` when it differs from the previous day's. */
export function SourceCaption({ days, index }: SourceCaptionProps): ReactElement | null {
  const { t } = useTranslation('weather');
  const source = days[index]?.source;
  if (source === (days[index - 1]?.source ?? 'forecast')) return null;
  return (
    <Text variant="micro" color="accentText" style={styles.caption}>
      {t(source === 'forecast' ? 'forecast' : 'typical')}
    </Text>
  );
}

export function WeatherDays({ days, today }: WeatherDaysProps): ReactElement {
  const week = {
    minTemperatureC: Math.min(...days.map((day) => day.minTemperatureC)),
    maxTemperatureC: Math.max(...days.map((day) => day.maxTemperatureC)),
  };
  return (
    <View>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          <SourceCaption days={days} index={index} />
          <WeatherDayRow day={day} week={week} isToday={day.date === today} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: spacing.sm } });
