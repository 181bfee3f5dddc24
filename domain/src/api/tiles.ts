import { z } from 'zod';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type TileScale } from '../tiles/limits';
import { defineEndpoints } from './endpoint';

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
const TILE_FIELDS = {
  access: 'visitor',
  params: tileParamsSchema,
  query: tileQuerySchema,
} as const;

export const TILE_ENDPOINTS = defineEndpoints({
  getTile: { route: 'GET /tiles/:z/:x/:y.png', ...TILE_FIELDS },
  getRetinaTile: { route: 'GET /tiles/2x/:z/:x/:y.png', ...TILE_FIELDS },
});

/** Returns the API path of tiles, with the placeholders that map libraries fill. */
export function getTilePathTemplate(scale: TileScale): string {
  const { path } = scale === 1 ? TILE_ENDPOINTS.getTile : TILE_ENDPOINTS.getRetinaTile;
  return path.replace(/:(\w)/g, '{$1}');
}
