import { createCamera } from '@/map/camera';
import { clusterItems } from '@/map/clusterItems';
import { expandCluster } from '@/map/expandCluster';
import { createRegion, LON_SPANS } from '@/map/regions';

const CENTER = { lat: 27.6, lon: -82.8 };
const REGION = createRegion(CENTER, 1);

test('zooms until two nearby items have their own markers', () => {
  const items = [CENTER, { ...CENTER, lon: CENTER.lon + 0.001 }];
  const camera = createCamera(REGION);
  expandCluster(camera, items);

  expect(clusterItems(items, camera.state.region, 50)).toHaveLength(2);
});

test('returns false for items at one position', () => {
  expect(expandCluster(createCamera(REGION), [CENTER, CENTER])).toBe(false);
});

test('returns false in the narrowest view', () => {
  const camera = createCamera(createRegion(CENTER, LON_SPANS.min));

  expect(expandCluster(camera, [CENTER, { ...CENTER, lon: CENTER.lon + 0.0004 }])).toBe(false);
});
