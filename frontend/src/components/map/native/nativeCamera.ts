import {
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import {
  type Camera,
  computeRotatedSize,
  computeVisibleBoundingBox,
  type ViewSize,
} from '@vadrouille/domain/map/camera';
import { computeWorldSize } from '@vadrouille/domain/map/mercator';
import { createContext } from 'react';
import type { Camera as NativeCamera, LatLng, Region } from 'react-native-maps';

/** Vertical field of view of MapKit's camera, in degrees. */
const MAPKIT_FIELD_OF_VIEW = 30;

/** The bearing of the parent map, in degrees. */
export const BearingContext = createContext(0);

export function convertToLatLng({ lon, lat }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lon: longitude, lat: latitude };
}

/** A region is always north-up. */
export function convertToRegion({ center, zoom }: Camera, size: ViewSize): Region {
  const [minLon, minLat, maxLon, maxLat] = computeVisibleBoundingBox({ center, zoom }, size);
  return {
    ...convertToLatLng(center),
    latitudeDelta: maxLat - minLat,
    longitudeDelta: maxLon - minLon,
  };
}

/** `region` spans the north-up box around a view that is rotated by `bearing`. */
export function convertFromRegion(
  region: Region,
  size: ViewSize,
  bearing: number,
): Required<Camera> {
  const worldSize = (computeRotatedSize(size, bearing).width * 360) / region.longitudeDelta;
  const zoom = Math.log2(worldSize / computeWorldSize(0));
  return { center: convertFromLatLng(region), zoom, bearing };
}

/** Android reads `zoom`. MapKit has no zoom level, and reads `altitude` (m). */
export function convertToNativeCamera(
  { center, zoom, bearing }: Required<Camera>,
  size: ViewSize,
): NativeCamera {
  const parallelLengthM = 360 * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const viewHeightM = (size.height * parallelLengthM) / computeWorldSize(zoom);
  const altitude = viewHeightM / 2 / Math.tan((MAPKIT_FIELD_OF_VIEW / 2) * RADIANS_PER_DEGREE);
  return { center: convertToLatLng(center), heading: bearing, pitch: 0, zoom, altitude };
}
