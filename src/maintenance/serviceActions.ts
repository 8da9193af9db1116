import type { z } from 'zod';
import { listEngines, type Engine } from '@domain/boats/engines';
import { InputError } from '@domain/InputError';
import { selectTaskEngines } from '@domain/maintenance/serviceSchedule';
import type { RecordFields } from '@domain/records/collections';
import { receiptFields } from '@domain/records/ledger';
import { serviceItemFields, serviceRecordFields } from '@domain/records/maintenance';
import { requestReminderPermission } from '@/reminders/updateReminders';
import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted } from '@/store/editorSaves';
import { getRecord, getRecords, saveRecords } from '@/store/records';

export const itemFormSchema = serviceItemFields
  .omit({ boatId: true })
  .refine((item) => item.intervalHours !== undefined || item.intervalDays !== undefined, {
    path: ['intervalHours'],
    message: 'Enter an interval in hours, days or both',
  })
  .refine((item) => item.intervalHours === undefined || item.engineNumbers?.length !== 0, {
    path: ['engineNumbers'],
    message: 'An interval in hours needs an engine',
  });

export type ItemValues = z.infer<typeof itemFormSchema>;

export const recordFormFields = serviceRecordFields.omit({ serviceItemId: true });

export type RecordValues = z.infer<typeof recordFormFields>;

/** Returns the `engineNumbers` of a task's form. A boat with one engine offers no choice. */
export function getEngineChoice(boatEngines: readonly Engine[], selectedEngines = boatEngines) {
  return boatEngines.length > 1 ? selectedEngines.map(({ number }) => number) : undefined;
}

/** The account's first items also prompt for the permission that their reminders need. */
export async function addServiceItems(
  store: AppStore,
  boatId: string,
  items: readonly ItemValues[],
): Promise<void> {
  if (items.length === 0) throw new InputError('Choose at least one task.');
  assertParentNotDeleted(store, 'boats', boatId);
  const { ids } = store.services;
  const areFirstItems = getRecords(store, 'serviceItems').length === 0;
  const records = items.map((values) => ({ id: ids.createId(), fields: { ...values, boatId } }));
  await saveRecords(store, 'serviceItems', records);
  if (areFirstItems) requestReminderPermission(store);
}

/** Returns the date in `values`, and the readings of the engines that have the task. */
function pickCompletion(
  store: AppStore,
  serviceItemId: string,
  values: RecordValues,
): RecordFields<'serviceRecords'> {
  const completion = { serviceItemId, doneAt: values.doneAt, hours: values.hours };
  const item = getRecord(store, 'serviceItems', serviceItemId);
  const boat = item && getRecord(store, 'boats', item.boatId);
  if (!boat || boat.engineCount <= 1) return completion;

  const engines = selectTaskEngines(item, listEngines(boat, getRecords(store, 'meterReadings')));
  const readings = engines.map(({ number }) => [`hours${number}`, values[`hours${number}`]]);
  if (engines.length > 0 && readings.every(([, hours = values.hours]) => hours === undefined)) {
    throw new InputError(`Choose an engine for “${item.task}”.`);
  }
  return { ...completion, ...Object.fromEntries(readings) };
}

/** `otherItemIds` were done at the same time. They get no cost, which would then count again. */
export async function logService(
  store: AppStore,
  serviceItemId: string,
  values: RecordValues,
  otherItemIds: readonly string[] = [],
  recordId = store.services.ids.createId(),
): Promise<void> {
  assertParentNotDeleted(store, 'serviceItems', serviceItemId);
  const receipt = receiptFields.parse(values);
  await saveRecords(store, 'serviceRecords', [
    { id: recordId, fields: { ...pickCompletion(store, serviceItemId, values), ...receipt } },
    ...otherItemIds.map((itemId) => ({
      id: store.services.ids.createId(),
      fields: pickCompletion(store, itemId, values),
    })),
  ]);
}
