import { z } from 'zod';
import { wrecks } from '@assets/wrecks/notable.json';
import { isInBounds } from '@domain/geo';

const notableWreckSchema = z.strictObject({
  id: z.string().startsWith('notable-'),
  name: z.string().min(1),
  lat: z.number().min(24).max(49),
  lon: z.number().min(-125).max(-66),
  type: z.string().optional(),
  yearSunk: z.int().min(1800).optional(),
  leastDepthFt: z.number().positive().optional(),
  seabedDepthFt: z.number().positive().optional(),
  positionQuality: z.enum(['reported', 'approximate']),
  source: z.string().min(1),
  sourceUrls: z.array(z.url()).min(1),
});

test('every entry is a valid wreck that names its sources', () => {
  expect(notableWreckSchema.array().safeParse(wrecks).error).toBeUndefined();
});

test('ids are unique', () => {
  expect(new Set(wrecks.map((wreck) => wreck.id)).size).toBe(wrecks.length);
});

test('no wreck lies below the seabed', () => {
  expect(wrecks.filter((wreck) => wreck.leastDepthFt >= wreck.seabedDepthFt)).toEqual([]);
});

test.each([
  ['New Jersey', { south: 38.8, west: -75, north: 40.5, east: -73 }],
  ['Tampa Bay', { south: 27.3, west: -83.5, north: 28.1, east: -82.5 }],
  ['the Pacific coast', { south: 32, west: -125, north: 49, east: -117 }],
])('there are several wrecks off %s', (_regionName, bounds) => {
  expect(wrecks.filter((wreck) => isInBounds(wreck, bounds)).length).toBeGreaterThanOrEqual(5);
});
