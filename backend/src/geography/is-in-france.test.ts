import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Feature, MultiPolygon } from 'geojson';
import { describe, expect, it } from 'vitest';

import { describeWithRealFiles } from '../../../test/real-files';
import { isInFrance } from './is-in-france';
import { createPolygonIndex } from './polygon-index';

describe('isInFrance', () => {
  it.each([
    ['Paris', 48.8566, 2.3522, true],
    ['Bonifacio', 41.387, 9.159, true],
    ['Ouessant', 48.46, -5.09, true],
    ['Chausey', 48.873, -1.83, true],
    ['the sea off Pampelonne beach', 43.227, 6.68, true],
    ['Beausoleil', 43.7465, 7.4235, true],
    ['Saillagouse', 42.459, 2.039, true],
    ['Monaco', 43.7384, 7.4246, false],
    ['Llívia', 42.464, 1.981, false],
    ['Andorra', 42.507, 1.521, false],
    ['Geneva', 46.204, 6.143, false],
    ['Jersey', 49.19, -2.11, false],
    ['Réunion', -21.1, 55.5, false],
    ['the high seas', 45.5, -4, false],
    ['NaN', NaN, NaN, false],
  ])('for %s (%d, %d) returns %s', (_name, lat, lon, expected) => {
    expect(isInFrance({ lat, lon })).toBe(expected);
  });
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'isInFrance and the reference outline', (directory) => {
  it('agree on a 0.05° grid', () => {
    const path = join(directory, 'boundaries/france-osm-maritime-10m.geojson');
    const reference = createPolygonIndex([
      JSON.parse(readFileSync(path, 'utf8')) as Feature<MultiPolygon>,
    ]);
    const mismatches = [];
    for (let lat = 40.5; lat < 52; lat += 0.05) {
      for (let lon = -6.5; lon < 11; lon += 0.05) {
        const expected = reference.findContaining({ lat, lon }) !== undefined;
        if (isInFrance({ lat, lon }) !== expected) mismatches.push({ lat, lon });
      }
    }
    expect(mismatches).toEqual([]);
  });
});
