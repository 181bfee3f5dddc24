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

/** One row per day, with a caption wherever the source changes. */
export function WeatherDays({ days, today }: WeatherDaysProps): ReactElement {
  const { t } = useTranslation('weather');
  const week = {
    minTemperatureC: Math.min(...days.map((day) => day.minTemperatureC)),
    maxTemperatureC: Math.max(...days.map((day) => day.maxTemperatureC)),
  };
  return (
    <View>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {day.source !== (days[index - 1]?.source ?? 'forecast') && (
            <Text variant="micro" color="accentText" style={styles.caption}>
              {t(day.source === 'forecast' ? 'forecast' : 'typical')}
            </Text>
          )}
          <WeatherDayRow day={day} week={week} isToday={day.date === today} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: spacing.sm } });
