import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { CatalogueEntry } from '../catalogue-place';
import { type Cluster, compareCandidates } from '../merge/candidate';
import type { Correction, CorrectionsById } from './correction';

/** Combines the corrections of `sourceIds`. Those of an earlier id take precedence. */
export function findCorrection(
  sourceIds: readonly string[],
  corrections: CorrectionsById,
): Partial<Correction> {
  return sourceIds.reduce(
    (result, id) => (corrections.has(id) ? { ...corrections.get(id), ...result } : result),
    {},
  );
}

/** Joins the clusters that `duplicateOf` links, and moves those that have a corrected position. */
export function correctClusters(
  clusters: readonly Cluster[],
  corrections: CorrectionsById,
): Cluster[] {
  const linkedIds = new Set(
    [...corrections.values()].flatMap(({ id, duplicateOf }) => [id, duplicateOf]),
  );
  const clustersById = new Map<string, Cluster>();
  for (const cluster of clusters) {
    for (const { record } of cluster)
      if (linkedIds.has(record.id)) clustersById.set(record.id, cluster);
  }
  const mergedClusters = new Set<Cluster>();
  for (const { id, duplicateOf = id } of corrections.values()) {
    const [duplicate, original] = [clustersById.get(id), clustersById.get(duplicateOf)];
    if (!duplicate || !original || duplicate === original) continue;
    original.push(...duplicate.sort(compareCandidates));
    mergedClusters.add(duplicate);
    for (const { record } of duplicate) clustersById.set(record.id, original);
  }
  for (const { id, lat, lon } of corrections.values()) {
    if (lat === undefined || lon === undefined) continue;
    for (const candidate of clustersById.get(id) ?? []) Object.assign(candidate, { lat, lon });
  }
  return clusters.filter((cluster) => !mergedClusters.has(cluster));
}

/** Overrides the names, texts, ranks, access values and links that the rules gave. */
export function correctEntries(
  entries: readonly CatalogueEntry[],
  corrections: CorrectionsById,
): void {
  for (const { place } of entries) {
    const {
      name,
      descriptionFr,
      descriptionEn,
      role,
      access,
      alternative,
      partOf,
      minPopularity = 0,
    } = findCorrection(place.sourceIds, corrections);
    if (name && name !== place.name) {
      place.otherNames = [place.name, ...place.otherNames.filter((other) => other !== name)];
      place.name = name;
    }
    if (role === 'destination') place.parentSourceId = undefined;
    place.notability = Math.max(place.notability, minPopularity);
    place.descriptionFr = descriptionFr ?? place.descriptionFr;
    place.descriptionEn = descriptionEn ?? place.descriptionEn;
    place.access = access ?? place.access;
    place.alternativeSourceId = alternative ?? place.alternativeSourceId;
    place.parentSourceId = partOf ?? place.parentSourceId;
  }
}

/** Call it after the elevation models, which a correction overrides. */
export function correctElevations(
  places: readonly CataloguePlace[],
  corrections: CorrectionsById,
): void {
  for (const place of places) {
    const { elevationM } = findCorrection(place.sourceIds, corrections);
    if (elevationM !== undefined) Object.assign(place, { elevationM, isElevationEstimated: false });
  }
}
