import { cp, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parseSourceFile } from '@vadrouille/backend/importers/sources/parse-source-file';
import type { ParsedRecord } from '@vadrouille/backend/importers/sources/source-row';

import { writeDemoFacts, writeUndescribedPlaces } from './demo-facts';
import { encodeDemoLake } from './roads/demo-lake';
import { encodeDemoRoads } from './roads/encode-demo-roads';
import { writeDemoHikes } from './trails/write-demo-hikes';

async function readPlaces(directory: string): Promise<ParsedRecord[]> {
  const fileNames = (await readdir(directory)).sort();
  const files = await Promise.all(fileNames.map((name) => parseSourceFile(join(directory, name))));
  return files.flatMap(({ rows }) => rows.flatMap((row) => ('record' in row ? row.record : [])));
}

/** Writes a data directory of the sample places, the demo tracks and roads, and returns its path. */
export async function writeSampleDirectory(parentDirectory: string): Promise<string> {
  const directory = join(parentDirectory, 'sample-data');
  await rm(directory, { recursive: true, force: true });
  await cp(new URL('../sample-data', import.meta.url), directory, { recursive: true });
  await writeDemoHikes(directory);
  await writeUndescribedPlaces(directory);
  const places = await readPlaces(join(directory, 'places'));
  await writeDemoFacts(directory, places);
  await mkdir(join(directory, 'osm'));
  await writeFile(join(directory, 'osm', 'demo-roads.osm.pbf'), encodeDemoRoads(places));
  await writeFile(join(directory, 'osm', 'demo-lake.osm.pbf'), encodeDemoLake());
  return directory;
}
