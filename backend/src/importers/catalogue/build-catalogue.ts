import type { Geography } from '../../geography/create-geography';
import { assignAccess } from './access/assign-access';
import type { Catalogue, CatalogueEntry } from './catalogue-place';
import { findClusterSkipReason } from './filter/filter-cluster';
import { describeHikes } from './hikes/describe-hikes';
import { mergeSameWalks } from './hikes/merge-same-walks';
import { nameHikes } from './hikes/name-hikes';
import { resolveHikes } from './hikes/resolve-hikes';
import { type Cluster, createCandidates } from './merge/candidate';
import { clusterCandidates } from './merge/cluster-candidates';
import { combineCluster, selectCategory } from './merge/combine-cluster';
import { resolveHomonyms } from './merge/resolve-homonyms';
import { rankHikes } from './rank/rank-hikes';
import { rankPlaces, sortByNotability } from './rank/rank-places';
import type { CleanRecord, SkipReason } from './source-record';

/**
 * Merges, filters, locates and ranks `records`. The result does not depend on their order.
 * `photographedSourceIds` are the ids of the records that have an imported photo.
 */
export function buildCatalogue(
  records: readonly CleanRecord[],
  geography: Geography,
  photographedSourceIds: ReadonlySet<string> = new Set(),
): Catalogue {
  const skipReasonsById = new Map<string, SkipReason>();
  const entries: CatalogueEntry[] = [];

  function hasImportedPhoto(cluster: Cluster): boolean {
    return cluster.some(({ record }) => photographedSourceIds.has(record.id));
  }

  for (const cluster of mergeSameWalks(clusterCandidates(createCandidates(records, geography)))) {
    const category = selectCategory(cluster);
    const skipReason = findClusterSkipReason(cluster, category, geography);
    if (skipReason && !hasImportedPhoto(cluster)) {
      for (const { record } of cluster) skipReasonsById.set(record.id, skipReason);
    } else {
      entries.push({ place: combineCluster(cluster, category, geography), cluster });
    }
  }
  const distinctEntries = resolveHomonyms(entries, geography);
  const skippedHikes = resolveHikes(distinctEntries);
  for (const [{ cluster }, skipReason] of skippedHikes) {
    for (const { record } of cluster) skipReasonsById.set(record.id, skipReason);
  }
  const keptEntries = distinctEntries.filter((entry) => !skippedHikes.has(entry));
  assignAccess(keptEntries);
  const rankingEntries = keptEntries.map(({ place, cluster }) => ({
    place,
    cluster,
    hasImportedPhoto: hasImportedPhoto(cluster),
  }));
  rankPlaces(rankingEntries, geography);
  const hikes = describeHikes(keptEntries);
  nameHikes(hikes, geography);
  rankHikes(hikes);
  return { places: sortByNotability(keptEntries), skipReasonsById };
}
