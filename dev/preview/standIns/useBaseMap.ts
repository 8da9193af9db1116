import * as Leaflet from 'leaflet';
import { useEffect, useSyncExternalStore } from 'react';
import { listCoastLines, listLandRings } from '@domain/coastline/land';
import type { Position } from '@domain/geo';
import { BASE_MAP_COLORS, type MapViewProps } from '@/services/mapView';

// The preview has no imagery.
const SATELLITE_COLORS = { water: '#12314A', land: '#46583A', border: '#8C8A66' };

// Roughly what Google's map shows where it has no tiles.
const BLANK_COLORS = { day: '#EFEDE8', dusk: '#202428', night: '#202428' };

// Beyond each edge, as a fraction of the view.
const DRAWN_MARGIN = 0.5;

function subscribeToConnection(listener: () => void) {
  const controller = new AbortController();
  window.addEventListener('online', listener, controller);
  window.addEventListener('offline', listener, controller);
  return () => controller.abort();
}

function convertToLatLngs(lines: Position[][]): Leaflet.LatLng[][] {
  return lines.map((line) => line.map(({ lat, lon }) => Leaflet.latLng(lat, lon)));
}

/**
 * Draws the bundled coastline in place of Google's tiles, and nothing while the browser is offline.
 * Returns the color of the map's background.
 */
export function useBaseMap(map: Leaflet.Map | null, { themeMode, baseMap }: MapViewProps): string {
  const isOnline = useSyncExternalStore(subscribeToConnection, () => navigator.onLine);
  const colors = baseMap === 'satellite' ? SATELLITE_COLORS : BASE_MAP_COLORS[themeMode];

  useEffect(() => {
    if (!map || !isOnline) return;
    // The tile pane is below image overlays, as Google's base map is.
    const options = { pane: 'tilePane', interactive: false, smoothFactor: 0.3 };
    const land = Leaflet.polygon([], {
      ...options,
      stroke: false,
      fillColor: colors.land,
      fillOpacity: 1,
    });
    const coast = Leaflet.polyline([], { ...options, color: colors.border, weight: 1 });
    const layers = Leaflet.layerGroup([land, coast]).addTo(map);

    const drawView = () => {
      const view = map.getBounds().pad(DRAWN_MARGIN);
      const bounds = {
        south: view.getSouth(),
        west: view.getWest(),
        north: view.getNorth(),
        east: view.getEast(),
      };
      land.setLatLngs(convertToLatLngs(listLandRings(bounds)));
      coast.setLatLngs(convertToLatLngs(listCoastLines(bounds)));
    };
    drawView();
    map.on('moveend', drawView);
    return () => {
      map.off('moveend', drawView);
      layers.remove();
    };
  }, [map, colors, isOnline]);

  return isOnline ? colors.water : BLANK_COLORS[themeMode];
}
