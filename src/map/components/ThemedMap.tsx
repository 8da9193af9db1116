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
import { useIsOffline } from '../hooks/useIsOffline';
import { createLabelSpace, LabelSpaceContext } from '../hooks/useLabelSpace';
import { MapContext } from '../hooks/useMapContext';
import { useLocationPermission } from '../hooks/useUserLocation';
import type { MarkerChoice } from '../markerGroups';
import { useSheetHeight } from './AboveSheet';
import { MapCredit } from './MapFooter';
import { MarkerChoiceCard } from './MarkerChoiceCard';
import { PlaceLabels } from './PlaceLabels';
import { RasterOverlay } from './RasterOverlay';

type Props = Pick<
  MapViewProps,
  | 'accessibilityLabel'
  | 'baseMap'
  | 'isStatic'
  | 'showsUserLocation'
  | 'onPress'
  | 'onLongPress'
  | 'children'
> & {
  camera: MapCamera;
  /** The children include a RasterOverlay, and the screen a MapFooter, in place of the map's own. */
  hasRasterOverlay?: boolean;
  /** Keeps the provider's logo above the open sheet. */
  isUnderSheets?: boolean;
  /** Receives the region during a gesture and at each stop, and the target during an animation. */
  onCameraMove?(region: MapRegion): void;
};

/** Fills its parent. Children are markers, overlays and polylines, never plain views. */
export function ThemedMap({
  camera,
  hasRasterOverlay = false,
  isUnderSheets = false,
  showsUserLocation = true,
  onPress,
  onCameraMove,
  children,
  ...mapProps
}: Props) {
  const { MapView } = useServices().map;
  const { mode } = useTheme();
  const isOffline = useIsOffline();
  const permission = useLocationPermission();
  const insets = useSafeAreaInsets();
  const sheetHeight = useSheetHeight();
  const bottomInset = insets.bottom + (isUnderSheets ? sheetHeight : 0);
  const [initialRegion] = useState(() => getTargetRegion(camera));
  const [labelSpace] = useState(createLabelSpace);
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
          >
            <LabelSpaceContext value={labelSpace}>
              {!hasRasterOverlay && <RasterOverlay />}
              {!mapProps.isStatic && <PlaceLabels />}
              {children}
            </LabelSpaceContext>
          </MapView>
        </MapContext>
        {isOffline && !hasRasterOverlay && (
          <MapCredit bottom={mapProps.isStatic ? 0 : bottomInset} />
        )}
      </View>
      {choices && <MarkerChoiceCard choices={choices} onClose={() => setChoices(null)} />}
    </>
  );
}
