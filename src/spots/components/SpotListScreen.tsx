import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '@domain/records/collections';
import { forEachInSteps } from '@domain/steps';
import { formatNumber } from '@domain/text/numberText';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useUserPosition } from '@/map/hooks/useUserLocation';
import { setLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chips';
import { useAction } from '@/ui/hooks/useAction';
import { useSteps } from '@/ui/hooks/useSteps';
import { NoRecords, RecordList } from '@/ui/List';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextInput';
import { useSortedSpots } from '../hooks/useSortedSpots';
import { clearSpotFilter, spotFilterState, useFilteredSpots } from '../spotFilter';
import { formatSpotCount, getSpotSearchTerms, searchSpots, spotOrderState } from '../spotList';
import { SpotFilterBar } from './SpotFilterBar';
import { SpotRow, useSpotRowHandlers } from './SpotRow';
import { SpotSelectionBar, type SpotExporter } from './SpotSelectionBar';

function useSpotSearch(spots: readonly Spot[], query: string): readonly Spot[] {
  // Fills the cache of search terms in steps, so that the first keystroke does not do it at once.
  useSteps(useCallback(() => forEachInSteps(spots, getSpotSearchTerms), [spots]));

  const deferredQuery = useDeferredValue(query);
  return searchSpots(spots, deferredQuery);
}

/** `ids` is undefined unless the user is selecting. `spots` has only those that are still listed. */
function useSpotSelection(listedSpots: readonly Spot[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const spots = ids ? listedSpots.filter(({ id }) => ids.has(id)) : [];

  function toggleSpot(id: string) {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    ids,
    spots,
    toggleSpot,
    selectNone: () => setIds(new Set()),
    selectAll: () => setIds(new Set(listedSpots.map(({ id }) => id))),
    stopSelecting: () => setIds(undefined),
  };
}

function NoSpots() {
  return (
    <NoRecords
      collection="spots"
      icon="map-marker"
      color="spots"
      title="No spots yet"
      message="Touch and hold the map to drop a pin, then tap Save spot."
      action={{ label: 'Import Spots', onPress: () => router.navigate('/import-export') }}
    />
  );
}

function NoMatches({ onShowAll }: { onShowAll(): void }) {
  return (
    <EmptyState
      icon="magnify"
      title="No matching spots"
      message="Try fewer words or filters."
      action={{ label: 'Show All Spots', onPress: onShowAll }}
    />
  );
}

export function SpotListScreen({ exportSpots }: { exportSpots: SpotExporter }) {
  const store = useAppStore();
  const isNearestFirst = useLocalState(spotOrderState) === 'distance';
  const filter = useLocalState(spotFilterState);
  const userPosition = useUserPosition();
  const mapRegion = useMapRegion();
  const [query, setQuery] = useState('');

  const spots = useSortedSpots(isNearestFirst ? (userPosition ?? mapRegion) : null);
  const listedSpots = useSpotSearch(useFilteredSpots(spots), query);
  const selection = useSpotSelection(listedSpots);
  const rowHandlers = useSpotRowHandlers();
  const hasSpots = spots.length > 0;

  const toggleOrder = useAction('Couldn’t change the order', () =>
    setLocalState(store, spotOrderState, isNearestFirst ? 'name' : 'distance'),
  );
  const showAll = useAction('Couldn’t clear the filter', () => {
    setQuery('');
    return clearSpotFilter(store);
  });

  const browsingHeader = {
    title: 'Saved Spots',
    left: (
      <>
        <IconButton icon="plus" label="Add spot" onPress={() => router.navigate('/spots/edit')} />
        {hasSpots && (
          <IconButton
            icon="checkbox-multiple-marked-circle-outline"
            label="Select spots"
            isDisabled={listedSpots.length === 0}
            onPress={selection.selectNone}
          />
        )}
      </>
    ),
    toolbar: hasSpots && (
      <>
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              label="Search spots"
              placeholder="Names and notes"
              value={query}
              onChange={setQuery}
            />
          </View>
          <Chip
            icon="sort"
            label={isNearestFirst ? 'Nearest' : 'A to Z'}
            onPress={toggleOrder.runAction}
          />
        </View>
        <SpotFilterBar />
        {isNearestFirst && !userPosition && (
          <Text variant="caption" align="center">
            No GPS position. Nearest the map’s center first.
          </Text>
        )}
      </>
    ),
  };

  const selectingHeader = {
    title: `${formatNumber(selection.spots.length)} Selected`,
    left:
      selection.spots.length === listedSpots.length ? (
        <HeaderButton
          label="None"
          accessibilityLabel="Select none"
          onPress={selection.selectNone}
        />
      ) : (
        <HeaderButton label="All" accessibilityLabel="Select all" onPress={selection.selectAll} />
      ),
    right: <HeaderButton label="Done" onPress={selection.stopSelecting} />,
    toolbar: (
      <SpotSelectionBar
        selectedSpots={selection.spots}
        exportSpots={exportSpots}
        onFinished={selection.stopSelecting}
      />
    ),
  };

  return (
    <Sheet
      {...(selection.ids ? selectingHeader : browsingHeader)}
      subtitle={hasSpots ? formatSpotCount(listedSpots.length, spots.length) : undefined}
    >
      <RecordList
        // Recycled rows keep their order in the view tree, so a new sort order mounts them again.
        key={String(isNearestFirst)}
        scrollResetKey={JSON.stringify([filter, query])}
        data={listedSpots}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item }) => (
          <SpotRow
            {...rowHandlers}
            spot={item}
            isChecked={selection.ids?.has(item.id)}
            onToggle={selection.toggleSpot}
          />
        )}
        ListEmptyComponent={hasSpots ? <NoMatches onShowAll={showAll.runAction} /> : <NoSpots />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  searchField: { flex: 1 },
});
