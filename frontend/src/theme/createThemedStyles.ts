import { StyleSheet } from 'react-native';

import type { ColorScheme } from './colors';
import type { Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook for the current theme's style sheet, which is built once per color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
