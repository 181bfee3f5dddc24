import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import type { LocationObject } from 'expo-location';

/** iOS reports an unknown value as −1, and browsers as null or NaN. */
function parseMeasure(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Also accepts the browser's `GeolocationPosition`, which has the same shape. */
export function createPositionFix({ coords, timestamp }: LocationObject): PositionFix {
  // Phones report an unknown altitude as 0, without a positive accuracy.
  const hasAltitude = coords.altitude !== 0 || (coords.altitudeAccuracy ?? 0) > 0;
  return {
    lon: coords.longitude,
    lat: coords.latitude,
    accuracyM: parseMeasure(coords.accuracy),
    altitudeM: hasAltitude ? coords.altitude : null,
    headingDeg: parseMeasure(coords.heading),
    speedMps: parseMeasure(coords.speed),
    timestampMs: timestamp,
  };
}
