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
      style={{ position: 'absolute', display: 'flex', width: 'max-content', transform }}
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

/** Leaflet orders lines only by pane. These panes lie between its overlays and its markers. */
function getLinePaneName(map: Leaflet.Map, zIndex: number): string {
  const name = `lines${zIndex}`;
  if (!map.getPane(name)) map.createPane(name).style.zIndex = String(450 + zIndex);
  return name;
}

function Polyline({ points, color, width, zIndex = 0 }: MapPolylineProps) {
  const map = useContext(LeafletMapContext)!;
  useLayer(
    useMemo(() => {
      const latLngs = points.map(({ lat, lon }) => Leaflet.latLng(lat, lon));
      const pane = getLinePaneName(map, zIndex);
      const options = { color, weight: width, pane, smoothFactor: 0, interactive: false };
      return Leaflet.polyline(latLngs, options);
    }, [map, points, color, width, zIndex]),
  );
  return null;
}

export const leafletMap: MapComponents = {
  MapView: LeafletMapView,
  Marker,
  ImageOverlay,
  Polyline,
};
