import { createPlaceSummary } from '@vadrouille/domain/checklists/saved-place';
import { pointQuerySchema } from '@vadrouille/domain/geo/geo-query';
import { findStop, getTravelDate } from '@vadrouille/domain/trips/trip';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { createDestination } from '@/features/directions/createDestination';
import { getFutureDate } from '@/features/trips/fetchLeg';
import { MissingTripScreen } from '@/features/trips/MissingTripScreen';
import { getTripHref } from '@/features/trips/tripNavigation';
import { useTrip } from '@/features/trips/tripsStore';
import { RoutePreview } from '@/screens/directions/RoutePreview';

/** Directions to the stop whose place id is the parameter `stop`. `start` is where the leg begins. */
export function LegScreen(): ReactElement {
  const { t } = useTranslation('trips');
  const params = useLocalSearchParams<{ id: string; stop: string; start?: string }>();
  const trip = useTrip(params.id);
  const stop = trip && findStop(trip, params.stop);
  if (!trip || !stop) return <MissingTripScreen />;

  const stopIndex = trip.stops.indexOf(stop);
  const previousPlace = trip.stops[stopIndex - 1]?.place;
  const start = pointQuerySchema.safeParse(params.start).data;
  const subtitle =
    stopIndex === 0
      ? t('stop.directions')
      : t('leg.title', { number: stopIndex, total: trip.stops.length - 1 });
  return (
    <RoutePreview
      destination={createDestination(createPlaceSummary(stop.place))}
      originPlace={previousPlace && { ...previousPlace, ...start }}
      plannedDate={getFutureDate(getTravelDate(trip, stopIndex))}
      header={
        <ScreenHeader
          title={stop.place.name}
          subtitle={subtitle}
          hasBackButton
          parentHref={getTripHref(trip.id)}
        />
      }
    />
  );
}
