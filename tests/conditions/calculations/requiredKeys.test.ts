import { getCacheId } from '@domain/conditions/keys';
import { createRangeAround } from '@domain/time/timeRange';
import { listTideKeys } from '@/conditions/calculations/requiredKeys';

function listTideIds(station, time) {
  return listTideKeys(station, createRangeAround(Date.parse(time), 0)).map(getCacheId);
}

test('a subordinate station needs only its own extremes', () => {
  expect(listTideIds({ id: 'sub', referenceId: 'ref' }, '2027-03-15')).toEqual([
    'tideExtremes_sub_2027',
  ]);
});

test('a time at the end of a year also needs the next year and month', () => {
  expect(listTideIds({ id: 'ref' }, '2026-12-31T22:00Z')).toEqual([
    'tideExtremes_ref_2026',
    'tideExtremes_ref_2027',
    'tideCurve_ref_2026_12',
    'tideCurve_ref_2027_1',
  ]);
});

test('a year that the server refuses has no keys', () => {
  expect(listTideIds({ id: 'ref' }, '1950-06-01')).toEqual([]);
});
