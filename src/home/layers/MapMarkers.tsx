import { useEffect, useState } from 'react';
import { useCatchMarkerLayer } from '@/catches/hooks/useCatchMarkerLayer';
import { StackedMarkers } from '@/map/components/ClusteredMarkers';
import { useMarkerGroups } from '@/map/hooks/useMarkerGroups';
import { useSpotMarkerLayer } from '@/spots/hooks/useSpotMarkerLayer';
import type { AppStore } from '@/store/appStore';
import { subscribeToEvent } from '@/store/events';
import { useAppStore } from '@/store/StoreContext';
import { useWreckMarkerLayer } from '@/wrecks/useWreckMarkerLayer';
import { useMapSelection } from '../mapSelection';
import { updateLayerSelection, type LayerSelection } from './layerSelection';

function showSpotLayer(store: AppStore): void {
  updateLayerSelection(store, { showsSpots: true }).catch((error) =>
    store.services.logger.logError('Show the spot layer', error),
  );
}

/** `selectedId` is that of the spot or wreck that was last opened, also after its sheet closes. */
function useSelectedMarker(): { selectedId: string | undefined; isOpen: boolean } {
  const mapSelection = useMapSelection();
  const openId = mapSelection?.wreckId ?? mapSelection?.spotId;
  const [selectedId, setSelectedId] = useState(openId);
  if (openId !== undefined && openId !== selectedId) setSelectedId(openId);
  return { selectedId, isOpen: openId !== undefined };
}

export function MapMarkers({ selection }: { selection: LayerSelection }) {
  const store = useAppStore();
  const { selectedId, isOpen } = useSelectedMarker();
  const spotGroups = useMarkerGroups(useSpotMarkerLayer(selection.showsSpots), selectedId);
  const wreckGroups = useMarkerGroups(useWreckMarkerLayer(selection.showsWrecks), selectedId);
  const catchGroups = useMarkerGroups(useCatchMarkerLayer(selection.showsCatches));
  const groups = [...spotGroups, ...wreckGroups, ...catchGroups];

  useEffect(() => subscribeToEvent(store, 'spotReveal', () => showSpotLayer(store)), [store]);

  // While its sheet is open, `SelectionLayer` draws the selected item as a pin.
  return <StackedMarkers groups={isOpen ? groups.filter((group) => !group.isSelected) : groups} />;
}
