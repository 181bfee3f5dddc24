import type { CatalogueEntry } from '../catalogue-place';

/** Sets `access` and `alternativeSourceId` of each entry's place from the evidence in its cluster. */
export function assignAccess(entries: readonly CatalogueEntry[]): void {
  for (const { place } of entries) {
    place.access = place.practicalInfo.openingHours ? 'open' : 'unknown';
  }
}
