import { TRAVEL_REGION_IDS } from '@vadrouille/domain/places/travel-regions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionIllustration } from '@/components/illustrations/RegionIllustration';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { selectRegion } from '@/features/filters/filtersStore';

import { ExploreTile } from './ExploreTile';

export const RegionCards = memo(function RegionCards(): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <HorizontalRow label={t('regionsTitle')}>
      {TRAVEL_REGION_IDS.map((regionId) => (
        <ExploreTile
          key={regionId}
          label={t(`regions.${regionId}`)}
          onPress={() => selectRegion(regionId)}
        >
          <RegionIllustration regionId={regionId} />
        </ExploreTile>
      ))}
    </HorizontalRow>
  );
});
