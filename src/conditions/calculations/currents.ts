import type { CurrentEvent } from '@domain/conditions/payloads';
import type { Station } from '@domain/conditions/stations';
import { calculateCurrentEvents } from '@domain/tides/currentEvents';
import { expandRange, type TimeRange } from '@domain/time/timeRange';
import type { EntryLookup } from '../cache/conditionsState';
import { findSegment, interpolateHalfCosine, type Segment } from './interpolation';
import { joinOfficialEvents, listCurrentKeys, PREDICTION_MARGIN_MS } from './requiredKeys';

export type CurrentPrediction = {
  /** The slacks and peaks, ascending, including two days on each side of the range. */
  events: CurrentEvent[];
  /** True if `events` comes from the bundled constants and not from NOAA's predictions. */
  isComputed: boolean;
};

type CurrentState = Omit<CurrentEvent, 'timeMs'>;

export const MAX_SLACK_SPEED_KT = 0.1;

/** Uses NOAA's predictions if `getEntry` has them for all of `range`, and computes them otherwise. */
export function createCurrentPrediction(
  station: Pick<Station, 'id'>,
  range: TimeRange,
  getEntry: EntryLookup,
): CurrentPrediction {
  const rangeWithMargin = expandRange(range, PREDICTION_MARGIN_MS);
  const months = listCurrentKeys(station, range).map((key) => getEntry(key)?.payload);
  const officialEvents = joinOfficialEvents(months, rangeWithMargin);
  return {
    events: officialEvents ?? calculateCurrentEvents({ stationId: station.id, ...rangeWithMargin }),
    isComputed: !officialEvents,
  };
}

/** Flood is positive and ebb negative. */
function getVelocityKt({ kind, speedKt }: CurrentEvent): number {
  return { flood: speedKt, ebb: -speedKt, slack: 0 }[kind];
}

// The velocity is level at a peak and changes fastest at slack, like a sine wave.
function interpolateVelocityKt({ previous, next, progress }: Segment<CurrentEvent>): number {
  const angle = (Math.PI / 2) * progress;
  if (previous.kind === 'slack') return getVelocityKt(next) * Math.sin(angle);
  if (next.kind === 'slack') return getVelocityKt(previous) * Math.cos(angle);
  return interpolateHalfCosine(getVelocityKt(previous), getVelocityKt(next), progress);
}

/** Like `calculateCurrentState`, but returns only the signed speed. */
export function calculateVelocityKt(events: CurrentEvent[], timeMs: number): number | undefined {
  const segment = findSegment(events, timeMs);
  return segment && interpolateVelocityKt(segment);
}

/** Returns undefined if `events` does not cover `timeMs`, as at a weak and variable station. */
export function calculateCurrentState(
  events: CurrentEvent[],
  timeMs: number,
): CurrentState | undefined {
  const segment = findSegment(events, timeMs);
  if (!segment) return undefined;
  const velocityKt = interpolateVelocityKt(segment);
  const speedKt = Math.abs(velocityKt);
  const flowKind = velocityKt > 0 ? 'flood' : 'ebb';
  const kind = speedKt < MAX_SLACK_SPEED_KT ? 'slack' : flowKind;
  return {
    kind,
    speedKt,
    towardDeg: [segment.previous, segment.next].find((event) => event.kind === kind)?.towardDeg,
  };
}
