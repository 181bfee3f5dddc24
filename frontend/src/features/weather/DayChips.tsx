import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { spacing } from '@/theme/metrics';

import { useParisDate } from './useParisDate';

interface DayChipsProps {
  date: string;
  onSelectDate: (date: string) => void;
}

/** The days of the forecast, across the whole width of a sheet. */
export function DayChips({ date, onSelectDate }: DayChipsProps): ReactElement {
  const { t } = useTranslation(['departure', 'weather']);
  const formatDate = useDateFormatter();
  const today = useParisDate();
  return (
    <View style={styles.days}>
      <HorizontalRow label={t('days')}>
        {listDates(today, WEATHER_DAY_COUNT).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={
              option === today ? t('weather:today') : capitalizeText(formatDate(option, 'shortDay'))
            }
            selected={option === date}
            onPress={() => onSelectDate(option)}
          />
        ))}
      </HorizontalRow>
    </View>
  );
}

const styles = StyleSheet.create({ days: { marginHorizontal: -spacing.lg } });
