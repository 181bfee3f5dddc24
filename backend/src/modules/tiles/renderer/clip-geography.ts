import type { Feature } from 'geojson';

import { type BaseMap, getRegionalLayerKey, REGION_ZOOM } from './base-map';
import { type GeographyLayer, readWorldLayer } from './bundled-geography';
import { type ClipToTile, createTileIndex } from './tile-index';
import type { Viewport } from './viewport';

const INDEX_OPTIONS = { extent: 8192, tolerance: 2 };

/** An index keeps every tile that it has cut, so it is rebuilt after this many. */
const MAX_INDEX_USE_COUNT = 5000;

const indexes = new Map<string, { clipToTile: ClipToTile; useCount: number }>();

/** Returns a bundled layer in Web Mercator, clipped to `viewport` and simplified for its zoom. */
export function clipGeography(
  baseMap: BaseMap,
  layer: GeographyLayer,
  viewport: Viewport,
): Feature[] {
  // A metatile is one tile of a lower zoom.
  const { z, minX, minY, maxX } = viewport.range;
  const shift = Math.log2(maxX - minX + 1);
  const tile = { z: z - shift, x: minX >> shift, y: minY >> shift };

  const region = { x: minX >> (z - REGION_ZOOM), y: minY >> (z - REGION_ZOOM) };
  const regionalKey = getRegionalLayerKey(layer, region);
  const regionalFeatures = tile.z >= REGION_ZOOM ? baseMap.regionalLayers[regionalKey] : undefined;
  const key = regionalFeatures ? regionalKey : layer;
  let index = indexes.get(key);
  if (!index || ++index.useCount > MAX_INDEX_USE_COUNT) {
    const clipToTile = createTileIndex(regionalFeatures ?? readWorldLayer(layer), INDEX_OPTIONS);
    indexes.set(key, (index = { clipToTile, useCount: 0 }));
  }

  const [west, , east, north] = viewport.extent;
  const sizeM = east - west;
  return index.clipToTile(tile, (x, y) => [
    Math.round(west + x * sizeM),
    Math.round(north - y * sizeM),
  ]);
}
