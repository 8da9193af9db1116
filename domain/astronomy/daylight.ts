import { getPosition } from 'suncalc';
import { HOUR_MS } from '../durations';
import {
  createRangeAround,
  expandRange,
  getMidpointMs,
  doRangesOverlap,
  type TimeRange,
} from '../time/timeRange';
import { calculateSunEvents, type AstronomyQuery } from './sunMoonEvents';

type DawnDuskInterval = TimeRange & { kind: 'dawn' | 'dusk' };

const DAWN_DUSK_RADIUS_MS = HOUR_MS;

/** Returns the intervals from sunset to sunrise, clipped to the query's range. */
export function calculateNightIntervals(query: AstronomyQuery): TimeRange[] {
  const { lat, lon, startMs, endMs } = query;
  const events = calculateSunEvents(query);
  const [firstEvent] = events;
  if (!firstEvent) {
    const isSunDown = getPosition(new Date(getMidpointMs(query)), lat, lon).altitude < 0;
    return isSunDown ? [{ startMs, endMs }] : [];
  }

  const intervals = firstEvent.kind === 'sunrise' ? [{ startMs, endMs: firstEvent.timeMs }] : [];
  events.forEach((event, index) => {
    if (event.kind !== 'sunset') return;
    intervals.push({ startMs: event.timeMs, endMs: events[index + 1]?.timeMs ?? endMs });
  });
  return intervals;
}

/** Returns the two hours centered on each sunrise and sunset that overlap the query's range. */
export function calculateDawnDuskIntervals(query: AstronomyQuery): DawnDuskInterval[] {
  return calculateSunEvents({ ...query, ...expandRange(query, DAWN_DUSK_RADIUS_MS) })
    .map(({ kind, timeMs }): DawnDuskInterval => ({
      kind: kind === 'sunrise' ? 'dawn' : 'dusk',
      ...createRangeAround(timeMs, DAWN_DUSK_RADIUS_MS),
    }))
    .filter((interval) => doRangesOverlap(interval, query));
}
