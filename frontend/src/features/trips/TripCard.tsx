import type { Trip } from '@vadrouille/domain/trips/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { PlaceImage } from '@/features/places/PlaceImage';
import { radii, spacing } from '@/theme/metrics';

import { openTrip } from './tripNavigation';
import { useTripSubtitle } from './useTripSubtitle';

const IMAGE_COUNT = 3;

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const subtitle = useTripSubtitle()(trip);
  const itinerary = trip.stops.map(({ place }) => place.name).join(' → ');
  return (
    <PressableScale
      role="link"
      aria-label={[trip.name, subtitle, itinerary].filter(Boolean).join(', ')}
      style={styles.link}
      onPress={() => openTrip(trip.id)}
    >
      <Card padded={false} style={styles.card}>
        <View style={styles.images}>
          {trip.stops.slice(0, IMAGE_COUNT).map(({ place }) => (
            <PlaceImage key={place.id} place={place} style={styles.image} />
          ))}
        </View>
        <View style={styles.body}>
          <View style={styles.texts}>
            <Text variant="heading">{trip.name}</Text>
            <Text variant="label" color="accentText">
              {subtitle}
            </Text>
            {trip.stops.length > 0 && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {itinerary}
              </Text>
            )}
          </View>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: radii.lg },
  card: { overflow: 'hidden' },
  images: { flexDirection: 'row', gap: spacing.xxs },
  image: { flex: 1, height: 96 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
