import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { COLLECTION_NAMES, getDescriptor } from '@domain/records/collections';
import { getContent } from '@domain/records/documents';
import { loadLargeField } from '@/store/loadLargeField';
import { getRecord } from '@/store/records';
import { RECORD_ID, runSimulation, type Step } from './simulation';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 6);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const deviceIndex = fc.integer({ min: 0, max: 2 });
const kind = fc.oneof(
  { arbitrary: fc.constant('edit'), weight: 70 },
  { arbitrary: fc.constant('clear'), weight: 29 },
  { arbitrary: fc.constant('delete'), weight: 1 },
);
const step: fc.Arbitrary<Step> = fc.record({
  operation: fc.record({ deviceIndex, kind, fieldIndex: fc.nat(1000) }),
  syncingIndexes: fc.subarray([0, 1, 2], { maxLength: 2 }),
  microtaskCount: fc.nat(100),
  writeFault: fc.constantFrom('none', 'none', 'lostRequest', 'lostAcknowledgement', 'delayed'),
  crash: fc.option(fc.record({ deviceIndex, keyCount: fc.nat(6) }), { freq: 2 }),
  elapsedMs: fc.constantFrom(SECOND_MS, MINUTE_MS, HOUR_MS),
});
const steps = fc.noBias(fc.array(step, { maxLength: 50, size: 'max' }));

async function readContent(store, collection) {
  const { largeField } = getDescriptor(collection);
  const record = getRecord(store, collection, RECORD_ID);
  if (!record) return undefined;
  const content = getContent(record);
  if (largeField) content[largeField] = await loadLargeField(store, collection, RECORD_ID, String);
  return content;
}

/** Sorts the sets, and omits the constrained fields, whose latest edits can be incompatible. */
function normalizeContent(collection, content) {
  if (!content) return undefined;
  const { setFields = [], constraints = [] } = getDescriptor(collection);
  const normalized = { ...content };
  for (const name of setFields) normalized[name] = [...content[name]].sort();
  for (const name of constraints.flatMap(({ fieldNames }) => fieldNames)) delete normalized[name];
  return normalized;
}

function listViolatedConstraints(collection, content) {
  const { constraints = [] } = getDescriptor(collection);
  return constraints.filter(({ isSatisfied }) => content && !isSatisfied(content));
}

test.each(COLLECTION_NAMES)(
  'in %s, each field ends with its latest edit on every device, and a delete holds',
  (collection) => {
    const property = fc.asyncProperty(steps, async (generatedSteps) => {
      const { stores, expected } = await runSimulation(collection, generatedSteps);
      const contents = await Promise.all(stores.map((store) => readContent(store, collection)));

      expect(normalizeContent(collection, contents[0])).toEqual(
        normalizeContent(collection, expected),
      );
      expect(listViolatedConstraints(collection, contents[0])).toEqual([]);
      expect(contents).toEqual(stores.map(() => contents[0]));
      expect(stores.map(({ syncStatus }) => syncStatus.pendingCount)).toEqual([0, 0, 0]);
    });
    return fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  MINUTE_MS + RUN_COUNT * 200,
);
