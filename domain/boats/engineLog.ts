import { HOUR_MS } from '../durations';
import type {
  Boat,
  RecordMetadata,
  ServiceItem,
  ServiceRecord,
  Trip,
} from '../records/collections';
import { getFieldEditTimeMs } from '../records/editTimes';
import type { LocalDate } from '../time/localDates';
import type { TimeRange } from '../time/timeRange';
import {
  calculateMeterHours,
  findStepAt,
  getEventHours,
  roundHours,
  type MeterState,
  type MeterStep,
} from './engineHours';
import { listEngines, type Engine, type MeterReading } from './engines';
import {
  DATE_UNCERTAINTY_MS,
  isOnNewMeter,
  listMeterEvents,
  type BoatRecords,
  type EngineEvent,
} from './meterEvents';

// Typed trip times are often rough. A wrong tens digit exceeds this.
const TRIP_TOLERANCE_HOURS = 8;
// Several seasons of a private boat. However much time has passed, more is probably a wrong digit.
const MAX_PLAUSIBLE_INCREASE_HOURS = 500;

// The id of the result of `createUpgradeReading`, which is never stored.
const UPGRADE_READING_ID = 'upgrade';

type Step = MeterStep<EngineEvent>;

/** An engine with the present state and the history of its hour meter. */
export type EngineLog = Engine & MeterState & { steps: Step[]; newMeters: EngineEvent[] };

/** The records, of any boats, that determine engine hours. */
export type MeterRecords = {
  meterReadings: readonly MeterReading[];
  trips: readonly Trip[];
  serviceItems: readonly ServiceItem[];
  serviceRecords: readonly ServiceRecord[];
};

/** A reading that cannot be right, by itself or beside the `earlier` one. */
export type MeterConflict = {
  kind: 'exceedsTrip' | 'exceedsElapsedTime' | 'belowEarlier' | 'upgradeMismatch';
  event: EngineEvent;
  earlier?: EngineEvent;
  /** True if a reading was typed since, so that the conflict cannot affect the present hours. */
  isSuperseded?: boolean;
};

/**
 * Release 1.0 wrote no `addedAt`, and the migration of a pending record sets one that precedes its
 * fields. `constantName` is a field that no later release edits.
 */
function isFormat1Record(record: RecordMetadata, constantName: string): boolean {
  return (record.addedAt ?? 0) < (getFieldEditTimeMs(record, constantName) ?? 0);
}

/**
 * In release 1.0 a service entry did not advance the hours, and so was never checked. If such entries
 * would change the hours of `engine`, returns a reading after them with the hours that it had.
 */
function createUpgradeReading(
  { boat, ...records }: BoatRecords,
  engine: Engine,
  today: LocalDate,
): MeterReading | undefined {
  if (!isFormat1Record(boat, 'engineHoursReadAt')) return undefined;
  const trips = records.trips.filter((trip) => isFormat1Record(trip, 'createdAt'));
  const serviceRecords = records.serviceRecords.filter((record) =>
    isFormat1Record(record, 'serviceItemId'),
  );
  const events = listMeterEvents({ boat, trips, serviceRecords, meterReadings: [] }, engine, today);
  const hours = calculateMeterHours(events.filter(({ kind }) => kind !== 'service')).meterHours;
  if (hours === calculateMeterHours(events).meterHours) return undefined;

  const readAt =
    events.reduce((latestMs, { timeMs, enteredAt }) => Math.max(latestMs, timeMs, enteredAt), 0) +
    1;
  const { id: boatId, userId, writeId } = boat;
  const metadata = { id: UPGRADE_READING_ID, userId, writeId, updatedAt: readAt };
  return { ...metadata, boatId, engineNumber: engine.number, readAt, hours };
}

// Several sections of one screen ask for the same logs.
const lastCalculationsByBoat = new WeakMap<Boat, { inputs: unknown[]; logs: EngineLog[] }>();

/** Reuses its last result for the same `boat`, arrays and date. None of them may be mutated. */
export function calculateEngineLogs(
  boat: Boat,
  { meterReadings, trips, serviceItems, serviceRecords }: MeterRecords,
  today: LocalDate,
): EngineLog[] {
  const inputs = [meterReadings, trips, serviceItems, serviceRecords, today];
  const lastCalculation = lastCalculationsByBoat.get(boat);
  if (lastCalculation?.inputs.every((input, index) => input === inputs[index])) {
    return lastCalculation.logs;
  }

  const isOfBoat = ({ boatId }: { boatId: string }) => boatId === boat.id;
  const itemIds = new Set(serviceItems.filter(isOfBoat).map(({ id }) => id));
  const records = {
    boat,
    meterReadings: meterReadings.filter(isOfBoat),
    trips: trips.filter((trip) => isOfBoat(trip) && trip.state === 'ended'),
    serviceRecords: serviceRecords.filter(({ serviceItemId }) => itemIds.has(serviceItemId)),
  };
  const logs = listEngines(boat, meterReadings).map((engine) => {
    const readings = records.meterReadings.concat(
      createUpgradeReading(records, engine, today) ?? [],
    );
    const meter = calculateMeterHours(
      listMeterEvents({ ...records, meterReadings: readings }, engine, today),
    );
    const events = meter.steps.map(({ event }) => event);
    return { ...engine, ...meter, newMeters: events.filter(({ kind }) => kind === 'newMeter') };
  });
  lastCalculationsByBoat.set(boat, { inputs, logs });
  return logs;
}

