import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { getMarketSchedule } from '@vadrouille/domain/places/market-days';
import type { Place } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import { useMarketDayGroups } from '@/features/places/useMarketDayGroups';

/** Returns undefined unless `place` is a market with known days or a season. */
export function useMarketDayRow(place: Place): { label: string; description: string } | undefined {
  const { t } = useTranslation('placeDetail');
  const lines = useMarketDayGroups(place, 'longWeekday').map(({ dayNames, season }) =>
    capitalizeText(`${dayNames.join(', ')} ${season}`.trim()),
  );
  if (lines.length === 0) return undefined;
  return {
    label: lines.join('\n'),
    description: t(getMarketSchedule(place).season ? 'marketDatesUnknown' : 'marketDays'),
  };
}
