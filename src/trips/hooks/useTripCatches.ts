import type { Catch, Trip } from '@domain/records/collections';
import { useRecords } from '@/store/useRecords';

/** Returns the catches made between the start and the end of a trip, oldest first. */
export function useTripCatches({ startAt, endAt = startAt }: Trip): Catch[] {
  const catches = useRecords('catches');
  return catches
    .filter(({ caughtAt }) => caughtAt >= startAt && caughtAt <= endAt)
    .sort((first, second) => first.caughtAt - second.caughtAt);
}
