import type { Tile } from '@domain/conditions/payloads';
import { joinText } from '@domain/text/joinText';
import { isInRange } from '@domain/time/timeRange';
import { formatTime } from '@domain/time/timeText';
import { Badge } from '@/ui/Badge';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import type { ConditionsState } from '../../cache/conditionsState';
import { formatSource, formatCurrent } from '../../calculations/conditionsText';
import { calculateCurrentState } from '../../calculations/currents';
import type { LocationTime } from '../../calculations/locationTime';
import { sampleSurfaceCurrent, type PointDay } from '../../calculations/pointDay';
import { DetailsRow, formatModelGap } from './DetailsRow';

type Props = {
  day: PointDay;
  timeMs: number;
  time: LocationTime;
  surfaceCurrents: ConditionsState<Tile>;
};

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
          title={`${EVENT_NAMES[kind]} · ${formatTime(timeMs, timeZone)}`}
          subtitle={kind === 'slack' ? undefined : formatCurrent({ speedKt, towardDeg }, units)}
        />
      ))}
    </>
  );
}

/** The tidal current of the nearest station, and the current that the map's layer colors. */
export function CurrentDetails(props: Props) {
  const { day, timeMs, time, surfaceCurrents } = props;
  const { units } = useUnits();
  const tidalState = day.tidalCurrent && calculateCurrentState(day.tidalCurrent.events, timeMs);
  const surfaceCurrent = sampleSurfaceCurrent(day, timeMs);
  const surfaceText = formatCurrent(surfaceCurrent ?? {}, units);
  const surfaceNote = surfaceCurrent
    ? `Ocean model forecast, without the tide\n${formatSource(surfaceCurrents.entry, 'issued', time.nowMs)}`
    : formatModelGap(surfaceCurrents, timeMs, time);
  const readings = joinText(
    [
      tidalState && `Tidal: ${formatCurrent(tidalState, units)}`,
      surfaceCurrent && `Surface: ${surfaceText}`,
    ],
    '\n',
  );

  return (
    <DetailsRow icon="swap-horizontal" title="Currents" summary={readings || surfaceNote}>
      <StationRows {...props} />
      <Row title={`Surface current · ${surfaceText}`} subtitle={surfaceNote} />
    </DetailsRow>
  );
}
