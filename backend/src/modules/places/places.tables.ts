import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { MarketSchedule } from '@vadrouille/domain/places/market-schedule';
import type { Place, PlaceCredit, PlaceStatus } from '@vadrouille/domain/places/place';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';
import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface PlacesTable {
  id: string;
  name: string;
  category: PlaceCategory;
  lat: number;
  lon: number;
  commune: string | null;
  departmentCode: string | null;
  department: string | null;
  region: string | null;
  descriptionFr: string | null;
  descriptionEn: string | null;
  elevationM: number | null;
  isElevationEstimated: Generated<boolean>;
  labels: Generated<string[]>;
  marketWeekdays: Generated<number[]>;
  /** The result of `deriveMarketSchedule`. */
  marketSchedule: MarketSchedule | null;
  practicalInfo: JSONColumnType<PracticalInfo, string | undefined>;
  wikipediaUrl: string | null;
  wikipediaEnUrl: string | null;
  credits: JSONColumnType<PlaceCredit[], string | undefined>;
  status: PlaceStatus;
  source: Place['source'];
  ratingAvg: number | null;
  ratingCount: Generated<number>;
  /** The share of `popularity` that comes from the imported sources. */
  notability: Generated<number>;
  /** The share of `popularity` that comes from in-app reviews and photos. */
  communityScore: Generated<number>;
  popularity: GeneratedAlways<number>;
  coverPhotoId: string | null;
  /** The figures of the place's row in `trails`. */
  trail: TrailSummary | null;
  /** A `tsvector` literal from `buildPlaceSearchVector`. */
  searchVector: string | null;
  createdAt: Generated<Date>;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    places: PlacesTable;
  }
}
