import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { photoScrim } from '@/theme/gradients';
import { radii, spacing } from '@/theme/metrics';

/** In points, at 100% text size. */
export const TILE_HEIGHT = 84;

/** The scrim starts higher under a label that may wrap. */
const TWO_LINE_SCRIM_LOCATIONS = [0.05, 0.45, 1] as const;

interface ExploreTileProps {
  label: string;
  /** The label sets the width by default. */
  width?: number;
  onPress: () => void;
  /** The illustration. */
  children: ReactNode;
}

export function ExploreTile({ label, width, onPress, children }: ExploreTileProps): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.tile, { width }]}>
      {children}
      <LinearGradient
        {...photoScrim}
        locations={width ? TWO_LINE_SCRIM_LOCATIONS : photoScrim.locations}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="label" color="onScrim">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 104,
    minHeight: TILE_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
