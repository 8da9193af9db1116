import { useMemo } from 'react';
import { formatNumber } from '@domain/numberText';
import { useHaptics } from '@/ui/hooks/useHaptics';
import type { IconName } from '@/ui/Icon';
import type { ThemeColor } from '@/ui/theme/themes';
import { clusterItems, type MapItem } from '../clusterItems';
import { expandCluster } from '../expandCluster';
import { useMapContext } from '../hooks/useMapContext';
import { useMapRegion } from '../hooks/useMapRegion';
import { ClusterMarker, DiscMarker } from './markers';

// A map stays smooth with about 150 markers, which three layers share.
const DEFAULT_MAX_MARKER_COUNT = 50;

type ItemDescription = {
  label: string;
  /** Distinguishes the item in a list of the items at one position. */
  subtitle?: string;
  icon: IconName;
  color?: ThemeColor;
};

type Props<Item> = {
  items: readonly Item[];
  color: ThemeColor;
  /** Completes a cluster's label, as in "12 catches". */
  pluralName: string;
  maxMarkerCount?: number;
  describeItem(item: Item): ItemDescription;
  /** Overrides `color` for one cluster. */
  getClusterColor?(items: Item[]): ThemeColor | undefined;
  onPressItem(item: Item): void;
};

export function ClusteredMarkers<Item extends MapItem>({
  items,
  color,
  pluralName,
  maxMarkerCount = DEFAULT_MAX_MARKER_COUNT,
  describeItem,
  getClusterColor,
  onPressItem,
}: Props<Item>) {
  const { camera, showChoices } = useMapContext();
  const region = useMapRegion();
  const playHaptic = useHaptics();
  const clusters = useMemo(
    () => clusterItems(items, region, maxMarkerCount),
    [items, region, maxMarkerCount],
  );

  function selectItem(item: Item) {
    playHaptic('selection');
    onPressItem(item);
  }

  function openCluster(members: Item[]) {
    if (expandCluster(camera, members)) return;
    showChoices(
      members.map((item) => {
        const { label, subtitle } = describeItem(item);
        return { id: item.id, title: label, subtitle, onPress: () => selectItem(item) };
      }),
    );
  }

  return clusters.map(({ position, items: members }) => {
    const [firstItem] = members;
    if (members.length > 1) {
      return (
        <ClusterMarker
          key={firstItem.id}
          position={position}
          color={getClusterColor?.(members) ?? color}
          count={members.length}
          label={`${formatNumber(members.length)} ${pluralName}`}
          onPress={() => openCluster(members)}
        />
      );
    }

    const description = describeItem(firstItem);
    return (
      <DiscMarker
        key={firstItem.id}
        position={position}
        color={description.color ?? color}
        icon={description.icon}
        label={description.label}
        onPress={() => selectItem(firstItem)}
      />
    );
  });
}
