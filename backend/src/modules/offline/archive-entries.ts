import type { ArchiveRequest } from '@vadrouille/domain/offline/archive';
import {
  ARCHIVE_FORMAT_VERSION,
  createIndexedPlace,
  DANGER_INDEX_PATH,
  getPlaceEntryPath,
  getThumbnailEntryPath,
  getTileEntryPath,
  type Manifest,
  MANIFEST_PATH,
  PLACE_INDEX_PATH,
  type PlaceIndex,
} from '@vadrouille/domain/offline/archive-format';
import { countRegionTiles, listRegionTileRanges } from '@vadrouille/domain/offline/region-tiles';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@vadrouille/domain/tiles/limits';

import type { ServerDependencies } from '../../server-dependencies';
import { readDangerIndex } from '../dangers/dangers.service';
import type { TileSource } from '../tiles/tile-source';
import { readPlaceEntry } from './place-entry';
import type { RegionPlaceRow } from './region-places.repository';
import type { ZipEntry } from './store-zip';

export interface ArchiveContent extends ArchiveRequest {
  places: RegionPlaceRow[];
}

function createJsonEntry(name: string, value: unknown): ZipEntry {
  return { name, content: Buffer.from(JSON.stringify(value)) };
}

export function countArchiveEntries({ bbox, places }: ArchiveContent): number {
  const thumbnailCount = places.filter(({ coverPhotoId }) => coverPhotoId).length;
  const rootEntryCount = [PLACE_INDEX_PATH, DANGER_INDEX_PATH, MANIFEST_PATH].length;
  return countRegionTiles(bbox) + places.length + thumbnailCount + rootEntryCount;
}

/** Holds a few metatiles or one place at a time, besides the index. */
export async function* generateArchiveEntries(
  dependencies: ServerDependencies,
  tileSource: TileSource,
  { bbox, scale, places }: ArchiveContent,
): AsyncGenerator<ZipEntry> {
  for (const range of listRegionTileRanges(bbox)) {
    for await (const { tile, content } of tileSource.readTiles(range, scale)) {
      yield { name: getTileEntryPath(tile), content };
    }
  }

  const placeIds = new Set(places.map(({ id }) => id));
  const index: PlaceIndex = { places: [] };
  for (const row of places) {
    const { id, departmentCode, suitsChildren, isLesserKnown } = row;
    const { entry, thumbnail } = await readPlaceEntry(dependencies, row, placeIds);
    index.places.push(createIndexedPlace(entry, { departmentCode, suitsChildren, isLesserKnown }));
    yield createJsonEntry(getPlaceEntryPath(id), entry);
    if (thumbnail) yield { name: getThumbnailEntryPath(id), content: thumbnail };
  }
  yield createJsonEntry(PLACE_INDEX_PATH, index);
  yield createJsonEntry(DANGER_INDEX_PATH, await readDangerIndex(dependencies, [...placeIds]));

  yield createJsonEntry(MANIFEST_PATH, {
    formatVersion: ARCHIVE_FORMAT_VERSION,
    bbox,
    scale,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    tileCount: countRegionTiles(bbox),
    placeCount: places.length,
    createdAt: dependencies.clock.getNow().toISOString(),
  } satisfies Manifest);
}
