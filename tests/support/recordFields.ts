import type { CollectionName, RecordFields, RecordMetadata } from '@domain/records/collections';

const TIME_MS = Date.UTC(2026, 5, 15, 14);
const POSITION = { lat: 27.7, lon: -82.58 };

function defineBuilder<Name extends CollectionName>(requiredFields: RecordFields<Name>) {
  return (overrides: Partial<RecordFields<Name>> = {}): RecordFields<Name> => ({
    ...requiredFields,
    ...overrides,
  });
}

/** Adds metadata to `fields`, for tests of calculations that need no store. */
export function buildRecord<Fields extends RecordFields<CollectionName>>(
  id: string,
  fields: Fields,
): Fields & RecordMetadata {
  return { ...fields, id, userId: 'user-1', updatedAt: TIME_MS, writeId: `write-${id}` };
}

export const buildProfileFields = defineBuilder<'profiles'>({
  authId: 'user-1',
  units: 'imperial',
  homeLat: POSITION.lat,
  homeLon: POSITION.lon,
  areServiceRemindersEnabled: true,
  maxWindKt: 15,
  maxGustKt: 20,
  maxWaveHeightFt: 3,
  createdAt: TIME_MS,
});

export const buildPushTokenFields = defineBuilder<'pushTokens'>({ token: 'token-1' });

export const buildSpotFields = defineBuilder<'spots'>({
  name: 'North Reef',
  ...POSITION,
  createdAt: TIME_MS,
});

export const buildCatchFields = defineBuilder<'catches'>({
  species: 'Redfish',
  caughtAt: TIME_MS,
  ...POSITION,
  isPersonalBest: false,
  photoIds: [],
});

export const buildCatchConditionsFields = defineBuilder<'catchConditions'>({
  catchId: 'catch-1',
  caughtAt: TIME_MS,
  ...POSITION,
  moonPhase: 'New moon',
  solunarRating: 3,
});

export const buildPhotoFields = defineBuilder<'photos'>({ ownerType: 'catch', ownerId: 'catch-1' });

export const buildPlanFields = defineBuilder<'plans'>({ date: '2026-06-20', outcome: 'pending' });

export const buildRunFields = defineBuilder<'runs'>({
  dockName: 'Pass-a-Grille',
  dockLat: 27.67,
  dockLon: -82.76,
  waypoints: [],
  destinationName: 'The Ledge',
  destinationLat: 27.67,
  destinationLon: -83.3,
  departAt: TIME_MS,
  returnAt: TIME_MS + 8 * 3_600_000,
  cruiseSpeedKt: 28,
});

export const buildFloatPlanFields = defineBuilder<'floatPlans'>({
  runId: 'run-1',
  skipperName: 'Test Skipper',
  personCount: 3,
  overdueDelayHours: 2,
});

export const buildBoatFields = defineBuilder<'boats'>({
  name: 'Skiff',
  engineCount: 1,
  engineHours: 100,
  engineHoursReadAt: TIME_MS,
});

export const buildTripFields = defineBuilder<'trips'>({
  boatId: 'boat-1',
  state: 'ended',
  startAt: TIME_MS,
  createdAt: TIME_MS,
});

export const buildTrackFields = defineBuilder<'tracks'>({
  tripId: 'trip-1',
  pointCount: 0,
  encodedPoints: '',
});

export const buildServiceItemFields = defineBuilder<'serviceItems'>({
  boatId: 'boat-1',
  task: 'Oil change',
});

export const buildServiceRecordFields = defineBuilder<'serviceRecords'>({
  serviceItemId: 'service-item-1',
  doneAt: '2026-06-15',
});

export const buildChecklistFields = defineBuilder<'checklists'>({
  kind: 'custom',
  title: 'Offshore',
});

export const buildChecklistItemFields = defineBuilder<'checklistItems'>({
  checklistId: 'checklist-1',
  text: 'Anchor',
  checked: false,
  order: 0,
});
