import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { NewTripSheet } from './NewTripSheet';
import { openTrip } from './tripNavigation';

export function NewTripButton(): ReactElement {
  const { t } = useTranslation('trips');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="add"
        label={t('create.title')}
        variant="primary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewTripSheet onCreated={({ id }) => openTrip(id)} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
