import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { useParisDate } from '@/features/weather/useParisDate';
import { useWeatherEntry } from '@/features/weather/weatherCache';
import { SourceNotes } from '@/features/weather/WeatherNotes';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { spacing } from '@/theme/metrics';

import { useHighestPointWeatherQuery, useTrailQuery } from './trailQueries';
import { WeatherComparison } from './WeatherComparison';

const COLLAPSED_DAY_COUNT = 3;

function ComparisonContent({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation(['trails', 'weather']);
  const formatDate = useDateFormatter();
  const isOnline = !useIsOfflineMode();
  const today = useParisDate();
  // `WeatherPanel` fetches and caches the trailhead's report.
  const trailheadReport = useWeatherEntry(placeId)?.report;
  const { data, isFetching, isStale, refetch } = useHighestPointWeatherQuery(placeId);
  const [isExpanded, setIsExpanded] = useState(false);
  const days = data?.report.days.filter(({ date }) => date >= today) ?? [];
  const refreshReport = (): void => void refetch();

  if (!data || days.length === 0) {
    if (isOnline && isFetching) return <Skeleton height={280} />;
    const message = t(isOnline ? 'weather:loadFailed' : 'weather:unavailableOffline');
    return <RetryBanner message={message} onRetry={refreshReport} />;
  }

  const { report, fetchedAt } = data;
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);
  const columns = [
    ...(trailheadReport ? [{ title: t('weather.trailhead'), report: trailheadReport }] : []),
    { title: t('weather.highestPoint'), report },
  ];
  return (
    <>
      {(!isOnline || isStale) && (
        <Banner
          icon="history"
          message={t('weather:lastUpdated', { time: formatDate(fetchedAt, 'deviceDateTime') })}
          action={isOnline ? { label: t('weather:refresh'), onPress: refreshReport } : undefined}
        />
      )}
      <WeatherComparison columns={columns} days={visibleDays} today={today} />
      {visibleDays.length < days.length && (
        <Button variant="text" label={t('weather.showWeek')} onPress={() => setIsExpanded(true)} />
      )}
      <SourceNotes report={report} />
    </>
  );
}

export function HighestPointWeather({ place }: { place: PlaceSummary }): ReactElement | null {
  const { t } = useTranslation('trails');
  const { data: trail } = useTrailQuery(place.id);
  if (!trail?.highestPoint) return null;
  return (
    <Card testID="highest-point-weather" style={styles.card}>
      <Heading level={2}>{t('weather.title')}</Heading>
      <ComparisonContent placeId={place.id} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
