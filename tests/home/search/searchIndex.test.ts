import notableWrecks from '@assets/wrecks/notable.json';
import { listPlaces } from '@domain/places/places';
import { runStepsSync } from '@domain/steps';
import { buildRecord, buildSpotFields } from '@tests/support/recordFields';
import { buildWreck } from '@tests/support/wrecks';
import { buildSearchIndex, querySearchIndex } from '@/home/search/searchIndex';

function searchRecords(
  query,
  { spots = [], places = [], wrecks = [], origin = { lat: 27, lon: -83 } } = {},
) {
  return querySearchIndex(runStepsSync(buildSearchIndex({ spots, places, wrecks })), query, origin);
}

function searchBundledData(query) {
  return searchRecords(query, { places: listPlaces(), wrecks: notableWrecks.wrecks });
}

function buildSpot(fields) {
  return buildRecord(fields.name, buildSpotFields({ lat: 27, lon: -83, ...fields }));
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

test.each([
  ['Hudson Canyon', { name: 'Hudson Canyon', lat: 39.45, lon: -72.2 }],
  ['Manasquan', { name: 'Manasquan', state: 'NJ' }],
  ['the sheridan', { id: 'notable-sheridan' }],
  ['sheridan wreck', { id: 'notable-sheridan' }],
  ['tampa bay', { name: 'Tampa Bay' }],
  ['long island sound', { name: 'Long Island Sound' }],
  ['barnegat bay', { name: 'Barnegat Bay', state: 'NJ' }],
  ['buzzards bay', { name: 'Buzzards Bay', kind: 'bay' }],
  ['cape cod bay', { name: 'Cape Cod Bay' }],
  ['narragansett bay', { name: 'Narragansett Bay' }],
  ['hatteras', { name: 'Hatteras', kind: 'town' }],
  ['ocean city nj', { name: 'Ocean City', state: 'NJ' }],
  ['Ocean City, Maryland', { name: 'Ocean City', state: 'MD' }],
  ['ft pierce inlet', { name: 'Fort Pierce Inlet' }],
  ['saint petersburg', { name: 'St. Petersburg' }],
  ['john’s pass', { name: 'Johns Pass' }],
  ['desoto canyon', { name: 'De Soto Canyon' }],
  ['the middle grounds', { name: 'Florida Middle Ground' }],
  ['midnight lump', { name: 'Sackett Bank' }],
  ['409 hump', { name: '409 Hump' }],
])('in the bundled data, the first result for "%s" is %j', (query, expected) => {
  expect(searchBundledData(query).results[0].target).toMatchObject(expected);
});

test('"Manasquan" finds the town and the inlet, each once', () => {
  expect(listNames(searchBundledData('Manasquan'))).toEqual(['Manasquan', 'Manasquan Inlet']);
});

test.each([
  ['note', { note: 'Big kingfish in the fall' }, 'kingfish fall'],
  ['group', { group: 'Tournament' }, 'tournament'],
  ['symbol', { symbol: 'ramp' }, 'ramp'],
])('a spot is found by its %s', (_, fields, query) => {
  const spots = [buildSpot({ name: 'Ledge', ...fields }), buildSpot({ name: 'Flats' })];
  expect(listNames(searchRecords(query, { spots }))).toEqual(['Ledge']);
});

test('"sheridan wreck" also finds a spot that is named only Sheridan', () => {
  const spots = [buildSpot({ name: 'Sheridan' }), buildSpot({ name: 'Barge wreck' })];
  expect(listNames(searchRecords('sheridan wreck', { spots }))).toEqual(['Sheridan']);
});

test('a better match precedes a nearer one', () => {
  const spots = [
    buildSpot({ name: 'Flats', note: 'One rock', lat: 27 }),
    buildSpot({ name: 'Bedrock', lat: 28 }),
    buildSpot({ name: 'Rock Pile', lat: 29 }),
    buildSpot({ name: 'Rock', lat: 30 }),
  ];
  expect(listNames(searchRecords('rock', { spots }))).toEqual([
    'Rock',
    'Rock Pile',
    'Bedrock',
    'Flats',
  ]);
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

test.each(['27 35.123 - 82 48.456', '27 35.123 82 48.456'])(
  '%s is one position, off Florida',
  (query) => {
    expect(searchRecords(query).results.map(({ target }) => target)).toEqual([
      { lat: expect.closeTo(27.585383, 6), lon: expect.closeTo(-82.8076, 6) },
    ]);
  },
);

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
