import { readdir } from 'node:fs/promises';

import { importDataDirectory } from '@vadrouille/backend/importers/import-data-directory';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach } from 'vitest';

import { startFileBackend } from './backend-fixture';
import {
  createDataDirectory,
  type FileContents,
  formatGeoNamesLine,
  formatPlaceGeoJson,
} from './factories/data-directory-factory';

export const CASTLE = {
  id: 'test:castle',
  name: 'Château de Chantilly',
  category: 'castle',
  lat: 49.194,
  lon: 2.486,
};
export const HOMONYM = { ...CASTLE, id: 'test:namesake', lat: 47.474, lon: 0.308 };
export const LAKE = {
  id: 'test:lake',
  name: 'Lac Pavin',
  category: 'lake',
  lat: 45.496,
  lon: 2.888,
};
export const GAZETTEER = { 'gazetteer/FR.txt': formatGeoNamesLine() };

export function createPlaceFiles(...places: Record<string, unknown>[]) {
  return { ...GAZETTEER, 'places/places.geojson': formatPlaceGeoJson(places) };
}

export async function createPhotoFiles(
  placeSourceId: string | number,
  background = 'green',
  fileNames = ['a.jpg'],
) {
  const image = sharp({ create: { width: 30, height: 20, channels: 3, background } });
  const credits = fileNames.map((file) => ({
    file,
    placeSourceId,
    author: 'Test',
    license: 'CC0',
  }));
  return {
    'photos/a.jpg': await image.jpeg().toBuffer(),
    'photos/credits.json': JSON.stringify(credits),
  };
}

/** Starts a backend for one test file, whose imported data is deleted before each test. */
export async function startImportFixture() {
  const { database, objectStorage, server, storageDirectory } = await startFileBackend();

  async function deleteImportedData() {
    for (const table of [
      'places',
      'towns',
      'importedFiles',
      'importedPhotos',
      'sourceRecords',
      'placeCorrections',
      'gazetteerEntries',
      'boundaries',
      'communeOutlines',
      'communes',
      'amenities',
      'amenityBatches',
      'bathingSites',
      'elevationModels',
    ] as const) {
      await database.deleteFrom(table).execute();
    }
  }
  beforeEach(deleteImportedData);

  function importDirectory(directory: string, options = {}) {
    return importDataDirectory({ database, objectStorage, directories: [directory], ...options });
  }

  async function importFiles(files: FileContents, options = {}) {
    return importDirectory(await createDataDirectory(files), options);
  }

  /** `xmin` changes whenever a row is rewritten. */
  function listPlaces() {
    return database
      .selectFrom('places')
      .selectAll()
      .select(sql`xmin`.as('rowVersion'))
      .where('status', '=', 'published')
      .orderBy('lat', 'desc')
      .execute();
  }

  async function getJson(url: string) {
    return (await server.inject(url)).json();
  }

  async function listStoredPhotos() {
    const paths = await readdir(storageDirectory, { recursive: true });
    return paths.filter((path) => path.endsWith('.jpg')).sort();
  }

  return {
    database,
    server,
    importDirectory,
    importFiles,
    listPlaces,
    getJson,
    listStoredPhotos,
    deleteImportedData,
  };
}
