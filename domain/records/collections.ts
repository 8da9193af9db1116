import type { z } from 'zod';
import { isGustLimitValid, profileFields, pushTokenFields } from './account';
import { boatFields, meterReadingFields } from './boats';
import { catchConditionsFields, catchFields } from './catches';
import { checklistFields, checklistItemFields } from './checklists';
import { ENGINE_NUMBERS } from './engineFields';
import { expenseFields, fuelPurchaseFields } from './ledger';
import { serviceItemFields, serviceRecordFields } from './maintenance';
import { paperFields } from './papers';
import { PHOTO_OWNER_TYPES, PHOTO_OWNERS, photoFields } from './photos';
import { planFields } from './plans';
import { floatPlanFields, runFields } from './runs';
import { spotFields } from './spots';
import { trackFields, tripFields } from './trips';

type Constraint<Fields, FieldName = keyof Fields & string> = {
  fieldNames: FieldName[];
  isSatisfied(fields: Fields): boolean;
};

/** Everything that the store, the sync and the rules know about a collection. */
type Descriptor<Fields, ParentName, FieldName = keyof Fields & string> = {
  /** What the user calls one record. */
  typeName: string;
  /** The field by which the user recognizes a record. */
  nameField?: FieldName;
  /** Collections are pulled and pushed in ascending order. */
  pullOrder: number;
  /** A record is deleted with its parent: the first of these whose `where` it matches. */
  parents?: { collection: ParentName; foreignKey: FieldName; where?: Partial<Fields> }[];
  /** The fields of a group form one value, such as a position, and merge as one. */
  fieldGroups?: FieldName[][];
  /** These fields merge as one only if merging them separately would fail `isSatisfied`. */
  constraints?: Constraint<Fields, FieldName>[];
  /** Lists of ids that merge element by element. */
  setFields?: FieldName[];
  /** A string that is kept in a file and loaded on demand. Its record merges as a whole. */
  largeField?: FieldName;
  /** The app writes these records by itself, so the user does not regard them as changes. */
  isAutomatic?: boolean;
  /** Each record belongs to one device, so a backup omits it. */
  isDeviceSpecific?: boolean;
  /** Deleting the parent only hides the record. Its feature deletes it after a cleanup. */
  keepsOrphans?: boolean;
};

function defineCollection<Schema extends z.ZodObject, const ParentName extends string = never>(
  schema: Schema,
  descriptor: Descriptor<z.infer<Schema>, ParentName>,
) {
  return { schema, ...descriptor };
}

const TRIP_HOURS_CONSTRAINTS: Constraint<z.infer<typeof tripFields>>[] = [
  {
    fieldNames: ['startHours', 'endHours'],
    isSatisfied: ({ startHours = 0, endHours = Infinity }) => endHours >= startHours,
  },
  ...ENGINE_NUMBERS.map((number) => ({
    fieldNames: [`startHours${number}` as const, `endHours${number}` as const],
    isSatisfied: (trip: z.infer<typeof tripFields>) =>
      (trip[`endHours${number}`] ?? trip.endHours ?? Infinity) >=
      (trip[`startHours${number}`] ?? trip.startHours ?? 0),
  })),
];

