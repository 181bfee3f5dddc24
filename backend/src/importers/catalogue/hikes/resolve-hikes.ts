import type { CatalogueEntry } from '../catalogue-place';
import type { SkipReason } from '../source-record';

/** Names the hikes among `entries`, and returns the entries to leave out with their reason. */
export function resolveHikes(_entries: readonly CatalogueEntry[]): Map<CatalogueEntry, SkipReason> {
  return new Map();
}
