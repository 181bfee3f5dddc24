import type { BoundingBox } from '../geo/coordinates';

export const MIN_TILE_ZOOM = 4;
export const MAX_TILE_ZOOM = 16;

/** Side of a tile in logical pixels. Its image is `scale` times as wide. */
export const TILE_SIZE_PX = 256;

export const TILE_SCALES = [1, 2] as const;
export type TileScale = (typeof TILE_SCALES)[number];

/** Metropolitan France and its surroundings: where the map is detailed, and a camera should stay. */
export const MAP_BBOX: BoundingBox = [-12, 36, 18, 56];
