import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceAction } from '@/features/places/placeAction';

import { StartTrailSheet } from './StartTrailSheet';

/** Returns null unless `place` has a precise track. */
export function useStartTrailAction(place: PlaceSummary): PlaceAction | null {
  const { t } = useTranslation('navigation');
  const [isOpen, setIsOpen] = useState(false);
  if (!place.trail || place.trail.isApproximate) return null;
  return {
    id: 'startTrail',
    label: t('trail.start'),
    icon: 'hiking',
    onPress: () => setIsOpen(true),
    overlay: isOpen && <StartTrailSheet place={place} onClose={() => setIsOpen(false)} />,
  };
}
