import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceCredit } from '@vadrouille/domain/places/place';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';

import type { Cluster } from './merge/candidate';
import type { SkipReason } from './source-record';

/** One distinct place: the imported columns of the `places` table. */
export interface CataloguePlace extends Coordinates {
  /** Distinct ids of the merged records, best source first. An id belongs to one place only. */
  sourceIds: string[];
  /** The hash of the track selected for a hike. */
  trackHash: string | undefined;
  name: string;
  category: PlaceCategory;
  commune: string | null;
  departmentCode: string | null;
  department: string | null;
  region: string | null;
  descriptionFr: string | null;
  descriptionEn: string | null;
  /** The plausible figure of the sources, until `assignElevations` replaces it. */
  elevationM: number | null;
  isElevationEstimated: boolean;
  labels: PlaceLabel[];
  marketWeekdays: number[];
  practicalInfo: PracticalInfo;
  wikipediaUrl: string | null;
  wikipediaEnUrl?: string;
  credits: PlaceCredit[];
  notability: number;
}

/** A place with the records that it was built from. */
export interface CatalogueEntry {
  place: CataloguePlace;
  cluster: Cluster;
}

export interface Catalogue {
  /** In descending order of notability. */
  places: CataloguePlace[];
  /** Holds the id of every input record that is in no place's `sourceIds`. */
  skipReasonsById: ReadonlyMap<string, SkipReason>;
}
