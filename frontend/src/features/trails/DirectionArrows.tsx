import type { DirectionArrow } from '@vadrouille/domain/navigation/direction-arrows';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MapMarker } from '@/components/map/MapMarker';
import { MAP_COLORS } from '@/theme/mapColors';

const ARROW_SIZE = 20;

/** Draws arrowheads along a track in the parent `MapView`. */
export function DirectionArrows({ arrows }: { arrows: DirectionArrow[] }): ReactElement[] {
  return arrows.map(({ distanceM, point, bearingDeg }) => (
    <MapMarker key={distanceM} coordinates={point} heading={bearingDeg} zIndex={0}>
      <Svg testID="direction-arrow" width={ARROW_SIZE} height={ARROW_SIZE} viewBox="0 0 20 20">
        <Path
          d="M10 2 17.5 17 10 13.5 2.5 17Z"
          fill={MAP_COLORS.track}
          stroke={MAP_COLORS.outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </MapMarker>
  ));
}
