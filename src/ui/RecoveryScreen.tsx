import type { ErrorBoundaryProps } from 'expo-router';
import { useColorScheme } from 'react-native';
import { CenteredPage } from './CenteredPage';
import { ErrorState } from './States';
import { Text } from './Text';
import { THEMES } from './theme/themes';
import { ThemeContext } from './theme/useTheme';

/** The root error boundary. It needs no provider, because a provider may be what failed. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const theme = useColorScheme() === 'dark' ? THEMES.dusk : THEMES.day;
  return (
    <ThemeContext value={theme}>
      <CenteredPage>
        <ErrorState
          title="Something went wrong"
          message="Everything you saved is still on this phone. If this keeps happening, close Saltmark and open it again."
          onRetry={retry}
        />
        <Text selectable variant="caption" color="tertiaryText" align="center">
          {error.message}
        </Text>
      </CenteredPage>
    </ThemeContext>
  );
}
