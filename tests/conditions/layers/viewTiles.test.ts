import fc from 'fast-check';
import { listViewKeys, selectTileLevel } from '@/conditions/layers/viewTiles';
import { createRegion } from '@/map/regions';

test.each([
  [0.9, 'detail'],
  [8, 'overview'],
])('a view %s° wide uses %s tiles', (lonSpan, expected) => {
  expect(selectTileLevel(createRegion({ lat: 27, lon: -83 }, lonSpan))).toBe(expected);
});

test.each(['sst', 'depth'])('no view needs more than 20 %s tiles', (layer) => {
  const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const position = fc.record({ lat: createNumber(-80, 80), lon: createNumber(-180, 180) });

  fc.assert(
    fc.property(position, createNumber(0.002, 179), (center, lonSpan) => {
      expect(listViewKeys(layer, createRegion(center, lonSpan)).length).toBeLessThanOrEqual(20);
    }),
    { seed: 1 },
  );
});
