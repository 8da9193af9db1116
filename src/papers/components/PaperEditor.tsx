import { router } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { PAPER_KIND_NAMES, PAPER_KINDS, paperFields } from '@domain/records/papers';
import { joinText } from '@domain/text/joinText';
import { saveBoatEntry } from '@/boats/boatActions';
import { useBoats } from '@/boats/boatRecords';
import { useDocumentPhotos } from '@/boats/components/ReceiptFields';
import { PhotosField } from '@/photos/components/PhotosField';
import { EXPIRY_WARNING_DAYS } from '@/reminders/expiry';
import { requestReminderPermission } from '@/reminders/updateReminders';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { SelectField } from '@/ui/forms/ChoiceFields';
import { DateField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { TextField } from '@/ui/forms/TextField';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';
import type { Paper } from '../usePapers';

const NAME_LABELS: Record<Paper['kind'], string> = {
  registration: 'Issued by',
  insurance: 'Insurer',
  towing: 'Provider',
  license: 'State or holder',
  other: 'Name',
};

type PaperValues = z.infer<typeof paperFields>;

/** A new paper has no `paper`. */
function PaperEditor({ paper }: { paper?: Paper }) {
  const store = useAppStore();
  const boats = useBoats();
  const defaultBoatId = boats[0]?.id;
  const [id] = useState(() => paper?.id ?? store.services.ids.createId());
  const photos = useDocumentPhotos('paper', id, paper);
  const editor = useEditor({
    schema: paperFields,
    defaultValues: paper ?? {
      kind: defaultBoatId ? 'registration' : 'license',
      boatId: defaultBoatId,
    },
  });
  const kind = useFieldValue(editor, 'kind') ?? 'other';

  // A license belongs to a person, and must outlast the deletion of a boat.
  function selectKind(nextKind: Paper['kind']) {
    editor.setValue('kind', nextKind);
    if (nextKind === 'license') editor.setValue('boatId', undefined);
    else if (kind === 'license') editor.setValue('boatId', paper?.boatId ?? defaultBoatId);
  }

  async function saveValues(values: PaperValues, initialValues: Partial<PaperValues>) {
    await photos.savePhotos((photoIds) =>
      saveBoatEntry(store, 'papers', paper ?? id, {
        values: { ...values, photoIds },
        initialValues,
      }),
    );
    if (values.expiresOn && !initialValues.expiresOn) requestReminderPermission(store);
  }

  return (
    <Editor
      editor={editor}
      title={paper ? 'Edit Paper' : 'New Paper'}
      subtitle={PAPER_KIND_NAMES[kind]}
      record={paper && { collection: 'papers', id }}
      hasOtherChanges={photos.hasChanges}
      onSave={saveValues}
      deletion={
        paper && {
          label: 'Delete Paper',
          recordName: joinText([PAPER_KIND_NAMES[paper.kind], paper.name], ', '),
          onDelete: () => deleteRecord(store, 'papers', id),
          // Also closes the paper, which is under the editor.
          onDeleted: () => router.dismiss(2),
        }
      }
    >
      <Chips>
        {PAPER_KINDS.map((other) => (
          <Chip
            key={other}
            label={PAPER_KIND_NAMES[other]}
            isSelected={other === kind}
            onPress={() => selectKind(other)}
          />
        ))}
      </Chips>
      <Section footer={`You get a reminder ${EXPIRY_WARNING_DAYS} days before it expires.`}>
        <TextField
          editor={editor}
          name="number"
          label="Number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField editor={editor} name="name" label={NAME_LABELS[kind]} autoCapitalize="words" />
        {kind !== 'license' && boats.length > 0 && (
          <SelectField
            editor={editor}
            name="boatId"
            label="Boat"
            options={boats.map((boat) => ({ value: boat.id, label: boat.name }))}
          />
        )}
        <DateField editor={editor} name="expiresOn" label="Expiry date" />
      </Section>
      <PhotosField photos={photos} />
      <Section>
        <TextField
          editor={editor}
          name="note"
          label="Note"
          placeholder="Phone number, coverage, permits"
          multiline
        />
      </Section>
    </Editor>
  );
}

export function PaperEditorScreen({ id }: { id?: string }) {
  const paper = useRetainedValue(useRecord('papers', id));
  return id && !paper ? <MissingRecord recordType="paper" /> : <PaperEditor paper={paper} />;
}
