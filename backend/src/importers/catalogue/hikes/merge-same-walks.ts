import { groupBy } from '@vadrouille/domain/collections/group-by';
import {
  type BoundingBox,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { getCoordinates, sampleTrackPositions } from '@vadrouille/domain/trails/track';
import { greatest } from 'd3-array';
import Flatbush from 'flatbush';

import { type Cluster, compareCandidates } from '../merge/candidate';
import { selectTrackCandidate } from '../merge/match-tracks';
import type { TrackSummary } from '../source-record';
import { decodeHikeLine, type HikeLine } from './hike-line';

/** A line lies on another when at most 3 of its 20 probes are farther from it than the offset. */
const PROBE_COUNT = 20;
const MAX_MISSED_PROBE_COUNT = 3;
const PRECISE_MAX_OFFSET_M = 50;
const APPROXIMATE_MAX_OFFSET_M = 150;

/** A line that lies on another and has this share of its length is the same walk. */
const SAME_WALK_MIN_LENGTH_RATIO = 0.75;

/** An out-and-back line is twice as long as the one-way line of the same walk. */
const RETURN_MAX_LENGTH_RATIO = 2.4;

interface Walk {
  cluster: Cluster;
  track: TrackSummary;
  bbox: BoundingBox;
  probes: Coordinates[];
  /** The walks on whose line this one lies. */
  carriers: Walk[];
  /** The parent in the union-find forest. */
  parent?: Walk;
}

/** Only the vertices of a generalised line are on the path. */
function listProbes({ segments }: HikeLine, { isApproximate }: TrackSummary): Coordinates[] {
  if (!isApproximate) return sampleTrackPositions(segments, PROBE_COUNT);
  const points = segments.flatMap((segment) => segment.points);
  return Array.from({ length: PROBE_COUNT }, (_, index) =>
    getCoordinates(points[Math.floor(((index + 0.5) * points.length) / PROBE_COUNT)]!),
  );
}

function createWalk(cluster: Cluster): Walk | undefined {
  const candidate = cluster[0].record.category === 'trail' && selectTrackCandidate(cluster);
  const track = candidate && candidate.record.track;
  const line = track && decodeHikeLine(track);
  if (!line) return undefined;
  const bbox = expandBoundingBox(line.bbox, APPROXIMATE_MAX_OFFSET_M);
  return { cluster, track, bbox, probes: listProbes(line, track), carriers: [] };
}

function acceptsProbes({ probes }: Walk, isAccepted: (probe: Coordinates) => boolean): boolean {
  let missedCount = 0;
  return probes.every((probe) => isAccepted(probe) || ++missedCount <= MAX_MISSED_PROBE_COUNT);
}

function isInBoxOf(walk: Walk, { bbox }: Walk): boolean {
  return acceptsProbes(walk, (probe) => isInBoundingBox(probe, bbox));
}

/** Excludes, without decoding a line, the pairs that can be neither one walk nor a piece of it. */
function isComparable(walk: Walk, carrier: Walk): boolean {
  const lengthRatio = walk.track.lengthM / carrier.track.lengthM;
  if (lengthRatio > RETURN_MAX_LENGTH_RATIO || !isInBoxOf(walk, carrier)) return false;
  if (isPiece(walk, carrier)) return true;
  const hasSamePrecision = walk.track.isApproximate === carrier.track.isApproximate;
  return (
    lengthRatio >= 1 / RETURN_MAX_LENGTH_RATIO && (!hasSamePrecision || isInBoxOf(carrier, walk))
  );
}

function addCarriers(walks: readonly Walk[]): void {
  const index = new Flatbush(walks.length);
  for (const { bbox } of walks) index.add(...bbox);
  index.finish();
  for (const carrier of walks) {
    const { bbox, track } = carrier;
    const nearbyWalks = index
      .search(...bbox)
      .map((walkIndex) => walks[walkIndex]!)
      .filter((walk) => walk !== carrier && isComparable(walk, carrier));
    const segments = nearbyWalks.length > 0 && decodeHikeLine(track)?.segments;
    if (!segments) continue;
    const maxOffsetM = track.isApproximate ? APPROXIMATE_MAX_OFFSET_M : PRECISE_MAX_OFFSET_M;
    for (const walk of nearbyWalks) {
      if (acceptsProbes(walk, (probe) => locateOnTrack(segments, probe).offsetM <= maxOffsetM)) {
        walk.carriers.push(carrier);
      }
    }
  }
}

function isSameWalk(walk: Walk, carrier: Walk): boolean {
  if (walk.track.isApproximate === carrier.track.isApproximate) {
    return carrier.carriers.includes(walk);
  }
  const lengthsM = [walk.track.lengthM, carrier.track.lengthM];
  const lengthRatio = Math.min(...lengthsM) / Math.max(...lengthsM);
  return lengthRatio >= SAME_WALK_MIN_LENGTH_RATIO || carrier.carriers.includes(walk);
}

/** A piece has the name or the OSM id of its walk. A precise piece never joins a coarse line. */
function isPiece({ cluster, track }: Walk, carrier: Walk): boolean {
  if (track.lengthM >= carrier.track.lengthM) return false;
  if (!track.isApproximate && (track.isLoop || carrier.track.isApproximate)) return false;
  return cluster.some(({ name, record: { osm } }) =>
    carrier.cluster.some(
      (other) => other.name.normalized === name.normalized || (osm && other.record.osm === osm),
    ),
  );
}

function findRoot(walk: Walk): Walk {
  return walk.parent ? findRoot(walk.parent) : walk;
}

function joinWalks(walk: Walk, other: Walk): void {
  const [root, otherRoot] = [findRoot(walk), findRoot(other)];
  if (root !== otherRoot) root.parent = otherRoot;
}

/** Merges the clusters whose lines are one walk, whatever their names, directions and starts. */
export function mergeSameWalks(clusters: readonly Cluster[]): Cluster[] {
  const walks = clusters.flatMap((cluster) => createWalk(cluster) ?? []);
  if (walks.length === 0) return [...clusters];
  addCarriers(walks);
  for (const walk of walks) {
    const sameWalks = walk.carriers.filter((carrier) => isSameWalk(walk, carrier));
    // A coarse line may resemble two distinct precise ones, and must not join them.
    const targets = walk.track.isApproximate
      ? [greatest(sameWalks, ({ track }) => -Math.abs(track.lengthM - walk.track.lengthM))]
      : sameWalks.filter(({ track }) => !track.isApproximate);
    const pieceCarrier = walk.carriers.find((carrier) => isPiece(walk, carrier));
    for (const target of targets[0] ? targets : [pieceCarrier]) {
      if (target) joinWalks(walk, target);
    }
  }
  const walkClusters = new Set(walks.map(({ cluster }) => cluster));
  const mergedClusters = [...groupBy(walks, findRoot).values()].map(
    (group) => group.flatMap(({ cluster }) => cluster).sort(compareCandidates) as Cluster,
  );
  return [...clusters.filter((cluster) => !walkClusters.has(cluster)), ...mergedClusters];
}
