import { getEngineValue, hasOwnValues, listEngines, type HoursValues } from '@domain/boats/engines';
import { calculatePurchaseCost, hasFuel, indexFuelByTrip } from '@domain/boats/fuelEfficiency';
import { calculateTripHours, getTripReadings, resolveTrips } from '@domain/boats/tripLog';
import { selectTaskEngines } from '@domain/maintenance/serviceSchedule';
import type { ServiceItem, ServiceRecord, Trip } from '@domain/records/collections';
import { ENGINE_NUMBERS } from '@domain/records/engineFields';
import { getFuelLog } from '@/boats/boatRecords';
import {
  CATEGORIES,
  getLedgerEntries,
  sortNewestFirst,
  type LedgerEntry,
} from '@/ledger/ledgerEntries';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords } from '@/store/records';
import { getTripTimeZone } from '@/trips/tripText';
import { buildCsv, createTimeColumns, type CsvColumn } from './csvText';
import type { TextChunks } from './exportJob';

export function buildTripsCsv(store: AppStore): TextChunks {
  const trips = resolveTrips(getRecords(store, 'trips'), {
    tracks: getRecords(store, 'tracks'),
    fuelPurchases: getRecords(store, 'fuelPurchases'),
  });
  const boats = getRecords(store, 'boats');
  const fuelByTrip = indexFuelByTrip(boats.flatMap(({ id }) => getFuelLog(store, id).fillUps));
  const enginesByBoatId = new Map(
    boats.map((boat) => [boat.id, listEngines(boat, getRecords(store, 'meterReadings'))]),
  );
  const getEngines = (trip: Trip) => enginesByBoatId.get(trip.boatId) ?? [];

  function getReadings(trip: Trip, engineNumber: number) {
    const engine = getEngines(trip)[engineNumber - 1];
    return engine && getTripReadings(trip, engine);
  }

  function createReadingColumns(engineNumber: number): CsvColumn<Trip>[] {
    const name = engineNumber === 1 ? 'Engine' : `Engine ${engineNumber}`;
    return (['start', 'end'] as const).map((point) => ({
      title: `${name} at ${point}`,
      quantity: 'engineHours',
      getValue: (trip) => getReadings(trip, engineNumber)?.[`${point}Hours`],
    }));
  }

  const furtherEngineNumbers = ENGINE_NUMBERS.slice(1).filter((number) =>
    trips.some((trip) => trip[`endHours${number}`] !== undefined),
  );
  const getTimeZone = (trip: Trip) => getTripTimeZone(trip, store.services.clock.getTimeZone());
  const columns: CsvColumn<Trip>[] = [
    ...createTimeColumns<Trip>('Start', (trip) => trip.startAt, getTimeZone),
    ...createTimeColumns<Trip>('End', (trip) => trip.endAt, getTimeZone),
    { title: 'Boat', getValue: (trip) => getRecord(store, 'boats', trip.boatId)?.name },
    { title: 'Distance', quantity: 'distance', getValue: (trip) => trip.distanceNm },
    ...createReadingColumns(1),
    {
      title: 'Engine time',
      quantity: 'engineHours',
      getValue: (trip) => calculateTripHours(trip, getEngines(trip)),
    },
    { title: 'Fuel added', quantity: 'volume', getValue: (trip) => trip.fuelGal },
    { title: 'Fuel price', quantity: 'pricePerVolume', getValue: (trip) => trip.fuelPrice },
    { title: 'Fuel paid', quantity: 'money', getValue: calculatePurchaseCost },
    {
      title: 'Partial fill',
      getValue: (trip) => (hasFuel(trip) ? trip.isPartialFill === true : undefined),
    },
    { title: 'Trips on this fill', getValue: ({ id }) => fuelByTrip.get(id)?.fillUp.trips.length },
    {
      title: 'Economy',
      quantity: 'fuelEconomy',
      getValue: ({ id }) => fuelByTrip.get(id)?.fillUp.nmPerGal,
    },
    {
      title: 'Burn rate',
      quantity: 'fuelRate',
      getValue: ({ id }) => fuelByTrip.get(id)?.fillUp.galPerHour,
    },
    { title: 'Trip cost', quantity: 'money', getValue: ({ id }) => fuelByTrip.get(id)?.cost },
    { title: 'Notes', getValue: (trip) => trip.notes },
    ...furtherEngineNumbers.flatMap(createReadingColumns),
  ];
  const newestFirst = [...trips].sort((first, second) => second.startAt - first.startAt);
  return buildCsv(newestFirst, columns, getProfile(store).units);
}

