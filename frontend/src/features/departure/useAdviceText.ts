import { useTranslation } from 'react-i18next';

import { useAnswerText } from '@/features/conditions/useAnswerText';
import { useDateFormatter } from '@/i18n/useDateFormatter';

import type { DeparturePlan } from './useDeparturePlan';

/** Returns a sentence such as "Leave by 08:30: storms from 14:00, sunset at 17:12". */
function useAdviceSentence({ assessment, advice, hasForecast }: DeparturePlan): string {
  const { t } = useTranslation('departure');
  const { describeHeadline } = useAnswerText({ category: 'trail' });
  const formatDate = useDateFormatter();
  const formatTime = (timeMs: number): string => formatDate(timeMs, 'parisTime');
  const { status, earliestMs, latestMs, before, unavoidable } = advice;
  const sunset = formatTime(advice.sunsetMs);

  if (status === 'too_late') return t('advice.too_late', { time: sunset });
  if (assessment.verdict === 'avoid') {
    return t('advice.sentence', { start: describeHeadline(assessment), reasons: t('advice.none') });
  }
  if (status === 'too_long')
    return t('advice.too_long', { sunrise: formatTime(advice.sunriseMs), sunset });
  if (unavoidable === 'storm') return t('advice.storm');

  const limits = (['before', 'after'] as const).map((side) => {
    const limit = advice[side];
    if (!limit || limit.hazard === unavoidable) return undefined;
    return t(`advice.${side}`, {
      hazard: t(`hazard.${limit.hazard}`),
      time: formatTime(limit.timeMs),
    });
  });
  const reasons = [
    unavoidable && t('advice.unavoidable', { hazard: t(`hazard.${unavoidable}`) }),
    ...limits,
    t('advice.sunset', { time: sunset }),
    !hasForecast && t('advice.noForecast'),
  ];
  const startKind = earliestMs === latestMs ? 'at' : before ? 'between' : 'by';
  return t('advice.sentence', {
    start: t(`advice.${startKind}`, {
      earliest: formatTime(earliestMs),
      latest: formatTime(latestMs),
    }),
    reasons: reasons.filter(Boolean).join(', '),
  });
}

export function useAdviceText(plan: DeparturePlan): string {
  const { t } = useTranslation('departure');
  const sentence = useAdviceSentence(plan);
  return plan.returnLeg ? t(`returnLeg.${plan.returnLeg}`, { sentence }) : sentence;
}
