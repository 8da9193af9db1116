import { router } from 'expo-router';
import { checklistFields } from '@domain/records/checklists';
import type { Checklist } from '@domain/records/collections';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { SegmentedField } from '@/ui/forms/ChoiceFields';
import { Editor } from '@/ui/forms/Editor';
import { TextField } from '@/ui/forms/TextField';
import { useEditor } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import type { Option } from '@/ui/options';
import { Section } from '@/ui/Section';
import { createChecklist } from '../checklistActions';
import { TEMPLATES } from '../templates';

const TEMPLATE_OPTIONS: Option<Checklist['kind']>[] = [
  { value: 'custom', label: 'Blank' },
  { value: 'safety', label: TEMPLATES.safety.title },
  { value: 'sandbar', label: TEMPLATES.sandbar.title },
];

export function NewChecklistScreen() {
  const store = useAppStore();
  const editor = useEditor({ schema: checklistFields, defaultValues: { kind: 'custom' } });
  return (
    <Editor
      editor={editor}
      title="New Checklist"
      onSave={(values) => createChecklist(store, values)}
      onSaved={(id) => router.replace(`/checklists/detail?id=${id}`)}
    >
      <Section>
        <TextField
          editor={editor}
          name="title"
          label="Title"
          placeholder="Trailering, Offshore Trip…"
          autoCapitalize="words"
          autoFocus
        />
        <SegmentedField editor={editor} name="kind" label="Start from" options={TEMPLATE_OPTIONS} />
      </Section>
    </Editor>
  );
}

function SavedChecklistEditor({ checklist }: { checklist: Checklist }) {
  const store = useAppStore();
  const editor = useEditor({ schema: checklistFields, defaultValues: checklist });
  return (
    <Editor
      editor={editor}
      title="Edit Checklist"
      record={{ collection: 'checklists', id: checklist.id }}
      onSave={(values, initialValues) =>
        saveChangedFields(store, 'checklists', checklist, { values, initialValues })
      }
      deletion={{
        label: 'Delete Checklist',
        recordName: checklist.title,
        message: 'Its items and their expiry dates are deleted too.',
        onDelete: () => deleteRecord(store, 'checklists', checklist.id),
        onDeleted: () => router.dismissTo('/checklists'),
      }}
    >
      <Section>
        <TextField editor={editor} name="title" label="Title" autoCapitalize="words" />
      </Section>
    </Editor>
  );
}

export function EditChecklistScreen({ id }: { id: string }) {
  const checklist = useRetainedValue(useRecord('checklists', id));
  return checklist ? (
    <SavedChecklistEditor checklist={checklist} />
  ) : (
    <MissingRecord recordType="checklist" />
  );
}
