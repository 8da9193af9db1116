import { useDeferredValue, useMemo } from 'react';
import { formatNumber } from '@domain/text/numberText';
import { useHaptics } from '@/ui/hooks/useHaptics';
import type { ThemeColor } from '@/ui/theme';
import { clusterItems, DEFAULT_MAX_MARKER_COUNT, type MapItem } from '../clusterItems';
import type { MarkerChoice, MarkerGlyph, MarkerGroup } from '../markerGroups';
import { useMapRegion } from './useMapRegion';

type ItemAppearance = Partial<MarkerGlyph> & {
  label: string;
  /** Printed by the marker when there is room. */
  name?: string;
  /** Distinguishes the item in a list of the items at one position. */
  subtitle?: string;
};

export type MarkerLayer<Item> = MarkerGlyph & {
  /** Undefined while the layer is hidden. */
  items: readonly Item[] | undefined;
  /** Completes a cluster's label, as in "12 catches". */
  pluralName: string;
  maxMarkerCount?: number;
  getItemAppearance(item: Item): ItemAppearance;
  /** Overrides `color` for one cluster. */
  getClusterColor?(items: Item[]): ThemeColor | undefined;
  /** Orders the list of the items at one position. The default order is by label. */
  sortItems?(items: Item[]): Item[];
  onPressItem(item: Item): void;
};

/** Clusters the items of `layer` that are in view. The item `selectedId` is a group of its own. */
export function useMarkerGroups<Item extends MapItem>(
  layer: MarkerLayer<Item>,
  selectedId?: string,
): MarkerGroup[] {
  const { pluralName, maxMarkerCount = DEFAULT_MAX_MARKER_COUNT } = layer;
  // Deferred, so that the screen that saved or filtered the items renders first.
  const items = useDeferredValue(layer.items);
  const region = useMapRegion();
  const playHaptic = useHaptics();
  const clusters = useMemo(
    () => (items ? clusterItems(items, region, maxMarkerCount, selectedId) : []),
    [items, region, maxMarkerCount, selectedId],
  );

  function createChoice(item: Item): MarkerChoice {
    const { label, subtitle, icon, color } = layer.getItemAppearance(item);
    function selectItem() {
      playHaptic('selection');
      layer.onPressItem(item);
    }
    return {
      title: label,
      subtitle,
      icon: icon ?? layer.icon,
      color: color ?? layer.color,
      onPress: selectItem,
    };
  }

  function getClusterAppearance(members: Item[]): ItemAppearance {
    return {
      label: `${formatNumber(members.length)} ${pluralName}`,
      color: layer.getClusterColor?.(members),
    };
  }

  function listChoices(members: Item[]): MarkerChoice[] {
    if (layer.sortItems) return layer.sortItems(members).map(createChoice);
    const collator = new Intl.Collator('en-US', { numeric: true });
    return members.map(createChoice).sort((a, b) => collator.compare(a.title, b.title));
  }

  return clusters.map(({ position, items: members }) => {
    const [firstItem] = members;
    const appearance =
      members.length > 1 ? getClusterAppearance(members) : layer.getItemAppearance(firstItem);
    return {
      id: `${pluralName}/${firstItem.id}`,
      kind: pluralName,
      label: appearance.label,
      name: appearance.name,
      icon: appearance.icon ?? layer.icon,
      color: appearance.color ?? layer.color,
      isSelected: firstItem.id === selectedId,
      position,
      items: members,
      listChoices: () => listChoices(members),
    };
  });
}
