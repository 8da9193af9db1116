import { COLLECTION_NAMES, COLLECTIONS } from '@domain/records/collections';
import { areValuesEqual, isValidDocument, metadataFields } from '@domain/records/documents';
import { buildRecord, buildSpotFields } from '@tests/support/recordFields';

const spot = { ...buildRecord('reef', buildSpotFields()), deleted: false };

test.each(COLLECTION_NAMES)('no field of %s has the name of a metadata field', (collection) => {
  const names = Object.keys(COLLECTIONS[collection].schema.shape);
  expect(names.filter((name) => name === 'id' || name in metadataFields.shape)).toEqual([]);
});

test.each([
  [[{ lat: 1, lon: 2 }], [{ lon: 2, lat: 1, name: undefined }], true],
  [[{ lat: 1 }], [{ lat: 2 }], false],
  [['a'], ['a', 'b'], false],
  [[], undefined, false],
])('areValuesEqual(%j, %j) is %s', (first, second, expected) => {
  expect(areValuesEqual(first, second)).toBe(expected);
});

test('a document with an unknown field is valid', () => {
  expect(isValidDocument('spots', { ...spot, bottomType: 'sand' })).toBe(true);
});

test('a document with an out-of-range field is invalid', () => {
  expect(isValidDocument('spots', { ...spot, lat: 91 })).toBe(false);
});
