import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';
import type { Feature } from 'geojson';

import { generateHikeAmenities } from './demo-amenities';
import { DEMO_HIKES, type DemoHike } from './demo-hikes';
import { generateTrack } from './generate-track';

const ATTRIBUTION = 'Vadrouille';

function formatCollection(features: Feature[]): string {
  return JSON.stringify({ type: 'FeatureCollection', attribution: ATTRIBUTION, features });
}

/** Like most real walks, it has no altitudes, and so no profile. */
function createPublishedFeature(hike: DemoHike, slug: string): Feature {
  const { name, publishedFigures } = hike;
  const coordinates = generateTrack(hike).map(([lon, lat]) => [lon, lat]);
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: { id: `demo:${slug}`, name, category: 'trail', isDemo: true, ...publishedFigures },
  };
}

/** Writes the demo tracks and their amenities into a data directory. */
export async function writeDemoHikes(directory: string): Promise<void> {
  for (const name of ['trails', 'amenities'])
    await mkdir(join(directory, name), { recursive: true });
  for (const hike of DEMO_HIKES) {
    const { name, surface } = hike;
    const slug = normalizeSearchText(name).replaceAll(' ', '-');
    const path = join(directory, 'trails', slug);
    if (hike.publishedFigures) {
      await writeFile(`${path}.geojson`, formatCollection([createPublishedFeature(hike, slug)]));
    } else {
      const track = [generateTrack(hike)];
      await writeFile(
        `${path}.gpx`,
        writeGpx({ name, surface, attribution: ATTRIBUTION, track, isDemo: true }),
      );
    }
  }
  const amenities = formatCollection(DEMO_HIKES.flatMap(generateHikeAmenities));
  await writeFile(join(directory, 'amenities', 'demo-hikes.geojson'), amenities);
}
