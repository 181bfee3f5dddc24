import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';
import { WEEKEND_OPTION } from '@vadrouille/domain/weather/day-options';
import {
  addDays,
  getIsoWeekday,
  getMonth,
  getParisDate,
  getParisMinute,
} from '@vadrouille/domain/weather/paris-days';

import { DEFAULT_FILTERS, type PlaceFilters } from '@/features/filters/placeFilters';
import { RADIUS_OPTIONS } from '@/features/filters/radiusOptions';
import type { explore } from '@/i18n/areas/explore';

/** From this minute of the day, most markets are closing. */
const MARKET_END_MINUTE = 12 * 60;
const SUNDAY = 7;
const BEACH_MONTHS = [6, 7, 8, 9];

export interface Idea {
  id: Exclude<keyof typeof explore.en.ideas, 'title'>;
  /** Selects the illustration. */
  category: PlaceCategory;
  filters: PlaceFilters;
}

/** Lists the searches that suit the instant `now`, whether or not they have results. */
export function listIdeas(now: Date, units: UnitSystem): Idea[] {
  const { townRadiusKm, dayRadiusKm } = RADIUS_OPTIONS[units];
  const today = getParisDate(now);
  const tomorrow = addDays(today, 1);
  const isMorning = getParisMinute(now) < MARKET_END_MINUTE;
  const isWeekendEnding = getIsoWeekday(today) === SUNDAY && !isMorning;

  const createIdea = (
    id: Idea['id'],
    category: PlaceCategory,
    filters: Partial<PlaceFilters>,
  ): Idea => ({
    id,
    category,
    filters: { ...DEFAULT_FILTERS, radiusKm: townRadiusKm, ...filters },
  });
  return [
    createIdea(isWeekendEnding ? 'weatherTomorrow' : 'weatherWeekend', 'panorama', {
      day: isWeekendEnding ? tomorrow : WEEKEND_OPTION,
      radiusKm: dayRadiusKm,
    }),
    createIdea(isMorning ? 'marketsToday' : 'marketsTomorrow', 'market', {
      categories: ['market'],
      openDay: isMorning ? today : tomorrow,
    }),
    createIdea('lesserKnown', 'waterfall', { lesserKnown: true }),
    BEACH_MONTHS.includes(getMonth(today))
      ? createIdea('beaches', 'beach', { categories: ['beach'] })
      : createIdea('museums', 'museum', { categories: ['museum'] }),
    createIdea('easyHikes', 'trail', { difficulties: ['easy'] }),
    createIdea('children', 'lake', { withChildren: true }),
  ];
}
