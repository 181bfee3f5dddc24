import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useUserLocation } from '@/features/location/useUserLocation';

import { updateFilters, useFiltersStore } from './filtersStore';

/** Requests the location permission and lists the best places nearby. Hidden once the prompt is answered. */
export function NearMeChip(): ReactElement | null {
  const { t } = useTranslation('filters');
  const { status, requestLocation } = useUserLocation();
  const hasArea = useFiltersStore(({ town, regionId }) => town !== null || regionId !== null);
  if (status !== 'undetermined' || hasArea) return null;

  function showNearbyPlaces(): void {
    updateFilters({ sort: 'relevance' });
    void requestLocation();
  }

  return <Chip icon="near-me" label={t('nearMe')} onPress={showNearbyPlaces} />;
}