/** The synchronized collections under `users/{uid}`. */
export const COLLECTIONS = {
  profiles: defineCollection(profileFields, {
    typeName: 'Settings',
    pullOrder: 1,
    fieldGroups: [['homeLat', 'homeLon', 'homeName']],
    constraints: [{ fieldNames: ['maxWindKt', 'maxGustKt'], isSatisfied: isGustLimitValid }],
  }),
  pushTokens: defineCollection(pushTokenFields, {
    typeName: 'Reminders on this phone',
    pullOrder: 1,
    isAutomatic: true,
    isDeviceSpecific: true,
  }),
  spots: defineCollection(spotFields, {
    typeName: 'Spot',
    nameField: 'name',
    pullOrder: 5,
    fieldGroups: [['lat', 'lon']],
  }),
  catches: defineCollection(catchFields, {
    typeName: 'Catch',
    nameField: 'species',
    pullOrder: 4,
    fieldGroups: [['lat', 'lon', 'spotId']],
    setFields: ['photoIds'],
  }),
  catchConditions: defineCollection(catchConditionsFields, {
    typeName: 'Catch conditions',
    pullOrder: 6,
    parents: [{ collection: 'catches', foreignKey: 'catchId' }],
    fieldGroups: [
      ['lat', 'lon'],
      ['tideStage', 'tideHeightFt', 'isTideComputed'],
    ],
    isAutomatic: true,
  }),
  photos: defineCollection(photoFields, {
    typeName: 'Photo',
    pullOrder: 6,
    parents: PHOTO_OWNER_TYPES.map((ownerType) => ({
      collection: PHOTO_OWNERS[ownerType].collection,
      foreignKey: 'ownerId' as const,
      where: { ownerType },
    })),
    fieldGroups: [['ownerType', 'ownerId']],
    isAutomatic: true,
    keepsOrphans: true,
  }),
  plans: defineCollection(planFields, {
    typeName: 'Plan',
    nameField: 'species',
    pullOrder: 2,
    fieldGroups: [['windowStartMinute', 'windowEndMinute']],
  }),
  runs: defineCollection(runFields, {
    typeName: 'Run',
    nameField: 'destinationName',
    pullOrder: 2,
    fieldGroups: [
      ['dockName', 'dockLat', 'dockLon'],
      ['destinationName', 'destinationLat', 'destinationLon'],
      ['departAt', 'returnAt'],
    ],
  }),
  floatPlans: defineCollection(floatPlanFields, {
    typeName: 'Float plan',
    pullOrder: 3,
    parents: [{ collection: 'runs', foreignKey: 'runId' }],
    fieldGroups: [['checkInAt', 'runChecksum']],
  }),
  boats: defineCollection(boatFields, {
    typeName: 'Boat',
    nameField: 'name',
    pullOrder: 2,
    fieldGroups: [
      ['engineHours', 'engineHoursReadAt'],
      ['lastLat', 'lastLon', 'lastLocatedAt', 'lastLocationSource'],
    ],
  }),
  meterReadings: defineCollection(meterReadingFields, {
    typeName: 'Hour meter reading',
    pullOrder: 2,
    parents: [{ collection: 'boats', foreignKey: 'boatId' }],
  }),
  trips: defineCollection(tripFields, {
    typeName: 'Trip',
    // After the purchases, so that moved fuel arrives before it is cleared from its trip.
    pullOrder: 3,
    parents: [{ collection: 'boats', foreignKey: 'boatId' }],
    fieldGroups: [
      ['endLat', 'endLon', 'trackEndAt'],
      ['fuelTripCount', 'fuelChecksum'],
    ],
    constraints: [
      {
        fieldNames: ['startAt', 'endAt'],
        isSatisfied: ({ startAt, endAt = Infinity }) => endAt >= startAt,
      },
      ...TRIP_HOURS_CONSTRAINTS,
      // An engine falls back to the shared readings, so its own pair alone may not resolve a conflict.
      {
        fieldNames: TRIP_HOURS_CONSTRAINTS.flatMap(({ fieldNames }) => fieldNames),
        isSatisfied: (trip) => TRIP_HOURS_CONSTRAINTS.every(({ isSatisfied }) => isSatisfied(trip)),
      },
    ],
  }),
  tracks: defineCollection(trackFields, {
    typeName: 'Trip track',
    pullOrder: 7,
    parents: [{ collection: 'trips', foreignKey: 'tripId' }],
    largeField: 'encodedPoints',
    isAutomatic: true,
  }),
  serviceItems: defineCollection(serviceItemFields, {
    typeName: 'Service task',
    nameField: 'task',
    // After its history, without which an item would be reminded as overdue.
    pullOrder: 3,
    parents: [{ collection: 'boats', foreignKey: 'boatId' }],
    constraints: [
      {
        fieldNames: ['intervalHours', 'intervalDays'],
        isSatisfied: (item) => item.intervalHours !== undefined || item.intervalDays !== undefined,
      },
    ],
  }),
  serviceRecords: defineCollection(serviceRecordFields, {
    typeName: 'Service entry',
    pullOrder: 2,
    parents: [{ collection: 'serviceItems', foreignKey: 'serviceItemId' }],
    setFields: ['photoIds'],
  }),
  fuelPurchases: defineCollection(fuelPurchaseFields, {
    typeName: 'Fill-up',
    pullOrder: 2,
    parents: [{ collection: 'boats', foreignKey: 'boatId' }],
    fieldGroups: [['fuelTripCount', 'fuelChecksum']],
    setFields: ['photoIds'],
  }),
  expenses: defineCollection(expenseFields, {
    typeName: 'Expense',
    nameField: 'title',
    pullOrder: 3,
    parents: [{ collection: 'boats', foreignKey: 'boatId' }],
    setFields: ['photoIds'],
  }),
  papers: defineCollection(paperFields, {
    typeName: 'Paper',
    nameField: 'name',
    pullOrder: 2,
    parents: [{ collection: 'boats', foreignKey: 'boatId' }],
    setFields: ['photoIds'],
  }),
  checklists: defineCollection(checklistFields, {
    typeName: 'Checklist',
    nameField: 'title',
    pullOrder: 3,
  }),
  checklistItems: defineCollection(checklistItemFields, {
    typeName: 'Checklist item',
    nameField: 'text',
    pullOrder: 2,
    parents: [{ collection: 'checklists', foreignKey: 'checklistId' }],
  }),
};

