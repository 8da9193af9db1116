import { COLLECTION_NAMES, getDescriptor, type CollectionName } from './collections';

export type RecordReference = { collection: CollectionName; id: string };

/** Returns undefined for a top-level record and for a tombstone. */
export function getParentReference(
  collection: CollectionName,
  fields: Readonly<Record<string, unknown>>,
): RecordReference | undefined {
  for (const { collection: parent, foreignKey, where } of getDescriptor(collection).parents ?? []) {
    const id = fields[foreignKey];
    const isMatch = !where || Object.keys(where).every((name) => fields[name] === where[name]);
    if (isMatch && typeof id === 'string') return { collection: parent, id };
  }
  return undefined;
}

export function getChildCollections(collection: CollectionName): CollectionName[] {
  return COLLECTION_NAMES.filter((child) =>
    getDescriptor(child).parents?.some((parent) => parent.collection === collection),
  );
}

export function getDescendantCollections(collection: CollectionName): CollectionName[] {
  const children = getChildCollections(collection);
  return [...new Set([...children, ...children.flatMap(getDescendantCollections)])];
}
