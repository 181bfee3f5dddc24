import type { Loop } from '@vadrouille/domain/routing/loop';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { type ReactElement, useMemo } from 'react';

import { MapLine } from '@/components/map/MapLine';
import { MapMarker } from '@/components/map/MapMarker';
import { CategoryPin } from '@/components/map/Pin';
import { TrackLayer } from '@/features/trails/TrackLayer';
import { MAP_COLORS } from '@/theme/mapColors';

const MAX_PIN_COUNT = 5;

interface LoopLayerProps {
  loops: Loop[];
  selectedLoop: Loop;
}

/** Draws the selected loop with its places, over the other loops. */
export function LoopLayer({ loops, selectedLoop }: LoopLayerProps): ReactElement {
  const segments = useMemo(
    () => loops.map(({ geometry }) => geometry.coordinates.map((point) => getCoordinates(point))),
    [loops],
  );
  return (
    <>
      <MapLine segments={segments} color={MAP_COLORS.stalePosition} width={2} />
      <TrackLayer trail={{ track: selectedLoop.geometry, isLoop: true, isApproximate: false }} />
      {selectedLoop.places.slice(0, MAX_PIN_COUNT).map((place) => (
        <MapMarker key={place.id} coordinates={place} label={place.name}>
          <CategoryPin category={place.category} />
        </MapMarker>
      ))}
    </>
  );
}
