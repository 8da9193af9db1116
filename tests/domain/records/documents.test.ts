import { calculateUpdatedAt, compareVersions, isValidDocument } from '@domain/records/documents';
import { buildRecord, buildSpotFields } from '@tests/support/recordFields';

const spot = { ...buildRecord('reef', buildSpotFields()), deleted: false };

test.each([
  [{ updatedAt: 2, writeId: 'a' }, { updatedAt: 1, writeId: 'z' }, 1],
  [{ updatedAt: 1, writeId: 'Z' }, { updatedAt: 1, writeId: 'a' }, -1],
  [{ updatedAt: 1, writeId: 'a' }, { updatedAt: 1, writeId: 'a' }, 0],
])('compareVersions(%j, %j) has the sign %i', (first, second, expectedSign) => {
  expect(Math.sign(compareVersions(first, second))).toBe(expectedSign);
});

test('an edit takes the current time', () => {
  expect(calculateUpdatedAt(500, { updatedAt: 100, writeId: 'a' })).toBe(500);
});

test('an edit supersedes a version from a clock that is ahead', () => {
  expect(calculateUpdatedAt(500, { updatedAt: 900, writeId: 'a' })).toBe(901);
});

test('a document with an unknown field is valid', () => {
  expect(isValidDocument('spots', { ...spot, depthFt: 30 })).toBe(true);
});

test('a document with an out-of-range field is invalid', () => {
  expect(isValidDocument('spots', { ...spot, lat: 91 })).toBe(false);
});
