import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { useWindowDimensions } from 'react-native';

/** Window width in points that the longest row of tab labels needs at 100% text size. */
const TAB_ROW_WIDTH = 290;
const MAX_SCALE = 1.5;

/** Returns the `maxFontSizeMultiplier` at which a row of tab labels still fits the window. */
export function useMaxTabLabelScale(): number {
  return clampValue(useWindowDimensions().width / TAB_ROW_WIDTH, 1, MAX_SCALE);
}
