import type { TripStop } from '@vadrouille/domain/trips/trip';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { useParisDate } from '@/features/weather/useParisDate';
import { useWeatherDateFormatter } from '@/features/weather/useWeatherDateFormatter';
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
  const { t } = useTranslation(['trips', 'common']);
  const formatDate = useWeatherDateFormatter();
  const today = useParisDate();
  const firstDate = previousDate && previousDate > today ? previousDate : today;
  const [draft, setDraft] = useState<string | null>(
    stop.date && stop.date >= today ? stop.date : firstDate,
  );
  const isValid = draft !== null && draft >= today;

  function saveDate(date: string | null): void {
    onChange(date);
    onClose();
  }

  const footer = (
    <>
      <Button
        label={t('common:actions.save')}
        disabled={!isValid}
        onPress={() => saveDate(draft)}
      />
      {stop.date !== null && (
        <Button
          variant="text"
          color="danger"
          label={t('date.clear')}
          onPress={() => saveDate(null)}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={stop.place.name} footer={footer} onClose={onClose}>
      <View style={styles.shortcuts}>
        {listDates(firstDate, SHORTCUT_COUNT).map((date) => (
          <Chip key={date} label={formatDate(date, 'dayAndMonth')} onPress={() => saveDate(date)} />
        ))}
      </View>
      <DateField
        label={t('date.field')}
        value={draft}
        minDate={today}
        error={isValid ? undefined : t('date.invalid')}
        onChange={setDraft}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
