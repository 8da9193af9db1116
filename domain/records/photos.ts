import { z } from 'zod';
import { idField } from './fields';

/**
 * The record of a photo is written after its upload. The local file and the upload state belong to
 * one device and are not synchronized.
 */
export const photoFields = z.object({
  ownerType: z.enum(['catch', 'boat']),
  ownerId: idField,
  remoteHandle: z.string().min(1).max(512).optional(),
});

export type PhotoOwner = Pick<z.infer<typeof photoFields>, 'ownerType' | 'ownerId'>;
export type PhotoOwnerType = PhotoOwner['ownerType'];
