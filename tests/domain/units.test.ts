import { formatCount, formatNumber } from '@domain/text/numberText';
import {
  convertToDisplay,
  convertToStored,
  formatCompassPoint,
  formatQuantity,
  formatQuantityParts,
} from '@domain/units';

const CASES = [
  ['weight', 8.2, '8.2 lb', '3.72 kg'],
  ['fishLength', 27, '27 in', '68.6 cm'],
  ['height', 2, '2.0 ft', '0.6 m'],
  ['tideHeight', -0.4, '-0.4 ft', '-0.12 m'],
  ['depth', 1200, '1,200 ft', '365.8 m'],
  ['boatLength', 24, '24 ft', '7.3 m'],
  ['distance', 40, '40 nm', '74.1 km'],
  ['speed', 1.4, '1.4 kt', '2.6 km/h'],
  ['windSpeed', 12.4, '12 kt', '23 km/h'],
  ['temperature', 77, '77.0 °F', '25.0 °C'],
  ['airTemperature', 14, '14 °F', '-10 °C'],
  ['temperatureDifference', 3.6, '3.6 °F', '2.0 °C'],
  ['volume', 20, '20 gal', '75.7 L'],
  ['pricePerVolume', 4.25, '$4.25/gal', '$1.12/L'],
  ['pressure', 1013.25, '29.92 inHg', '1,013 hPa'],
  ['fuelEconomy', 2, '2.0 nm/gal', '0.98 km/L'],
  ['fuelRate', 5, '5.0 gal/h', '18.9 L/h'],
  ['engineHours', 104, '104 h', '104 h'],
  ['money', 85, '$85.00', '$85.00'],
];

test.each(CASES)('%s %d is %s or %s', (quantity, storedValue, imperial, metric) => {
  expect(formatQuantity(quantity, storedValue, 'imperial')).toBe(imperial);
  expect(formatQuantity(quantity, storedValue, 'metric')).toBe(metric);
});

test.each(CASES)('%s converts to metric and back', (quantity, storedValue) => {
  const displayValue = convertToDisplay(quantity, storedValue, 'metric');
  expect(convertToStored(quantity, displayValue, 'metric')).toBeCloseTo(storedValue, 10);
});

test.each([undefined, null, NaN, Infinity])('%s is shown as missing, with no unit', (value) => {
  expect(formatQuantityParts('height', value, 'imperial')).toEqual({ value: '—' });
});

test('a small negative value is not shown as negative zero', () => {
  expect(formatQuantity('tideHeight', -0.04, 'imperial')).toBe('0.0 ft');
});

test('fraction digits get no thousands separator', () => {
  expect(formatNumber(1234567.12345, 4)).toBe('1,234,567.1235');
});

test.each([
  [0, '0 catches'],
  [1, '1 catch'],
  [1200, '1,200 catches'],
])('a count of %d is %s', (count, expected) => {
  expect(formatCount(count, 'catch', 'catches')).toBe(expected);
});

test.each([
  [0, 'N'],
  [11.2, 'N'],
  [11.3, 'NNE'],
  [225, 'SW'],
  [359, 'N'],
  [-90, 'W'],
  [450, 'E'],
  [undefined, '—'],
])('direction %s is %s', (directionDeg, expected) => {
  expect(formatCompassPoint(directionDeg)).toBe(expected);
});
