import type { PlaceAlert } from '@vadrouille/domain/bulletins/bulletin';
import type { PlaceAccess } from '@vadrouille/domain/places/access';
import type { BathingQuality, BathingSeason } from '@vadrouille/domain/places/bathing';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { MarketSchedule } from '@vadrouille/domain/places/market-schedule';
import type { OpeningPeriod } from '@vadrouille/domain/places/opening-periods';
import type { Place, PlaceCredit, PlaceStatus } from '@vadrouille/domain/places/place';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';
import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

import type { DescriptionParts } from './descriptions/description-parts';

/** The position of a hike in a long route. */
export interface TrailStage {
  /** Shared by the hikes of one route. */
  routeKey: string;
  routeName: string;
  /** From 0. Null for the hike that covers the whole route. */
  stageIndex: number | null;
  stageNumber: string | null;
}

export interface PlacesTable {
  id: string;
  name: string;
  /** Names in other sources. They are searched, and not shown. */
  otherNames: Generated<string[]>;
  category: PlaceCategory;
  lat: number;
  lon: number;
  commune: string | null;
  /** INSEE code. */
  communeCode: string | null;
  /** True when no outline confirms that the place is in `commune`. */
  isCommuneApproximate: Generated<boolean>;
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
  /** The result of `deriveOpeningSchedule`. */
  openingSchedule: { periods: OpeningPeriod[] } | null;
  practicalInfo: JSONColumnType<PracticalInfo, string | undefined>;
  bathingQuality: BathingQuality | null;
  bathingSeason: BathingSeason | null;
  wikipediaUrl: string | null;
  wikipediaEnUrl: string | null;
  credits: JSONColumnType<PlaceCredit[], string | undefined>;
  access: Generated<PlaceAccess>;
  /** True when the sources give only a name. */
  isImportedLandmark: Generated<boolean>;
  /** `isImportedLandmark`, while the place has no review and no photo by a user. */
  isLandmark: GeneratedAlways<boolean>;
  /** False for a landmark, a part of a site, and a place that cannot be visited. */
  isListed: GeneratedAlways<boolean>;
  /** Written by `refreshStationProximity`. */
  isNearStation: Generated<boolean>;
  /** The site that this place is a part of. A site is never a part itself. It may be unpublished. */
  parentId: string | null;
  /** The replica or visitor centre of a closed place. It may be unpublished. */
  alternativeId: string | null;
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
  /** The statistics of the place's row in `trails`. */
  trail: TrailSummary | null;
  trailStage: TrailStage | null;
  /** Null without an orange or red bulletin. */
  alerts: PlaceAlert[] | null;
  /** A `tsvector` literal from `buildPlaceSearchVector`. */
  searchVector: string | null;
  createdAt: Generated<Date>;
}

/** The columns that a moderator's edit can change. Those of one group are overridden together. */
export const OVERRIDE_COLUMN_GROUPS = [
  ['name'],
  ['category'],
  ['access'],
  ['descriptionFr'],
  ['descriptionEn'],
  [
    'lat',
    'lon',
    'commune',
    'communeCode',
    'isCommuneApproximate',
    'departmentCode',
    'department',
    'region',
    'elevationM',
    'isElevationEstimated',
  ],
] as const;
export type PlaceOverrides = Partial<
  Pick<Selectable<PlacesTable>, (typeof OVERRIDE_COLUMN_GROUPS)[number][number]>
>;

interface ImportedPlacesTable {
  placeId: string;
  /** Best source first. */
  sourceIds: string[];
  /** Hash of the imported columns. The place is rewritten only when it changes. */
  contentHash: string;
  /** Identifies the source record whose track the place has. */
  trackHash: string | null;
  /** Set while an import keeps the place unpublished, because it was merged or filtered out. */
  statusBeforeWithdrawal: PlaceStatus | null;
  /** Values set by moderators, which replace the imported ones. */
  overrides: PlaceOverrides | null;
  /** Set when the description is composed. */
  descriptionParts: DescriptionParts | null;
}

/** Maps the id of a merged place to the place it was merged into. Redirects never chain. */
interface PlaceRedirectsTable {
  oldPlaceId: string;
  placeId: string;
}

/** The weather search columns of a place. Derived data, which `refreshPlaceWeather` writes. */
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
    importedPlaces: ImportedPlacesTable;
    placeRedirects: PlaceRedirectsTable;
    placeWeather: PlaceWeatherTable;
    places: PlacesTable;
  }
}
