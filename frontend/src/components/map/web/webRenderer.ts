import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapRenderer } from '../mapTypes';
import { WebCircle } from './WebCircle';
import { WebLine } from './WebLine';
import { WebMarker } from './WebMarker';
import { WebSurface } from './WebSurface';

/** The only entry to this directory, so that MapLibre stays in one lazily loaded chunk. */
export const webRenderer: MapRenderer = {
  Surface: WebSurface,
  Marker: WebMarker,
  Line: WebLine,
  Circle: WebCircle,
};
