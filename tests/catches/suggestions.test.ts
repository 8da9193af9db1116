import { listSpeciesOptions, listSuggestedSpecies, listSuggestions } from '@/catches/suggestions';
import { filterOptions } from '@/ui/options';
import { buildCatches } from './buildCatches';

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
  const names = listSuggestedSpecies(buildCatches({ species: 'striper' }));
  expect(names.slice(0, 4)).toEqual(['Striped Bass', 'Redfish', 'Spotted Seatrout', 'Snook']);
});

test('bait suggestions list each earlier entry once, most recent first, before common ones', () => {
  const catches = buildCatches({ bait: 'pinfish' }, { bait: 'Crab' }, {}, { bait: 'Pinfish' });
  expect(listSuggestions(catches, 'bait').slice(0, 3)).toEqual(['Pinfish', 'Crab', 'Live shrimp']);
});

test('baits that consist of different symbols are separate suggestions', () => {
  const catches = buildCatches({ bait: '🦀' }, { bait: '🦐' });
  expect(listSuggestions(catches, 'bait').slice(0, 2)).toEqual(['🦐', '🦀']);
});
