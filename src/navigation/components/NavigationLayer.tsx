import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { movePosition, type Position } from '@domain/geo';
import { NameMarker, SelectedPin } from '@/map/components/markers';
import { OutlinedPolyline } from '@/map/components/OutlinedPolyline';
import { useReservedBoxes } from '@/map/hooks/useLabelSpace';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useUserFix } from '@/map/hooks/useUserLocation';
import { getNamedPinBoxes, SELECTED_PIN_SIZE, type MarkerGlyph } from '@/map/markerGroups';
import { useServices } from '@/services/ServicesContext';
import { Text } from '@/ui/Text';
import { useTheme, type ThemeColor } from '@/ui/theme';
import { useDestination, useDriftPlan, type Destination } from '../navigationState';
import { getCourseDeg } from '../readings';

// The line ahead of the boat ends where the boat will be after this time.
const COURSE_LINE_DURATION_MS = 5 * MINUTE_MS;

// Above the track, and above every other marker.
const LINE_Z_INDEXES = { destination: 2, drift: 4, course: 6 };
const MARKER_Z_INDEXES = { driftStart: 40, boat: 50 };

const HULL_PATH = 'M0 -19C7 -12 10 -4 10 5L8.5 16H-8.5L-10 5C-10 -4 -7 -12 0 -19Z';
const WINDSHIELD_PATH = 'M-4.5 1L0 -3L4.5 1';

export function getDestinationGlyph({
  manOverboardAt,
}: Destination): MarkerGlyph & { color: ThemeColor } {
  return manOverboardAt === undefined
    ? { icon: 'flag-checkered', color: 'action' }
    : { icon: 'lifebuoy', color: 'danger' };
}

type BoatSymbolProps = { hasCourse: boolean; isLive: boolean };

/** A hull that points up, or a ringed dot if there is no course. It is hollow without a live fix. */
function BoatSymbol({ hasCourse, isLive }: BoatSymbolProps) {
  const { colors } = useTheme();
  const fill = isLive ? colors.text : colors.grouped;
  const stroke = isLive ? colors.onAccent : colors.tertiaryText;
  return (
    <Svg width={44} height={44} viewBox="-22 -22 44 44" strokeWidth={2.5} strokeLinejoin="round">
      {hasCourse ? (
        <>
          <Path d={HULL_PATH} fill={fill} stroke={stroke} />
          <Path d={WINDSHIELD_PATH} fill="none" stroke={stroke} strokeLinecap="round" />
        </>
      ) : (
        <>
          <Circle r={16} fill={colors.onAccent} fillOpacity={0.5} stroke={isLive ? fill : stroke} />
          <Circle r={8} fill={fill} stroke={stroke} />
        </>
      )}
    </Svg>
  );
}

/** Everything on the map that moves with a fix. */
function BoatMarker({ destination }: { destination: Destination | null }) {
  const { Marker, Polyline } = useServices().map;
  const { mode, colors } = useTheme();
  const { fix, liveFix } = useUserFix();
  if (!fix) return null;

  const isLive = liveFix !== null;
  const courseDeg = isLive ? getCourseDeg(fix) : undefined;
  const hasCourse = courseDeg !== undefined;
  const courseLineNm = ((fix.speedKt ?? 0) * COURSE_LINE_DURATION_MS) / HOUR_MS;
  return (
    <>
      {destination && (
        <OutlinedPolyline
          points={[fix, destination]}
          color={getDestinationGlyph(destination).color}
          zIndex={LINE_Z_INDEXES.destination}
        />
      )}
      {hasCourse && (
        <Polyline
          points={[fix, movePosition(fix, courseDeg, courseLineNm)]}
          color={colors.text}
          width={2}
          zIndex={LINE_Z_INDEXES.course}
        />
      )}
      <Marker
        position={fix}
        rotationDeg={courseDeg ?? 0}
        accessibilityLabel={isLive ? 'Your boat' : 'Your boat’s last known position'}
        zIndex={MARKER_Z_INDEXES.boat}
        contentKey={[mode, hasCourse, isLive].join()}
      >
        <BoatSymbol hasCourse={hasCourse} isLive={isLive} />
      </Marker>
    </>
  );
}

function DriftStartMarker({ position }: { position: Position }) {
  const { Marker } = useServices().map;
  const { mode, colors } = useTheme();
  const appearance = { backgroundColor: colors.catches, borderColor: colors.onAccent };
  return (
    <Marker
      position={position}
      accessibilityLabel="Start of the next drift"
      zIndex={MARKER_Z_INDEXES.driftStart}
      contentKey={mode}
    >
      <View style={[styles.driftStart, appearance]}>
        <Text variant="instrumentLabel" color="onAccent" allowFontScaling={false}>
          Start
        </Text>
      </View>
    </Marker>
  );
}

function DriftLine() {
  const line = useDriftPlan()?.line;
  if (!line) return null;
  return (
    <>
      <OutlinedPolyline points={line} color="catches" zIndex={LINE_Z_INDEXES.drift} />
      <DriftStartMarker position={line[0]} />
    </>
  );
}

/** The pin takes the space of its spot's name, so it prints the name above itself. */
function DestinationPin({ destination }: { destination: Destination }) {
  const openMapDetail = useOpenMapDetail();
  useReservedBoxes('destination', getNamedPinBoxes(destination, destination.name));
  const openDetail = () => openMapDetail({ ...destination, pathname: '/conditions' });
  return (
    <>
      <SelectedPin
        {...getDestinationGlyph(destination)}
        position={destination}
        label={`Destination, ${destination.name}`}
        onPress={openDetail}
      />
      <NameMarker
        position={destination}
        name={destination.name}
        offset={SELECTED_PIN_SIZE.height}
        onPress={openDetail}
      />
    </>
  );
}

/** The boat, the Go To line and the next drift. */
export function NavigationLayer() {
  const destination = useDestination();
  return (
    <>
      {destination && <DestinationPin destination={destination} />}
      <DriftLine />
      <BoatMarker destination={destination} />
    </>
  );
}

const styles = StyleSheet.create({
  driftStart: { borderWidth: 2, borderRadius: 12, paddingHorizontal: 7, paddingVertical: 2 },
});
