import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { isDateOutOfOrder } from '@vadrouille/domain/trips/trip';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import {
  RemovedPlaceNotice,
  useIsPlaceRemoved,
} from '@/features/checklists/planning/RemovedPlaceNotice';
import { Answer } from '@/features/conditions/Answer';
import { useOutings } from '@/features/conditions/useOutings';
import { getAccessRestriction } from '@/features/places/accessRestriction';
import { formatPlaceLocality } from '@/features/places/placeLocality';
import { openPlace } from '@/features/places/placeNavigation';
import { usePlaceQuery } from '@/features/places/placeQueries';
import { PlaceThumbnail, THUMBNAIL_STYLE } from '@/features/places/PlaceThumbnail';
import { useSnapshotQuery } from '@/features/trips/tripSnapshot';
import { useParisDate } from '@/features/weather/useParisDate';
import { weatherCache } from '@/features/weather/weatherCache';
import { WeatherIcon } from '@/features/weather/WeatherIcon';
import { radii, spacing } from '@/theme/metrics';

import { StopControls, type StopProps } from './StopControls';
import { useStopWeather } from './useStopWeather';

function StopWeatherRow({
  tripId,
  place,
  date,
}: {
  tripId: string;
  place: SavedPlace;
  date: string;
}): ReactElement {
  const { text, note, condition } = useStopWeather(tripId, place, date);
  return (
    <View accessible style={styles.row}>
      <View style={styles.weatherIcon}>
        {condition ? (
          <WeatherIcon condition={condition} size={26} />
        ) : (
          <Icon name="thermostat" color="textSecondary" />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="label">{text}</Text>
        {note !== undefined && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

function StopAnswer({ place, date }: { place: SavedPlace; date: string }): ReactElement {
  return <Answer isBelowWeather placeId={place.id} outings={useOutings(place, date)} />;
}

/** For a stop without a date, which has no `StopAnswer` to state its access. */
function StopAccessBanner({ placeId }: { placeId: string }): ReactElement | null {
  const { t } = useTranslation('places');
  const restriction = getAccessRestriction(usePlaceQuery(placeId).data ?? {});
  if (!restriction) return null;
  const { access, icon, tone } = restriction;
  return <Banner tone={tone} icon={icon} message={t(`access.${access}`)} />;
}

export const StopCard = memo(function StopCard({ trip, stop, index }: StopProps): ReactElement {
  const { t } = useTranslation('tripScreen');
  const { place, date } = stop;
  const today = useParisDate();
  const isCacheHydrated = weatherCache.useIsHydrated();
  const wasRemovedAtSave = useSnapshotQuery(trip.id).data?.weather[place.id] === null;
  const isRemoved = useIsPlaceRemoved(place.id) ?? wasRemovedAtSave;
  return (
    <Card
      role="group"
      aria-label={t('map.stop', { number: index + 1, name: place.name })}
      padded={false}
      style={styles.card}
    >
      <PressableScale role="link" style={styles.row} onPress={() => openPlace(place.id)}>
        <PlaceThumbnail place={place} />
        <View style={styles.texts}>
          <Text variant="subtitle">{`${index + 1}. ${place.name}`}</Text>
          <Text variant="caption" color="textSecondary">
            {formatPlaceLocality(place)}
          </Text>
        </View>
      </PressableScale>
      {isRemoved && <RemovedPlaceNotice />}
      {date === null && !isRemoved && <StopAccessBanner placeId={place.id} />}
      {date !== null && !isRemoved && <StopWeatherRow tripId={trip.id} place={place} date={date} />}
      {date !== null && date >= today && !isRemoved && isCacheHydrated && (
        <StopAnswer place={place} date={date} />
      )}
      {isDateOutOfOrder(trip, index) && <Banner tone="warning" message={t('date.outOfOrder')} />}
      <StopControls trip={trip} stop={stop} index={index} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xxs },
  weatherIcon: { width: THUMBNAIL_STYLE.width, alignItems: 'center' },
});
