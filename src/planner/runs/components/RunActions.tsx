import { router } from 'expo-router';
import type { PlannedRun } from '@domain/records/collections';
import { useNotificationPermission } from '@/account/hooks/useNotificationPermission';
import { AreaRow } from '@/offline-areas/components/AreaRow';
import { areasState } from '@/offline-areas/offlineAreas';
import { useLocalState } from '@/store/localState';
import { deleteRecord, updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { confirmDeletion } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useNow } from '@/ui/hooks/useNow';
import { closeScreen } from '@/ui/navigation/presentation';
import { Row } from '@/ui/Row';
import { calculateRunChecksum } from '../floatPlan';
import { getRunTimeZone } from '../itinerary';
import { downloadRunArea } from '../runAreas';
import { formatWeekdayAndTime } from '../runText';

type Props = { run: PlannedRun };

function openFloatPlan({ id }: PlannedRun) {
  router.navigate(`/runs/float-plan?id=${id}`);
}

export function RunAreaRow({ run }: Props) {
  const store = useAppStore();
  const area = useLocalState(areasState).find(({ runId }) => runId === run.id);
  const download = useAction('Couldn’t save the area', () => downloadRunArea(store, run));
  if (area) return <AreaRow area={area} title="Offline area" />;
  return (
    <Row
      icon="download"
      title="Save Offline Area"
      titleColor="action"
      subtitle="Layers, forecasts and tides along the route. It refreshes itself in the week before you go."
      onPress={download.runAction}
    />
  );
}

export function FloatPlanRow({ run }: Props) {
  const hasEnded = run.returnAt <= useNow();
  const isSent = useRecord('floatPlans', run.id)?.checkInAt !== undefined;
  return (
    <Row
      icon={isSent ? 'check' : 'lifebuoy'}
      title={isSent ? 'Send Float Plan Again' : 'Send Float Plan'}
      titleColor="action"
      subtitle={
        hasEnded
          ? 'Choose new times for this run first.'
          : 'Tell someone ashore where you’ll be and when to call for help.'
      }
      hasChevron
      isDisabled={hasEnded}
      onPress={() => openFloatPlan(run)}
    />
  );
}

/** Shown from the sending of a float plan until the skipper has checked in. */
export function FloatPlanBanner({ run }: Props) {
  const store = useAppStore();
  const nowMs = useNow();
  const { permission } = useNotificationPermission();
  const floatPlan = useRecord('floatPlans', run.id);
  const checkIn = useAction('Couldn’t close the float plan', () =>
    updateRecord(store, 'floatPlans', run.id, { checkInAt: undefined, runChecksum: undefined }),
  );
  if (floatPlan?.checkInAt === undefined) return null;

  const timeText = formatWeekdayAndTime(floatPlan.checkInAt, getRunTimeZone(run));
  const checkInAction = { label: 'I’ve Checked In', onPress: checkIn.runAction };
  if (floatPlan.checkInAt <= nowMs) {
    return (
      <Banner
        severity="warning"
        title="Time to check in"
        message={`Your float plan said ${timeText}. Tell whoever has it that you’re back, or running late.`}
        action={checkInAction}
      />
    );
  }
  if (floatPlan.runChecksum !== calculateRunChecksum(run)) {
    return (
      <Banner
        severity="warning"
        title="Your float plan is out of date"
        message="You changed this run after sending it."
        action={{ label: 'Send It Again', onPress: () => openFloatPlan(run) }}
      />
    );
  }
  const reminderText =
    permission === 'granted'
      ? 'This phone will remind you.'
      : 'Notifications are off, so set an alarm.';
  return (
    <Banner
      title={`Check in at ${timeText}`}
      message={`Make sure your float plan arrived: Saltmark alerts nobody. ${reminderText}`}
      action={checkInAction}
    />
  );
}

export function DeleteRunButton({ run }: Props) {
  const store = useAppStore();
  const isFloatPlanOpen = useRecord('floatPlans', run.id)?.checkInAt !== undefined;
  const deletion = useAction('Couldn’t delete the run', async () => {
    const message = isFloatPlanOpen
      ? 'Tell whoever has your float plan, or they may report you overdue.'
      : undefined;
    const name = `Run to ${run.destinationName}`;
    if (!(await confirmDeletion(store.services.dialogs, name, message))) return;
    closeScreen();
    await deleteRecord(store, 'runs', run.id);
  });
  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label="Delete Run"
      onPress={deletion.runAction}
    />
  );
}
