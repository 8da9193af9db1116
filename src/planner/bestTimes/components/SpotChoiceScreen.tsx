import { useDeferredValue, useState } from 'react';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { getViewCenter } from '@/map/regions';
import { FavoriteButton } from '@/spots/components/FavoriteButton';
import { useSortedSpots } from '@/spots/hooks/useSortedSpots';
import { getSpotGlyph } from '@/spots/spotAppearance';
import { searchSpots } from '@/spots/spotList';
import { List, NoRecords } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Separator } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { SearchField } from '@/ui/TextInput';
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
  const { icon, color } = getSpotGlyph(spot);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={spot.name}
      trailing={<FavoriteButton spot={spot} />}
      onPress={() => openBestTimes(spot, spot.id)}
    />
  );
}

/** Stays open under Best Times, so that the user can compare one spot after another. */
export function SpotChoiceScreen() {
  const spots = useSortedSpots(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = searchSpots(spots, deferredQuery);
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
            message="You can also tap any water on the map, then Best times."
          />
        }
      />
    </Sheet>
  );
}
