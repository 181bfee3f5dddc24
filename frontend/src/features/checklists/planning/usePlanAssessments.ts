import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { assessOuting, findBestDay } from '@vadrouille/domain/conditions/assess-outing';
import type { Assessment } from '@vadrouille/domain/conditions/outing';
import { isAvailableOnDate } from '@vadrouille/domain/places/market-days';

import { type Outings, useOutings } from '@/features/conditions/useOutings';
import { useParisDate } from '@/features/weather/useParisDate';

interface PlanAssessments {
  outings: Outings;
  week: Assessment[];
  bestDay: Assessment | undefined;
  /** False for a market whose days are unknown. */
  hasAvailableDay: boolean;
}

/** `weatherCache` must be hydrated. */
export function usePlanAssessments(place: SavedPlace, plannedDate: string | null): PlanAssessments {
  const today = useParisDate();
  const outings = useOutings(place, plannedDate ?? today);
  const week = outings.week.map(assessOuting);
  const availableDays = week.filter(({ date }) => isAvailableOnDate(outings.outing.place, date));
  // Indoors, the weather ranks no day above another.
  const candidates = outings.outing.isIndoor
    ? availableDays.map((assessment) => ({ ...assessment, penalty: 0 }))
    : availableDays;
  return {
    outings,
    week,
    bestDay: findBestDay(candidates, plannedDate),
    hasAvailableDay: availableDays.length > 0,
  };
}
