import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { calculateDistanceNm, NM_PER_DEGREE_LAT, type Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import {
  formatCoordinates,
  parseTypedPositions,
  UNSIGNED_LON_MESSAGE,
} from '@domain/text/coordinateText';
import type { MapRegion } from '@/services/mapView';
import { Banner } from '@/ui/Banner';
import { formatError } from '@/ui/errorText';
import { FloatingCard } from '@/ui/Floating';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextInput';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { getTargetRegion, zoomToPosition } from '../camera';
import { useMapCamera } from '../hooks/useMapCamera';
import { createRegion, getViewCenter, LON_SPANS } from '../regions';
import { Crosshair, MapControls } from './MapControls';
import { ThemedMap } from './ThemedMap';

type Props = {
  title?: string;
  subtitle?: string;
  /** Defaults to the center of the Conditions Map. */
  initialPosition?: Position;
  onPick(position: Position): void;
  onClose(): void;
  /** Markers that help the user to orient. */
  children?: ReactNode;
};

// About two points on a phone, as a fraction of the view's height.
const CAMERA_TOLERANCE = 0.003;

function parseTypedPosition(text: string): Position {
  const [position, otherPosition] = parseTypedPositions(text);
  if (!position) {
    throw new InputError('Enter a latitude and a longitude, such as\n27 35.5 N, 82 48.2 W.');
  }
  if (otherPosition) throw new InputError(UNSIGNED_LON_MESSAGE);
  return position;
}

/**
 * Returns the position under the crosshair. A native camera stops slightly off its target, so
 * `exactPosition` (typed, tapped or from GPS) is kept until the user moves the map away from it.
 */
function getPickedPosition(region: MapRegion, exactPosition?: Position): Position {
  const center = getViewCenter(region);
  const toleranceNm = region.latSpan * NM_PER_DEGREE_LAT * CAMERA_TOLERANCE;
  if (!exactPosition || calculateDistanceNm(center, exactPosition) > toleranceNm) return center;
  return { lat: exactPosition.lat, lon: exactPosition.lon };
}

/** A map on which the user chooses a position, as the content of a full-screen route. */
export function LocationPickerPage({
  title = 'Choose Location',
  subtitle,
  initialPosition,
  onPick,
  onClose,
  children,
}: Props) {
  const camera = useMapCamera(
    () => initialPosition && createRegion(initialPosition, LON_SPANS.spot),
  );
  const [region, setRegion] = useState(() => getTargetRegion(camera));
  const [exactPosition, setExactPosition] = useState(initialPosition);
  const [entry, setEntry] = useState<{ text: string; failure?: string }>({ text: '' });
  const pickedPosition = getPickedPosition(region, exactPosition);
  const hasTypedText = entry.text.trim() !== '';

  function moveCrosshair(position: Position, maxLonSpan = LON_SPANS.spot) {
    zoomToPosition(camera, position, maxLonSpan);
    setRegion(getTargetRegion(camera));
    setExactPosition(position);
    setEntry({ text: '' });
  }

  function submitTypedText(handlePosition: (position: Position) => void) {
    let position: Position;
    try {
      position = parseTypedPosition(entry.text);
    } catch (error) {
      setEntry({ text: entry.text, failure: formatError(error) });
      return;
    }
    handlePosition(position);
  }

  return (
    <Sheet
      isFullScreen
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      left={<HeaderButton label="Cancel" onPress={onClose} />}
      right={
        <HeaderButton
          label="Done"
          variant="primary"
          onPress={() => (hasTypedText ? submitTypedText(onPick) : onPick(pickedPosition))}
        />
      }
      toolbar={
        <>
          <SearchField
            label="Coordinates"
            placeholder="Move the map or type coordinates"
            value={entry.text}
            onChange={(text) => setEntry({ text })}
            onSubmit={() => hasTypedText && submitTypedText(moveCrosshair)}
          />
          {entry.failure !== undefined && <Banner severity="error" message={entry.failure} />}
        </>
      }
    >
      <ThemedMap
        camera={camera}
        accessibilityLabel="Location picker map"
        onPress={(position) => moveCrosshair(position, LON_SPANS.max)}
        onCameraMove={setRegion}
      >
        {children}
      </ThemedMap>
      <Crosshair />
      <FloatingCard style={styles.coordinates}>
        <Text variant="headline" align="center">
          {formatCoordinates(pickedPosition)}
        </Text>
      </FloatingCard>
      <MapControls camera={camera} onLocate={moveCrosshair} />
    </Sheet>
  );
}

/** The same map as a modal. Mount it to open it. `onClose` is also called after `onPick`. */
export function LocationPicker({ onPick, ...pageProps }: Props) {
  const { colors } = useTheme();

  function pickPosition(position: Position) {
    onPick(position);
    pageProps.onClose();
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.page}
      onRequestClose={pageProps.onClose}
    >
      <LocationPickerPage {...pageProps} onPick={pickPosition} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  coordinates: {
    alignSelf: 'center',
    margin: SCREEN_MARGIN,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
});
