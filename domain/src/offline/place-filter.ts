import { isInArea } from '../areas/area';
import { findArea } from '../areas/area-table';
import { hasAlertOn } from '../bulletins/bulletin';
import { computeDistanceM, isInBoundingBox } from '../geo/coordinates';
import { isVisitable } from '../places/access';
import { isRecommendation } from '../places/listing';
import { isAvailableOnDate } from '../places/market-days';
import { getDayOpening } from '../places/opening-periods';
import type { PlaceFilter } from '../places/place-query';
import { isInTravelRegion } from '../places/travel-regions';
import { UNENCLOSED_CATEGORIES } from '../places/visit-features';
import type { QueryCriteria } from '../search/query-criteria';
import { matchesHikeFilter } from '../trails/hike-filter';
import { createDayOutlook, type DayOutlook } from '../weather/day-outlook';
import { computeWeatherScore, SCORED_DAY_COUNT } from '../weather/favorable-weather';
import { listDates } from '../weather/paris-days';
import type { WeatherSummary } from '../weather/weather';
import type { IndexedPlace } from './archive-format';

/** A field is undefined once the saved days no longer cover it. */
export function summarizeWeather(place: IndexedPlace, today: string): Partial<WeatherSummary> {
  const days = place.weatherDays.filter(({ date }) => date >= today);
  if (days[0]?.date !== today) return {};
  return {
    weatherToday: days[0],
    weatherScore: days.length >= SCORED_DAY_COUNT ? computeWeatherScore(days) : undefined,
  };
}

/** A date that the saved days do not cover is never favourable. */
export function listFavorableDays(place: IndexedPlace, dates: readonly string[]): DayOutlook[] {
  return place.weatherDays
    .filter(
      ({ date, isFavorable }) =>
        isFavorable &&
        dates.includes(date) &&
        isAvailableOnDate(place, date) &&
        !hasAlertOn(place, [date]),
    )
    .map(createDayOutlook);
}

function matchesArea(place: IndexedPlace, filter: PlaceFilter & QueryCriteria): boolean {
  const { bbox, near, radiusKm, region, circle, departmentCodes, areaIds = [] } = filter;
  const areas = [...areaIds, ...(filter.area ? [filter.area] : [])].map(findArea);
  return (
    areas.every((area) => area && isInArea(place, area)) &&
    isInArea(place, { departmentCodes }) &&
    (!circle || computeDistanceM(circle, place) <= circle.radiusKm * 1000) &&
    (!circle?.minRadiusKm || computeDistanceM(circle, place) >= circle.minRadiusKm * 1000) &&
    (!bbox || isInBoundingBox(place, bbox)) &&
    (!near || !radiusKm || computeDistanceM(near, place) <= radiusKm * 1000) &&
    (!region || isInTravelRegion(place, region))
  );
}

function matchesWeather(place: IndexedPlace, filter: PlaceFilter, today: string): boolean {
  const { favorableWeather, favorableDate, bestMonth } = filter;
  return (
    (!favorableWeather ||
      (summarizeWeather(place, today).weatherScore === SCORED_DAY_COUNT &&
        !hasAlertOn(place, listDates(today, SCORED_DAY_COUNT)))) &&
    (!favorableDate || listFavorableDays(place, favorableDate).length > 0) &&
    (!bestMonth || place.suitableMonths?.includes(bestMonth) === true)
  );
}

/** An older archive lacks `isOpenAir`, which the category then approximates. */
function isOpenAirPlace({ isOpenAir, category }: IndexedPlace): boolean {
  return isOpenAir ?? UNENCLOSED_CATEGORIES.includes(category);
}

/** An older archive lacks `visitFeatures`, of which only `free` follows from the category. */
function listVisitFeatures(place: IndexedPlace): readonly string[] {
  return (
    place.visitFeatures ?? (place.category === 'market' || isOpenAirPlace(place) ? ['free'] : [])
  );
}

/** True for a place that admits visitors on unknown days. */
export function hasUnknownHours(place: IndexedPlace): boolean {
  const { access, category, openingPeriods } = place;
  return access === 'open' && category !== 'market' && !openingPeriods && !isOpenAirPlace(place);
}

function isOpenOnDate(place: IndexedPlace, date: string): boolean {
  if (place.category === 'market') return isAvailableOnDate(place, date);
  return isOpenAirPlace(place) || getDayOpening(place, date).status === 'open';
}

function matchesVisit(place: IndexedPlace, filter: PlaceFilter): boolean {
  const { visit = [], openDate } = filter;
  return (
    (isVisitable(place) || !isRecommendation(filter)) &&
    visit.every((feature) => listVisitFeatures(place).includes(feature)) &&
    (!openDate || hasUnknownHours(place) || openDate.some((date) => isOpenOnDate(place, date)))
  );
}

/** Tests every field of `filter` but `q`, `words`, `subjects` and `includeUnlisted`. */
export function matchesFilter(
  place: IndexedPlace,
  filter: PlaceFilter & QueryCriteria,
  today: string,
): boolean {
  return (
    (!filter.category?.length || filter.category.includes(place.category)) &&
    (!filter.labels || filter.labels.some((label) => place.labels?.includes(label))) &&
    (!filter.withChildren || place.suitsChildren) &&
    (!filter.lesserKnown || place.isLesserKnown === true) &&
    matchesArea(place, filter) &&
    matchesHikeFilter(place.trail, filter) &&
    matchesVisit(place, filter) &&
    matchesWeather(place, filter, today)
  );
}
