import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findBoatLocation, type BoatLocation } from '@domain/boats/boatLocation';
import type { Position } from '@domain/geo';
import type { Boat } from '@domain/records/collections';
import { showRegion } from '@/map/camera';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { LocationPicker } from '@/map/components/LocationPicker';
import { MapControls } from '@/map/components/MapControls';
import { DiscMarker, SelectedPin } from '@/map/components/markers';
import { ThemedMap } from '@/map/components/ThemedMap';
import { explainFixFailure } from '@/map/explainFixFailure';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { fitRegionToPositions } from '@/map/regions';
import { requestUserFix } from '@/map/userLocation';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button, ButtonRow } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { setBoatLocation } from '../boatActions';
import { formatBoatLocation } from '../boatText';
import { BoatSheet } from './BoatSheet';

function BoatLocationCard({ boat, location }: { boat: Boat; location: BoatLocation | undefined }) {
  const store = useAppStore();
  const phoneTime = usePhoneTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const saveUserPosition = useAction('Couldn’t update the location', async () => {
    const result = await requestUserFix(store);
    if (result.status === 'located') await setBoatLocation(store, boat.id, result.fix, 'gps');
    else await explainFixFailure(store, result.status, 'mark where the boat is');
  });
  const savePin = useAction('Couldn’t update the location', (position: Position) =>
    setBoatLocation(store, boat.id, position, 'pin'),
  );

  return (
    <View>
      {location ? (
        <CoordinatesRow position={location} />
      ) : (
        <Row title="No location yet" subtitle="Ending a trip sets it, or you can set it here." />
      )}
      <View style={styles.footer}>
        {location && <Text variant="caption">{formatBoatLocation(location, phoneTime)}</Text>}
        <ButtonRow>
          <Button
            label="Update to my position"
            isPending={saveUserPosition.isPending}
            onPress={saveUserPosition.runAction}
          />
          <Button variant="secondary" label="Set Pin" onPress={() => setIsPickerOpen(true)} />
        </ButtonRow>
      </View>
      {isPickerOpen && (
        <LocationPicker
          title={boat.name}
          initialPosition={location}
          onPick={savePin.runAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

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

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12, gap: 12 },
  map: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
});
