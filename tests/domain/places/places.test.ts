import { fishingGrounds, sources } from '@assets/places/fishingGrounds.json';
import { waters } from '@assets/places/waters.json';
import { isOnLand } from '@domain/coastline/land';
import { isPositionCovered } from '@domain/conditions/coverage';
import { listPlaces, listPlacesInBounds } from '@domain/places/places';

const NEW_YORK_BIGHT = { south: 39, west: -74.2, north: 40.2, east: -72 };

test('the places in a view are ranked by importance', () => {
  const expectedNames = ['Hudson Canyon', 'Manasquan Inlet', 'Manasquan'];
  const names = listPlacesInBounds(NEW_YORK_BIGHT).map(({ name }) => name);
  expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
});

test('an inland view has no places', () => {
  expect(listPlacesInBounds({ south: 35, west: -110, north: 48, east: -81 })).toEqual([]);
});

test('every fishing ground cites a listed source', () => {
  expect(fishingGrounds.filter(({ source }) => !sources[source]?.url)).toEqual([]);
});

test('every fishing ground is on water that has forecasts', () => {
  expect(fishingGrounds.filter((ground) => isOnLand(ground) || !isPositionCovered(ground))).toEqual(
    [],
  );
});

test('no added water repeats a generated one', () => {
  const countBays = ({ name, state }) =>
    listPlaces().filter(
      (place) => place.kind === 'bay' && place.name === name && place.state === state,
    ).length;
  expect(waters.filter((water) => countBays(water) !== 1)).toEqual([]);
});
