import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { type LatLng, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import type { MapRegion, MapViewProps } from '@/services/mapView';
import { convertFromLatLng, convertFromNativeRegion, convertToNativeRegion } from './conversions';
import { createMapStyle, MAP_PALETTES } from './mapStyles';

const ANIMATION_DURATION_MS = 350;

// Keeps the view narrower than 180°, beyond which native bounds are ambiguous.
const MIN_ZOOM = 2.5;
// iOS sets both limits together, and reads a missing maximum as 0.
const MAX_ZOOM = 20;

type PressEvent = { nativeEvent: { coordinate: LatLng; action?: string } };

function reportRegion(region: Region, listener?: (region: MapRegion) => void) {
  // A map that has no layout yet reports an empty region.
  if (region.latitudeDelta > 0) listener?.(convertFromNativeRegion(region));
}

export function GoogleMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  themeMode,
  showsUserLocation = false,
  isStatic = false,
  onPress,
  onLongPress,
  onRegionChange,
  onCameraMove,
  children,
}: MapViewProps) {
  const nativeMap = useRef<NativeMapView>(null);
  const isReady = useRef(false);
  const pendingRegion = useRef<MapRegion | null>(null);

  // The native map discards camera commands until it is ready.
  function animateToRegion(region: MapRegion) {
    if (isReady.current) {
      nativeMap.current?.animateToRegion(convertToNativeRegion(region), ANIMATION_DURATION_MS);
    } else {
      pendingRegion.current = region;
    }
  }

  useImperativeHandle(ref, () => ({ animateToRegion }));

  // Android repeats this event when the map is attached to the window again.
  function handleReady() {
    if (isReady.current) return;
    isReady.current = true;
    if (pendingRegion.current) animateToRegion(pendingRegion.current);
  }

  function handlePress({ nativeEvent }: PressEvent) {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  return (
    <NativeMapView
      ref={nativeMap}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={convertToNativeRegion(initialRegion)}
      customMapStyle={createMapStyle(MAP_PALETTES[themeMode])}
      loadingBackgroundColor={MAP_PALETTES[themeMode].water}
      userInterfaceStyle={themeMode === 'day' ? 'light' : 'dark'}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onPress={handlePress}
      onPoiClick={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
      onRegionChange={(region) => reportRegion(region, onCameraMove)}
      onRegionChangeComplete={(region) => reportRegion(region, onRegionChange)}
    >
      {children}
    </NativeMapView>
  );
}
