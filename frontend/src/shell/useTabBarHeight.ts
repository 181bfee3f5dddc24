import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMaxTabLabelScale } from '@/components/ui/useMaxTabLabelScale';
import { TAB_BAR_HEIGHT } from '@/theme/metrics';
import { typography } from '@/theme/typography';

/** Returns the tab bar's height in points, with the bottom inset and room for enlarged labels. */
export function useTabBarHeight(): number {
  const insets = useSafeAreaInsets();
  const labelScale = Math.min(useWindowDimensions().fontScale, useMaxTabLabelScale());
  return TAB_BAR_HEIGHT + typography.micro.lineHeight * (labelScale - 1) + insets.bottom;
}
