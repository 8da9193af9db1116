import { getDescriptor } from '@domain/records/collections';
import type { RecordContent } from '@domain/records/documents';
import { dateField, timeField } from '@domain/records/fields';
import { getParentReference, type RecordReference } from '@domain/records/relations';
import { joinText } from '@domain/text/joinText';
import { getLocalDate } from '@domain/time/localDates';
import { formatDate } from '@domain/time/timeText';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';

const OMISSION_REASONS = {
  corruptTrack: {
    itemType: 'track',
    text: 'The track is damaged on this phone, and couldn’t be downloaded again.',
  },
  invalidRecord: {
    itemType: 'record',
    text: 'It’s damaged on this phone. Open it and save it again.',
  },
  activeTrack: { itemType: 'track', text: 'The track is still being recorded.' },
  photoNotDownloaded: {
    itemType: 'photo',
    text: 'The photo isn’t on this phone, and couldn’t be downloaded.',
  },
  photoNotUploaded: {
    itemType: 'photo',
    text: 'The photo isn’t on this phone. The phone that took it hasn’t uploaded it.',
  },
} as const;

// The fields that date a record, as a time or a calendar date.
const DATE_FIELD_NAMES = ['caughtAt', 'startAt', 'purchasedAt', 'doneAt', 'date'];

/** An item that an export lacks. `title` names the record that it belongs to. */
export type Omission = { itemType: 'photo' | 'track' | 'record'; title: string; text: string };

export type ExportJob = {
  store: AppStore;
  signal?: AbortSignal;
  /** By the id of the item. */
  omissions: Map<string, Omission>;
};

/** The consecutive parts of a file. Each is formatted only when it is written, as one step. */
export type TextChunks = (() => string | Promise<string>)[];

/** Returns the name of the record, or else that of its nearest ancestor that has one. */
function findRecordName(store: AppStore, { collection, id }: RecordReference): string | undefined {
  const record: RecordContent = getRecord(store, collection, id) ?? {};
  const { nameField } = getDescriptor(collection);
  if (nameField && record[nameField]) return String(record[nameField]);
  const parent = getParentReference(collection, record);
  return parent && findRecordName(store, parent);
}

/** Returns text such as "Catch · Snook · Jun 13, 2026". */
function formatRecordTitle(store: AppStore, reference: RecordReference): string {
  const record: RecordContent = getRecord(store, reference.collection, reference.id) ?? {};
  const value = DATE_FIELD_NAMES.map((name) => record[name]).find(Boolean);
  const timeMs = timeField.safeParse(value).data;
  const date = timeMs
    ? getLocalDate(timeMs, store.services.clock.getTimeZone())
    : dateField.safeParse(value).data;
  return joinText([
    getDescriptor(reference.collection).typeName,
    findRecordName(store, reference),
    date && formatDate(date),
  ]);
}

export function addOmission(
  { store, omissions }: ExportJob,
  reason: keyof typeof OMISSION_REASONS,
  itemId: string,
  owner: RecordReference,
): void {
  omissions.set(itemId, { ...OMISSION_REASONS[reason], title: formatRecordTitle(store, owner) });
}

/** Resolves to undefined as soon as the job is cancelled, so that Cancel waits for no download. */
export function waitUnlessCancelled<Value>(
  { signal }: ExportJob,
  promise: Promise<Value>,
): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => resolve(undefined);
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.finally(() => signal?.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
