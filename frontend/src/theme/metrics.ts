import type { ViewStyle } from 'react-native';

/** Points, on a 4 pt grid. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** Corner radii in points. */
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** Smallest width and height of a control, in points. */
export const MIN_TOUCH_TARGET = 44;

/** Width in points at which content stops growing and is centered. */
export const MAX_CONTENT_WIDTH = 640;

/** Height of the tab bar in points, without the bottom inset and at 100% text size. */
export const TAB_BAR_HEIGHT = 60;

export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const satisfies ViewStyle;
