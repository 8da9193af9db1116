import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '@domain/durations';
import { calculateBearingDeg, calculateDistanceNm, METERS_PER_NM } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { useLocationPermission, useUserFix } from '@/map/hooks/useUserLocation';
import type { LocationFix } from '@/services/location';
import { FloatingCard } from '@/ui/Floating';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme';
import { useDestination, useDriftPlan } from '../navigationState';
import {
  formatFixAge,
  formatMagneticParts,
  formatRangeParts,
  formatReading,
  getCourseDeg,
  MISSING_READING,
} from '../readings';
import { GoToPanel } from './GoToPanel';
import { InstrumentText, Reading, WarningBand } from './InstrumentParts';

const PANEL_RADIUS = 18;

function StaleFixBand({ fix }: { fix: LocationFix }) {
  const age = formatFixAge(fix.timeMs, useNow(SECOND_MS));
  return <WarningBand icon="crosshairs-question" message={`No GPS · last fix ${age}`} />;
}

/** Says why there is no live fix. */
function FixWarning() {
  const { fix, isFixStale } = useUserFix();
  const permission = useLocationPermission();
  const { units } = useUnits();
  if (permission === 'denied')
    return <WarningBand icon="crosshairs-off" message="Location is off" />;
  if (!fix) return <WarningBand icon="crosshairs-question" message="Searching for GPS" />;
  if (isFixStale) return <StaleFixBand fix={fix} />;
  const error = formatReading(formatRangeParts((fix.accuracyM ?? 0) / METERS_PER_NM, units));
  return <WarningBand icon="crosshairs-question" message={`Weak GPS · within ${error}`} />;
}

function BoatReadings() {
  const { fix, liveFix } = useUserFix();
  const { formatQuantityParts } = useUnits();
  const borderColor = useTheme().colors.divider;
  const speed = formatQuantityParts('speed', liveFix?.speedKt);
  const course = liveFix ? formatMagneticParts(getCourseDeg(liveFix), liveFix) : MISSING_READING;

  return (
    <>
      <View style={styles.cells}>
        <View style={[styles.cell, styles.leftCell, { borderColor }]}>
          <Reading label="Speed" variant="instrument" isStale={!liveFix} {...speed} />
        </View>
        <View style={styles.cell}>
          <Reading label="Course" variant="instrument" isStale={!liveFix} {...course} />
        </View>
      </View>
      {fix && (
        <View style={[styles.position, { borderColor }]}>
          <InstrumentText variant="title" color={liveFix ? 'text' : 'tertiaryText'} align="center">
            {formatCoordinates(fix)}
          </InstrumentText>
        </View>
      )}
      {!liveFix && <FixWarning />}
    </>
  );
}

function InlineReading({ label, text }: { label: string; text: string }) {
  return (
    <View accessible aria-label={`${label}, ${text}`} style={styles.inlineReading}>
      <InstrumentText variant="instrumentLabel" color="catches">
        {label}
      </InstrumentText>
      <InstrumentText variant="label">{text}</InstrumentText>
    </View>
  );
}

function DriftReadings() {
  const plan = useDriftPlan();
  const { liveFix } = useUserFix();
  const { units, formatQuantity } = useUnits();
  const borderColor = useTheme().colors.divider;
  if (!plan || !liveFix) return null;

  const { speedKt, directionDeg } = plan.drift;
  const start = plan.line?.[0];
  const formatDirection = (trueDeg: number) => `${formatMagneticParts(trueDeg, liveFix).value}M`;
  return (
    <View style={[styles.drift, { borderColor }]}>
      <InlineReading
        label="Drift"
        text={`${formatQuantity('speed', speedKt)} ${formatDirection(directionDeg)}`}
      />
      {start && (
        <InlineReading
          label="Start"
          text={[
            formatReading(formatRangeParts(calculateDistanceNm(liveFix, start), units)),
            formatDirection(calculateBearingDeg(liveFix, start)),
          ].join(' ')}
        />
      )}
    </View>
  );
}

/** Opaque, so that no line of the map shows through the numbers. */
export function InstrumentPanel() {
  const destination = useDestination();
  return (
    <FloatingCard isOpaque style={styles.panel}>
      <BoatReadings />
      {destination && <GoToPanel destination={destination} />}
      <DriftReadings />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, borderRadius: PANEL_RADIUS, overflow: 'hidden' },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, flexDirection: 'row', paddingLeft: 12, paddingRight: 4, paddingTop: 8 },
  leftCell: { borderRightWidth: StyleSheet.hairlineWidth },
  position: { borderTopWidth: StyleSheet.hairlineWidth, paddingHorizontal: 8, paddingVertical: 3 },
  drift: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  inlineReading: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
