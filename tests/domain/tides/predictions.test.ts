import { listStations } from '@domain/conditions/stations';
import { DAY_MS, MINUTE_MS } from '@domain/durations';
import { calculateCurrentEvents } from '@domain/tides/currentEvents';
import { calculateTideExtremes, findTideConstants } from '@domain/tides/tideExtremes';
import { getDayRange } from '@domain/time/localDates';

const JUNE_15 = getDayRange('2026-06-15', 'America/New_York');
const NEW_YEAR_MS = Date.UTC(2027, 0);

test.each([
  ['8533071', '08:02', 4.6],
  ['8533345', '11:36', 0.4],
])('station %s has a high near %s of %d ft on June 15, 2026', (stationId, time, expectedFt) => {
  const expectedMs = Date.parse(`2026-06-15T${time}-04:00`);

  const extreme = calculateTideExtremes({ stationId, ...JUNE_15 }).find(
    ({ timeMs }) => Math.abs(timeMs - expectedMs) <= 5 * MINUTE_MS,
  );

  expect(extreme).toMatchObject({ kind: 'high', heightFt: expect.closeTo(expectedFt, 0.7) });
});

test('a subordinate current station alternates between slacks and peaks in its own directions', () => {
  const events = calculateCurrentEvents({ stationId: 'ACT0091', ...JUNE_15 });
  const floodIndex = events.findIndex(({ kind }) => kind === 'flood');

  expect(events.slice(floodIndex, floodIndex + 4)).toMatchObject([
    { kind: 'flood', towardDeg: 210 },
    { kind: 'slack', speedKt: 0 },
    { kind: 'ebb', towardDeg: 40 },
    { kind: 'slack', speedKt: 0 },
  ]);
});

describe.each([
  ['calculateTideExtremes', calculateTideExtremes, '8726520'],
  ['calculateCurrentEvents', calculateCurrentEvents, 'ACT0091'],
])('%s', (_name, calculateEvents, stationId) => {
  test('gives the same events day by day as for a range across New Year', () => {
    const calculateDays = (firstDay, endDay) =>
      calculateEvents({
        stationId,
        startMs: NEW_YEAR_MS + firstDay * DAY_MS,
        endMs: NEW_YEAR_MS + endDay * DAY_MS,
      });

    const events = [-2, -1, 0, 1].flatMap((day) => calculateDays(day, day + 1));

    expect(events.length).toBeGreaterThanOrEqual(8);
    expect(events).toEqual(calculateDays(-2, 2));
  });

  test.each(['0000000', 'constructor'])('gives no events for the unknown station %s', (id) => {
    expect(calculateEvents({ stationId: id, ...JUNE_15 })).toEqual([]);
  });
});

test('only three bundled tide stations lack constants', () => {
  const stationIds = listStations('tide').map(({ id }) => id);

  expect(stationIds.filter((id) => !findTideConstants(id))).toEqual([
    '8660754',
    '8762483',
    '9751388',
  ]);
});
