import { createContext, useContext } from 'react';

import { type Theme, THEMES } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
