import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapRenderer, MapRendererState } from './mapTypes';
import { NativeCircle } from './native/NativeCircle';
import { NativeLine } from './native/NativeLine';
import { NativeMarker } from './native/NativeMarker';
import { NativeSurface } from './native/NativeSurface';

const renderer: MapRenderer = {
  Surface: NativeSurface,
  Marker: NativeMarker,
  Line: NativeLine,
  Circle: NativeCircle,
};

/** Android's map view crashes in a build without an API key: see `plugins/withAndroidMapKey.js`. */
export function useMapRenderer(): MapRendererState {
  const isKeyMissing = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey;
  return isKeyMissing ? { failure: 'missingKey' } : { renderer };
}
