import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { SkyCondition } from '@vadrouille/domain/weather/weather';

import { useDayOutlookFormatter } from '@/features/weather/useDayOutlookFormatter';
import { useDateFormatter } from '@/i18n/useDateFormatter';

interface FavorableDayLine {
  text: string;
  condition: SkyCondition;
}

/** Climatology describes a month, so its line has no weekday and is not repeated. */
export function useFavorableDayLines({ favorableDays = [] }: PlaceSummary): FavorableDayLine[] {
  const formatOutlook = useDayOutlookFormatter();
  const formatDate = useDateFormatter();
  const conditionByText = new Map(
    favorableDays.map((day) => {
      const prefix = day.source === 'forecast' ? `${formatDate(day.date, 'shortWeekday')} · ` : '';
      return [capitalizeText(prefix + formatOutlook(day)), day.condition];
    }),
  );
  return Array.from(conditionByText, ([text, condition]) => ({ text, condition }));
}
