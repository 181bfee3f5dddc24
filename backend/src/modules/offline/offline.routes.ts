import { boundingBoxQuerySchema } from '@vadrouille/domain/geo/geo-query';
import {
  archiveEstimateSchema,
  archiveRequestSchema,
  archiveSchema,
  regionBoundingBoxSchema,
  tileScaleSchema,
} from '@vadrouille/domain/offline/archive';
import { z } from 'zod';

import { getClientKey } from '../../http/access';
import { sendRangedFile } from '../../http/ranged-file';
import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { getArchive, getArchiveFile, requestArchive } from './archives.service';
import { createArchiveEstimator } from './estimate.service';

const ESTIMATE_RATE_LIMIT = { maxCount: 300, windowS: 3600 };
const BUILD_RATE_LIMIT = { maxCount: 60, windowS: 3600 };
const DOWNLOAD_RATE_LIMIT = { maxCount: 200, windowS: 3600 };

const estimateQuerySchema = z.object({
  bbox: boundingBoxQuerySchema
    .pipe(regionBoundingBoxSchema)
    .describe('`minLon,minLat,maxLon,maxLat`.'),
  scale: z.coerce.number().pipe(tileScaleSchema),
});

export const registerOfflineRoutes: RoutePlugin = async (server, dependencies) => {
  const { tileSource } = server;
  const estimateArchive = createArchiveEstimator(dependencies.database, tileSource);
  // An HTTP cache would keep serving content that has been hidden since.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });

  server.get(
    '/offline/estimate',
    {
      config: { access: 'visitor', rateLimit: ESTIMATE_RATE_LIMIT },
      schema: {
        summary: 'Estimate the size of the offline archive of a box',
        tags: ['offline'],
        querystring: estimateQuerySchema,
        response: { 200: archiveEstimateSchema },
      },
    },
    (request) => estimateArchive(request.query),
  );

  server.post(
    '/offline/archives',
    {
      config: { access: 'visitor', rateLimit: BUILD_RATE_LIMIT },
      schema: {
        summary: 'Request the offline archive of a box',
        description: 'Identical requests share one archive while its data is current.',
        tags: ['offline'],
        body: archiveRequestSchema,
        response: { 200: archiveSchema },
      },
    },
    (request) =>
      requestArchive(
        { ...dependencies, tileSource, estimateArchive },
        request.body,
        getClientKey(request),
      ),
  );

  server.get(
    '/offline/archives/:id',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get the status of an offline archive',
        description: 'A build pauses unless it is polled. After a 404, request it again.',
        tags: ['offline'],
        params: idParamsSchema,
        response: { 200: archiveSchema },
      },
    },
    (request) => getArchive(dependencies, request.params.id),
  );

  server.get(
    '/offline/archives/:id/file',
    {
      config: { access: 'visitor', rateLimit: DOWNLOAD_RATE_LIMIT },
      compress: false,
      schema: {
        summary: 'Download an offline archive as a ZIP file',
        description: 'Supports `Range` and `If-Range`.',
        tags: ['offline'],
        params: idParamsSchema,
      },
    },
    async (request, reply) =>
      sendRangedFile(reply, await getArchiveFile(dependencies, request.params.id)),
  );
};
