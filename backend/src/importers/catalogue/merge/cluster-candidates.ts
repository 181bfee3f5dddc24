import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';

import { createPointIndex, type PointIndex } from '../../../geography/point-index';
import { groupBy } from '../group-by';
import { type Candidate, type Cluster, compareCandidates } from './candidate';
import { getMergeRadiusM, matchCandidates } from './match-candidates';

/** Metres. Records that share an identifier but lie farther apart hold a wrong identifier. */
const IDENTIFIER_MAX_DISTANCE_M = 50_000;

/** A record may lie this many merge radii from the first record of its cluster. Stops chains. */
const CLUSTER_MAX_RADII = 2;

function listIdentifiers({ record }: Candidate): string[] {
  const article =
    record.wikipedia && `${record.category} ${record.wikipedia.replaceAll('%27', "'")}`;
  return [record.wikidata, record.osm, article].filter((identifier) => identifier !== undefined);
}

function findWikidataId(cluster: Cluster): string | undefined {
  return cluster.find(({ record }) => record.wikidata)?.record.wikidata;
}

function areDistinctItems(left: Cluster, right: Cluster): boolean {
  const [leftId, rightId] = [findWikidataId(left), findWikidataId(right)];
  return leftId !== undefined && rightId !== undefined && leftId !== rightId;
}

function canShareIdentifier(left: Cluster, right: Cluster): boolean {
  return (
    (left[0].record.category === 'trail') === (right[0].record.category === 'trail') &&
    !areDistinctItems(left, right) &&
    computeDistanceM(left[0], right[0]) <= IDENTIFIER_MAX_DISTANCE_M
  );
}

/** Groups records by id, Wikidata id, OSM id and Wikipedia article. */
function groupByIdentifier(candidates: readonly Candidate[]): Cluster[] {
  const groups: Cluster[] = [];
  const groupsByIdentifier = new Map<string, Cluster>();
  for (const rows of groupBy(candidates, ({ record }) => record.id).values()) {
    const identifiers = rows.flatMap(listIdentifiers);
    const group = identifiers
      .map((identifier) => groupsByIdentifier.get(identifier))
      .find((other) => other && canShareIdentifier(other, rows));
    if (group) group.push(...rows);
    else groups.push(rows);
    for (const identifier of identifiers) {
      if (!groupsByIdentifier.has(identifier)) groupsByIdentifier.set(identifier, group ?? rows);
    }
  }
  return groups;
}

/** Returns the nearest cluster with an equal name, or else the nearest with a partial match. */
function findMatchingCluster(
  group: Cluster,
  index: PointIndex<Candidate>,
  clustersByMember: ReadonlyMap<Candidate, Cluster>,
): Cluster | undefined {
  let partialMatch: Cluster | undefined;
  for (const member of group) {
    const radiusM = getMergeRadiusM(member);
    for (const { point: neighbor, distanceM } of index.findWithin(member, radiusM)) {
      const cluster = clustersByMember.get(neighbor);
      const match = cluster && matchCandidates(member, neighbor, distanceM);
      if (!match || computeDistanceM(member, cluster[0]) > radiusM * CLUSTER_MAX_RADII) continue;
      if (areDistinctItems(group, cluster)) {
        // Wikidata has duplicate items: only their own names can show it.
        if (match === 'equal' && member === group[0] && neighbor === cluster[0]) return cluster;
      } else if (match === 'equal') {
        return cluster;
      } else if (neighbor === cluster[0] || !neighbor.name.isGeneric) {
        // A generic member would otherwise attract every neighbour of its kind.
        partialMatch ??= cluster;
      }
    }
  }
  return partialMatch;
}

/**
 * Partitions `candidates`, given most trusted first, into one cluster per feature. A group of
 * records joins at most one earlier cluster, and two clusters never fuse.
 */
export function clusterCandidates(candidates: readonly Candidate[]): Cluster[] {
  const index = createPointIndex(candidates);
  const clusters: Cluster[] = [];
  const clustersByMember = new Map<Candidate, Cluster>();
  for (const group of groupByIdentifier(candidates)) {
    const cluster = findMatchingCluster(group, index, clustersByMember);
    if (cluster) cluster.push(...group);
    else clusters.push(group);
    for (const member of group) clustersByMember.set(member, cluster ?? group);
  }
  return clusters.map((cluster) => cluster.sort(compareCandidates));
}
