import { useState } from 'react';
import type { Position } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { findLocationSpot } from '@/catches/catchSpots';
import { formatTimeZoneNote } from '@/conditions/calculations/locationTime';
import { formatTideSource } from '@/conditions/calculations/tides';
import { AdvisoryLine } from '@/conditions/components/summary/AdvisoryLine';
import { useRecords } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { EmptyState, LoadingState } from '@/ui/States';
import { ForecastGuard } from '../../forecast/AssessmentViews';
import { LimitsRow } from '../../forecast/LimitsScreen';
import type { AssessedHour } from '../assessHours';
import { rankWindows } from '../rankWindows';
import { listWeekDates } from '../sampleHours';
import { useBestTimes } from '../useBestTimes';
import { WeekChart } from './WeekChart';
import { WindowsSection } from './WindowsSection';

/** The days on which the user can go, as `formatWeekday` names them. All, without `weekdays`. */
type DayFilter = { label: string; daysText: string; weekdays?: string[] };

const ANY_DAY: DayFilter = { label: 'Any day', daysText: 'this week' };

const WEEKEND: DayFilter = {
  label: 'Weekend',
  daysText: 'on Sat or Sun',
  weekdays: ['Sat', 'Sun'],
};

function createDayFilter(date: LocalDate): DayFilter {
  const weekday = formatWeekday(date);
  return { label: weekday, daysText: `on ${weekday}`, weekdays: [weekday] };
}

function filterHoursByDay(
  hours: AssessedHour[],
  { weekdays }: DayFilter,
  timeZone: string,
): AssessedHour[] {
  if (!weekdays) return hours;
  return hours.filter(({ startMs }) =>
    weekdays.includes(formatWeekday(getLocalDate(startMs, timeZone))),
  );
}

type ChipsProps = {
  today: LocalDate;
  selectedFilter: DayFilter;
  onSelect(filter: DayFilter): void;
};

function DayChips({ today, selectedFilter, onSelect }: ChipsProps) {
  return (
    <Chips>
      {[ANY_DAY, WEEKEND, ...listWeekDates(today).map(createDayFilter)].map((filter) => (
        <Chip
          key={filter.label}
          label={filter.label}
          isSelected={filter.label === selectedFilter.label}
          onPress={() => onSelect(filter)}
        />
      ))}
    </Chips>
  );
}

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
  const spot = selectedSpot ?? findLocationSpot(spots, position);
  return (
    <Sheet title="Best Times" subtitle={spot?.name ?? formatCoordinates(position)}>
      <ScrollBody>
        <BestTimesReport position={position} spot={spot} date={date} />
      </ScrollBody>
    </Sheet>
  );
}
