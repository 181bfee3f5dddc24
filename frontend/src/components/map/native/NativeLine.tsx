import { type ReactElement, useContext, useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapLineProps } from '../mapTypes';
import { convertToLatLng } from './nativeCamera';
import { TileLayerKeyContext } from './NativeTileLayer';

export function NativeLine({
  segments,
  color,
  width,
  isDashed,
}: Required<MapLineProps>): ReactElement[] {
  const tileLayerKey = useContext(TileLayerKeyContext);
  const paths = useMemo(() => segments.map((segment) => segment.map(convertToLatLng)), [segments]);
  return paths.map((path, index) => (
    <Polyline
      key={`${tileLayerKey}-${index}`}
      coordinates={path}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? [1, 2 * width] : undefined}
    />
  ));
}
