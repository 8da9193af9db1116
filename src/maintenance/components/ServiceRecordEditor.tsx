import { useState } from 'react';
import {
  buildPresentReadings,
  expandSharedValue,
  getEngineFieldName,
  separateSharedValue,
} from '@domain/boats/engines';
import { InputError } from '@domain/InputError';
import { isEngineCovered, selectTaskEngines } from '@domain/maintenance/serviceSchedule';
import type { Boat, ServiceItem, ServiceRecord } from '@domain/records/collections';
import { engineHoursField } from '@domain/records/fields';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import { useEngines, useServiceSchedule } from '@/boats/boatRecords';
import { formatHoursLabel } from '@/boats/boatText';
import { ReceiptFields, useDocumentPhotos } from '@/boats/components/ReceiptFields';
import { confirmReadings } from '@/boats/meterChecks';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { DateField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { useEditor } from '@/ui/forms/useEditor';
import { useToday } from '@/ui/hooks/useNow';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';
import { useToast } from '@/ui/Toast';
import { logService, recordFormFields, type RecordValues } from '../serviceActions';
import { groupByTask, listRelatedEntries } from '../serviceList';
import { formatSchedule } from '../serviceText';
import { SwitchList } from './TaskSections';

/** A new entry has no `record`. */
type Props = { boat: Boat; item: ServiceItem; record?: ServiceRecord };

/** Holds which engines an entry for `items` covers, and derives the form's readings from that. */
function useCoveredEngines(boat: Boat, items: ServiceItem[], record: ServiceRecord | undefined) {
  const engines = useEngines(boat);
  const [selectedNumbers, setSelectedNumbers] = useState(() =>
    engines
      .filter((engine) => !record || isEngineCovered(record, engine))
      .map(({ number }) => number),
  );
  const choices = engines.filter(
    (engine) => engine.name && items.some((item) => selectTaskEngines(item, [engine]).length > 0),
  );
  const fields = (engines.length === 1 ? engines : choices)
    .filter(({ name, number }) => !name || selectedNumbers.includes(number))
    .map((engine) => ({
      name: getEngineFieldName('hours', engine, record),
      label: formatHoursLabel(engine),
    }));
  // An entry of a hull task can have a reading from when the boat had a single meter.
  if (engines.length > 1 && choices.length === 0 && record?.hours !== undefined) {
    fields.push({ name: 'hours', label: 'Engine hours' });
  }

  // A reading restarts an interval in hours, and says which of several engines were serviced.
  const areRequired = choices.length > 0 || items.some((item) => item.intervalHours !== undefined);
  const requiredFields = areRequired ? fields.map(({ name }) => [name, engineHoursField]) : [];
  const clearedReadings = (record ? choices : engines)
    .map(({ number }) => [`hours${number}`, undefined])
    .filter(([name]) => !fields.some((field) => field.name === name));
  return {
    choices,
    selectedNumbers,
    setSelectedNumbers,
    fields,
    schema: recordFormFields.extend(Object.fromEntries(requiredFields)) as typeof recordFormFields,
    defaultReadings: record
      ? expandSharedValue('hours', choices, record)
      : buildPresentReadings('hours', engines),
    clearedReadings: Object.fromEntries(clearedReadings) as Partial<RecordValues>,
  };
}

function RecordEditor({ boat, item, record }: Props) {
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const schedule = useServiceSchedule(boat.id);
  const [id] = useState(() => record?.id ?? store.services.ids.createId());
  const [relatedTasks] = useState(() =>
    record ? [] : groupByTask(listRelatedEntries(item, schedule)),
  );
  const [otherItemIds, setOtherItemIds] = useState<string[]>([]);
  const otherItems = relatedTasks
    .map((task) => task.item)
    .filter((other) => otherItemIds.includes(other.id));
  const coverage = useCoveredEngines(boat, [item, ...otherItems], record);
  const photos = useDocumentPhotos('serviceRecord', id, record);
  const editor = useEditor<RecordValues>({
    schema: coverage.schema,
    defaultValues: { doneAt: today, ...record, ...coverage.defaultReadings },
  });

  // The item's row moves down the list, often out of view.
  function announceEntry({ doneAt }: RecordValues) {
    const isEarlierWork = schedule
      .filter((entry) => entry.item.id === item.id)
      .every(({ due: { lastDoneAt = '' } }) => doneAt < lastDoneAt);
    const suffix = otherItemIds.length > 0 ? ` and ${otherItemIds.length} more` : '';
    const outcome = isEarlierWork ? 'Added as earlier work' : 'Logged';
    showToast({ message: `${outcome}: ${item.task}${suffix}` });
  }

  async function saveValues(formValues: RecordValues, formDefaults: Partial<RecordValues>) {
    if (coverage.choices.length > 0 && coverage.fields.length === 0) {
      throw new InputError('Choose at least one engine.');
    }
    const { values, initialValues } = separateSharedValue('hours', record ?? {}, {
      values: { ...formValues, ...coverage.clearedReadings },
      initialValues: formDefaults,
    });
    const draft = { ...record, ...values, id, serviceItemId: item.id };
    if (!(await confirmReadings(store, boat, 'serviceRecords', draft))) return 'cancelled';

    await photos.savePhotos((photoIds) =>
      record
        ? saveChangedFields(store, 'serviceRecords', record, {
            values: { ...values, photoIds },
            initialValues,
          })
        : logService(store, item.id, { ...values, photoIds }, otherItemIds, id),
    );
    if (!record) announceEntry(values);
  }

  return (
    <Editor
      editor={editor}
      title={record ? 'Edit Entry' : 'Log Service'}
      subtitle={item.task}
      record={record && { collection: 'serviceRecords', id }}
      hasOtherChanges={otherItemIds.length > 0 || photos.hasChanges}
      onSave={saveValues}
      deletion={
        record && {
          label: 'Delete Entry',
          recordName: `${item.task}, ${formatDate(record.doneAt)}`,
          message: 'The interval then counts from the latest service that remains.',
          onDelete: () => deleteRecord(store, 'serviceRecords', id),
        }
      }
    >
      {coverage.choices.length > 1 && (
        <SwitchList
          title="Engines"
          rows={coverage.choices.map(({ number, name = '' }) => ({ id: number, title: name }))}
          selectedIds={coverage.selectedNumbers}
          onChange={coverage.setSelectedNumbers}
        />
      )}
      <Section
        footer={
          coverage.fields.length > 0
            ? 'For earlier work, enter what the hour meter read on that day.'
            : undefined
        }
      >
        <DateField editor={editor} name="doneAt" label="Date" maxDate={today} />
        {coverage.fields.map((field) => (
          <NumberField key={field.name} {...field} editor={editor} quantity="engineHours" />
        ))}
        <NumberField editor={editor} name="cost" label="Cost" quantity="money" />
      </Section>
      {relatedTasks.length > 0 && (
        <SwitchList
          title="Also done"
          footer="These get the same date and hours. The cost is counted once."
          rows={relatedTasks.map((task) => ({
            id: task.item.id,
            title: task.item.task,
            subtitle: joinText([
              task.entries.length === 1 && task.entries[0]?.engine?.name,
              formatSchedule(task),
            ]),
          }))}
          selectedIds={otherItemIds}
          onChange={setOtherItemIds}
        />
      )}
      <ReceiptFields
        editor={editor}
        photos={photos}
        collection="serviceRecords"
        notePlaceholder="Parts used, what was found"
      />
    </Editor>
  );
}

/** Edits the entry `id`, or logs a new one for the task `itemId`. */
export function ServiceRecordScreen({ id, itemId }: { id?: string; itemId?: string }) {
  const record = useRetainedValue(useRecord('serviceRecords', id));
  const item = useRetainedValue(useRecord('serviceItems', id ? record?.serviceItemId : itemId));
  const boat = useRetainedValue(useRecord('boats', item?.boatId));
  return item && boat ? (
    <RecordEditor boat={boat} item={item} record={record} />
  ) : (
    <MissingRecord recordType={id ? 'service entry' : 'service task'} />
  );
}
