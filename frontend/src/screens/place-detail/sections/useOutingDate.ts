import { getDaylight, getHikeDurationMs } from '@vadrouille/domain/conditions/visit-times';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { resolveDayOption } from '@vadrouille/domain/weather/day-options';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { usePlaceChecklist } from '@/features/checklists/checklistsStore';
import { useFiltersStore } from '@/features/filters/filtersStore';
import { useParisDate } from '@/features/weather/useParisDate';

/** The date chosen on each open page, by place id. */
const useChosenDates = create<Partial<Record<string, string>>>(() => ({}));

/** The day of the search, else that of the plan, else the first that leaves time for the visit. */
function useDefaultDate(place: PlaceSummary): string {
  const today = useParisDate();
  const [openedAtMs] = useState(Date.now);
  const dayOption = useFiltersStore(({ day, openDay }) => day ?? openDay);
  const plannedDate = usePlaceChecklist(place.id)?.date;
  const [searchedDate] = dayOption ? resolveDayOption(dayOption, today) : [];
  if (searchedDate) return searchedDate;
  if (plannedDate && plannedDate >= today) return plannedDate;
  const { startMs, endMs } = getDaylight({ place, date: today });
  const visitMs = Math.min(getHikeDurationMs({ place }) ?? HOUR_MS, (endMs - startMs) / 2);
  return openedAtMs + visitMs > endMs ? addDays(today, 1) : today;
}

/** Returns the day that the sections of a place's page describe, and its setter. */
export function useOutingDate(place: PlaceSummary): [string, (date: string) => void] {
  const today = useParisDate();
  const defaultDate = useDefaultDate(place);
  const chosenDate = useChosenDates((dates) => dates[place.id]);
  useEffect(() => (): void => useChosenDates.setState({ [place.id]: undefined }), [place.id]);
  return [
    chosenDate && chosenDate >= today ? chosenDate : defaultDate,
    (date): void => useChosenDates.setState({ [place.id]: date }),
  ];
}
