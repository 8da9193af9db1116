import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  LargeTextContext,
  MAX_INLINE_TEXT_SCALE,
  ThemeContext,
  THEMES,
  type Theme,
  type ThemeMode,
} from './theme';
import { ToastProvider } from './Toast';

// The navigator paints this background behind sheets and during transitions.
function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** Provides the theme, gestures, keyboard tracking and toasts that the shared components need. */
export function UiProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }) {
  const theme = THEMES[mode];
  const navigationTheme = createNavigationTheme(theme);
  const { fontScale } = useWindowDimensions();

  // Alerts, pickers and the keyboard follow the app's color scheme.
  useEffect(() => {
    Appearance.setColorScheme(theme.isDark ? 'dark' : 'light');
  }, [theme.isDark]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <KeyboardProvider>
        <NavigationThemeProvider value={navigationTheme}>
          <ThemeContext value={theme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <LargeTextContext value={fontScale > MAX_INLINE_TEXT_SCALE}>
              <ToastProvider>{children}</ToastProvider>
            </LargeTextContext>
          </ThemeContext>
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
