import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from './theme/metrics';

/** Spaces the cards above a list's edge-to-edge rows. */
export function ListHeader({ children }: { children: ReactNode }) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 6, gap: 16 },
});
