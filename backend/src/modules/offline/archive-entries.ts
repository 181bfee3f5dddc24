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
import { listTiles, type TileRange } from '@vadrouille/domain/tiles/tile';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { readDangerIndex } from '../dangers/dangers.service';
import { splitByMetatile } from '../tiles/metatile';
import type { TileSource } from '../tiles/tile-source';
import { readPlaceEntry } from './place-entry';
import type { RegionPlaceRow } from './region-places.repository';
import type { ZipEntry } from './store-zip';

/** The entries of an archive other than its tiles. */
export interface ArchiveContent extends ArchiveRequest {
  places: RegionPlaceRow[];
  dangerIds: string[];
  createdAt: Date;
}

function createJsonEntry(name: string, value: unknown): ZipEntry {
  return { name, content: Buffer.from(JSON.stringify(value)) };
}

/** Yields the tiles from `startIndex` on, and calls `shouldStop` after each metatile. */
export async function* generateTileEntries(
  tileSource: TileSource,
  { bbox, scale }: ArchiveRequest,
  { startIndex, shouldStop }: { startIndex: number; shouldStop: () => boolean },
): AsyncGenerator<ZipEntry> {
  // A row of metatiles is read as one range, so that `readTiles` reads ahead.
  const rows: TileRange[] = [];
  const metatileEndIndexes = new Set<number>();
  let endIndex = 0;
  for (const { part } of listRegionTileRanges(bbox).flatMap(splitByMetatile)) {
    endIndex += listTiles(part).length;
    if (endIndex <= startIndex) continue;
    metatileEndIndexes.add(endIndex);
    const row = rows.at(-1);
    if (row?.z === part.z && row.minY === part.minY) row.maxX = part.maxX;
    else rows.push({ ...part });
  }

  let index = startIndex;
  for (const row of rows) {
    for await (const { tile, content } of tileSource.readTiles(row, scale)) {
      yield { name: getTileEntryPath(tile), content };
      if (metatileEndIndexes.has(++index) && shouldStop()) return;
    }
  }
}

export function countContentEntries({ places }: ArchiveContent): number {
  const thumbnailCount = places.filter(({ coverPhotoId }) => coverPhotoId).length;
  const rootEntryCount = [PLACE_INDEX_PATH, DANGER_INDEX_PATH, MANIFEST_PATH].length;
  return places.length + thumbnailCount + rootEntryCount;
}

/** Keeps one place in memory at a time, besides the index. */
export async function* generateContentEntries(
  dependencies: ServerDependencies,
  { bbox, scale, places, dangerIds, createdAt }: ArchiveContent,
): AsyncGenerator<ZipEntry> {
  const placeIds = new Set(places.map(({ id }) => id));
  const index: PlaceIndex = { places: [] };
  for (const row of places) {
    const { id } = row;
    const { entry, thumbnail } = await readPlaceEntry(dependencies, row, placeIds);
    index.places.push(createIndexedPlace(entry, row));
    yield createJsonEntry(getPlaceEntryPath(id), entry);
    if (thumbnail) yield { name: getThumbnailEntryPath(id), content: thumbnail };
  }
  yield createJsonEntry(PLACE_INDEX_PATH, index);

  // The content hash does not cover a danger that has appeared since `createdAt`.
  const dangerIndex = await readDangerIndex(dependencies, [...placeIds], bbox);
  const dangers = dangerIndex.dangers.filter(({ id }) => dangerIds.includes(id));
  yield createJsonEntry(DANGER_INDEX_PATH, { ...dangerIndex, dangers });

  yield createJsonEntry(MANIFEST_PATH, {
    formatVersion: ARCHIVE_FORMAT_VERSION,
    bbox,
    scale,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    tileCount: countRegionTiles(bbox),
    placeCount: places.length,
    createdAt: createdAt.toISOString(),
  } satisfies Manifest);
}
