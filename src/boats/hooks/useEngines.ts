import { calculateEngineLogs, type EngineLog, type MeterRecords } from '@domain/boats/engineLog';
import type { Boat } from '@domain/records/collections';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useNow';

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
