import { placeMarkerNames, stackMarkerGroups } from '@/map/markerGroups';
import { createRegion } from '@/map/regions';

function listStackedKinds(lonsByKind) {
  const groups = lonsByKind.map(([kind, lon]) => ({ kind, position: { lat: 40, lon } }));
  const stacks = stackMarkerGroups(groups, createRegion(groups[0].position, 1));
  return stacks.map((stack) => stack.map(({ kind }) => kind).join());
}

test('overlapping groups of three kinds form one stack, in their order', () => {
  expect(
    listStackedKinds([
      ['spots', -73],
      ['wrecks', -73],
      ['catches', -73.05],
    ]),
  ).toEqual(['spots,wrecks,catches']);
});

test('groups a marker apart stay separate', () => {
  expect(
    listStackedKinds([
      ['spots', -73],
      ['catches', -73.12],
    ]),
  ).toEqual(['spots', 'catches']);
});

test('a group joins the nearest of two that it overlaps', () => {
  expect(
    listStackedKinds([
      ['spots', -73],
      ['spots', -73.08],
      ['catches', -73.08],
    ]),
  ).toEqual(['spots', 'spots,catches']);
});

test('groups overlap across the antimeridian', () => {
  expect(
    listStackedKinds([
      ['spots', 179.99],
      ['catches', -179.99],
    ]),
  ).toEqual(['spots,catches']);
});

test('the selected group is on top of those of every kind that it overlaps', () => {
  const position = { lat: 40, lon: -73 };
  const groups = [
    { id: 'spot', kind: 'spots', position },
    { id: 'other wreck', kind: 'wrecks', position },
    { id: 'selected wreck', kind: 'wrecks', position, isSelected: true },
  ];
  const stacks = stackMarkerGroups(groups, createRegion(position, 1));

  expect(stacks.map((stack) => stack.map(({ id }) => id))).toEqual([
    ['selected wreck', 'spot', 'other wreck'],
  ]);
});

describe('names', () => {
  // At the equator, this view has 100 points per degree in both directions.
  const REGION = createRegion({ lat: 0, lon: 0 }, 3.6);

  function listPrintedNames(markers) {
    const groups = markers.map(({ name, x, y }) => ({
      name,
      position: { lat: y / 100, lon: x / 100 },
    }));
    return placeMarkerNames(groups, REGION, []).namedGroups.map(({ name }) => name);
  }

  test.each([
    [
      'both are printed when there is room',
      { name: 'Barge', x: 120, y: 0 },
      ['Rock Pile', 'Barge'],
    ],
    [
      'the earlier of two that would overlap is printed',
      { name: 'Barge', x: 50, y: 0 },
      ['Rock Pile'],
    ],
    ['one that would cover another marker is not printed', { x: 20, y: 40 }, []],
  ])('%s', (_, secondMarker, expectedNames) => {
    expect(listPrintedNames([{ name: 'Rock Pile', x: 0, y: 0 }, secondMarker])).toEqual(
      expectedNames,
    );
  });

  test('at most 20 are printed', () => {
    const markers = Array.from({ length: 25 }, (_, index) => ({
      name: String(index),
      x: (index % 5) * 40,
      y: Math.floor(index / 5) * 60,
    }));
    expect(listPrintedNames(markers)).toHaveLength(20);
  });
});
