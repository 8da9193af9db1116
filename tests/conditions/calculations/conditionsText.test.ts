import {
  formatWaveDetail,
  formatTitleCase,
  formatWindReading,
} from '@/conditions/calculations/conditionsText';

test('a direction of 0° is north, not a missing value', () => {
  expect(formatWaveDetail(0, 6.4)).toBe('N, 6 s');
});

test('a missing gust is omitted', () => {
  expect(formatWindReading({ windKt: 14, windFromDeg: 45 }, 'imperial')).toBe('NE 14 kt');
});

test('title case keeps the abbreviations in a time uppercase', () => {
  expect(formatTitleCase('GALE WARNING UNTIL 7 PM EST')).toBe('Gale Warning Until 7 PM EST');
});
