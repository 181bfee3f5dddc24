import type { Cluster } from '@vadrouille/domain/map/clusters';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { CATEGORY_ICONS } from '@/theme/categories';
import { CATEGORY_PIN_COLORS, MAP_COLORS, WEATHER_SCORE_COLORS } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';

import { WeatherScoreDots } from './WeatherScoreDots';

/** Diameters in points for counts of one to five digits. */
const CLUSTER_DIAMETERS = [32, 36, 40, 46, 52];

interface ClusterMarkerProps {
  cluster: Cluster;
  isHighlighted: boolean;
  onPress: (cluster: Cluster) => void;
}

function getMarkerColor({ weatherScore, place }: Cluster): string {
  const weatherColor = weatherScore === undefined ? undefined : WEATHER_SCORE_COLORS[weatherScore];
  if (weatherColor) return weatherColor;
  return place ? CATEGORY_PIN_COLORS[place.category].foreground : MAP_COLORS.cluster;
}

/** A category pin for one place, and a count for several. */
export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  isHighlighted,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatNumber } = useFormatters();
  const { place, placeCount, weatherScore } = cluster;
  const countText = formatNumber(placeCount);
  const labelParts = place
    ? [place.name, t(`common:category.${place.category}`)]
    : [t('placeCount', { count: placeCount, number: countText })];
  if (weatherScore !== undefined) labelParts.push(t('weather.score', { count: weatherScore }));
  const diameter = CLUSTER_DIAMETERS[String(placeCount).length - 1] ?? CLUSTER_DIAMETERS.at(-1);

  return (
    <MapMarker
      coordinates={cluster}
      label={labelParts.join(', ')}
      appearanceKey={[placeCount, place?.category, weatherScore, isHighlighted].join()}
      onPress={() => onPress(cluster)}
    >
      <View style={isHighlighted && styles.highlight}>
        <Pin color={getMarkerColor(cluster)} diameter={place ? undefined : diameter}>
          {place ? (
            <Icon name={CATEGORY_ICONS[place.category]} size={18} tint={MAP_COLORS.outline} />
          ) : (
            <Text variant="micro" allowFontScaling={false} style={styles.count}>
              {countText}
            </Text>
          )}
        </Pin>
        {weatherScore !== undefined && (
          <WeatherScoreDots score={weatherScore} style={styles.badge} />
        )}
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  highlight: { borderRadius: radii.pill, backgroundColor: MAP_COLORS.highlight },
  count: { color: MAP_COLORS.outline, paddingHorizontal: 2 },
  badge: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
