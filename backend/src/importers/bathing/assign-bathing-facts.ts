import { groupBy } from '@vadrouille/domain/collections/group-by';
import { BATHING_GRADES } from '@vadrouille/domain/places/bathing';
import { greatest } from 'd3-array';

import type { CataloguePlace } from '../../modules/places/plan-place-changes';
import type { BathingSitesTable } from './bathing.tables';

/** Orders sites by the year of their class, then from the best grade to the worst. */
function getSiteRank({ quality }: BathingSitesTable): number {
  if (!quality?.grade) return 0;
  return quality.year * BATHING_GRADES.length + BATHING_GRADES.indexOf(quality.grade);
}

/**
 * Sets the class and season of each place that is a bathing site. A beach with several sampling
 * points, its parts included, gets the worst class of the latest year.
 */
export function assignBathingFacts(
  places: readonly CataloguePlace[],
  sitesById: ReadonlyMap<string, BathingSitesTable>,
): void {
  const partsByParentId = groupBy(places, ({ parentSourceId }) => parentSourceId);
  for (const place of places) {
    const parts =
      place.category === 'beach'
        ? place.sourceIds.flatMap((id) => partsByParentId.get(id) ?? [])
        : [];
    const sites = [place, ...parts]
      .flatMap(({ sourceIds }) => sourceIds)
      .flatMap((id) => sitesById.get(id) ?? []);
    const site = greatest(sites, getSiteRank);
    const { year, grade } = site?.quality ?? {};
    if (year && grade) place.bathingQuality = { year, grade };
    if (site?.season) place.bathingSeason = site.season;
  }
}
