import type { Position } from '@domain/geo';
import { useProfile } from '@/store/profile';
import { formatRangeAndBearing } from '../rangeAndBearing';
import { useUserPosition } from './useUserLocation';

/** Returns the range and bearing from the user to `position`, if the user's position is known. */
export function useRangeAndBearing(position: Position): string | undefined {
  const userPosition = useUserPosition();
  const { units } = useProfile();
  return userPosition ? formatRangeAndBearing(userPosition, position, units) : undefined;
}
