import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import type { Preferences } from '@/services/preferences';
import type { Theme } from '@/theme/themes';

/** Matches what the system draws (keyboard, share sheet, window background) to the theme. */
export function useSystemAppearance(theme: Theme, appearance: Preferences['appearance']): void {
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);
}
