import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { TRIP_STOP_MAX_COUNT } from '@vadrouille/domain/trips/limits';
import {
  deleteStop,
  insertStop,
  isTripFull,
  moveStop,
  type Trip,
  type TripStop,
  updateStop,
} from '@vadrouille/domain/trips/trip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { tripsStore, updateTrip } from '@/features/trips/tripsStore';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { showRemovalToast, showToast } from '@/services/toasts';
import { spacing } from '@/theme/metrics';

import { StopDateSheet } from './StopDateSheet';

export interface StopProps {
  trip: Trip;
  stop: TripStop;
  /** The index of `stop` in `trip.stops`. */
  index: number;
}

export function StopControls({ trip, stop, index }: StopProps): ReactElement {
  const { t } = useTranslation(['tripScreen', 'trips']);
  const formatDate = useDateFormatter();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { id: placeId, name } = stop.place;
  const dateText = stop.date ? capitalizeText(formatDate(stop.date, 'dayAndMonth')) : t('date.add');

  function moveToIndex(newIndex: number): void {
    updateTrip(trip.id, (current) => moveStop(current, placeId, newIndex));
    showToast({ message: t('trips:stop.moved', { name, number: newIndex + 1 }) });
  }

  function restoreStop(): void {
    const currentTrip = tripsStore.getState().trips.find(({ id }) => id === trip.id);
    if (currentTrip && isTripFull(currentTrip)) {
      showToast({ tone: 'error', message: t('trips:add.full', { limit: TRIP_STOP_MAX_COUNT }) });
    }
    updateTrip(trip.id, (current) => insertStop(current, stop, index));
  }

  function deleteStopWithUndo(): void {
    updateTrip(trip.id, (current) => deleteStop(current, placeId));
    showRemovalToast(t('trips:stop.removed', { name }), restoreStop);
  }

  function setDate(date: string | null): void {
    updateTrip(trip.id, (current) => updateStop(current, placeId, { date }));
    if (date === null) showRemovalToast(t('date.removed', { name }), () => setDate(stop.date));
  }

  return (
    <View style={styles.controls}>
      <Chip
        icon="event"
        label={dateText}
        aria-label={t('date.open', { date: dateText, name })}
        onPress={() => setIsDateSheetOpen(true)}
      />
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-upward"
          color="textSecondary"
          label={t('trips:stop.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          color="textSecondary"
          label={t('trips:stop.moveDown', { name })}
          disabled={index === trip.stops.length - 1}
          onPress={() => moveToIndex(index + 1)}
        />
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={t('trips:stop.remove', { name })}
          onPress={deleteStopWithUndo}
        />
      </View>
      {isDateSheetOpen && (
        <StopDateSheet
          stop={stop}
          previousDate={
            trip.stops
              .slice(0, index)
              .flatMap(({ date }) => date ?? [])
              .at(-1) ?? null
          }
          onChange={setDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.sm },
});
