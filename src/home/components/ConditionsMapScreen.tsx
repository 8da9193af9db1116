import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { Position } from '@domain/geo';
import { findTappedBreak } from '@/conditions/layers/breaks/detectBreaks';
import { OceanLayers } from '@/conditions/layers/components/OceanLayers';
import { useLayerView } from '@/conditions/layers/hooks/useLayerView';
import { stopFollowing, type MapCamera } from '@/map/camera';
import { ThemedMap } from '@/map/components/ThemedMap';
import { followUser } from '@/map/homeCamera';
import { useHomeCamera } from '@/map/hooks/useHomeCamera';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { NavigationLayer } from '@/navigation/components/NavigationLayer';
import { useDestination } from '@/navigation/hooks/useNavigationState';
import { startNavigation } from '@/navigation/navigationState';
import { AreaOutlines } from '@/offline-areas/components/AreaOutlines';
import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { TrackLayer } from '@/trips/components/TrackLayer';
import { useRecordedTrip } from '@/trips/hooks/useRecording';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { CrosshairReadout, moveCrosshair } from '../layers/CrosshairReadout';
import { layerSelectionState } from '../layers/layerSelection';
import { MapMarkers } from '../layers/MapMarkers';
import { BottomControls } from './BottomControls';
import { SelectionLayer } from './SelectionLayer';
import { TopControls } from './TopControls';

/** Runs the navigation. Returns true during a trip or a Go To, and while the camera follows. */
function useUnderWayMode(camera: MapCamera): boolean {
  const store = useAppStore();
  const isRecording = useRecordedTrip() !== undefined;
  const hasDestination = useDestination() !== null;
  const { isFollowing } = useSnapshot(camera.state);

  useEffect(() => startNavigation(store), [store, camera]);
  useEffect(() => {
    if (!isRecording) return;
    followUser(store);
    return () => stopFollowing(camera);
  }, [store, camera, isRecording]);

  return isRecording || hasDestination || isFollowing;
}

function ScreenWakeLock() {
  // Android rejects the deactivation if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function ConditionsMapScreen() {
  const store = useAppStore();
  const camera = useHomeCamera();
  const isUnderWay = useUnderWayMode(camera);
  const openMapDetail = useOpenMapDetail();
  const playHaptic = useHaptics();
  const selection = useLocalState(layerSelectionState);
  const breakSensitivity = selection.showsBreaks ? selection.breakSensitivity : undefined;
  const layerView = useLayerView(selection.oceanLayer, breakSensitivity);

  function openDetail(position: Position) {
    playHaptic('selection');
    const breakPosition =
      layerView && findTappedBreak(layerView.breaks.lines, position, layerView.region);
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
        baseMap={selection.baseMap}
        hasRasterOverlay
        isUnderSheets
        showsUserLocation={!isUnderWay}
        onPress={openDetail}
        onLongPress={dropPin}
        onCameraMove={(region) => moveCrosshair(store, region)}
      >
        <OceanLayers
          view={layerView}
          opacity={selection.opacity}
          baseMap={selection.baseMap}
          showsContours={selection.showsContours}
        />
        <MapMarkers selection={selection} />
        <AreaOutlines />
        <TrackLayer />
        {isUnderWay && <NavigationLayer />}
        <SelectionLayer />
      </ThemedMap>
      {isUnderWay && <ScreenWakeLock />}
      <TopControls isUnderWay={isUnderWay} />
      <BottomControls camera={camera} layerView={layerView} isUnderWay={isUnderWay} />
      {selection.showsCrosshair && (
        <CrosshairReadout layerView={layerView} isUnderWay={isUnderWay} />
      )}
    </View>
  );
}
