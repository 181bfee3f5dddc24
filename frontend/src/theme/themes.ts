import { CATEGORY_COLORS, type CategoryColors } from './categories';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  categoryColors: CategoryColors;
  shadows: Record<'card' | 'raised', { boxShadow: string }>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: COLORS.light,
    categoryColors: CATEGORY_COLORS.light,
    shadows: {
      card: { boxShadow: '0 1px 3px rgba(29, 33, 30, 0.07)' },
      raised: { boxShadow: '0 4px 14px rgba(29, 33, 30, 0.14)' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: COLORS.dark,
    categoryColors: CATEGORY_COLORS.dark,
    shadows: {
      card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
      raised: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.45)' },
    },
  },
};