export type CollectionName = keyof typeof COLLECTIONS;

export function getDescriptor(
  collection: CollectionName,
): { schema: z.ZodObject } & Descriptor<Record<string, unknown>, CollectionName> {
  return COLLECTIONS[collection];
}

/** Returns the plural of the collection's `typeName`. */
export function formatCollectionName(collection: CollectionName): string {
  const { typeName } = getDescriptor(collection);
  if (typeName.endsWith('s')) return typeName;
  if (typeName.endsWith('y')) return `${typeName.slice(0, -1)}ies`;
  return typeName.endsWith('ch') ? `${typeName}es` : `${typeName}s`;
}

/** In pull order. */
export const COLLECTION_NAMES = (Object.keys(COLLECTIONS) as CollectionName[]).sort(
  (first, second) => COLLECTIONS[first].pullOrder - COLLECTIONS[second].pullOrder,
);

export type RecordFields<Name extends CollectionName> = z.infer<
  (typeof COLLECTIONS)[Name]['schema']
>;

export type RecordMetadata = {
  id: string;
  userId: string;
  /** The time of the latest edit. */
  updatedAt: number;
  /** Identifies this version of the record. */
  writeId: string;
  /** When each field was last edited. If absent, every field with a value has `updatedAt`. */
  editedAt?: Record<string, number>;
  /** When the user last created, imported or restored the record. Absent for a default. */
  addedAt?: number;
  /** The action that alone added the record, or whose undo wrote the tombstone. */
  actionId?: string;
};

/** A record that has not been deleted. A track's `encodedPoints` is loaded separately. */
export type LiveRecord<Name extends CollectionName> = Readonly<
  Omit<RecordFields<Name>, 'encodedPoints'> & RecordMetadata
>;

export type Profile = LiveRecord<'profiles'>;
export type Spot = LiveRecord<'spots'>;
export type Catch = LiveRecord<'catches'>;
export type CatchConditions = LiveRecord<'catchConditions'>;
export type PlanEntry = LiveRecord<'plans'>;
export type PlannedRun = LiveRecord<'runs'>;
export type Boat = LiveRecord<'boats'>;
export type Trip = LiveRecord<'trips'>;
export type ServiceItem = LiveRecord<'serviceItems'>;
export type ServiceRecord = LiveRecord<'serviceRecords'>;
export type Checklist = LiveRecord<'checklists'>;
export type ChecklistItem = LiveRecord<'checklistItems'>;
