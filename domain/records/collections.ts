import type { z } from 'zod';
import { profileFields, pushTokenFields } from './account';
import { boatFields } from './boats';
import { catchConditionsFields, catchFields } from './catches';
import { checklistFields, checklistItemFields } from './checklists';
import { serviceItemFields, serviceRecordFields } from './maintenance';
import { photoFields } from './photos';
import { planFields } from './plans';
import { spotFields } from './spots';
import { trackFields, tripFields } from './trips';

/** The synchronized collections under `users/{uid}`, with the schema of each record's content. */
export const FIELD_SCHEMAS = {
  profiles: profileFields,
  pushTokens: pushTokenFields,
  spots: spotFields,
  catches: catchFields,
  catchConditions: catchConditionsFields,
  photos: photoFields,
  plans: planFields,
  boats: boatFields,
  trips: tripFields,
  tracks: trackFields,
  serviceItems: serviceItemFields,
  serviceRecords: serviceRecordFields,
  checklists: checklistFields,
  checklistItems: checklistItemFields,
};

export type CollectionName = keyof typeof FIELD_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(FIELD_SCHEMAS) as CollectionName[];

export type RecordFields<Name extends CollectionName> = z.infer<(typeof FIELD_SCHEMAS)[Name]>;

export type RecordMetadata = { id: string; userId: string; updatedAt: number; writeId: string };

/** A record that has not been deleted. A track's `encodedPoints` is loaded separately. */
export type LiveRecord<Name extends CollectionName> = Readonly<
  Omit<RecordFields<Name>, 'encodedPoints'> & RecordMetadata
>;

export type Profile = LiveRecord<'profiles'>;
export type Spot = LiveRecord<'spots'>;
export type Catch = LiveRecord<'catches'>;
export type CatchConditions = LiveRecord<'catchConditions'>;
export type PlanEntry = LiveRecord<'plans'>;
export type Boat = LiveRecord<'boats'>;
export type Trip = LiveRecord<'trips'>;
export type ServiceItem = LiveRecord<'serviceItems'>;
export type ServiceRecord = LiveRecord<'serviceRecords'>;
export type Checklist = LiveRecord<'checklists'>;
export type ChecklistItem = LiveRecord<'checklistItems'>;
