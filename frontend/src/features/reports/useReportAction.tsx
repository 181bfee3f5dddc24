import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceAction } from '@/features/places/placeAction';
import { useTrailQuery } from '@/features/trails/trailQueries';

import { DangerReportSheet } from './DangerReportSheet';
import { ListingReportSheet } from './ListingReportSheet';

export function useReportAction(place: PlaceSummary): PlaceAction {
  const { t } = useTranslation('reports');
  const [sheetName, setSheetName] = useState<'danger' | 'listing' | null>(null);
  const trail = useTrailQuery(place.id, { isEnabled: place.trail !== undefined }).data;
  const closeSheet = (): void => setSheetName(null);
  const sheets = {
    danger: (
      <DangerReportSheet
        place={place}
        trail={trail}
        onListingProblem={() => setSheetName('listing')}
        onClose={closeSheet}
      />
    ),
    listing: <ListingReportSheet place={place} onClose={closeSheet} />,
  };
  return {
    id: 'report',
    label: t('action'),
    icon: 'flag',
    onPress: () => setSheetName('danger'),
    overlay: sheetName && sheets[sheetName],
  };
}
