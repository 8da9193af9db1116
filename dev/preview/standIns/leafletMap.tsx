import * as Leaflet from 'leaflet';
import { useContext, useEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import type {
  MapComponents,
  MapImageOverlayProps,
  MapMarkerProps,
  MapPolylineProps,
} from '@/services/mapView';
import { LeafletMapContext, LeafletMapView } from './LeafletMapView';

function useLayer(layer: Leaflet.Layer): void {
  const map = useContext(LeafletMapContext);
  useEffect(() => {
    map?.addLayer(layer);
    return () => void layer.remove();
  }, [map, layer]);
}

function Marker({
  position,
  anchor,
  zIndex = 0,
  rotationDeg = 0,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const isInteractive = onPress !== undefined;
  const marker = useMemo(
    () =>
      Leaflet.marker([position.lat, position.lon], {
        icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
        interactive: isInteractive,
        keyboard: false,
        zIndexOffset: zIndex * 1000,
      }),
    [position.lat, position.lon, element, isInteractive, zIndex],
  );
  useLayer(marker);
  useEffect(() => {
    marker.on('click', () => onPress?.());
    return () => void marker.off('click');
  }, [marker, onPress]);

  const transform = `translate(-50%, ${anchor === 'bottom' ? '-100%' : '-50%'}) rotate(${rotationDeg}deg)`;
  return createPortal(
    <div
      role={isInteractive ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={{ position: 'absolute', width: 'max-content', transform }}
    >
      {children}
    </div>,
    element,
  );
}

/** As on a phone, the previous image stays until the one at a new `uri` has loaded. */
function ImageOverlay({ uri, bounds: { south, west, north, east } }: MapImageOverlayProps) {
  const overlay = useMemo(
    () => Leaflet.imageOverlay('', Leaflet.latLngBounds([south, west], [north, east])),
    [south, west, north, east],
  );
  useEffect(() => void overlay.setUrl(uri), [overlay, uri]);
  useLayer(overlay);
  return null;
}

function Polyline({ points, color, width }: MapPolylineProps) {
  useLayer(
    useMemo(() => {
      const latLngs = points.map(({ lat, lon }) => Leaflet.latLng(lat, lon));
      return Leaflet.polyline(latLngs, { color, weight: width, interactive: false });
    }, [points, color, width]),
  );
  return null;
}

export const leafletMap: MapComponents = {
  MapView: LeafletMapView,
  Marker,
  ImageOverlay,
  Polyline,
};
