import { mkdir, readdir, symlink } from 'node:fs/promises';
import path from 'node:path';

import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import { expect, it } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { createDataDirectory } from '../../../../test/factories/data-directory-factory';
import { GAZETTEER } from '../../../../test/import-fixture';
import { describeWithRealFiles } from '../../../../test/real-files';
import { createPointIndex } from '../../geography/point-index';
import { importDataDirectory } from '../../importers/import-data-directory';
import { readOsmFile } from '../../importers/osm/pbf/read-osm-file';
import { createValhallaConfig } from './engine/valhalla-config';
import { getGraphsDirectory } from './routing-directories';
import { findRoutingGraph } from './routing.repository';

const AREAS = [
  { name: 'vannes', lon: -2.76, lat: 47.657, modes: ['car', 'walk'] },
  { name: 'riviera', lon: 7.41, lat: 43.742, modes: ['car', 'walk'] },
  { name: 'le-sappey', lon: 5.78, lat: 45.265, modes: ['walk'] },
];
const PAIR_COUNT = 25;

/** Indexes each segment of a way by its start, once per direction. */
async function indexSegments(extractPath) {
  const segments = [];
  await readOsmFile(extractPath, {
    selectRelation: () => false,
    onNode: () => undefined,
    onWay({ tags, nodeIds }, lookup) {
      if (!tags.has('highway') && !tags.has('route')) return;
      nodeIds.slice(1).forEach((id, index) => {
        const [start, end] = [lookup.findPosition(nodeIds[index]), lookup.findPosition(id)];
        if (!start || !end) return;
        segments.push({ lon: start[0], lat: start[1], end, tags, isForward: true });
        segments.push({ lon: end[0], lat: end[1], end: start, tags, isForward: false });
      });
    },
  });
  return createPointIndex(segments);
}

function isDrivable({ tags, isForward }) {
  if (/^(path|footway|pedestrian|steps|cycleway)$/.test(tags.get('highway'))) return false;
  if (tags.get('oneway') === '-1') return !isForward;
  return isForward || (tags.get('oneway') !== 'yes' && tags.get('junction') !== 'roundabout');
}

/** The first and last segments start or end between two nodes, so they are left out. */
function listInvalidSegments({ geometry: { coordinates }, mode }, segmentIndex) {
  return coordinates.slice(1, -2).filter(([lon, lat], index) => {
    const [endLon, endLat] = coordinates[index + 2];
    return !segmentIndex
      .findWithin({ lon, lat }, 0.3)
      .filter(({ point }) => Math.hypot(point.end[0] - endLon, point.end[1] - endLat) < 3e-6)
      .some(({ point }) => mode === 'walk' || isDrivable(point));
  });
}

describeWithRealFiles('OPEN_DATA_DIR', 'routes on real extracts', (openDataDirectory) => {
  it('follow real ways, and keep a car on the right, on roads and in their direction', async () => {
    const backend = await startTestBackend();
    const directory = await createDataDirectory(GAZETTEER);
    const fileNames = await readdir(path.join(openDataDirectory, 'osm'));
    const getExtractPath = (name) => path.join(directory, 'osm', `${name}.osm.pbf`);
    await mkdir(path.join(directory, 'osm'));
    for (const { name } of AREAS) {
      const fileName = fileNames.find((candidate) => candidate.startsWith(name));
      await symlink(path.join(openDataDirectory, 'osm', fileName), getExtractPath(name));
    }
    await importDataDirectory({ ...backend, directories: [directory] });

    const getRandom = createSeededRandom(1);
    for (const { name, lon, lat, modes } of AREAS) {
      const segmentIndex = await indexSegments(getExtractPath(name));
      const pickPoint = () =>
        formatPointQuery({
          lon: lon + (getRandom() - 0.5) / 40,
          lat: lat + (getRandom() - 0.5) / 60,
        });
      for (const mode of modes) {
        const responses = await Promise.all(
          Array.from({ length: PAIR_COUNT }, () =>
            backend.server.inject({
              url: '/route',
              query: { from: pickPoint(), to: pickPoint(), mode },
            }),
          ),
        );
        const routes = responses.map((response) => response.json()).filter(({ error }) => !error);
        expect(routes.length, `${name}, ${mode}`).toBeGreaterThan(0.8 * PAIR_COUNT);
        const invalidSegments = routes.flatMap((route) => listInvalidSegments(route, segmentIndex));
        expect(invalidSegments, `${name}, ${mode}`).toEqual([]);
      }
    }

    const getVannesRoute = async (to, query) =>
      (
        await backend.server.inject({
          url: '/route',
          query: { from: '-2.76,47.657', to, ...query },
        })
      ).json();
    const boedicRoute = await getVannesRoute('-2.7799,47.6148', { mode: 'car' });
    expect(boedicRoute.destinationObstacle).toBe('water');
    // The ferry from Séné to Saint-Armel runs in summer only.
    for (const [date, warnings] of [
      ['2027-07-15', ['ferry']],
      ['2027-01-15', []],
    ]) {
      const walk = await getVannesRoute('-2.7105,47.585', { mode: 'walk', date });
      expect(walk.warnings).toEqual(warnings);
    }

    const { Actor } = await import('@valhallajs/valhallajs');
    const graph = await findRoutingGraph(backend.database);
    const graphDirectory = path.join(getGraphsDirectory(backend.storageDirectory), graph.id);
    const actor = new Actor(createValhallaConfig(graphDirectory));
    const locations = [
      { lon: -2.78, lat: 47.65 },
      { lon: -2.74, lat: 47.665 },
    ];
    const { routes } = await actor.route({ locations, costing: 'auto', format: 'osrm' });
    const drivingSides = routes[0].legs[0].steps.map((step) => step.driving_side);
    expect(new Set(drivingSides)).toEqual(new Set(['right']));
  }, 120_000);
});
