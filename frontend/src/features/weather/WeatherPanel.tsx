import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { WEATHER_DAY_COUNT, type WeatherDay } from '@vadrouille/domain/weather/weather';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { spacing } from '@/theme/metrics';

import { useParisDate } from './useParisDate';
import { usePlaceWeather } from './usePlaceWeather';
import { recordPlaceView, weatherCache } from './weatherCache';
import { WeatherDays } from './WeatherDays';
import { WeatherNotes } from './WeatherNotes';
import { WeatherScoreBadge } from './WeatherScoreBadge';

interface PanelCardProps {
  days?: readonly WeatherDay[];
  children: ReactNode;
}

function PanelCard({ days, children }: PanelCardProps): ReactElement {
  const { t } = useTranslation('weather');
  const isTypical = days?.every((day) => day.source === 'climatology');
  return (
    <Card testID="weather-panel" style={styles.stack}>
      <View style={styles.header}>
        <Heading level={2}>{t(isTypical ? 'title.climatology' : 'title.forecast')}</Heading>
        <View>{days && <WeatherScoreBadge days={days} />}</View>
      </View>
      {children}
    </Card>
  );
}

function LoadingPanel(): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <PanelCard>
      <SkeletonGroup aria-label={t('loading')} style={styles.stack}>
        {Array.from({ length: WEATHER_DAY_COUNT }, (_, index) => (
          <Skeleton key={index} height={40} />
        ))}
      </SkeletonGroup>
    </PanelCard>
  );
}

function HydratedPanel({ place }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const formatDate = useDateFormatter();
  const isOnline = !useIsOfflineMode();
  const { data: entry, isFetching, isError, isStale, refetch } = usePlaceWeather(place, 'page');
  useEffect(() => {
    if (entry) recordPlaceView(entry);
  }, [entry]);
  const today = useParisDate();
  const days = entry?.report.days.filter((day) => day.date >= today) ?? [];
  const retryAction =
    isOnline && !isFetching
      ? {
          label: t(isError ? 'common:actions.retry' : 'refresh'),
          onPress: (): void => void refetch(),
        }
      : undefined;

  if (!entry || !days[0]) {
    if (isOnline && isFetching) return <LoadingPanel />;
    const message = t(isOnline ? 'loadFailed' : 'unavailableOffline');
    return (
      <PanelCard>
        <Banner tone="warning" icon="cloud-off" message={message} action={retryAction} />
      </PanelCard>
    );
  }
  return (
    <PanelCard days={days}>
      {(!isOnline || isStale) && (
        <Banner
          icon="history"
          message={t('lastUpdated', { time: formatDate(entry.fetchedAt, 'deviceDateTime') })}
          action={retryAction}
        />
      )}
      <WeatherDays placeId={place.id} days={days} today={today} />
      <WeatherNotes report={{ ...entry.report, days }} day={days[0]} />
    </PanelCard>
  );
}

export function WeatherPanel({ place }: { place: SavedPlace }): ReactElement {
  return weatherCache.useIsHydrated() ? <HydratedPanel place={place} /> : <LoadingPanel />;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
