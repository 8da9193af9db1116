import { StyleSheet, View } from 'react-native';
import type { TideExtreme } from '@domain/conditions/payloads';
import { isInRange } from '@domain/time/timeRange';
import { Badge } from '@/ui/Badge';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import { getTideCurveRange, type PointDay } from '../../calculations/pointDay';
import { TideChart } from './TideChart';
import { TideStationRow } from './TideStationRow';

type Props = {
  day: PointDay;
  time: LocationTime;
  /** Adds the 48-hour curve. */
  hasCurve?: boolean;
  onStationChange?(stationId: string): void;
};

const UPCOMING_EXTREME_COUNT = 4;

const EXTREME_KINDS = {
  high: { label: 'High', icon: 'arrow-collapse-up' },
  low: { label: 'Low', icon: 'arrow-collapse-down' },
} as const;

/** Today lists the next highs and lows, and another day its own. */
function listShownExtremes({ tide, date, range }: PointDay, time: LocationTime): TideExtreme[] {
  const extremes = tide?.extremes ?? [];
  return date === time.today
    ? extremes.filter(({ timeMs }) => timeMs > time.nowMs).slice(0, UPCOMING_EXTREME_COUNT)
    : extremes.filter(({ timeMs }) => isInRange(timeMs, range));
}

function ExtremeLine({ extreme, time }: { extreme: TideExtreme; time: LocationTime }) {
  const { label, icon } = EXTREME_KINDS[extreme.kind];
  const title = `${label} · ${formatWeekdayTime(extreme.timeMs, time)}`;
  const height = useUnits().formatQuantity('tideHeight', extreme.heightFt);
  return (
    <View accessible aria-label={`${title}, ${height}`} style={styles.extreme}>
      <Icon name={icon} size={18} color="action" />
      <Text variant="label" style={styles.extremeTime}>
        {title}
      </Text>
      <Text variant="caption" color="text">
        {height}
      </Text>
    </View>
  );
}

export function TideSection({ day, time, hasCurve, onStationChange }: Props) {
  const { position, date, tideStation: station, tide } = day;
  const extremes = listShownExtremes(day, time);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          Tides
        </Text>
        {(tide?.isComputed || tide?.isEstimated) && (
          <Badge label={tide.isComputed ? 'Computed' : 'Estimated curve'} />
        )}
      </View>
      <Section>
        <TideStationRow position={position} station={station} onStationChange={onStationChange} />
        {station && !tide && (
          <Row title="No predictions for this date" titleColor="secondaryText" />
        )}
        {station && tide && hasCurve && (
          <TideChart
            station={station}
            prediction={tide}
            range={getTideCurveRange(date, time)}
            time={time}
          />
        )}
        {extremes.length > 0 && (
          <View style={styles.extremes}>
            {extremes.map((extreme) => (
              <ExtremeLine
                key={`${extreme.kind}${extreme.timeMs}`}
                extreme={extreme}
                time={{ ...time, today: date }}
              />
            ))}
          </View>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 4,
  },
  extremes: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8, gap: 3 },
  extreme: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  extremeTime: { flex: 1 },
});
