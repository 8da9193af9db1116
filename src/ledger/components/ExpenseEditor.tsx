import { useState } from 'react';
import type { Boat } from '@domain/records/collections';
import { EXPENSE_CATEGORIES, expenseFields } from '@domain/records/ledger';
import { formatDate } from '@domain/time/timeText';
import { saveBoatEntry } from '@/boats/boatActions';
import { useEngines } from '@/boats/boatRecords';
import { ReceiptFields, useDocumentPhotos } from '@/boats/components/ReceiptFields';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { SelectField } from '@/ui/forms/ChoiceFields';
import { DateField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { useToday } from '@/ui/hooks/useNow';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { CATEGORIES, type Expense } from '../ledgerEntries';

const formSchema = expenseFields.refine(({ title, cost }) => !!title || cost !== undefined, {
  path: ['title'],
  message: 'Enter a description or a cost',
});

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({
  value,
  label: CATEGORIES[value].name,
}));

type Props = { boat: Boat; record?: Expense; defaultCategory?: Expense['category'] };

export function ExpenseEditor({ boat, record, defaultCategory = 'other' }: Props) {
  const store = useAppStore();
  const today = useToday();
  const engines = useEngines(boat);
  const [id] = useState(() => record?.id ?? store.services.ids.createId());
  const photos = useDocumentPhotos('expense', id, record);
  const editor = useEditor({
    schema: formSchema,
    defaultValues: record ?? { boatId: boat.id, category: defaultCategory, date: today },
  });
  const category = useFieldValue(editor, 'category');
  const engineNumber = useFieldValue(editor, 'engineNumber');
  const typeName = category === 'repair' ? 'Repair' : 'Expense';
  const isWork = category === 'repair' || category === 'service';

  return (
    <Editor
      editor={editor}
      title={typeName}
      subtitle={boat.name}
      record={record && { collection: 'expenses', id }}
      hasOtherChanges={photos.hasChanges}
      onSave={(values, initialValues) =>
        photos.savePhotos((photoIds) =>
          saveBoatEntry(store, 'expenses', record ?? id, {
            values: { ...values, photoIds },
            initialValues,
          }),
        )
      }
      deletion={
        record && {
          label: `Delete ${typeName}`,
          recordName: `${record.title ?? CATEGORIES[record.category].name}, ${formatDate(record.date)}`,
          onDelete: () => deleteRecord(store, 'expenses', id),
        }
      }
    >
      <Section>
        <TextField
          editor={editor}
          name="title"
          label="Description"
          placeholder={isWork ? 'What was done' : 'What it was for'}
          autoFocus={!record}
        />
        <NumberField editor={editor} name="cost" label="Cost" quantity="money" />
        <SelectField editor={editor} name="category" label="Category" options={CATEGORY_OPTIONS} />
        <DateField editor={editor} name="date" label="Date" maxDate={today} />
      </Section>
      {engines.length > 1 && (isWork || engineNumber !== undefined) && (
        <SegmentedControl<number | undefined>
          label="Engine"
          options={[
            { value: undefined, label: 'Whole boat' },
            ...engines.map(({ number, name = '' }) => ({ value: number, label: name })),
          ]}
          value={engineNumber}
          onChange={(number) => editor.setValue('engineNumber', number)}
        />
      )}
      <ReceiptFields editor={editor} photos={photos} collection="expenses" />
    </Editor>
  );
}

export function RepairEditor(props: Props) {
  return <ExpenseEditor {...props} defaultCategory="repair" />;
}