/** Returns the most that an engine has plausibly run from the event `earlier` until `timeMs`. */
export function calculateMaxHoursSince(earlier: EngineEvent, timeMs: number): number {
  const elapsedMs = Math.abs(timeMs - earlier.occurredAt) + DATE_UNCERTAINTY_MS;
  return Math.min(elapsedMs / HOUR_MS, MAX_PLAUSIBLE_INCREASE_HOURS);
}

/** `previous` is the last step before `event` that set the meter. */
function findConflict(event: EngineEvent, previous: Step | undefined): MeterConflict | undefined {
  const endHours = getEventHours(event);
  const startHours = event.kind === 'trip' ? event.startHours : endHours;
  if (endHours - startHours > (event.durationMs ?? 0) / HOUR_MS + TRIP_TOLERANCE_HOURS) {
    return { kind: 'exceedsTrip', event };
  }
  if (!previous || event.kind === 'newMeter') return undefined;

  const { meterHours, event: earlier } = previous;
  if (event.source.id === UPGRADE_READING_ID) return { kind: 'upgradeMismatch', event, earlier };
  const isDuration = event.kind === 'trip' && startHours === 0;
  // A shared reading is only an estimate for each engine, which the engine's own one replaces.
  const replacesEstimate = event.kind === 'reading' && earlier.isShared;
  if (endHours < meterHours && !isDuration && !replacesEstimate) {
    return { kind: 'belowEarlier', event, earlier };
  }
  // The boat's editor questions a typed reading, which then stands.
  const isTooHigh =
    event.kind !== 'reading' &&
    startHours - meterHours > calculateMaxHoursSince(earlier, event.occurredAt);
  return isTooHigh ? { kind: 'exceedsElapsedTime', event, earlier } : undefined;
}

/** Returns the conflicts in the history of `engine`, oldest first. */
export function listMeterConflicts({ steps }: EngineLog): MeterConflict[] {
  const conflicts: MeterConflict[] = [];
  const settingSteps: Step[] = [];
  let supersededCount = 0;

  for (const step of steps) {
    const { event } = step;
    let previous = settingSteps.at(-1);
    if (event.kind === 'service' && event.hours <= (previous?.meterHours ?? 0)) {
      // Only a reading of the same meter from before that day can contradict it.
      previous = findStepAt(settingSteps, event.occurredAt - DATE_UNCERTAINTY_MS);
      if (previous && getMeterOffset(previous) !== getMeterOffset(step)) continue;
    } else {
      settingSteps.push(step);
    }
    const conflict = findConflict(event, previous);
    if (conflict) conflicts.push(conflict);
    else if (event.kind === 'reading') supersededCount = conflicts.length;
  }
  return conflicts.map((conflict, index) => ({
    ...conflict,
    isSuperseded: index < supersededCount,
  }));
}

/** Returns the conflict to resolve first: the oldest, which can be the cause of the later ones. */
export function findRemainingConflict(engine: EngineLog): MeterConflict | undefined {
  const conflicts = listMeterConflicts(engine).filter(({ isSuperseded }) => !isSuperseded);
  const affectsHours = ({ kind, event }: MeterConflict) =>
    event.kind !== 'service' || kind !== 'belowEarlier';
  return conflicts.find(affectsHours) ?? conflicts[0];
}

/** Returns the lifetime hours at which the meter read 0. */
export function getMeterOffset({ meterHours, totalHours }: MeterState): number {
  return roundHours(totalHours - meterHours);
}

/** Converts the reading of a service to lifetime hours, on the meter that the engine had then. */
export function convertToTotalHours(
  { steps, newMeters }: EngineLog,
  { hours, doneAt, enteredAt }: { hours: number; doneAt?: LocalDate; enteredAt: number },
): number {
  const earlierMeters = newMeters.filter((newMeter) =>
    doneAt ? isOnNewMeter(doneAt, hours, newMeter) : newMeter.enteredAt < enteredAt,
  );
  // Undated hours that the meter had not reached when they were entered are from the one before.
  if (!doneAt && hours > (findStepAt(steps, enteredAt)?.meterHours ?? 0)) earlierMeters.pop();
  const newMeter = earlierMeters.at(-1);
  const meterStep = newMeter && findStepAt(steps, newMeter.timeMs);
  return roundHours(hours + (meterStep ? getMeterOffset(meterStep) : 0));
}

/** Returns how far the readings within `range` advanced the lifetime hours of `engine`. */
export function calculateHoursRun({ steps }: EngineLog, { startMs, endMs }: TimeRange): number {
  let hoursBefore = -Infinity;
  let minHours = Infinity;
  let maxHours = -Infinity;
  for (const step of steps) {
    const { event } = step;
    const hours = event.kind === 'service' ? event.hours + getMeterOffset(step) : step.totalHours;
    const tripHours = event.kind === 'trip' ? event.endHours - event.startHours : 0;
    if (event.occurredAt < startMs) {
      hoursBefore = Math.max(hoursBefore, hours);
    } else if (event.occurredAt < endMs) {
      minHours = Math.min(minHours, hours - tripHours);
      maxHours = Math.max(maxHours, hours);
    }
  }
  return roundHours(
    Math.max(maxHours - (Number.isFinite(hoursBefore) ? hoursBefore : minHours), 0),
  );
}
