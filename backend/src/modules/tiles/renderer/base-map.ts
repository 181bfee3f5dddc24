import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { findTileRange, listTiles, type Tile } from '@vadrouille/domain/tiles/tile';
import type { Feature } from 'geojson';

import { writeFileAtomically } from '../../../infrastructure/files';
import { STYLE_VERSION } from '../map-version';
import { REGIONAL_READERS } from '../../../geography/bundled-geography';
import { type BundledTown, readBundledTowns } from './bundled-labels';
import { clipInDegrees, createTileIndex } from './tile-index';

export const REGION_ZOOM = 5;

/** The tiles that have the detailed layers of `REGIONAL_READERS`. */
const REGIONS = listTiles(findTileRange([-6, 41, 10, 52], REGION_ZOOM));

/** Keeps positions within a decimetre. */
const REGION_INDEX_OPTIONS = { extent: 2 ** 26, tolerance: 0 };

/** The bundled geography, clipped to `REGIONS`. */
export interface BaseMap {
  /** Keyed by `getRegionalLayerKey`. */
  regionalLayers: Record<string, Feature[]>;
  towns: BundledTown[];
}

export function getRegionalLayerKey(layer: string, { x, y }: Pick<Tile, 'x' | 'y'>): string {
  return `${layer}/${x}/${y}`;
}

function extractBaseMap(): BaseMap {
  const regionalLayers: BaseMap['regionalLayers'] = {};
  for (const [layer, readLayer] of Object.entries(REGIONAL_READERS)) {
    const clipToTile = createTileIndex(readLayer(), REGION_INDEX_OPTIONS);
    for (const region of REGIONS) {
      regionalLayers[getRegionalLayerKey(layer, region)] = clipInDegrees(clipToTile, region);
    }
  }
  return { regionalLayers, towns: readBundledTowns() };
}

/** Extracts the base map when `cacheDirectory` has no readable copy. A failed write is harmless. */
export async function loadBaseMap(cacheDirectory: string): Promise<BaseMap> {
  const filePath = path.join(cacheDirectory, `base-map-${STYLE_VERSION}.json`);
  try {
    return JSON.parse(await readFile(filePath, 'utf8')) as BaseMap;
  } catch {
    const baseMap = extractBaseMap();
    await writeFileAtomically(filePath, JSON.stringify(baseMap)).catch(() => undefined);
    return baseMap;
  }
}
