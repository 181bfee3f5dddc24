import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';

import type { BeachType } from '../../modules/places/descriptions/select-subject';
/** The statistics of a track that distinguish two trails starting at the same position. */
export interface TrackSummary {
  lengthM: number;
  /** Centre of the track's bounding box. */
  center: Coordinates;
  /** True when the source is simplified or its points are a median of over 100 m apart. */
  isApproximate: boolean;
  isLoop: boolean;
  hasPublishedGain?: boolean;
  /** The hash of `data`. */
  hash: string;
  /** The result of `encodeTrack`. It is stored apart from the record. */
  data?: Buffer;
}

/** One row of a source file, as every parser yields it: typed, but not cleaned. */
export interface SourceRecord extends Coordinates {
  /** Stable and prefixed by its source: `osm:node/1`, `merimee:PA00090770`, `museofile:M0001`. */
  id: string;
  /** Publisher and licence of the file. */
  attribution: string;
  /** The author and date of this row, credited on its place only. */
  credit?: string;
  /** The publisher's page for this row. Derived from `id` for OSM, Wikidata, Mérimée, Muséofile. */
  url?: string;
  name?: string;
  category: PlaceCategory;
  commune?: string;
  /** INSEE code: `74`, `2A`. An unknown code is ignored. */
  departmentCode?: string;
  /** Plain text or HTML. */
  descriptionFr?: string;
  descriptionEn?: string;
  elevationM?: number;
  /** `Q1237974`. */
  wikidata?: string;
  /** `way/1173238617`. */
  osm?: string;
  /** URL of the article. */
  wikipedia?: string;
  wikipediaEn?: string;
  sitelinkCount?: number;
  monthlyPageviews?: number;
  /** As the source spells them, or codes of `PLACE_LABELS`. Unknown values are dropped. */
  labels?: string[];
  /** ISO weekdays: 1 is Monday. */
  marketWeekdays?: number[];
  beachType?: BeachType;
  commonsFile?: string;
  privatelyOwned?: boolean;
  /** The DATAtourisme classes of a tourist office's listing: `Castle`, `CaveSinkholeOrAven`. */
  listingClasses?: string[];
  practicalInfo?: PracticalInfo;
  /** Present for a record of an OSM extract: the Unix time of its data, or 0 when unknown. */
  extractTimestampMs?: number;
  /** Present for a line; `lat` and `lon` are then its first point. */
  track?: TrackSummary;
}

/** A record that passed `cleanSourceRecord`. Its name may still be generic or too long. */
export interface CleanRecord extends SourceRecord {
  name: string;
  labels?: PlaceLabel[];
}

export type SkipReason =
  | 'outside_france'
  | 'unnamed'
  | 'war_memorial'
  | 'large_area'
  | 'not_a_destination'
  | 'private_house'
  | 'undocumented';
