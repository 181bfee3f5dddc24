import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

import { HoursSheet } from './hours/HoursSheet';
import { WeatherDayRow } from './WeatherDayRow';

interface WeatherDaysProps {
  placeId: string;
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

/** Gives the chance of a dry day once for each run of typical days that share it. */
function DryChanceCaption({ days, index }: SourceCaptionProps): ReactElement | null {
  const { t } = useTranslation('weather');
  const { formatPercent } = useFormatters();
  const chancePct = days[index]?.dryChancePct;
  if (chancePct === undefined || chancePct === days[index - 1]?.dryChancePct) return null;
  return <Text variant="label">{t('dryChance', { chance: formatPercent(chancePct) })}</Text>;
}

export function WeatherDays({ placeId, days, today }: WeatherDaysProps): ReactElement {
  const { t } = useTranslation('hours');
  const [openDate, setOpenDate] = useState<string>();
  const openDay = days.find(({ date }) => date === openDate);
  const week = {
    minTemperatureC: Math.min(...days.map((day) => day.minTemperatureC)),
    maxTemperatureC: Math.max(...days.map((day) => day.maxTemperatureC)),
  };
  return (
    <View>
      {days.some(({ source }) => source === 'forecast') && (
        <Text variant="caption" color="textSecondary">
          {t('hint')}
        </Text>
      )}
      {days.map((day, index) => (
        <Fragment key={day.date}>
          <SourceCaption days={days} index={index} />
          <DryChanceCaption days={days} index={index} />
          <WeatherDayRow
            day={day}
            week={week}
            isToday={day.date === today}
            onPress={() => setOpenDate(day.date)}
          />
        </Fragment>
      ))}
      {openDay && (
        <HoursSheet placeId={placeId} day={openDay} onClose={() => setOpenDate(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: spacing.sm } });
