import { useMemo } from 'react';
import type { ServiceRecord } from '@domain/records/collections';
import type { ScheduleEntry } from '@domain/serviceSchedule';
import { formatDate } from '@domain/time/timeText';
import { deleteRecord, updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { DateField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useEditor } from '@/ui/forms/useEditor';
import { useToday } from '@/ui/hooks/useToday';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { Section } from '@/ui/Section';
import { useToast } from '@/ui/toast/ToastProvider';
import { useScheduleEntry } from '../hooks/useServiceSchedule';
import { createRecordFormSchema, logService, type RecordValues } from '../serviceActions';

function RecordEditor({ entry, record }: { entry: ScheduleEntry; record?: ServiceRecord }) {
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const { item, engineHours } = entry;
  const schema = useMemo(() => createRecordFormSchema(item), [item]);
  const editor = useEditor<RecordValues>({
    schema,
    defaultValues: record ?? { doneAt: today, hours: engineHours },
  });

  async function saveValues(values: RecordValues) {
    if (record) return updateRecord(store, 'serviceRecords', record.id, values);
    await logService(store, item.id, values);
    // The item's row moves down the list, often out of view.
    showToast({ message: `Logged: ${item.task}` });
  }

  return (
    <Editor
      editor={editor}
      title={record ? 'Edit Entry' : 'Log Service'}
      subtitle={item.task}
      onSave={saveValues}
      deletion={
        record && {
          label: 'Delete Entry',
          recordName: `${item.task}, ${formatDate(record.doneAt)}`,
          message: 'The interval then counts from the latest service that remains.',
          onDelete: () => deleteRecord(store, 'serviceRecords', record.id),
        }
      }
    >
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
    </Editor>
  );
}

export function LogServiceScreen({ itemId }: { itemId: string }) {
  const entry = useScheduleEntry(itemId);
  return entry ? <RecordEditor entry={entry} /> : <MissingRecord recordType="service task" />;
}

export function EditServiceRecordScreen({ id }: { id: string }) {
  const record = useRecord('serviceRecords', id);
  const entry = useScheduleEntry(record?.serviceItemId);
  return entry ? (
    <RecordEditor entry={entry} record={record} />
  ) : (
    <MissingRecord recordType="service entry" />
  );
}
