import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { THEMES, type ThemeMode } from './themes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }) {
  const theme = THEMES[mode];

  // Alerts, pickers and the keyboard follow the app's color scheme.
  useEffect(() => {
    Appearance.setColorScheme(theme.isDark ? 'dark' : 'light');
  }, [theme.isDark]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
