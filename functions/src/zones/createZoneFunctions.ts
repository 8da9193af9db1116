import { onSchedule } from 'firebase-functions/scheduler';
import { DAY_MS } from '@domain/durations';
import { listZoneCellKeys, ZONE_COVERAGE } from '@domain/zones/zoneCells';
import { checkWatermark } from '../alerts';
import {
  readMetadata,
  SINGLE_RUN_OPTIONS,
  storeScheduledResults,
  type StoreDependencies,
} from '../conditions/cacheStore';
import { NWS_SOURCE_NAME } from '../providers/nws/createNwsProviders';
import { buildZoneCells, type ZoneOutline } from './buildZoneCells';

export type ZoneDependencies = StoreDependencies & {
  /** Without it, the schedule does nothing. */
  fetchZones?(): Promise<{ outlines: ZoneOutline[]; effectiveAt: number }>;
};

/** Rejects before its first write if a file is unavailable, which keeps the stored polygons. */
async function storeZoneCells(dependencies: ZoneDependencies): Promise<void> {
  if (!dependencies.fetchZones) return;
  const { outlines, effectiveAt: issuedAt } = await dependencies.fetchZones();
  const cells = buildZoneCells(outlines);
  const results = cells.map((cell) => ({ ...cell, source: NWS_SOURCE_NAME, issuedAt }));
  await storeScheduledResults(dependencies, results);
}

async function ingestMarineZones(dependencies: ZoneDependencies): Promise<void> {
  try {
    await storeZoneCells(dependencies);
  } catch (error) {
    // The cell that a run writes last is its watermark.
    const lastKey = listZoneCellKeys(ZONE_COVERAGE).at(-1)!;
    const storedAt = (await readMetadata(dependencies.firestore, lastKey))?.fetchedAt;
    checkWatermark('marine zones', {
      storedAt,
      cadenceMs: DAY_MS,
      nowMs: dependencies.getTimeMs(),
    });
    throw error;
  }
}

export function createZoneFunctions(dependencies: ZoneDependencies) {
  return {
    // Just after the hour at which new zones take effect. NWS corrects a file without renaming it,
    // so each run downloads both.
    ingestMarineZones: onSchedule(
      {
        schedule: 'every day 18:05',
        timeZone: 'UTC',
        timeoutSeconds: 540,
        memory: '1GiB',
        retryCount: 3,
        minBackoffSeconds: 600,
        ...SINGLE_RUN_OPTIONS,
      },
      () => ingestMarineZones(dependencies),
    ),
  };
}
