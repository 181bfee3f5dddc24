import type { CataloguePlace } from '../../modules/places/plan-place-changes';
import type { Cluster } from './merge/candidate';
import type { SkipReason } from './source-record';

/** A place with the records that it was built from. */
export interface CatalogueEntry {
  place: CataloguePlace;
  cluster: Cluster;
}

export interface Catalogue {
  /** In descending order of notability. */
  places: CataloguePlace[];
  /** Contains the id of every input record that is in no place's `sourceIds`. */
  skipReasonsById: ReadonlyMap<string, SkipReason>;
}
