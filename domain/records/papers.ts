import { z } from 'zod';
import { dateField, idField, nameField, noteField } from './fields';
import { documentPhotoIdsField } from './ledger';

export const PAPER_KINDS = ['license', 'registration', 'insurance', 'towing', 'other'] as const;

export const PAPER_KIND_NAMES: Record<(typeof PAPER_KINDS)[number], string> = {
  registration: 'Registration',
  insurance: 'Insurance',
  towing: 'Towing membership',
  license: 'Fishing license',
  other: 'Other paper',
};

export const paperFields = z.object({
  kind: z.enum(PAPER_KINDS),
  /** The issuer or the holder, which tells papers of one kind apart. */
  name: nameField.optional(),
  /** Absent for a paper that belongs to a person, such as a fishing license. */
  boatId: idField.optional(),
  number: nameField.optional(),
  expiresOn: dateField.optional(),
  note: noteField.optional(),
  photoIds: documentPhotoIdsField.optional(),
});
