import { calculateFuelLog, type FuelLog } from '@domain/boats/fuelLog';
import { getLastDeletionMs } from '@/store/tombstones';
import { useRecord, useRecords } from '@/store/useRecords';
import { useStoreValue } from '@/store/useStoreValue';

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
