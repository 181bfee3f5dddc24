import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useUserLocation } from '@/features/location/useUserLocation';
import type { IconName } from '@/theme/icons';

import { updateFilters } from './filtersStore';
import { useResolvedSearch } from './useResolvedSearch';

const SORT_OPTIONS: readonly { value: PlaceSort; icon: IconName }[] = [
  { value: 'relevance', icon: 'search' },
  { value: 'popularity', icon: 'trending-up' },
  { value: 'distance', icon: 'near-me' },
];

export function SortButton(): ReactElement {
  const { t } = useTranslation('filters');
  const { text, sort, origin, town, canUseDistance } = useResolvedSearch();
  const { requestLocation } = useUserLocation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getDescription(value: PlaceSort): string {
    if (value === 'distance' && !canUseDistance) return t('needsOrigin');
    if (value === 'distance' && town) return t('sort.distanceFromTown', { town: town.name });
    return t(`sort.${value}.description`);
  }

  function selectSort(value: PlaceSort): void {
    updateFilters({ sort: value });
    if (value === 'distance' && !origin) void requestLocation();
  }

  const options = SORT_OPTIONS.filter(({ value }) => value !== 'relevance' || text !== '').map(
    ({ value, icon }) => ({
      value,
      icon,
      label: t(`sort.${value}.label`),
      description: getDescription(value),
      disabled: value === 'distance' && !canUseDistance,
    }),
  );
  const label = t(`sort.${sort}.label`);

  return (
    <>
      <Chip
        icon="sort"
        trailingIcon="expand-more"
        label={label}
        aria-label={t('sort.current', { label })}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('sort.title')}
        options={options}
        value={sort}
        onSelect={selectSort}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
