import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListOption, OptionList } from '@/components/ui/OptionList';
import { HEADLINE_STYLES, selectHeadline } from '@/features/conditions/answerStyle';
import { useAnswerText } from '@/features/conditions/useAnswerText';
import { useParisDate } from '@/features/weather/useParisDate';
import { WeatherIcon } from '@/features/weather/WeatherIcon';

import { usePlanAssessments } from './usePlanAssessments';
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
  const { describeReason, describeHighestPoint } = useAnswerText(place);
  const { outings, week, bestDay } = usePlanAssessments(place, listProps.value);

  function annotateDate(date: string): DayAnnotation {
    const assessment = week.find((candidate) => candidate.date === date);
    if (!assessment) return {};
    const { reasons } = assessment;
    const isBest = !outings.isLoading && !outings.outing.isIndoor && date === bestDay?.date;
    const badge = isBest ? t('date.best') : undefined;
    const [reason] = reasons;
    if (reason?.severity === 'avoid' && reason.kind !== 'weather') {
      const { icon } = HEADLINE_STYLES[selectHeadline(assessment)];
      return { icon, badge, description: describeReason(reason, date) };
    }
    const outlook = reasons.find((other) => other.kind === 'outlook');
    if (!outlook) return {};
    const { day } = outlook;
    const highestPoint =
      reason?.kind === 'weather' && reason.problem.isAtHighestPoint ? day.highestPoint : undefined;
    const texts = [
      highestPoint ? describeHighestPoint(highestPoint) : describeReason(outlook, date),
      reason?.kind === 'window' && describeReason(reason, date),
    ];
    return {
      icon: <WeatherIcon condition={(highestPoint ?? day).condition} size={22} />,
      badge,
      description: texts.filter(Boolean).join('\n'),
    };
  }

  return <DayOptions {...listProps} annotateDate={annotateDate} />;
}
