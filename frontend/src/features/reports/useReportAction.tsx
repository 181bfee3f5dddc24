import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceAction } from '@/features/place-detail/placeAction';

import { ListingReportSheet } from './ListingReportSheet';

export function useReportAction(place: PlaceSummary): PlaceAction {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  return {
    id: 'report',
    label: t('action'),
    icon: 'flag',
    onPress: () => setIsOpen(true),
    overlay: isOpen && <ListingReportSheet place={place} onClose={() => setIsOpen(false)} />,
  };
}
