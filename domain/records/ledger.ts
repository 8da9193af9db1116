import { z } from 'zod';
import { engineNumberField } from './engineFields';
import { dateField, idField, nameField, noteField, timeField } from './fields';

/** The limit of one editor, for a receipt or a paper. */
export const MAX_DOCUMENT_PHOTO_COUNT = 5;

/** Has room for the photos that two devices add concurrently. */
export const documentPhotoIdsField = z.array(idField).max(2 * MAX_DOCUMENT_PHOTO_COUNT);

export const EXPENSE_CATEGORIES = [
  'repair',
  'service',
  'gear',
  'storage',
  'insurance',
  'fees',
  'supplies',
  'other',
] as const;

/** The fields of every record that can have a receipt. */
export const receiptFields = z.object({
  cost: z.number().min(0).max(1_000_000).optional(),
  vendor: nameField.optional(),
  note: noteField.optional(),
  photoIds: documentPhotoIdsField.optional(),
});

/** The user's statement of which trips burned the fuel of a full fill. */
export const fuelAnswerFields = z.object({
  /** Limits the fill to its latest trips. 0 leaves it out of economy and range. */
  fuelTripCount: z.int().min(0).max(100_000).optional(),
  /** Identifies the entries since the previous full fill, as they were when the user answered. */
  fuelChecksum: z.int().min(0).max(0xffff_ffff).optional(),
});

/** Fuel that was added apart from a trip. */
export const fuelPurchaseFields = z.object({
  boatId: idField,
  purchasedAt: timeField,
  fuelGal: z.number().min(0.01).max(50_000),
  isPartialFill: z.boolean().optional(),
  ...fuelAnswerFields.shape,
  ...receiptFields.shape,
});

/** A repair, or any other cost that is neither fuel nor the entry of a service task. */
export const expenseFields = z.object({
  boatId: idField,
  category: z.enum(EXPENSE_CATEGORIES),
  date: dateField,
  title: nameField.optional(),
  engineNumber: engineNumberField.optional(),
  ...receiptFields.shape,
});
