import type { Spot } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Editor } from '@/ui/forms/Editor';
import { useEditor } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { useUndoableSpotDeletion } from '../hooks/useDeleteSpot';
import { useOpenSpot } from '../hooks/useOpenSpot';
import {
  createSpot,
  shouldKeepTideStation,
  SPOT_DELETION_MESSAGE,
  spotFormSchema,
  updateSpot,
  type SpotValues,
} from '../spotActions';
import { SpotFields } from './SpotFields';

type NewSpotProps = {
  initialValues: Partial<SpotValues>;
  /** The station that the user chose in Spot Detail for the initial position. */
  tideStationId?: string;
};

export function NewSpotScreen({ initialValues, tideStationId }: NewSpotProps) {
  const store = useAppStore();
  const openSpot = useOpenSpot();
  const editor = useEditor({ schema: spotFormSchema, defaultValues: initialValues });

  async function saveSpot(values: SpotValues) {
    const { lat, lon } = initialValues;
    const keepsTideStation =
      lat !== undefined && lon !== undefined && shouldKeepTideStation({ lat, lon }, values);
    const fields = keepsTideStation ? { ...values, tideStationId } : values;
    return { ...values, id: await createSpot(store, fields) };
  }

  return (
    <Editor editor={editor} title="Save spot" onSave={saveSpot} onSaved={openSpot}>
      <SpotFields editor={editor} autoFocus={!initialValues.name} />
    </Editor>
  );
}

function SavedSpotEditor({ spot }: { spot: Spot }) {
  const store = useAppStore();
  const deleteSpots = useUndoableSpotDeletion();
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
        onDelete: () => deleteSpots([spot]),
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
