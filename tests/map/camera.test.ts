import { movePosition } from '@domain/geo';
import {
  beginGesture,
  createCamera,
  expandCluster,
  focusPositions,
  followPosition,
  selectPosition,
  setCameraPadding,
  setCameraRegion,
  showPosition,
  startFollowing,
  zoomCamera,
} from '@/map/camera';
import { clusterItems } from '@/map/clusterItems';
import { createRegion, getViewCenter, LON_SPANS } from '@/map/regions';

const KODIAK = { lat: 57.8, lon: -152.4 };
const SHEET_PADDING = { top: 0.1, bottom: 0.6, side: 0 };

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

  test('stays on a selected position', () => {
    selectPosition(camera, KODIAK, SHEET_PADDING);
    followPosition(camera, EAST_OF_KODIAK);

    expect(camera.state.region.lon).toBe(KODIAK.lon);
  });

  test('continues once the selection has ended', () => {
    const endSelection = selectPosition(camera, KODIAK, SHEET_PADDING);
    endSelection();
    followPosition(camera, EAST_OF_KODIAK);

    expect(camera.state.region.lon).toBe(EAST_OF_KODIAK.lon);
  });
});

describe('with controls over most of the view', () => {
  const PADDING = { top: 0.57, bottom: 0.32, side: 0.38 };
  let camera;

  beforeEach(() => {
    camera = createCamera(createRegion(KODIAK, 1));
  });

  function panCamera() {
    beginGesture(camera);
    setCameraRegion(camera, { ...camera.state.region, lon: KODIAK.lon + 1 });
  }

  function expectUncovered(positions) {
    const { lat, lon, latSpan, lonSpan } = camera.state.region;
    for (const position of positions) {
      const topFraction = 0.5 + (lat - position.lat) / latSpan;
      expect(topFraction).toBeGreaterThan(PADDING.top);
      expect(topFraction).toBeLessThan(1 - PADDING.bottom);
      expect(Math.abs(position.lon - lon) / lonSpan).toBeLessThan(0.5 - PADDING.side);
    }
  }

  test('focused positions move out from under controls that appear later', () => {
    const positions = [KODIAK, movePosition(KODIAK, 45, 1)];
    focusPositions(camera, positions);
    setCameraPadding(camera, PADDING);

    expectUncovered(positions);
  });

  test('a selected position stays visible after its sheet has closed', () => {
    const endSelection = selectPosition(camera, KODIAK, SHEET_PADDING);
    endSelection();
    setCameraPadding(camera, PADDING);

    expectUncovered([KODIAK]);
  });

  test.each([
    ['a pan', panCamera],
    ['a zoom', () => zoomCamera(camera, 1)],
  ])('new controls do not move the camera after %s', (_gesture, moveCamera) => {
    focusPositions(camera, [KODIAK]);
    moveCamera();
    const { region } = camera.state;
    setCameraPadding(camera, PADDING);

    expect(camera.state.region).toBe(region);
  });

  test.each([0, 90, 225])('the boat and a destination on %d° are visible', (bearingDeg) => {
    const destination = movePosition(KODIAK, bearingDeg, 1);
    startFollowing(camera, KODIAK, LON_SPANS.min, destination);
    setCameraPadding(camera, PADDING);

    expectUncovered([KODIAK, destination]);
  });

  test('the view widens as the boat runs away from its destination', () => {
    const position = movePosition(KODIAK, 0, 0.5);
    setCameraPadding(camera, PADDING);
    startFollowing(camera, KODIAK, LON_SPANS.min, KODIAK);
    followPosition(camera, position);

    expectUncovered([KODIAK, position]);
  });

  test('the user can zoom in until the destination is out of view', () => {
    startFollowing(camera, KODIAK, 1, movePosition(KODIAK, 90, 10));
    zoomCamera(camera, 3);
    followPosition(camera, KODIAK);

    expect(camera.state.region.lonSpan).toBe(1 / 8);
  });

  test('the boat is visible although its destination is too far for any view', () => {
    setCameraPadding(camera, PADDING);
    startFollowing(camera, KODIAK, LON_SPANS.min, { lat: 25, lon: -80 });
    followPosition(camera, KODIAK);

    expect(camera.state.region.lon).toBe(KODIAK.lon);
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
