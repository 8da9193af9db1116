import { z } from 'zod';
import { defineEngineFields, ENGINE_NUMBERS, engineNumberField } from './engineFields';
import { dateField, engineHoursField, idField, nameField } from './fields';
import { receiptFields } from './ledger';

/** The status is derived from these fields, the item's service records and the engine hours. */
export const serviceItemFields = z.object({
  boatId: idField,
  task: nameField,
  /**
   * Each of these engines has the task, with its own status; a hull or trailer task has none. If
   * absent, a task with `intervalHours` belongs to the engines that share the boat's history.
   */
  engineNumbers: z.array(engineNumberField).max(ENGINE_NUMBERS.length).optional(),
  intervalHours: z.number().min(1).max(20_000).optional(),
  intervalDays: z.int().min(1).max(7300).optional(),
  lastDoneAt: dateField.optional(),
  lastDoneHours: engineHoursField.optional(),
  ...defineEngineFields('lastDoneHours', engineHoursField),
});

export const serviceRecordFields = z.object({
  serviceItemId: idField,
  doneAt: dateField,
  hours: engineHoursField.optional(),
  ...defineEngineFields('hours', engineHoursField),
  ...receiptFields.shape,
});
