import type { Checklist } from '@vadrouille/domain/checklists/checklist';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useParisDate } from '@/features/weather/useParisDate';
import { weatherCache } from '@/features/weather/weatherCache';
import { spacing } from '@/theme/metrics';

import { setChecklistDate } from '../checklistsStore';
import { DateSheet } from './DateSheet';
import { DayOptions, PlaceDayOptions } from './DayOptions';
import { usePlanText } from './usePlanText';

export function PlanDateButton({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation('planning');
  const { formatPlanDate } = usePlanText();
  const today = useParisDate();
  const isCacheHydrated = weatherCache.useIsHydrated();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, place, date } = checklist;

  function saveDate(newDate: string | null): void {
    setChecklistDate(id, newDate);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.row}>
      <Chip
        icon="event"
        trailingIcon="expand-more"
        label={date ? formatPlanDate(date) : t('date.pick')}
        accessibilityHint={date ? t('date.change') : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {date !== null && date < today && (
        <Text variant="caption" color="textSecondary">
          {t('date.past')}
        </Text>
      )}
      {isSheetOpen && (
        <DateSheet
          title={t('date.pick')}
          value={date}
          onSave={saveDate}
          onClose={() => setIsSheetOpen(false)}
        >
          {place && isCacheHydrated ? (
            <PlaceDayOptions place={place} value={date} onSelect={saveDate} />
          ) : (
            <DayOptions value={date} onSelect={saveDate} />
          )}
        </DateSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
