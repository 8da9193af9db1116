import type { RecordFields } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { MAX_NOTE_LENGTH, truncateText, type SkippedEntry } from '../parsing/entries';

/** A record to add. Its `id` depends only on the file, so two offline phones create one record. */
export type ImportItem =
  | { collection: 'spots'; id: string; fields: RecordFields<'spots'> }
  | { collection: 'catches'; id: string; fields: RecordFields<'catches'> }
  | {
      collection: 'trips';
      id: string;
      fields: RecordFields<'trips'>;
      track: RecordFields<'tracks'>;
    };

export type ImportedCollection = ImportItem['collection'];

type ItemCounts = Record<ImportedCollection, number>;

/** What the planners of spots, catches and trips append to. */
export type PlannedItems = {
  items: ImportItem[];
  duplicates: SkippedEntry[];
  invalidEntries: SkippedEntry[];
  truncatedNoteCount: number;
};

export const IMPORTED_COLLECTIONS = ['catches', 'spots', 'trips'] as const;

const SINGULAR_NAMES = { catches: 'catch', spots: 'spot', trips: 'trip' };

/** Shortens `note` to the length that a record allows, and counts that in `plan`. */
export function truncateNote(plan: PlannedItems, note: string | undefined): string | undefined {
  if (!note || note.length <= MAX_NOTE_LENGTH) return note;
  plan.truncatedNoteCount += 1;
  return truncateText(note, MAX_NOTE_LENGTH);
}

export function countItems(items: readonly ImportItem[]): ItemCounts {
  const getCount = (name: ImportedCollection) =>
    items.filter(({ collection }) => collection === name).length;
  return { catches: getCount('catches'), spots: getCount('spots'), trips: getCount('trips') };
}

export function sumItemCounts({ catches, spots, trips }: ItemCounts): number {
  return catches + spots + trips;
}

/** Returns text such as "12 spots and 1 trip", which is empty if every count is 0. */
export function formatItemCounts(counts: ItemCounts): string {
  const parts = IMPORTED_COLLECTIONS.map(
    (collection) =>
      counts[collection] > 0 &&
      formatCount(counts[collection], SINGULAR_NAMES[collection], collection),
  );
  return joinText(parts, ' and ');
}
