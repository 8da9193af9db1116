import { buildCatchFields, buildRecord } from '@tests/support/recordFields';
import { MINUTE_MS } from '@domain/durations';

/** Returns `catch-1`, `catch-2` and so on, by default each a minute after the previous one. */
export function buildCatches(...overrides) {
  const { caughtAt } = buildCatchFields();
  return overrides.map((fields, index) =>
    buildRecord(
      `catch-${index + 1}`,
      buildCatchFields({ caughtAt: caughtAt + index * MINUTE_MS, ...fields }),
    ),
  );
}
