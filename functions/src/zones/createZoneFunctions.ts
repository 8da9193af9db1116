import { onSchedule } from 'firebase-functions/scheduler';
import { storeScheduledResults, type StoreDependencies } from '../conditions/cacheStore';
import { NWS_SOURCE_NAME } from '../providers/nws/createNwsProviders';
import { cutZoneCells, type ZoneOutline } from './cutZoneCells';

export type ZoneDependencies = StoreDependencies & {
  /** Without it, the schedule does nothing. */
  fetchZones?(): Promise<{ outlines: ZoneOutline[]; effectiveAt: number }>;
};

/** Rejects before its first write if a file is unavailable, which keeps the stored polygons. */
async function ingestMarineZones(dependencies: ZoneDependencies): Promise<void> {
  if (!dependencies.fetchZones) return;
  const { outlines, effectiveAt: issuedAt } = await dependencies.fetchZones();
  const cells = cutZoneCells(outlines);
  const results = cells.map((cell) => ({ ...cell, source: NWS_SOURCE_NAME, issuedAt }));
  await storeScheduledResults(dependencies, results);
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
        maxInstances: 1,
        retryCount: 3,
        minBackoffSeconds: 600,
      },
      () => ingestMarineZones(dependencies),
    ),
  };
}
