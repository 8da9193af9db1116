import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { compareVersions } from '@domain/records/documents';
import { getRecords, loadEncodedPoints } from '@/store/records';
import {
  getDocumentsByPath,
  runSimulation,
  SIMULATED_COLLECTIONS,
  type Operation,
  type Step,
} from './simulation';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const deviceIndex = fc.integer({ min: 0, max: 2 });
const target = fc.record({
  collection: fc.constantFrom(...SIMULATED_COLLECTIONS),
  id: fc.constantFrom('a', 'b'),
});
const operation: fc.Arbitrary<Operation> = fc.oneof(
  fc.record({ deviceIndex, kind: fc.constant('edit'), target, value: fc.nat(1000) }),
  fc.record({ deviceIndex, kind: fc.constant('delete'), target }),
  fc.record({ deviceIndex, kind: fc.constant('sync') }),
);
const step: fc.Arbitrary<Step> = fc.record({
  operations: fc.array(operation, { minLength: 1, maxLength: 3 }),
  writeFault: fc.constantFrom(
    'none',
    'none',
    'lostRequest',
    'lostAcknowledgement',
    'delayed',
    'editedInFlight',
  ),
  crash: fc.option(fc.record({ deviceIndex, keyCount: fc.nat(6) }), { freq: 2 }),
  elapsedMs: fc.constantFrom(0, 1, MINUTE_MS, HOUR_MS),
});

// A tombstone is a version, so this also proves that no older edit undoes a delete.
async function expectConvergence(steps: Step[]) {
  const { stores, versionsByPath } = await runSimulation(steps);

  const latestVersions = Object.fromEntries(
    Object.entries(versionsByPath).map(([path, versions]) => [
      path,
      [...versions].sort(compareVersions).at(-1),
    ]),
  );
  for (const store of stores) {
    expect(getDocumentsByPath(store)).toEqual(latestVersions);
    expect(store.syncStatus.pendingCount).toBe(0);
    for (const track of getRecords(store, 'tracks')) {
      expect(await loadEncodedPoints(store, track.id)).toBe(`${track.pointCount}`);
    }
  }
}

test(
  'three devices converge on the latest version that any of them stored',
  () => {
    const steps = fc.array(step, { maxLength: 40, size: 'max' });
    return fc.assert(fc.asyncProperty(steps, expectConvergence), {
      numRuns: RUN_COUNT,
      seed: SEED,
    });
  },
  4 * MINUTE_MS + RUN_COUNT * 200,
);
