import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { IllustrationPalette } from '@/theme/illustrationPalettes';

import { CANVAS_HALF_WIDTH, CANVAS_HEIGHT, type Layer } from './scene';

interface SceneCanvasProps {
  palette: IllustrationPalette;
  layers: Layer[];
  style?: StyleProp<ViewStyle>;
}

/** Paints the sky and `layers` over its whole parent. Screen readers and touches ignore it. */
export function SceneCanvas({ palette, layers, style }: SceneCanvasProps): ReactElement {
  // Browsers resolve a shared id to its first definition, which paints nothing on a hidden screen.
  const gradientId = `sky${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvas, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-CANVAS_HALF_WIDTH} 0 ${2 * CANVAS_HALF_WIDTH} ${CANVAS_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={palette.skyTop} />
            <Stop offset={0.6} stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect
          x={-CANVAS_HALF_WIDTH}
          width={2 * CANVAS_HALF_WIDTH}
          height={CANVAS_HEIGHT}
          fill={`url(#${gradientId})`}
        />
        {layers.map((layer, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...layer} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
});
