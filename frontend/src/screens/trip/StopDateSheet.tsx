import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { TripStop } from '@vadrouille/domain/trips/trip';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateSheet } from '@/features/checklists/planning/DateSheet';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { spacing } from '@/theme/metrics';

const SHORTCUT_COUNT = 6;

interface StopDateSheetProps {
  stop: TripStop;
  /** The date of the nearest preceding stop that has one. The shortcuts start there. */
  previousDate: string | null;
  onChange: (date: string | null) => void;
  onClose: () => void;
}

export function StopDateSheet({
  stop,
  previousDate,
  onChange,
  onClose,
}: StopDateSheetProps): ReactElement {
  const { t } = useTranslation('planning');
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const firstDate = previousDate && previousDate > today ? previousDate : today;

  function saveDate(date: string | null): void {
    onChange(date);
    onClose();
  }

  return (
    <DateSheet
      title={stop.place.name}
      value={stop.date}
      defaultDate={firstDate}
      onSave={saveDate}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('date.pick')} style={styles.shortcuts}>
        {listDates(firstDate, SHORTCUT_COUNT).map((date) => (
          <Chip
            key={date}
            role="radio"
            label={capitalizeText(formatDate(date, 'dayAndMonth'))}
            selected={date === stop.date}
            onPress={() => saveDate(date)}
          />
        ))}
      </View>
    </DateSheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
