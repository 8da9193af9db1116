import { z } from 'zod';
import { idField } from './fields';

/** By owner type, the owner's collection and its field that holds a photo id or a list of them. */
export const PHOTO_OWNERS = {
  catch: { collection: 'catches', photoField: 'photoIds' },
  boat: { collection: 'boats', photoField: 'photoId' },
  fuelPurchase: { collection: 'fuelPurchases', photoField: 'photoIds' },
  expense: { collection: 'expenses', photoField: 'photoIds' },
  serviceRecord: { collection: 'serviceRecords', photoField: 'photoIds' },
  paper: { collection: 'papers', photoField: 'photoIds' },
} as const;

export type PhotoOwnerType = keyof typeof PHOTO_OWNERS;
export type PhotoOwner = { ownerType: PhotoOwnerType; ownerId: string };

export const PHOTO_OWNER_TYPES = Object.keys(PHOTO_OWNERS) as PhotoOwnerType[];

/**
 * The record of a photo is written after its upload. The local file and the upload state belong to
 * one device and are not synchronized.
 */
export const photoFields = z.object({
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idField,
  remoteHandle: z.string().min(1).max(512).optional(),
});
