import { DAY_MS, HOUR_MS } from '../durations';
import type { Boat, RecordMetadata, ServiceRecord, Trip } from '../records/collections';
import { getFieldEditTimeMs } from '../records/editTimes';
import type { LocalDate } from '../time/localDates';
import { compareByTime } from '../time/timeRange';
import { getEventHours, type MeterEvent } from './engineHours';
import { getEngineValue, type Engine, type MeterReading } from './engines';

/** In every time zone, a date lies within this long of its noon in UTC. */
export const DATE_UNCERTAINTY_MS = 26 * HOUR_MS;

/** `timeMs` only orders the event. `occurredAt` is when it happened. */
export type EngineEvent = MeterEvent & {
  source: { collection: 'boats' | 'meterReadings' | 'trips' | 'serviceRecords'; id: string };
  occurredAt: number;
  enteredAt: number;
  /** That of a trip. */
  durationMs?: number;
  /** The last reading of the meter that a new one replaced. */
  oldMeterHours?: number;
  /** True if a boat with several engines has this one reading for all of them. */
  isShared?: boolean;
};

/** The records of one boat. `trips` are ended. */
export type BoatRecords = {
  boat: Boat;
  meterReadings: readonly MeterReading[];
  trips: readonly Trip[];
  serviceRecords: readonly ServiceRecord[];
};

function getUtcNoonMs(date: LocalDate): number {
  return Date.parse(date) + 12 * HOUR_MS;
}

/** A time long after its own edit came from a clock that was ahead. Sync corrects edit times. */
function correctTimeMs(record: RecordMetadata, fieldName: string, timeMs: number): number {
  const editTimeMs = getFieldEditTimeMs(record, fieldName) ?? timeMs;
  return timeMs > editTimeMs + DAY_MS ? editTimeMs : timeMs;
}

function createReadingEvents({ boat, meterReadings }: BoatRecords, engine: Engine): EngineEvent[] {
  const events = meterReadings
    .filter(({ engineNumber }) => engineNumber === engine.number)
    .map((reading): EngineEvent => {
      const { id, hours, oldMeterHours } = reading;
      const timeMs = correctTimeMs(reading, 'readAt', reading.readAt);
      return {
        kind: oldMeterHours === undefined ? 'reading' : 'newMeter',
        source: { collection: 'meterReadings', id },
        timeMs,
        occurredAt: timeMs,
        enteredAt: getFieldEditTimeMs(reading, 'boatId') ?? timeMs,
        hours,
        oldMeterHours,
      };
    });
  if (!engine.hasSharedHistory) return events;

  const timeMs = correctTimeMs(boat, 'engineHoursReadAt', boat.engineHoursReadAt);
  const times = { timeMs, occurredAt: timeMs, enteredAt: timeMs };
  const source = { collection: 'boats', id: boat.id } as const;
  return [{ kind: 'reading', source, ...times, hours: boat.engineHours }, ...events];
}

function createTripEvent(trip: Trip, engine: Engine): EngineEvent | undefined {
  const endHours = getEngineValue(trip, 'endHours', engine);
  if (endHours === undefined) return undefined;
  const { id, startAt, endAt = startAt } = trip;
  return {
    kind: 'trip',
    source: { collection: 'trips', id },
    timeMs: correctTimeMs(trip, 'endAt', endAt),
    occurredAt: correctTimeMs(trip, 'startAt', startAt),
    enteredAt: correctTimeMs(trip, 'createdAt', trip.createdAt),
    durationMs: endAt - startAt,
    startHours: getEngineValue(trip, 'startHours', engine) ?? endHours,
    endHours,
    isShared: !!engine.name && trip[`endHours${engine.number}`] === undefined,
  };
}

/**
 * An event dated after `maxTimeMs` would override every later one. Its time is unknown, so it is
 * ordered by its hours instead, and before any reading that was typed since the last trip.
 */
function reorderFutureEvents(events: EngineEvent[], maxTimeMs: number): EngineEvent[] {
  const pastEvents = events.filter(({ timeMs }) => timeMs <= maxTimeMs);
  return events.map((event) => {
    if (event.timeMs <= maxTimeMs) return event;
    const hours = event.oldMeterHours ?? getEventHours(event);
    const previousTimeMs = pastEvents
      .filter(({ source }) => event.kind !== 'reading' || source.collection !== 'meterReadings')
      .filter((other) => getEventHours(other) <= hours)
      .reduce((latestMs, { timeMs }) => Math.max(latestMs, timeMs), 0);
    return { ...event, timeMs: previousTimeMs + 1, enteredAt: previousTimeMs + 1 };
  });
}

