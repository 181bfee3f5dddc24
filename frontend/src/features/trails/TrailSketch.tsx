import { decodeLevels, decodeOutline } from '@vadrouille/domain/trails/trail-sketch';
import { memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MAP_COLORS } from '@/theme/mapColors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { formatPolyline } from './chart/plotGeometry';

const SIDE = 100;
/** Leaves room for the stroke and the start's dot. */
const OUTLINE_VIEW_BOX = `-7 -7 ${SIDE + 14} ${SIDE + 14}`;
/** The share of the profile's height that lies under its lowest point. */
const PROFILE_BASE = 0.2;

interface TrailSketchProps {
  outline: string;
  profileOutline?: string;
  /** A photo to draw over. */
  backdrop?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function buildProfilePath(profileOutline: string): string {
  const heights = decodeLevels(profileOutline);
  const vertices = heights.map((height, index) => ({
    x: (SIDE * index) / (heights.length - 1),
    y: SIDE * (1 - PROFILE_BASE) * (1 - height),
  }));
  return `${formatPolyline(vertices)}V${SIDE}H0Z`;
}

/** The outline of a track above its profile. It is decorative: a card states the figures. */
export const TrailSketch = memo(function TrailSketch({
  outline,
  profileOutline,
  backdrop,
  style,
}: TrailSketchProps): ReactElement {
  const { colors, scheme } = useTheme();
  const segments = decodeOutline(outline).map((points) =>
    points.map(([x, y]) => ({ x: x * SIDE, y: y * SIDE })),
  );
  const start = segments[0]?.[0];
  const trackColor = scheme === 'dark' ? MAP_COLORS.dottedTrackOnDark : MAP_COLORS.track;
  const accentColor = backdrop ? colors.onScrim : colors.primary;
  return (
    <View
      aria-hidden
      testID="trail-sketch"
      style={[{ backgroundColor: colors.primaryContainer }, style]}
    >
      {backdrop}
      {Boolean(backdrop) && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} />
      )}
      <View style={styles.outline}>
        <Svg width="100%" height="100%" viewBox={OUTLINE_VIEW_BOX} style={StyleSheet.absoluteFill}>
          <Path
            d={segments.map(formatPolyline).join('')}
            fill="none"
            stroke={backdrop ? colors.onScrim : trackColor}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {start && <Circle cx={start.x} cy={start.y} r={6} fill={accentColor} />}
        </Svg>
      </View>
      {profileOutline !== undefined && (
        <View style={styles.profile}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${SIDE} ${SIDE}`}
            preserveAspectRatio="none"
          >
            <Path d={buildProfilePath(profileOutline)} fill={accentColor} fillOpacity={0.45} />
          </Svg>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  outline: { flex: 1, margin: spacing.sm },
  profile: { height: 26 },
});
