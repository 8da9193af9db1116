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
import { useBaseMap } from './useBaseMap';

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
  const background = useBaseMap(map, props);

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
      style={{ position: 'absolute', inset: 0, zIndex: 0, background }}
    >
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </div>
  );
}
