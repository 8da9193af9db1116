import { findStation } from '@domain/conditions/stations';
import { suggestSpotName } from '@/planner/suggestSpotName';

test('names a position beside a tide station after that station', () => {
  expect(suggestSpotName(findStation('tide', '8726520'), 'imperial')).toBe('Near St. Petersburg');
});

test('gives the distance and direction from a farther station in the user’s units', () => {
  expect(suggestSpotName({ lat: 27.6, lon: -82.9 }, 'metric')).toMatch(
    /^13\.\d km W of Egmont Key$/,
  );
});

test('uses the coordinates where no station is in range', () => {
  expect(suggestSpotName({ lat: 25.5, lon: -88.5 }, 'imperial')).toBe(
    '25° 30.000′ N, 88° 30.000′ W',
  );
});

test('names an offshore position after the nearest fishing ground', () => {
  expect(suggestSpotName({ lat: 39.55, lon: -72.35 }, 'imperial')).toMatch(/ Hudson Canyon$/);
});
