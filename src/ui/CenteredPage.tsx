import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/useTheme';

/** A page outside the navigator. Fixed padding clears the system bars without a safe-area provider. */
export function CenteredPage({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 64,
  },
});
