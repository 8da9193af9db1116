import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { Pressable } from '@/ui/Pressable';
import { CARD_RADIUS, PRESSED_OPACITY, useTheme } from '@/ui/theme';
import { showRegion } from '../camera';
import { useMapCamera } from '../hooks/useMapCamera';
import { fitRegionToPositions } from '../regions';
import { ThemedMap } from './ThemedMap';

type Props = {
  accessibilityLabel: string;
  /** The positions that the view must contain. */
  positions: readonly Position[];
  height?: number;
  onPress?(): void;
  children: ReactNode;
};

/** A small map that cannot be moved, for use inside a scrolling body. */
export function MapPreview({
  accessibilityLabel,
  positions,
  height = 180,
  onPress,
  children,
}: Props) {
  const { colors } = useTheme();
  const region = useMemo(() => fitRegionToPositions(positions), [positions]);
  const camera = useMapCamera(() => region);

  useEffect(() => {
    if (region) showRegion(camera, region);
  }, [camera, region]);

  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        styles.frame,
        { height, borderColor: colors.divider },
        pressed && onPress && styles.pressed,
      ]}
    >
      <View aria-hidden style={styles.map}>
        <ThemedMap camera={camera} accessibilityLabel={accessibilityLabel} isStatic>
          {children}
        </ThemedMap>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: StyleSheet.hairlineWidth, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  pressed: { opacity: PRESSED_OPACITY },
  map: { flex: 1, pointerEvents: 'none' },
});
