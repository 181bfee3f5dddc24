import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { useDeviceLocale } from '@/i18n/useDeviceLocale';
import { usePreferences } from '@/services/preferences';
import { THEMES } from '@/theme/themes';
import { ThemeContext } from '@/theme/useTheme';

import { useSystemAppearance } from './useSystemAppearance';

/** Applies the language and appearance preferences, following the device when set to system. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { language, appearance } = usePreferences();
  const deviceLocale = useDeviceLocale();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = language === 'system' ? deviceLocale : language;
  const theme = THEMES[appearance === 'system' ? deviceScheme : appearance];

  useSystemAppearance(theme, appearance);
  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
