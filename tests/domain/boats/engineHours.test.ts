import { calculateEngineHours } from '@domain/boats/engineHours';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { buildBoatFields, buildRecord, buildTripFields } from '@tests/support/recordFields';

const READ_AT = Date.UTC(2026, 5, 1);
const boat = buildRecord(
  'boat-1',
  buildBoatFields({ engineHours: 100, engineHoursReadAt: READ_AT }),
);

/** `dayOffset` is relative to the reading. */
function buildTrip(dayOffset, startHours, endHours, overrides = {}) {
  const startAt = READ_AT + dayOffset * DAY_MS;
  return buildTripFields({
    startAt,
    endAt: startAt + 6 * HOUR_MS,
    startHours,
    endHours,
    createdAt: READ_AT + 10 * DAY_MS,
    ...overrides,
  });
}

test.each([
  ['no trips leave the reading', [], 100],
  ['a trip adds its hour difference', [buildTrip(1, 100, 104)], 104],
  [
    'trips of 4 h and 3 h from two offline phones both count',
    [buildTrip(1, 100, 104), buildTrip(2, 100, 103)],
    107,
  ],
  ['a trip after unlogged hours gives what the meter reads', [buildTrip(1, 106, 110)], 110],
  ['last month’s trip, entered late, adds nothing', [buildTrip(-30, 90, 94)], 100],
  ['an earlier trip that ended at the reading adds nothing', [buildTrip(-1, 96, 100)], 100],
  ['an earlier trip that ended above the reading counts', [buildTrip(-1, 100, 104)], 104],
  [
    'trips apply in time order, not entry order',
    [buildTrip(2, 106, 110), buildTrip(1, 100, 106)],
    110,
  ],
  [
    'a reading supersedes the trips created before it',
    [buildTrip(-2, 900, 904, { createdAt: READ_AT - 2 * DAY_MS })],
    100,
  ],
  [
    'a trip during which the reading was typed gives its end hours',
    [buildTrip(-0.1, 98, 102, { createdAt: READ_AT - DAY_MS })],
    102,
  ],
  ['a trip with no start hours gives its end hours', [buildTrip(1, undefined, 105)], 105],
  ['a trip with no end hours adds nothing', [buildTrip(1, 100, undefined)], 100],
  ['an active trip adds nothing', [buildTrip(1, 100, 104, { state: 'active' })], 100],
  ['another boat’s trip adds nothing', [buildTrip(1, 100, 104, { boatId: 'boat-2' })], 100],
  [
    'tenths add up exactly',
    [buildTrip(1, 0, 0.1), buildTrip(2, 0, 0.1), buildTrip(3, 0, 0.1)],
    100.3,
  ],
])('%s', (_name, trips, expectedHours) => {
  expect(calculateEngineHours(boat, trips)).toBe(expectedHours);
});
