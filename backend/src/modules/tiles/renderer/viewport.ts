import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import { projectCoordinates } from '@vadrouille/domain/map/mercator';
import { TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import { getTileRangeBoundingBox, type TileRange } from '@vadrouille/domain/tiles/tile';

const WORLD_SIZE_M = 2 * Math.PI * 6_378_137;

/** The square that one render draws. Pixels are logical, and metres are those of Web Mercator. */
export interface Viewport {
  range: TileRange;
  zoom: number;
  sizePx: number;
  metersPerPixel: number;
  extent: readonly [minX: number, minY: number, maxX: number, maxY: number];
}

export function createViewport(range: TileRange): Viewport {
  const tileSizeM = WORLD_SIZE_M / 2 ** range.z;
  const getOffsetM = (index: number): number => index * tileSizeM - WORLD_SIZE_M / 2;
  return {
    range,
    zoom: range.z,
    sizePx: (range.maxX - range.minX + 1) * TILE_SIZE_PX,
    metersPerPixel: tileSizeM / TILE_SIZE_PX,
    extent: [
      getOffsetM(range.minX),
      -getOffsetM(range.maxY + 1),
      getOffsetM(range.maxX + 1),
      -getOffsetM(range.minY),
    ],
  };
}

/** Returns the box in degrees of a viewport widened by `marginPx`. */
export function getPaddedBoundingBox({ range }: Viewport, marginPx: number): BoundingBox {
  const margin = marginPx / TILE_SIZE_PX;
  return getTileRangeBoundingBox({
    z: range.z,
    minX: Math.max(range.minX - margin, 0),
    minY: range.minY - margin,
    maxX: Math.min(range.maxX + margin, 2 ** range.z - 1),
    maxY: range.maxY + margin,
  });
}

export function projectToMercator(position: Coordinates): [x: number, y: number] {
  const { x, y } = projectCoordinates(position);
  return [(x - 0.5) * WORLD_SIZE_M, (0.5 - y) * WORLD_SIZE_M];
}
