import type { Tile } from '@vadrouille/domain/tiles/tile';
import type { Feature } from 'geojson';
import { LRUCache } from 'lru-cache';

import { roundCorners } from '../../../geography/round-corners';
import { type BaseMap, getRegionalLayerKey, REGION_ZOOM } from './base-map';
import { type GeographyLayer, readWorldLayer } from '../../../geography/bundled-geography';
import { clipInDegrees, type ClipToTile, createTileIndex } from './tile-index';
import type { Viewport } from './viewport';

const INDEX_OPTIONS = { extent: 8192, tolerance: 2 };

/** An index keeps every tile that it has clipped, so it is rebuilt after this many. */
const MAX_INDEX_USE_COUNT = 5000;
const MAX_INDEX_COUNT = 64;

/** Shores are rounded one tile of this zoom at a time, for the viewports within such a tile. */
const ROUNDING_ZOOM = 8;
const SHORE_LAYERS: readonly GeographyLayer[] = ['land', 'lakes'];

const indexes = new LRUCache<string, { clipToTile: ClipToTile; useCount: number }>({
  max: MAX_INDEX_COUNT,
});

function getIndex(key: string, listFeatures: () => Feature[]): ClipToTile {
  let index = indexes.get(key);
  if (!index || ++index.useCount > MAX_INDEX_USE_COUNT) {
    index = { clipToTile: createTileIndex(listFeatures(), INDEX_OPTIONS), useCount: 0 };
    indexes.set(key, index);
  }
  return index.clipToTile;
}

function getAncestorTile({ z, x, y }: Tile, zoom: number): Tile {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

function roundShore(feature: Feature): Feature {
  if (feature.geometry.type !== 'MultiPolygon') return feature;
  const coordinates = feature.geometry.coordinates.map((rings) => rings.map(roundCorners));
  return { ...feature, geometry: { type: 'MultiPolygon', coordinates } };
}

function selectIndex(baseMap: BaseMap, layer: GeographyLayer, tile: Tile): ClipToTile {
  const regionalKey = getRegionalLayerKey(layer, getAncestorTile(tile, REGION_ZOOM));
  const regionalFeatures = tile.z >= REGION_ZOOM ? baseMap.regionalLayers[regionalKey] : undefined;
  if (!regionalFeatures) return getIndex(layer, () => readWorldLayer(layer));

  const regionalIndex = getIndex(regionalKey, () => regionalFeatures);
  if (tile.z < ROUNDING_ZOOM || !SHORE_LAYERS.includes(layer)) return regionalIndex;
  const area = getAncestorTile(tile, ROUNDING_ZOOM);
  return getIndex(`${regionalKey}/${area.x}/${area.y}`, () =>
    clipInDegrees(regionalIndex, area).map(roundShore),
  );
}

/** Returns a bundled layer in Web Mercator, clipped to `viewport` and simplified for its zoom. */
export function clipGeography(
  baseMap: BaseMap,
  layer: GeographyLayer,
  viewport: Viewport,
): Feature[] {
  // A metatile is one tile of a lower zoom.
  const { z, minX, minY, maxX } = viewport.range;
  const tile = getAncestorTile({ z, x: minX, y: minY }, z - Math.log2(maxX - minX + 1));
  const clipToTile = selectIndex(baseMap, layer, tile);

  const [west, , east, north] = viewport.extent;
  const sizeM = east - west;
  return clipToTile(tile, (x, y) => [Math.round(west + x * sizeM), Math.round(north - y * sizeM)]);
}
