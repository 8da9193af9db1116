import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { explainFixFailure } from '@/map/explainFixFailure';
import { requestLocationPermission, requestUserFix, type FixFailure } from '@/map/userLocation';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Chip } from '@/ui/Chips';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useAction } from '@/ui/hooks/useAction';
import { Row } from '@/ui/Row';
import { SCREEN_MARGIN } from '@/ui/theme';
import { createCatchLocation, type CatchValues } from '../../catchActions';
import type { CatchLocation } from '../../catchSpots';
import { LocationChips } from '../LocationChips';

const GPS_STATUS_TEXTS: Record<GpsStatus, string | undefined> = {
  idle: undefined,
  locating: 'Finding your position…',
  denied: 'Location is off. Pick it on the map.',
  unavailable: 'No GPS position. Pick it on the map.',
};

type GpsStatus = 'idle' | 'locating' | FixFailure;

export type LocationEditor = ReturnType<typeof useCatchLocation>;

function useEditorPosition(editor: EditorState<CatchValues>): Position | undefined {
  const lat = useFieldValue(editor, 'lat');
  const lon = useFieldValue(editor, 'lon');
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Sets the location fields of `editor`. An editor that opens with none requests a fix. */
export function useCatchLocation(editor: EditorState<CatchValues>) {
  const store = useAppStore();
  const position = useEditorPosition(editor);
  const [gpsStatus, setGpsStatus] = useState<GpsStatus>(position ? 'idle' : 'locating');
  const [isPreset] = useState(position !== undefined);
  const [isEdited, setIsEdited] = useState(false);

  function applyLocation({ lat, lon, spotId }: CatchLocation) {
    setGpsStatus('idle');
    editor.setValue('lat', lat);
    editor.setValue('lon', lon);
    editor.setValue('spotId', spotId);
  }

  const applyFix = useEffectEvent((fix: Position) => {
    const location = createCatchLocation(store, fix);
    // The first fix is a default value: closing the editor after it discards nothing of the user's.
    if (!position) editor.setDefaultValues(location);
    applyLocation(location);
  });

  function setLocation(location: CatchLocation) {
    setIsEdited(true);
    applyLocation(location);
  }

  function requestFix() {
    setIsEdited(true);
    setGpsStatus('locating');
  }

  // Choosing another location changes `gpsStatus`, so a late fix does not replace the choice.
  useEffect(() => {
    if (gpsStatus !== 'locating') return;
    let isActive = true;
    requestUserFix(store)
      .catch((error) => {
        store.services.logger.logError('Request a fix for a catch', error);
        return { status: 'unavailable' } as const;
      })
      .then((result) => {
        if (!isActive) return;
        if (result.status === 'located') applyFix(result.fix);
        else setGpsStatus(result.status);
      });
    return () => {
      isActive = false;
    };
  }, [store, gpsStatus]);

  return { position, gpsStatus, isPreset, isEdited, setLocation, requestFix };
}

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
