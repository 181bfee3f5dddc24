import { buffer } from 'node:stream/consumers';

import type { ArchiveRequest } from '@vadrouille/domain/offline/archive';
import {
  ARCHIVE_FORMAT_VERSION,
  createIndexedPlace,
  getPlaceEntryPath,
  getThumbnailEntryPath,
  getTileEntryPath,
  type Manifest,
  MANIFEST_PATH,
  PLACE_INDEX_PATH,
  type PlaceEntry,
  placeEntrySchema,
} from '@vadrouille/domain/offline/archive-format';
import { listRegionTileRanges } from '@vadrouille/domain/offline/region-tiles';
import { CHILD_CATEGORIES } from '@vadrouille/domain/places/child-suitability';
import type { Place } from '@vadrouille/domain/places/place';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@vadrouille/domain/tiles/limits';
import { listTiles } from '@vadrouille/domain/tiles/tile';
import { ZipFile } from 'yazl';

import climate from '../fixtures/place-climate.json';
import weather from '../fixtures/weather-report.json';

const BUILD_TIME = `${weather.days[0].date}T06:00:00.000Z`;

export function createPlaceEntry(place: Place, overrides: Partial<PlaceEntry> = {}): PlaceEntry {
  return placeEntrySchema.parse({
    place,
    coverPhoto: null,
    climate,
    weather,
    weatherFetchedAt: BUILD_TIME,
    trail: null,
    highestPointWeather: null,
    trailPlaces: [],
    ...overrides,
  });
}

/** Returns the files of an archive by path. A tile or a thumbnail contains its own path as text. */
export function createArchiveFiles({
  bbox = [-2.78, 47.627, -2.775, 47.63],
  scale = 2,
  entries = [],
}: Partial<ArchiveRequest> & { entries?: PlaceEntry[] } = {}) {
  const tilePaths = listRegionTileRanges(bbox).flatMap(listTiles).map(getTileEntryPath);
  const thumbnailPaths = entries
    .filter(({ place }) => place.thumbnailUrl)
    .map(({ place }) => getThumbnailEntryPath(place.id));
  const files = new Map([...tilePaths, ...thumbnailPaths].map((path) => [path, Buffer.from(path)]));
  const addJson = (path: string, value: unknown) =>
    files.set(path, Buffer.from(JSON.stringify(value)));

  for (const entry of entries) addJson(getPlaceEntryPath(entry.place.id), entry);
  const places = entries.map((entry) =>
    createIndexedPlace(entry, {
      departmentCode: '56',
      suitsChildren: CHILD_CATEGORIES.includes(entry.place.category),
    }),
  );
  addJson(PLACE_INDEX_PATH, { places });
  addJson(MANIFEST_PATH, {
    formatVersion: ARCHIVE_FORMAT_VERSION,
    bbox,
    scale,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    tileCount: tilePaths.length,
    placeCount: entries.length,
    createdAt: BUILD_TIME,
  } satisfies Manifest);
  return files;
}

export function zipArchiveFiles(files: Map<string, Buffer>) {
  const zipFile = new ZipFile();
  for (const [path, content] of files) zipFile.addBuffer(content, path, { compress: false });
  zipFile.end();
  return buffer(zipFile.outputStream);
}
