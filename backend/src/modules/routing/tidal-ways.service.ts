import { join } from 'node:path';

import { LRUCache } from 'lru-cache';

import { readOptionalFile } from '../../infrastructure/files';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { RestrictedWay } from './closures/access-rules';
import { getGraphsDirectory, getRestrictedWaysPath } from './routing-directories';
import { findRoutingGraph } from './routing.repository';

type Line = RestrictedWay['positions'];

/** By path. The files of a graph never change. */
const tidalWayCache = new LRUCache<string, Line[]>({
  max: 2,
  async fetchMethod(filePath): Promise<Line[]> {
    const ways = JSON.parse(
      (await readOptionalFile(filePath))?.toString() ?? '[]',
    ) as RestrictedWay[];
    return ways.filter(({ isTidal }) => isTidal).map(({ positions }) => positions);
  },
});

/** Lists the imported roads and paths that the sea covers. */
export async function listTidalWays({
  database,
  storageDirectory,
}: Pick<ServerDependencies, 'database' | 'storageDirectory'>): Promise<Line[]> {
  const graph = await findRoutingGraph(database);
  if (!graph) return [];
  const graphDirectory = join(getGraphsDirectory(storageDirectory), graph.id);
  return (await tidalWayCache.fetch(getRestrictedWaysPath(graphDirectory))) ?? [];
}
