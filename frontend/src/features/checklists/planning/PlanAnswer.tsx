import { assessOuting, isBetterDay } from '@vadrouille/domain/conditions/assess-outing';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RetryBanner } from '@/components/ui/RetryBanner';
import { Text } from '@/components/ui/Text';
import { Answer, AnswerSkeleton } from '@/features/conditions/Answer';
import { useAnswerText } from '@/features/conditions/useAnswerText';
import { useParisDate } from '@/features/weather/useParisDate';
import { SourceNotes } from '@/features/weather/WeatherNotes';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { spacing } from '@/theme/metrics';

import type { DatedPlan } from './datedPlan';
import { PlanActions } from './PlanActions';
import { usePlanAssessments } from './usePlanAssessments';
import { usePlanText } from './usePlanText';

/** These apply on every day, so that no other day helps. */
const PERMANENT_REASON_KINDS = ['tidal_passage', 'islet', 'too_long'];

export function PlanAnswer({ plan }: { plan: DatedPlan }): ReactElement {
  const { t } = useTranslation(['planning', 'weather', 'conditions']);
  const { formatWeekday } = usePlanText();
  const { describeHighestPoint, describeKeyReasons } = useAnswerText(plan.place);
  const formatDate = useDateFormatter();
  const isOffline = useIsOfflineMode();
  const isWithinWeek = plan.date < addDays(useParisDate(), WEATHER_DAY_COUNT);
  const { outings, bestDay, hasAvailableDay } = usePlanAssessments(plan.place, plan.date);
  const { data: entry, isFetching, isStale, refetch } = outings.weatherQuery;
  const { day, isIndoor } = outings.outing;
  const assessment = assessOuting(outings.outing);

  if (!isOffline && (outings.isLoading || (isWithinWeek && !day && isFetching))) {
    return <AnswerSkeleton />;
  }
  const hasProblem = assessment.reasons.some(
    ({ kind, severity }) =>
      (severity === 'avoid' || severity === 'caution') && !PERMANENT_REASON_KINDS.includes(kind),
  );
  const isCompared = isWithinWeek && (hasProblem || (day?.source === 'forecast' && !isIndoor));
  const betterDay = isCompared && bestDay && isBetterDay(bestDay, assessment) ? bestDay : undefined;

  function describeBestDay(): string | undefined {
    if (!bestDay) return hasProblem && hasAvailableDay ? t('bestDay.none') : undefined;
    if (bestDay.date === plan.date) return t(hasProblem ? 'bestDay.none' : 'bestDay.planned');
    const [outlook] = describeKeyReasons(bestDay);
    return t('bestDay.other', { weekday: formatWeekday(bestDay.date), outlook });
  }

  const lines = [
    day?.source === 'forecast' && day.highestPoint && describeHighestPoint(day.highestPoint),
    assessment.reasons.some(({ kind }) => kind === 'summit_unknown') &&
      t('conditions:plain.summit_unknown'),
    isCompared && describeBestDay(),
    day &&
      entry &&
      (isOffline || isStale) &&
      t('weather:lastUpdated', { time: formatDate(entry.fetchedAt, 'deviceDateTime') }),
  ].filter((line) => typeof line === 'string');

  return (
    <View style={styles.panel}>
      <Answer placeId={plan.place.id} outings={outings} />
      {isWithinWeek && !day && (
        <RetryBanner
          message={t(isOffline ? 'weather:unavailableOffline' : 'weather:loadFailed')}
          onRetry={() => void refetch()}
        />
      )}
      <View style={styles.details}>
        {lines.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
        {hasProblem && isWithinWeek && <PlanActions plan={plan} betterDate={betterDay?.date} />}
        {entry && day?.source === 'forecast' && <SourceNotes report={entry.report} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  details: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
