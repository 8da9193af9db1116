import { useState } from 'react';
import type { PlanEntry } from '@domain/records/collections';
import { formatDate } from '@domain/time/timeText';
import { findLocationSpot } from '@/catches/catchSpots';
import { createSpot, type SpotValues } from '@/spots/spotActions';
import type { AppStore } from '@/store/appStore';
import { saveChangedFields } from '@/store/editorSaves';
import { getProfile } from '@/store/profile';
import { deleteRecord, getRecords, saveRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Editor } from '@/ui/forms/Editor';
import { useEditor } from '@/ui/forms/useEditor';
import { useToday } from '@/ui/hooks/useNow';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { useToast } from '@/ui/Toast';
import { NEW_SPOT_ID, planFormSchema, type PlanValues } from '../planForm';
import type { NewPlanParams } from '../planRoutes';
import { suggestSpotName } from '../suggestSpotName';
import { PlanFields } from './PlanFields';

/** A plan refers to a saved spot, so a position that has none is saved as one with the plan. */
function selectInitialSpot(
  store: AppStore,
  { lat, lon, spotId }: NewPlanParams,
): { spotId?: string; newSpot?: SpotValues } {
  if (lat === undefined || lon === undefined) return { spotId };
  const savedSpot = findLocationSpot(getRecords(store, 'spots'), { lat, lon, spotId });
  if (savedSpot) return { spotId: savedSpot.id };
  const name = suggestSpotName({ lat, lon }, getProfile(store).units);
  return { spotId: NEW_SPOT_ID, newSpot: { lat, lon, name } };
}

export function NewPlanScreen(params: NewPlanParams) {
  const store = useAppStore();
  const today = useToday();
  const showToast = useToast();
  const [{ spotId: initialSpotId, newSpot }] = useState(() => selectInitialSpot(store, params));
  const editor = useEditor({
    schema: planFormSchema,
    defaultValues: {
      date: params.date ?? today,
      windowStartMinute: params.windowStartMinute,
      windowEndMinute: params.windowEndMinute,
      spotId: initialSpotId,
      newSpotName: newSpot?.name,
      outcome: 'pending',
    },
  });

  async function resolveSpotId({ spotId, newSpotName }: PlanValues) {
    if (!newSpot || spotId !== NEW_SPOT_ID) return spotId;
    const createdId = await createSpot(store, { ...newSpot, name: newSpotName ?? newSpot.name });
    // If saving the plan then fails, the retry must not create a second spot.
    editor.setValue('spotId', createdId);
    return createdId;
  }

  async function savePlan(values: PlanValues) {
    const spotId = await resolveSpotId(values);
    await saveRecord(store, 'plans', store.services.ids.createId(), { ...values, spotId });
    showToast({ message: 'Added to your Planner' });
  }

  return (
    <Editor editor={editor} title="New Plan" onSave={savePlan}>
      <PlanFields editor={editor} newSpot={newSpot} />
    </Editor>
  );
}

function SavedPlanEditor({ plan }: { plan: PlanEntry }) {
  const store = useAppStore();
  const editor = useEditor({ schema: planFormSchema, defaultValues: plan });
  return (
    <Editor
      editor={editor}
      title="Edit Plan"
      record={{ collection: 'plans', id: plan.id }}
      onSave={(values, initialValues) =>
        saveChangedFields(store, 'plans', plan, { values, initialValues })
      }
      deletion={{
        label: 'Delete Plan',
        recordName: `${plan.species ?? 'Trip'} on ${formatDate(plan.date)}`,
        onDelete: () => deleteRecord(store, 'plans', plan.id),
      }}
    >
      <PlanFields editor={editor} />
    </Editor>
  );
}

export function EditPlanScreen({ id }: { id: string }) {
  const plan = useRetainedValue(useRecord('plans', id));
  return plan ? <SavedPlanEditor plan={plan} /> : <MissingRecord recordType="plan" />;
}
