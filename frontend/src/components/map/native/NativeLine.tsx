import { type ReactElement, useContext, useMemo, useState } from 'react';
import { Platform } from 'react-native';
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
  const [revision, setRevision] = useState({ segments, index: 0 });
  if (revision.segments !== segments) setRevision({ segments, index: revision.index + 1 });

  // Android restores a polyline's first props whenever its map returns to the screen, and never
  // clears a dash pattern, so each change mounts a new one.
  const propsKey = Platform.OS === 'android' ? [revision.index, color, width, isDashed].join() : '';
  return paths.map((path, index) => (
    <Polyline
      key={`${tileLayerKey}-${propsKey}-${index}`}
      coordinates={path}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? [1, 2 * width] : undefined}
    />
  ));
}
