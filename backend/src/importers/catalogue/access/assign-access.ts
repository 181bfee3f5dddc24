import type { CatalogueEntry } from '../catalogue-place';
import { linkAlternatives } from './link-alternatives';
import { indexListings } from './listing-context';
import { readStatedFacts } from './read-stated-facts';
import { resolveAccess } from './resolve-access';

/** Completes the `practicalInfo` of each place from its texts, and sets its access and alternative. */
export function assignAccess(entries: readonly CatalogueEntry[]): void {
  const findListingContext = indexListings(entries);
  for (const entry of entries) {
    const { place, cluster } = entry;
    // A register or an encyclopedia describes the past as much as the present.
    const descriptions = cluster
      .filter(({ source }) => source === 'datatourisme' || source === 'osm' || source === 'other')
      .flatMap(({ record }) => record.descriptionFr ?? []);
    place.practicalInfo = {
      ...readStatedFacts(descriptions, place.category),
      ...place.practicalInfo,
    };
    place.access = resolveAccess(entry, () => findListingContext(place));
  }
  linkAlternatives(entries);
}
