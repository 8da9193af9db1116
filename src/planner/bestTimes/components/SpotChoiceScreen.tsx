import { useDeferredValue, useMemo, useState } from 'react';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { getViewCenter } from '@/map/regions';
import { useSortedSpots } from '@/spots/hooks/useSortedSpots';
import { searchSpots } from '@/spots/spotList';
import { updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { NoRecords } from '@/ui/RecordList';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { Separator } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { openBestTimes } from '../../planRoutes';

function MapCenterRow() {
  const mapCenter = getViewCenter(useMapRegion());
  return (
    <>
      <Row
        icon="crosshairs"
        title="Center of the map"
        subtitle={formatCoordinates(mapCenter)}
        hasChevron
        onPress={() => openBestTimes(mapCenter)}
      />
      <Separator />
    </>
  );
}

function SpotChoiceRow({ spot }: { spot: Spot }) {
  const store = useAppStore();
  const { id, name, isFavorite } = spot;
  const favoriteToggle = useAction('Couldn’t save the favorite', () =>
    updateRecord(store, 'spots', id, { isFavorite: !isFavorite }),
  );
  return (
    <Row
      icon="map-marker"
      iconColor="spots"
      title={name}
      trailing={
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
          onPress={favoriteToggle.run}
        />
      }
      onPress={() => openBestTimes(spot, id)}
    />
  );
}

/** Stays open under Best Times, so that the user can compare one spot after another. */
export function SpotChoiceScreen() {
  const spots = useSortedSpots(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchSpots(spots, deferredQuery), [spots, deferredQuery]);
  const hasSpots = spots.length > 0;

  return (
    <Sheet
      title="Best Times"
      subtitle="Open a spot, or star it to compare"
      toolbar={hasSpots && <SearchField label="Search spots" value={query} onChange={setQuery} />}
    >
      <List
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SpotChoiceRow spot={item} />}
        ListHeaderComponent={MapCenterRow}
        ListEmptyComponent={
          <NoRecords
            collection="spots"
            icon="map-marker"
            color="spots"
            title={hasSpots ? 'No matching spots' : 'No spots yet'}
            message="You can also tap any water on the map, then Best times to go."
          />
        }
      />
    </Sheet>
  );
}
