import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/ui/theme';
import { LocateButton } from './LocateButton';
import { ZoomCapsule } from './ZoomCapsule';

/** The zoom and locate buttons, in the bottom right corner of a full-screen map. */
export function MapControls({ camera, onLocate }: ComponentProps<typeof LocateButton>) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.column, { bottom: insets.bottom + SCREEN_MARGIN }]}>
      <ZoomCapsule camera={camera} />
      <LocateButton camera={camera} onLocate={onLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    gap: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
