import { ORDERED_STOP_MIN_COUNT } from '@vadrouille/domain/trips/limits';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

import { LegRow } from './LegRow';
import { OrderButton } from './OrderButton';
import { StopCard } from './StopCard';
import { TripTotals } from './TripTotals';
import type { TripLeg } from './useTripLegs';

export function StopList({ trip, legs }: { trip: Trip; legs: TripLeg[] }): ReactElement {
  const { t } = useTranslation('trips');
  const params = { id: trip.id, stop: trip.stops[0]?.place.id };
  return (
    <>
      {legs.length > 0 && <TripTotals legs={legs} />}
      {trip.stops.length >= ORDERED_STOP_MIN_COUNT && <OrderButton trip={trip} />}
      <View>
        {trip.stops.map((stop, index) => (
          <Fragment key={stop.place.id}>
            <StopCard trip={trip} stop={stop} index={index} />
            {legs[index] && <LegRow tripId={trip.id} leg={legs[index]} />}
          </Fragment>
        ))}
      </View>
      <Button
        variant="secondary"
        icon="directions"
        label={t('stop.directions')}
        onPress={() => router.push({ pathname: '/trip/[id]/leg', params })}
      />
    </>
  );
}
