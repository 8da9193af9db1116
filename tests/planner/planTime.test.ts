import { HOUR_MS } from '@domain/durations';
import { formatTime } from '@domain/time/timeText';
import { openFormat1Device } from '@tests/support/format1/format1Device';
import { formatPlanWindow, getPlanVisit } from '@/planner/planTime';
import { getRecord, getRecords, updateRecord } from '@/store/records';

const OFF_TAMPA_BAY = { lat: 27.6, lon: -82.9 };
const NIGHT_WINDOW = { windowStartMinute: 22 * 60 + 30, windowEndMinute: 4 * 60 };

test('a window that passes midnight and a clock change ends at its clock time', () => {
  const { startMs, endMs } = getPlanVisit({ date: '2027-03-13', ...NIGHT_WINDOW }, OFF_TAMPA_BAY);
  expect(startMs).toBe(Date.parse('2027-03-13T22:30-05:00'));
  expect(endMs - startMs).toBe(4.5 * HOUR_MS);
});

test('a window is formatted from its clock times', () => {
  expect(formatPlanWindow({ date: '2027-03-13', ...NIGHT_WINDOW })).toBe('10:30 pm–4 am');
});

test('a plan with no window lasts from sunrise to sunset', () => {
  const { startMs, endMs } = getPlanVisit({ date: '2027-01-07' }, OFF_TAMPA_BAY);
  const texts = [startMs, endMs].map((timeMs) => formatTime(timeMs, 'America/New_York'));
  expect(texts).toEqual([expect.stringMatching(/^7:2\d am/), expect.stringMatching(/^5:5\d pm/)]);
});

test('a plan of release 1.0 keeps its notes when it gets a window', async () => {
  const { store } = await openFormat1Device();
  const { id, conditionsNote } = getRecords(store, 'plans').find((plan) => plan.conditionsNote);

  await updateRecord(store, 'plans', id, NIGHT_WINDOW);

  expect(getRecord(store, 'plans', id)).toMatchObject({ conditionsNote, ...NIGHT_WINDOW });
});