type ServiceRow = Partial<ServiceRecord> & { boatName?: string; task?: string };

const SERVICE_COLUMNS: CsvColumn<ServiceRow>[] = [
  { title: 'Date', getValue: (row) => row.doneAt },
  { title: 'Boat', getValue: (row) => row.boatName },
  { title: 'Task', getValue: (row) => row.task },
  { title: 'Engine reading', quantity: 'engineHours', getValue: (row) => row.hours },
  { title: 'Cost', quantity: 'money', getValue: (row) => row.cost },
  { title: 'Note', getValue: (row) => row.note },
];

/** True if the task's editor states when it was last done. That service has no record. */
export function hasInitialService(item: ServiceItem): boolean {
  const isStated = item.lastDoneAt !== undefined || item.lastDoneHours !== undefined;
  return isStated || hasOwnValues(item, 'lastDoneHours');
}

function getDoneTimeMs({ doneAt }: ServiceRow): number {
  return doneAt ? Date.parse(doneAt) : 0;
}

/** A service with readings of individual engines has a row for each. The first has the cost. */
function createRows(
  store: AppStore,
  item: ServiceItem | undefined,
  service: Partial<ServiceRecord> & HoursValues,
  name: 'hours' | 'lastDoneHours',
): ServiceRow[] {
  const boat = item && getRecord(store, 'boats', item.boatId);
  const row = { ...service, boatName: boat?.name, task: item?.task, hours: service[name] };
  if (!boat || !hasOwnValues(service, name)) return [row];

  const engineRows = selectTaskEngines(item, listEngines(boat, getRecords(store, 'meterReadings')))
    .filter((engine) => getEngineValue(service, name, engine) !== undefined)
    .map((engine, index) => ({
      ...row,
      task: engine.name ? `${item.task} (${engine.name})` : item.task,
      hours: getEngineValue(service, name, engine),
      cost: index === 0 ? row.cost : undefined,
    }));
  return engineRows.length > 0 ? engineRows : [row];
}

export function buildServiceCsv(store: AppStore): TextChunks {
  const loggedRows = getRecords(store, 'serviceRecords').flatMap((record) =>
    createRows(store, getRecord(store, 'serviceItems', record.serviceItemId), record, 'hours'),
  );
  const initialRows = getRecords(store, 'serviceItems')
    .filter(hasInitialService)
    .flatMap((item) =>
      createRows(store, item, { ...item, doneAt: item.lastDoneAt }, 'lastDoneHours'),
    );
  const rows = [...loggedRows, ...initialRows].sort(
    (first, second) => getDoneTimeMs(second) - getDoneTimeMs(first),
  );
  return buildCsv(rows, SERVICE_COLUMNS, getProfile(store).units);
}

const LEDGER_COLUMNS: CsvColumn<LedgerEntry & { boatName: string }>[] = [
  { title: 'Date', getValue: (entry) => entry.date },
  { title: 'Boat', getValue: (entry) => entry.boatName },
  { title: 'Category', getValue: (entry) => CATEGORIES[entry.category].name },
  { title: 'Description', getValue: (entry) => entry.title },
  { title: 'Cost', quantity: 'money', getValue: (entry) => entry.cost },
  { title: 'Vendor', getValue: (entry) => entry.vendor },
  { title: 'Engine', getValue: (entry) => entry.formatEngineText?.() },
  { title: 'Distance', quantity: 'distance', getValue: (entry) => entry.distanceNm },
  { title: 'Fuel added', quantity: 'volume', getValue: (entry) => entry.fuelGal },
  { title: 'Receipts', getValue: (entry) => entry.photoIds?.length || undefined },
  { title: 'Note', getValue: (entry) => entry.note },
];

export function buildLedgerCsv(store: AppStore): TextChunks {
  const entries = getRecords(store, 'boats').flatMap((boat) =>
    getLedgerEntries(store, boat).map((entry) => ({ ...entry, boatName: boat.name })),
  );
  return buildCsv(sortNewestFirst(entries), LEDGER_COLUMNS, getProfile(store).units);
}
