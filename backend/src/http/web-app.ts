import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { createBundleCompressor } from './compressed-bundles';
import { HttpError } from './http-error';

/** The route that @fastify/static registers. */
const STATIC_ROUTE_URL = '/*';

/** Expo puts a content hash in the name of every bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function isPageRequest({ method, headers }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && Boolean(headers.accept?.includes('text/html'));
}

/**
 * Serves the web build in `webDirectory`, if any, and handles requests that match no route.
 * The app is a single page, so a browser that asks for any screen's path gets `index.html`.
 */
export async function registerWebApp(
  server: FastifyInstance,
  webDirectory?: string,
): Promise<void> {
  if (webDirectory) {
    const compressBundle = createBundleCompressor();
    server.addHook('onRoute', (route) => {
      if (route.url !== STATIC_ROUTE_URL) return;
      route.config = { ...route.config, ioBoundCostMs: 3 };
      route.onSend = [compressBundle, route.onSend ?? []].flat();
    });
    await server.register(fastifyStatic, {
      root: webDirectory,
      cacheControl: false,
      setHeaders: (response, filePath) => {
        const isImmutable = HASHED_FILE_PATTERN.test(filePath);
        response.setHeader(
          'Cache-Control',
          isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  server.setNotFoundHandler((request, reply) => {
    if (webDirectory && isPageRequest(request)) return reply.sendFile('index.html');
    throw new HttpError(404, 'not_found', `No route matches this ${request.method} request`);
  });
}
