import { getDescendantCollections, getParentReference } from '@domain/records/relations';
import { buildPhotoFields, buildRecord } from '@tests/support/recordFields';

test.each([
  ['catch', 'catches'],
  ['boat', 'boats'],
] as const)('the parent of a photo with ownerType %s is in %s', (ownerType, collection) => {
  const photo = buildRecord('photo-1', buildPhotoFields({ ownerType, ownerId: 'owner-1' }));
  expect(getParentReference('photos', { ...photo, deleted: false })).toEqual({
    collection,
    id: 'owner-1',
  });
});

test('the descendants of boats include their grandchildren', () => {
  expect(getDescendantCollections('boats').sort()).toEqual([
    'expenses',
    'fuelPurchases',
    'meterReadings',
    'papers',
    'photos',
    'serviceItems',
    'serviceRecords',
    'tracks',
    'trips',
  ]);
});
