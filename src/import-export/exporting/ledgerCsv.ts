import type { Steps } from '@domain/steps';
import {
  CATEGORIES,
  compareNewestFirst,
  getLedgerEntries,
  type LedgerEntry,
} from '@/ledger/ledgerEntries';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import { formatCsv, type CsvColumn } from './csvText';

const COLUMNS: CsvColumn<LedgerEntry & { boatName: string }>[] = [
  { title: 'Date', getValue: (entry) => entry.date },
  { title: 'Boat', getValue: (entry) => entry.boatName },
  { title: 'Category', getValue: (entry) => CATEGORIES[entry.category].name },
  { title: 'Description', getValue: (entry) => entry.title },
  { title: 'Cost', quantity: 'money', getValue: (entry) => entry.cost },
  { title: 'Vendor', getValue: (entry) => entry.vendor },
  { title: 'Engine', getValue: (entry) => entry.engineText },
  { title: 'Distance', quantity: 'distance', getValue: (entry) => entry.distanceNm },
  { title: 'Fuel added', quantity: 'volume', getValue: (entry) => entry.fuelGal },
  { title: 'Receipts', getValue: (entry) => entry.photoIds?.length || undefined },
  { title: 'Note', getValue: (entry) => entry.note },
];

export function buildLedgerCsv(store: AppStore): Steps<string> {
  const entries = getRecords(store, 'boats').flatMap((boat) =>
    getLedgerEntries(store, boat).map((entry) => ({ ...entry, boatName: boat.name })),
  );
  return formatCsv(entries.sort(compareNewestFirst), COLUMNS, getProfile(store).units);
}
