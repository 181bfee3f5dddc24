import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import { getGeoidHeightM } from './getGeoidHeightM';

/** iOS reports an unknown value as −1, and browsers as null or NaN. */
function parseMeasure(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Android and its browsers measure from the WGS 84 ellipsoid, and iOS from sea level. */
function isAltitudeEllipsoidal(): boolean {
  return Platform.OS === 'web' ? /Android/.test(navigator.userAgent) : Platform.OS === 'android';
}

/** Returns the altitude above sea level, or null if it is unknown. */
function computeAltitudeM(coords: LocationObject['coords']): number | null {
  const { altitude, altitudeAccuracy, longitude: lon, latitude: lat } = coords;
  // Phones report an unknown altitude as 0, without a positive accuracy.
  if (altitude === null || (altitude === 0 && (altitudeAccuracy ?? 0) <= 0)) return null;
  if (!isAltitudeEllipsoidal()) return altitude;
  const geoidHeightM = getGeoidHeightM({ lon, lat });
  return geoidHeightM === undefined ? null : altitude - geoidHeightM;
}

/** Also accepts the browser's `GeolocationPosition`, which has the same shape. */
export function createPositionFix({ coords, timestamp }: LocationObject): PositionFix {
  return {
    lon: coords.longitude,
    lat: coords.latitude,
    accuracyM: parseMeasure(coords.accuracy),
    altitudeM: computeAltitudeM(coords),
    headingDeg: parseMeasure(coords.heading),
    speedMps: parseMeasure(coords.speed),
    timestampMs: timestamp,
  };
}
