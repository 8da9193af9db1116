import { z } from 'zod';
import { idField } from './fields';

/** The local file and the upload attempt count belong to one device and are not synchronized. */
export const photoFields = z.object({
  ownerType: z.enum(['catch', 'boat']),
  ownerId: idField,
  /** Absent until the upload succeeds. */
  remoteHandle: z.string().min(1).max(512).optional(),
});

export type PhotoOwnerType = z.infer<typeof photoFields>['ownerType'];
