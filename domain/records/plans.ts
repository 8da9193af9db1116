import { z } from 'zod';
import { dateField, idField, nameField, noteField } from './fields';

export const planFields = z.object({
  date: dateField,
  species: nameField.optional(),
  spotId: idField.optional(),
  bait: nameField.optional(),
  technique: nameField.optional(),
  conditionsNote: noteField.optional(),
  outcome: z.enum(['pending', 'success', 'fail']),
});
