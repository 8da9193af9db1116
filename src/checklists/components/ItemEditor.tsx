import { checklistItemFields } from '@domain/records/checklists';
import type { ChecklistItem } from '@domain/records/collections';
import { EXPIRY_WARNING_DAYS } from '@/reminders/expiry';
import { requestReminderPermission } from '@/reminders/updateReminders';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { DateField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { TextField } from '@/ui/forms/TextField';
import { useEditor } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';

const formSchema = checklistItemFields.pick({ text: true, expiresOn: true });

function ItemEditor({ item }: { item: ChecklistItem }) {
  const store = useAppStore();
  const editor = useEditor({ schema: formSchema, defaultValues: item });
  return (
    <Editor
      editor={editor}
      title="Edit Item"
      record={{ collection: 'checklistItems', id: item.id }}
      onSave={async (values, initialValues) => {
        await saveChangedFields(store, 'checklistItems', item, { values, initialValues });
        if (values.expiresOn && !initialValues.expiresOn) requestReminderPermission(store);
      }}
      deletion={{
        label: 'Delete Item',
        recordName: item.text,
        onDelete: () => deleteRecord(store, 'checklistItems', item.id),
      }}
    >
      <Section
        footer={`For flares, extinguishers and other gear. You get a reminder ${EXPIRY_WARNING_DAYS} days before it expires.`}
      >
        <TextField
          editor={editor}
          name="text"
          label="Item"
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <DateField editor={editor} name="expiresOn" label="Expiry date" />
      </Section>
    </Editor>
  );
}

export function EditItemScreen({ id }: { id: string }) {
  const item = useRetainedValue(useRecord('checklistItems', id));
  return item ? <ItemEditor item={item} /> : <MissingRecord recordType="item" />;
}
