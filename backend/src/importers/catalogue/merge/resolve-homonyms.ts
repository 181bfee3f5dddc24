import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';

import type { Geography } from '../../../geography/create-geography';
import type { CatalogueEntry } from '../catalogue-place';
import { shortenName } from '../text/clean-text';
import { type Cluster, compareCandidates } from './candidate';
import { combineCluster } from './combine-cluster';
import { getClusterRadiusM } from './match-candidates';

function isSamePlace(left: CatalogueEntry, right: CatalogueEntry): boolean {
  // Tracks were already compared. A nature reserve is mapped as parcels, which can be far apart.
  if (left.place.category === 'trail') return false;
  return (
    left.cluster[0].name.noun === 'reserve' ||
    computeDistanceM(left.place, right.place) <= getClusterRadiusM(left.cluster[0])
  );
}

function mergeHomonyms(
  homonyms: readonly CatalogueEntry[],
  geography: Geography,
): CatalogueEntry[] {
  const entries: CatalogueEntry[] = [];
  for (const homonym of homonyms) {
    const entry = entries.find((other) => isSamePlace(other, homonym));
    if (entry) {
      const cluster: Cluster = [...entry.cluster, ...homonym.cluster];
      entry.cluster = cluster.sort(compareCandidates);
      entry.place = combineCluster(entry.cluster, entry.place.category, geography);
    } else {
      entries.push({ ...homonym });
    }
  }
  return entries;
}

function appendLocality({ place, cluster }: CatalogueEntry, geography: Geography): CatalogueEntry {
  const locality = geography.communes.findLocalities(place)[0]?.point.name;
  if (!locality || locality === place.commune || place.name.includes(locality)) {
    return { place, cluster };
  }
  return { place: { ...place, name: shortenName(`${place.name} (${locality})`) }, cluster };
}

/**
 * Handles the entries that have the same final name, category and commune: merges those that are
 * close together, and adds the nearest locality to the generic names of the others.
 */
export function resolveHomonyms(
  entries: readonly CatalogueEntry[],
  geography: Geography,
): CatalogueEntry[] {
  const groups = groupBy(
    entries,
    ({ place }) =>
      `${place.category}|${place.departmentCode}|${place.commune}|${place.name.toLowerCase()}`,
  );
  return [...groups.values()].flatMap((homonyms) => {
    const distinctEntries = homonyms.length > 1 ? mergeHomonyms(homonyms, geography) : homonyms;
    if (distinctEntries.length === 1) return distinctEntries;
    return distinctEntries.map((entry) =>
      entry.cluster[0].name.isGeneric ? appendLocality(entry, geography) : entry,
    );
  });
}
