import { convertToDarkTile, DARK_PALETTE_VERSION } from '@vadrouille/domain/map/dark-tile';
import { TILE_SIZE_PX, type TileScale } from '@vadrouille/domain/tiles/limits';
import type { FastifyInstance } from 'fastify';

import { registerRoutes, type Route, type RoutePlugin } from '../../http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createTileSource, type TileSource } from './tile-source';

declare module 'fastify' {
  interface FastifyInstance {
    tileSource: TileSource;
  }
}

const TILE_CACHE_CONTROL = 'public, max-age=3600, stale-while-revalidate=604800';

/** Shares one cache and render pool among all route plugins, as `server.tileSource`. */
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

function createTileRoute(tileSource: TileSource, scale: TileScale): Route<'getTile'> {
  return {
    summary: `Get a map tile as a PNG file of ${TILE_SIZE_PX * scale} pixels`,
    ioBoundCostMs: 1,
    handler: async (request, reply) => {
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
  };
}

export const registerTileRoutes: RoutePlugin = async (server) => {
  registerRoutes(server, 'tiles', {
    getTile: createTileRoute(server.tileSource, 1),
    getRetinaTile: createTileRoute(server.tileSource, 2),
  });
};
