import type { Geography } from '../../geography/create-geography';
import type { Catalogue } from './catalogue-place';
import { findClusterSkipReason } from './filter/filter-cluster';
import { createCandidates } from './merge/candidate';
import { clusterCandidates } from './merge/cluster-candidates';
import { combineCluster, selectCategory } from './merge/combine-cluster';
import { type RankingEntry, rankPlaces } from './rank/rank-places';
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
  const entries: RankingEntry[] = [];

  for (const cluster of clusterCandidates(createCandidates(records, geography))) {
    const category = selectCategory(cluster);
    const hasImportedPhoto = cluster.some(({ record }) => photographedSourceIds.has(record.id));
    const skipReason = hasImportedPhoto ? undefined : findClusterSkipReason(cluster, category);
    if (skipReason) {
      for (const { record } of cluster) skipReasonsById.set(record.id, skipReason);
      continue;
    }
    entries.push({
      place: combineCluster(cluster, category, geography),
      cluster,
      hasImportedPhoto,
    });
  }
  return { places: rankPlaces(entries, geography), skipReasonsById };
}
