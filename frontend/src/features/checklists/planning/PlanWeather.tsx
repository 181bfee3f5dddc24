import { findWeatherProblem, isBetterDay } from '@vadrouille/domain/planning/plan-day';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useParisDate } from '@/features/weather/useParisDate';
import { WeatherIcon } from '@/features/weather/WeatherIcon';
import { SourceNotes } from '@/features/weather/WeatherNotes';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import type { DatedPlan } from './datedPlan';
import { PlanActions } from './PlanActions';
import { useIsMarketClosed } from './useIsMarketClosed';
import { usePlanDays } from './usePlanDays';
import { usePlanText } from './usePlanText';

const PROBLEM_ICONS = {
  rain: 'water-drop',
  snow: 'ac-unit',
  wind: 'air',
  heat: 'thermostat',
  cold: 'thermostat',
} as const;

function WeekWeather({ plan }: { plan: DatedPlan }): ReactElement {
  const { t } = useTranslation(['planning', 'weather']);
  const styles = useStyles();
  const { describeDay, describeHighestPoint, describeProblem, formatWeekday } = usePlanText();
  const formatDate = useDateFormatter();
  const isOffline = useIsOfflineMode();
  const { weatherQuery, plannedDay: day, bestDay, ...status } = usePlanDays(plan.place, plan.date);
  const { data: entry, isFetching, isStale, refetch } = weatherQuery;

  if (!isOffline && (status.isLoading || (!day && isFetching))) {
    return <Skeleton height={120} radius={radii.lg} />;
  }
  if (!entry || !day) {
    const message = t(isOffline ? 'weather:unavailableOffline' : 'weather:loadFailed');
    return <RetryBanner message={message} onRetry={() => void refetch()} />;
  }
  const isClosed = status.isClosedOn(plan.date);
  if (day.source === 'climatology' && !isClosed) {
    return <Banner icon="schedule" title={t('noForecast')} message={describeDay(day)} />;
  }

  const problem = status.isIndoor ? undefined : findWeatherProblem(day);
  const betterDay = bestDay && (isClosed || isBetterDay(bestDay, day)) ? bestDay : undefined;
  const problemIcon = isClosed ? 'event-busy' : problem && PROBLEM_ICONS[problem.kind];
  const weatherTitle = problem ? describeProblem(problem, day.date) : describeDay(day);

  function describeBestDay(): string | undefined {
    if (!bestDay) return problem && status.hasAvailableDay ? t('bestDay.none') : undefined;
    if (bestDay.date === plan.date) return t(problem ? 'bestDay.none' : 'bestDay.planned');
    return t('bestDay.other', {
      weekday: formatWeekday(bestDay.date),
      outlook: describeDay(bestDay),
    });
  }

  const lines = [
    day.highestPoint && describeHighestPoint(day.highestPoint),
    status.isHighestPointMissing && t('highestPointMissing'),
    describeBestDay(),
    (isOffline || isStale) &&
      t('weather:lastUpdated', { time: formatDate(entry.fetchedAt, 'deviceDateTime') }),
  ].filter((line) => typeof line === 'string');

  return (
    <View style={[styles.panel, (problem || isClosed) && styles.problemPanel]}>
      <View style={styles.header}>
        {problemIcon ? (
          <Icon name={problemIcon} color="info" size={22} />
        ) : (
          <WeatherIcon condition={day.condition} size={22} />
        )}
        <Text variant="bodyStrong" style={styles.title}>
          {isClosed ? t('date.noMarket') : weatherTitle}
        </Text>
      </View>
      {lines.map((line) => (
        <Text key={line} variant="caption">
          {line}
        </Text>
      ))}
      {(problem || isClosed) && <PlanActions plan={plan} betterDate={betterDay?.date} />}
      <SourceNotes report={entry.report} />
    </View>
  );
}

export function PlanWeather({ plan }: { plan: DatedPlan }): ReactElement {
  const { t } = useTranslation('planning');
  const isWithinWeek = plan.date < addDays(useParisDate(), WEATHER_DAY_COUNT);
  const isClosed = useIsMarketClosed(plan.place, plan.date);
  if (isWithinWeek) return <WeekWeather plan={plan} />;
  if (isClosed) return <Banner tone="warning" icon="event-busy" message={t('date.noMarket')} />;
  return <Banner icon="schedule" message={t('noForecast')} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.successContainer,
  },
  problemPanel: { backgroundColor: colors.infoContainer },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
