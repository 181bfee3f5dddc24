import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

/** Minimum height in points of the picture, below the status bar. A long name adds to it. */
export const HERO_HEIGHT = 260;

/** Height in points of the row of buttons over the picture. */
export const TOP_BAR_HEIGHT = MIN_TOUCH_TARGET + 2 * spacing.sm;

/** Scroll offset in points at which the name reaches the buttons, and the bar turns opaque. */
export const COMPACT_BAR_SCROLL_OFFSET = 120;
