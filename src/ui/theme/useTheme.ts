import { createContext, useContext } from 'react';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext(THEMES.day);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
