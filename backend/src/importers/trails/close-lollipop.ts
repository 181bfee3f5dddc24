import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { findIndexAtDistance } from '@vadrouille/domain/trails/series';
import {
  getCoordinates,
  getLengthM,
  measureTrack,
  type TrackSegment,
} from '@vadrouille/domain/trails/track';
import { isLoopTrack } from '@vadrouille/domain/trails/track-shape';

import type { AttributedTrack } from '../../geography/track-codec';

/** An end within this distance of the line's other half is the junction of its stem and its loop. */
const JUNCTION_MAX_OFFSET_M = 20;

/** Returns `points` followed by the way back along the stem, if they end at its junction. */
function appendStem(points: TrackSegment): TrackSegment | undefined {
  const segments = measureTrack([points]);
  const { distancesM } = segments[0]!;
  const halfIndex = findIndexAtDistance(distancesM, getLengthM(segments) / 2);
  const firstHalf = { points: points.slice(0, halfIndex + 1), distancesM };
  const { distanceM, offsetM } = locateOnTrack([firstHalf], getCoordinates(points.at(-1)!));
  if (offsetM > JUNCTION_MAX_OFFSET_M) return undefined;
  return [...points, ...points.slice(0, findIndexAtDistance(distancesM, distanceM) + 1).reverse()];
}

/**
 * Completes a declared loop whose line draws only once the stem that leads to it. A closed walk
 * climbs as much as it descends, so the larger published figure is then a lower bound of both.
 */
export function closeLollipop(source: AttributedTrack): AttributedTrack {
  const { track, published, isDeclaredLoop } = source;
  const [points] = track;
  if (!isDeclaredLoop || !points || track.length > 1 || isLoopTrack(measureTrack(track))) {
    return source;
  }
  const closedPoints = appendStem(points) ?? appendStem(points.toReversed())?.reverse();
  if (!closedPoints) return source;
  if (published?.gainM === undefined) return { ...source, track: [closedPoints] };
  const changeM = Math.max(published.gainM, published.lossM ?? 0);
  return {
    ...source,
    track: [closedPoints],
    published: { ...published, gainM: changeM, lossM: changeM },
  };
}
