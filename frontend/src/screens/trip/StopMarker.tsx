import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import type { SkyCondition } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import { Pin } from '@/components/map/Pin';
import { Text } from '@/components/ui/Text';
import { WeatherIcon } from '@/features/weather/WeatherIcon';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAP_COLORS } from '@/theme/mapColors';
import { radii, spacing } from '@/theme/metrics';

import { useStopWeather } from './useStopWeather';

interface StopMarkerProps {
  place: SavedPlace;
  number: number;
  weather?: { markerText?: string; condition?: SkyCondition };
}

export function StopMarker({ place, number, weather }: StopMarkerProps): ReactElement {
  const { t } = useTranslation('tripScreen');
  const styles = useStyles();
  const { markerText, condition } = weather ?? {};
  const label = [t('map.stop', { number, name: place.name }), markerText]
    .filter(Boolean)
    .join(', ');
  return (
    <MapMarker coordinates={place} label={label} appearanceKey={`${label} ${condition}`}>
      <Pin color={MAP_COLORS.cluster} diameter={30}>
        <View style={styles.row}>
          <Text variant="label" allowFontScaling={false} style={styles.number}>
            {number}
          </Text>
          {markerText !== undefined && (
            <View style={[styles.row, styles.weather]}>
              {condition && <WeatherIcon condition={condition} size={16} />}
              <Text variant="micro" allowFontScaling={false} numberOfLines={1}>
                {markerText}
              </Text>
            </View>
          )}
        </View>
      </Pin>
    </MapMarker>
  );
}

export function DatedStopMarker({
  tripId,
  date,
  place,
  number,
}: Omit<StopMarkerProps, 'weather'> & { tripId: string; date: string }): ReactElement {
  return <StopMarker place={place} number={number} weather={useStopWeather(tripId, place, date)} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: 26, textAlign: 'center', color: MAP_COLORS.outline },
  weather: {
    gap: spacing.xxs,
    minHeight: 22,
    marginRight: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
