import { hash } from 'node:crypto';

import { hasAlertOn } from '@vadrouille/domain/bulletins/bulletin';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Page } from '@vadrouille/domain/http/pagination';
import { isAvailableOnDate } from '@vadrouille/domain/places/market-days';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { type QueryCriteria, queryCriteriaSchema } from '@vadrouille/domain/search/query-criteria';
import { z } from 'zod';

import { createPage, decodeCursor } from '../../http/pagination';
import { getPhotoUrl } from '../../infrastructure/images/photo-files';
import { decodeDay, decodeFavorableDays, decodeWeatherSummary } from './day-code';
import type { PlaceRange } from './places.repository';
import type { PlaceSummaryRow, SortedPlaceRow } from './places.sql';

/** Above any score or distance in metres, and within PostgreSQL's `integer`. */
const SORT_KEY_MAX = 1e9;

/** Longer criteria would exceed the length of a cursor, so each page reads their text again. */
const CURSOR_CRITERIA_MAX_LENGTH = 550;

const positionSchema = z.object({
  after: z.tuple([z.number().min(-SORT_KEY_MAX).max(SORT_KEY_MAX), z.guid()]),
  /** Later pages keep the reading of the first, whatever has been published since. */
  criteria: queryCriteriaSchema.optional(),
  /** Later pages of a list sorted or filtered by weather keep the date of the first. */
  weatherDate: z.iso.date().optional(),
});
type ListPosition = z.infer<typeof positionSchema>;

const cursorSchema = z.tuple([positionSchema, z.string()]);

/** Detects an edited cursor, or one from another list. A cursor grants nothing, so no secret. */
function computeChecksum(listIdentity: unknown, position: ListPosition): string {
  const content = JSON.stringify([
    listIdentity,
    position.after,
    position.criteria,
    position.weatherDate,
  ]);
  return hash('sha1', content, 'base64url').slice(0, 12);
}

/** `listIdentity` contains every parameter that determines the list's content and order. */
export function decodePlaceCursor(
  cursor: string | undefined,
  listIdentity: unknown,
): ListPosition | undefined {
  if (!cursor) return undefined;
  const listCursorSchema = cursorSchema.refine(
    ([position, checksum]) => checksum === computeChecksum(listIdentity, position),
  );
  return decodeCursor(cursor, listCursorSchema)?.[0];
}

export function convertSummaryRow(row: PlaceSummaryRow, origin?: Coordinates): PlaceSummary {
  return {
    id: row.id,
    name: row.name,
    category: row.category,
    lat: row.lat,
    lon: row.lon,
    commune: row.commune,
    isCommuneApproximate: row.isCommuneApproximate || undefined,
    department: row.department,
    access: row.access === 'unknown' ? undefined : row.access,
    isLandmark: row.isLandmark || undefined,
    parentId: row.parentId ?? undefined,
    elevationM: row.elevationM,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    popularity: row.popularity,
    distanceKm: origin && Math.round(computeDistanceM(origin, row)) / 1000,
    thumbnailUrl: row.coverPhotoId && getPhotoUrl(row.coverPhotoId, 'thumbnail'),
    // A moderator may have changed the category of a place that has a track.
    trail: (row.category === 'trail' && row.trail) || undefined,
    marketWeekdays: row.category === 'market' ? row.marketWeekdays : undefined,
    marketSchedule: row.marketSchedule ?? undefined,
    alerts: row.alerts ?? undefined,
    ...decodeWeatherSummary(row.weatherCodes ?? []),
  };
}

interface PlacePageOptions extends Pick<PlaceRange, 'outlookDates' | 'typicalMonth'> {
  limit: number;
  listIdentity: unknown;
  origin?: Coordinates;
  criteria?: QueryCriteria;
  weatherDate?: string;
}

export function createPlacePage(
  rows: SortedPlaceRow[],
  {
    limit,
    listIdentity,
    origin,
    criteria,
    weatherDate,
    outlookDates,
    typicalMonth,
  }: PlacePageOptions,
): Page<PlaceSummary> {
  const isCriteriaShort = JSON.stringify(criteria ?? {}).length <= CURSOR_CRITERIA_MAX_LENGTH;
  // Parsing gives the keys the order in which the checksum of the decoded cursor reads them.
  const getCursorCriteria = (): QueryCriteria | undefined =>
    criteria && isCriteriaShort ? queryCriteriaSchema.parse(criteria) : undefined;
  return createPage(rows, {
    limit,
    getKey: ({ sortKey, id }) => {
      const position: ListPosition = {
        after: [sortKey, id],
        criteria: getCursorCriteria(),
        weatherDate,
      };
      return [position, computeChecksum(listIdentity, position)];
    },
    convertRow: (row) => {
      const summary = convertSummaryRow(row, origin);
      const codes = row.weatherCodes ?? [];
      const monthCode = codes.at(-1);
      if (typicalMonth && monthCode !== undefined) {
        const avgHighC = decodeDay(monthCode).maxTemperatureC;
        summary.typicalMonth = { month: typicalMonth, avgHighC };
      }
      summary.favorableDays =
        outlookDates &&
        decodeFavorableDays(codes, outlookDates).filter(
          ({ date }) => isAvailableOnDate(summary, date) && !hasAlertOn(summary, [date]),
        );
      return summary;
    },
  });
}
