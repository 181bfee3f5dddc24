import type { Geography } from '../../geography/create-geography';
import { assignAccess } from './access/assign-access';
import type { Catalogue, CatalogueEntry } from './catalogue-place';
import { isLandmark } from './classify/is-landmark';
import { promoteHikeGoals } from './classify/promote-hike-goals';
import { correctClusters, correctEntries, findCorrection } from './corrections/apply-corrections';
import type { Correction, CorrectionsById } from './corrections/correction';
import { findClusterSkipReason } from './filter/filter-cluster';
import { describeHikes } from './hikes/describe-hikes';
import { mergeSameWalks } from './hikes/merge-same-walks';
import { nameHikes } from './hikes/name-hikes';
import { resolveHikes } from './hikes/resolve-hikes';
import { type Candidate, type Cluster, createCandidates } from './merge/candidate';
import { clusterCandidates } from './merge/cluster-candidates';
import { combineCluster, selectCategory } from './merge/combine-cluster';
import { mergeDuplicates } from './merge/merge-duplicates';
import { resolveHomonyms } from './merge/resolve-homonyms';
import { rankHikes } from './rank/rank-hikes';
import { rankPlaces, sortByNotability } from './rank/rank-places';
import { linkBathingZones } from './sites/link-bathing-zones';
import { flattenParts, linkParts } from './sites/link-parts';
import type { CleanRecord, SkipReason } from './source-record';
import { addVillages } from './villages/add-villages';

interface BuildOptions {
  /** The ids of the records that have an imported photo. */
  photographedSourceIds?: ReadonlySet<string>;
  /** The ids of the records whose place has a review, a user's photo or an edit. No filter removes it. */
  contributedSourceIds?: ReadonlySet<string>;
  corrections?: CorrectionsById;
}

/** Merges, filters, locates and ranks `records`. The result does not depend on their order. */
export function buildCatalogue(
  records: readonly CleanRecord[],
  geography: Geography,
  { photographedSourceIds, contributedSourceIds, corrections = new Map() }: BuildOptions = {},
): Catalogue {
  const skipReasonsById = new Map<string, SkipReason>();

  function skipCluster(cluster: Cluster, skipReason: SkipReason): void {
    for (const { record } of cluster) skipReasonsById.set(record.id, skipReason);
  }

  function getCorrection(cluster: Cluster): Partial<Correction> {
    return findCorrection(
      cluster.map(({ record }) => record.id),
      corrections,
    );
  }

  function hasImportedPhoto(cluster: Cluster): boolean {
    return cluster.some(({ record }) => photographedSourceIds?.has(record.id));
  }

  /** The download fetches the photo of every record that names one, so such a photo is no evidence. */
  function hasOperatorPhoto(cluster: Cluster): boolean {
    return cluster.some(
      ({ record }) => !record.commonsFile && photographedSourceIds?.has(record.id),
    );
  }

  function isRetained(cluster: Cluster): boolean {
    const { role } = getCorrection(cluster);
    if (role) return role !== 'excluded';
    return (
      hasOperatorPhoto(cluster) ||
      cluster.some(({ record }) => contributedSourceIds?.has(record.id))
    );
  }

  const entries: CatalogueEntry[] = [];
  const villageListings: Candidate[] = [];
  const clusters = mergeSameWalks(clusterCandidates(createCandidates(records, geography)));
  for (const cluster of correctClusters(clusters, corrections)) {
    const { role, category = selectCategory(cluster) } = getCorrection(cluster);
    if (category === 'village' && !role && cluster[0].source === 'datatourisme') {
      villageListings.push(...cluster);
      skipCluster(cluster, 'not_a_destination');
      continue;
    }
    const skipReason =
      role === 'excluded'
        ? 'not_a_destination'
        : findClusterSkipReason(cluster, category, geography);
    if (skipReason && !isRetained(cluster)) skipCluster(cluster, skipReason);
    else entries.push({ place: combineCluster(cluster, category, geography), cluster });
  }

  const distinctEntries = resolveHomonyms(mergeDuplicates(entries, geography), geography);
  const skippedHikes = resolveHikes(distinctEntries);
  for (const [entry, skipReason] of skippedHikes) {
    if (isRetained(entry.cluster)) skippedHikes.delete(entry);
    else skipCluster(entry.cluster, skipReason);
  }
  const keptEntries = distinctEntries.filter((entry) => !skippedHikes.has(entry));

  for (const { place, cluster } of keptEntries) {
    place.isImportedLandmark = !hasOperatorPhoto(cluster) && isLandmark(cluster, place.category);
  }
  promoteHikeGoals(keptEntries);
  for (const { place, cluster } of keptEntries) {
    const { role, access } = getCorrection(cluster);
    if (role || access === 'open') place.isImportedLandmark = role === 'landmark';
  }
  linkParts(keptEntries);
  linkBathingZones(keptEntries);
  addVillages(keptEntries, villageListings, { geography, corrections, isRetained });
  assignAccess(keptEntries);
  correctEntries(keptEntries, corrections);

  const rankingEntries = keptEntries.map(({ place, cluster }) => ({
    place,
    cluster,
    hasImportedPhoto: hasImportedPhoto(cluster),
  }));
  rankPlaces(rankingEntries, geography);
  const hikes = describeHikes(keptEntries);
  nameHikes(hikes, geography);
  rankHikes(hikes);
  // The ranking reads the corrected links, and then replaces ranks and the names of hikes.
  correctEntries(keptEntries, corrections);
  const places = sortByNotability(keptEntries);
  flattenParts(places);
  for (const sourceId of places.flatMap(({ sourceIds }) => sourceIds))
    skipReasonsById.delete(sourceId);
  return { places, skipReasonsById };
}
