import { runStepsSync } from '@domain/steps';
import { listViewPlaces, placeLabels } from '@/map/labelLayout';
import { createRegion } from '@/map/regions';

describe('placeLabels', () => {
  // At the equator, this view has 100 points per degree in both directions.
  const REGION = createRegion({ lat: 0, lon: 0 }, 3.6);
  // Five characters are 38 points wide and 16 high.
  const OPTIONS = { fontSize: 10, spacing: 0, repeatDistance: 150 };

  function buildLabel(text, x, rotationDeg?) {
    return { text, position: { lat: 0, lon: x / 100 }, rotationDeg };
  }

  function listPlacedTexts(candidates, { obstacles = [], ...options } = {}) {
    const steps = placeLabels(candidates, REGION, obstacles, { ...OPTIONS, ...options });
    return runStepsSync(steps).map(({ text, position }) => `${text} at ${position.lon * 100}`);
  }

  test('prints a text at its next position when a marker takes the first', () => {
    const obstacles = [{ position: { lat: 0, lon: 0.2 }, width: 28, height: 28 }];
    const candidates = [buildLabel('30 ft', 0), buildLabel('30 ft', 100)];

    expect(listPlacedTexts(candidates, { obstacles })).toEqual(['30 ft at 100']);
  });

  test.each([
    [0, 0, 1],
    [90, 0, 2],
    [90, 10, 1],
  ])(
    'of two texts 25 apart, rotated by %d° with a spacing of %d, prints %d',
    (rotationDeg, spacing, expectedCount) => {
      const candidates = [
        buildLabel('30 ft', 0, rotationDeg),
        buildLabel('40 ft', 25, rotationDeg),
      ];

      expect(listPlacedTexts(candidates, { spacing })).toHaveLength(expectedCount);
    },
  );

  test('repeats a text only beyond the repeat distance', () => {
    const candidates = [-100, 0, 100].map((x) => buildLabel('30 ft', x));

    expect(listPlacedTexts(candidates)).toEqual(['30 ft at -100', '30 ft at 100']);
  });

  test('prefers a new text to a repeat', () => {
    const candidates = [
      buildLabel('30 ft', -100),
      buildLabel('30 ft', 100),
      buildLabel('40 ft', 100),
    ];

    expect(listPlacedTexts(candidates)).toEqual(['30 ft at -100', '40 ft at 100']);
  });

  test('omits a text that the edge of the view would cut off', () => {
    const candidates = [buildLabel('Florida Middle Ground', -150), buildLabel('Elbow', 150)];

    expect(listPlacedTexts(candidates)).toEqual(['Elbow at 150']);
  });
});

describe('listViewPlaces', () => {
  const MANASQUAN_INLET = { lat: 40.1, lon: -74.03 };

  function listNames(lonSpan) {
    const places = listViewPlaces(createRegion(MANASQUAN_INLET, lonSpan), ['inlet', 'town']);
    return places.map(({ name }) => name);
  }

  test('names the inlet in a close view', () => {
    expect(listNames(0.08)).toContain('Manasquan Inlet');
  });

  test('names a city and not the inlet in a wide view', () => {
    expect(listNames(10)).toContainEqual(expect.stringContaining('New York'));
    expect(listNames(10)).not.toContain('Manasquan Inlet');
  });
});
