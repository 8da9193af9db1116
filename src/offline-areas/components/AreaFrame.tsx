import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { ThemeColor } from '@/ui/theme/themes';
import { useTheme } from '@/ui/theme/useTheme';
import { FRAME_FRACTION } from '../areaBounds';

/** Covers a map, and dims it outside the square that `getFramedBounds` describes. */
export function AreaFrame({ color }: { color: ThemeColor }) {
  const { colors } = useTheme();
  const [side, setSide] = useState(0);

  function measureMap({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSide(Math.min(layout.width, layout.height) * FRAME_FRACTION);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} onLayout={measureMap}>
      <View style={styles.scrim} />
      <View style={styles.row}>
        <View style={styles.scrim} />
        <View style={[styles.frame, { width: side, height: side, borderColor: colors[color] }]} />
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.35)' },
  frame: { borderWidth: 3 },
});
