import {
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { computeCircleBoundingBox } from '@vadrouille/domain/geo/circle';
import Flatbush from 'flatbush';

import type { CommuneOutline } from './geography-input';

const UNITS_PER_DEGREE = 1_000_000;
const VERTEX_BYTE_COUNT = 8;

export interface OutlineMatch {
  outline: CommuneOutline;
  /** 0 inside the outline. */
  distanceM: number;
}

/** Lists the outlines within `radiusM` of a position, nearest first. */
export type OutlineSearch = (position: Coordinates, radiusM: number) => OutlineMatch[];

/**
 * Packs rings as 32-bit integers: each has its vertex count, then its vertices. All of France then
 * takes 20 MB, and is searched without decoding.
 */
export function encodeRings(rings: readonly (readonly [lon: number, lat: number])[][]): Buffer {
  const buffer = Buffer.alloc(
    rings.reduce((total, ring) => total + 4 + ring.length * VERTEX_BYTE_COUNT, 0),
  );
  let offset = 0;
  for (const ring of rings) {
    offset = buffer.writeInt32LE(ring.length, offset);
    for (const vertex of ring) {
      offset = buffer.writeInt32LE(Math.round(vertex[0] * UNITS_PER_DEGREE), offset);
      offset = buffer.writeInt32LE(Math.round(vertex[1] * UNITS_PER_DEGREE), offset);
    }
  }
  return buffer;
}

/** Applies the even-odd rule on a plane that is centred on the position. */
function computeOutlineDistanceM(rings: Buffer, { lon, lat }: Coordinates): number {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const readX = (offset: number): number =>
    (rings.readInt32LE(offset) / UNITS_PER_DEGREE - lon) * lonScale;
  const readY = (offset: number): number => rings.readInt32LE(offset + 4) / UNITS_PER_DEGREE - lat;
  let isInside = false;
  let minSquaredDistance = Infinity;
  for (let offset = 0; offset < rings.length;) {
    const endOffset = offset + 4 + rings.readInt32LE(offset) * VERTEX_BYTE_COUNT;
    let startX = readX(endOffset - VERTEX_BYTE_COUNT);
    let startY = readY(endOffset - VERTEX_BYTE_COUNT);
    for (offset += 4; offset < endOffset; offset += VERTEX_BYTE_COUNT) {
      const endX = readX(offset);
      const endY = readY(offset);
      const deltaX = endX - startX;
      const deltaY = endY - startY;
      if (startY > 0 !== endY > 0 && startX - (startY / deltaY) * deltaX > 0) isInside = !isInside;
      const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2) || 0;
      const fraction = Math.max(0, Math.min(1, projection));
      const squaredDistance = (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
      minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
      startX = endX;
      startY = endY;
    }
  }
  return isInside ? 0 : Math.sqrt(minSquaredDistance) * METERS_PER_DEGREE;
}

export function createOutlineSearch(outlines: readonly CommuneOutline[]): OutlineSearch {
  if (outlines.length === 0) return () => [];
  const tree = new Flatbush(outlines.length);
  for (const { minLon, minLat, maxLon, maxLat } of outlines) {
    tree.add(minLon, minLat, maxLon, maxLat);
  }
  tree.finish();
  return (position, radiusM) =>
    tree
      .search(...computeCircleBoundingBox(position, radiusM))
      .map((index) => {
        const outline = outlines[index] as CommuneOutline;
        return { outline, distanceM: computeOutlineDistanceM(outline.rings, position) };
      })
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort(
        // After a commune splits, its older and larger outline may still be stored.
        (left, right) =>
          left.distanceM - right.distanceM ||
          left.outline.rings.length - right.outline.rings.length,
      );
}
