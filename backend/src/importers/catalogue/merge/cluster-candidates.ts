import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';

import { createPointIndex, type PointIndex } from '../../../geography/point-index';
import { type Candidate, type Cluster, compareCandidates } from './candidate';
import { areDistinctWikidataItems, groupByIdentifier } from './group-by-identifier';
import { canMatch, getClusterRadiusM, getMergeRadiusM, matchCandidates } from './match-candidates';
import { areDistinctTrails } from './match-tracks';

/** Returns the nearest cluster with an equal name, or else the nearest with a partial match. */
function findMatchingCluster(
  group: Cluster,
  index: PointIndex<Candidate>,
  clustersByMember: ReadonlyMap<Candidate, Cluster>,
): Cluster | undefined {
  let partialMatch: Cluster | undefined;
  for (const member of group) {
    const neighbors = index.findWithin(
      member,
      getMergeRadiusM(member),
      (other) => canMatch(member, other) && clustersByMember.has(other),
    );
    for (const { point: neighbor, distanceM } of neighbors) {
      const cluster = clustersByMember.get(neighbor);
      const match = cluster && matchCandidates(member, neighbor, distanceM);
      if (!match || computeDistanceM(member, cluster[0]) > getClusterRadiusM(member)) continue;
      if (areDistinctTrails(group, cluster)) continue;
      if (areDistinctWikidataItems(group, cluster)) {
        // Wikidata has duplicate items: only their own names can show it.
        const arePrimaries = member === group[0] && neighbor === cluster[0];
        if (arePrimaries && match === 'equal' && member.name.noun === neighbor.name.noun)
          return cluster;
      } else if (match === 'equal') {
        return cluster;
      } else if (neighbor === cluster[0] || !neighbor.name.isGeneric) {
        // A generic member would otherwise match every neighbour of its kind.
        partialMatch ??= cluster;
      }
    }
  }
  return partialMatch;
}

/**
 * Partitions `candidates`, given most trusted first, into one cluster per feature. A group of
 * records joins at most one earlier cluster, and two clusters never merge.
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