/** Sorts typed `readings` by time, without those that a lower one of the same meter corrects. */
function removeCorrectedReadings(readings: EngineEvent[]): EngineEvent[] {
  let maxHours = Infinity;
  return [...readings]
    .sort(compareByTime)
    .reverse()
    .filter((reading) => {
      if (reading.kind === 'reading' && reading.hours > maxHours) return false;
      maxHours = reading.oldMeterHours ?? getEventHours(reading);
      return true;
    })
    .reverse();
}

/** A meter cannot run backward, so a trip entered after a lower reading follows that reading. */
function reorderBackdatedTrip(trip: EngineEvent, readings: EngineEvent[]): EngineEvent {
  let { timeMs } = trip;
  for (const reading of readings) {
    if (reading.timeMs <= timeMs) continue;
    const isLower = reading.kind === 'reading' && reading.hours < getEventHours(trip);
    if (!isLower || reading.timeMs > trip.enteredAt) break;
    timeMs = reading.timeMs;
  }
  return timeMs === trip.timeMs ? trip : { ...trip, timeMs };
}

/** True if work on `date` followed `newMeter`. On the day itself, the nearer reading decides. */
export function isOnNewMeter(date: LocalDate, hours: number, newMeter: EngineEvent): boolean {
  const intervalMs = getUtcNoonMs(date) - newMeter.timeMs;
  if (Math.abs(intervalMs) > DATE_UNCERTAINTY_MS) return intervalMs > 0;
  const { oldMeterHours = 0 } = newMeter;
  return Math.abs(hours - getEventHours(newMeter)) < Math.abs(hours - oldMeterHours);
}

/**
 * A service entry can only raise the meter, so it is ordered as late as it can be. Earlier, it would
 * turn the trips that it already includes into durations, and count their hours twice.
 */
function createServiceEvent(
  record: ServiceRecord,
  engine: Engine,
  readings: EngineEvent[],
): EngineEvent | undefined {
  const hours = getEngineValue(record, 'hours', engine);
  if (hours === undefined) return undefined;
  const occurredAt = getUtcNoonMs(record.doneAt);
  const latestMs = occurredAt + DATE_UNCERTAINTY_MS;
  const enteredAt = getFieldEditTimeMs(record, 'doneAt') ?? latestMs;

  let timeMs = enteredAt;
  for (const reading of readings) {
    const isNewMeter = reading.kind === 'newMeter';
    if (isNewMeter && isOnNewMeter(record.doneAt, hours, reading)) {
      timeMs = Math.max(timeMs, reading.timeMs);
    } else if (isNewMeter || reading.timeMs > latestMs) {
      timeMs = Math.min(timeMs, reading.timeMs - 1);
      break;
    }
  }
  const source = { collection: 'serviceRecords', id: record.id } as const;
  const isShared = !!engine.name && record[`hours${engine.number}`] === undefined;
  return { kind: 'service', source, timeMs, occurredAt, enteredAt, hours, isShared };
}

/** Returns the events of the hour meter of `engine`, in no defined order. */
export function listMeterEvents(
  records: BoatRecords,
  engine: Engine,
  today: LocalDate,
): EngineEvent[] {
  const timedEvents = reorderFutureEvents(
    [
      ...createReadingEvents(records, engine),
      ...records.trips.flatMap((trip) => createTripEvent(trip, engine) ?? []),
    ],
    getUtcNoonMs(today) + DATE_UNCERTAINTY_MS,
  );
  const readings = removeCorrectedReadings(timedEvents.filter(({ kind }) => kind !== 'trip'));
  const trips = timedEvents.filter(({ kind }) => kind === 'trip');
  const oldMeterReadings = readings.flatMap(({ oldMeterHours, ...event }): EngineEvent[] =>
    oldMeterHours === undefined ? [] : [{ ...event, kind: 'reading', hours: oldMeterHours }],
  );
  return [
    ...readings,
    ...oldMeterReadings,
    ...trips.map((trip) => reorderBackdatedTrip(trip, readings)),
    ...records.serviceRecords.flatMap(
      (record) => createServiceEvent(record, engine, readings) ?? [],
    ),
  ];
}
