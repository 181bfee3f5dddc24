import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { findStop, isTripFull, type Trip } from '@vadrouille/domain/trips/trip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/services/toasts';

import { NewTripSheet } from './NewTripSheet';
import { openTrip } from './tripNavigation';
import { addTripStop, useTrips } from './tripsStore';
import { useTripSubtitle } from './useTripSubtitle';

export function AddToTripRow({ place }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation('trips');
  const formatSubtitle = useTripSubtitle();
  const trips = useTrips();
  const [sheet, setSheet] = useState<'trips' | 'newTrip' | null>(null);
  const names = trips.filter((trip) => findStop(trip, place.id)).map(({ name }) => name);

  function addToTrip({ id, name }: Pick<Trip, 'id' | 'name'>): void {
    addTripStop(id, place);
    showToast({
      message: t('place.added', { name }),
      action: { label: t('place.open'), onPress: () => openTrip(id) },
    });
  }

  function selectTrip(trip: Trip): void {
    setSheet(null);
    if (findStop(trip, place.id)) openTrip(trip.id);
    else addToTrip(trip);
  }

  function renderTrip(trip: Trip): ReactElement {
    const isIncluded = findStop(trip, place.id) !== undefined;
    if (!isIncluded && isTripFull(trip))
      return <ListRow key={trip.id} label={trip.name} icon="route" description={t('place.full')} />;
    return (
      <ListRow
        key={trip.id}
        label={trip.name}
        icon={isIncluded ? 'check' : 'route'}
        description={isIncluded ? t('add.included') : formatSubtitle(trip)}
        actionIcon={isIncluded ? undefined : 'add-circle-outline'}
        onPress={() => selectTrip(trip)}
      />
    );
  }

  const tripsPage = {
    title: t('place.add'),
    children: <ListGroup>{trips.map(renderTrip)}</ListGroup>,
    footer: (
      <Button
        variant="secondary"
        icon="add"
        label={t('create.title')}
        onPress={() => setSheet('newTrip')}
      />
    ),
  };
  return (
    <>
      <ListGroup>
        <ListRow
          icon="route"
          label={t('place.add')}
          description={
            names.length > 0 ? t('place.includedIn', { names: names.join(', ') }) : undefined
          }
          onPress={() => setSheet(trips.length > 0 ? 'trips' : 'newTrip')}
        />
      </ListGroup>
      {sheet !== null && (
        <NewTripSheet
          page={sheet === 'trips' ? tripsPage : undefined}
          onCreated={addToTrip}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
