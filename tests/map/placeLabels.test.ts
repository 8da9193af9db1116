import { runStepsSync } from '@domain/steps';
import { selectLabeledPlaces } from '@/map/placeLabels';
import { createRegion } from '@/map/regions';

const MANASQUAN_INLET = { lat: 40.1, lon: -74.03 };

function listNames(lonSpan, kinds = ['inlet', 'bay', 'town']) {
  const places = runStepsSync(selectLabeledPlaces(createRegion(MANASQUAN_INLET, lonSpan), kinds));
  return places.map(({ name }) => name);
}

test('a close view names the inlet', () => {
  expect(listNames(0.08)).toContain('Manasquan Inlet');
});

test('a wide view names a city and not the inlet', () => {
  expect(listNames(10)).toContainEqual(expect.stringContaining('New York'));
  expect(listNames(10)).not.toContain('Manasquan Inlet');
});
