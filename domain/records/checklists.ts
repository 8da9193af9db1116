import { z } from 'zod';
import { dateField, idField, nameField } from './fields';

export const MAX_ITEM_TEXT_LENGTH = 200;

export const checklistFields = z.object({
  kind: z.enum(['sandbar', 'safety', 'custom']),
  title: nameField,
});

export const checklistItemFields = z.object({
  checklistId: idField,
  text: z.string().min(1).max(MAX_ITEM_TEXT_LENGTH),
  checked: z.boolean(),
  /** Ascending sort key. Fractional, so that moving an item changes only that item. */
  order: z.number().min(-1e9).max(1e9),
  expiresOn: dateField.optional(),
});
