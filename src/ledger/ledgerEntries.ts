import type { Href } from 'expo-router';
import { groupItems } from '@domain/arrays';
import { formatHours } from '@domain/boats/engineHours';
import type { MeterRecords } from '@domain/boats/engineLog';
import { listEngines, type Engine, type MeterReading } from '@domain/boats/engines';
import { calculatePurchaseCost } from '@domain/boats/fuelEfficiency';
import type { FuelPurchase } from '@domain/boats/fuelLog';
import { getEndedTrips, resolveTrips } from '@domain/boats/tripLog';
import type {
  Boat,
  LiveRecord,
  ServiceItem,
  ServiceRecord,
  Trip,
} from '@domain/records/collections';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { getMeterRecords, useMeterRecords } from '@/boats/boatRecords';
import { prefixEngineName } from '@/boats/boatText';
import { formatServiceReadings } from '@/maintenance/serviceText';
import type { AppStore } from '@/store/appStore';
import { getRecords } from '@/store/records';
import { useRecords } from '@/store/useRecords';
import { getTripTimeZone } from '@/trips/tripText';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import type { IconName } from '@/ui/Icon';
import type { ThemeColor } from '@/ui/theme';

export type Expense = LiveRecord<'expenses'>;

export type LedgerCategory = Expense['category'] | 'trip' | 'fuel';

export const CATEGORIES: Record<
  LedgerCategory,
  { name: string; icon: IconName; color: ThemeColor }
> = {
  trip: { name: 'Trip', icon: 'map-marker-path', color: 'trips' },
  fuel: { name: 'Fuel', icon: 'gas-station', color: 'trips' },
  service: { name: 'Service', icon: 'wrench', color: 'service' },
  repair: { name: 'Repair', icon: 'hammer-wrench', color: 'service' },
  gear: { name: 'Parts and gear', icon: 'anchor', color: 'boats' },
  storage: { name: 'Slip and storage', icon: 'warehouse', color: 'boats' },
  insurance: { name: 'Insurance', icon: 'shield-check', color: 'boats' },
  fees: { name: 'Fees', icon: 'file-document', color: 'boats' },
  supplies: { name: 'Bait and ice', icon: 'snowflake', color: 'boats' },
  other: { name: 'Other', icon: 'cash', color: 'boats' },
};

export type LedgerEntry = {
  id: string;
  category: LedgerCategory;
  title: string;
  date: LocalDate;
  /** Orders the entries of one date. */
  timeMs: number;
  href: Href;
  /** Names the engines concerned, with their readings. It is called only for the rows in view. */
  formatEngineText?(): string | undefined;
  distanceNm?: number;
  fuelGal?: number;
  /** For a trip, that of the fuel added after it. */
  cost?: number;
  vendor?: string;
  note?: string;
  photoIds?: readonly string[];
};

/** The records, of any boats, that appear in a ledger. */
type LedgerRecords = MeterRecords & {
  tracks: readonly LiveRecord<'tracks'>[];
  fuelPurchases: readonly FuelPurchase[];
  expenses: readonly Expense[];
};

function pickReceipt({ id, cost, vendor, note, photoIds }: Expense | FuelPurchase | ServiceRecord) {
  return { id, cost, vendor, note, photoIds };
}

function createTripEntry(trip: Trip, timeZone: string): LedgerEntry {
  return {
    id: trip.id,
    category: 'trip',
    title: CATEGORIES.trip.name,
    date: getLocalDate(trip.startAt, getTripTimeZone(trip, timeZone)),
    timeMs: trip.startAt,
    href: `/trips/detail?id=${trip.id}`,
    distanceNm: trip.distanceNm,
    fuelGal: trip.fuelGal,
    cost: calculatePurchaseCost(trip),
    note: trip.notes,
  };
}

function createFuelEntry(purchase: FuelPurchase, timeZone: string): LedgerEntry {
  return {
    category: 'fuel',
    title: purchase.isPartialFill ? 'Partial fill' : 'Fill-up',
    date: getLocalDate(purchase.purchasedAt, timeZone),
    timeMs: purchase.purchasedAt,
    href: `/ledger/fuel?id=${purchase.id}`,
    fuelGal: purchase.fuelGal,
    ...pickReceipt(purchase),
  };
}

function createServiceEntry(
  record: ServiceRecord,
  item: ServiceItem,
  engines: Engine[],
): LedgerEntry {
  return {
    category: 'service',
    title: item.task,
    date: record.doneAt,
    timeMs: record.addedAt ?? 0,
    href: `/service/log?id=${record.id}`,
    formatEngineText: () => formatServiceReadings(record, 'hours', item, engines),
    ...pickReceipt(record),
  };
}

