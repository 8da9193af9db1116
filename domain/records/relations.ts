import type { CollectionName } from './collections';
import type { RecordDocument } from './documents';
import { PHOTO_OWNER_TYPES, PHOTO_OWNERS, type PhotoOwnerType } from './photos';

export type RecordReference = { collection: CollectionName; id: string };

type ParentRelation = { parent: CollectionName; foreignKey: string; ownerType?: PhotoOwnerType };

// A spot is not a parent: its catches and plans outlive it.
const PARENT_RELATIONS: Partial<Record<CollectionName, ParentRelation[]>> = {
  catchConditions: [{ parent: 'catches', foreignKey: 'catchId' }],
  photos: PHOTO_OWNER_TYPES.map((ownerType) => ({
    parent: PHOTO_OWNERS[ownerType].collection,
    foreignKey: 'ownerId',
    ownerType,
  })),
  trips: [{ parent: 'boats', foreignKey: 'boatId' }],
  tracks: [{ parent: 'trips', foreignKey: 'tripId' }],
  serviceItems: [{ parent: 'boats', foreignKey: 'boatId' }],
  serviceRecords: [{ parent: 'serviceItems', foreignKey: 'serviceItemId' }],
  checklistItems: [{ parent: 'checklists', foreignKey: 'checklistId' }],
};

export function hasParentCollection(collection: CollectionName): boolean {
  return collection in PARENT_RELATIONS;
}

/** Returns undefined for a top-level record and for a tombstone. */
export function getParentReference(
  collection: CollectionName,
  document: RecordDocument,
): RecordReference | undefined {
  const relation = PARENT_RELATIONS[collection]?.find(
    ({ ownerType }) => !ownerType || ownerType === document.ownerType,
  );
  if (!relation) return undefined;
  const id = document[relation.foreignKey];
  return typeof id === 'string' ? { collection: relation.parent, id } : undefined;
}

export function getChildCollections(collection: CollectionName): CollectionName[] {
  return Object.entries(PARENT_RELATIONS)
    .filter(([, relations]) => relations.some(({ parent }) => parent === collection))
    .map(([child]) => child as CollectionName);
}

export function getDescendantCollections(collection: CollectionName): CollectionName[] {
  return getChildCollections(collection).flatMap((child) => [
    child,
    ...getDescendantCollections(child),
  ]);
}
