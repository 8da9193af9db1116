import {
  beginGesture,
  createCamera,
  expandCluster,
  followPosition,
  setCameraRegion,
  showPosition,
  startFollowing,
  zoomCamera,
} from '@/map/camera';
import { clusterItems } from '@/map/clusterItems';
import { createRegion, getViewCenter, LON_SPANS } from '@/map/regions';

const KODIAK = { lat: 57.8, lon: -152.4 };

describe('zoomCamera', () => {
  test('keeps the center of a wide view', () => {
    const camera = createCamera(createRegion(KODIAK, 40));
    zoomCamera(camera, 3);

    expect(getViewCenter(camera.state.region).lat).toBeCloseTo(KODIAK.lat);
  });

  test('accumulates steps made during an animation', () => {
    const camera = createCamera(createRegion(KODIAK, 8));
    camera.view = { animateToRegion: jest.fn() };
    zoomCamera(camera, 1);
    zoomCamera(camera, 1);

    expect(camera.view.animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ lonSpan: 2 }),
    );
  });

  test('stops at the widest view', () => {
    const camera = createCamera(createRegion(KODIAK, 60));
    zoomCamera(camera, -1);

    expect(camera.state.region.lonSpan).toBe(LON_SPANS.max);
  });
});

describe('a following camera', () => {
  const EAST_OF_KODIAK = { ...KODIAK, lon: KODIAK.lon + 0.2 };
  let camera;

  beforeEach(() => {
    camera = createCamera(createRegion(KODIAK, 1));
    startFollowing(camera, KODIAK);
  });

  test('stays still for a small move', () => {
    const { region } = camera.state;
    followPosition(camera, { ...KODIAK, lon: KODIAK.lon + 0.05 });

    expect(camera.state.region).toBe(region);
  });

  test('moves to a position that has left the middle', () => {
    followPosition(camera, EAST_OF_KODIAK);

    expect(camera.state.region.lon).toBe(EAST_OF_KODIAK.lon);
  });

  test('does not move during a gesture', () => {
    beginGesture(camera);
    followPosition(camera, EAST_OF_KODIAK);

    expect(camera.state.region.lon).toBe(KODIAK.lon);
  });

  test.each([
    ['pan', false, 1],
    ['pinch', true, 0.5],
  ])('after a %s has isFollowing %s', (_gesture, expected, lonSpan) => {
    beginGesture(camera);
    setCameraRegion(camera, createRegion(EAST_OF_KODIAK, lonSpan));

    expect(camera.state.isFollowing).toBe(expected);
  });

  test('zooms around the followed position', () => {
    followPosition(camera, { ...KODIAK, lon: -152.35 });
    zoomCamera(camera, 1);

    expect(camera.state).toMatchObject({ isFollowing: true, region: { lon: -152.35 } });
  });

  test('stops following to show another position', () => {
    showPosition(camera, EAST_OF_KODIAK);

    expect(camera.state.isFollowing).toBe(false);
  });
});

describe('expandCluster', () => {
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
});
