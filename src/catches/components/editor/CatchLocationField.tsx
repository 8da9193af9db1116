import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { LocationPicker } from '@/map/components/LocationPicker';
import { explainFixFailure } from '@/map/explainFixFailure';
import { requestLocationPermission } from '@/map/userLocation';
import { sortSpotsByName } from '@/spots/spotList';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useAction } from '@/ui/hooks/useAction';
import { OptionPicker } from '@/ui/OptionPicker';
import { Row } from '@/ui/Row';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import { createCatchLocation, type CatchValues } from '../../catchActions';
import { useCatchLocation, type GpsStatus } from '../../hooks/useCatchLocation';

const GPS_STATUS_TEXTS: Record<GpsStatus, string | undefined> = {
  idle: undefined,
  locating: 'Finding your position…',
  denied: 'Location is off. Pick it on the map.',
  unavailable: 'No GPS position. Pick it on the map.',
};

function createSpotOption(spot: Spot) {
  return { value: spot, label: spot.name };
}

export function CatchLocationField({ editor }: { editor: EditorState<CatchValues> }) {
  const store = useAppStore();
  const { position, gpsStatus, setLocation, requestFix } = useCatchLocation(editor);
  const spots = useRecords('spots');
  const spot = useRecord('spots', useFieldValue(editor, 'spotId'));
  const [openPicker, setOpenPicker] = useState<'map' | 'spot'>();
  const closePicker = () => setOpenPicker(undefined);

  const locate = useAction('Couldn’t get your position', async () => {
    if (await requestLocationPermission(store)) requestFix();
    else await explainFixFailure(store, 'denied', 'log a catch where you are');
  });

  return (
    <FieldFrame
      editor={editor}
      name="lat"
      invalidMessage={
        gpsStatus === 'locating'
          ? 'Wait for GPS, or pick the location on the map'
          : 'Location is required'
      }
    >
      <Row
        title="Location"
        subtitle={joinText(
          [spot?.name, position && formatCoordinates(position), GPS_STATUS_TEXTS[gpsStatus]],
          '\n',
        )}
        hasChevron
        onPress={() => setOpenPicker('map')}
      />
      <View style={styles.sources}>
        <Chips>
          <Chip icon="crosshairs-gps" label="GPS" onPress={locate.run} />
          <Chip icon="map" label="Map" onPress={() => setOpenPicker('map')} />
          {spots.length > 0 && (
            <Chip icon="map-marker" label="Saved Spot" onPress={() => setOpenPicker('spot')} />
          )}
        </Chips>
      </View>
      {openPicker === 'map' && (
        <LocationPicker
          title="Catch Location"
          initialPosition={position}
          onPick={(pickedPosition) => setLocation(createCatchLocation(store, pickedPosition))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'spot' && (
        <OptionPicker
          title="Saved Spots"
          options={sortSpotsByName(spots).map(createSpotOption)}
          value={spot}
          onSelect={({ id, lat, lon }) => setLocation({ lat, lon, spotId: id })}
          onClose={closePicker}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
