import { createRegion } from '@/map/regions';
import { calculateScaleBar } from '@/map/scaleBar';

// At 60°N, a degree of longitude is 30 nm.
test.each([
  [1, 'imperial', '5 nm', 60],
  [1, 'metric', '10 km', 64.8],
  [0.01, 'imperial', '500 ft', 98.7],
  [0.01, 'metric', '100 m', 64.8],
])('a view %d° wide in %s units has a bar of %s', (lonSpan, units, label, width) => {
  const region = createRegion({ lat: 60, lon: -147 }, lonSpan);
  expect(calculateScaleBar(region, 360, units)).toEqual({ label, width: expect.closeTo(width, 0) });
});
