import { TRAVEL_REGION_IDS } from '@vadrouille/domain/places/travel-regions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useUserLocation } from '@/features/location/useUserLocation';
import { useFormatters } from '@/i18n/useFormatters';
import { usePreferences } from '@/services/preferences';

import { FilterSection } from './FilterSection';
import { selectRadius, selectRegion, updateFilters } from './filtersStore';
import { listRadiusOptions } from './radiusOptions';
import { useResolvedSearch } from './useResolvedSearch';

/** The filter sheet's sections for origin, radius and region. */
export function AreaFilters({ onChooseTown }: { onChooseTown: () => void }): ReactElement {
  const { t } = useTranslation(['filters', 'location']);
  const { formatDistance } = useFormatters();
  const { status, requestLocation } = useUserLocation();
  const search = useResolvedSearch();
  const radiiKm = listRadiusOptions(usePreferences().units, search.radiusKm);
  const hasLocationHint = status === 'denied' || status === 'unavailable' || status === 'locating';

  function handleAroundMePress(): void {
    updateFilters({ town: null });
    void requestLocation();
  }

  function handleRadiusPress(radiusKm: number): void {
    selectRadius(radiusKm);
    if (!search.origin) void requestLocation();
  }

  return (
    <>
      <FilterSection
        title={t('origin.title')}
        hint={hasLocationHint && !search.town ? t(`location:${status}`) : undefined}
      >
        <Chip
          icon="my-location"
          label={t('origin.user')}
          selected={!search.town && status === 'located'}
          disabled={status === 'denied'}
          onPress={handleAroundMePress}
        />
        <Chip
          icon="location-city"
          trailingIcon="chevron-right"
          label={search.town?.name ?? t('location:chooseTown')}
          role="button"
          selected={search.town !== null}
          onPress={onChooseTown}
        />
      </FilterSection>
      <FilterSection title={t('radius.title')}>
        <Chip
          role="radio"
          label={t('radius.any')}
          selected={search.radiusKm === null}
          onPress={() => updateFilters({ radiusKm: null })}
        />
        {radiiKm.map((radiusKm) => (
          <Chip
            key={radiusKm}
            role="radio"
            label={formatDistance(radiusKm)}
            selected={search.radiusKm === radiusKm}
            disabled={!search.canUseDistance}
            onPress={() => handleRadiusPress(radiusKm)}
          />
        ))}
      </FilterSection>
      <FilterSection title={t('regionsTitle')}>
        {TRAVEL_REGION_IDS.map((regionId) => {
          const isSelected = search.regionId === regionId;
          return (
            <Chip
              key={regionId}
              label={t(`regions.${regionId}`)}
              selected={isSelected}
              onPress={() =>
                isSelected ? updateFilters({ regionId: null }) : selectRegion(regionId)
              }
            />
          );
        })}
      </FilterSection>
    </>
  );
}
