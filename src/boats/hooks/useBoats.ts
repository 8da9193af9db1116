import type { Boat } from '@domain/records/collections';
import { useRecords } from '@/store/useRecords';

/** Returns the user's boats, sorted by name. */
export function useBoats(): Boat[] {
  const boats = useRecords('boats');
  return [...boats].sort((first, second) => first.name.localeCompare(second.name));
}
