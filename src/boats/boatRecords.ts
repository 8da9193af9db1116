import { calculateEngineLogs, type EngineLog, type MeterRecords } from '@domain/boats/engineLog';
import { calculateFuelLog, type FuelLog } from '@domain/boats/fuelLog';
import type { Boat } from '@domain/records/collections';
import { getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import { getLastDeletionMs } from '@/store/tombstones';

export function getMeterRecords(store: AppStore): MeterRecords {
  return {
    meterReadings: getRecords(store, 'meterReadings'),
    trips: getRecords(store, 'trips'),
    serviceItems: getRecords(store, 'serviceItems'),
    serviceRecords: getRecords(store, 'serviceRecords'),
  };
}

export function getEngines(
  store: AppStore,
  boat: Boat,
  records = getMeterRecords(store),
): EngineLog[] {
  const { clock } = store.services;
  return calculateEngineLogs(boat, records, getLocalDate(clock.getTimeMs(), clock.getTimeZone()));
}

export function getFuelLog(store: AppStore, boatId: string): FuelLog {
  return calculateFuelLog(getRecord(store, 'boats', boatId), {
    trips: getRecords(store, 'trips'),
    tracks: getRecords(store, 'tracks'),
    fuelPurchases: getRecords(store, 'fuelPurchases'),
    meterReadings: getRecords(store, 'meterReadings'),
    lastTripDeletionMs: getLastDeletionMs(store, 'trips'),
  });
}
