import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';

import { DEMO_HIKES } from './trails/demo-hikes';
import { generateTrack } from './trails/generate-track';

/** Writes a data directory of the sample places and the demo GPX files, and returns its path. */
export async function writeSampleDirectory(parentDirectory: string): Promise<string> {
  const directory = join(parentDirectory, 'sample-data');
  await rm(directory, { recursive: true, force: true });
  await cp(new URL('../sample-data', import.meta.url), directory, { recursive: true });
  await mkdir(join(directory, 'trails'));
  for (const hike of DEMO_HIKES) {
    const { name } = hike;
    await writeFile(
      join(directory, 'trails', `${normalizeSearchText(name).replaceAll(' ', '-')}.gpx`),
      writeGpx({ name, attribution: 'Vadrouille', track: [generateTrack(hike)], isDemo: true }),
    );
  }
  return directory;
}
