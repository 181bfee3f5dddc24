import type { SkyCondition } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

const ICONS = {
  clear: { name: 'sunny', color: 'rating' },
  cloudy: { name: 'cloud', color: 'cloud' },
  light_rain: { name: 'grain', color: 'info' },
  rain: { name: 'water-drop', color: 'info' },
  snow: { name: 'ac-unit', color: 'info' },
} satisfies Partial<Record<SkyCondition, { name: IconName; color: ColorToken }>>;

/** The size of each of two overlapping glyphs, relative to the icon. */
const LAYER_SCALE = 0.78;

interface WeatherIconProps {
  condition: SkyCondition;
  size: number;
}

export function WeatherIcon({ condition, size }: WeatherIconProps): ReactElement {
  if (condition !== 'partly_cloudy') return <Icon {...ICONS[condition]} size={size} />;
  // Material Icons has no glyph of a sun behind a cloud.
  return (
    <View style={[styles.layers, { width: size, height: size }]}>
      <Icon {...ICONS.clear} size={size * LAYER_SCALE} />
      <View style={styles.cloud}>
        <Icon {...ICONS.cloudy} size={size * LAYER_SCALE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { alignItems: 'flex-end' },
  cloud: { position: 'absolute', left: 0, bottom: -1 },
});
