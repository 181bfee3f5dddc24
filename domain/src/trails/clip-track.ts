import type { BoundingBox } from '../geo/coordinates';
import type { Track, TrackPoint, TrackSegment } from './track';

function overlapsBox(from: TrackPoint, to: TrackPoint, bbox: BoundingBox): boolean {
  return (
    Math.max(from[0], to[0]) >= bbox[0] &&
    Math.max(from[1], to[1]) >= bbox[1] &&
    Math.min(from[0], to[0]) <= bbox[2] &&
    Math.min(from[1], to[1]) <= bbox[3]
  );
}

/** Keeps the runs of edges whose own box overlaps `bbox`. An edge is never cut. */
export function clipTrack(track: Track, bbox: BoundingBox): Track {
  const runs: Track = [];
  for (const points of track) {
    let run: TrackSegment | undefined;
    points.forEach((point, index) => {
      const previous = points[index - 1];
      if (!previous || !overlapsBox(previous, point, bbox)) run = undefined;
      else if (run) run.push(point);
      else runs.push((run = [previous, point]));
    });
  }
  return runs;
}
