import { router } from 'expo-router';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { Boat } from '@domain/records/collections';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Editor } from '@/ui/forms/Editor';
import { TextField } from '@/ui/forms/TextField';
import { useEditor } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { Section } from '@/ui/Section';
import { useScheduleEntry } from '../hooks/useScheduleEntry';
import { addServiceItems, itemFormSchema } from '../serviceActions';
import { STARTER_TASKS } from '../starterSchedule';
import { IntervalSection } from './IntervalSection';
import { LastDoneSection } from './LastDoneSection';

const LAST_DONE_FOOTER = 'The interval counts from here until you log a later service.';

function NewItemEditor({ boat }: { boat: Boat }) {
  const store = useAppStore();
  const editor = useEditor({ schema: itemFormSchema });
  return (
    <Editor
      editor={editor}
      title="New Task"
      subtitle={boat.name}
      onSave={(values) => addServiceItems(store, boat.id, [values])}
    >
      <Section>
        <TextField editor={editor} name="task" label="Task" suggestions={STARTER_TASKS} />
      </Section>
      <IntervalSection editor={editor} />
      <LastDoneSection editor={editor} boat={boat} footer={LAST_DONE_FOOTER} />
    </Editor>
  );
}

export function NewServiceItemScreen({ boatId }: { boatId: string }) {
  const boat = useRetainedValue(useRecord('boats', boatId));
  return boat ? <NewItemEditor boat={boat} /> : <MissingRecord recordType="boat" />;
}

function SavedItemEditor({ entry: { item, boat, due } }: { entry: ScheduleEntry }) {
  const store = useAppStore();
  const editor = useEditor({ schema: itemFormSchema, defaultValues: item });
  const hasLaterRecord = due.cycleId !== item.id;
  return (
    <Editor
      editor={editor}
      title="Edit Task"
      subtitle={boat.name}
      record={{ collection: 'serviceItems', id: item.id }}
      onSave={(values, initialValues) =>
        saveChangedFields(store, 'serviceItems', item, { values, initialValues })
      }
      deletion={{
        label: 'Delete Task',
        recordName: item.task,
        message: 'Its service history is deleted too.',
        onDelete: () => deleteRecord(store, 'serviceItems', item.id),
        // Also closes the item's detail, which is under the editor.
        onDeleted: () => router.dismiss(2),
      }}
    >
      <Section>
        <TextField editor={editor} name="task" label="Task" />
      </Section>
      <IntervalSection editor={editor} />
      {!hasLaterRecord && <LastDoneSection editor={editor} boat={boat} footer={LAST_DONE_FOOTER} />}
    </Editor>
  );
}

export function EditServiceItemScreen({ id }: { id: string }) {
  const entry = useRetainedValue(useScheduleEntry(id));
  return entry ? <SavedItemEditor entry={entry} /> : <MissingRecord recordType="service task" />;
}
