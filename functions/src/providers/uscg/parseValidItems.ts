import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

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
