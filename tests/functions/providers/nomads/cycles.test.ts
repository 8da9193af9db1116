import { DAY_MS, HOUR_MS } from '@domain/durations';
import { listCurrentCyclesMs, listStepTimesMs } from '@functions/providers/nomads/cycles';

const MIDNIGHT_MS = Date.parse('2027-01-01T00:00:00Z');

test('lists the cycles that can be complete, newest first', () => {
  const cyclesMs = listCurrentCyclesMs(MIDNIGHT_MS + 3 * HOUR_MS);

  expect(cyclesMs).toEqual([MIDNIGHT_MS - 6 * HOUR_MS, MIDNIGHT_MS - 12 * HOUR_MS]);
});

test.each([0, 2, 4, 5.9])('at hour %d the oldest current cycle covers 7 days', (hour) => {
  const nowMs = MIDNIGHT_MS + hour * HOUR_MS;

  const timesMs = listStepTimesMs(listCurrentCyclesMs(nowMs).at(-1));

  expect(timesMs.at(-1)).toBeGreaterThanOrEqual(nowMs + 7 * DAY_MS);
});
