import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { TravelMode } from '@vadrouille/domain/routing/route';
import { Platform } from 'react-native';

interface MapAppLink {
  app: 'apple' | 'google' | 'waze' | 'system';
  url: string;
}

/** The links have no origin. An https link opens its app when installed, and else its website. */
export function listMapAppLinks({ lon, lat }: Coordinates, mode: TravelMode): MapAppLink[] {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const encodedPoint = encodeURIComponent(point);
  const isCar = mode === 'car';
  const links: (MapAppLink | false)[] = [
    Platform.OS !== 'android' && {
      app: 'apple',
      url: `https://maps.apple.com/?daddr=${encodedPoint}&dirflg=${isCar ? 'd' : 'w'}`,
    },
    {
      app: 'google',
      url: `https://www.google.com/maps/dir/?api=1&destination=${encodedPoint}&travelmode=${isCar ? 'driving' : 'walking'}`,
    },
    isCar && { app: 'waze', url: `https://waze.com/ul?ll=${encodedPoint}&navigate=yes` },
    Platform.OS === 'android' && { app: 'system', url: `geo:${point}?q=${point}` },
  ];
  return links.filter((link) => link !== false);
}
