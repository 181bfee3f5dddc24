import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { sort } from 'd3-array';

import type { Geography } from '../../../geography/create-geography';
import { createPointIndex } from '../../../geography/point-index';
import type { CatalogueEntry } from '../catalogue-place';
import { findCorrection } from '../corrections/apply-corrections';
import type { CorrectionsById } from '../corrections/correction';
import { type Candidate, type Cluster, findMaximum } from '../merge/candidate';
import { combineCluster, listCredits } from '../merge/combine-cluster';
import { selectDescriptions } from '../text/select-descriptions';
import { listVillages } from './list-villages';

/** Metres within which a locality is an existing place: any village, and one whose name starts its own. */
const ANY_NAME_RADIUS_M = 500;
const SAME_NAME_RADIUS_M = 5000;

interface VillageOptions {
  geography: Geography;
  corrections: CorrectionsById;
  /** True for a cluster that is published whatever its fame. */
  isRetained: (cluster: Cluster) => boolean;
}

/** An island has the name of its commune. */
function getNameKey({ name }: Candidate): string {
  return `${name.normalized.replace(/^(?:l[ae]? |les |ile (?:de |d )?)+/, '')} `;
}

function isSamePlace(locality: Candidate, { place, cluster: [primary] }: CatalogueEntry): boolean {
  const distanceM = computeDistanceM(locality, place);
  if (distanceM > SAME_NAME_RADIUS_M) return false;
  const [shorter = '', longer = ''] = [primary, locality].map(getNameKey).sort();
  if (place.category !== 'village') return shorter === longer;
  return distanceM <= ANY_NAME_RADIUS_M || longer.startsWith(shorter);
}

/** An article about a village is mostly administration, so a tourist office's text can replace it. */
function adoptListingText(
  { place, cluster }: CatalogueEntry,
  listings: readonly Candidate[],
): void {
  const { descriptionFr } = selectDescriptions([...cluster, ...listings]);
  const author = listings.find(({ record }) => record.descriptionFr === descriptionFr);
  if (!author || descriptionFr === place.descriptionFr) return;
  place.descriptionFr = descriptionFr;
  place.credits = listCredits([...cluster, author].map(({ record }) => record));
}

/** Appends to `entries` the famous villages that they lack. */
export function addVillages(
  entries: CatalogueEntry[],
  villageListings: readonly Candidate[],
  { geography, corrections, isRetained }: VillageOptions,
): void {
  const index = createPointIndex(
    entries
      .filter(
        ({ place }) =>
          place.category === 'village' ||
          (place.category === 'natural_site' && place.wikipediaUrl && !place.isImportedLandmark),
      )
      .map((entry) => ({ lat: entry.place.lat, lon: entry.place.lon, entry })),
  );
  const addedEntries: CatalogueEntry[] = [];
  // The shorter name comes first: "Kaysersberg" before its commune, "Kaysersberg Vignoble".
  const villages = sort(
    listVillages(entries, villageListings, geography),
    ({ cluster }) => cluster[0].name.normalized,
    ({ cluster }) => cluster[0].record.id,
  );
  for (const { cluster, isFamous } of villages) {
    const [locality, ...listings] = cluster;
    const sourceIds = [...new Set(cluster.map(({ record }) => record.id))];
    const isPublished =
      findCorrection(sourceIds, corrections).role !== 'excluded' &&
      (isFamous || isRetained(cluster));
    const neighbors = index
      .findWithin(locality, SAME_NAME_RADIUS_M)
      .map(({ point }) => point.entry);
    const samePlace = [...neighbors, ...(isPublished ? addedEntries : [])].find((entry) =>
      isSamePlace(locality, entry),
    );
    // The ids are kept, so that a village that gains a label remains the same place.
    if (samePlace) {
      samePlace.place.sourceIds.push(...sourceIds);
      if (samePlace.place.category === 'village') adoptListingText(samePlace, listings);
      // Its estimate ranks a labelled village that has no page views.
      const isUnmeasured =
        samePlace.place.category === 'village' &&
        findMaximum(samePlace.cluster, 'monthlyPageviews') === 0;
      if (isUnmeasured) samePlace.cluster.push(locality);
    } else if (isPublished)
      addedEntries.push({ place: combineCluster(cluster, 'village', geography), cluster });
  }
  entries.push(...addedEntries);
}
