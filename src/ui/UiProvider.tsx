import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from './theme/ThemeProvider';
import { THEMES, type Theme, type ThemeMode } from './theme/themes';
import { ToastProvider } from './toast/ToastProvider';

// The navigator paints this background behind sheets and during transitions.
function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** Provides the theme, gestures, keyboard tracking and toasts that the shared components need. */
export function UiProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }) {
  const theme = THEMES[mode];
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <KeyboardProvider>
        <NavigationThemeProvider value={navigationTheme}>
          <ThemeProvider mode={mode}>
            <ToastProvider>{children}</ToastProvider>
          </ThemeProvider>
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