function createExpenseEntry(expense: Expense, engines: Engine[]): LedgerEntry {
  return {
    category: expense.category,
    title: expense.title ?? CATEGORIES[expense.category].name,
    date: expense.date,
    timeMs: expense.addedAt ?? 0,
    href: `/ledger/expense?id=${expense.id}`,
    formatEngineText: () => engines.find(({ number }) => number === expense.engineNumber)?.name,
    ...pickReceipt(expense),
  };
}

function createNewMeterEntry(
  reading: MeterReading,
  engines: Engine[],
  timeZone: string,
): LedgerEntry {
  const change = `${formatHours(reading.oldMeterHours)} to ${formatHours(reading.hours)}`;
  return {
    id: reading.id,
    category: 'repair',
    title: 'Hour meter replaced',
    date: getLocalDate(reading.readAt, timeZone),
    timeMs: reading.readAt,
    href: `/boats/meter?id=${reading.id}`,
    formatEngineText: () => prefixEngineName(engines[reading.engineNumber - 1], change),
  };
}

/** Sorts the dates with no comparison function, whose calls would take most of the time. */
export function sortNewestFirst<Entry extends LedgerEntry>(entries: readonly Entry[]): Entry[] {
  const entriesByDate = groupItems(entries, ({ date }) => date);
  const sortedEntries: Entry[] = [];
  for (const date of [...entriesByDate.keys()].sort().reverse()) {
    const dateEntries = entriesByDate.get(date)!;
    sortedEntries.push(...dateEntries.sort((first, second) => second.timeMs - first.timeMs));
  }
  return sortedEntries;
}

/** Returns the timeline of `boat`, newest first. */
export function listLedgerEntries(
  boat: Boat,
  records: LedgerRecords,
  timeZone: string,
): LedgerEntry[] {
  const isOfBoat = ({ boatId }: { boatId: string }) => boatId === boat.id;
  const engines = listEngines(boat, records.meterReadings);
  const trips = resolveTrips(getEndedTrips(boat.id, records.trips), records);
  const itemsById = new Map(records.serviceItems.filter(isOfBoat).map((item) => [item.id, item]));
  return sortNewestFirst([
    ...trips.map((trip) => createTripEntry(trip, timeZone)),
    ...records.fuelPurchases.filter(isOfBoat).map((fuel) => createFuelEntry(fuel, timeZone)),
    ...records.expenses.filter(isOfBoat).map((expense) => createExpenseEntry(expense, engines)),
    ...records.serviceRecords.flatMap((record) => {
      const item = itemsById.get(record.serviceItemId);
      return item ? createServiceEntry(record, item, engines) : [];
    }),
    ...records.meterReadings
      .filter((reading) => isOfBoat(reading) && reading.oldMeterHours !== undefined)
      .map((reading) => createNewMeterEntry(reading, engines, timeZone)),
  ]);
}

export function getLedgerEntries(store: AppStore, boat: Boat): LedgerEntry[] {
  const records = {
    ...getMeterRecords(store),
    tracks: getRecords(store, 'tracks'),
    fuelPurchases: getRecords(store, 'fuelPurchases'),
    expenses: getRecords(store, 'expenses'),
  };
  return listLedgerEntries(boat, records, store.services.clock.getTimeZone());
}

/** Returns the timeline of `boat`, newest first. */
export function useLedger(boat: Boat): LedgerEntry[] {
  const timeZone = usePhoneTimeZone();
  const meterRecords = useMeterRecords();
  const tracks = useRecords('tracks');
  const fuelPurchases = useRecords('fuelPurchases');
  const expenses = useRecords('expenses');
  return listLedgerEntries(boat, { ...meterRecords, tracks, fuelPurchases, expenses }, timeZone);
}

/** Returns the screens that add an entry to the ledger of the boat `boatId`. */
export function listNewEntryRoutes(boatId: string): { label: string; value: Href }[] {
  return [
    { label: 'Fuel', value: `/ledger/fuel?boatId=${boatId}` },
    { label: 'Repair', value: `/ledger/repair?boatId=${boatId}` },
    { label: 'Expense', value: `/ledger/expense?boatId=${boatId}` },
    { label: 'Service', value: `/service?boatId=${boatId}` },
    { label: 'Trip', value: `/trips/edit?boatId=${boatId}` },
    { label: 'New Hour Meter', value: `/boats/meter?boatId=${boatId}` },
  ];
}
