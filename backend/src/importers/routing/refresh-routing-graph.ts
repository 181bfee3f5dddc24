import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { runTransaction } from '../../infrastructure/database/transaction';
import { OperatorError } from '../../infrastructure/operator-error';
import {
  getGraphsDirectory,
  getNetworksDirectory,
} from '../../modules/routing/routing-directories';
import { findRoutingGraph, replaceRoutingGraph } from '../../modules/routing/routing.service';
import type { ImportContext } from '../pipeline/import-context';
import { buildGraph, canRunValhalla } from './build-graph';
import { listNetworkSources } from './list-network-sources';

/** Increment it with Valhalla's version or the builder's settings: the next import then rebuilds. */
const GRAPH_VERSION = 3;

async function deleteOtherEntries(
  directory: string,
  keptNames: readonly (string | undefined)[],
): Promise<void> {
  if (!existsSync(directory)) return;
  for (const name of await readdir(directory)) {
    if (!keptNames.includes(name)) await rm(path.join(directory, name), { recursive: true });
  }
}

/**
 * Starts to build the graph of all imported extracts, which goes on during the later steps. It is
 * swapped in last. Servers may still be reading the previous graph, so the next import deletes it.
 */
export async function refreshRoutingGraph(context: ImportContext): Promise<void> {
  const { transaction, storageDirectory, force, reportProgress } = context;
  if (storageDirectory === undefined) return;
  const graphsDirectory = getGraphsDirectory(storageDirectory);
  const networksDirectory = getNetworksDirectory(storageDirectory);
  const sources = await listNetworkSources(context, networksDirectory);
  if (sources.length === 0) return;

  const networkNames = sources.map(({ networkPath }) => path.basename(networkPath));
  const served = await findRoutingGraph(transaction);
  await deleteOtherEntries(graphsDirectory, [served?.id]);
  await deleteOtherEntries(networksDirectory, [...networkNames, ...(served?.networkNames ?? [])]);
  const isCurrent =
    served?.version === GRAPH_VERSION &&
    served.networkNames.join() === networkNames.join() &&
    existsSync(path.join(graphsDirectory, served.id));
  if (isCurrent && !force) return;
  if (!(await canRunValhalla())) {
    reportProgress(`No routing graph: Valhalla cannot run on this ${process.platform} system`);
    return;
  }

  const graph = { id: randomUUID(), version: GRAPH_VERSION, networkNames };
  const graphDirectory = path.join(graphsDirectory, graph.id);
  const abortController = new AbortController();
  await mkdir(networksDirectory, { recursive: true });
  const build = buildGraph(sources, graphDirectory, abortController.signal);
  // `finish` rethrows a failure. Until then it must not count as an unhandled rejection.
  const buildEnd = build.catch(() => undefined);
  reportProgress('Building the routing graph');

  context.backgroundTasks.push({
    async finish(database) {
      const hasWays = await build.catch((cause: Error) => {
        throw new OperatorError(
          `The files are imported, but the routing graph was not built: ${cause.message}\n` +
            'Directions use the previous graph until an import builds it.',
          { cause },
        );
      });
      await runTransaction(database, (swap) =>
        replaceRoutingGraph(swap, hasWays ? graph : undefined),
      );
      reportProgress(
        hasWays ? 'Built the routing graph' : 'No routing graph: no extract has a road',
      );
    },
    async cancel() {
      abortController.abort();
      await buildEnd;
      await rm(graphDirectory, { recursive: true, force: true });
    },
  });
}
