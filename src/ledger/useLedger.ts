import { useMemo } from 'react';
import type { Boat } from '@domain/records/collections';
import { useMeterRecords } from '@/boats/hooks/useEngines';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/store/useRecords';
import { listLedgerEntries, type LedgerEntry } from './ledgerEntries';

/** Returns the timeline of `boat`, newest first. */
export function useLedger(boat: Boat): LedgerEntry[] {
  const { clock } = useServices();
  const meterRecords = useMeterRecords();
  const tracks = useRecords('tracks');
  const fuelPurchases = useRecords('fuelPurchases');
  const expenses = useRecords('expenses');
  return useMemo(
    () => listLedgerEntries(boat, { ...meterRecords, tracks, fuelPurchases, expenses }, clock),
    [boat, meterRecords, tracks, fuelPurchases, expenses, clock],
  );
}
