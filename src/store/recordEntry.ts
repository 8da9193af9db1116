import type { RecordDocument } from '@domain/records/documents';

const FORMAT_VERSION = 1;

/** A record with its state on this device. */
export type RecordEntry = Readonly<{
  /** `pending` entries are the upload queue. An `unreadable` one failed validation when pulled. */
  state: 'pending' | 'synced' | 'unreadable';
  document: RecordDocument;
}>;

export function serializeEntry({ state, document }: RecordEntry): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, state, document });
}

/**
 * Throws unless `text` is an entry of the record `id`. The content was validated before it was
 * stored; running its schema again would dominate the startup time.
 */
export function parseEntry(text: string, id: string): RecordEntry {
  const entry: RecordEntry & { formatVersion: unknown } = JSON.parse(text);
  const { formatVersion, state, document } = entry;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion is ${String(formatVersion)}, expected ${FORMAT_VERSION}`);
  }
  const isValid =
    (state === 'synced' || state === 'pending' || state === 'unreadable') &&
    document.id === id &&
    typeof document.updatedAt === 'number' &&
    typeof document.writeId === 'string' &&
    typeof document.deleted === 'boolean';
  if (!isValid) throw new Error(`The entry of record ${id} has invalid metadata`);
  return entry;
}
