import 'leaflet/dist/leaflet.css';
import * as Leaflet from 'leaflet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { normalizeLon, type Position } from '@domain/geo';
import type { MapRegion, MapViewProps } from '@/services/mapView';
import { createLandLayer } from './landLayer';

const MAP_COLORS = {
  day: { water: '#BBDDEE', land: '#F1EEE4', coast: '#8FA9B5' },
  dusk: { water: '#122433', land: '#28333C', coast: '#4B5E6C' },
  night: { water: '#050000', land: '#33220A', coast: '#634416' },
};

export const LeafletMapContext = createContext<Leaflet.Map | null>(null);

function convertToPosition({ lat, lng }: Leaflet.LatLng): Position {
  return { lat, lon: normalizeLon(lng) };
}

function convertToBounds({ lat, lon, latSpan, lonSpan }: MapRegion): Leaflet.LatLngBounds {
  return Leaflet.latLngBounds(
    [lat - latSpan / 2, lon - lonSpan / 2],
    [lat + latSpan / 2, lon + lonSpan / 2],
  );
}

function showRegion(map: Leaflet.Map, region: MapRegion): void {
  map.fitBounds(convertToBounds(region), { animate: false });
}

function getRegion(map: Leaflet.Map): MapRegion {
  const bounds = map.getBounds();
  return {
    ...convertToPosition(bounds.getCenter()),
    latSpan: bounds.getNorth() - bounds.getSouth(),
    lonSpan: bounds.getEast() - bounds.getWest(),
  };
}

/** A right click stands in for a long press. */
export function LeafletMapView({ ref, children, ...props }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const pendingRegionRef = useRef<MapRegion | null>(props.initialRegion);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const colors = MAP_COLORS[props.themeMode];

  const reportPress = useEffectEvent((position: Position) => props.onPress?.(position));
  const reportLongPress = useEffectEvent((position: Position) => props.onLongPress?.(position));
  const reportRegion = useEffectEvent((region: MapRegion) => props.onRegionChange?.(region));
  const reportMove = useEffectEvent((region: MapRegion) => props.onCameraMove?.(region));
  const reportGesture = useEffectEvent(() => props.onGesture?.());
  const createMap = useEffectEvent((container: HTMLElement) =>
    Leaflet.map(container, {
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: false,
      zoomSnap: 0,
      maxZoom: 20,
      worldCopyJump: true,
      trackResize: false,
      dragging: !props.isStatic,
      scrollWheelZoom: !props.isStatic,
    }),
  );

  useEffect(() => {
    const container = containerRef.current!;
    let createdMap: Leaflet.Map | undefined;
    // The navigator hides a covered screen, and Leaflet cannot fit bounds to an empty container.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      const visibleMap = (createdMap ??= createMap(container)
        .on('click', ({ latlng }) => reportPress(convertToPosition(latlng)))
        .on('contextmenu', ({ latlng }) => reportLongPress(convertToPosition(latlng)))
        .on('drag', () => reportGesture())
        .on('move', ({ target }) => reportMove(getRegion(target)))
        .on('moveend', ({ target }) => reportRegion(getRegion(target))));
      visibleMap.invalidateSize();
      if (pendingRegionRef.current) showRegion(visibleMap, pendingRegionRef.current);
      pendingRegionRef.current = null;
      setMap(visibleMap);
      reportRegion(getRegion(visibleMap));
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap?.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    const style = { color: colors.coast, weight: 1, fillColor: colors.land, fillOpacity: 1 };
    // The tile pane is below image overlays, as Google's base map is.
    const layer = createLandLayer({ ...style, pane: 'tilePane', interactive: false }).addTo(map);
    return () => void layer.remove();
  }, [map, colors]);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (map?.getContainer().clientHeight) showRegion(map, region);
      else pendingRegionRef.current = region;
    },
  }));

  return (
    <div
      ref={containerRef}
      aria-label={props.accessibilityLabel}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.water }}
    >
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </div>
  );
}
