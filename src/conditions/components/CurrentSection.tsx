import { useMemo } from 'react';
import type { Position } from '@domain/geo';
import { getDayRange } from '@domain/time/localDates';
import { formatCompassPoint } from '@domain/units';
import { Badge } from '@/ui/Badge';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { useConditionsSet } from '../cache/useConditions';
import {
  calculateCurrentState,
  createCurrentPrediction,
  type CurrentState,
} from '../calculations/currents';
import {
  formatTimeZoneNote,
  formatWeekdayTime,
  type LocationTime,
} from '../calculations/locationTime';
import { selectCurrentStation } from '../calculations/nearbyStations';
import { listCurrentKeys } from '../calculations/requiredKeys';
import { COMPUTED_SOURCE, ConditionsSection, MissingDataRow } from './ConditionsSection';
import { DirectionArrow } from './DirectionArrow';

type Props = { position: Position; time: LocationTime };

const STATE_NAMES = { flood: 'flooding', ebb: 'ebbing', slack: 'slack' };
const EVENT_NAMES = { flood: 'Peak flood', ebb: 'Peak ebb', slack: 'Slack' };

function CurrentRow({ title, current }: { title: string; current: CurrentState }) {
  const { formatQuantity } = useUnits();
  const { kind, speedKt, towardDeg } = current;
  const speed = kind === 'slack' ? undefined : formatQuantity('speed', speedKt);
  return towardDeg === undefined ? (
    <Row leading={<Icon name="minus" color="secondaryText" />} title={title} value={speed} />
  ) : (
    <Row
      leading={<DirectionArrow towardDeg={towardDeg} size={24} />}
      title={title}
      subtitle={`Toward ${formatCompassPoint(towardDeg)}`}
      value={speed}
    />
  );
}

/** Renders nothing where no current station is near. */
export function CurrentSection({ position: { lat, lon }, time }: Props) {
  const { formatQuantity } = useUnits();
  const station = useMemo(() => selectCurrentStation({ lat, lon }), [lat, lon]);
  const { today, timeZone } = time;
  const range = useMemo(() => getDayRange(today, timeZone), [today, timeZone]);
  const data = useConditionsSet(station ? listCurrentKeys(station, range) : []);
  const { getEntry } = data;
  const prediction = useMemo(
    () => station && createCurrentPrediction(station, range, getEntry),
    [station, range, getEntry],
  );
  if (!station || !prediction) return null;

  const state = calculateCurrentState(prediction.events, time.nowMs);
  const upcomingEvents = [state?.nextSlack, state?.nextPeak]
    .filter((event) => event !== undefined)
    .sort((first, second) => first.timeMs - second.timeMs);

  return (
    <ConditionsSection
      title="Current"
      data={data}
      nowMs={time.nowMs}
      sources={prediction.isComputed ? [COMPUTED_SOURCE] : undefined}
      notes={[formatTimeZoneNote(time)]}
    >
      <Row title={station.name} subtitle={`${formatQuantity('distance', station.distanceNm)} away`}>
        {prediction.isComputed && <Badge label="Computed" />}
      </Row>
      {state ? (
        <CurrentRow title={`Now · ${STATE_NAMES[state.kind]}`} current={state} />
      ) : (
        <MissingDataRow subject="the current" data={data} emptyText="Weak and variable" />
      )}
      {upcomingEvents.map((event) => (
        <CurrentRow
          key={event.kind}
          title={`${EVENT_NAMES[event.kind]} · ${formatWeekdayTime(event.timeMs, time)}`}
          current={event}
        />
      ))}
    </ConditionsSection>
  );
}
