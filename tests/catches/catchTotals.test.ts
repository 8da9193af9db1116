import { calculateCatchTotals } from '@/catches/catchTotals';
import { buildCatches } from './buildCatches';

const totals = calculateCatchTotals(
  buildCatches(
    { species: 'Cobia', caughtAt: Date.parse('2026-03-01T12:00Z') },
    { species: 'red drum', weightLb: 8.2, disposition: 'kept' },
    { species: 'Redfish', weightLb: 6, lengthIn: 27, disposition: 'released' },
  ),
);

test('counts the days, and the kept and released fish', () => {
  expect(totals).toMatchObject({ dayCount: 2, keptCount: 1, releasedCount: 1 });
});

test('lists the commonest species first, with its best sizes', () => {
  expect(totals.species).toMatchObject([
    { name: 'Redfish', catchCount: 2, keptCount: 1, bestSize: { weightLb: 8.2, lengthIn: 27 } },
    { name: 'Cobia', catchCount: 1, keptCount: 0 },
  ]);
});
