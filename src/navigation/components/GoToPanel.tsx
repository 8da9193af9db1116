import { StyleSheet, View } from 'react-native';
import { doesLineCrossLand } from '@domain/coastline/coast';
import { calculateBearingDeg, calculateDistanceNm } from '@domain/geo';
import { formatAge, formatTime } from '@domain/time/timeText';
import { useUserFix } from '@/map/hooks/useUserLocation';
import type { LocationFix } from '@/services/location';
import { useAppStore } from '@/store/StoreContext';
import { IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useNow, usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { useTheme } from '@/ui/theme';
import { setDestination, type Destination } from '../navigationState';
import {
  estimateTimeToGoMs,
  formatMagneticParts,
  formatRangeParts,
  MISSING_READING,
  type ReadingParts,
} from '../readings';
import { confirmDestinationChange } from './GoToButton';
import { InstrumentText, Reading, WarningBand } from './InstrumentParts';
import { getDestinationGlyph } from './NavigationLayer';

type Props = { destination: Destination };

/** Uses the phone's zone, because the time is read against the phone's clock. */
function formatArrivalParts(
  fix: LocationFix,
  destination: Destination,
  timeZone: string,
): ReadingParts {
  const timeToGoMs = estimateTimeToGoMs(fix, destination);
  if (timeToGoMs === undefined) return MISSING_READING;
  const [value = '', unit] = formatTime(fix.timeMs + timeToGoMs, timeZone).split(' ');
  return { value, unit };
}

function DestinationReadings({ destination }: Props) {
  const timeZone = usePhoneTimeZone();
  const { fix, liveFix } = useUserFix();
  const { units } = useUnits();
  const crossesLand = fix !== null && doesLineCrossLand(fix, destination);
  const range = fix && formatRangeParts(calculateDistanceNm(fix, destination), units);
  const bearing = fix && formatMagneticParts(calculateBearingDeg(fix, destination), fix);
  const arrival = liveFix && formatArrivalParts(liveFix, destination, timeZone);
  const readingProps = { ...MISSING_READING, variant: 'value', isStale: !liveFix } as const;

  return (
    <>
      <View style={styles.readings}>
        <Reading label="Range" {...readingProps} {...range} />
        <Reading label="Bearing" {...readingProps} {...bearing} />
        <Reading label="Arrival" {...readingProps} {...arrival} />
      </View>
      {crossesLand && <WarningBand icon="alert" message="This line crosses land" />}
    </>
  );
}

/** The part of the instrument panel that leads to `destination`. */
export function GoToPanel({ destination }: Props) {
  const store = useAppStore();
  const { mode, colors } = useTheme();
  const nowMs = useNow();
  const { name, manOverboardAt } = destination;
  const { icon, color } = getDestinationGlyph(destination);
  // A bright band that stays for the whole run would cost night vision.
  const isDimmed = mode === 'night' && manOverboardAt === undefined;
  const contentColor = isDimmed ? color : 'onAccent';
  const stop = useAction('Couldn’t stop Go To', async () => {
    if (await confirmDestinationChange(store)) setDestination(store, null);
  });

  return (
    <View>
      <View style={[styles.header, { backgroundColor: colors[isDimmed ? 'fill' : color] }]}>
        <Icon name={icon} size={18} color={contentColor} />
        <InstrumentText
          variant="rowTitle"
          color={contentColor}
          adjustsFontSizeToFit={false}
          style={styles.name}
        >
          {manOverboardAt === undefined ? name : `${name} · ${formatAge(manOverboardAt, nowMs)}`}
        </InstrumentText>
      </View>
      <DestinationReadings destination={destination} />
      <View style={styles.stopButton}>
        <IconButton icon="close" label="Stop Go To" color={contentColor} onPress={stop.runAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: 44,
  },
  name: { flex: 1 },
  // The 44-point target is centered on the header, and extends beyond it.
  stopButton: { position: 'absolute', top: -8, right: 0 },
  readings: {
    flexDirection: 'row',
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 5,
  },
});
