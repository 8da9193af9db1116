import { useMemo } from 'react';
import { calculateEngineHours } from '@domain/boats/engineHours';
import type { Boat } from '@domain/records/collections';
import { useRecords } from '@/store/useRecords';

export function useEngineHours(boat: Boat): number {
  const trips = useRecords('trips');
  return useMemo(() => calculateEngineHours(boat, trips), [boat, trips]);
}
