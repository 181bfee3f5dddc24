import { getClientKey } from '../../http/access';
import { sendRangedFile } from '../../http/ranged-file';
import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getArchive, getArchiveFile, requestArchive } from './archives.service';
import { createArchiveEstimator } from './estimate.service';

const ESTIMATE_RATE_LIMIT = { maxCount: 300, windowS: 3600 };
const BUILD_RATE_LIMIT = { maxCount: 60, windowS: 3600 };
const DOWNLOAD_RATE_LIMIT = { maxCount: 200, windowS: 3600 };

export const registerOfflineRoutes: RoutePlugin = async (server, dependencies) => {
  const { tileSource } = server;
  const estimateArchive = createArchiveEstimator(dependencies.database, tileSource);
  // An HTTP cache would keep serving content that has been hidden since.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });

  registerRoutes(server, 'offline', {
    estimateArchive: {
      summary: 'Estimate the size of the offline archive of a box',
      rateLimit: ESTIMATE_RATE_LIMIT,
      handler: ({ query }) => estimateArchive(query),
    },
    requestArchive: {
      summary: 'Request the offline archive of a box',
      description: 'Identical requests share one archive while its data is current.',
      rateLimit: BUILD_RATE_LIMIT,
      handler: (request) =>
        requestArchive(
          { ...dependencies, tileSource, estimateArchive },
          request.body,
          getClientKey(request),
        ),
    },
    getArchive: {
      summary: 'Get the status of an offline archive',
      description: 'A build pauses unless it is polled. After a 404, request it again.',
      handler: ({ params }) => getArchive(dependencies, params.id),
    },
    getArchiveFile: {
      summary: 'Download an offline archive as a ZIP file',
      description: 'Supports `Range` and `If-Range`.',
      rateLimit: DOWNLOAD_RATE_LIMIT,
      compress: false,
      handler: async ({ params }, reply) =>
        sendRangedFile(reply, await getArchiveFile(dependencies, params.id)),
    },
  });
};
