import type { MapItem } from '../clusterItems';
import { useMarkerGroups, type MarkerLayer } from '../hooks/useMarkerGroups';
import { StackedMarkers } from './StackedMarkers';

/** The markers of a map that has one kind of item. A child of ThemedMap. */
export function ClusteredMarkers<Item extends MapItem>(layer: MarkerLayer<Item>) {
  return <StackedMarkers groups={useMarkerGroups(layer)} />;
}
