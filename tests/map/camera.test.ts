import { createCamera, zoomCamera } from '@/map/camera';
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
