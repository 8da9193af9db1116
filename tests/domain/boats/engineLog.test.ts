import fc from 'fast-check';
import {
  calculateEngineLogs,
  findRemainingConflict,
  listMeterConflicts,
} from '@domain/boats/engineLog';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { addDays } from '@domain/time/localDates';
import {
  buildBoatFields,
  buildRecord,
  buildServiceItemFields,
  buildServiceRecordFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { formatMeterConflict } from '@/boats/boatText';

const READ_AT = Date.UTC(2026, 5, 1);
const format1Boat = buildRecord(
  'boat-1',
  buildBoatFields({ engineHours: 100, engineHoursReadAt: READ_AT }),
);
const boat = { ...format1Boat, addedAt: format1Boat.updatedAt };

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

function getEngine({ trips = [], services = [], readings = [], today = '2026-06-15', ...rest }) {
  const buildRecords = (name, list) =>
    list.map((fields, index) => ({ ...buildRecord(`${name}-${index}`, {}), ...fields }));
  const records = {
    trips: buildRecords('trip', trips),
    serviceItems: [buildRecord('service-item-1', buildServiceItemFields())],
    serviceRecords: buildRecords('service', services.map(buildServiceRecordFields)),
    meterReadings: buildRecords(
      'reading',
      readings.map((fields) => ({ boatId: boat.id, engineNumber: 1, ...fields })),
    ),
  };
  return calculateEngineLogs(rest.boat ?? boat, records, today)[0];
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
  expect(getEngine({ trips }).meterHours).toBe(expectedHours);
});

describe('a service entry', () => {
  const trips = [buildTrip(2, 100, 104), buildTrip(3, 104, 108)];

  test('above the meter is a reading', () => {
    expect(getEngine({ trips, services: [{ doneAt: '2026-06-10', hours: 120 }] }).meterHours).toBe(
      120,
    );
  });

  test('backdated with today’s hours does not count the later trips twice', () => {
    expect(getEngine({ trips, services: [{ doneAt: '2026-06-02', hours: 108 }] }).meterHours).toBe(
      108,
    );
  });

  test('from before a lower typed reading leaves that reading', () => {
    expect(getEngine({ services: [{ doneAt: '2024-06-01', hours: 1500 }] }).meterHours).toBe(100);
  });
});

describe('with a clock that was a year ahead', () => {
  const futureMs = READ_AT + 365 * DAY_MS;
  const futureBoat = {
    ...boat,
    engineHoursReadAt: futureMs,
    addedAt: futureMs,
    updatedAt: futureMs,
  };

  test('a reading does not supersede later trips', () => {
    const trips = [buildTrip(-5, 90, 94), buildTrip(1, 100, 104)];
    expect(getEngine({ boat: futureBoat, trips }).meterHours).toBe(104);
  });

  test('a reading can be corrected', () => {
    const readings = [{ readAt: READ_AT, hours: 90 }];
    expect(getEngine({ boat: futureBoat, readings }).meterHours).toBe(90);
  });

  test('a trip is not counted again after later trips', () => {
    const trips = [
      buildTrip(366, 100, 104, { updatedAt: futureMs + 2 * DAY_MS }),
      buildTrip(2, 104, 108),
    ];
    expect(getEngine({ trips }).meterHours).toBe(108);
  });

  test('a synchronized reading stays superseded once its date has come', () => {
    const syncedBoat = { ...futureBoat, updatedAt: READ_AT };
    const trips = [buildTrip(1, 100, 104)];
    expect(getEngine({ boat: syncedBoat, trips, today: '2028-01-01' }).meterHours).toBe(104);
  });
});

