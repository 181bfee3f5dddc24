import { listDayOptions } from '@vadrouille/domain/weather/day-options';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useUserLocation } from '@/features/location/useUserLocation';
import { useParisDate } from '@/features/weather/useParisDate';
import { usePreferences } from '@/services/preferences';

import { FilterSection } from './FilterSection';
import { selectPeriod, selectRadius } from './filtersStore';
import { RADIUS_OPTIONS } from './radiusOptions';
import { usePeriodLabels } from './usePeriodLabels';
import { useResolvedSearch } from './useResolvedSearch';

/** The first choice of a day also sets a radius, unless the search already has an area or a text. */
export function DayFilter(): ReactElement {
  const { t } = useTranslation('filters');
  const { formatDayOption } = usePeriodLabels();
  const { dayRadiusKm } = RADIUS_OPTIONS[usePreferences().units];
  const { requestLocation } = useUserLocation();
  const { day, text, regionId, radiusKm, origin, canUseDistance } = useResolvedSearch();
  const today = useParisDate();

  function handleDayPress(option: string): void {
    selectPeriod({ day: option === day ? null : option });
    if (day || text || regionId || radiusKm || !canUseDistance) return;
    selectRadius(dayRadiusKm);
    if (!origin) void requestLocation();
  }

  return (
    <FilterSection title={t('day.title')} hint={t('day.hint')}>
      {listDayOptions(today).map((option) => (
        <Chip
          key={option}
          label={formatDayOption(option)}
          selected={option === day}
          onPress={() => handleDayPress(option)}
        />
      ))}
    </FilterSection>
  );
}
