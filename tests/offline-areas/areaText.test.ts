import { DAY_MS } from '@domain/durations';
import {
  formatAreaSummary,
  formatFileSize,
  formatProgress,
  getWarning,
} from '@/offline-areas/areaText';

test.each([
  [140, '1 KB'],
  [350_000, '350 KB'],
  [999_500, '1.0 MB'],
  [2_440_000, '2.4 MB'],
])('%d bytes read as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('progress stays below 100% while a file is missing', () => {
  expect(formatProgress([{ fileCount: 1000, updatedCount: 999 }])).toBe('99%');
});

test('an area with no files has neither an age nor a size', () => {
  expect(formatAreaSummary({ parts: [] }, 'offline', 0)).toBe('Nothing saved yet');
});

test('a complete area has a warning only once its forecast has expired', () => {
  expect(getWarning({ fetchedAt: 0 }, 'complete', 6 * DAY_MS)).toBeUndefined();
  expect(getWarning({ fetchedAt: 0 }, 'complete', 7 * DAY_MS)).toMatch(/^The forecast has run out/);
});
