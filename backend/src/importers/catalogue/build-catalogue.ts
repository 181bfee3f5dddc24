import type { Geography } from '../../geography/create-geography';
import type { Catalogue, CatalogueEntry } from './catalogue-place';
import { findClusterSkipReason } from './filter/filter-cluster';
import { type Cluster, createCandidates } from './merge/candidate';
import { clusterCandidates } from './merge/cluster-candidates';
import { combineCluster, selectCategory } from './merge/combine-cluster';
import { resolveHomonyms } from './merge/resolve-homonyms';
import { rankPlaces } from './rank/rank-places';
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

  for (const cluster of clusterCandidates(createCandidates(records, geography))) {
    const category = selectCategory(cluster);
    const skipReason = findClusterSkipReason(cluster, category, geography);
    if (skipReason && !hasImportedPhoto(cluster)) {
      for (const { record } of cluster) skipReasonsById.set(record.id, skipReason);
    } else {
      entries.push({ place: combineCluster(cluster, category, geography), cluster });
    }
  }
  const rankingEntries = resolveHomonyms(entries, geography).map(({ place, cluster }) => ({
    place,
    cluster,
    hasImportedPhoto: hasImportedPhoto(cluster),
  }));
  return { places: rankPlaces(rankingEntries, geography), skipReasonsById };
}
