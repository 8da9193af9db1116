import { router } from 'expo-router';
import { useState } from 'react';
import type { Boat } from '@domain/records/collections';
import { usePhotoEditor } from '@/photos/hooks/usePhotoEditor';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Editor } from '@/ui/forms/Editor';
import { useEditor } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { boatFormSchema, createBoat, updateBoat, type BoatValues } from '../boatActions';
import { useEngineHours } from '../hooks/useEngineHours';
import { BoatFields } from './BoatFields';

type Props = Pick<Parameters<typeof Editor>[0], 'title' | 'record' | 'deletion'> & {
  id: string;
  defaultValues: Partial<BoatValues>;
  onSave(values: BoatValues, initialValues: Partial<BoatValues>): Promise<void>;
};

function BoatEditor({ id, defaultValues, onSave, ...editorProps }: Props) {
  const editor = useEditor({ schema: boatFormSchema, defaultValues });
  const savedIds = defaultValues.photoId ? [defaultValues.photoId] : [];
  const photos = usePhotoEditor({ ownerType: 'boat', ownerId: id, savedIds, maxCount: 1 });
  return (
    <Editor
      {...editorProps}
      editor={editor}
      hasOtherChanges={photos.hasChanges}
      onSave={(values, initialValues) =>
        photos.savePhotos(([photoId]) => onSave({ ...values, photoId }, initialValues))
      }
    >
      <BoatFields editor={editor} photos={photos} />
    </Editor>
  );
}

export function NewBoatScreen() {
  const store = useAppStore();
  const [id] = useState(() => store.services.ids.createId());
  return (
    <BoatEditor
      id={id}
      title="New Boat"
      defaultValues={{ engineCount: 1 }}
      onSave={(values) => createBoat(store, id, values)}
    />
  );
}

function SavedBoatEditor({ boat }: { boat: Boat }) {
  const store = useAppStore();
  const engineHours = useEngineHours(boat);
  return (
    <BoatEditor
      id={boat.id}
      title="Edit Boat"
      defaultValues={{ ...boat, engineHours }}
      record={{ collection: 'boats', id: boat.id }}
      onSave={(values, initialValues) => updateBoat(store, boat, { values, initialValues })}
      deletion={{
        label: 'Delete Boat',
        recordName: boat.name,
        message:
          'Its trips, tracks, service history and photo are deleted from all your devices, and any recording stops. Your catches stay in the log.',
        onDelete: () => deleteRecord(store, 'boats', boat.id),
        onDeleted: () => router.dismissTo('/boats'),
      }}
    />
  );
}

export function EditBoatScreen({ id }: { id: string }) {
  const boat = useRetainedValue(useRecord('boats', id));
  return boat ? <SavedBoatEditor boat={boat} /> : <MissingRecord recordType="boat" />;
}
