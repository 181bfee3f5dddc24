// A track of 250,000 points would block the event loop, so these functions yield between batches.
import { setImmediate } from 'node:timers/promises';

import {
  computePointDistanceM,
  type Track,
  type TrackPoint,
  type TrackSegment,
} from '@vadrouille/domain/trails/track';

const BATCH_POINT_COUNT = 5000;

type StepVisitor = (point: TrackPoint, stepM: number) => void;

/** Calls `visitStep` for each point after the first, with its distance from the previous one. */
async function visitSteps(points: TrackSegment, visitStep: StepVisitor): Promise<void> {
  for (let index = 1; index < points.length; index++) {
    if (index % BATCH_POINT_COUNT === 0) await setImmediate();
    visitStep(points[index]!, computePointDistanceM(points[index - 1]!, points[index]!));
  }
}

export async function computeLengthM(track: Track): Promise<number> {
  let lengthM = 0;
  for (const points of track) await visitSteps(points, (_point, stepM) => (lengthM += stepM));
  return lengthM;
}

/** Keeps the ends of each segment, and the points at least `spacingM` apart along it. */
export async function downsampleTrack(track: Track, spacingM: number): Promise<Track> {
  const sampledTrack: Track = [];
  for (const points of track) {
    const keptPoints = points.slice(0, 1);
    let gapM = 0;
    await visitSteps(points, (point, stepM) => {
      gapM += stepM;
      if (gapM < spacingM && point !== points.at(-1)) return;
      keptPoints.push(point);
      gapM = 0;
    });
    sampledTrack.push(keptPoints);
  }
  return sampledTrack;
}
