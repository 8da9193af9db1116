import { getDescriptor, type CollectionName } from './collections';
import { areValuesEqual, type RecordContent, type RecordDocument } from './documents';
import { BLANK_VERSION, getFieldName, getFieldVersions, type FieldVersions } from './editTimes';

/** Two versions of one record. */
type Conflict = {
  local: RecordDocument;
  remote: RecordDocument;
  /** The version that both were made from. Absent if they were created independently. */
  base?: RecordDocument;
};

/** Returns the fields that merge as one with the field `name`, including itself. */
export function getFieldGroup(collection: CollectionName, name: string): readonly string[] {
  const { schema, fieldGroups, largeField } = getDescriptor(collection);
  const groups = largeField ? [Object.keys(schema.shape)] : fieldGroups;
  return groups?.find((group) => group.includes(name)) ?? [name];
}

/** Applies the additions and removals from `initial` to `edited` to the `latest` value of a set field. */
export function mergeElements(latest: unknown, edited: unknown, initial: unknown): unknown[] {
  const createSet = (value: unknown) => new Set(Array.isArray(value) ? value : []);
  const latestSet = createSet(latest);
  const editedSet = createSet(edited);
  const initialSet = createSet(initial);
  return [...new Set([...editedSet, ...latestSet])].filter(
    (element) => !initialSet.has(element) || (editedSet.has(element) && latestSet.has(element)),
  );
}

/** True if `document` was created, imported or restored since `base`, not merely edited. */
function isAddedSince(document: RecordDocument, base: RecordDocument | undefined): boolean {
  if (!base || base.deleted) return true;
  return (document.addedAt ?? 0) > (base.addedAt ?? 0) || document.actionId !== base.actionId;
}

function resolveDeletion(
  live: RecordDocument,
  tombstone: RecordDocument,
  base: RecordDocument | undefined,
): RecordDocument {
  const isAddedLater = (live.addedAt ?? 0) > tombstone.updatedAt;
  const undoesOtherAction = !!tombstone.actionId && tombstone.actionId !== live.actionId;
  return isAddedSince(live, base) && (isAddedLater || undoesOtherAction) ? live : tombstone;
}

/** A record that two actions added belongs to neither, so neither undo removes it. */
function mergeActionIds({ local, remote, base }: Conflict): string | undefined {
  if (!isAddedSince(local, base)) return remote.actionId;
  if (!isAddedSince(remote, base)) return local.actionId;
  return local.actionId === remote.actionId ? local.actionId : undefined;
}

function getVersion(versions: FieldVersions, key: string) {
  return versions.get(key) ?? BLANK_VERSION;
}

function getLatestEditMs(versions: FieldVersions, keys: readonly string[]): number {
  return Math.max(...keys.map((key) => getVersion(versions, key).editedAt));
}

function isEditedSince(versions: FieldVersions, base: FieldVersions, key: string): boolean {
  const version = getVersion(versions, key);
  const baseVersion = getVersion(base, key);
  return (
    version.editedAt > baseVersion.editedAt || !areValuesEqual(version.value, baseVersion.value)
  );
}

function buildContent(collection: CollectionName, versions: FieldVersions): RecordContent {
  const { schema, setFields = [] } = getDescriptor(collection);
  const sets = new Map(setFields.map((name): [string, unknown[]] => [name, []]));
  const content: RecordContent = Object.fromEntries(sets);
  for (const [key, { value }] of versions) {
    if (value === undefined) continue;
    const name = getFieldName(key);
    const elements = sets.get(name);
    if (!elements) content[name] = value;
    // A union can exceed the schema's maximum length.
    else if (schema.shape[name].safeParse([...elements, value]).success) elements.push(value);
  }
  return content;
}

function mergeFieldVersions(collection: CollectionName, conflict: Conflict): FieldVersions {
  const local = getFieldVersions(collection, conflict.local);
  const remote = getFieldVersions(collection, conflict.remote);
  const base = conflict.base ? getFieldVersions(collection, conflict.base) : new Map();
  const merged: FieldVersions = new Map();

  function selectLaterSide(keys: readonly string[]): FieldVersions {
    return getLatestEditMs(local, keys) > getLatestEditMs(remote, keys) ? local : remote;
  }

  // Clocks decide only if both sides edited, so a wrong clock cannot undo an uncontested edit.
  function selectSide(keys: readonly string[]): FieldVersions {
    if (!keys.some((key) => isEditedSince(local, base, key))) return remote;
    if (!keys.some((key) => isEditedSince(remote, base, key))) return local;
    return selectLaterSide(keys);
  }

  function copyVersion(side: FieldVersions, key: string): void {
    if (side.has(key)) merged.set(key, getVersion(side, key));
    else merged.delete(key);
  }

  for (const key of new Set([...remote.keys(), ...local.keys()])) {
    copyVersion(selectSide(getFieldGroup(collection, key)), key);
  }
  for (const { fieldNames, isSatisfied } of getDescriptor(collection).constraints ?? []) {
    if (isSatisfied(buildContent(collection, merged))) continue;
    for (const name of fieldNames) copyVersion(selectLaterSide(fieldNames), name);
  }
  return merged;
}

/**
 * Returns the version that has the changes of both sides, or `conflict.remote` itself if
 * `conflict.local` adds nothing to it. The caller gives any other result a new `writeId`.
 */
export function mergeDocuments(collection: CollectionName, conflict: Conflict): RecordDocument {
  const { local, remote, base } = conflict;
  if (local.deleted) return remote.deleted ? remote : resolveDeletion(remote, local, base);
  if (remote.deleted) return resolveDeletion(local, remote, base);

  const versions = mergeFieldVersions(collection, conflict);
  const addedAt = (local.addedAt ?? 0) > (remote.addedAt ?? 0) ? local.addedAt : remote.addedAt;
  const actionId = mergeActionIds(conflict);
  const hasRemoteFields = areValuesEqual(
    Object.fromEntries(versions),
    Object.fromEntries(getFieldVersions(collection, remote)),
  );
  if (hasRemoteFields && addedAt === remote.addedAt && actionId === remote.actionId) return remote;

  const { id, userId, writeId } = local;
  const editedAt = Object.fromEntries(
    Array.from(versions, ([key, version]) => [key, version.editedAt]),
  );
  const updatedAt = Math.max(...Object.values(editedAt));
  const metadata = { id, userId, writeId, addedAt, actionId, updatedAt, editedAt };
  return { ...buildContent(collection, versions), ...metadata, deleted: false };
}
