import {
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import {
  type Camera,
  computeRotatedSize,
  computeVisibleBoundingBox,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type ViewSize,
} from '@vadrouille/domain/map/camera';
import { computeWorldSize } from '@vadrouille/domain/map/mercator';
import { createContext } from 'react';
import type { Camera as NativeCamera, CameraZoomRange, LatLng, Region } from 'react-native-maps';

/** Vertical field of view of MapKit's camera, in degrees. */
const MAPKIT_FIELD_OF_VIEW = 30;
/** The north of France: further south, the same altitude gives a higher zoom. */
const ZOOM_RANGE_LATITUDE = 51.1;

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

/** Returns the altitude (m) of a MapKit camera that shows `zoom` at the latitude `lat`. */
function computeAltitude(zoom: number, lat: number, size: ViewSize): number {
  const parallelLengthM = 360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const viewHeightM = (size.height * parallelLengthM) / computeWorldSize(zoom);
  return viewHeightM / 2 / Math.tan((MAPKIT_FIELD_OF_VIEW / 2) * RADIANS_PER_DEGREE);
}

/** Android reads `zoom`. MapKit has no zoom level, and reads `altitude` (m). */
export function convertToNativeCamera(
  { center, zoom, bearing }: Required<Camera>,
  size: ViewSize,
): NativeCamera {
  const altitude = computeAltitude(zoom, center.lat, size);
  return { center: convertToLatLng(center), heading: bearing, pitch: 0, zoom, altitude };
}

/** On MapKit, `minZoomLevel` and `maxZoomLevel` are deprecated, and count in tiles of 512 px. */
export function computeCameraZoomRange(size: ViewSize): CameraZoomRange {
  return {
    minCenterCoordinateDistance: computeAltitude(MAX_CAMERA_ZOOM, ZOOM_RANGE_LATITUDE, size),
    maxCenterCoordinateDistance: computeAltitude(MIN_CAMERA_ZOOM, ZOOM_RANGE_LATITUDE, size),
  };
}
