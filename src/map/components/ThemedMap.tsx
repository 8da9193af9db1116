import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Position } from '@domain/geo';
import type { MapRegion, MapViewHandle, MapViewProps } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/theme/useTheme';
import {
  attachView,
  beginGesture,
  getTargetRegion,
  type MapCamera,
  setCameraRegion,
} from '../camera';
import { MapContext } from '../hooks/useMapContext';
import { useLocationPermission } from '../hooks/useUserLocation';
import type { MarkerChoice } from '../markerGroups';
import { useSheetHeight } from './AboveSheet';
import { MarkerChoiceCard } from './MarkerChoiceCard';

type Props = Pick<
  MapViewProps,
  'accessibilityLabel' | 'isStatic' | 'showsUserLocation' | 'onPress' | 'onLongPress' | 'children'
> & {
  camera: MapCamera;
  /** Keeps the provider's logo above the open sheet. */
  isUnderSheets?: boolean;
  /** Receives the region during a gesture and at each stop, and the target during an animation. */
  onCameraMove?(region: MapRegion): void;
};

/** Fills its parent. Children are markers, overlays and polylines, never plain views. */
export function ThemedMap({
  camera,
  isUnderSheets = false,
  showsUserLocation = true,
  onPress,
  onCameraMove,
  ...mapProps
}: Props) {
  const { MapView } = useServices().map;
  const { mode } = useTheme();
  const permission = useLocationPermission();
  const insets = useSafeAreaInsets();
  const sheetHeight = useSheetHeight();
  const bottomInset = insets.bottom + (isUnderSheets ? sheetHeight : 0);
  const [initialRegion] = useState(() => getTargetRegion(camera));
  const [choices, setChoices] = useState<MarkerChoice[] | null>(null);
  const context = useMemo(() => ({ camera, showChoices: setChoices }), [camera]);
  const setView = useCallback((view: MapViewHandle | null) => attachView(camera, view), [camera]);

  function handlePress(position: Position) {
    if (choices) setChoices(null);
    else onPress?.(position);
  }

  function handleCameraStop(region: MapRegion) {
    setCameraRegion(camera, region);
    onCameraMove?.(region);
  }

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapContext value={context}>
          <MapView
            {...mapProps}
            ref={setView}
            initialRegion={initialRegion}
            themeMode={mode}
            showsUserLocation={showsUserLocation && !mapProps.isStatic && permission === 'granted'}
            bottomInset={mapProps.isStatic ? 0 : bottomInset}
            onGesture={() => beginGesture(camera)}
            onPress={handlePress}
            onCameraMove={onCameraMove && ((region) => onCameraMove(camera.target ?? region))}
            onRegionChange={handleCameraStop}
          />
        </MapContext>
      </View>
      {choices && <MarkerChoiceCard choices={choices} onClose={() => setChoices(null)} />}
    </>
  );
}
