import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { HAS_NATIVE_DRIVER, useIsMotionReduced } from './motion';

const PULSE_DURATION_MS = 1600;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.sm,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    pulse.start();
    return (): void => pulse.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, opacity, borderRadius: radius, backgroundColor: colors.skeleton },
        style,
      ]}
    />
  );
}
