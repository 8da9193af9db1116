import { isInRange } from '@domain/time/timeRange';
import { formatTime } from '@domain/time/timeText';
import { Badge } from '@/ui/Badge';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { formatSource, formatCurrent } from '../../calculations/conditionsText';
import type { LocationTime } from '../../calculations/locationTime';
import { sampleSurfaceCurrent, type PointDay } from '../../calculations/pointDay';
import { usePointTile } from '../../hooks/useMarinePoint';
import { formatModelGap } from './DetailsTabs';

type Props = { day: PointDay; timeMs: number; time: LocationTime };

const EVENT_NAMES = { flood: 'Peak flood', ebb: 'Peak ebb', slack: 'Slack' };

/** The station and its slacks and peaks on `day`. Renders nothing where no station is near. */
function StationRows({ day: { currentStation, tidalCurrent, range, timeZone } }: Props) {
  const { units, formatQuantity } = useUnits();
  if (!currentStation || !tidalCurrent) return null;
  const events = tidalCurrent.events.filter(({ timeMs }) => isInRange(timeMs, range));
  const distance = formatQuantity('distance', currentStation.distanceNm);
  return (
    <>
      <Row title={currentStation.name} subtitle={`NOAA tidal current station · ${distance} away`}>
        {tidalCurrent.isComputed && <Badge label="Computed" />}
      </Row>
      {events.length === 0 && <Row title="Weak and variable" titleColor="secondaryText" />}
      {events.map(({ kind, timeMs, speedKt, towardDeg }) => (
        <Row
          key={`${kind}${timeMs}`}
          title={EVENT_NAMES[kind]}
          subtitle={kind === 'slack' ? undefined : formatCurrent({ speedKt, towardDeg }, units)}
          value={formatTime(timeMs, timeZone)}
        />
      ))}
    </>
  );
}

/** Loads its own tile, because `day` has it only where the timeline shows it. */
function SurfaceCurrentRow({ day, timeMs, time }: Props) {
  const { units } = useUnits();
  const request = usePointTile('currents', day.position);
  const current = sampleSurfaceCurrent({ ...day, currentsTile: request.entry?.payload }, timeMs);
  return (
    <Row
      title={`Surface current · ${formatCurrent(current ?? {}, units)}`}
      subtitle={
        current
          ? `Ocean model forecast, without the tide\n${formatSource(request.entry, 'issued', time.nowMs)}`
          : formatModelGap(request, timeMs, time)
      }
    />
  );
}

/** The tidal current of the nearest station, and the current that the map's layer colors. */
export function CurrentDetails(props: Props) {
  return (
    <>
      <StationRows {...props} />
      <SurfaceCurrentRow {...props} />
    </>
  );
}
