import { buildRecord, buildSpotFields } from '@tests/support/recordFields';
import { searchSpots, sortSpotsByName } from '@/spots/spotList';

const buildSpot = (name, overrides = {}) =>
  buildRecord(name, buildSpotFields({ name, ...overrides }));
const getNames = (spots) => spots.map(({ name }) => name);
const sortNames = (names) => getNames(sortSpotsByName(names.map((name) => buildSpot(name))));

test('names sort without regard to case or accents', () => {
  expect(sortNames(['Flats', 'Écueil', 'anchor'])).toEqual(['anchor', 'Écueil', 'Flats']);
});

test('numbers in names sort by value', () => {
  expect(sortNames(['Reef 10', 'Reef 2', 'Reef 009'])).toEqual(['Reef 2', 'Reef 009', 'Reef 10']);
});

test.each([
  ['bobs', ['Bob’s Reef']],
  ['grouper LEDGE', ['Ledge']],
  ['tarpon', []],
  [' ', ['Bob’s Reef', 'Ledge']],
])('a search of names and notes for "%s" finds %j', (query, expectedNames) => {
  const spots = [buildSpot('Bob’s Reef'), buildSpot('Ledge', { note: 'Grouper in fall' })];
  expect(getNames(searchSpots(spots, query))).toEqual(expectedNames);
});
