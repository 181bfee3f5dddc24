import { TRIP_NAME_MAX_LENGTH } from '@vadrouille/domain/trips/limits';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { TRIPS_HREF } from '@/features/trips/tripNavigation';
import { updateTrip } from '@/features/trips/tripsStore';
import { useServices } from '@/services/ServicesContext';

import { deleteTripWithUndo } from './deleteTripWithUndo';

export function EditTripSheet({
  trip,
  onClose,
}: {
  trip: Trip;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['tripScreen', 'trips', 'common']);
  const { crashReporter } = useServices();

  function saveName(name: string): void {
    updateTrip(trip.id, (current) => ({ ...current, name }));
    onClose();
  }

  function deleteTripAndSnapshot(): void {
    router.dismissTo(TRIPS_HREF);
    deleteTripWithUndo(trip, t('edit.deleted', { name: trip.name }), (error) =>
      crashReporter.reportError(error),
    );
  }

  return (
    <TextEntrySheet
      title={t('edit.title')}
      fieldLabel={t('trips:create.field')}
      submitLabel={t('common:actions.save')}
      maxLength={TRIP_NAME_MAX_LENGTH}
      initialText={trip.name}
      onSubmit={saveName}
      onClose={onClose}
      deleteAction={{
        label: t('edit.delete'),
        onDelete: deleteTripAndSnapshot,
      }}
    />
  );
}
