import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { createDataDirectory } from '../../../../test/factories/data-directory-factory';
import { encodeRoads, requestRoute } from '../../../../test/factories/road-factory';
import { GAZETTEER } from '../../../../test/import-fixture';
import {
  getGraphsDirectory,
  getNetworksDirectory,
  getRestrictedWaysPath,
} from '../../modules/routing/routing-directories';
import { importDataDirectory } from '../import-data-directory';
import { readOsmFile } from '../osm/pbf/read-osm-file';
import { mergeNetworks } from './merge-networks';

const WEST_ROAD = ['0,0 1000,0', 'secondary'];
const SHARED_ROAD = ['1000,0 1300,0 1600,0 2000,0', 'secondary'];
const EAST_ROAD = ['2000,0 3000,0', 'secondary'];
const WEST = { 'osm/west.osm.pbf': encodeRoads([WEST_ROAD, SHARED_ROAD]) };
const EAST = { 'osm/east.osm.pbf': encodeRoads([SHARED_ROAD, EAST_ROAD], { firstWayId: 2 }) };

async function startRoutingBackend() {
  const backend = await startTestBackend();
  return {
    ...backend,
    /** Deletes the files afterwards. */
    async importFiles(files) {
      const directory = await createDataDirectory({ ...GAZETTEER, ...files });
      await importDataDirectory({ ...backend, directories: [directory] });
      await rm(directory, { recursive: true });
    },
    async getRoute(from, to) {
      backend.clock.setNow(new Date(backend.clock.getNow().getTime() + 10_000));
      return (await requestRoute(backend.server, from, to)).json();
    },
  };
}

describe('the routing graph', () => {
  it('joins the extracts of all imports, and is kept when one fails', async () => {
    const { importFiles, getRoute, storageDirectory } = await startRoutingBackend();
    expect((await getRoute('0,0', '2000,0')).error.code).toBe('no_route');

    await importFiles(WEST);
    const westRoute = await getRoute('0,0', '2000,0');
    expect(westRoute.distanceM).toBe(2000);

    await expect(importFiles({ ...EAST, 'photos/credits.json': '{' })).rejects.toThrow(
      'credits.json',
    );
    expect((await getRoute('0,0', '3000,0')).destinationGapM).toBe(1000);
    expect(await readdir(getGraphsDirectory(storageDirectory))).toHaveLength(1);

    await importFiles(EAST);
    expect((await getRoute('0,0', '3000,0')).distanceM).toBe(3000);
    expect(await getRoute('0,0', '2000,0')).toEqual(westRoute);

    const networksDirectory = getNetworksDirectory(storageDirectory);
    const [networkName] = await readdir(networksDirectory);
    await writeFile(path.join(networksDirectory, networkName), 'corrupt');
    const north = {
      'osm/north.osm.pbf': encodeRoads([['0,0 0,900', 'tertiary']], { firstWayId: 9 }),
    };
    await expect(importFiles(north)).rejects.toThrow(networkName);
    expect((await getRoute('0,0', '3000,0')).distanceM).toBe(3000);
  }, 120_000);

  it('is rebuilt with its closures when version 1 built it, without its extract', async () => {
    const { importFiles, getRoute, storageDirectory, database } = await startRoutingBackend();
    await importFiles({ 'osm/west.osm.pbf': encodeRoads([[...WEST_ROAD, { tidal: 'yes' }]]) });
    const { id } = await database
      .updateTable('routingGraph')
      .set({ version: 1 })
      .returning('id')
      .executeTakeFirstOrThrow();
    await rm(getRestrictedWaysPath(path.join(getGraphsDirectory(storageDirectory), id)));
    expect((await getRoute('0,0', '1000,0')).warnings).toEqual([]);

    await importFiles({});
    expect((await getRoute('0,0', '1000,0')).warnings).toEqual(['tidal']);
  }, 120_000);

  it('gives 503 while it is missing or Valhalla cannot load, and then recovers', async () => {
    const backend = await startRoutingBackend();
    const directory = await createDataDirectory({ ...GAZETTEER, ...WEST });
    await importDataDirectory({ ...backend, directories: [directory] });
    await rm(path.join(backend.storageDirectory, 'routing'), { recursive: true });
    expect((await backend.getRoute('0,0', '2000,0')).error.code).toBe('routing_unavailable');

    await importDataDirectory({ ...backend, directories: [directory] });
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.stubEnv('NODE_OPTIONS', '--no-addons');
    expect((await backend.getRoute('0,0', '2000,0')).error.code).toBe('routing_unavailable');
    vi.unstubAllEnvs();
    expect((await backend.getRoute('0,0', '2000,0')).distanceM).toBe(2000);
  }, 120_000);
});

describe('mergeNetworks', () => {
  it.each([
    [['cut'], 2],
    [['cut', 'whole'], 4],
  ])('gives a way of the files %o %i nodes', async (fileNames, nodeCount) => {
    const directory = await createDataDirectory({
      cut: encodeRoads([SHARED_ROAD], { missingPoint: '1600,0' }),
      whole: encodeRoads([SHARED_ROAD]),
    });
    const outputPath = path.join(directory, 'merged');
    const files = fileNames.map((name) => ({
      networkPath: path.join(directory, name),
      idOffset: 0,
    }));
    await mergeNetworks(files, outputPath, directory);
    const nodeCounts = [];
    await readOsmFile(outputPath, { onWay: ({ nodeIds }) => nodeCounts.push(nodeIds.length) });
    expect(nodeCounts).toEqual([nodeCount]);
  });
});
