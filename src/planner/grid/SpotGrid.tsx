import { useMemo, useState } from 'react';
import { sortByDistance } from '@domain/geo';
import type { LocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { UpdateStatus } from '@/conditions/components/UpdateStatus';
import { getHomeCamera } from '@/map/homeCamera';
import { getViewCenter } from '@/map/regions';
import { sortSpotsByName } from '@/spots/spotList';
import { useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { useSteps } from '@/ui/hooks/useSteps';
import { ListHeader } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useLogPatterns } from '../bestTimes/useBestTimes';
import { LimitsRow } from '../forecast/LimitsScreen';
import { useSiteConditions } from '../forecast/useSiteConditions';
import { openSpotChoice } from '../planRoutes';
import { calculateSpotWeeks, listDatePages, type GridSpot } from './spotWeeks';

/** Keeps the plans below the grid within a short scroll. */
const COLLAPSED_SPOT_COUNT = 4;

type SpotSource = 'favorites' | 'nearest' | 'mapCenter';

export type SpotGrid = ReturnType<typeof useSpotGrid>;

const GRID_TEXTS: Record<SpotSource, { title: string; footer?: string }> = {
  favorites: { title: 'Favorite spots' },
  nearest: { title: 'Nearest spots', footer: 'Tap Choose to star the spots you want here.' },
  mapCenter: { title: 'This week', footer: 'Save spots on the map to compare them here.' },
};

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

function formatPageLabel(dates: LocalDate[], today: LocalDate): string {
  const dayNames = dates.map((date) => (date === today ? 'Today' : formatWeekday(date)));
  return `${dayNames[0]}–${dayNames.at(-1)}`;
}

type HeaderProps = Pick<SpotGrid, 'source' | 'datePages'> & {
  today: LocalDate;
  pageIndex: number;
  onPageChange(pageIndex: number): void;
};

export function GridHeader({ source, datePages, today, pageIndex, onPageChange }: HeaderProps) {
  const action = source === 'mapCenter' ? undefined : { label: 'Choose', onPress: openSpotChoice };
  const options = datePages.map((dates, index) => ({
    value: index,
    label: formatPageLabel(dates, today),
  }));
  return (
    <Section {...GRID_TEXTS[source]} variant="plain" action={action}>
      <SegmentedControl label="Days" options={options} value={pageIndex} onChange={onPageChange} />
    </Section>
  );
}

export function GridFooter({ request, nowMs, hiddenSpotCount, showAllSpots }: SpotGrid) {
  const note = 'Highest wind and waves by daylight, computed tide, best window';
  return (
    <>
      {hiddenSpotCount > 0 && (
        <Row title={`Show ${hiddenSpotCount} more`} titleColor="action" onPress={showAllSpots} />
      )}
      <ListHeader>
        <UpdateStatus subject="the forecast" data={request} nowMs={nowMs} notes={[note]} />
      </ListHeader>
      <LimitsRow />
    </>
  );
}
