import { useState } from 'react';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { ServiceItem, ServiceRecord } from '@domain/records/collections';
import { formatDate } from '@domain/time/timeText';
import { useServiceSchedule } from '@/boats/hooks/useServiceSchedule';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { DateField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useEditor, type EditorState } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { useToday } from '@/ui/hooks/useToday';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { Section } from '@/ui/Section';
import { useToast } from '@/ui/toast/ToastProvider';
import { useScheduleEntry } from '../hooks/useScheduleEntry';
import { createRecordFormSchema, logService, type RecordValues } from '../serviceActions';
import { listRelatedEntries } from '../serviceList';
import { describeSchedule } from '../serviceText';
import { TaskSwitches } from './TaskSwitches';

function RecordFields({ editor }: { editor: EditorState<RecordValues> }) {
  const today = useToday();
  return (
    <>
      <Section footer="For earlier work, enter what the hour meter read on that day.">
        <DateField editor={editor} name="doneAt" label="Date" maxDate={today} />
        <NumberField editor={editor} name="hours" label="Engine hours" quantity="engineHours" />
      </Section>
      <Section>
        <NumberField editor={editor} name="cost" label="Cost" quantity="money" />
        <TextField
          editor={editor}
          name="note"
          label="Note"
          placeholder="Parts used, who did the work"
          multiline
        />
      </Section>
    </>
  );
}

function NewRecordEditor({ entry: { item, engineHours } }: { entry: ScheduleEntry }) {
  const store = useAppStore();
  const showToast = useToast();
  const schedule = useServiceSchedule(item.boatId);
  const [relatedEntries] = useState(() => listRelatedEntries(item, schedule));
  const [otherItemIds, setOtherItemIds] = useState<string[]>([]);
  const otherItems = relatedEntries
    .map((entry) => entry.item)
    .filter(({ id }) => otherItemIds.includes(id));
  const editor = useEditor<RecordValues>({
    schema: createRecordFormSchema([item, ...otherItems]),
    defaultValues: { doneAt: useToday(), hours: engineHours },
  });

  async function saveValues(values: RecordValues) {
    await logService(store, item.id, values, otherItemIds);
    // The item's row moves down the list, often out of view.
    const suffix = otherItemIds.length > 0 ? ` and ${otherItemIds.length} more` : '';
    showToast({ message: `Logged: ${item.task}${suffix}` });
  }

  return (
    <Editor
      editor={editor}
      title="Log Service"
      subtitle={item.task}
      hasOtherChanges={otherItemIds.length > 0}
      onSave={saveValues}
    >
      <RecordFields editor={editor} />
      {relatedEntries.length > 0 && (
        <TaskSwitches
          title="Also done"
          footer="These get the same date and hours. The cost is counted once."
          tasks={relatedEntries.map((entry) => ({
            id: entry.item.id,
            title: entry.item.task,
            subtitle: describeSchedule(entry),
          }))}
          selectedIds={otherItemIds}
          onChange={setOtherItemIds}
        />
      )}
    </Editor>
  );
}

export function LogServiceScreen({ itemId }: { itemId: string }) {
  const entry = useRetainedValue(useScheduleEntry(itemId));
  return entry ? <NewRecordEditor entry={entry} /> : <MissingRecord recordType="service task" />;
}

function SavedRecordEditor({ item, record }: { item: ServiceItem; record: ServiceRecord }) {
  const store = useAppStore();
  const editor = useEditor<RecordValues>({
    schema: createRecordFormSchema([item]),
    defaultValues: record,
  });
  return (
    <Editor
      editor={editor}
      title="Edit Entry"
      subtitle={item.task}
      record={{ collection: 'serviceRecords', id: record.id }}
      onSave={(values, initialValues) =>
        saveChangedFields(store, 'serviceRecords', record, { values, initialValues })
      }
      deletion={{
        label: 'Delete Entry',
        recordName: `${item.task}, ${formatDate(record.doneAt)}`,
        message: 'The interval then counts from the latest service that remains.',
        onDelete: () => deleteRecord(store, 'serviceRecords', record.id),
      }}
    >
      <RecordFields editor={editor} />
    </Editor>
  );
}

export function EditServiceRecordScreen({ id }: { id: string }) {
  const record = useRetainedValue(useRecord('serviceRecords', id));
  const item = useRetainedValue(useRecord('serviceItems', record?.serviceItemId));
  return record && item ? (
    <SavedRecordEditor item={item} record={record} />
  ) : (
    <MissingRecord recordType="service entry" />
  );
}
