import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import type { TravelRegionId } from '@vadrouille/domain/places/travel-regions';
import type { Town } from '@vadrouille/domain/towns/town';

export type SearchTown = Pick<Town, 'name' | 'lon' | 'lat'>;

/** What the user asked for. `resolveSearch` works out which parts can be applied. */
export interface PlaceFilters {
  text: string;
  /** Empty for all categories. */
  categories: readonly PlaceCategory[];
  regionId: TravelRegionId | null;
  /** The origin of distances; null for the user's position. */
  town: SearchTown | null;
  radiusKm: number | null;
  favorableWeather: boolean;
  /** Null until the user chooses an order. */
  sort: PlaceSort | null;
}

export const DEFAULT_FILTERS: PlaceFilters = {
  text: '',
  categories: [],
  regionId: null,
  town: null,
  radiusKm: null,
  favorableWeather: false,
  sort: null,
};
