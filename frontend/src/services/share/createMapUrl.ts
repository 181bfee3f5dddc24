import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

/** Five decimals of a degree are about 1 m. */
export const DEGREE_FRACTION_DIGITS = 5;

/** Returns a link to `position` that opens without the app. */
export function createMapUrl(position: Coordinates): string {
  const [lat, lon] = [position.lat, position.lon].map((degrees) =>
    degrees.toFixed(DEGREE_FRACTION_DIGITS),
  );
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`;
}
