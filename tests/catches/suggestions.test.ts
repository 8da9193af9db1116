import { COASTAL_REGIONS } from '@domain/coastalRegions';
import { SPECIES_ALIASES } from '@/catches/species/speciesAliases';
import { listSpeciesOptions, listSuggestedSpecies, listSuggestions } from '@/catches/suggestions';
import { filterOptions } from '@/ui/options';
import { buildCatches } from './buildCatches';

const findRegion = (regionName) => COASTAL_REGIONS.find(({ name }) => name === regionName);
const getValues = (options) => options.map(({ value }) => value);

test('species options begin with the most recently caught, including free text', () => {
  const options = listSpeciesOptions(
    buildCatches({ species: 'red drum' }, { species: 'Peacock Bass' }),
  );
  expect(getValues(options).slice(0, 3)).toEqual(['Peacock Bass', 'Redfish', 'African Pompano']);
});

test('a search for an alias finds its species', () => {
  expect(getValues(filterOptions(listSpeciesOptions([]), 'fluke'))).toEqual(['Summer Flounder']);
});

test('suggested species do not repeat a recent species under another name', () => {
  const names = listSuggestedSpecies(buildCatches({ species: 'speck' }), findRegion('Tampa Bay'));
  expect(names.slice(0, 3)).toEqual(['Spotted Seatrout', 'Redfish', 'Snook']);
});

test.each([
  ['Jersey Shore', 'Summer Flounder'],
  ['Key West', 'Yellowtail Snapper'],
  ['San Diego', 'Calico Bass'],
  ['Cook Inlet', 'Pacific Halibut'],
])('%s suggests %s, and not the Redfish that was caught in Texas', (regionName, expectedName) => {
  const names = listSuggestedSpecies(
    buildCatches({ lat: 29.2, lon: -94.7 }),
    findRegion(regionName),
  );
  expect(names).toContain(expectedName);
  expect(names).not.toContain('Redfish');
});

test('every regional suggestion is a listed species', () => {
  const names = COASTAL_REGIONS.flatMap((region) => listSuggestedSpecies([], region));
  expect(names.filter((name) => !(name in SPECIES_ALIASES))).toEqual([]);
});

test('bait suggestions list each earlier entry once, most recent first, before common ones', () => {
  const catches = buildCatches({ bait: 'pinfish' }, { bait: 'Crab' }, {}, { bait: 'Pinfish' });
  expect(listSuggestions(catches, 'bait').slice(0, 3)).toEqual(['Pinfish', 'Crab', 'Live shrimp']);
});

test('baits that consist of different symbols are separate suggestions', () => {
  const catches = buildCatches({ bait: '🦀' }, { bait: '🦐' });
  expect(listSuggestions(catches, 'bait').slice(0, 2)).toEqual(['🦐', '🦀']);
});
