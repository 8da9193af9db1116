import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import type { MapCamera } from '@/map/camera';
import { AboveSheet } from '@/map/components/AboveSheet';
import { LocateButton } from '@/map/components/LocateButton';
import { ZoomCapsule } from '@/map/components/ZoomCapsule';
import { FloatingButton } from '@/ui/Floating';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import { LayerPanel } from '../layers/LayerPanel';
import { LayersButton } from '../layers/LayersButton';

type Props = { camera: MapCamera; layerView: LayerView | null };

// Google's terms require its logo, at the bottom left of the map, to stay visible.
const MAP_LOGO_HEIGHT = 32;

export function BottomControls({ camera, layerView }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <AboveSheet style={[styles.controls, { bottom: insets.bottom + MAP_LOGO_HEIGHT }]}>
      <LayersButton />
      {layerView && <LayerPanel view={layerView} />}
      <View style={styles.column}>
        <ZoomCapsule camera={camera} />
        <LocateButton camera={camera} />
        <FloatingButton icon="menu" label="Menu" onPress={() => router.navigate('/menu')} />
      </View>
    </AboveSheet>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
  },
  column: { gap: SCREEN_MARGIN, pointerEvents: 'box-none' },
});
