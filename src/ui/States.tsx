import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getTint, SCREEN_MARGIN, ThemeContext, THEMES, useTheme, type ThemeColor } from './theme';

type EmptyStateProps = {
  icon: IconName;
  color?: ThemeColor;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonAction;
};

export function EmptyState({
  icon,
  color = 'secondaryText',
  title,
  message,
  action,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: getTint(colors[color]) }]}>
        <Icon name={icon} size={32} color={color} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="caption" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

type ErrorStateProps = { title: string; message: string; onRetry?(): void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const action = onRetry && { label: 'Try Again', onPress: onRetry };
  return (
    <EmptyState icon="alert" color="warning" title={title} message={message} action={action} />
  );
}

export function LoadingState({ label = 'Loading…' }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      <ActivityIndicator color={colors.secondaryText} />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </View>
  );
}

/** A page outside the navigator. Fixed padding clears the system bars without a safe-area provider. */
export function CenteredPage({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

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

const styles = StyleSheet.create({
  state: { alignItems: 'center', padding: 24, gap: 8 },
  disc: { width: 60, height: 60, borderRadius: 30, alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: 320 },
  action: { marginTop: 8, minWidth: 180 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 64,
  },
});
