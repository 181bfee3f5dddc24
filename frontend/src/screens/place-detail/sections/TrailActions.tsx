import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { useConditionsQuery } from '@/features/conditions/useConditionsQuery';
import { DepartureRow, isDayHike } from '@/features/departure/DepartureRow';
import { formatPlaceLocality } from '@/features/places/placeLocality';
import { TellSomeoneRow } from '@/features/tell-someone/TellSomeoneRow';
import { useTidesQuery } from '@/features/tides/useTidesQuery';
import { LongRouteRow } from '@/features/trail-guide/LongRouteRow';
import { PrintButton } from '@/features/trail-guide/PrintButton';
import { StepsRow } from '@/features/trail-guide/StepsRow';
import { TrailheadRow } from '@/features/trail-guide/TrailheadRow';
import { GpxExportButton } from '@/features/trails/GpxExportButton';
import { useTrailAmenitiesQuery, useTrailPlacesQuery } from '@/features/trails/trailQueries';
import { weatherCache } from '@/features/weather/weatherCache';

import { useOutingDate } from './useOutingDate';

interface TrailActionsProps {
  place: PlaceSummary & Partial<Pick<Place, 'credits'>>;
  trail: Trail;
}

export function TrailRows({ place, trail }: TrailActionsProps): ReactElement {
  const { data: amenities } = useTrailAmenitiesQuery(place.id);
  const [date, setDate] = useOutingDate(place);
  const hasTides = useConditionsQuery(place.id).data?.hasTides === true;
  // A start time that is chosen for the weather could lead onto a tidal way at high water.
  const hasTidalPassage = useTidesQuery(place.id, date, { isEnabled: hasTides }).data
    ?.hasTidalPassage;
  const isHydrated = weatherCache.useIsHydrated();
  const params = { id: place.id, mode: 'car', parking: 'true' };
  return (
    <ListGroup>
      {isHydrated && isDayHike(trail) && !hasTidalPassage && (
        <DepartureRow place={place} trail={trail} date={date} onSelectDate={setDate} />
      )}
      {trail.longRoute && <LongRouteRow longRoute={trail.longRoute} placeId={place.id} />}
      <TrailheadRow
        parking={amenities?.parking}
        onDrive={() => router.push({ pathname: '/place/[id]/directions', params })}
      />
      {trail.ways && <StepsRow ways={trail.ways} />}
      <TellSomeoneRow place={place} trail={trail} date={date} />
    </ListGroup>
  );
}

export function TrailExports({ place, trail }: TrailActionsProps): ReactElement {
  const places = useTrailPlacesQuery(place.id);
  const amenities = useTrailAmenitiesQuery(place.id);
  return (
    <ButtonRow>
      <GpxExportButton place={place} />
      <PrintButton
        name={place.name}
        locality={formatPlaceLocality(place)}
        trail={trail}
        places={places.data?.items}
        amenities={amenities.data}
        credits={place.credits}
        isLoading={places.isLoading || amenities.isLoading}
      />
    </ButtonRow>
  );
}
