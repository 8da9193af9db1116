import fc from 'fast-check';
import {
  formatCoordinates,
  parseAxisText,
  parseCoordinateText,
  parseTypedPositions,
} from '@domain/text/coordinateText';

const positions = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

test.each([
  '27.5, -82.5',
  '27.5,-82.5',
  '27.5\t-82.5\n',
  '+27.5 -082.5',
  '(27.5000000, -82.5000000)',
  '27.50000° N, 82.50000° W',
  '27,5; −82,5',
  '27,5, -82,5',
  '27,5,-82,5',
  '27,5 N 82,5 W',
  '27.5N82.5W',
  'N27.5W82.5',
  '82.5 W, 27.5 N',
  '27.5 N, -82.5',
  '27.5 N, -82.5 W',
  '27 30.000 N 82 30.000 W',
  '27 30.0, -82 30.0',
  '27 30 -82 30',
  '27 30.000N / 082 30.000W',
  "N27°30.000' W082°30.000'",
  "N 27º 30.000'\nW 82º 30.000'",
  '27°30′00″n 82°30′00″w',
  '27°30’00”N 82°30’00”W',
  "27°30'00''N 82°30'00''W",
  `27 deg 30' 0.00" N, 82 deg 30' 0.00" W`,
  '27:30:00N 82:30:00W',
  '27-30-00.000N 082-30-00.000W',
  '2730.000,N,08230.000,W',
  'Lat: 27.5, Lon: -82.5',
  'Longitude -82.5 Latitude 27.5',
  '\u200e27.5, \u200e-82.5',
  '27.5N -82.5',
  '27.5, - 82.5',
  '27 30.000 N - 82 30.000 W',
  '27 30.000 - 82 30.000',
  "27°30.000' – 82°30.000'",
  'N27 30.000 - W82 30.000',
  '27.5 - 82.5',
  '27 30.000 N., 82 30.000 W.',
  'N: 27.5 | W: 82.5',
  'GPS: "27.5, -82.5".',
  '27 degrees 30 minutes north, 82 degrees 30 minutes west',
  '27d30m00sN 82d30m00sW',
  "27d 30' N 82d 30' W",
  "27°30'.000N 82°30'.000W",
  '27.30.000/-82.30.000',
  '2730N 08230W',
  'POINT (-82.5 27.5)',
  'https://www.google.com/maps/@27.5,-82.5,12z',
  'https://www.google.com/maps/search/27.5,+-82.5?entry=tts',
  'https://www.google.com/maps/place/Reef/@27.4,-82.4,17z/data=!4m4!3d27.5!4d-82.5',
  'https://maps.google.com/?q=27.5,-82.5&ll=27.4,-82.4',
  'geo:27.5,-82.5,10',
  'geo:27.5,-82.5?z=12',
  'geo:0,0?q=27.5,-82.5(Reef)',
  'https://maps.apple.com/?ll=27.5,-82.5&q=Dropped%20Pin',
  'https://www.google.com/maps/search/?api=1&query=27.5%2C-82.5',
])('%j is 27.5° N, 82.5° W', (text) => {
  expect(parseCoordinateText(text)).toEqual({ lat: 27.5, lon: -82.5 });
});

test.each([
  ['-0 30.0, -0 15.0', -0.5, -0.25],
  ['33 45 S 151 15 E', -33.75, 151.25],
  ['27 30 82 30', 27.5, 82.5],
  ['27,5 82,5', 27.5, 82.5],
  ['27 -82', 27, -82],
  ['37 30 122 30', 37.5, 122.5],
  ['13 30 north 144 45 east', 13.5, 144.75],
  ['13 30.0 - 144 45.0', 13.5, 144.75],
  ['90, -180', 90, -180],
  ['0 S, 0 W', 0, 0],
])('%j is %d, %d', (text, lat, lon) => {
  expect(parseCoordinateText(text)).toEqual({ lat, lon });
});

test.each([
  '',
  'USS Oriskany',
  'U-352',
  'Marker 27',
  '10 mile reef',
  '20 30 ft ledge',
  '20/30',
  '20 - 30',
  '27 - 35.123 N',
  'North 40',
  '27.5,-82,10',
  '27.5',
  '27,5',
  '27 30.000 N',
  '27.5, -82.5, 10',
  '27.5 30 N 82 W',
  '27.5, -82.5 reef',
  '1e1, 2e1',
  'geo:0,0?q=Tampa',
  'https://example.com/27.5,-82.5',
])('%j is not a position', (text) => {
  expect(parseCoordinateText(text)).toBeNull();
});

