import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

export type FileContents = Record<string, string | Uint8Array>;

export async function writeFiles(directory: string, files: FileContents) {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

/** Creates a directory that contains `files` until the current test ends. */
export async function createDataDirectory(files: FileContents) {
  const directory = await mkdtemp(path.join(tmpdir(), 'vadrouille-data-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  await writeFiles(directory, files);
  return directory;
}

export async function createDataFile(fileName: string, content: string | Uint8Array) {
  return path.join(await createDataDirectory({ [fileName]: content }), fileName);
}

export function formatFeatures(features: object[], metadata: object = {}) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
    ...metadata,
  });
}

export function formatPlaceGeoJson(places: Record<string, unknown>[], attribution = 'Test, CC0') {
  const features = places.map(({ lon, lat, ...properties }) => ({
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties,
  }));
  return formatFeatures(features, { attribution });
}

export function formatGeoNamesLine({
  id = 1,
  name = 'Chantilly',
  lat = 49.19,
  lon = 2.47,
  featureCode = 'PPL',
  countryCode = 'FR',
  communeCode = '60141',
  population = 11_000,
  elevationM = 50,
} = {}) {
  const featureClass = { PPL: 'P', ADM: 'A' }[featureCode.slice(0, 3)] ?? 'T';
  const adminCodes = ['', communeCode.slice(0, 2), '', communeCode];
  const identity = [id, name, '', '', lat, lon, featureClass, featureCode, countryCode, ''];
  const figures = [population, '', elevationM, 'Europe/Paris', '2024-01-01'];
  return `${[...identity, ...adminCodes, ...figures].join('\t')}\n`;
}
