import { CATEGORY_COLORS } from './categories';
import { COLORS } from './colors';

/** What is drawn on the map has a white outline, and so one color for both schemes. */
export const MAP_COLORS = {
  /** Shown until the tiles load. */
  land: '#F4F0E4',
  /** Covers a phone's saved tiles in the dark scheme. */
  darkOverlay: 'rgba(10, 24, 22, 0.5)',
  /** Outline, icon and text of a marker, and casing of a line. */
  outline: '#FFFFFF',
  cluster: COLORS.light.primary,
  userPosition: COLORS.light.info,
  userPositionHalo: 'rgba(52, 136, 200, 0.26)',
  stalePosition: '#767C7A',
  stalePositionHalo: 'rgba(128, 134, 132, 0.26)',
  route: COLORS.light.info,
  track: '#B5482A',
  /** A dotted line has no outline. */
  dottedTrackOnDark: '#F2A083',
  danger: COLORS.light.danger,
  trackStart: COLORS.light.primary,
  trackCursor: COLORS.light.text,
  highlight: COLORS.dark.focusRing,
};

export const MARKER_SHADOW = { boxShadow: '0 1px 4px rgba(14, 30, 26, 0.4)' };

export const CATEGORY_PIN_COLORS = CATEGORY_COLORS.light;

/** Indexed by weather score. */
export const WEATHER_SCORE_COLORS = ['#474F7C', '#2F6F94', '#7A6A14', '#B4530A'] as const;
