import { z } from 'zod';

import { nearbyAmenitySchema } from '../amenities/amenity';
import { bulletinReportSchema } from '../bulletins/bulletin';
import { placeClimateSchema } from '../climate/climate';
import { listSuitableMonths } from '../climate/month-filter';
import { dangerSchema } from '../dangers/danger';
import { photoSchema } from '../photos/photo';
import { placeSchema, storedSummarySchema } from '../places/place';
import { tideModelSchema } from '../tides/tide';
import type { Tile } from '../tiles/tile';
import { trailPlaceSchema, trailSchema } from '../trails/trail';
import { trailAmenitiesSchema } from '../trails/trail-amenities';
import { weatherDaySchema, weatherReportSchema } from '../weather/weather';
import { archiveRequestSchema } from './archive';
import { savedHoursSchema } from './saved-hours';

/** Increment it only when an older app cannot read the archive. New fields must be optional. */
export const ARCHIVE_FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const PLACE_INDEX_PATH = 'index.json';
export const DANGER_INDEX_PATH = 'dangers.json';
export const TILE_DIRECTORY = 'tiles';

/** A PNG file. react-native-maps reads this name, without an extension, in place. */
export function getTileEntryPath({ z, x, y }: Tile): string {
  return `${TILE_DIRECTORY}/${z}/${x}/${y}`;
}

export function getPlaceEntryPath(placeId: string): string {
  return `places/${placeId}.json`;
}

/** The entry exists for each place whose `thumbnailUrl` is not null. */
export function getThumbnailEntryPath(placeId: string): string {
  return `thumbnails/${placeId}.jpg`;
}

export const manifestSchema = archiveRequestSchema.extend({
  formatVersion: z.literal(ARCHIVE_FORMAT_VERSION),
  minZoom: z.int(),
  maxZoom: z.int(),
  tileCount: z.int(),
  placeCount: z.int(),
  createdAt: z.iso.datetime(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The fields of a place that a card, the text search and the filters read. */
const indexedPlaceSchema = storedSummarySchema.extend({
  departmentCode: z.string().nullable(),
  suitsChildren: z.boolean(),
  isLesserKnown: z.boolean().optional(),
  isOpenAir: z.boolean().optional(),
  visitFeatures: z.array(z.string()).optional(),
  openingPeriods: placeSchema.shape.openingPeriods,
  otherNames: placeSchema.shape.otherNames,
  labels: placeSchema.shape.labels.optional(),
  bestMonths: placeClimateSchema.shape.bestMonths,
  /** An archive may lack these two, which `createMonthFields` then derives from its entries. */
  suitableMonths: z.array(z.int()).optional(),
  monthlyHighsC: z.array(z.number()).optional(),
  weatherDays: z.array(
    weatherDaySchema.pick({
      date: true,
      condition: true,
      maxTemperatureC: true,
      windKmh: true,
      source: true,
      isFavorable: true,
    }),
  ),
});
export type IndexedPlace = z.infer<typeof indexedPlaceSchema>;

/** The content of `PLACE_INDEX_PATH`, most popular place first. */
export const placeIndexSchema = z.object({ places: z.array(indexedPlaceSchema) });
export type PlaceIndex = z.infer<typeof placeIndexSchema>;

/** The content of `DANGER_INDEX_PATH`: the active dangers of the archive's `placeIds`. */
export const dangerIndexSchema = z.object({
  placeIds: z.array(z.string()),
  dangers: z.array(dangerSchema.extend({ placeIds: z.array(z.string()) })),
});
export type DangerIndex = z.infer<typeof dangerIndexSchema>;

/** The API's replies about one place. */
export const placeEntrySchema = z.object({
  place: placeSchema,
  /** Only its thumbnail is in the archive. */
  coverPhoto: photoSchema.nullable(),
  climate: placeClimateSchema,
  weather: weatherReportSchema,
  weatherFetchedAt: z.iso.datetime(),
  savedHours: savedHoursSchema.optional(),
  trail: trailSchema.nullable(),
  highestPointWeather: weatherReportSchema.nullable(),
  /** As old as `weatherFetchedAt`. */
  bulletinReport: bulletinReportSchema.optional(),
  tideModel: tideModelSchema.nullish(),
  amenities: z.array(nearbyAmenitySchema).optional(),
  /** The places along the trail that the same archive contains. */
  trailPlaces: z.array(trailPlaceSchema.omit({ weatherScore: true, weatherToday: true })),
  trailAmenities: trailAmenitiesSchema.optional(),
  /** The hikes that reach the place and that the same archive contains. */
  hikeIds: z.array(z.string()).optional(),
});
export type PlaceEntry = z.infer<typeof placeEntrySchema>;

export function createMonthFields({
  place,
  climate,
}: PlaceEntry): Pick<IndexedPlace, 'bestMonths' | 'suitableMonths' | 'monthlyHighsC'> {
  return {
    bestMonths: climate.bestMonths,
    suitableMonths: listSuitableMonths(place.category, climate),
    monthlyHighsC: climate.months.map(({ avgHighC }) => avgHighC),
  };
}

export function createIndexedPlace(
  entry: PlaceEntry,
  filterFields: Pick<
    IndexedPlace,
    'departmentCode' | 'suitsChildren' | 'isLesserKnown' | 'isOpenAir' | 'visitFeatures'
  >,
): IndexedPlace {
  return indexedPlaceSchema.parse({
    ...filterFields,
    ...entry.place,
    ...createMonthFields(entry),
    weatherDays: entry.weather.days,
  });
}
