import { getMoonTimes, getTimes } from 'suncalc';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import type { Position } from '../geo';
import { compareByTime, isInRange, type TimeRange } from '../time/timeRange';

export type AstronomyQuery = Position & TimeRange;

type AstronomyEvent<Kind> = { kind: Kind; timeMs: number };

type SunEvent = AstronomyEvent<'sunrise' | 'sunset'>;
type MoonEvent = AstronomyEvent<'moonrise' | 'moonset' | 'moonUpperTransit' | 'moonLowerTransit'>;
type SunMoonEvent = SunEvent | MoonEvent;

/** Returns the events of the civil day that contains `date` at the given UTC offset. */
type DayCalculator<Kind> = (
  date: Date,
  utcOffsetMinutes: number,
) => [kind: Kind, time: Date | null | undefined][];

const WINDOW_STEP_MS = 12 * HOUR_MS;
const DUPLICATE_TOLERANCE_MS = 30 * MINUTE_MS;

/**
 * suncalc returns at most one event of a kind per day, but 24 hours can contain two. Days that
 * overlap by half find every event, most of them twice.
 */
function collectEvents<Kind>(
  range: TimeRange,
  calculateDay: DayCalculator<Kind>,
): AstronomyEvent<Kind>[] {
  const events: AstronomyEvent<Kind>[] = [];
  const firstWindowMs = (Math.floor(range.startMs / WINDOW_STEP_MS) - 1) * WINDOW_STEP_MS;
  for (let windowMs = firstWindowMs; windowMs < range.endMs; windowMs += WINDOW_STEP_MS) {
    const utcOffsetMinutes = Math.abs(windowMs % DAY_MS) / MINUTE_MS;
    for (const [kind, time] of calculateDay(new Date(windowMs), utcOffsetMinutes)) {
      if (time) events.push({ kind, timeMs: time.getTime() });
    }
  }
  return removeDuplicates(events.sort(compareByTime)).filter(({ timeMs }) =>
    isInRange(timeMs, range),
  );
}

function removeDuplicates<Kind>(sortedEvents: AstronomyEvent<Kind>[]): AstronomyEvent<Kind>[] {
  const previousTimesMs = new Map<Kind, number>();
  return sortedEvents.filter(({ kind, timeMs }) => {
    const previousMs = previousTimesMs.get(kind) ?? -Infinity;
    previousTimesMs.set(kind, timeMs);
    return timeMs - previousMs > DUPLICATE_TOLERANCE_MS;
  });
}

export function calculateSunEvents(query: AstronomyQuery): SunEvent[] {
  return collectEvents<SunEvent['kind']>(query, (date, utcOffsetMinutes) => {
    const times = getTimes(date, query.lat, query.lon, 0, utcOffsetMinutes);
    return [
      ['sunrise', times.sunrise],
      ['sunset', times.sunset],
    ];
  });
}

/** Returns the starts (`dawn`) and ends (`dusk`) of civil twilight. */
export function calculateTwilightEvents(query: AstronomyQuery): AstronomyEvent<'dawn' | 'dusk'>[] {
  return collectEvents<'dawn' | 'dusk'>(query, (date, utcOffsetMinutes) => {
    const times = getTimes(date, query.lat, query.lon, 0, utcOffsetMinutes);
    return [
      ['dawn', times.dawn],
      ['dusk', times.dusk],
    ];
  });
}

export function calculateMoonEvents(query: AstronomyQuery): MoonEvent[] {
  return collectEvents<MoonEvent['kind']>(query, (date, utcOffsetMinutes) => {
    const times = getMoonTimes(date, query.lat, query.lon, utcOffsetMinutes);
    return [
      ['moonrise', times.rise],
      ['moonset', times.set],
      ['moonUpperTransit', times.transit],
      ['moonLowerTransit', times.lowerTransit],
    ];
  });
}

/** Returns the events in [`startMs`, `endMs`) in ascending order. */
export function calculateSunMoonEvents(query: AstronomyQuery): SunMoonEvent[] {
  return [...calculateSunEvents(query), ...calculateMoonEvents(query)].sort(compareByTime);
}
