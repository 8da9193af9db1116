import { useState } from 'react';
import { MINUTE_MS } from '@domain/durations';
import { MAX_CATCH_PHOTO_COUNT } from '@domain/records/catches';
import type { Catch } from '@domain/records/collections';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { usePhotoEditor } from '@/photos/hooks/usePhotoEditor';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { SegmentedField, SwitchField } from '@/ui/forms/ChoiceFields';
import { DateTimeField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { useNow } from '@/ui/hooks/useNow';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';
import {
  catchFormSchema,
  confirmPersonalBest,
  confirmWeatherReplacement,
  saveCatchEdits,
  suggestPersonalBest,
  type CatchValues,
} from '../../catchActions';
import type { CatchLocation } from '../../catchSpots';
import { useSuggestions } from '../../hooks/useSuggestions';
import { SpeciesField } from '../SpeciesInputs';
import { CatchConditionsSection } from './CatchConditionsSection';
import { CatchHeader } from './CatchHeader';
import { CatchLocationField, useCatchLocation } from './CatchLocationField';
import { CatchPhotosField } from './CatchPhotosField';

const DISPOSITION_OPTIONS = [
  { value: 'released', label: 'Released' },
  { value: 'kept', label: 'Kept' },
];

type Props = {
  /** The catch as it was when the editor opened. Absent for a new catch. */
  original?: Catch;
  initialLocation?: Partial<CatchLocation>;
};

export function CatchEditor({ original, initialLocation }: Props) {
  const store = useAppStore();
  const nowMs = useNow();
  const [id] = useState(() => original?.id ?? store.services.ids.createId());
  const editor = useEditor({
    schema: catchFormSchema,
    defaultValues: original ?? { ...initialLocation, caughtAt: nowMs, isPersonalBest: false },
  });
  const photos = usePhotoEditor({
    ownerType: 'catch',
    ownerId: id,
    savedIds: original?.photoIds ?? [],
    maxCount: MAX_CATCH_PHOTO_COUNT,
  });
  const location = useCatchLocation(editor);
  const { position } = location;
  const isSaved = original !== undefined;
  const caughtAt = useFieldValue(editor, 'caughtAt');
  const baits = useSuggestions('bait');
  const techniques = useSuggestions('technique');

  async function saveValues(values: CatchValues, initialValues: Partial<CatchValues>) {
    const unedited = original && { ...original, ...initialValues };
    if (unedited && !(await confirmWeatherReplacement(store, values, unedited))) return 'cancelled';
    await photos.savePhotos((photoIds) =>
      saveCatchEdits(store, id, { ...values, photoIds }, unedited),
    );
    await suggestPersonalBest(store, id, unedited);
    if (unedited) await confirmPersonalBest(store, unedited);
  }

  const deletion = original && {
    label: 'Delete Catch',
    recordName: original.species,
    message:
      original.photoIds.length > 0
        ? 'Its photos are deleted too. This can’t be undone.'
        : undefined,
    onDelete: () => deleteRecord(store, 'catches', id),
  };

  return (
    <Editor
      editor={editor}
      title={original ? 'Edit Catch' : 'New Catch'}
      record={original && { collection: 'catches', id }}
      hasOtherChanges={photos.hasChanges}
      onSave={saveValues}
      deletion={deletion}
    >
      {original && <CatchHeader editor={editor} original={original} photoIds={photos.photoIds} />}
      <Section>
        <SpeciesField editor={editor} name="species" label="Species" position={position} />
        <NumberField editor={editor} name="weightLb" label="Weight" quantity="weight" />
        <NumberField editor={editor} name="lengthIn" label="Length" quantity="fishLength" />
        <SwitchField editor={editor} name="isPersonalBest" label="Personal best" />
      </Section>
      <CatchPhotosField editor={editor} photos={photos} location={location} isSaved={isSaved} />
      <Section title="When and where">
        <DateTimeField
          editor={editor}
          name="caughtAt"
          label="Caught"
          timeZone={position && getLocationTimeZone(position)}
          maxTimeMs={Math.max(nowMs, original?.caughtAt ?? 0)}
          // The picker and an import give whole minutes; the phone's clock gives milliseconds.
          isInitiallyTyped={original && original.caughtAt % MINUTE_MS === 0}
        />
        <CatchLocationField editor={editor} location={location} isSaved={isSaved} />
      </Section>
      <Section title="Details">
        <TextField editor={editor} name="bait" label="Bait" suggestions={baits} />
        <TextField editor={editor} name="technique" label="Technique" suggestions={techniques} />
        <SegmentedField
          editor={editor}
          name="disposition"
          label="Released or kept"
          options={DISPOSITION_OPTIONS}
        />
        <TextField editor={editor} name="notes" label="Notes" multiline />
      </Section>
      {position && caughtAt !== undefined && (
        <CatchConditionsSection
          editor={editor}
          snapshotKey={{ catchId: id, caughtAt, ...position }}
          original={original}
        />
      )}
    </Editor>
  );
}

export function EditCatchScreen({ id }: { id: string }) {
  const catchRecord = useRecord('catches', id);
  // The form stays open if another device deletes the catch, so nothing typed is lost.
  const [original, setOriginal] = useState(catchRecord);
  if (catchRecord && !original) setOriginal(catchRecord);
  return original ? <CatchEditor original={original} /> : <MissingRecord recordType="catch" />;
}
