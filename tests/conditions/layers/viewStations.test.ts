import { isInBounds } from '@domain/geo';
import { selectViewStations } from '@/conditions/layers/viewStations';
import { createRegion, getRegionBounds } from '@/map/regions';

const PUGET_SOUND = { lat: 47.9, lon: -122.6 };

test('a view with many current stations labels 12 of those in it', () => {
  const region = createRegion(PUGET_SOUND, 0.9);

  const stations = selectViewStations(region);

  expect(stations).toHaveLength(12);
  expect(stations.every((station) => isInBounds(station, getRegionBounds(region)))).toBe(true);
});

test('a wide view labels no stations', () => {
  expect(selectViewStations(createRegion(PUGET_SOUND, 8))).toEqual([]);
});
