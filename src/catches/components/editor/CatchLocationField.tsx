import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { explainFixFailure } from '@/map/explainFixFailure';
import { requestLocationPermission } from '@/map/userLocation';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Chip } from '@/ui/Chips';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useAction } from '@/ui/hooks/useAction';
import { Row } from '@/ui/Row';
import { SCREEN_MARGIN } from '@/ui/theme';
import type { CatchValues } from '../../catchActions';
import type { GpsStatus, LocationEditor } from '../../hooks/useCatchLocation';
import { LocationChips } from '../LocationChips';

const GPS_STATUS_TEXTS: Record<GpsStatus, string | undefined> = {
  idle: undefined,
  locating: 'Finding your position…',
  denied: 'Location is off. Pick it on the map.',
  unavailable: 'No GPS position. Pick it on the map.',
};

type Props = { editor: EditorState<CatchValues>; location: LocationEditor; isSaved: boolean };

export function CatchLocationField({ editor, location, isSaved }: Props) {
  const store = useAppStore();
  const { position, gpsStatus, isEdited, setLocation, requestFix } = location;
  const spot = useRecord('spots', useFieldValue(editor, 'spotId'));
  // Anglers hand the phone around to show a fish.
  const [isRevealed, setIsRevealed] = useState(false);
  const canHide = isSaved && !isEdited;
  const locationText = joinText(
    [spot?.name, position && formatCoordinates(position), GPS_STATUS_TEXTS[gpsStatus]],
    '\n',
  );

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
        subtitle={canHide && !isRevealed ? 'Hidden. Tap to show.' : locationText}
        onPress={canHide ? () => setIsRevealed(!isRevealed) : undefined}
      />
      <View style={styles.sources}>
        <LocationChips
          location={position && { ...position, spotId: spot?.id }}
          onPick={setLocation}
        >
          <Chip icon="crosshairs-gps" label="GPS" onPress={locate.runAction} />
        </LocationChips>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
