import type { z } from 'zod';
import { InputError } from '@domain/InputError';
import type { ServiceItem } from '@domain/records/collections';
import { engineHoursField } from '@domain/records/fields';
import { serviceItemFields, serviceRecordFields } from '@domain/records/maintenance';
import { requestNotificationPermission } from '@/account/pushRegistration';
import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted } from '@/store/editorSaves';
import { getProfile } from '@/store/profile';
import { getRecords, saveRecords } from '@/store/records';

export const itemFormSchema = serviceItemFields
  .omit({ boatId: true })
  .refine((item) => item.intervalHours !== undefined || item.intervalDays !== undefined, {
    path: ['intervalHours'],
    message: 'Enter an interval in hours, days or both',
  });

export type ItemValues = z.infer<typeof itemFormSchema>;

const recordFormFields = serviceRecordFields.omit({ serviceItemId: true });

export type RecordValues = z.infer<typeof recordFormFields>;

/** An interval in hours restarts from the record's `hours`, so such an item requires them. */
export function createRecordFormSchema(items: readonly ServiceItem[]) {
  return items.some(({ intervalHours }) => intervalHours !== undefined)
    ? recordFormFields.extend({ hours: engineHoursField })
    : recordFormFields;
}

/** The account's first items also prompt for the permission that their reminders need. */
export async function addServiceItems(
  store: AppStore,
  boatId: string,
  items: readonly ItemValues[],
): Promise<void> {
  if (items.length === 0) throw new InputError('Choose at least one task.');
  assertParentNotDeleted(store, 'boats', boatId);
  const { ids, logger } = store.services;
  const areFirstItems = getRecords(store, 'serviceItems').length === 0;
  const records = items.map((values) => ({ id: ids.createId(), fields: { ...values, boatId } }));
  await saveRecords(store, 'serviceItems', records);

  if (areFirstItems && getProfile(store).areServiceRemindersEnabled) {
    // Not awaited: the save has succeeded whatever the user answers.
    requestNotificationPermission(store).catch((error) =>
      logger.logError('Request the notification permission', error),
    );
  }
}

/** `otherItemIds` were done at the same time. They get no cost, which would then count again. */
export async function logService(
  store: AppStore,
  serviceItemId: string,
  values: RecordValues,
  otherItemIds: readonly string[] = [],
): Promise<void> {
  assertParentNotDeleted(store, 'serviceItems', serviceItemId);
  const { doneAt, hours } = values;
  const records = [
    { ...values, serviceItemId },
    ...otherItemIds.map((id) => ({ doneAt, hours, serviceItemId: id })),
  ].map((fields) => ({ id: store.services.ids.createId(), fields }));
  await saveRecords(store, 'serviceRecords', records);
}
