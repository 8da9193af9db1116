import type { PlanEntry, Spot } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import type { LocalDate } from '@domain/time/localDates';
import { formatDay } from '@domain/time/timeText';
import { updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Chip } from '@/ui/Chips';
import { showActionMenu } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { Row, type RowProps } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { VisitStatus } from '../forecast/AssessmentViews';
import { OUTCOME_LABELS, type PlanOutcome } from '../planForm';
import { openPlan } from '../planRoutes';
import { formatPlanWindow, getPlanVisit } from '../planTime';

const OUTCOME_ICONS: Record<PlanOutcome, Pick<RowProps, 'icon' | 'iconColor'>> = {
  pending: { icon: 'calendar', iconColor: 'plans' },
  success: { icon: 'check-bold', iconColor: 'success' },
  fail: { icon: 'fish-off', iconColor: 'secondaryText' },
};

const OTHER_OUTCOMES: Record<PlanOutcome, [PlanOutcome, PlanOutcome]> = {
  pending: ['success', 'fail'],
  success: ['fail', 'pending'],
  fail: ['success', 'pending'],
};

function DetailLine({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="tertiaryText" numberOfLines={1}>
      {text}
    </Text>
  );
}

function PlanStatus({ plan, spot }: { plan: PlanEntry; spot: Spot }) {
  return <VisitStatus visits={[getPlanVisit(plan, spot)]} />;
}

export function PlanRow({ plan, today }: { plan: PlanEntry; today: LocalDate }) {
  const store = useAppStore();
  const spot = useRecord('spots', plan.spotId);
  const isPending = plan.outcome === 'pending';
  const outcomeChange = useAction('Couldn’t save the outcome', (outcome: PlanOutcome) =>
    updateRecord(store, 'plans', plan.id, { outcome }),
  );

  function showOutcomeMenu() {
    const createAction = (outcome: PlanOutcome) => ({
      label: OUTCOME_LABELS[outcome],
      onPress: () => outcomeChange.runAction(outcome),
    });
    const [first, second] = OTHER_OUTCOMES[plan.outcome];
    void showActionMenu(store.services.dialogs, 'How did it go?', [
      createAction(first),
      createAction(second),
    ]);
  }

  return (
    <Row
      {...OUTCOME_ICONS[plan.outcome]}
      title={joinText([formatDay(plan.date, today), formatPlanWindow(plan)])}
      subtitle={joinText([plan.species, spot?.name], ' at ')}
      trailing={
        (plan.date <= today || !isPending) && (
          <Chip label={OUTCOME_LABELS[plan.outcome]} hasMenu onPress={showOutcomeMenu} />
        )
      }
      onPress={() => openPlan(plan.id)}
    >
      <DetailLine text={joinText([plan.bait, plan.technique])} />
      <DetailLine text={plan.conditionsNote} />
      {spot && isPending && plan.date >= today && <PlanStatus plan={plan} spot={spot} />}
    </Row>
  );
}
