import { useMemo } from 'react';
import { calculateEngineLogs, type EngineLog, type MeterRecords } from '@domain/boats/engineLog';
import { calculateFuelLog, type FuelLog } from '@domain/boats/fuelLog';
import {
  calculateServiceSchedule,
  getServiceTimeZone,
  type ScheduleEntry,
} from '@domain/maintenance/serviceSchedule';
import type { Boat } from '@domain/records/collections';
import { getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { useProfile } from '@/store/profile';
import { getLastDeletionMs, getRecord, getRecords } from '@/store/records';
import { useRecord, useRecords } from '@/store/useRecords';
import { useStoreValue } from '@/store/useStoreValue';
import { useNow, useToday } from '@/ui/hooks/useNow';

/** Returns the user's boats, sorted by name. */
export function useBoats(): Boat[] {
  const boats = useRecords('boats');
  return [...boats].sort((first, second) => first.name.localeCompare(second.name));
}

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

export function useMeterRecords(): MeterRecords {
  const meterReadings = useRecords('meterReadings');
  const trips = useRecords('trips');
  const serviceItems = useRecords('serviceItems');
  const serviceRecords = useRecords('serviceRecords');
  return { meterReadings, trips, serviceItems, serviceRecords };
}

/** Returns the engines of `boat` with their hours. */
export function useEngines(boat: Boat): EngineLog[] {
  const records = useMeterRecords();
  const today = useToday();
  return calculateEngineLogs(boat, records, today);
}

export function useFuelLog(boatId: string): FuelLog {
  const boat = useRecord('boats', boatId);
  const trips = useRecords('trips');
  const tracks = useRecords('tracks');
  const fuelPurchases = useRecords('fuelPurchases');
  const meterReadings = useRecords('meterReadings');
  const lastTripDeletionMs = useStoreValue('trips', (store) => getLastDeletionMs(store, 'trips'));
  return calculateFuelLog(boat, {
    trips,
    tracks,
    fuelPurchases,
    meterReadings,
    lastTripDeletionMs,
  });
}

/** Returns the service items of the boat `boatId`, or of all boats, with their current status. */
export function useServiceSchedule(boatId?: string): ScheduleEntry[] {
  const allBoats = useRecords('boats');
  const records = useMeterRecords();
  const today = getLocalDate(useNow(), getServiceTimeZone(useProfile()));

  return useMemo(() => {
    const boats = allBoats.filter(({ id }) => boatId === undefined || id === boatId);
    return calculateServiceSchedule({ ...records, boats }, today);
  }, [boatId, allBoats, records, today]);
}