describe('conflicts', () => {
  const laterReading = { readAt: READ_AT + 12 * DAY_MS };

  test.each([
    ['1,080 h after a short trip from 104 h', { trips: [buildTrip(1, 104, 1080)] }, 'exceedsTrip'],
    [
      'a trip from 1,040 h a day after 100 h',
      { trips: [buildTrip(1, 1040, 1044)] },
      'exceedsElapsedTime',
    ],
    [
      'a service at 1,000 h after a winter at 100 h',
      { services: [{ doneAt: '2027-04-01', hours: 1000 }], today: '2027-04-01' },
      'exceedsElapsedTime',
    ],
    ['a trip that ends below the meter', { trips: [buildTrip(1, 90, 94)] }, 'belowEarlier'],
    [
      'a reading below an earlier trip',
      { trips: [buildTrip(1, 100, 104)], readings: [{ ...laterReading, hours: 10 }] },
      'belowEarlier',
    ],
    [
      'a service below an earlier reading',
      { services: [{ doneAt: '2026-06-10', hours: 10 }] },
      'belowEarlier',
    ],
  ])('%s is one', (_name, records, kind) => {
    expect(listMeterConflicts(getEngine(records))).toMatchObject([{ kind, isSuperseded: false }]);
  });

  test.each([
    ['a trip after unlogged hours', { trips: [buildTrip(5, 120, 124)] }],
    ['a trip from 0 h, which states a duration', { trips: [buildTrip(1, 0, 4)] }],
    ['a reading that corrects the one before', { readings: [{ ...laterReading, hours: 10 }] }],
    ['earlier service at lower hours', { services: [{ doneAt: '2025-06-10', hours: 10 }] }],
  ])('%s is none', (_name, records) => {
    expect(listMeterConflicts(getEngine(records))).toEqual([]);
  });

  test('a later typed reading supersedes one', () => {
    const records = { trips: [buildTrip(1, 90, 94)], readings: [{ ...laterReading, hours: 104 }] };
    expect(listMeterConflicts(getEngine(records))).toMatchObject([{ isSuperseded: true }]);
  });
});

describe('a boat of release 1.0', () => {
  const getFormat1Engine = (records) =>
    getEngine({ boat: format1Boat, today: '2028-01-01', ...records });
  const upgradedAt = format1Boat.updatedAt + 60 * DAY_MS;

  describe('with a service entry above its hours', () => {
    const services = [{ doneAt: '2026-06-10', hours: 200 }];

    test('keeps the hours that it showed', () => {
      expect(getFormat1Engine({ services }).meterHours).toBe(100);
    });

    test('has a conflict that leads to the entry', () => {
      expect(findRemainingConflict(getFormat1Engine({ services }))).toMatchObject({
        kind: 'upgradeMismatch',
        earlier: { source: { id: 'service-0' } },
      });
    });

    test('is told both hours', () => {
      const engine = getFormat1Engine({ services });
      expect(formatMeterConflict(findRemainingConflict(engine), engine, 'UTC')).toBe(
        'The engine showed 100 h before Saltmark was updated, but had 200 h in the service on Jun 10, 2026.',
      );
    });

    test.each([1, 59])('counts a trip of day %i that is entered after the upgrade', (dayOffset) => {
      const times = { createdAt: upgradedAt, addedAt: upgradedAt, updatedAt: upgradedAt };
      const trips = [{ ...buildTrip(dayOffset, 100, 104), ...times }];
      expect(getFormat1Engine({ services, trips }).meterHours).toBe(104);
    });

    test.each([100, 200])('has no conflict after a typed reading of %d h', (hours) => {
      const readings = [{ readAt: upgradedAt, updatedAt: upgradedAt, hours }];
      expect(findRemainingConflict(getFormat1Engine({ services, readings }))).toBeUndefined();
    });
  });

  test('whose trips have passed its service entries has no conflict', () => {
    const records = {
      trips: [buildTrip(1, 100, 104), buildTrip(5, 104, 108)],
      services: [{ doneAt: '2026-06-04', hours: 104 }],
    };
    expect(listMeterConflicts(getFormat1Engine(records))).toEqual([]);
  });

  test('has the same hours with any service entries as with none', () => {
    const dayOffsets = fc.integer({ min: -10, max: 10 });
    const readings = fc.integer({ min: 90, max: 120 });
    const trip = fc
      .tuple(dayOffsets, readings, fc.nat(8), fc.nat(3))
      .map(([dayOffset, startHours, durationHours, delayDays]) =>
        buildTrip(dayOffset, startHours, startHours + durationHours, {
          createdAt: READ_AT + (dayOffset + delayDays) * DAY_MS,
        }),
      );
    const service = fc.tuple(dayOffsets, readings).map(([dayOffset, hours]) => ({
      doneAt: addDays('2026-06-01', dayOffset),
      updatedAt: READ_AT + (dayOffset + 1) * DAY_MS,
      hours,
    }));
    fc.assert(
      fc.property(fc.array(trip), fc.array(service), (trips, services) => {
        expect(getFormat1Engine({ trips, services }).meterHours).toBe(
          getFormat1Engine({ trips }).meterHours,
        );
      }),
      { numRuns: 300, seed: 1 },
    );
  });
});

test('the same boat has new hours once its trips are replaced', () => {
  const records = { trips: [], serviceItems: [], serviceRecords: [], meterReadings: [] };
  calculateEngineLogs(boat, records, '2026-06-15');

  const trips = [buildRecord('trip-1', buildTrip(1, 100, 104))];

  expect(calculateEngineLogs(boat, { ...records, trips }, '2026-06-15')[0].meterHours).toBe(104);
});
