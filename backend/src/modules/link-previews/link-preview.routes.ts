import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AREA_ENDPOINTS } from '@vadrouille/domain/api/areas';
import { idParamsSchema } from '@vadrouille/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { NotFoundError } from '../../http/http-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getAreaGuide, getTownGuide } from '../areas/areas.service';
import {
  createAreaPreview,
  findPlacePreview,
  type LinkPreview,
  renderLinkPreview,
} from './link-preview.service';

/** Serves the shared screens with the tags that messaging apps read, since they run no script. */
export function registerLinkPreviewRoute(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  webDirectory: string,
): void {
  function serveScreen(
    url: string,
    paramsSchema: z.ZodType<{ id: string }>,
    findPreview: (
      id: string,
      options: { prefersEnglish: boolean },
    ) => Promise<LinkPreview | undefined>,
  ): void {
    const routeOptions = { config: { access: 'visitor' }, schema: { hide: true } } as const;
    server.get(url, routeOptions, async (request, reply) => {
      const id = paramsSchema.safeParse(request.params).data?.id;
      const prefersEnglish = /^en\b/i.test(request.headers['accept-language'] ?? '');
      // The app must still open during a database outage.
      const preview =
        id &&
        (await findPreview(id, { prefersEnglish }).catch((error: unknown) => {
          if (error instanceof NotFoundError) return;
          request.log.error({ err: error }, 'Link preview failed');
        }));
      if (!preview) return reply.sendFile('index.html');

      const pageHtml = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
      return reply
        .headers({ 'Cache-Control': 'no-cache', Vary: 'accept-language' })
        .type('text/html; charset=utf-8')
        .send(renderLinkPreview(pageHtml, preview));
    });
  }

  serveScreen('/place/:id', idParamsSchema, (id, options) =>
    findPlacePreview(dependencies, id, options),
  );
  serveScreen('/area/:id', AREA_ENDPOINTS.getAreaGuide.params, async (id, options) =>
    createAreaPreview(dependencies, await getAreaGuide(dependencies, id), options),
  );
  serveScreen('/town/:id', AREA_ENDPOINTS.getTownGuide.params, async (id, options) =>
    createAreaPreview(dependencies, await getTownGuide(dependencies, id), options),
  );
}
