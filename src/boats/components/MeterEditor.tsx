import { useState } from 'react';
import type { z } from 'zod';
import type { EngineLog } from '@domain/boats/engineLog';
import type { MeterReading } from '@domain/boats/engines';
import { meterReadingFields } from '@domain/records/boats';
import type { Boat } from '@domain/records/collections';
import { engineHoursField } from '@domain/records/fields';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { DateTimeField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { useNow } from '@/ui/hooks/useNow';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { saveBoatEntry } from '../boatActions';
import { useEngines } from '../boatRecords';
import { confirmReadings } from '../meterChecks';

const formSchema = meterReadingFields
  .omit({ isNewEngine: true })
  .extend({ oldMeterHours: engineHoursField });

type MeterValues = z.infer<typeof formSchema>;

/** Records or edits the replacement of an hour meter. */
export function MeterEditor({ boat, record }: { boat: Boat; record?: MeterReading }) {
  const store = useAppStore();
  const nowMs = useNow();
  const engines = useEngines(boat);
  const [id] = useState(() => record?.id ?? store.services.ids.createId());
  const editor = useEditor({
    schema: formSchema,
    defaultValues: record ?? {
      boatId: boat.id,
      engineNumber: 1,
      readAt: nowMs,
      oldMeterHours: engines[0]?.meterHours,
      hours: 0,
    },
  });
  const engineNumber = useFieldValue(editor, 'engineNumber');

  function selectEngine({ number, meterHours }: EngineLog) {
    editor.setValue('engineNumber', number);
    if (!record) editor.setValue('oldMeterHours', meterHours);
  }

  async function saveValues(values: MeterValues, initialValues: Partial<MeterValues>) {
    const draft = { ...record, ...values, id };
    if (!(await confirmReadings(store, boat, 'meterReadings', draft))) return 'cancelled';
    return saveBoatEntry(store, 'meterReadings', record ?? id, { values, initialValues });
  }

  return (
    <Editor
      editor={editor}
      title="New Meter"
      subtitle={boat.name}
      record={record && { collection: 'meterReadings', id }}
      onSave={saveValues}
      deletion={
        record && {
          label: 'Delete Entry',
          recordName: 'New hour meter',
          message: 'The hours then continue from the old meter.',
          onDelete: () => deleteRecord(store, 'meterReadings', id),
        }
      }
    >
      {engines.length > 1 && (
        <SegmentedControl
          label="Engine"
          options={engines.map((engine) => ({ value: engine, label: engine.name ?? '' }))}
          value={engines.find(({ number }) => number === engineNumber)}
          onChange={selectEngine}
        />
      )}
      <Section footer="The engine keeps its lifetime hours, and every service task keeps its remaining hours.">
        <DateTimeField editor={editor} name="readAt" label="Replaced" maxTimeMs={nowMs} />
        <NumberField
          editor={editor}
          name="oldMeterHours"
          label="Old meter ended at"
          quantity="engineHours"
        />
        <NumberField
          editor={editor}
          name="hours"
          label="New meter started at"
          quantity="engineHours"
        />
      </Section>
    </Editor>
  );
}
