import { router } from 'expo-router';
import type { Boat, PlannedRun } from '@domain/records/collections';
import { requestNotificationPermission } from '@/account/pushRegistration';
import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted, saveChangedFields, type FormEdit } from '@/store/editorSaves';
import { getRecord, saveRecord, updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { useUnits } from '@/ui/hooks/useUnits';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';
import {
  calculateRunChecksum,
  floatPlanFormSchema,
  formatFloatPlan,
  formatOverdueTime,
  type FloatPlanValues,
} from '../floatPlan';
import { findLastEdited } from '../runForm';

const DEFAULT_OVERDUE_DELAY_HOURS = 2;

/** A new float plan starts from the last one, except for what changes from trip to trip. */
function useInitialDetails(run: PlannedRun): Partial<FloatPlanValues> {
  const ownPlan = useRecord('floatPlans', run.id);
  const lastPlan = findLastEdited(useRecords('floatPlans'));
  const isSameBoat = useRecord('runs', lastPlan?.runId)?.boatId === run.boatId;
  if (ownPlan) return ownPlan;
  if (!lastPlan) return { overdueDelayHours: DEFAULT_OVERDUE_DELAY_HOURS };
  const { personCount, crew, boatDescription, safetyGear, ...skipperValues } = lastPlan;
  return isSameBoat ? { ...skipperValues, boatDescription, safetyGear } : skipperValues;
}

async function saveDetails(store: AppStore, runId: string, edit: FormEdit<FloatPlanValues>) {
  assertParentNotDeleted(store, 'runs', runId);
  const floatPlan = getRecord(store, 'floatPlans', runId);
  if (floatPlan) await saveChangedFields(store, 'floatPlans', floatPlan, edit);
  else await saveRecord(store, 'floatPlans', runId, { ...edit.values, runId });
}

function MissingBoatBanner({ run, boat }: { run: PlannedRun; boat?: Boat }) {
  if (boat?.registration) return null;
  const action = boat
    ? { label: 'Add Registration', onPress: () => router.navigate(`/boats/edit?id=${boat.id}`) }
    : { label: 'Choose a Boat', onPress: () => router.navigate(`/runs/edit?id=${run.id}`) };
  return (
    <Banner
      severity="warning"
      message="Rescuers need your boat and its registration."
      action={action}
    />
  );
}

function FloatPlanEditor({ run }: { run: PlannedRun }) {
  const store = useAppStore();
  const { units } = useUnits();
  const boat = useRecord('boats', run.boatId);
  const editor = useEditor({ schema: floatPlanFormSchema, defaultValues: useInitialDetails(run) });
  const typedDelayHours = useFieldValue(editor, 'overdueDelayHours');
  const delayHours = floatPlanFormSchema.shape.overdueDelayHours.safeParse(typedDelayHours).data;

  async function sendFloatPlan(values: FloatPlanValues, initialValues: Partial<FloatPlanValues>) {
    await saveDetails(store, run.id, { values, initialValues });
    // If the share sheet is cancelled, the next attempt is an edit of what is now stored.
    editor.setDefaultValues(values);
    await requestNotificationPermission(store);
    const text = formatFloatPlan(values, run, boat, units);
    const isShared = await store.services.sharing.shareText('Float plan', text);
    if (!isShared) return 'cancelled';
    const sentFields = { checkInAt: run.returnAt, runChecksum: calculateRunChecksum(run) };
    return updateRecord(store, 'floatPlans', run.id, sentFields);
  }

  return (
    <Editor
      editor={editor}
      title="Float Plan"
      subtitle={run.destinationName}
      saveLabel="Send"
      onSave={sendFloatPlan}
    >
      <Banner
        title="Saltmark alerts nobody"
        message="Send this to someone ashore who will call for help if you’re overdue. It includes your boat, route and times. Check in with them when you’re back."
      />
      <MissingBoatBanner run={run} boat={boat} />
      <Section title="People">
        <TextField
          editor={editor}
          name="skipperName"
          label="Skipper"
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          editor={editor}
          name="skipperPhone"
          label="Skipper’s phone"
          inputMode="tel"
          autoComplete="tel"
        />
        <NumberField editor={editor} name="personCount" label="People aboard" />
        <TextField
          editor={editor}
          name="crew"
          label="Crew"
          placeholder="Names, ages, phones, medical needs"
          multiline
        />
      </Section>
      <Section
        title="If you’re late"
        footer={delayHours ? `Overdue from ${formatOverdueTime(run, delayHours)}.` : undefined}
      >
        <NumberField editor={editor} name="overdueDelayHours" label="Overdue after" suffix="h" />
        <TextField
          editor={editor}
          name="rescuePhone"
          label="Local Coast Guard phone"
          placeholder="Optional. The plan always gives 911."
          inputMode="tel"
        />
      </Section>
      <Section title="For a search">
        <TextField
          editor={editor}
          name="boatDescription"
          label="Boat color and features"
          placeholder="Hull color, T-top, tower"
        />
        <TextField
          editor={editor}
          name="safetyGear"
          label="Radio and safety gear"
          placeholder="VHF channel, MMSI, EPIRB or PLB, raft, flares"
          multiline
        />
        <TextField
          editor={editor}
          name="vehicle"
          label="Vehicle at the dock"
          placeholder="Make, color, plate, trailer"
        />
      </Section>
    </Editor>
  );
}

export function FloatPlanScreen({ id }: { id: string }) {
  const run = useRetainedValue(useRecord('runs', id));
  return run ? <FloatPlanEditor run={run} /> : <MissingRecord recordType="run" />;
}
