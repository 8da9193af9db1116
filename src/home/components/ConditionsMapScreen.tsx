import { useKeepAwake } from 'expo-keep-awake';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import type { Position } from '@domain/geo';
import { findTappedBreak } from '@/conditions/layers/breaks/detectBreaks';
import { OceanLayers } from '@/conditions/layers/components/OceanLayers';
import { stopFollowing, type MapCamera } from '@/map/camera';
import { SelectedPin } from '@/map/components/markers';
import { ThemedMap } from '@/map/components/ThemedMap';
import { followUser, getHomeCamera, revealPosition, startHomeCamera } from '@/map/homeCamera';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { doesRouteCoverMap } from '@/map/sheetOffset';
import { getUserLocationState } from '@/map/userLocation';
import { NavigationLayer } from '@/navigation/components/NavigationLayer';
import { startMotionTracking, useDestination } from '@/navigation/navigationState';
import { AreaOutlines } from '@/offline-areas/components/AreaOutlines';
import { getSpotGlyph } from '@/spots/spotAppearance';
import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { TrackLayer } from '@/trips/components/TrackLayer';
import { useRecordedTrip } from '@/trips/hooks/useRecording';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { StepsPausedContext } from '@/ui/hooks/useSteps';
import { saveThemePosition } from '@/ui/hooks/useThemeMode';
import { WRECK_GLYPH } from '@/wrecks/useWreckMarkerLayer';
import { MapCrosshair, moveCrosshair } from '../layers/CrosshairReadout';
import {
  layerSelectionState,
  LayerViewProvider,
  useSelectedLayerView,
} from '../layers/layerSelection';
import { MapMarkers } from '../layers/MapMarkers';
import { useMapSelection, useSelectedPoint, type MapSelection } from '../mapSelection';
import { BottomControls } from './BottomControls';
import { TopControls } from './TopControls';

/** Runs the camera of the Conditions Map, and passes the user's position on to the theme. */
function useHomeCamera(): MapCamera {
  const store = useAppStore();
  const camera = getHomeCamera(store);

  useEffect(() => startHomeCamera(store), [store, camera]);

  useEffect(
    () =>
      subscribeKey(getUserLocationState(store), 'position', (position) => {
        if (position && store.session.user) void saveThemePosition(store, position);
      }),
    [store],
  );

  return camera;
}

/** Runs the navigation. Returns true during a trip or a Go To, and while the camera follows. */
function useUnderWayMode(camera: MapCamera): boolean {
  const store = useAppStore();
  const isRecording = useRecordedTrip() !== undefined;
  const hasDestination = useDestination() !== null;
  const { isFollowing } = useSnapshot(camera.state);

  useEffect(() => startMotionTracking(store), [store, camera]);
  useEffect(() => {
    if (!isRecording) return;
    if (!camera.state.isFollowing) followUser(store);
    return () => stopFollowing(camera);
  }, [store, camera, isRecording]);

  return isRecording || hasDestination || isFollowing;
}

function ScreenWakeLock() {
  // Android rejects the deactivation if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function SelectionPin({ wreckId, ...params }: MapSelection) {
  const store = useAppStore();
  const { position, spot } = useSelectedPoint(params);
  const glyph = wreckId === undefined ? spot && getSpotGlyph(spot) : WRECK_GLYPH;
  useEffect(() => revealPosition(store, position), [store, position]);
  return <SelectedPin {...glyph} position={position} label="Selected position" />;
}

/** Marks the position of the open sheet. */
function SelectionLayer() {
  const selection = useMapSelection();
  return selection ? <SelectionPin {...selection} /> : null;
}

type MapProps = PropsWithChildren<{ camera: MapCamera; isUnderWay: boolean }>;

function ConditionsMap({ camera, isUnderWay, children }: MapProps) {
  const store = useAppStore();
  const openMapDetail = useOpenMapDetail();
  const playHaptic = useHaptics();
  const { baseMap, opacity, showsContours } = useLocalState(layerSelectionState);
  const layerView = useSelectedLayerView();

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
    <ThemedMap
      camera={camera}
      accessibilityLabel="Conditions map"
      baseMap={baseMap}
      hasRasterOverlay
      isUnderSheets
      showsUserLocation={!isUnderWay}
      onPress={openDetail}
      onLongPress={dropPin}
      onCameraMove={(region) => moveCrosshair(store, region)}
    >
      <OceanLayers
        view={layerView}
        opacity={opacity}
        baseMap={baseMap}
        showsContours={showsContours}
      />
      {children}
    </ThemedMap>
  );
}

export function ConditionsMapScreen() {
  const camera = useHomeCamera();
  const isUnderWay = useUnderWayMode(camera);
  const selection = useLocalState(layerSelectionState);
  const isCovered = useNavigationState(({ routes }) => routes.some(doesRouteCoverMap));
  // A link or a notification can open an editor at launch, and the map then waits until it closes.
  const [hasBeenVisible, setHasBeenVisible] = useState(!isCovered);
  if (!isCovered && !hasBeenVisible) setHasBeenVisible(true);

  return (
    <View style={StyleSheet.absoluteFill}>
      <StepsPausedContext value={isCovered}>
        <LayerViewProvider isEnabled={hasBeenVisible}>
          {hasBeenVisible && (
            <ConditionsMap camera={camera} isUnderWay={isUnderWay}>
              <MapMarkers selection={selection} />
              <AreaOutlines />
              <TrackLayer />
              {isUnderWay && <NavigationLayer />}
              <SelectionLayer />
            </ConditionsMap>
          )}
          {isUnderWay && <ScreenWakeLock />}
          {selection.showsCrosshair && <MapCrosshair />}
          <TopControls isUnderWay={isUnderWay} />
          <BottomControls camera={camera} isUnderWay={isUnderWay} />
        </LayerViewProvider>
      </StepsPausedContext>
    </View>
  );
}
