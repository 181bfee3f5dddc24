import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import type { TravelRegionId } from '@vadrouille/domain/places/travel-regions';
import type { VisitFeature } from '@vadrouille/domain/places/visit-features';
import type { Town } from '@vadrouille/domain/towns/town';
import type { TrailDifficulty, TrailShape } from '@vadrouille/domain/trails/trail-attributes';
import type { TrailHighlight } from '@vadrouille/domain/trails/trail-highlights';

import type { DurationId } from './durationOptions';

export type SearchTown = Pick<Town, 'name' | 'lon' | 'lat'>;

/** Each of these filters keeps only hikes. */
export interface HikeFilterValues {
  difficulties: readonly TrailDifficulty[];
  durationId: DurationId | null;
  shapes: readonly TrailShape[];
  highlights: readonly TrailHighlight[];
  /** These three are values of `hikeRangeSchema`. */
  length: string | null;
  gain: string | null;
  height: string | null;
}

/** The filters that the user selected. `resolveSearch` determines which can be applied. */
export interface PlaceFilters extends HikeFilterValues {
  text: string;
  /** Empty for all categories. */
  categories: readonly PlaceCategory[];
  regionId: TravelRegionId | null;
  /** The origin of distances; null for the user's position. */
  town: SearchTown | null;
  radiusKm: number | null;
  favorableWeather: boolean;
  /** A value of `listDayOptions`. */
  day: string | null;
  /** 1 is January. */
  bestMonth: number | null;
  lesserKnown: boolean;
  withChildren: boolean;
  visitFeatures: readonly VisitFeature[];
  /** A value of `listDayOptions`. */
  openDay: string | null;
  /** Null until the user chooses an order. */
  sort: PlaceSort | null;
}

export const DEFAULT_HIKE_FILTERS: HikeFilterValues = {
  difficulties: [],
  durationId: null,
  shapes: [],
  highlights: [],
  length: null,
  gain: null,
  height: null,
};

export const DEFAULT_FILTERS: PlaceFilters = {
  ...DEFAULT_HIKE_FILTERS,
  text: '',
  categories: [],
  regionId: null,
  town: null,
  radiusKm: null,
  favorableWeather: false,
  day: null,
  bestMonth: null,
  lesserKnown: false,
  withChildren: false,
  visitFeatures: [],
  openDay: null,
  sort: null,
};
