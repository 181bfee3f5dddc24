import type { AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import type { Feature } from 'geojson';

import type { DemoHike } from './demo-hikes';
import { generateTrack } from './generate-track';

interface Placement {
  kind: AmenityKind;
  /** The share of the track that precedes it. */
  share: number;
  eastM: number;
  properties?: object;
}

const HUT_MIN_ELEVATION_M = 1800;

function listPlacements({ waypoints, stationName }: DemoHike): Placement[] {
  const placements: Placement[] = [
    { kind: 'parking', share: 0, eastM: 60, properties: { hasFee: false } },
    { kind: 'toilets', share: 0, eastM: 30 },
    { kind: 'water', share: 0.3, eastM: 15, properties: { isDrinkable: true } },
  ];
  if (waypoints.some(([, , elevationM]) => elevationM >= HUT_MIN_ELEVATION_M)) {
    placements.push({ kind: 'hut', share: 0.55, eastM: 30 });
  }
  if (stationName) {
    placements.push({ kind: 'station', share: 0, eastM: 120, properties: { name: stationName } });
  }
  return placements;
}

/** Invents the amenities of a demo hike, as Amenity GeoJSON features. */
export function generateHikeAmenities(hike: DemoHike): Feature[] {
  const points = generateTrack(hike);
  return listPlacements(hike).map(({ kind, share, eastM, properties }) => {
    const point = points[Math.floor(share * points.length)]!;
    const { lon, lat } = offsetCoordinates(getCoordinates(point), eastM, 0);
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { id: `demo:${kind}/${lon.toFixed(5)},${lat.toFixed(5)}`, kind, ...properties },
    };
  });
}
