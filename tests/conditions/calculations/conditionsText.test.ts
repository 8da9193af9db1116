import {
  describeWaves,
  describeWind,
  formatTitleCase,
} from '@/conditions/calculations/conditionsText';

test('a direction of 0° is north, not a missing value', () => {
  expect(describeWaves(0, 6.4)).toBe('N, 6 s');
});

test('a missing gust is omitted', () => {
  expect(describeWind(45, undefined, 'imperial')).toBe('NE');
});

test('title case keeps the abbreviations in a time uppercase', () => {
  expect(formatTitleCase('GALE WARNING UNTIL 7 PM EST')).toBe('Gale Warning Until 7 PM EST');
});
