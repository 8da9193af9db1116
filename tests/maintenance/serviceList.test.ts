import { calculateServiceSchedule } from '@domain/maintenance/serviceSchedule';
import { buildBoatFields, buildRecord, buildServiceItemFields } from '@tests/support/recordFields';
import {
  calculateTotalCost,
  listRelatedEntries,
  sortByUrgency,
  sortHistory,
} from '@/maintenance/serviceList';

/** The boat has 200 h, and an item's interval defaults to 100 h. */
function buildSchedule(items) {
  const serviceItems = items.map((fields) =>
    buildRecord(fields.task, buildServiceItemFields({ intervalHours: 100, ...fields })),
  );
  const boats = [buildRecord('boat-1', buildBoatFields({ engineHours: 200 }))];
  return calculateServiceSchedule(
    { boats, serviceItems, trips: [], meterReadings: [], serviceRecords: [] },
    '2026-06-15',
  );
}

test('items are related to one if they are due or share its intervals', () => {
  const entries = buildSchedule([
    { task: 'Oil', lastDoneHours: 100 },
    { task: 'Same interval', lastDoneHours: 150 },
    { task: 'Due soon', lastDoneHours: 10, intervalHours: 200 },
    { task: 'Not due', lastDoneHours: 100, intervalHours: 300 },
  ]);

  expect(listRelatedEntries(entries[0].item, entries).map(({ item }) => item.task)).toEqual([
    'Due soon',
    'Same interval',
  ]);
});

test('sorts items by status, then by the elapsed fraction of their interval', () => {
  const entries = buildSchedule([
    { task: '10% elapsed', lastDoneHours: 190 },
    { task: 'Unknown' },
    { task: '105% elapsed', lastDoneHours: 95 },
    { task: '50% elapsed', lastDoneHours: 150 },
    { task: '200% elapsed', lastDoneHours: 0 },
    { task: '95% elapsed', lastDoneHours: 105 },
  ]);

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
