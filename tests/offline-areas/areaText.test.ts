import { HOUR_MS } from '@domain/durations';
import {
  formatAreaSummary,
  formatFileSize,
  formatProgress,
  formatWarning,
} from '@/offline-areas/areaText';

test.each([
  [140, '1\u00a0KB'],
  [350_000, '350\u00a0KB'],
  [999_500, '1.0\u00a0MB'],
  [2_440_000, '2.4\u00a0MB'],
])('%d bytes read as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('progress stays below 100% while a file is missing', () => {
  expect(formatProgress([{ fileCount: 1000, updatedCount: 999 }])).toBe('99%');
});

test('an area with no files has neither an age nor a size', () => {
  expect(formatAreaSummary({ parts: [] }, 'offline', 0)).toBe('Nothing saved yet');
});

test.each([
  [23, undefined],
  [24, 'Out of date. Refresh before you go.'],
  [168, 'The forecast has run out. Refresh before you go.'],
])('a complete area that is %d hours old has the warning %p', (ageHours, expectedWarning) => {
  expect(formatWarning({ fetchedAt: 0 }, 'complete', ageHours * HOUR_MS)).toBe(expectedWarning);
});
