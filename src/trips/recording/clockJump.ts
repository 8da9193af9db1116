import { z } from 'zod';
import type { TimedPosition } from '@domain/geo';
import { POINT_INTERVAL_MS } from '@domain/tracks/fixTimes';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getCorrectedTimeMs } from '@/store/serverClock';

// A shorter jump cannot be told from the interval between two points.
const MIN_JUMP_MS = 2 * POINT_INTERVAL_MS;

/** The latest recording's start, and how far the phone's clock was then behind the server's. */
const recordingStartState = defineLocalState({
  name: 'recordingStart',
  scope: 'user',
  schema: z.object({ tripId: z.string(), startAt: z.number(), offsetMs: z.number() }).nullable(),
  defaultValue: null,
});

function getClockOffsetMs(store: AppStore): number {
  return getCorrectedTimeMs(store) - store.services.clock.getTimeMs();
}

export function saveRecordingStart(store: AppStore, tripId: string, startAt: number) {
  const offsetMs = getClockOffsetMs(store);
  return setLocalState(store, recordingStartState, { tripId, startAt, offsetMs });
}

/**
 * Returns how far the clock was set forward during `trip`, and `points` with those before that jump
 * moved forward too. A gap alone can be a time with no fix, so it counts as a jump only if the
 * clock's offset from the server has shrunk by as much.
 */
export function correctForwardJump(
  store: AppStore,
  trip: { id: string; endAt?: number },
  points: readonly TimedPosition[],
): { jumpMs: number; points: readonly TimedPosition[] } {
  const start = getLocalState(store, recordingStartState);
  if (start?.tripId !== trip.id) return { jumpMs: 0, points };

  const jumpMs = Math.round(start.offsetMs - getClockOffsetMs(store));
  const timesMs = [start.startAt, ...points.map(({ timeMs }) => timeMs)];
  const gapIndex = timesMs.findIndex(
    (timeMs, index) => (timesMs[index + 1] ?? trip.endAt ?? timeMs) - timeMs >= jumpMs,
  );
  if (jumpMs < MIN_JUMP_MS || gapIndex === -1) return { jumpMs: 0, points };

  const correctedPoints = points.map((point, index) =>
    index < gapIndex ? { ...point, timeMs: point.timeMs + jumpMs } : point,
  );
  return { jumpMs, points: correctedPoints };
}
