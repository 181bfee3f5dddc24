import { type BoundingBox, computeBoundingBox } from '../geo/coordinates';
import { expandBoundingBox } from '../geo/expand-bounding-box';
import type { Track } from './track';

/** A box ends once its points span this much on either axis: about 3 km. */
const BOX_MAX_SPAN_DEG = 0.03;

/** Covers a track and `marginM` around it with small boxes, far less area than one on a long track. */
export function listTrackBoxes(track: Track, marginM: number): BoundingBox[] {
  const boxes: BoundingBox[] = [];
  for (const points of track) {
    let startIndex = 0;
    points.forEach((point, index) => {
      const start = points[startIndex] ?? point;
      const spanDeg = Math.max(Math.abs(point[0] - start[0]), Math.abs(point[1] - start[1]));
      if (spanDeg < BOX_MAX_SPAN_DEG && index < points.length - 1) return;
      boxes.push(
        expandBoundingBox(computeBoundingBox(points.slice(startIndex, index + 1)), marginM),
      );
      startIndex = index;
    });
  }
  return boxes;
}
