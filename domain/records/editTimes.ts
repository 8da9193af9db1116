import { MINUTE_MS } from '../durations';
import { clampNumber } from '../numbers';
import { getDescriptor, type CollectionName, type RecordMetadata } from './collections';
import {
  areValuesEqual,
  getContent,
  getUnknownFields,
  IMPORTED_UPDATED_AT,
  type RecordContent,
  type RecordDocument,
} from './documents';

/** An edit time further in the future than this came from a wrong clock. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

const ELEMENT_SEPARATOR = ':';

type FieldVersion = { value: unknown; editedAt: number };

/** Keyed by field name. Each element of a set field has its own key, such as `photoIds:a1`. */
export type FieldVersions = Map<string, FieldVersion>;

/** The version of a field that never had a value. A cleared field has the time of that edit. */
export const BLANK_VERSION: FieldVersion = { value: undefined, editedAt: -1 };

export function getElementKey(fieldName: string, element: string): string {
  return fieldName + ELEMENT_SEPARATOR + element;
}

export function getFieldName(key: string): string {
  return key.split(ELEMENT_SEPARATOR)[0] ?? key;
}

function getValuesByKey(collection: CollectionName, content: RecordContent): Map<string, unknown> {
  const { setFields } = getDescriptor(collection);
  const values = new Map<string, unknown>();
  for (const [name, value] of Object.entries(content)) {
    if (setFields?.includes(name) && Array.isArray(value)) {
      for (const element of value) values.set(getElementKey(name, element), element);
    } else if (value !== undefined) {
      values.set(name, value);
    }
  }
  return values;
}

/** Returns when the user last edited a field, or undefined for a default or an imported value. */
export function getFieldEditTimeMs(record: RecordMetadata, name: string): number | undefined {
  const timeMs = record.editedAt?.[name] ?? record.updatedAt;
  return timeMs > IMPORTED_UPDATED_AT ? timeMs : undefined;
}

/** Includes the cleared fields and the removed set elements. */
export function getFieldVersions(
  collection: CollectionName,
  document: RecordDocument,
): FieldVersions {
  const versions: FieldVersions = new Map();
  for (const [key, value] of getValuesByKey(collection, getContent(document))) {
    versions.set(key, { value, editedAt: document.updatedAt });
  }
  for (const [key, editedAt] of Object.entries(document.editedAt ?? {})) {
    versions.set(key, { value: versions.get(key)?.value, editedAt });
  }
  return versions;
}

/** The result is later than `previous`, also if another device's clock is slightly ahead. */
export function calculateEditTimeMs(nowMs: number, previous: RecordDocument | undefined): number {
  const previousMs = Math.max(previous?.updatedAt ?? 0, previous?.addedAt ?? 0);
  const isPlausible = previousMs <= nowMs + MAX_CLOCK_SKEW_MS;
  return Math.max(Math.floor(nowMs), isPlausible ? previousMs + 1 : 0, IMPORTED_UPDATED_AT + 1);
}

type Edit = {
  /** The record's new content, without the fields that a newer release added. */
  content: RecordContent;
  timeMs: number;
  /** Fields that count as edited even if they keep their value, unless that is blank. */
  assignedNames?: readonly string[];
};

/** Returns `previous` with new content, and `timeMs` as the edit time of each changed field. */
export function applyEdit(
  collection: CollectionName,
  previous: RecordDocument,
  { content, timeMs, assignedNames }: Edit,
): RecordDocument {
  const { id, userId, writeId, addedAt, actionId } = previous;
  const fullContent = { ...getUnknownFields(collection, previous), ...content };
  const previousVersions = getFieldVersions(collection, previous);
  const values = getValuesByKey(collection, fullContent);

  const editedAt: Record<string, number> = {};
  for (const key of [...previousVersions.keys(), ...values.keys()]) {
    const version = previousVersions.get(key) ?? BLANK_VERSION;
    const isAssigned = values.has(key) && assignedNames?.includes(key);
    const isEdited = isAssigned || !areValuesEqual(version.value, values.get(key));
    editedAt[key] = isEdited ? timeMs : version.editedAt;
  }

  const updatedAt = Math.max(...Object.values(editedAt));
  const metadata = { id, userId, writeId, addedAt, actionId, updatedAt, editedAt };
  return { ...fullContent, ...metadata, deleted: false };
}

/**
 * Adds `offsetMs` to each time in `document` that is implausibly later than `maxTimeMs`, and limits
 * it to `maxTimeMs`. Returns `document` itself if it has no such time.
 */
export function correctFutureTimes(
  document: RecordDocument,
  maxTimeMs: number,
  offsetMs = 0,
): RecordDocument {
  const { updatedAt, addedAt, editedAt } = document;
  const isFuture = (timeMs = 0) => timeMs > maxTimeMs + MAX_CLOCK_SKEW_MS;
  if (![updatedAt, addedAt, ...Object.values(editedAt ?? {})].some(isFuture)) return document;

  const correctTime = (timeMs: number) =>
    isFuture(timeMs) ? Math.floor(clampNumber(timeMs + offsetMs, 0, maxTimeMs)) : timeMs;
  const correctedEntries = Object.entries(editedAt ?? {}).map(([key, timeMs]) => [
    key,
    correctTime(timeMs),
  ]);
  return {
    ...document,
    updatedAt: correctTime(updatedAt),
    addedAt: addedAt && correctTime(addedAt),
    editedAt: editedAt && Object.fromEntries(correctedEntries),
  };
}
