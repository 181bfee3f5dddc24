import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { idParamsSchema } from '@vadrouille/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { findPlacePreview, renderLinkPreview } from './link-preview.service';

/** Serves a place's screen with the tags that messaging apps read, since they run no script. */
export function registerLinkPreviewRoute(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  webDirectory: string,
): void {
  server.get(
    '/place/:id',
    { config: { access: 'visitor' }, schema: { hide: true } },
    async (request, reply) => {
      const placeId = idParamsSchema.safeParse(request.params).data?.id;
      const prefersEnglish = /^en\b/i.test(request.headers['accept-language'] ?? '');
      // The app must still open during a database outage.
      const preview =
        placeId &&
        (await findPlacePreview(dependencies, placeId, { prefersEnglish }).catch((error: unknown) =>
          request.log.error({ err: error }, 'Link preview failed'),
        ));
      if (!preview) return reply.sendFile('index.html');

      const pageHtml = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
      return reply
        .headers({ 'Cache-Control': 'no-cache', Vary: 'accept-language' })
        .type('text/html; charset=utf-8')
        .send(renderLinkPreview(pageHtml, preview));
    },
  );
}
