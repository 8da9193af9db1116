import { useEffect } from 'react';
import { SelectedPin } from '@/map/components/markers';
import { revealPosition } from '@/map/homeCamera';
import { getSpotGlyph } from '@/spots/spotAppearance';
import { useAppStore } from '@/store/StoreContext';
import { WRECK_GLYPH } from '@/wrecks/useWreckMarkerLayer';
import { useMapSelection, type MapSelection } from '../hooks/useMapSelection';
import { useSelectedPoint } from '../hooks/useSelectedPoint';

function SelectionPin({ wreckId, ...params }: MapSelection) {
  const store = useAppStore();
  const { position, spot } = useSelectedPoint(params);
  const glyph = wreckId === undefined ? spot && getSpotGlyph(spot) : WRECK_GLYPH;
  useEffect(() => revealPosition(store, position), [store, position]);
  return <SelectedPin {...glyph} position={position} label="Selected position" />;
}

/** Marks the position of the open sheet. */
export function SelectionLayer() {
  const selection = useMapSelection();
  return selection ? <SelectionPin {...selection} /> : null;
}
