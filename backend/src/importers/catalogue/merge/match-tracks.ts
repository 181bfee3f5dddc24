import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { greatest, max } from 'd3-array';

import { TRACK_FRAGMENT_MAX_LENGTH_M } from '../../../modules/trails/gpx/group-gpx-tracks';
import type { Candidate, Cluster } from './candidate';

/** Metres between the centres of two tracks of one trail. A loop can start anywhere. */
const TRACK_CENTER_MAX_DISTANCE_M = 1000;

/** A further limit on that distance for two precise tracks, as a share of their length. */
const PRECISE_TRACK_CENTER_MAX_SHARE = 0.04;

/** Length of the shorter of two tracks of one trail, as a share of the longer. */
const TRACK_MIN_LENGTH_RATIO = 0.8;

/** A track that is a smaller share of the longest of its trail is only a part of it. */
const WHOLE_TRACK_MIN_LENGTH_RATIO = 0.5;

/** Among the tracks of this share of the longest, the one with the best elevation data is used. */
const BEST_TRACK_MIN_LENGTH_RATIO = 0.85;

/** Tests whether both records have a track, and these cannot be of one trail. */
export function haveDistinctTracks(left: Candidate, right: Candidate): boolean {
  const [leftTrack, rightTrack] = [left.record.track, right.record.track];
  if (!leftTrack || !rightTrack) return false;
  // Simplified sources cut one route into several lines.
  if (leftTrack.isApproximate && rightTrack.isApproximate && !left.name.isGeneric) return false;
  const [shorter, longer] =
    leftTrack.lengthM < rightTrack.lengthM ? [leftTrack, rightTrack] : [rightTrack, leftTrack];
  if (shorter.lengthM < TRACK_FRAGMENT_MAX_LENGTH_M && !shorter.isLoop) return false;
  const centerDistanceM = computeDistanceM(shorter.center, longer.center);
  const arePrecise = !shorter.isApproximate && !longer.isApproximate;
  return (
    shorter.lengthM < longer.lengthM * TRACK_MIN_LENGTH_RATIO ||
    centerDistanceM > TRACK_CENTER_MAX_DISTANCE_M ||
    (arePrecise && centerDistanceM > longer.lengthM * PRECISE_TRACK_CENTER_MAX_SHARE)
  );
}

function filterByLength(candidates: readonly Candidate[], minRatio: number): Candidate[] {
  const maxLengthM = max(candidates, ({ record }) => record.track?.lengthM) ?? 0;
  return candidates.filter(
    ({ record: { track } }) => track && track.lengthM >= maxLengthM * minRatio,
  );
}

/** Lists the records whose track is the whole trail, and not a piece of it. */
export function listWholeCandidates(cluster: Cluster): Candidate[] {
  return filterByLength(cluster, WHOLE_TRACK_MIN_LENGTH_RATIO);
}

/** A track's own elevations give a profile, and a published D+ gives at least the figures. */
function scoreTrackData({ record: { track, elevationM } }: Candidate): number {
  return (
    4 * Number(elevationM !== undefined) +
    2 * Number(track?.hasPublishedGain ?? false) +
    Number(track?.isLoop ?? false)
  );
}

/** Returns the record whose track the place gets: a whole one, and precise if possible. */
export function selectTrackCandidate(cluster: Cluster): Candidate | undefined {
  if (cluster.length === 1) return cluster[0].record.track && cluster[0];
  const wholeCandidates = listWholeCandidates(cluster);
  const preciseCandidates = wholeCandidates.filter(({ record }) => !record.track?.isApproximate);
  const candidates = preciseCandidates.length > 0 ? preciseCandidates : wholeCandidates;
  return greatest(filterByLength(candidates, BEST_TRACK_MIN_LENGTH_RATIO), scoreTrackData);
}

/** A trailhead or an article that two trails share must not join them. */
export function areDistinctTrails(left: Cluster, right: Cluster): boolean {
  if (left[0].record.category !== 'trail') return false;
  const [leftCandidate, rightCandidate] = [selectTrackCandidate(left), selectTrackCandidate(right)];
  return !!leftCandidate && !!rightCandidate && haveDistinctTracks(leftCandidate, rightCandidate);
}
