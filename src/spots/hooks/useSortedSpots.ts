import { useMemo } from 'react';
import { sortByDistance, type Position } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { useRecords } from '@/store/useRecords';
import { sortSpotsByName } from '../spotList';

// About 100 m, so that GPS noise does not sort the list again with every fix.
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

/** Returns the spots by distance from `origin`, or by name without one. */
export function useSortedSpots(origin: Position | null): Spot[] {
  const spots = useRecords('spots');
  const lat = origin && roundDegrees(origin.lat);
  const lon = origin && roundDegrees(origin.lon);
  return useMemo(
    () =>
      lat === null || lon === null ? sortSpotsByName(spots) : sortByDistance(spots, { lat, lon }),
    [spots, lat, lon],
  );
}