test.each([
  ['95, -82.5', 'Latitude can’t be more than 90°'],
  ['90 0.1 N 82 W', 'Latitude can’t be more than 90°'],
  ['27.5, -182.5', 'Longitude can’t be more than 180°'],
  ['27 61.000 N 82 30.000 W', 'Latitude minutes must be less than 60'],
  ['27 30 00 N 82 30 60 W', 'Longitude seconds must be less than 60'],
  ['27.5 N 82.5 S', 'Longitude must be E or W'],
  ['27.5 E 82.5 W', 'Latitude must be N or S'],
  ['-27.5 N 82.5 W', 'Latitude has both “-” and N'],
  ['27 30.0 N, 82 30.0', 'Add E or W'],
  ['27°30′125″N 82°30′00″W', 'Latitude seconds must be less than 60'],
  ['27.30.50 N 82.30.25 W', 'could be seconds or decimals'],
  ['27.5 N 82.5', 'Add E or W'],
  ['37 30 122 30 15', 'isn’t clear where the latitude ends'],
  ['27,5,82', 'isn’t clear where the latitude ends'],
])('%j is refused with %j', (text, message) => {
  expect(() => parseCoordinateText(text)).toThrow(message);
});

test.each([
  ['27,500', 'lat', 27.5],
  ["W082°30.000'", 'lon', -82.5],
  ['-82 30 00', 'lon', -82.5],
  ['27.5, -82.5', 'lat', null],
  ['', 'lon', null],
])('%j as %s is %s', (text, axis, expected) => {
  expect(parseAxisText(text, axis)).toBe(expected);
});

test.each(['N27 30 050 W82 30 750', 'N27.30.050 W82.30.750'])(
  'the three digits after the minutes of %j are thousandths',
  (text) => {
    expect(formatCoordinates(parseCoordinateText(text))).toBe('27° 30.050′ N, 82° 30.750′ W');
  },
);

test('a longitude in a latitude column is refused', () => {
  expect(() => parseAxisText('82 30.0 W', 'lat')).toThrow('Latitude must be N or S');
});

test.each([
  ['Florida', '27 30.0 82 30.0', [-82.5]],
  ['Florida, after a latitude with N', '27 30.0 N 82 30.0', [-82.5]],
  ['Hawaii', '21.2, 157.9', [-157.9]],
  ['Guam', '13 30.0 144 45.0', [144.75]],
  ['the Aleutians, which lie on both sides', '52, 175', [-175, 175]],
  ['no US waters', '9.5, 84.5', [-84.5, 84.5]],
])('the unsigned longitude of a position in %s, %j, is read as %j', (_, text, expectedLons) => {
  expect(parseTypedPositions(text).map(({ lon }) => lon)).toEqual(expectedLons);
});

test('a typed east longitude is kept, also where west is in US waters', () => {
  expect(parseTypedPositions('27.5 N 82.5 E')).toEqual([{ lat: 27.5, lon: 82.5 }]);
});

test('minutes keep their leading zero', () => {
  expect(formatCoordinates(parseCoordinateText('40 06.102 N 74 02.005 W'))).toBe(
    '40° 06.102′ N, 74° 02.005′ W',
  );
});

test('minutes that round to 60 carry into the degrees', () => {
  expect(formatCoordinates({ lat: 27.9999999, lon: -82.5 })).toBe('28° 00.000′ N, 82° 30.000′ W');
});

test('a formatted position parses to within half of its last digit', () => {
  const property = fc.property(positions, (position) => {
    const parsed = parseCoordinateText(formatCoordinates(position));
    expect(Math.abs(parsed.lat - position.lat) * 60).toBeLessThan(0.000501);
    expect(Math.abs(parsed.lon - position.lon) * 60).toBeLessThan(0.000501);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('decimal degrees parse exactly with either decimal mark and any separator', () => {
  const property = fc.property(
    positions,
    fc.constantFrom('.', ','),
    fc.constantFrom(',', ', ', ' ', '; ', '/'),
    (position, decimalMark, separator) => {
      const parts = [position.lat, position.lon].map((degrees) =>
        degrees.toFixed(6).replace('.', decimalMark),
      );
      expect(parseCoordinateText(parts.join(separator))).toEqual(position);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
