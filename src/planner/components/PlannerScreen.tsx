import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { PlannedRun } from '@domain/records/collections';
import type { LocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { UpdateStatus } from '@/conditions/components/UpdateStatus';
import { PermissionPrompt } from '@/reminders/PermissionPrompt';
import { useRecords } from '@/store/useRecords';
import { IconButton } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chips';
import { useToday } from '@/ui/hooks/useNow';
import { ListHeader, ListHeading, NoRecords, RecordList } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { VisitStatus } from '../forecast/AssessmentViews';
import { LimitsRow } from '../forecast/LimitsScreen';
import { SpotWeekRow } from '../grid/SpotWeekRow';
import type { GridSpot } from '../grid/spotWeeks';
import { useSpotGrid, type SpotGrid, type SpotSource } from '../grid/useSpotGrid';
import { getRunHref } from '../planHrefs';
import { listPlanItems, type PlanListItem } from '../planList';
import { openNewPlan } from '../planRoutes';
import { listRunVisits } from '../runs/itinerary';
import { formatRunTimes } from '../runs/runText';
import { PlanRow } from './PlanRow';

type Item =
  PlanListItem | { kind: 'spot'; id?: string; spot: GridSpot } | { kind: 'gridFooter'; id?: never };

const GRID_TEXTS: Record<SpotSource, { title: string; footer?: string }> = {
  favorites: { title: 'Favorite spots' },
  nearest: { title: 'Nearest spots', footer: 'Tap Choose to star the spots you want here.' },
  mapCenter: { title: 'This week', footer: 'Save spots on the map to compare them here.' },
};

function openSpotChoice() {
  router.navigate('/best-times/spots');
}

function formatPageLabel(dates: LocalDate[], today: LocalDate): string {
  const dayNames = dates.map((date) => (date === today ? 'Today' : formatWeekday(date)));
  return `${dayNames[0]}–${dayNames.at(-1)}`;
}

function RunRow({ run, today }: { run: PlannedRun; today: LocalDate }) {
  const visits = listRunVisits(run);
  return (
    <Row
      icon="map-marker-distance"
      iconColor="plans"
      title={formatRunTimes(run, today)}
      subtitle={`Run to ${run.destinationName}`}
      onPress={() => router.navigate(getRunHref(run.id))}
    >
      <VisitStatus visits={visits} />
    </Row>
  );
}

function GridFooter({
  grid: { request, nowMs, hiddenSpotCount, showAllSpots },
}: {
  grid: SpotGrid;
}) {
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

function NoPlans() {
  return (
    <NoRecords
      collection="plans"
      icon="calendar"
      color="plans"
      title="No plans yet"
      message="Tap a day above and plan one of its windows, or start from a date."
      action={{ label: 'Add Plan', onPress: openNewPlan }}
    />
  );
}

/** The grid of spots by day, above the user's plans and runs. */
export function PlannerScreen() {
  const today = useToday();
  const plans = useRecords('plans');
  const runs = useRecords('runs');
  const grid = useSpotGrid(today);
  const [pageIndex, setPageIndex] = useState(0);
  const planItems = listPlanItems(plans, runs, today);
  const items = useMemo((): Item[] => {
    const spotItems = grid.spots.map((spot): Item => ({ kind: 'spot', id: spot.id, spot }));
    return [...spotItems, { kind: 'gridFooter' }, ...planItems];
  }, [grid.spots, planItems]);
  const hasPlans = planItems.length > 0;

  function renderItem({ item }: { item: Item }) {
    if (item.kind === 'gridFooter') return <GridFooter grid={grid} />;
    if (item.kind === 'spot') {
      return (
        <SpotWeekRow
          spot={item.spot}
          week={grid.weeks?.get(item.id)}
          dates={grid.datePages[pageIndex]!}
          isLoading={grid.request.status === 'loading'}
        />
      );
    }
    return (
      <>
        {!!item.heading && <ListHeading title={item.heading} />}
        {item.kind === 'plan' && <PlanRow plan={item.plan} today={today} />}
        {item.kind === 'run' && <RunRow run={item.run} today={today} />}
      </>
    );
  }

  const chooseAction = { label: 'Choose', onPress: openSpotChoice };
  const gridHeader = (
    <ListHeader>
      {planItems.some(({ endDate }) => endDate >= today) && (
        <PermissionPrompt message="Get a notice when a plan’s forecast moves outside your limits." />
      )}
      <Section
        {...GRID_TEXTS[grid.source]}
        variant="plain"
        action={grid.source === 'mapCenter' ? undefined : chooseAction}
      >
        <SegmentedControl
          label="Days"
          options={grid.datePages.map((dates, index) => ({
            value: index,
            label: formatPageLabel(dates, today),
          }))}
          value={pageIndex}
          onChange={setPageIndex}
        />
      </Section>
    </ListHeader>
  );

  return (
    <Sheet
      title="Planner"
      left={hasPlans && <IconButton icon="plus" label="Add Plan" onPress={openNewPlan} />}
      toolbar={
        <Chips>
          <Chip icon="clock-star-four-points" label="Best Times" onPress={openSpotChoice} />
          <Chip
            icon="map-marker-distance"
            label="Plan a Run"
            onPress={() => router.navigate('/runs/edit')}
          />
        </Chips>
      }
    >
      <RecordList
        data={items}
        keyExtractor={({ kind, id }) => `${kind} ${id}`}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={gridHeader}
        ListFooterComponent={hasPlans ? undefined : NoPlans}
      />
    </Sheet>
  );
}
