import { router } from 'expo-router';
import { useState } from 'react';
import { getDefaultEngineName, listEngineNumbers } from '@domain/boats/engines';
import type { Boat } from '@domain/records/collections';
import type { EngineNumber } from '@domain/records/engineFields';
import { formatNumber } from '@domain/text/numberText';
import { PhotosField } from '@/photos/components/PhotosField';
import { usePhotoEditor, type PhotoEditor } from '@/photos/hooks/usePhotoEditor';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useDefaultValues, useEditor, useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';
import {
  boatFormSchema,
  confirmTypedReadings,
  createBoat,
  updateBoat,
  type BoatValues,
} from '../boatActions';
import { useEngines } from '../boatRecords';

type FieldsProps = { editor: EditorState<BoatValues> };

function EngineHoursField({ editor, number }: FieldsProps & { number: EngineNumber }) {
  const engineCount = useFieldValue(editor, 'engineCount') ?? 1;
  const name = useFieldValue(editor, `engineName${number}`);
  const defaultValues = useDefaultValues(editor);
  const sharedHours = useFieldValue(editor, 'engineHours');
  return (
    <NumberField
      editor={editor}
      name={`engineHours${number}`}
      label={`${name ?? getDefaultEngineName(number, engineCount)} hours`}
      quantity="engineHours"
      placeholder={formatNumber(defaultValues[`engineHours${number}`] ?? sharedHours, 1)}
    />
  );
}

function BoatFields({ editor, photos }: FieldsProps & { photos: PhotoEditor }) {
  const nameProps = { editor, autoCapitalize: 'words', autoCorrect: false } as const;
  const codeProps = { editor, autoCapitalize: 'characters', autoCorrect: false } as const;
  const engineCount = useFieldValue(editor, 'engineCount') ?? 1;
  const defaultValues = useDefaultValues(editor);
  const numbers = listEngineNumbers(engineCount);
  // The hours of a saved boat's engines are edited often, so they come first.
  const savedNumbers = numbers.filter(
    (number) => defaultValues[`engineHours${number}`] !== undefined,
  );

  return (
    <>
      <Section footer="Enter what the hour meter reads, or 0 if there isn’t one. Your trips advance it from there.">
        <TextField {...nameProps} name="name" label="Name" />
        <NumberField
          editor={editor}
          name="fuelCapacityGal"
          label="Fuel capacity"
          quantity="volume"
        />
        {savedNumbers.length === 0 && (
          <NumberField
            editor={editor}
            name="engineHours"
            label="Engine hours"
            quantity="engineHours"
          />
        )}
        {savedNumbers.map((number) => (
          <EngineHoursField key={number} editor={editor} number={number} />
        ))}
      </Section>
      <Section title="Engines">
        <NumberField editor={editor} name="engineCount" label="Engine count" />
        <TextField {...nameProps} name="engineMake" label="Engine make" />
        <TextField {...nameProps} name="engineModel" label="Engine model" />
        <NumberField editor={editor} name="engineHp" label="Power per engine" suffix="hp" />
      </Section>
      {engineCount > 1 &&
        numbers.map((number) => (
          <Section key={number}>
            <TextField
              {...nameProps}
              name={`engineName${number}`}
              label={`Engine ${number} name`}
              placeholder={getDefaultEngineName(number, engineCount)}
              suggestions={[number === engineCount ? 'Kicker' : 'Main']}
            />
            {!savedNumbers.includes(number) && <EngineHoursField editor={editor} number={number} />}
          </Section>
        ))}
      <PhotosField photos={photos} />
      <Section title="Hull">
        <TextField {...nameProps} name="make" label="Make" />
        <TextField {...nameProps} name="model" label="Model" />
        <NumberField editor={editor} name="year" label="Year" />
        <NumberField editor={editor} name="lengthFt" label="Length" quantity="boatLength" />
        <TextField {...codeProps} name="hullId" label="Hull ID" />
        <TextField {...codeProps} name="registration" label="Registration" />
      </Section>
    </>
  );
}

export function NewBoatScreen() {
  const store = useAppStore();
  const [id] = useState(() => store.services.ids.createId());
  const editor = useEditor({ schema: boatFormSchema, defaultValues: { engineCount: 1 } });
  const photos = usePhotoEditor({ ownerType: 'boat', ownerId: id, savedIds: [], maxCount: 1 });
  return (
    <Editor
      editor={editor}
      title="New Boat"
      hasOtherChanges={photos.hasChanges}
      onSave={(values) =>
        photos.savePhotos(([photoId]) => createBoat(store, id, { ...values, photoId }))
      }
    >
      <BoatFields editor={editor} photos={photos} />
    </Editor>
  );
}

/** Any of the screens under the editor can show the deleted boat or one of its records. */
function showBoatList() {
  router.dismissTo('/');
  router.push('/boats');
}

function SavedBoatEditor({ boat }: { boat: Boat }) {
  const store = useAppStore();
  const hoursEntries = useEngines(boat).map(({ name, number, meterHours }) => [
    name ? `engineHours${number}` : 'engineHours',
    meterHours,
  ]);
  const editor = useEditor({
    schema: boatFormSchema,
    defaultValues: { ...boat, engineHours: 0, ...Object.fromEntries(hoursEntries) },
  });
  const savedIds = boat.photoId ? [boat.photoId] : [];
  const photos = usePhotoEditor({ ownerType: 'boat', ownerId: boat.id, savedIds, maxCount: 1 });

  async function saveValues(values: BoatValues, initialValues: Partial<BoatValues>) {
    const readings = await confirmTypedReadings(store, boat, { values, initialValues });
    if (!readings) return 'cancelled';
    return photos.savePhotos(([photoId]) =>
      updateBoat(store, boat, { values: { ...values, photoId }, initialValues }, readings),
    );
  }

  return (
    <Editor
      editor={editor}
      title="Edit Boat"
      record={{ collection: 'boats', id: boat.id }}
      hasOtherChanges={photos.hasChanges}
      onSave={saveValues}
      deletion={{
        label: 'Delete Boat',
        recordName: boat.name,
        message:
          'Its trips, tracks, service history, expenses, papers and photos are deleted from all your devices, and any recording stops. Your catches stay in the log. If you’re selling it, use Share History first.',
        onDelete: () => deleteRecord(store, 'boats', boat.id),
        onDeleted: showBoatList,
      }}
    >
      <BoatFields editor={editor} photos={photos} />
    </Editor>
  );
}

export function EditBoatScreen({ id }: { id: string }) {
  const boat = useRetainedValue(useRecord('boats', id));
  return boat ? <SavedBoatEditor boat={boat} /> : <MissingRecord recordType="boat" />;
}
