import {
  TRAIN_MAX_DISTANCE_M,
  VISIT_FEATURES,
  type VisitFeature,
} from '@vadrouille/domain/places/visit-features';
import { listDayOptions } from '@vadrouille/domain/weather/day-options';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { Text } from '@/components/ui/Text';
import { useParisDate } from '@/features/weather/useParisDate';
import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

import { FilterSection } from './FilterSection';
import { toggleVisitFeature, updateFilters } from './filtersStore';
import { usePeriodLabels } from './usePeriodLabels';
import { useResolvedSearch } from './useResolvedSearch';

export const VISIT_FEATURE_ICONS: Record<VisitFeature, IconName> = {
  free: 'money-off',
  wheelchair: 'accessible',
  dogs: 'pets',
  train: 'train',
};

/** The days, and what each filter keeps, appear only once it is chosen. */
export function VisitFilters(): ReactElement {
  const { t } = useTranslation('filters');
  const { formatDayOption } = usePeriodLabels();
  const distance = useFormatters().formatDistance(TRAIN_MAX_DISTANCE_M / 1000);
  const { visitFeatures, openDay, day } = useResolvedSearch();
  const today = useParisDate();
  const hints = [...(openDay ? (['open'] as const) : []), ...visitFeatures].map((name) =>
    t(`visit.hints.${name}`, { distance }),
  );
  return (
    <>
      <FilterSection title={t('visit.title')}>
        {VISIT_FEATURES.map((feature) => (
          <Chip
            key={feature}
            icon={VISIT_FEATURE_ICONS[feature]}
            label={t(`visit.${feature}`)}
            selected={visitFeatures.includes(feature)}
            onPress={() => toggleVisitFeature(feature)}
          />
        ))}
        <Chip
          icon="schedule"
          label={t('visit.open')}
          selected={openDay !== null}
          onPress={() => updateFilters({ openDay: openDay ? null : (day ?? today) })}
        />
      </FilterSection>
      {openDay !== null && (
        <ChipPicker
          label={t('visit.open')}
          options={listDayOptions(today).map((value) => ({ value, label: formatDayOption(value) }))}
          value={openDay}
          onSelect={(option) => updateFilters({ openDay: option })}
        />
      )}
      {hints.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {hints.join(' ')}
        </Text>
      )}
    </>
  );
}
