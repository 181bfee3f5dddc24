import { getDaylight, getHikeDurationMs } from '@vadrouille/domain/conditions/visit-times';
import { isVisitable } from '@vadrouille/domain/places/access';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { resolveDayOption } from '@vadrouille/domain/weather/day-options';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';

import { usePlaceChecklist } from '@/features/checklists/checklistsStore';
import { Answer, AnswerSkeleton } from '@/features/conditions/Answer';
import { useConditionsQuery } from '@/features/conditions/useConditionsQuery';
import { useOutings } from '@/features/conditions/useOutings';
import { useFiltersStore } from '@/features/filters/filtersStore';
import { TideRow } from '@/features/tides/TideRow';
import { useParisDate } from '@/features/weather/useParisDate';
import { weatherCache } from '@/features/weather/weatherCache';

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

function HydratedAnswer({ place }: { place: PlaceSummary }): ReactElement {
  const today = useParisDate();
  const defaultDate = useDefaultDate(place);
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate && chosenDate >= today ? chosenDate : defaultDate;
  const outings = useOutings(place, date, 'page');
  return <Answer placeId={place.id} outings={outings} onSelectDate={setChosenDate} />;
}

/** The notice of a place that cannot be visited is its answer for every day. */
export function AnswerSection({ place }: { place: PlaceSummary }): ReactElement | null {
  const isHydrated = weatherCache.useIsHydrated();
  if (!isVisitable(place) && !place.alerts) return null;
  return isHydrated ? <HydratedAnswer place={place} /> : <AnswerSkeleton />;
}

export function TideSection({ place }: { place: PlaceSummary }): ReactElement | null {
  return useConditionsQuery(place.id).data?.hasTides ? <TideRow place={place} /> : null;
}
