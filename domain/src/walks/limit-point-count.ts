import { downsampleItems } from '../collections/downsample-items';
import type { Track } from '../trails/track';
import { WALK_MAX_POINT_COUNT } from './limits';

export function countPoints(track: Track): number {
  return track.reduce((sum, { length }) => sum + length, 0);
}

/** Downsamples evenly to `WALK_MAX_POINT_COUNT`, and keeps both ends of each segment. */
export function limitPointCount(track: Track): Track {
  const pointCount = countPoints(track);
  if (pointCount <= WALK_MAX_POINT_COUNT) return track;
  const stride = Math.ceil(pointCount / Math.max(1, WALK_MAX_POINT_COUNT - 2 * track.length));
  return track.map((points) => downsampleItems(points, stride));
}
