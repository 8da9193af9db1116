import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { MIN_TARGET_SIZE, useTheme } from '@/ui/theme';
import { type MapCamera, zoomCamera } from '../camera';

export function ZoomCapsule({ camera }: { camera: MapCamera }) {
  const { colors } = useTheme();

  return (
    <FloatingCard style={styles.capsule}>
      <IconButton icon="plus" label="Zoom in" color="text" onPress={() => zoomCamera(camera, 1)} />
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <IconButton
        icon="minus"
        label="Zoom out"
        color="text"
        onPress={() => zoomCamera(camera, -1)}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  capsule: { width: MIN_TARGET_SIZE, alignItems: 'center', padding: 0 },
  divider: { width: 24, height: StyleSheet.hairlineWidth },
});
