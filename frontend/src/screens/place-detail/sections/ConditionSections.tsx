import { isVisitable } from '@vadrouille/domain/places/access';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';

import { Answer, AnswerSkeleton } from '@/features/conditions/Answer';
import { useConditionsQuery } from '@/features/conditions/useConditionsQuery';
import { useOutings } from '@/features/conditions/useOutings';
import { TideRow } from '@/features/tides/TideRow';
import { weatherCache } from '@/features/weather/weatherCache';

import { useOutingDate } from './useOutingDate';

function HydratedAnswer({ place }: { place: PlaceSummary }): ReactElement {
  const [date, setChosenDate] = useOutingDate(place);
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
