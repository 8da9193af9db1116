import { useCallback } from 'react';
import type { PlaceKind } from '@domain/places/places';
import { BASE_MAP_COLORS } from '@/services/mapView';
import { useSteps } from '@/ui/hooks/useSteps';
import { useTheme } from '@/ui/theme/useTheme';
import { useIsOffline } from '../hooks/useIsOffline';
import { useMapRegion } from '../hooks/useMapRegion';
import { selectLabeledPlaces } from '../placeLabels';
import { MapLabel, type LabelStyle } from './MapLabel';

// Google's map names the other kinds.
const ONLINE_KINDS: PlaceKind[] = ['fishingGround'];
const OFFLINE_KINDS: PlaceKind[] = ['fishingGround', 'inlet', 'bay', 'town'];

export function PlaceLabels() {
  const region = useMapRegion();
  const { mode, colors } = useTheme();
  const kinds = useIsOffline() ? OFFLINE_KINDS : ONLINE_KINDS;
  const places = useSteps(useCallback(() => selectLabeledPlaces(region, kinds), [region, kinds]));

  const { label, waterLabel } = BASE_MAP_COLORS[mode];
  const townStyle: LabelStyle = { fontSize: 12, color: label, haloColor: colors.onAccent };
  const waterStyle: LabelStyle = { ...townStyle, color: waterLabel, fontStyle: 'italic' };
  return places?.map((place) => (
    <MapLabel
      key={place.id}
      position={place}
      text={place.name}
      {...(place.kind === 'town' ? townStyle : waterStyle)}
    />
  ));
}
