import { type ReactElement, useContext } from 'react';
import { Circle } from 'react-native-maps';

import type { MapCircleProps } from '../mapTypes';
import { convertToLatLng } from './nativeCamera';
import { TileLayerKeyContext } from './NativeTileLayer';

export function NativeCircle({ center, radiusM, color }: MapCircleProps): ReactElement {
  return (
    <Circle
      key={useContext(TileLayerKeyContext)}
      center={convertToLatLng(center)}
      radius={radiusM}
      fillColor={color}
      strokeColor={color}
    />
  );
}
