import { buildRecord, buildSpotFields } from '@tests/support/recordFields';
import { buildWreck } from '@tests/support/wrecks';
import { createSearchIndex, runSearch } from '@/home/search/searchIndex';

function searchRecords(query, { spots = [], wrecks = [], origin = { lat: 27, lon: -83 } } = {}) {
  return runSearch(createSearchIndex(spots, wrecks, origin), query);
}

function listNames({ results }) {
  return results.map((result) => result.target.name);
}

test.each([
  ['TERN', 'Gray Tern'],
  ['tern gray', 'Gray Tern'],
  ['senora', 'Nuestra Señora'],
  ['Señora', 'Nuestra Senora'],
  ['u352', 'U-352'],
  ['va fogg', 'V.A. Fogg'],
  ['joe’s', "Joe's Barge"],
])('"%s" finds "%s"', (query, name) => {
  const wrecks = [buildWreck({ name }), buildWreck({ name: 'Petrel' })];
  expect(listNames(searchRecords(query, { wrecks }))).toEqual([name]);
});

test('spots and wrecks are ordered together, nearest first', () => {
  const spots = [buildRecord('spot-1', buildSpotFields({ name: 'Reef B', lat: 28, lon: -83 }))];
  const wrecks = [buildWreck({ name: 'Reef C', lat: 29 }), buildWreck({ name: 'Reef A' })];

  expect(listNames(searchRecords('reef', { spots, wrecks }))).toEqual([
    'Reef A',
    'Reef B',
    'Reef C',
  ]);
});

test('distance is measured across the antimeridian', () => {
  const wrecks = [
    buildWreck({ name: 'Far barge', lat: 52, lon: 177 }),
    buildWreck({ name: 'Near barge', lat: 52, lon: -179.9 }),
  ];
  const outcome = searchRecords('barge', { wrecks, origin: { lat: 52, lon: 179.9 } });

  expect(listNames(outcome)).toEqual(['Near barge', 'Far barge']);
});

test('only the 50 nearest of many matches are returned', () => {
  const wrecks = Array.from({ length: 60 }, (_, index) =>
    buildWreck({ name: `Barge ${60 - index}`, lat: 27 + (60 - index) / 100 }),
  );
  const outcome = searchRecords('barge', { wrecks });

  expect(listNames(outcome).at(-1)).toBe('Barge 50');
  expect(outcome.isTruncated).toBe(true);
});

test('punctuation alone matches nothing', () => {
  expect(searchRecords('-.', { wrecks: [buildWreck({ name: 'U-352' })] }).results).toEqual([]);
});

test.each([
  '27.5, -82.5',
  '27 30.000 N 82 30.000 W',
  'N27°30.000’ W082°30.000’',
  '27°30′00″n 82°30′00″w',
  '27 30.0, -82 30.0',
  '27,5; −82,5',
])('%s is a position', (query) => {
  expect(searchRecords(query).results).toEqual([
    { kind: 'coordinates', target: { lat: 27.5, lon: -82.5 } },
  ]);
});

test('a longitude with no sign is offered as west, then as east', () => {
  expect(searchRecords('27 30.0 82 30.0').results.map(({ target }) => target)).toEqual([
    { lat: 27.5, lon: -82.5 },
    { lat: 27.5, lon: 82.5 },
  ]);
});

test.each(['95, -82.5', '27 61.0 N 82 30.0 W'])('%s gives a message and no position', (query) => {
  expect(searchRecords(query)).toMatchObject({
    results: [],
    coordinateError: expect.stringContaining('Latitude'),
  });
});

test('a name that looks like invalid coordinates is still found', () => {
  const wrecks = [buildWreck({ name: 'Barge 120 300' })];
  expect(listNames(searchRecords('120 300', { wrecks }))).toEqual(['Barge 120 300']);
});
