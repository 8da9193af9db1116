import { DAY_MS } from '@domain/durations';
import { buildCatchFields, buildRecord, buildSpotFields } from '@tests/support/recordFields';
import {
  calculateCatchTotals,
  filterCatches,
  findDayAtIndex,
  findLatestSeason,
  findNearbyCatches,
  listLogPages,
  listSeasons,
  listSpotFilterOptions,
} from '@/catches/catchLog';
import { formatCatchTime } from '@/catches/catchTimes';
import { buildCatches } from './buildCatches';

const HONOLULU = { lat: 21.28, lon: -157.87 };

const SPOTS = [
  buildRecord('spot-1', buildSpotFields({ lat: 27.5, lon: -82.9 })),
  buildRecord('spot-2', buildSpotFields({ lat: 27.502, lon: -82.9 })),
];

const CATCHES = buildCatches(
  { species: 'red drum', spotId: 'spot-1', bait: 'Yo-Zuri', isPersonalBest: true },
  { species: 'Snook', spotId: 'spot-1', bait: 'Live pinfish' },
  { species: 'Redfish', technique: 'Free line', notes: 'With José' },
);

function buildHonoluluCatches(times) {
  return buildCatches(...times.map((time) => ({ ...HONOLULU, caughtAt: Date.parse(time) })));
}

test.each([
  [{}, ['catch-1', 'catch-2', 'catch-3']],
  [{ species: 'Redfish' }, ['catch-1', 'catch-3']],
  [{ spotId: 'spot-1' }, ['catch-1', 'catch-2']],
  [{ isPersonalBest: true }, ['catch-1']],
  [{ species: 'Snook', isPersonalBest: true }, []],
  [{ query: 'redf' }, ['catch-1', 'catch-3']],
  [{ query: 'robalo' }, ['catch-2']],
  [{ query: 'JOSE' }, ['catch-3']],
  [{ query: 'pinfish north reef' }, ['catch-2']],
  [{ query: 'yozuri' }, ['catch-1']],
  [{ query: 'yo-zuri' }, ['catch-1']],
  [{ query: 'freeline' }, ['catch-3']],
  [{ query: 'snook (live*' }, ['catch-2']],
  [{ query: 'tarpon' }, []],
  [{ query: 'eel' }, []],
])('the filter %j matches %j', (filter, expectedIds) => {
  expect(filterCatches(CATCHES, filter, SPOTS).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['0.09 nm south of a spot', { lat: 27.4985, lon: -82.9 }, ['spot-1']],
  ['0.09 nm west of a spot', { lat: 27.5, lon: -82.9017 }, ['spot-1']],
  ['0.12 nm south of a spot', { lat: 27.498, lon: -82.9 }, []],
  ['between two spots', { lat: 27.5012, lon: -82.9 }, ['spot-2']],
  ['whose own spot was deleted', { lat: 27.5, lon: -82.9, spotId: 'deleted' }, ['spot-1']],
  ['with another spot chosen', { lat: 27.5, lon: -82.9, spotId: 'spot-2' }, ['spot-2']],
])('a catch %s (%j) matches the spot filters %j', (_name, location, expectedIds) => {
  const catches = buildCatches(location);
  const spots = SPOTS.filter(({ id }) => filterCatches(catches, { spotId: id }, SPOTS).length > 0);
  expect(spots.map(({ id }) => id)).toEqual(expectedIds);
});

describe('a log of 100 days with three catches each', () => {
  const catches = buildCatches(
    ...Array.from({ length: 300 }, (_, index) => ({
      caughtAt: Date.UTC(2026, 0, 1, 15, index % 3) + Math.floor(index / 3) * DAY_MS,
    })),
  );
  const newestFirst = [...catches].reverse();

  test('has a first page that completes the day of its 200th catch', () => {
    expect(listLogPages(catches, 1)).toEqual(newestFirst.slice(0, 201));
  });

  test('lists every catch, newest first, in two pages', () => {
    expect(listLogPages(catches, 2)).toEqual(newestFirst);
  });
});

test('the spot filter offers only spots that have a catch', () => {
  expect(listSpotFilterOptions(CATCHES, SPOTS)).toMatchObject([
    { value: 'spot-1', subtitle: '2 catches' },
  ]);
});

test('a day ends at midnight at the position of the catch, not in UTC', () => {
  const times = ['2026-06-16T00:05-10:00', '2026-06-15T23:55-10:00', '2026-06-15T06:00-10:00'];
  const catches = buildHonoluluCatches(times);
  expect(catches.map((_, index) => findDayAtIndex(catches, index))).toEqual([
    { date: '2026-06-16', catchCount: 1 },
    { date: '2026-06-15', catchCount: 2 },
    undefined,
  ]);
});

test('a season ends at midnight at the position of the catch', () => {
  const times = ['2025-12-31T23:55-10:00', '2026-01-01T00:05-10:00'];
  const catches = buildHonoluluCatches(times);
  const seasons = listSeasons(catches).map(({ year, dates }) => [
    year,
    filterCatches(catches, { dates }, []),
  ]);
  expect(seasons).toEqual([
    ['2026', [catches[1]]],
    ['2025', [catches[0]]],
  ]);
});

test('the latest season is the local year of the newest catch', () => {
  const times = ['2025-12-31T23:55-10:00', '2024-06-01T12:00-10:00'];
  const catches = buildHonoluluCatches(times);
  expect(findLatestSeason(catches)).toEqual({ startDate: '2025-01-01', endDate: '2025-12-31' });
});

test('a time names its zone when the phone is in another one', () => {
  const [catchRecord] = buildCatches({
    ...HONOLULU,
    caughtAt: Date.parse('2026-06-15T06:00-10:00'),
  });
  expect(formatCatchTime(catchRecord, 'America/Denver')).toMatch(/^6:00\sam HST$/);
});

describe('findNearbyCatches', () => {
  const POSITION = { lat: 27.6, lon: -82.9 };

  function findNearbyIds(overridesById) {
    const catches = Object.entries(overridesById).map(([id, overrides]) =>
      buildRecord(id, buildCatchFields({ ...POSITION, ...overrides })),
    );
    return findNearbyCatches(catches, POSITION).map(({ id }) => id);
  }

  test('keeps only the catches within one nautical mile', () => {
    expect(
      findNearbyIds({ near: { lat: 27.615 }, north: { lat: 27.62 }, east: { lon: -82.88 } }),
    ).toEqual(['near']);
  });

  test('lists the newest catch first', () => {
    expect(findNearbyIds({ older: { caughtAt: 1 }, newer: { caughtAt: 2 } })).toEqual([
      'newer',
      'older',
    ]);
  });
});

describe('calculateCatchTotals', () => {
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
});
