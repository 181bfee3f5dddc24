import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '@/theme/metrics';
import { typography } from '@/theme/typography';

/** Largest text scale of a tab label. Beyond it, five labels no longer fit across a phone. */
export const MAX_TAB_LABEL_SCALE = 1.3;

/** Returns the tab bar's height in points, with the bottom inset and room for enlarged labels. */
export function useTabBarHeight(): number {
  const insets = useSafeAreaInsets();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_TAB_LABEL_SCALE);
  return TAB_BAR_HEIGHT + typography.micro.lineHeight * (labelScale - 1) + insets.bottom;
}
