import { type Camera, MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '@vadrouille/domain/map/camera';
import { type CameraOptions, Map as MapLibreMap, setMaxParallelImageRequests } from 'maplibre-gl';

/** MapLibre counts zooms in tiles of 512 px, so its zoom is lower than a tile zoom by this much. */
const ZOOM_OFFSET = 1;
/** Over HTTP/1.1 a browser opens 6 connections per origin: slow tiles must leave some to the API. */
const MAX_TILE_REQUEST_COUNT = 4;

export function convertToCameraOptions({ center, zoom, bearing }: Required<Camera>): CameraOptions {
  return { center, zoom: zoom - ZOOM_OFFSET, bearing };
}

export function readCamera(map: MapLibreMap): Required<Camera> {
  const { lng, lat } = map.getCenter();
  return {
    center: { lon: lng, lat },
    zoom: map.getZoom() + ZOOM_OFFSET,
    bearing: (map.getBearing() + 360) % 360,
  };
}

/** Creates a map with no layers. Throws where the browser has no WebGL. */
export function createMapLibreMap(
  container: HTMLElement,
  camera: Required<Camera>,
  isInteractive: boolean,
): MapLibreMap {
  setMaxParallelImageRequests(MAX_TILE_REQUEST_COUNT);
  const map = new MapLibreMap({
    ...convertToCameraOptions(camera),
    container,
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    minZoom: MIN_CAMERA_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_CAMERA_ZOOM - ZOOM_OFFSET,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    // MapLibre would resize to 400 by 300 px while another screen covers this one.
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
