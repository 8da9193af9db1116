import { stackMarkerGroups } from '@/map/markerGroups';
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
