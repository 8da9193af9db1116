import { formatAirVisibility, formatSky } from '@/conditions/calculations/sky';

test.each([
  [{ isThunderPossible: true, rainInPerH: 0.4 }, 'Thunderstorms possible, 0.40 in/h'],
  [{ rainInPerH: 0.3 }, 'Heavy rain, 0.30 in/h'],
  [{ rainInPerH: 0.05, airTemperatureF: 30 }, 'Rain or snow, 0.05 in/h'],
  [{ airVisibilityNm: 0.5, cloudCoverPercent: 0 }, 'Fog or low visibility'],
  [{ rainInPerH: 0.005, cloudCoverPercent: 50 }, 'Partly cloudy'],
  [{ windKt: 10 }, '—'],
])('the sky of %j is "%s"', (step, expectedText) => {
  expect(formatSky(step, 'imperial')).toBe(expectedText);
});

test('a metric rain rate is in millimeters', () => {
  expect(formatSky({ rainInPerH: 0.2 }, 'metric')).toBe('Rain, 5.1 mm/h');
});

test("the model's maximum visibility is a lower bound", () => {
  expect(formatAirVisibility(13, 'imperial')).toBe('13+ nm');
});
