import { TRIP_MAX_COUNT, TRIP_NAME_MAX_LENGTH } from '@vadrouille/domain/trips/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { type SheetPage, TextEntrySheet } from '@/components/ui/TextEntrySheet';

import { createTrip, useTrips } from './tripsStore';

interface NewTripSheetProps {
  /** Shown instead of the form. */
  page?: SheetPage;
  onCreated: (trip: { id: string; name: string }) => void;
  /** Also called before `onCreated`. */
  onClose: () => void;
}

export function NewTripSheet({ page, onCreated, onClose }: NewTripSheetProps): ReactElement {
  const { t } = useTranslation('trips');
  const trips = useTrips();

  function submitName(name: string): void {
    onClose();
    onCreated({ id: createTrip(name), name });
  }

  const limitPage = {
    title: t('create.title'),
    children: <Banner tone="warning" message={t('limitReached', { limit: TRIP_MAX_COUNT })} />,
  };
  return (
    <TextEntrySheet
      title={t('create.title')}
      fieldLabel={t('create.field')}
      submitLabel={t('create.submit')}
      maxLength={TRIP_NAME_MAX_LENGTH}
      page={page ?? (trips.length >= TRIP_MAX_COUNT ? limitPage : undefined)}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
