import type { Boat } from '@domain/records/collections';
import { useMeterRecords } from '@/boats/hooks/useEngines';
import { useRecords } from '@/store/useRecords';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { listLedgerEntries, type LedgerEntry } from './ledgerEntries';

/** Returns the timeline of `boat`, newest first. */
export function useLedger(boat: Boat): LedgerEntry[] {
  const timeZone = usePhoneTimeZone();
  const meterRecords = useMeterRecords();
  const tracks = useRecords('tracks');
  const fuelPurchases = useRecords('fuelPurchases');
  const expenses = useRecords('expenses');
  return listLedgerEntries(boat, { ...meterRecords, tracks, fuelPurchases, expenses }, timeZone);
}
