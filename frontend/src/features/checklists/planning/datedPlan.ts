import type { Checklist } from '@vadrouille/domain/checklists/checklist';
import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';

import { useParisDate } from '@/features/weather/useParisDate';
import { weatherCache } from '@/features/weather/weatherCache';

export type DatedPlan = Checklist & { place: SavedPlace; date: string };

/** Returns `checklist` if it has a place and a date from today on, once `weatherCache` is hydrated. */
export function useUpcomingPlan(checklist: Checklist): DatedPlan | undefined {
  const today = useParisDate();
  const isHydrated = weatherCache.useIsHydrated();
  const { place, date } = checklist;
  return isHydrated && place && date && date >= today ? { ...checklist, place, date } : undefined;
}
