import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import NativeMapView, {
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import {
  BASE_MAP_COLORS,
  type BaseMapColors,
  type MapRegion,
  type MapViewProps,
} from '@/services/mapView';
import {
  convertFromLatLng,
  convertFromNativeRegion,
  convertToNativeRegion,
  TOP_OVERFLOW,
  type FrameSize,
} from './conversions';
import { MapPressContext } from './GoogleOverlays';

const ANIMATION_DURATION_MS = 350;

// Keeps the view narrower than 180°, beyond which native bounds are ambiguous.
const MIN_ZOOM = 2.5;
// iOS sets both limits together, and reads a missing maximum as 0.
const MAX_ZOOM = 20;

type PressEvent = { nativeEvent: { coordinate: LatLng; action?: string } };

/** Resembles a nautical chart: flat land, faint roads, named waters and no businesses. */
function createMapStyle(palette: BaseMapColors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  const createColorRule = (featureType: string, elementType: string, color: string) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });

  return [
    createColorRule('all', 'geometry', palette.land),
    createColorRule('all', 'labels.text.fill', palette.label),
    createColorRule('all', 'labels.text.stroke', palette.land),
    createColorRule('administrative', 'geometry.stroke', palette.border),
    createColorRule('road', 'geometry', palette.road),
    createColorRule('water', 'geometry', palette.water),
    createColorRule('water', 'labels.text.fill', palette.waterLabel),
    createColorRule('water', 'labels.text.stroke', palette.water),
    { featureType: 'all', elementType: 'labels.icon', stylers: hidden },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'administrative.land_parcel', stylers: hidden },
  ];
}

export function GoogleMapView(props: MapViewProps) {
  const [frame, setFrame] = useState<FrameSize>();

  function measureFrame({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setFrame(layout);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]} onLayout={measureFrame}>
      {frame && <MeasuredMapView {...props} frame={frame} />}
    </View>
  );
}

function MeasuredMapView({
  frame,
  ref,
  accessibilityLabel,
  initialRegion,
  themeMode,
  baseMap,
  showsUserLocation = false,
  isStatic = false,
  bottomInset = 0,
  onPress,
  onLongPress,
  onRegionChange,
  onCameraMove,
  onGesture,
  children,
}: MapViewProps & { frame: FrameSize }) {
  const nativeMap = useRef<NativeMapView>(null);
  const isReady = useRef(false);
  const pendingRegion = useRef<MapRegion | null>(null);

  // The native map discards camera commands until it is ready.
  function animateToRegion(region: MapRegion) {
    if (isReady.current) {
      nativeMap.current?.animateToRegion(
        convertToNativeRegion(region, frame),
        ANIMATION_DURATION_MS,
      );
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

  function reportRegion(region: Region, listener?: (region: MapRegion) => void) {
    // A map that has no layout yet reports an empty region.
    if (region.latitudeDelta > 0) listener?.(convertFromNativeRegion(region, frame));
  }

  function handleCameraMove(region: Region, { isGesture }: { isGesture?: boolean }) {
    if (isGesture) onGesture?.();
    reportRegion(region, onCameraMove);
  }

  return (
    <NativeMapView
      ref={nativeMap}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, styles.map]}
      accessibilityLabel={accessibilityLabel}
      initialRegion={convertToNativeRegion(initialRegion, frame)}
      mapPadding={{ top: bottomInset, bottom: bottomInset, left: 0, right: 0 }}
      mapType={baseMap === 'satellite' ? 'hybrid' : 'standard'}
      customMapStyle={createMapStyle(BASE_MAP_COLORS[themeMode])}
      loadingBackgroundColor={BASE_MAP_COLORS[themeMode].water}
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
      onRegionChange={handleCameraMove}
      onRegionChangeComplete={(region) => reportRegion(region, onRegionChange)}
    >
      <MapPressContext value={onPress}>{children}</MapPressContext>
    </NativeMapView>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  map: { top: -TOP_OVERFLOW },
});
