import { z } from 'zod';
import { dateField, idField, nameField, noteField } from './fields';

/** Minutes after midnight on the clock at the plan's spot. */
export const minuteOfDayField = z.int().min(0).max(1439);

export const planFields = z.object({
  date: dateField,
  windowStartMinute: minuteOfDayField.optional(),
  /** On the day after `date`, unless it exceeds `windowStartMinute`. */
  windowEndMinute: minuteOfDayField.optional(),
  species: nameField.optional(),
  spotId: idField.optional(),
  bait: nameField.optional(),
  technique: nameField.optional(),
  conditionsNote: noteField.optional(),
  outcome: z.enum(['pending', 'success', 'fail']),
});
