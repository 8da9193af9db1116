import { calculateServiceSchedule } from '@domain/serviceSchedule';
import { buildBoatFields, buildRecord, buildServiceItemFields } from '@tests/support/recordFields';
import { calculateTotalCost, sortByUrgency, sortHistory } from '@/maintenance/serviceList';

test('sorts items by status, then by the elapsed fraction of their interval', () => {
  const serviceItems = [
    { task: '10% elapsed', lastDoneHours: 190 },
    { task: 'Unknown' },
    { task: '105% elapsed', lastDoneHours: 95 },
    { task: '50% elapsed', lastDoneHours: 150 },
    { task: '200% elapsed', lastDoneHours: 0 },
    { task: '95% elapsed', lastDoneHours: 105 },
  ].map((fields) =>
    buildRecord(fields.task, buildServiceItemFields({ ...fields, intervalHours: 100 })),
  );
  const boats = [buildRecord('boat-1', buildBoatFields({ engineHours: 200 }))];
  const entries = calculateServiceSchedule(
    { boats, serviceItems, trips: [], serviceRecords: [] },
    '2026-06-15',
  );

  expect(sortByUrgency(entries).map(({ item }) => item.task)).toEqual([
    '200% elapsed',
    '105% elapsed',
    '95% elapsed',
    'Unknown',
    '50% elapsed',
    '10% elapsed',
  ]);
});

test('sorts the history newest first', () => {
  const history = sortHistory([{ doneAt: '2025-01-01' }, { doneAt: '2026-01-01' }]);
  expect(history).toEqual([{ doneAt: '2026-01-01' }, { doneAt: '2025-01-01' }]);
});

test('the total cost skips records with no cost', () => {
  expect(calculateTotalCost([{ cost: 80 }, {}, { cost: 12.5 }])).toBe(92.5);
});

test('the total cost is missing, not zero, if no record has a cost', () => {
  expect(calculateTotalCost([{}])).toBeUndefined();
});
