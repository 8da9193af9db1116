import { useMemo, useState } from 'react';
import { sortByDistance } from '@domain/geo';
import type { LocalDate } from '@domain/time/localDates';
import { getHomeCamera } from '@/map/homeCamera';
import { getViewCenter } from '@/map/regions';
import { sortSpotsByName } from '@/spots/spotList';
import { useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { useSteps } from '@/ui/hooks/useSteps';
import { useLogPatterns } from '../bestTimes/useBestTimes';
import { useSiteConditions } from '../forecast/useSiteConditions';
import { calculateSpotWeeks, listDatePages, type GridSpot } from './spotWeeks';

/** Keeps the plans below the grid within a short scroll. */
const COLLAPSED_SPOT_COUNT = 4;

export type SpotSource = 'favorites' | 'nearest' | 'mapCenter';

export type SpotGrid = ReturnType<typeof useSpotGrid>;

/** Returns the favorites, else the spots nearest the center of the map, else that center. */
function useComparedSpots(): { source: SpotSource; spots: GridSpot[] } {
  const store = useAppStore();
  const savedSpots = useRecords('spots');
  const [mapCenter] = useState(() => getViewCenter(getHomeCamera(store).state.region));
  return useMemo(() => {
    const favorites = savedSpots.filter(({ isFavorite }) => isFavorite);
    if (favorites.length > 0) return { source: 'favorites', spots: sortSpotsByName(favorites) };
    const nearestSpots = sortByDistance(savedSpots, mapCenter).slice(0, COLLAPSED_SPOT_COUNT);
    if (nearestSpots.length > 0) return { source: 'nearest', spots: nearestSpots };
    return { source: 'mapCenter', spots: [{ ...mapCenter, name: 'Center of the map' }] };
  }, [savedSpots, mapCenter]);
}

/** `weeks` lacks a spot until its week has been calculated. */
export function useSpotGrid(today: LocalDate) {
  const { source, spots: allSpots } = useComparedSpots();
  const [isExpanded, setIsExpanded] = useState(false);
  const spots = useMemo(
    () => (isExpanded ? allSpots : allSpots.slice(0, COLLAPSED_SPOT_COUNT)),
    [allSpots, isExpanded],
  );

  const limits = useProfile();
  const logPatterns = useLogPatterns();
  const { getEntry, request, nowMs } = useSiteConditions(spots);
  const createSteps = useMemo(() => {
    if (!logPatterns) return undefined;
    return () => calculateSpotWeeks(spots, { getEntry, limits, logPatterns, today, nowMs });
  }, [spots, getEntry, limits, logPatterns, today, nowMs]);
  const weeks = useSteps(createSteps);

  const datePages = listDatePages(spots, today, nowMs);
  const hiddenSpotCount = allSpots.length - spots.length;
  const showAllSpots = () => setIsExpanded(true);
  return { source, spots, weeks, datePages, request, nowMs, hiddenSpotCount, showAllSpots };
}
