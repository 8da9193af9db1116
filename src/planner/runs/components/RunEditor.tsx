import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { PlannedRun } from '@domain/records/collections';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { useBoats } from '@/boats/boatRecords';
import { saveChangedFields } from '@/store/editorSaves';
import { saveRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { DateTimeField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { useEditor, useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useAction } from '@/ui/hooks/useAction';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { OptionPicker } from '@/ui/OptionPicker';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { LoadingState } from '@/ui/States';
import { getRunHref } from '../../planHrefs';
import type { RunValues } from '../itinerary';
import {
  loadBoatPerformance,
  loadNewRunValues,
  runFormSchema,
  type NewRunParams,
} from '../runForm';
import { RouteFields, useDraftRoute } from './RouteFields';

type FieldsProps = { editor: EditorState<RunValues> };

/** Choosing another boat also replaces the speed and the economy with those of its trips. */
function BoatField({ editor }: FieldsProps) {
  const store = useAppStore();
  const boats = useBoats();
  const boatId = useFieldValue(editor, 'boatId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const boatChange = useAction('Couldn’t read the boat’s trips', async (nextBoatId: string) => {
    if (nextBoatId === boatId) return;
    const { cruiseSpeedKt, nmPerGal } = await loadBoatPerformance(store, nextBoatId);
    editor.setValue('boatId', nextBoatId);
    if (cruiseSpeedKt !== undefined || boatId) editor.setValue('cruiseSpeedKt', cruiseSpeedKt);
    if (nmPerGal !== undefined || boatId) editor.setValue('nmPerGal', nmPerGal);
  });

  if (boats.length === 0) {
    return (
      <Row
        title="Add your boat"
        titleColor="action"
        onPress={() => router.navigate('/boats/edit')}
      />
    );
  }
  return (
    <>
      <Row
        title="Boat"
        value={boats.find(({ id }) => id === boatId)?.name ?? 'Choose'}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title="Boat"
          options={boats.map(({ id, name }) => ({ value: id, label: name }))}
          value={boatId}
          onSelect={boatChange.runAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function RunFields({ editor }: FieldsProps) {
  const { dock } = useDraftRoute(editor);
  const departAt = useFieldValue(editor, 'departAt');
  const returnAt = useFieldValue(editor, 'returnAt');
  const timeZone = dock && getLocationTimeZone(dock);

  function moveReturnDate(nextDepartAt: number, mode: 'date' | 'time') {
    if (mode === 'time' || departAt === undefined || returnAt === undefined) return;
    editor.setValue('returnAt', returnAt + nextDepartAt - departAt);
  }

  return (
    <>
      <RouteFields editor={editor} />
      <Section>
        <DateTimeField
          editor={editor}
          name="departAt"
          label="Leave"
          timeZone={timeZone}
          isInitiallyTyped
          onChange={moveReturnDate}
        />
        <DateTimeField
          editor={editor}
          name="returnAt"
          label="Back"
          timeZone={timeZone}
          isInitiallyTyped
        />
      </Section>
      <Section footer="Speed and economy start from the boat’s recent trips. Waves on the bow and a full load lower both.">
        <BoatField editor={editor} />
        <NumberField editor={editor} name="cruiseSpeedKt" label="Cruise speed" quantity="speed" />
        <NumberField editor={editor} name="nmPerGal" label="Economy" quantity="fuelEconomy" />
        <NumberField
          editor={editor}
          name="fishingFuelGal"
          label="Fuel for fishing"
          quantity="volume"
        />
      </Section>
    </>
  );
}

function NewRunEditor({ defaultValues }: { defaultValues: Partial<RunValues> }) {
  const store = useAppStore();
  const editor = useEditor({ schema: runFormSchema, defaultValues });

  async function saveRun(values: RunValues) {
    const id = store.services.ids.createId();
    await saveRecord(store, 'runs', id, values);
    return id;
  }

  return (
    <Editor
      editor={editor}
      title="New Run"
      onSave={saveRun}
      onSaved={(id) => router.replace(getRunHref(id))}
    >
      <RunFields editor={editor} />
    </Editor>
  );
}

export function NewRunScreen({ lat, lon, spotId, date }: NewRunParams) {
  const store = useAppStore();
  const [defaultValues, setDefaultValues] = useState<Partial<RunValues>>();

  useEffect(() => {
    void loadNewRunValues(store, { lat, lon, spotId, date }).then(setDefaultValues);
  }, [store, lat, lon, spotId, date]);

  if (defaultValues) return <NewRunEditor defaultValues={defaultValues} />;
  return (
    <Sheet title="New Run">
      <LoadingState />
    </Sheet>
  );
}

function SavedRunEditor({ run }: { run: PlannedRun }) {
  const store = useAppStore();
  const editor = useEditor({ schema: runFormSchema, defaultValues: run });
  return (
    <Editor
      editor={editor}
      title="Edit Run"
      record={{ collection: 'runs', id: run.id }}
      onSave={(values, initialValues) =>
        saveChangedFields(store, 'runs', run, { values, initialValues })
      }
    >
      <RunFields editor={editor} />
    </Editor>
  );
}

export function EditRunScreen({ id }: { id: string }) {
  const run = useRetainedValue(useRecord('runs', id));
  return run ? <SavedRunEditor run={run} /> : <MissingRecord recordType="run" />;
}
