import { createSearchKey } from '@domain/text/searchText';
import { SPECIES_ALIASES } from '@/catches/species/speciesAliases';
import { groupBySpecies } from '@/catches/species/speciesNames';

const listGroupNames = (...texts) =>
  groupBySpecies(texts.map((species) => ({ species }))).map(({ name }) => name);

test('aliases, case and whitespace group under the listed name', () => {
  expect(listGroupNames('red drum', 'Redfish', ' REDFISH ', 'Red fish')).toEqual(['Redfish']);
});

test('spellings of an unlisted species group under the first one', () => {
  expect(listGroupNames('Peacock Bass', 'peacock  bass')).toEqual(['Peacock Bass']);
});

test('an ambiguous name joins no listed species', () => {
  expect(listGroupNames('Yellowtail', 'Yellowtail Snapper', 'California Yellowtail')).toHaveLength(
    3,
  );
});

test('names that consist of symbols stay separate', () => {
  expect(listGroupNames('?', '???')).toEqual(['?', '???']);
});

test('no name or alias belongs to two species', () => {
  const keys = Object.entries(SPECIES_ALIASES).flat(2).map(createSearchKey);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
