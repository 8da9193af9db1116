import { useState } from 'react';
import type { Position } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import type { LocalDate } from '@domain/time/localDates';
import { createSpotFinder } from '@/catches/catchSpots';
import { formatTimeZoneNote } from '@/conditions/calculations/locationTime';
import { formatTideSource } from '@/conditions/calculations/tides';
import { AdvisoryLine } from '@/conditions/components/summary/AdvisoryLine';
import { useRecords } from '@/store/useRecords';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { EmptyState, LoadingState } from '@/ui/States';
import { ForecastGuard } from '../../forecast/AssessmentViews';
import { LimitsRow } from '../../forecast/LimitsScreen';
import { rankWindows } from '../rankWindows';
import { useBestTimes } from '../useBestTimes';
import { ANY_DAY, createDayFilter, DayChips, filterHoursByDay } from './DayChips';
import { WeekChart } from './WeekChart';
import { WindowsSection } from './WindowsSection';

/** With `date`, the screen opens with only that day ranked. */
type Props = { position: Position; spot?: Spot; date?: LocalDate };

function BestTimesReport({ position, spot, date }: Props) {
  const [dayFilter, setDayFilter] = useState(date ? createDayFilter(date) : ANY_DAY);
  const bestTimes = useBestTimes(position, spot?.tideStationId);
  const { hours, patterns, limits, time, marine, tideStation, tide, zoneConditions } = bestTimes;
  const { forecast } = marine;

  if (marine.point.surface === 'land') {
    return (
      <EmptyState
        icon="map-marker-off"
        title="No marine data at this point"
        message="Choose a point on the water to see its best times."
      />
    );
  }
  if (!patterns) return <LoadingState />;

  const selectedHours = filterHoursByDay(hours, dayFilter, time.timeZone);
  const windows = rankWindows(selectedHours, limits, patterns);
  const sources = forecast.states.map(({ entry }) => entry?.source);
  const notes = [...sources, formatTideSource(tideStation, tide), formatTimeZoneNote(time)];
  return (
    <>
      <AdvisoryLine zoneConditions={zoneConditions} time={time} />
      <ForecastGuard request={forecast} nowMs={time.nowMs} notes={notes}>
        <Section title={`Best windows ${dayFilter.daysText}`} variant="plain">
          <DayChips today={time.today} selectedFilter={dayFilter} onSelect={setDayFilter} />
          <WindowsSection
            windows={windows}
            hours={selectedHours}
            bestTimes={bestTimes}
            position={position}
            spotId={spot?.id}
          />
        </Section>
        <Section
          title="Next seven days"
          footer="Colored hours are within your limits. A guide only: forecasts change, and they can miss a thunderstorm. Check again before you leave."
        >
          <WeekChart hours={hours} windows={windows} limits={limits} timeZone={time.timeZone} />
          <LimitsRow />
        </Section>
      </ForecastGuard>
    </>
  );
}

export function BestTimesScreen({ position, spot: selectedSpot, date }: Props) {
  const spots = useRecords('spots');
  // Planning a window saves the point as a spot, to which the next window then belongs.
  const spot = selectedSpot ?? createSpotFinder(spots)(position);
  return (
    <Sheet title="Best Times" subtitle={spot?.name ?? formatCoordinates(position)}>
      <ScrollBody>
        <BestTimesReport position={position} spot={spot} date={date} />
      </ScrollBody>
    </Sheet>
  );
}
