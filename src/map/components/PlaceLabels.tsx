import { useCallback } from 'react';
import type { PlaceKind } from '@domain/places/places';
import { BASE_MAP_COLORS } from '@/services/mapView';
import { useTheme } from '@/ui/theme/useTheme';
import { useIsOffline } from '../hooks/useIsOffline';
import { useMapRegion } from '../hooks/useMapRegion';
import { listViewPlaces } from '../labelLayout';
import { MapLabels } from './MapLabels';

// Google's map names the other kinds.
const ONLINE_KINDS: PlaceKind[] = ['fishingGround'];
const OFFLINE_KINDS: PlaceKind[] = ['fishingGround', 'inlet', 'bay', 'town'];

export function PlaceLabels() {
  const region = useMapRegion();
  const { mode } = useTheme();
  const kinds = useIsOffline() ? OFFLINE_KINDS : ONLINE_KINDS;
  const listCandidates = useCallback(() => {
    const townStyle = { color: BASE_MAP_COLORS[mode].label };
    const waterStyle = { color: BASE_MAP_COLORS[mode].waterLabel, fontStyle: 'italic' } as const;
    return listViewPlaces(region, kinds).map((place) => ({
      position: place,
      text: place.name,
      ...(place.kind === 'town' ? townStyle : waterStyle),
    }));
  }, [region, kinds, mode]);
  return <MapLabels kind="place" listCandidates={listCandidates} />;
}
