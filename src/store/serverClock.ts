import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import type { AppStore } from './appStore';
import { emitEvent } from './events';
import { defineLocalState, getLocalState, setLocalState } from './localState';
import { defineDeviceState } from './sessionScope';

// A smaller offset can be the latency of a slow connection.
const MIN_OFFSET_MS = 30 * SECOND_MS;
// The time that a user takes to correct the clock and return to the app.
const MAX_CORRECTION_DURATION_MS = 15 * MINUTE_MS;

const sampleSchema = z.object({ deviceTimeMs: z.number(), offsetMs: z.number() });

/** The server's time minus the device's, as of `deviceTimeMs`. */
type ClockSample = z.infer<typeof sampleSchema>;

const storedSampleState = defineLocalState({
  name: 'serverClock',
  scope: 'device',
  schema: sampleSchema.nullable(),
  defaultValue: null,
});

type ClockState = {
  /** The latest sample of this process. Monotonic times of different processes are unrelated. */
  sample?: ClockSample & { monotonicTimeMs: number };
  isMeasured: boolean;
};

const getClockState = defineDeviceState((): ClockState => ({ isMeasured: false }));

/**
 * Returns the offset after the device's clock moved by `jumpMs` more than the monotonic clock. The
 * latter stops while the phone sleeps or the app is closed, so a forward jump is taken for elapsed
 * time unless it matches the offset. If that is wrong, ages are overstated, never understated.
 */
function adjustOffsetMs(offsetMs: number, jumpMs: number): number {
  const remainingMs = offsetMs - jumpMs;
  const isNearlyCancelled = Math.abs(remainingMs) < Math.abs(offsetMs) / 2;
  if (jumpMs < 0) return isNearlyCancelled ? 0 : remainingMs;
  return isNearlyCancelled && Math.abs(remainingMs) < MAX_CORRECTION_DURATION_MS ? 0 : offsetMs;
}

function storeSample(store: AppStore, sample: ClockSample): Promise<void> {
  return setLocalState(store, storedSampleState, sample).catch((error) =>
    store.services.logger.logError('Store the server clock offset', error),
  );
}

/** Returns the device's time plus its last known offset from the server. Use it for every age. */
export function getCorrectedTimeMs(store: AppStore): number {
  const { clock } = store.services;
  const state = getClockState(store);
  const deviceTimeMs = clock.getTimeMs();
  const previous = state.sample ?? getLocalState(store, storedSampleState);
  if (!previous) return deviceTimeMs;

  const monotonicTimeMs = clock.getMonotonicTimeMs();
  const elapsedMs = state.sample ? monotonicTimeMs - state.sample.monotonicTimeMs : 0;
  const jumpMs = Math.round(deviceTimeMs - previous.deviceTimeMs - elapsedMs);
  const hasJumped = Math.abs(jumpMs) >= MIN_OFFSET_MS;
  const offsetMs = hasJumped ? adjustOffsetMs(previous.offsetMs, jumpMs) : previous.offsetMs;

  state.sample = { deviceTimeMs, offsetMs, monotonicTimeMs };
  if (hasJumped) state.isMeasured = false;
  if (offsetMs !== previous.offsetMs) void storeSample(store, state.sample);
  return deviceTimeMs + offsetMs;
}

/** True until `recordServerTime` is called, and again once the device's clock may have been set. */
export function isServerTimeNeeded(store: AppStore): boolean {
  // Detects a jump since the last reading.
  getCorrectedTimeMs(store);
  return !getClockState(store).isMeasured;
}

/** Measures the offset from `serverTimeMs`, which must have just arrived. Never rejects. */
export async function recordServerTime(store: AppStore, serverTimeMs: number): Promise<void> {
  const { clock } = store.services;
  const state = getClockState(store);
  const deviceTimeMs = clock.getTimeMs();
  const differenceMs = serverTimeMs - deviceTimeMs;
  const offsetMs = Math.abs(differenceMs) < MIN_OFFSET_MS ? 0 : differenceMs;

  state.sample = { deviceTimeMs, offsetMs, monotonicTimeMs: clock.getMonotonicTimeMs() };
  state.isMeasured = true;
  emitEvent(store, 'serverTime');
  await storeSample(store, state.sample);
}
