import { router } from 'expo-router';
import { useMemo } from 'react';
import { formatCount } from '@domain/text/numberText';
import { useRecords } from '@/store/useRecords';
import { Button } from '@/ui/Button';
import { useToday } from '@/ui/hooks/useToday';
import { IconButton } from '@/ui/IconButton';
import { ListHeading } from '@/ui/List';
import { NoRecords, RecordList } from '@/ui/RecordList';
import { Sheet } from '@/ui/Sheet';
import { listPlanItems } from '../planList';
import { openNewPlan } from '../planRoutes';
import { PlanRow } from './PlanRow';

function NoPlans() {
  return (
    <NoRecords
      collection="plans"
      icon="calendar"
      color="plans"
      title="No plans yet"
      message="Pick a day and a spot to see its tides and forecast, then note how it went."
      action={{ label: 'Add Plan', onPress: openNewPlan }}
    />
  );
}

export function PlanListScreen() {
  const today = useToday();
  const plans = useRecords('plans');
  const items = useMemo(() => listPlanItems(plans, today), [plans, today]);
  const hasPlans = plans.length > 0;

  return (
    <Sheet
      title="Planner"
      subtitle={hasPlans ? formatCount(plans.length, 'plan') : undefined}
      left={hasPlans && <IconButton icon="plus" label="Add Plan" onPress={openNewPlan} />}
      toolbar={
        <Button
          variant="secondary"
          icon="clock-star-four-points"
          label="Find Best Times"
          onPress={() => router.navigate('/best-times/spots')}
        />
      }
    >
      <RecordList
        data={items}
        keyExtractor={({ plan }) => plan.id}
        renderItem={({ item: { plan, heading } }) => (
          <>
            {!!heading && <ListHeading title={heading} />}
            <PlanRow plan={plan} today={today} />
          </>
        )}
        ListEmptyComponent={NoPlans}
      />
    </Sheet>
  );
}
