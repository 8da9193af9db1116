import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { formatCount } from '@domain/text/numberText';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useUserPosition } from '@/map/hooks/useUserLocation';
import { setLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { IconButton } from '@/ui/IconButton';
import type { Option } from '@/ui/options';
import { NoRecords, RecordList } from '@/ui/RecordList';
import { SearchField } from '@/ui/SearchField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useSortedSpots } from '../hooks/useSortedSpots';
import { searchSpots, spotOrderState, type SpotOrder } from '../spotList';
import { SpotRow } from './SpotRow';

const ORDER_OPTIONS: Option<SpotOrder>[] = [
  { value: 'name', label: 'A to Z' },
  { value: 'distance', label: 'Nearest' },
];

function NoSpots() {
  return (
    <NoRecords
      collection="spots"
      icon="map-marker"
      color="spots"
      title="No spots yet"
      message="Touch and hold the map to drop a pin, then tap Save spot."
      action={{ label: 'Import Waypoints', onPress: () => router.push('/import-export') }}
    />
  );
}

function NoMatches() {
  return (
    <EmptyState
      icon="magnify"
      title="No matching spots"
      message="Check the spelling or try fewer words."
    />
  );
}

export function SpotListScreen() {
  const store = useAppStore();
  const order = useLocalState(spotOrderState);
  const userPosition = useUserPosition();
  const mapRegion = useMapRegion();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const spots = useSortedSpots(order === 'distance' ? (userPosition ?? mapRegion) : null);
  const matches = useMemo(() => searchSpots(spots, deferredQuery), [spots, deferredQuery]);
  const hasSpots = spots.length > 0;

  const changeOrder = useAction('Couldn’t change the order', (value: SpotOrder) =>
    setLocalState(store, spotOrderState, value),
  );

  const toolbar = (
    <>
      <SearchField
        label="Search spots"
        placeholder="Search names and notes"
        value={query}
        onChange={setQuery}
      />
      <SegmentedControl
        label="Sort order"
        options={ORDER_OPTIONS}
        value={order}
        onChange={changeOrder.run}
      />
      {order === 'distance' && !userPosition && (
        <Text variant="caption" align="center">
          No GPS position. Nearest the map’s center first.
        </Text>
      )}
    </>
  );

  return (
    <Sheet
      title="Saved Spots"
      subtitle={hasSpots ? formatCount(spots.length, 'spot') : undefined}
      left={<IconButton icon="plus" label="Add spot" onPress={() => router.push('/spots/edit')} />}
      toolbar={hasSpots && toolbar}
    >
      <RecordList
        // A new order starts at the top of the list.
        key={order}
        data={matches}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item }) => <SpotRow spot={item} />}
        ListEmptyComponent={hasSpots ? NoMatches : NoSpots}
      />
    </Sheet>
  );
}
