import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findBoatLocation } from '@domain/boats/boatLocation';
import type { Boat } from '@domain/records/collections';
import { showRegion } from '@/map/camera';
import { MapControls } from '@/map/components/MapControls';
import { DiscMarker, SelectedPin } from '@/map/components/markers';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { fitRegionToPositions } from '@/map/regions';
import { useRecords } from '@/store/useRecords';
import { useTheme } from '@/ui/theme';
import { BoatLocationCard } from './BoatLocationCard';
import { BoatSheet } from './BoatSheet';

function useBoatLocations() {
  const boats = useRecords('boats');
  const trips = useRecords('trips');
  return useMemo(
    () =>
      boats.flatMap((boat) => {
        const location = findBoatLocation(boat, trips);
        return location ? { ...location, boat } : [];
      }),
    [boats, trips],
  );
}

function BoatMap({ boat, onSelectBoat }: { boat: Boat; onSelectBoat(id: string): void }) {
  const { colors } = useTheme();
  const locations = useBoatLocations();
  const region = useMemo(() => fitRegionToPositions(locations), [locations]);
  const camera = useMapCamera(() => region);

  useEffect(() => {
    if (region) showRegion(camera, region);
  }, [camera, region]);

  return (
    <>
      <BoatLocationCard
        boat={boat}
        location={locations.find((location) => location.boat === boat)}
      />
      <View style={[styles.map, { borderColor: colors.divider }]}>
        <ThemedMap camera={camera} accessibilityLabel="Boat map">
          {locations.map(({ lat, lon, boat: { id, name } }) => {
            const Marker = id === boat.id ? SelectedPin : DiscMarker;
            return (
              <Marker
                key={id}
                position={{ lat, lon }}
                label={name}
                color="boats"
                icon="powerboat"
                onPress={() => onSelectBoat(id)}
              />
            );
          })}
        </ThemedMap>
        <MapControls camera={camera} />
      </View>
    </>
  );
}

export function BoatLocationScreen({ boatId }: { boatId?: string }) {
  return (
    <BoatSheet title="Boat Location" boatId={boatId}>
      {(boat, selectBoat) => <BoatMap boat={boat} onSelectBoat={selectBoat} />}
    </BoatSheet>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth } });
