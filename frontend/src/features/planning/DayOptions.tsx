import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { findWeatherProblem } from '@vadrouille/domain/planning/plan-day';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/ui/OptionList';
import { useParisDate } from '@/features/weather/useParisDate';

import { usePlanDays } from './usePlanDays';
import { usePlanText } from './usePlanText';

interface DayOptionsProps {
  value: string | null;
  onSelect: (date: string) => void;
}

interface DayAnnotations {
  bestDate?: string;
  describeDate?: (date: string) => string | undefined;
}

export function DayOptions({
  bestDate,
  describeDate,
  ...listProps
}: DayOptionsProps & DayAnnotations): ReactElement {
  const { t } = useTranslation('planning');
  const { formatPlanDate } = usePlanText();
  const options = listDates(useParisDate(), WEATHER_DAY_COUNT).map((date) => {
    const day = formatPlanDate(date);
    const label = date === bestDate ? t('date.best', { day }) : day;
    return { value: date, label, description: describeDate?.(date) };
  });
  return <OptionList title={t('date.pick')} options={options} {...listProps} />;
}

export function PlaceDayOptions({
  place,
  ...listProps
}: DayOptionsProps & { place: SavedPlace }): ReactElement {
  const { t } = useTranslation('planning');
  const { describeDay } = usePlanText();
  const { days, bestDay, isLoading, isClosedOn } = usePlanDays(place, listProps.value);

  function describeDate(date: string): string | undefined {
    if (isClosedOn(date)) return t('date.noMarket');
    const day = days.find((candidate) => candidate.date === date);
    if (day?.highestPoint && findWeatherProblem(day)?.isAtHighestPoint) {
      return t('highestPoint', { outlook: describeDay(day.highestPoint) });
    }
    return day && describeDay(day);
  }

  const bestDate = isLoading ? undefined : bestDay?.date;
  return <DayOptions {...listProps} bestDate={bestDate} describeDate={describeDate} />;
}
