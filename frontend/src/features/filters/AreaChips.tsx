import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

import { clearTown, updateFilters } from './filtersStore';
import { useResolvedSearch } from './useResolvedSearch';

interface RemovableChipProps {
  icon: IconName;
  label: string;
  onRemove: () => void;
}

function RemovableChip({ icon, label, onRemove }: RemovableChipProps): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <Chip
      icon={icon}
      label={label}
      trailingIcon="close"
      aria-label={t('remove', { label })}
      onPress={onRemove}
    />
  );
}

/** One removable chip for each of the region, town and radius that apply. */
export function AreaChips(): ReactElement {
  const { t } = useTranslation('filters');
  const { formatDistance } = useFormatters();
  const { regionId, town, radiusKm } = useResolvedSearch();
  return (
    <>
      {regionId !== null && (
        <RemovableChip
          icon="terrain"
          label={t(`regions.${regionId}`)}
          onRemove={() => updateFilters({ regionId: null })}
        />
      )}
      {town !== null && (
        <RemovableChip icon="location-city" label={town.name} onRemove={clearTown} />
      )}
      {radiusKm !== null && (
        <RemovableChip
          icon="radar"
          label={t('radius.within', { distance: formatDistance(radiusKm) })}
          onRemove={() => updateFilters({ radiusKm: null })}
        />
      )}
    </>
  );
}
