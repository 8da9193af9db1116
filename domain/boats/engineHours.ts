import { formatQuantity } from '../units';

const STEPS_PER_HOUR = 1_000_000;

// The order of events that have the same time.
const KIND_ORDER = { reading: 0, newMeter: 1, trip: 2, service: 3 };

export type MeterEvent =
  | { kind: 'reading' | 'newMeter' | 'service'; timeMs: number; hours: number }
  | { kind: 'trip'; timeMs: number; startHours: number; endHours: number };

/** `totalHours` is the engine's lifetime, which includes the hours on replaced meters. */
export type MeterState = { meterHours: number; totalHours: number };

/** The state of the meter after `event`. */
export type MeterStep<Event> = MeterState & { event: Event };

/** Removes floating-point error: 128.2 - 28.2 is 99.99999999999999, short of a 100 h service. */
export function roundHours(hours: number): number {
  return Math.round(hours * STEPS_PER_HOUR) / STEPS_PER_HOUR;
}

/** Hours read the same in both unit systems. */
export function formatHours(hours: number | undefined): string {
  return formatQuantity('engineHours', hours, 'imperial');
}

/** Returns the last reading that `event` states. */
export function getEventHours(event: MeterEvent): number {
  return event.kind === 'trip' ? event.endHours : event.hours;
}

function advanceMeter(meterHours: number, event: MeterEvent): number {
  if (event.kind === 'service') return Math.max(meterHours, event.hours);
  if (event.kind !== 'trip') return event.hours;
  // A trip that ends below the meter states a duration.
  const { startHours, endHours } = event;
  return endHours < meterHours ? meterHours + Math.max(endHours - startHours, 0) : endHours;
}

/** Follows one engine's hour meter through `events`, which can have any order. */
export function calculateMeterHours<Event extends MeterEvent>(
  events: readonly Event[],
): MeterState & { steps: MeterStep<Event>[] } {
  const sortedEvents = [...events].sort(
    (first, second) =>
      first.timeMs - second.timeMs ||
      KIND_ORDER[first.kind] - KIND_ORDER[second.kind] ||
      getEventHours(first) - getEventHours(second),
  );
  let state = { meterHours: 0, totalHours: 0 };
  const steps = sortedEvents.map((event) => {
    const meterHours = roundHours(advanceMeter(state.meterHours, event));
    const addedHours = event.kind === 'newMeter' ? 0 : meterHours - state.meterHours;
    const totalHours = roundHours(state.totalHours + addedHours);
    state = { meterHours, totalHours };
    return { meterHours, totalHours, event };
  });
  return { ...state, steps };
}

/** Returns the last of `steps` whose event is not after `timeMs`. */
export function findStepAt<Event extends MeterEvent>(
  steps: readonly MeterStep<Event>[],
  timeMs: number,
): MeterStep<Event> | undefined {
  let startIndex = 0;
  let endIndex = steps.length;
  while (startIndex < endIndex) {
    const index = Math.floor((startIndex + endIndex) / 2);
    if (steps[index]!.event.timeMs <= timeMs) startIndex = index + 1;
    else endIndex = index;
  }
  return steps[startIndex - 1];
}
