import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { findTappedBreak } from '@/conditions/layers/breaks/detectBreaks';
import { useLayerView } from '@/conditions/layers/hooks/useLayerView';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useHomeCamera } from '@/map/hooks/useHomeCamera';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useLocalState } from '@/store/localState';
import { AreaOutlines } from '@/offline-areas/components/AreaOutlines';
import { TrackLayer } from '@/trips/components/TrackLayer';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { layerSelectionState } from '../layers/layerSelection';
import { MapLayers } from '../layers/MapLayers';
import { BottomControls } from './BottomControls';
import { SelectionLayer } from './SelectionLayer';
import { TopControls } from './TopControls';

export function ConditionsMapScreen() {
  const camera = useHomeCamera();
  const openMapDetail = useOpenMapDetail();
  const playHaptic = useHaptics();
  const selection = useLocalState(layerSelectionState);
  const breakSensitivity = selection.showsBreaks ? selection.breakSensitivity : undefined;
  const layerView = useLayerView(selection.oceanLayer, breakSensitivity);

  function openDetail(position: Position) {
    playHaptic('selection');
    const breakPosition =
      layerView?.breakLines && findTappedBreak(layerView.breakLines, position, layerView.region);
    if (breakPosition) openMapDetail({ pathname: '/temperature-break', ...breakPosition });
    else openMapDetail({ pathname: '/conditions', ...position });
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
        isUnderSheets
        onPress={openDetail}
        onLongPress={dropPin}
      >
        <MapLayers selection={selection} layerView={layerView} />
        <AreaOutlines />
        <TrackLayer />
        <SelectionLayer />
      </ThemedMap>
      <TopControls />
      <BottomControls camera={camera} layerView={layerView} />
    </View>
  );
}
