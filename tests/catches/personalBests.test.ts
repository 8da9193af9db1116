import {
  calculatePersonalBests,
  findExceededBest,
  findLostBest,
  formatExceededBest,
  listBestCatches,
} from '@/catches/personalBests';
import { buildCatches } from './buildCatches';

const calculateBests = (...overrides) => calculatePersonalBests(buildCatches(...overrides));

describe('calculatePersonalBests', () => {
  test('Pinfish of 0.4 lb, 0.6 lb and no weight have a best of 0.6 lb', () => {
    const species = 'Pinfish';
    const [{ bestCatches }] = calculateBests(
      { species, weightLb: 0.4 },
      { species, weightLb: 0.6 },
      { species },
    );
    expect(bestCatches.weightLb.weightLb).toBe(0.6);
  });

  test('the heaviest and the longest can be different catches', () => {
    const [{ bestCatches }] = calculateBests(
      { weightLb: 10.1, lengthIn: 28 },
      { weightLb: 9, lengthIn: 30 },
    );
    expect([bestCatches.weightLb.id, bestCatches.lengthIn.id]).toEqual(['catch-1', 'catch-2']);
  });

  test('of two equal catches the earlier is the best', () => {
    expect(calculateBests({ weightLb: 5 }, { weightLb: 5 })[0].bestCatches.weightLb.id).toBe(
      'catch-1',
    );
  });

  test('a species with no measurement has no best', () => {
    expect(calculateBests({})[0].bestCatches).toEqual({ weightLb: undefined, lengthIn: undefined });
  });

  test('a marked catch is a trophy even if it is not the heaviest', () => {
    const [{ trophies }] = calculateBests({ weightLb: 2, isPersonalBest: true }, { weightLb: 9 });
    expect(trophies).toMatchObject([{ id: 'catch-1' }]);
  });

  test('there is one entry per species, ordered by name', () => {
    expect(
      calculateBests({ species: 'red drum' }, { species: 'Redfish' }, { species: 'Snook' }),
    ).toMatchObject([
      { name: 'Redfish', catches: [{ id: 'catch-1' }, { id: 'catch-2' }] },
      { name: 'Snook', catches: [{ id: 'catch-3' }] },
    ]);
  });
});

describe('findExceededBest', () => {
  function compareWithBest(fields, originalFields) {
    const catches = buildCatches({ weightLb: 8.2, lengthIn: 27 }, fields);
    return findExceededBest(
      catches,
      catches[1],
      originalFields && { ...catches[1], ...originalFields },
    );
  }

  test('reports a heavier catch that is logged under an alias', () => {
    const exceededBest = compareWithBest({ species: 'red drum', weightLb: 10.1 });
    expect(formatExceededBest(exceededBest, 'Redfish', 'imperial')).toBe(
      '10.1 lb beats your heaviest Redfish, 8.2 lb.',
    );
  });

  test('reports a lighter catch that is longer', () => {
    expect(compareWithBest({ weightLb: 7, lengthIn: 29 })).toMatchObject({ field: 'lengthIn' });
  });

  test('reports a weight that an edit adds', () => {
    expect(compareWithBest({ weightLb: 9 }, { weightLb: undefined })).toMatchObject({ value: 9 });
  });

  test.each([
    ['an equal weight', { weightLb: 8.2 }],
    ['the first catch of a species', { species: 'Snook', weightLb: 20 }],
    ['a catch that is already marked', { weightLb: 20, isPersonalBest: true }],
  ])('ignores %s', (_name, fields) => {
    expect(compareWithBest(fields)).toBeUndefined();
  });

  test('ignores a margin that the user’s units do not show', () => {
    const catches = buildCatches({ weightLb: 6.5 }, { weightLb: 2.95 / 0.45359237 });
    expect(findExceededBest(catches, catches[1], undefined, 'metric')).toBeUndefined();
  });

  test('ignores an edit that changes only a note', () => {
    expect(compareWithBest({ weightLb: 9, notes: 'New' }, { notes: 'Old' })).toBeUndefined();
  });
});

test('the wall lists the heaviest, the longest and each other trophy once', () => {
  const [bests] = calculateBests(
    { weightLb: 2, isPersonalBest: true },
    { weightLb: 9, isPersonalBest: true },
    { lengthIn: 30 },
    { weightLb: 5 },
  );
  expect(listBestCatches(bests).map(({ catchRecord }) => catchRecord.id)).toEqual([
    'catch-2',
    'catch-3',
    'catch-1',
  ]);
});

test('the wall lists the newest catch of a species that has no size', () => {
  const [bests] = calculateBests({}, {});
  expect(listBestCatches(bests)).toMatchObject([{ catchRecord: { id: 'catch-2' } }]);
});

test.each([
  ['a weight corrected to below the best', { weightLb: 8 }, 10],
  ['a cleared weight', { weightLb: undefined }, 10],
  ['a species that has a heavier catch', { species: 'Tarpon' }, 120],
  ['a corrected weight that still leads', { weightLb: 12 }, undefined],
  ['a note', { notes: 'Second longest' }, undefined],
])('for %s (%j), a marked catch is behind the value %s', (_name, changes, expectedValue) => {
  const catches = buildCatches(
    { weightLb: 82, lengthIn: 20, isPersonalBest: true },
    { weightLb: 10, lengthIn: 30 },
    { species: 'Tarpon', weightLb: 120 },
  );
  expect(findLostBest(catches, { ...catches[0], ...changes }, catches[0])?.bestValue).toBe(
    expectedValue,
  );
});
