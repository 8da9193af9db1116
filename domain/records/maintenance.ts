import { z } from 'zod';
import { dateField, engineHoursField, idField, nameField, noteField } from './fields';

/** The status is derived from these fields, the item's service records and the engine hours. */
export const serviceItemFields = z.object({
  boatId: idField,
  task: nameField,
  intervalHours: z.number().min(1).max(20_000).optional(),
  intervalDays: z.int().min(1).max(7300).optional(),
  lastDoneAt: dateField.optional(),
  lastDoneHours: engineHoursField.optional(),
});

export const serviceRecordFields = z.object({
  serviceItemId: idField,
  doneAt: dateField,
  hours: engineHoursField.optional(),
  cost: z.number().min(0).max(1_000_000).optional(),
  note: noteField.optional(),
});
