import { createContext, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker, Overlay, Polyline } from 'react-native-maps';
import type {
  MapImageOverlayProps,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from '@/services/mapView';
import { convertToLatLng } from './conversions';

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

// Long enough for layout and glyph rendering on a slow phone.
const REDRAW_DURATION_MS = 700;

// Draws even the lowest line above image overlays.
const POLYLINE_Z_INDEX = 3;

/** Android ignores `tappable`, so a marker with no action passes its tap to the map's handler. */
export const MapPressContext = createContext<MapViewProps['onPress']>(undefined);

export function GoogleMarker(props: MapMarkerProps) {
  return <BitmapMarker key={props.contentKey} {...props} />;
}

/** A marker that tracks its view is rasterized on every frame, so tracking ends after mounting. */
function BitmapMarker(props: MapMarkerProps) {
  const { position, anchor = 'center', zIndex, rotationDeg, onPress, children } = props;
  const onMapPress = onPress ? undefined : use(MapPressContext);
  const [isTrackingView, setIsTrackingView] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(position)}
      anchor={ANCHOR_POINTS[anchor]}
      zIndex={zIndex}
      rotation={rotationDeg}
      tracksViewChanges={isTrackingView}
      tappable={onPress !== undefined}
      stopPropagation
      onPress={() => (onPress ? onPress() : onMapPress?.({ lat: position.lat, lon: position.lon }))}
    >
      {/* The bitmap takes the size of the first native child, which must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

/** Android ignores `opacity`, so the image supplies its own alpha. */
export function GoogleImageOverlay({ uri, bounds }: MapImageOverlayProps) {
  const { north, east, south, west } = bounds;

  return (
    <Overlay
      // Images load asynchronously. Remounting keeps the previous one off the new bounds.
      key={[north, east, south, west].join()}
      image={{ uri }}
      bounds={[
        [north, east],
        [south, west],
      ]}
    />
  );
}

export function GooglePolyline({ points, color, width, zIndex = 0 }: MapPolylineProps) {
  const coordinates = points.map(convertToLatLng);

  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={POLYLINE_Z_INDEX + zIndex}
    />
  );
}
