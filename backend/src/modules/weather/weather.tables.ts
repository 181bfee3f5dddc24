import type { PlaceCategory } from '@vadrouille/domain/places/category';

/** What a search needs of a place's weather. Derived data, which `refreshPlaceWeather` writes. */
export interface PlaceWeatherTable {
  placeId: string;
  /** Copies of columns of `places`, maintained by a trigger. */
  placePopularity: number;
  placeCategory: PlaceCategory;
  placeLat: number;
  placeLon: number;
  /** The epoch days of the first and last of `datedCodes`. Other dates use the typical columns. */
  firstDay: number;
  lastDay: number;
  /** Index keys: see search-keys.ts. */
  datedKeys: number[];
  typicalKeys: number[];
  suitableMonths: number[];
  /** One day code per date, and one per month: see day-code.ts. */
  datedCodes: number[];
  typicalCodes: number[];
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    placeWeather: PlaceWeatherTable;
  }
}
