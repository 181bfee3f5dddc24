import { convertToDarkTile, DARK_PALETTE_VERSION } from '@vadrouille/domain/map/dark-tile';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { RoutePlugin, ServerDependencies } from '../../server-dependencies';
import { createTileSource, type TileSource } from './tile-source';

declare module 'fastify' {
  interface FastifyInstance {
    tileSource: TileSource;
  }
}

const TILE_CACHE_CONTROL = 'public, max-age=3600, stale-while-revalidate=604800';

const TILE_ROUTES = [
  { url: '/tiles/:z/:x/:y.png', scale: 1 },
  { url: '/tiles/2x/:z/:x/:y.png', scale: 2 },
] as const;

const indexSchema = z.string().regex(/^\d+$/).transform(Number);
const tileParamsSchema = z
  .object({
    z: indexSchema.pipe(z.int().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM)),
    x: indexSchema,
    y: indexSchema,
  })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'must be less than 2^z' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'must be less than 2^z' });
const tileQuerySchema = z.object({ scheme: z.enum(['light', 'dark']).default('light') });

/** Gives every route plugin the same cache and render processes, as `server.tileSource`. */
export function registerTileSource(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  const tileSource = createTileSource(dependencies);
  server.decorate('tileSource', tileSource);
  server.addHook('onClose', () => tileSource.close());
  if (dependencies.shouldWarmTiles) {
    server.addHook('onListen', async () => void tileSource.warmCache());
  }
}

export const registerTileRoutes: RoutePlugin = async (server) => {
  const { tileSource } = server;
  for (const { url, scale } of TILE_ROUTES) {
    server.get(
      url,
      {
        config: { access: 'visitor', isIoBound: true },
        schema: {
          summary: `Get a map tile as a PNG file of ${TILE_SIZE_PX * scale} pixels`,
          tags: ['tiles'],
          params: tileParamsSchema,
          querystring: tileQuerySchema,
        },
      },
      async (request, reply) => {
        const isDark = request.query.scheme === 'dark';
        const paletteSuffix = isDark ? `.dark${DARK_PALETTE_VERSION}` : '';
        const etag = `"${await tileSource.getVersion()}${paletteSuffix}"`;
        const headers = { ETag: etag, 'Cache-Control': TILE_CACHE_CONTROL };
        if (request.headers['if-none-match']?.includes(etag)) {
          return reply.status(304).headers(headers).send();
        }
        const tile = await tileSource.getTile(request.params, scale);
        const content = isDark ? convertToDarkTile(tile) : tile;
        return reply.type('image/png').headers(headers).send(content);
      },
    );
  }
};
