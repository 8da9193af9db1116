import * as logger from 'firebase-functions/logger';
import { getCenter } from 'geolib';
import type { z } from 'zod';
import { calculateDistanceNm, sortByDistance, type Position } from '@domain/geo';
import type { Notice } from '@domain/notices/notice';
import { roundToDigits } from '@domain/numbers';

/** Skips malformed items. Throws if all are malformed, which indicates a new format. */
export function parseValidItems<Item>(schema: z.ZodType<Item>, items: unknown[]): Item[] {
  const results = items.map((item) => schema.safeParse(item));
  const validItems = results.flatMap((result) => (result.success ? [result.data] : []));
  const firstError = results.find((result) => !result.success)?.error;
  if (firstError) {
    if (validItems.length === 0) throw firstError;
    logger.warn(`Skipped ${items.length - validItems.length} malformed notices`, firstError);
  }
  return validItems;
}

/** Returns the mean of `vertices` and its distance from the farthest, or nothing for no vertices. */
export function calculateLocation(vertices: Position[]): Pick<Notice, 'position' | 'radiusNm'> {
  const center = getCenter(vertices);
  if (!center) return {};
  const position = {
    lat: roundToDigits(center.latitude, 5),
    lon: roundToDigits(center.longitude, 5),
  };
  if (vertices.length === 1) return { position };
  const farthestVertex = sortByDistance(vertices, position).at(-1)!;
  return { position, radiusNm: roundToDigits(calculateDistanceNm(position, farthestVertex), 1) };
}
