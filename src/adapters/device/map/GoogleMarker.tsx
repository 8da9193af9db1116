import { createContext, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps, MapViewProps } from '@/services/mapView';
import { convertToLatLng } from './conversions';

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

// Long enough for layout and glyph rendering on a slow phone.
const REDRAW_DURATION_MS = 700;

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
