import { cp, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parseSourceFile } from '@vadrouille/backend/importers/sources/parse-source-file';
import type { ParsedRecord } from '@vadrouille/backend/importers/sources/source-row';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';

import { encodeDemoLake } from './roads/demo-lake';
import { encodeDemoRoads } from './roads/encode-demo-roads';
import { DEMO_HIKES } from './trails/demo-hikes';
import { generateTrack } from './trails/generate-track';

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
  await mkdir(join(directory, 'trails'));
  for (const hike of DEMO_HIKES) {
    const { name, surface } = hike;
    await writeFile(
      join(directory, 'trails', `${normalizeSearchText(name).replaceAll(' ', '-')}.gpx`),
      writeGpx({
        name,
        surface,
        attribution: 'Vadrouille',
        track: [generateTrack(hike)],
        isDemo: true,
      }),
    );
  }
  const places = await readPlaces(join(directory, 'places'));
  await mkdir(join(directory, 'osm'));
  await writeFile(join(directory, 'osm', 'demo-roads.osm.pbf'), encodeDemoRoads(places));
  await writeFile(join(directory, 'osm', 'demo-lake.osm.pbf'), encodeDemoLake());
  return directory;
}
