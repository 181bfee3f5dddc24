import type { ColorScheme } from './colors';

/** From gentle to steep. Contrast with the card rises with the slope, so hue is not the only cue. */
export const SLOPE_COLORS: Record<ColorScheme, readonly string[]> = {
  light: ['#CFE3D8', '#EBCB82', '#DD8F55', '#B04432'],
  dark: ['#2F5548', '#7D7238', '#C47C42', '#F59A8C'],
};
