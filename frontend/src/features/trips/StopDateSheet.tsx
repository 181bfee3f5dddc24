import type { TripStop } from '@vadrouille/domain/trips/trip';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateSheet } from '@/features/planning/DateSheet';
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
      <View style={styles.shortcuts}>
        {listDates(firstDate, SHORTCUT_COUNT).map((date) => (
          <Chip key={date} label={formatDate(date, 'dayAndMonth')} onPress={() => saveDate(date)} />
        ))}
      </View>
    </DateSheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
