import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CATEGORY_ICONS } from '@/theme/categories';
import { CATEGORY_PIN_COLORS, MAP_COLORS, MARKER_SHADOW } from '@/theme/mapColors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

interface PinProps {
  color: string;
  /** In points. */
  diameter?: number;
  children?: ReactNode;
}

/** A round marker. Its padding fits the shadow, which Android's snapshot would otherwise crop. */
export function Pin({ color, diameter = 34, children }: PinProps): ReactElement {
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.disc, { minWidth: diameter, height: diameter, backgroundColor: color }]}>
        {children}
      </View>
    </View>
  );
}

export function CategoryPin({ category }: { category: PlaceCategory }): ReactElement {
  return (
    <Pin color={CATEGORY_PIN_COLORS[category].foreground}>
      <Icon name={CATEGORY_ICONS[category]} size={18} tint={MAP_COLORS.outline} />
    </Pin>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  disc: {
    ...MARKER_SHADOW,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: MAP_COLORS.outline,
  },
});
