import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoatLocation } from '@domain/boats/boatLocation';
import type { Position } from '@domain/geo';
import type { Boat } from '@domain/records/collections';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { LocationPicker } from '@/map/components/LocationPicker';
import { explainFixFailure } from '@/map/explainFixFailure';
import { requestUserFix } from '@/map/userLocation';
import { useAppStore } from '@/store/StoreContext';
import { Button, ButtonRow } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme';
import { setBoatLocation } from '../boatActions';
import { formatBoatLocation } from '../boatText';

export function BoatLocationCard({
  boat,
  location,
}: {
  boat: Boat;
  location: BoatLocation | undefined;
}) {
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

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12, gap: 12 },
});
