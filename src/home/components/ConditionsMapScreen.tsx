import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useHomeCamera } from '@/map/hooks/useHomeCamera';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { SpotsLayer } from '@/spots/components/SpotsLayer';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { BottomControls } from './BottomControls';
import { SelectionLayer } from './SelectionLayer';
import { TopControls } from './TopControls';

export function ConditionsMapScreen() {
  const camera = useHomeCamera();
  const openMapDetail = useOpenMapDetail();
  const playHaptic = useHaptics();

  function openConditions(position: Position) {
    playHaptic('selection');
    openMapDetail({ pathname: '/conditions', ...position });
  }

  function dropPin(position: Position) {
    playHaptic('impact');
    openMapDetail({ pathname: '/pin', ...position });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <ThemedMap
        camera={camera}
        accessibilityLabel="Conditions map"
        onPress={openConditions}
        onLongPress={dropPin}
      >
        <SpotsLayer />
        <SelectionLayer />
      </ThemedMap>
      <TopControls />
      <BottomControls camera={camera} />
    </View>
  );
}
