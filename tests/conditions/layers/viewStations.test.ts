import { isInBounds } from '@domain/geo';
import { listViewStations, placeStationLabels } from '@/conditions/layers/viewStations';
import { DISC_SIZE, placeMarkerNames } from '@/map/markerGroups';
import { createRegion, getRegionBounds } from '@/map/regions';

const PUGET_SOUND = { lat: 47.9, lon: -122.6 };

test('a view with many current stations labels 12 of those in it', () => {
  const region = createRegion(PUGET_SOUND, 0.9);

  const labels = placeStationLabels(listViewStations(region), region, []);

  expect(labels).toHaveLength(12);
  expect(labels.every(({ station }) => isInBounds(station, getRegionBounds(region)))).toBe(true);
});

test('a label moves below a marker that is on its station', () => {
  const region = createRegion(PUGET_SOUND, 0.9);
  const [station] = listViewStations(region);
  const { boxes } = placeMarkerNames([{ position: station, name: 'Rip' }], region, []);

  const [label] = placeStationLabels([station], region, boxes);

  expect(label.offsetY + label.height / 2).toBeLessThan(-DISC_SIZE / 2);
});

test('a wide view has no stations', () => {
  expect(listViewStations(createRegion(PUGET_SOUND, 8))).toEqual([]);
});
