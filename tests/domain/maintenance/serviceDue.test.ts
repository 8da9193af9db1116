import { calculateMeterHours } from '@domain/boats/engineHours';
import { calculateServiceDue, getLeadingInterval } from '@domain/maintenance/serviceDue';
import {
  buildRecord,
  buildServiceItemFields,
  buildServiceRecordFields,
} from '@tests/support/recordFields';

const BOTH_INTERVALS = {
  intervalHours: 100,
  lastDoneHours: 0,
  intervalDays: 365,
  lastDoneAt: '2026-01-01',
};

function calculateDue(fields, { history = [], engineHours = 0, today = '2026-06-15' } = {}) {
  const item = buildRecord('item', buildServiceItemFields(fields));
  const records = history.map((record, index) => ({
    ...buildRecord(`record-${index}`, buildServiceRecordFields()),
    ...record,
  }));
  const meter = calculateMeterHours([{ kind: 'reading', timeMs: 0, hours: engineHours }]);
  const engine = { ...meter, number: 1, hasSharedHistory: true, newMeters: [] };
  return calculateServiceDue(item, records, engine, today);
}

describe('status', () => {
  test.each([
    [89.9, 'ok'],
    [90, 'dueSoon'],
    [99.9, 'dueSoon'],
    [100, 'overdue'],
    [104, 'overdue'],
  ])('at %d h, a 100 h item last done at 0 h is %s', (engineHours, expectedStatus) => {
    const due = calculateDue({ intervalHours: 100, lastDoneHours: 0 }, { engineHours });
    expect(due.status).toBe(expectedStatus);
  });

  test.each([
    ['2026-11-25', 'ok'],
    ['2026-11-26', 'dueSoon'],
    ['2026-12-31', 'dueSoon'],
    ['2027-01-01', 'overdue'],
  ])('on %s, a 365-day item last done on 2026-01-01 is %s', (today, expectedStatus) => {
    const due = calculateDue({ intervalDays: 365, lastDoneAt: '2026-01-01' }, { today });
    expect(due.status).toBe(expectedStatus);
  });

  test.each([
    [90, 'dueSoon'],
    [100, 'overdue'],
  ])(
    'exactly %d h after any reading in tenths, a 100 h item is %s',
    (elapsedHours, expectedStatus) => {
      const statuses = Array.from({ length: 5000 }, (_, tenths) => {
        const engineHours = (tenths + elapsedHours * 10) / 10;
        return calculateDue({ intervalHours: 100, lastDoneHours: tenths / 10 }, { engineHours })
          .status;
      });
      expect(new Set(statuses)).toEqual(new Set([expectedStatus]));
    },
  );

  test('the hours apply when they come first', () => {
    const due = calculateDue(BOTH_INTERVALS, { engineHours: 104 });
    expect(due.status).toBe('overdue');
    expect(getLeadingInterval(due)).toMatchObject({ unit: 'hours', remaining: -4 });
  });

  test('the days apply when they come first', () => {
    const due = calculateDue(BOTH_INTERVALS, { engineHours: 95, today: '2027-01-03' });
    expect(due.status).toBe('overdue');
    expect(getLeadingInterval(due)).toMatchObject({ unit: 'days', remaining: -2 });
  });

  test.each([
    ['no last-done hours', { ...BOTH_INTERVALS, lastDoneHours: undefined }],
    ['no last-done date', { ...BOTH_INTERVALS, lastDoneAt: undefined }],
    ['no interval', { lastDoneHours: 0 }],
  ])('an item with %s is unknown', (_description, fields) => {
    expect(calculateDue(fields).status).toBe('unknown');
  });

  test('an overdue interval outranks one with no last-done value', () => {
    const due = calculateDue({ ...BOTH_INTERVALS, lastDoneAt: undefined }, { engineHours: 104 });
    expect(due.status).toBe('overdue');
  });
});

describe('last done', () => {
  test('a 100 h item logged at 230 h is next due at 330 h', () => {
    const due = calculateDue(BOTH_INTERVALS, { history: [{ hours: 230 }], engineHours: 230 });
    expect(due).toMatchObject({
      status: 'ok',
      hours: { dueHours: 330 },
      days: { dueDate: '2027-06-15' },
    });
  });

  test('the latest date applies, also after the hour meter was replaced', () => {
    const history = [
      { doneAt: '2026-06-01', hours: 20 },
      { doneAt: '2026-03-01', hours: 1500 },
    ];
    expect(calculateDue(BOTH_INTERVALS, { history }).lastDoneHours).toBe(20);
  });

  test('of two records entered together for one day, the higher reading applies', () => {
    const history = [{ hours: 55 }, { hours: 50 }];
    expect(calculateDue(BOTH_INTERVALS, { history }).lastDoneHours).toBe(55);
  });

  test('equal records give the same cycle in either order', () => {
    const history = [{ id: 'first' }, { id: 'second' }];
    const reversedDue = calculateDue(BOTH_INTERVALS, { history: [...history].reverse() });
    expect(calculateDue(BOTH_INTERVALS, { history }).cycleId).toBe(reversedDue.cycleId);
  });

  test('a record from before the item’s own date changes nothing', () => {
    const history = [{ doneAt: '2025-05-01', hours: 100 }];
    const due = calculateDue({ ...BOTH_INTERVALS, lastDoneHours: 200 }, { history });
    expect(due).toMatchObject({ cycleId: 'item', hours: { dueHours: 300 } });
  });

  test.each([undefined, '2026-06-15'])(
    'a record counts although the item has higher hours with the date %s',
    (lastDoneAt) => {
      const item = { intervalHours: 100, lastDoneHours: 500, lastDoneAt };
      expect(calculateDue(item, { history: [{ hours: 230 }] }).hours.dueHours).toBe(330);
    },
  );

  test('a record counts although an earlier entry of that day has higher hours', () => {
    const history = [
      { hours: 2300, updatedAt: 10 },
      { hours: 230, updatedAt: 20 },
    ];
    expect(calculateDue(BOTH_INTERVALS, { history }).lastDoneHours).toBe(230);
  });

  test('a latest record with no hours leaves the interval in hours unknown', () => {
    const due = calculateDue({ intervalHours: 100, lastDoneHours: 50 }, { history: [{}] });
    expect(due.status).toBe('unknown');
  });
});
