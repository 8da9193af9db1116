import type { Spot } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Editor } from '@/ui/forms/Editor';
import { TextField } from '@/ui/forms/TextField';
import { useEditor, type EditorState } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { Section } from '@/ui/Section';
import { useOpenSpot } from '../hooks/useOpenSpot';
import {
  createSpot,
  deleteSpot,
  SPOT_DELETION_MESSAGE,
  spotFormSchema,
  updateSpot,
  type SpotValues,
} from '../spotActions';
import { SpotPositionField } from './SpotPositionField';

function SpotFields({
  editor,
  autoFocus,
}: {
  editor: EditorState<SpotValues>;
  autoFocus?: boolean;
}) {
  return (
    <Section>
      <TextField
        editor={editor}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <SpotPositionField editor={editor} />
      <TextField
        editor={editor}
        name="note"
        label="Note"
        placeholder="Depth, bottom, best tide"
        multiline
      />
    </Section>
  );
}

export function NewSpotScreen({ initialValues }: { initialValues: Partial<SpotValues> }) {
  const store = useAppStore();
  const openSpot = useOpenSpot();
  const editor = useEditor({ schema: spotFormSchema, defaultValues: initialValues });
  return (
    <Editor
      editor={editor}
      title="Save spot"
      onSave={async (values) => ({ ...values, id: await createSpot(store, values) })}
      onSaved={openSpot}
    >
      <SpotFields editor={editor} autoFocus={!initialValues.name} />
    </Editor>
  );
}

function SavedSpotEditor({ spot }: { spot: Spot }) {
  const store = useAppStore();
  const editor = useEditor({ schema: spotFormSchema, defaultValues: spot });
  return (
    <Editor
      editor={editor}
      title="Edit Spot"
      record={{ collection: 'spots', id: spot.id }}
      onSave={(values, initialValues) => updateSpot(store, spot, { values, initialValues })}
      deletion={{
        label: 'Delete Spot',
        recordName: spot.name,
        message: SPOT_DELETION_MESSAGE,
        onDelete: () => deleteSpot(store, spot.id),
      }}
    >
      <SpotFields editor={editor} />
    </Editor>
  );
}

export function EditSpotScreen({ id }: { id: string }) {
  const spot = useRetainedValue(useRecord('spots', id));
  return spot ? <SavedSpotEditor spot={spot} /> : <MissingRecord recordType="spot" />;
}
