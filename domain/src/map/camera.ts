import { type BoundingBox, type Coordinates, RADIANS_PER_DEGREE } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import { MAP_BBOX, MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../tiles/limits';
import { computeWorldSize, projectCoordinates, unprojectPoint } from './mercator';

export const MIN_CAMERA_ZOOM = MIN_TILE_ZOOM;
/** Above `MAX_TILE_ZOOM`, tiles are magnified. */
export const MAX_CAMERA_ZOOM = MAX_TILE_ZOOM + 2;

export interface Camera {
  center: Coordinates;
  /** On the scale of tile zooms, and fractional. */
  zoom: number;
  /** Degrees clockwise from north of the direction that points up. Defaults to 0. */
  bearing?: number;
}

/** In logical pixels. */
export interface ViewSize {
  width: number;
  height: number;
}

/** Logical pixels from each edge of a view. */
export type EdgeInsets = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

export interface FitOptions {
  insets?: EdgeInsets;
  minZoom?: number;
  maxZoom?: number;
}

/** Returns the nearest camera inside `MAP_BBOX` and the zoom limits. */
export function constrainCamera({ center, zoom, bearing = 0 }: Camera): Required<Camera> {
  const [minLon, minLat, maxLon, maxLat] = MAP_BBOX;
  return {
    center: {
      lon: clampValue(center.lon, minLon, maxLon),
      lat: clampValue(center.lat, minLat, maxLat),
    },
    zoom: clampValue(zoom, MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM),
    bearing,
  };
}

/** Returns the size of the north-up rectangle around a view that is rotated by `bearing`. */
export function computeRotatedSize({ width, height }: ViewSize, bearing = 0): ViewSize {
  const sin = Math.abs(Math.sin(bearing * RADIANS_PER_DEGREE));
  const cos = Math.abs(Math.cos(bearing * RADIANS_PER_DEGREE));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

export function computeVisibleBoundingBox(camera: Camera, size: ViewSize): BoundingBox {
  const { x, y } = projectCoordinates(camera.center);
  const { width, height } = computeRotatedSize(size, camera.bearing);
  const halfWidth = width / 2 / computeWorldSize(camera.zoom);
  const halfHeight = height / 2 / computeWorldSize(camera.zoom);
  const southWest = unprojectPoint({ x: Math.max(0, x - halfWidth), y: y + halfHeight });
  const northEast = unprojectPoint({ x: Math.min(1, x + halfWidth), y: y - halfHeight });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Returns the camera that draws `camera.center` in the middle of the area inside `insets`. */
export function offsetCamera(
  camera: Camera,
  { top = 0, right = 0, bottom = 0, left = 0 }: EdgeInsets,
): Camera {
  const { x, y } = projectCoordinates(camera.center);
  const offsetX = (right - left) / 2 / computeWorldSize(camera.zoom);
  const offsetY = (bottom - top) / 2 / computeWorldSize(camera.zoom);
  const angle = (camera.bearing ?? 0) * RADIANS_PER_DEGREE;
  const center = unprojectPoint({
    x: x + offsetX * Math.cos(angle) - offsetY * Math.sin(angle),
    y: y + offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
  });
  return { ...camera, center };
}

/** Returns the closest north-up camera that shows all of `bbox` inside `insets`. */
export function fitBoundingBox(
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  size: ViewSize,
  { insets = {}, minZoom = MIN_CAMERA_ZOOM, maxZoom = MAX_TILE_ZOOM }: FitOptions = {},
): Camera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const min = projectCoordinates({ lon: minLon, lat: maxLat });
  const max = projectCoordinates({ lon: maxLon, lat: minLat });
  const worldSize = Math.min(
    Math.max(1, size.width - left - right) / (max.x - min.x),
    Math.max(1, size.height - top - bottom) / (max.y - min.y),
  );
  const zoom = clampValue(Math.log2(worldSize / computeWorldSize(0)), minZoom, maxZoom);
  const center = unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return offsetCamera({ center, zoom }, insets);
}
