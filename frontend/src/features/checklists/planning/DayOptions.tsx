import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { findWeatherProblem } from '@vadrouille/domain/planning/plan-day';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListOption, OptionList } from '@/components/ui/OptionList';
import { useParisDate } from '@/features/weather/useParisDate';
import { WeatherIcon } from '@/features/weather/WeatherIcon';

import { usePlanDays } from './usePlanDays';
import { usePlanText } from './usePlanText';

interface DayOptionsProps {
  value: string | null;
  onSelect: (date: string) => void;
}

type DayAnnotation = Pick<ListOption<string>, 'icon' | 'badge' | 'description'>;

export function DayOptions({
  annotateDate,
  ...listProps
}: DayOptionsProps & { annotateDate?: (date: string) => DayAnnotation }): ReactElement {
  const { t } = useTranslation('planning');
  const { formatPlanDate } = usePlanText();
  const options = listDates(useParisDate(), WEATHER_DAY_COUNT).map((date) => ({
    value: date,
    label: formatPlanDate(date),
    ...annotateDate?.(date),
  }));
  return <OptionList title={t('date.pick')} options={options} {...listProps} />;
}

export function PlaceDayOptions({
  place,
  ...listProps
}: DayOptionsProps & { place: SavedPlace }): ReactElement {
  const { t } = useTranslation('planning');
  const { describeDay, describeHighestPoint } = usePlanText();
  const { days, bestDay, isLoading, isClosedOn } = usePlanDays(place, listProps.value);

  function annotateDate(date: string): DayAnnotation {
    if (isClosedOn(date)) return { icon: 'event-busy', description: t('date.noMarket') };
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return {};
    const highestPoint = findWeatherProblem(day)?.isAtHighestPoint ? day.highestPoint : undefined;
    return {
      icon: <WeatherIcon condition={(highestPoint ?? day).condition} size={22} />,
      badge: !isLoading && date === bestDay?.date ? t('date.best') : undefined,
      description: highestPoint ? describeHighestPoint(highestPoint) : describeDay(day),
    };
  }

  return <DayOptions {...listProps} annotateDate={annotateDate} />;
}
