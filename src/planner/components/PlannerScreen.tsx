import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { PlannedRun } from '@domain/records/collections';
import type { LocalDate } from '@domain/time/localDates';
import { PermissionPrompt } from '@/reminders/PermissionPrompt';
import { useRecords } from '@/store/useRecords';
import { IconButton } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chips';
import { useToday } from '@/ui/hooks/useNow';
import { ListHeader, ListHeading, NoRecords, RecordList } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { VisitStatus } from '../forecast/AssessmentViews';
import { GridFooter, GridHeader, useSpotGrid, type SpotGrid } from '../grid/SpotGrid';
import { SpotWeekRow, type SpotWeekRowProps } from '../grid/SpotWeekRow';
import { getRunHref } from '../planHrefs';
import { listPlanItems, type PlanListItem } from '../planList';
import { openNewPlan, openSpotChoice } from '../planRoutes';
import { listRunVisits } from '../runs/itinerary';
import { formatRunTimes } from '../runs/runText';
import { PlanRow } from './PlanRow';

/** Each item holds its row's props, so that a new forecast renders only the rows of the grid. */
type Item =
  | PlanListItem
  | { kind: 'spot'; id?: string; rowProps: SpotWeekRowProps }
  | { kind: 'gridFooter'; id?: never; grid: SpotGrid };

function listGridItems(grid: SpotGrid, pageIndex: number): Item[] {
  const dates = grid.datePages[pageIndex]!;
  const isLoading = grid.request.status === 'loading';
  const spotItems = grid.spots.map((spot): Item => {
    const week = grid.weeks?.get(spot.id);
    return { kind: 'spot', id: spot.id, rowProps: { spot, week, dates, isLoading } };
  });
  return [...spotItems, { kind: 'gridFooter', grid }];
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
  const planItems = useMemo(() => listPlanItems(plans, runs, today), [plans, runs, today]);
  const hasPlans = planItems.length > 0;

  function renderItem({ item }: { item: Item }) {
    if (item.kind === 'spot') return <SpotWeekRow {...item.rowProps} />;
    if (item.kind === 'gridFooter') return <GridFooter {...item.grid} />;
    return (
      <>
        {!!item.heading && <ListHeading title={item.heading} />}
        {item.kind === 'plan' && <PlanRow plan={item.plan} today={today} />}
        {item.kind === 'run' && <RunRow run={item.run} today={today} />}
      </>
    );
  }

  const gridHeader = (
    <ListHeader>
      {planItems.some(({ endDate }) => endDate >= today) && (
        <PermissionPrompt message="Get a notice when a plan’s forecast moves outside your limits." />
      )}
      <GridHeader
        source={grid.source}
        datePages={grid.datePages}
        today={today}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
      />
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
        data={[...listGridItems(grid, pageIndex), ...planItems]}
        keyExtractor={({ kind, id }) => `${kind} ${id}`}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={gridHeader}
        ListFooterComponent={hasPlans ? undefined : NoPlans}
      />
    </Sheet>
  );
}
