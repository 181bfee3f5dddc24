import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { ROUTING_BBOX } from '@vadrouille/domain/routing/limits';

import { forkEntryPoint } from '../../infrastructure/child-processes';
import { ImportError } from '../../infrastructure/import-error';
import { createValhallaConfig } from '../../modules/routing/engine/valhalla-config';
import { encodeOsmPbf } from '../osm/pbf/encode-osm-pbf';
import type { NetworkJob, NetworkSource } from './prepare-network.main';

/** Each thread adds its own tile cache to the builder's memory. */
const MAX_THREAD_COUNT = 4;
const MAX_ERROR_OUTPUT_LENGTH = 2000;

/** The package's own command line wrapper hides the signal that ends a program. */
function getProgramPath(programName: string): string {
  const indexPath = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return path.join(path.dirname(indexPath), process.platform, process.arch, programName);
}

/** Settles only once `child` has ended, even after an abort, so its files can then be deleted. */
function waitForSuccess(child: ChildProcess, programName: string): Promise<void> {
  let errorOutput = '';
  const appendOutput = (chunk: Buffer | Error): void => {
    errorOutput = (errorOutput + chunk.toString()).slice(-MAX_ERROR_OUTPUT_LENGTH);
  };
  child.on('error', appendOutput).stderr?.on('data', appendOutput);
  return new Promise((resolve, reject) => {
    child.on('close', (code, signal) => {
      const message = `routing graph: ${programName} exited (${signal ?? code}) ${errorOutput}`;
      if (code === 0) resolve();
      else reject(new ImportError(message.trim()));
    });
  });
}

function runProgram(name: string, programArguments: string[], signal?: AbortSignal): Promise<void> {
  return waitForSuccess(
    spawn(getProgramPath(name), programArguments, { stdio: ['ignore', 'ignore', 'pipe'], signal }),
    name,
  );
}

export function canRunValhalla(): Promise<boolean> {
  return runProgram('valhalla_build_tiles', ['--version']).then(
    () => true,
    () => false,
  );
}

/**
 * Outside any country, Valhalla drives on the left. This rectangle gives the whole map France's
 * rules. Valhalla skips a country named "France", whose relation includes the overseas regions.
 */
function encodeCountry(): Buffer {
  const [minLon, minLat, maxLon, maxLat] = ROUTING_BBOX;
  const corners = [
    { lon: minLon, lat: minLat },
    { lon: maxLon, lat: minLat },
    { lon: maxLon, lat: maxLat },
    { lon: minLon, lat: maxLat },
  ];
  const tags = {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
    'ISO3166-1': 'FR',
    name: 'Routing area',
  };
  return encodeOsmPbf({
    nodes: corners.map((corner, index) => ({ id: index + 1, ...corner })),
    ways: [{ id: 1, nodeIds: [1, 2, 3, 4, 1] }],
    relations: [{ id: 1, tags, members: [{ type: 'way', id: 1, role: 'outer' }] }],
  });
}

function prepareNetwork(job: NetworkJob, signal: AbortSignal): Promise<void> {
  const bundleName = 'prepare-network';
  const child = forkEntryPoint(
    { bundleName, sourceUrl: new URL('prepare-network.main.ts', import.meta.url) },
    { stdio: ['ignore', 'ignore', 'pipe', 'ipc'], signal },
  );
  child.send(job);
  return waitForSuccess(child, bundleName);
}

/** Builds a graph in child processes. Resolves to false when `sources` contain no way. */
export async function buildGraph(
  sources: readonly NetworkSource[],
  graphDirectory: string,
  signal: AbortSignal,
): Promise<boolean> {
  const inputDirectory = path.join(graphDirectory, 'input');
  const networkPath = path.join(inputDirectory, 'network.osm.pbf');
  const countryPath = path.join(inputDirectory, 'country.osm.pbf');
  const configPath = path.join(inputDirectory, 'valhalla.json');
  const config = createValhallaConfig(graphDirectory, {
    admin: path.join(inputDirectory, 'admin.sqlite'),
    concurrency: Math.min(availableParallelism(), MAX_THREAD_COUNT),
  });
  await mkdir(inputDirectory, { recursive: true });
  await writeFile(configPath, JSON.stringify({ ...config, logging: { type: 'std_err' } }));
  await writeFile(countryPath, encodeCountry());

  const results = await Promise.allSettled([
    prepareNetwork({ sources, outputPath: networkPath, graphDirectory }, signal),
    runProgram('valhalla_build_admins', ['--config', configPath, countryPath], signal),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  if (!existsSync(networkPath)) return false;
  await runProgram('valhalla_build_tiles', ['--config', configPath, networkPath], signal);
  await rm(inputDirectory, { recursive: true });
  return true;
}
