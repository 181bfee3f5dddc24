import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExplorerGate } from '@/features/auth/useExplorerGate';
import type { PlaceAction } from '@/features/places/placeAction';

import { AddPhotosSheet } from './AddPhotosSheet';

export function usePhotoAction(place: PlaceSummary): PlaceAction {
  const { t } = useTranslation('photos');
  const runAsExplorer = useExplorerGate();
  const [isOpen, setIsOpen] = useState(false);
  return {
    id: 'photo',
    label: t('add.action'),
    icon: 'add-a-photo',
    onPress: () => runAsExplorer(() => setIsOpen(true)),
    overlay: isOpen && <AddPhotosSheet place={place} onClose={() => setIsOpen(false)} />,
  };
}
