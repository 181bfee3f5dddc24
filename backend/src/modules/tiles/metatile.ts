import type { TileScale } from '@vadrouille/domain/tiles/limits';
import type { Tile, TileRange } from '@vadrouille/domain/tiles/tile';

/** Tiles per side of a metatile: the block that one render draws, with one set of queries. */
const METATILE_SIZE = 4;

export interface RenderRequest {
  range: TileRange;
  scale: TileScale;
}

/** Resolves to one PNG file per tile of the range, in the order of `listTiles`. */
export type RenderTiles = (request: RenderRequest) => Promise<Buffer[]>;

/** Splits `range` into parts that each lie within one metatile. */
export function splitByMetatile({
  z,
  minX,
  minY,
  maxX,
  maxY,
}: TileRange): { part: TileRange; metatileRange: TileRange }[] {
  const parts = [];
  for (let y = minY; y <= maxY; y += METATILE_SIZE - (y % METATILE_SIZE)) {
    for (let x = minX; x <= maxX; x += METATILE_SIZE - (x % METATILE_SIZE)) {
      const { range } = findMetatile({ z, x, y });
      const end = { maxX: Math.min(range.maxX, maxX), maxY: Math.min(range.maxY, maxY) };
      parts.push({ part: { z, minX: x, minY: y, ...end }, metatileRange: range });
    }
  }
  return parts;
}

/** Returns the metatile that contains `tile`, and the index of `tile` in it. */
export function findMetatile({ z, x, y }: Tile): { range: TileRange; tileIndex: number } {
  const minX = x - (x % METATILE_SIZE);
  const minY = y - (y % METATILE_SIZE);
  return {
    range: { z, minX, minY, maxX: minX + METATILE_SIZE - 1, maxY: minY + METATILE_SIZE - 1 },
    tileIndex: (y - minY) * METATILE_SIZE + x - minX,
  };
}
