import type { Geography } from '../../../geography/create-geography';
import { createPointIndex } from '../../../geography/point-index';
import type { CatalogueEntry } from '../catalogue-place';
import { findCorrection } from '../corrections/apply-corrections';
import type { CorrectionsById } from '../corrections/correction';
import type { Candidate, Cluster } from '../merge/candidate';
import { combineCluster } from '../merge/combine-cluster';
import { listVillages } from './list-villages';

/** Metres within which two villages are one: with any names, and when one name starts the other. */
const ANY_NAME_RADIUS_M = 500;
const SAME_NAME_RADIUS_M = 5000;

interface VillageOptions {
  geography: Geography;
  corrections: CorrectionsById;
  /** True for a cluster that is published whatever its fame. */
  isRetained: (cluster: Cluster) => boolean;
}

/** Appends to `entries` the famous villages that they lack. */
export function addVillages(
  entries: CatalogueEntry[],
  villageListings: readonly Candidate[],
  { geography, corrections, isRetained }: VillageOptions,
): void {
  const index = createPointIndex(
    entries
      .filter(({ place }) => place.category === 'village')
      .map((entry) => ({ lat: entry.place.lat, lon: entry.place.lon, entry })),
  );
  for (const { cluster, isFamous } of listVillages(entries, villageListings, geography)) {
    const [locality] = cluster;
    const sourceIds = [...new Set(cluster.map(({ record }) => record.id))];
    const sameVillage = index
      .findWithin(locality, SAME_NAME_RADIUS_M)
      .find(({ point, distanceM }) => {
        const [shorter = '', longer = ''] = [point.entry.cluster[0], locality]
          .map(({ name }) => `${name.normalized} `)
          .sort();
        return distanceM <= ANY_NAME_RADIUS_M || longer.startsWith(shorter);
      });
    // The ids are kept, so that a village that gains a label remains the same place.
    if (sameVillage) sameVillage.point.entry.place.sourceIds.push(...sourceIds);
    else if (
      findCorrection(sourceIds, corrections).role !== 'excluded' &&
      (isFamous || isRetained(cluster))
    ) {
      entries.push({ place: combineCluster(cluster, 'village', geography), cluster });
    }
  }
}
