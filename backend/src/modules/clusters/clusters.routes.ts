import { CLUSTER_MAX_COUNT } from '@vadrouille/domain/map/clusters';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { listClusters } from './clusters.service';
import { PointSetCache } from './point-set-cache';

export const registerClusterRoutes: RoutePlugin = async (server, dependencies) => {
  const cache = new PointSetCache(dependencies);
  const abortController = new AbortController();
  let refreshLoop: Promise<void> | undefined;
  server.addHook('onListen', async () => {
    refreshLoop ??= cache.refreshPeriodically(abortController.signal);
  });
  server.addHook('onClose', async () => {
    abortController.abort();
    await refreshLoop;
    await cache.waitForLoads();
  });

  registerRoutes(server, 'map', {
    listClusters: {
      summary: 'Group the published places of a map view',
      description: `Each place that \`GET /places\` lists for the same filters is in exactly one of at most ${CLUSTER_MAX_COUNT} clusters.`,
      handler: ({ query }) => listClusters(dependencies.database, cache, query),
    },
  });
};
