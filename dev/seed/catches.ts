import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import type { Spot } from '@domain/records/collections';
import { addDays, getInstantMs, getLocalDate } from '@domain/time/localDates';
import { calculateMoonValues, calculateReadings } from '@/catches/snapshots/calculateSnapshot';
import {
  getSnapshotId,
  getSnapshotKey,
  type SnapshotKey,
} from '@/catches/snapshots/snapshotLookup';
import { calculatePersonalBests } from '@/catches/personalBests';
import { selectTideStation } from '@/conditions/calculations/nearbyStations';
import { saveWithPhotos } from '@/photos/photoActions';
import { cachePhoto } from '@/photos/photoCache';
import { transferPhotos } from '@/photos/photoTransfers';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords, saveRecords, updateRecord } from '@/store/records';
import { getSessionScope } from '@/store/sessionScope';
import { drawFishPhoto, type FishAppearance } from '../fakes/sampleFishPhoto';
import { seedRecords as seedSpots } from './spots';

const TIME_ZONE = 'America/New_York';
const MONTHLY_SST_F = [62, 65, 70, 76, 81, 86, 87, 88, 85, 79, 71, 65];
const MIN_TROPHY_FRACTION = 0.93;

// A fish weighs about length³ / `weightDivisor`.
const SPECIES = {
  red: {
    name: 'Redfish',
    lengthsIn: [17, 33],
    weightDivisor: 2700,
    technique: 'Casting',
    baits: ['Live shrimp', 'Gold spoon', 'Live shrimp', 'Cut mullet', 'Live shrimp'],
  },
  trout: {
    name: 'Spotted Seatrout',
    lengthsIn: [14, 24],
    weightDivisor: 3000,
    technique: 'Drifting',
    baits: ['Soft plastic', 'Live shrimp'],
  },
  snook: {
    name: 'Snook',
    lengthsIn: [22, 36],
    weightDivisor: 3300,
    technique: 'Casting',
    baits: ['Live pilchard', 'Topwater plug'],
  },
  snapper: {
    name: 'Mangrove Snapper',
    lengthsIn: [11, 18],
    weightDivisor: 1900,
    technique: 'Bottom fishing',
    baits: ['Live shrimp'],
  },
  gag: {
    name: 'Gag Grouper',
    lengthsIn: [22, 31],
    weightDivisor: 2100,
    technique: 'Bottom fishing',
    baits: ['Live pinfish'],
  },
  spanish: {
    name: 'Spanish Mackerel',
    lengthsIn: [15, 24],
    weightDivisor: 3800,
    technique: 'Casting',
    baits: ['Silver spoon'],
  },
  king: {
    name: 'King Mackerel',
    lengthsIn: [28, 44],
    weightDivisor: 3700,
    technique: 'Trolling',
    baits: ['Live blue runner'],
  },
} as const;

/** The heaviest catch of each of these species has a photo. */
const APPEARANCES: Record<string, FishAppearance> = {
  Redfish: { backColor: [176, 98, 48], halfHeight: 0.135 },
  'Spotted Seatrout': { backColor: [96, 122, 118], halfHeight: 0.11, hasSpots: true },
  Snook: { backColor: [140, 134, 84], halfHeight: 0.115 },
  'Gag Grouper': { backColor: [104, 88, 72], halfHeight: 0.17, hasSpots: true },
  'King Mackerel': { backColor: [52, 96, 128], halfHeight: 0.09 },
};

type FishingDay = {
  ageDays: number;
  startHour: number;
  spotId: string;
  fish: (keyof typeof SPECIES)[];
};

const FISHING_DAYS: FishingDay[] = [
  { ageDays: 1, startHour: 7, spotId: 'spot-5', fish: ['red', 'red', 'snook', 'red'] },
  { ageDays: 6, startHour: 8, spotId: 'spot-3', fish: ['trout', 'trout', 'red', 'red'] },
  { ageDays: 16, startHour: 7, spotId: 'spot-5', fish: ['red', 'red', 'red', 'trout'] },
  { ageDays: 34, startHour: 10, spotId: 'spot-1', fish: ['snapper', 'snapper', 'gag', 'snapper'] },
  { ageDays: 60, startHour: 7, spotId: 'spot-4', fish: ['red', 'red', 'red', 'red', 'snook'] },
  { ageDays: 75, startHour: 9, spotId: 'spot-7', fish: ['king', 'spanish', 'gag'] },
  { ageDays: 96, startHour: 16, spotId: 'spot-5', fish: ['red', 'red', 'red', 'red', 'snook'] },
  { ageDays: 119, startHour: 7, spotId: 'spot-3', fish: ['red', 'trout', 'red', 'red', 'trout'] },
  { ageDays: 151, startHour: 8, spotId: 'spot-2', fish: ['snapper', 'snapper', 'spanish'] },
  { ageDays: 178, startHour: 6, spotId: 'spot-4', fish: ['snook', 'red', 'red'] },
  { ageDays: 210, startHour: 11, spotId: 'spot-6', fish: ['spanish', 'king', 'snapper'] },
  { ageDays: 243, startHour: 17, spotId: 'spot-5', fish: ['red', 'snook', 'red', 'red'] },
  { ageDays: 272, startHour: 9, spotId: 'spot-8', fish: ['king', 'spanish', 'spanish', 'gag'] },
  {
    ageDays: 311,
    startHour: 7,
    spotId: 'spot-3',
    fish: ['red', 'trout', 'red', 'snapper', 'trout'],
  },
  { ageDays: 350, startHour: 13, spotId: 'spot-4', fish: ['red', 'trout', 'red', 'red'] },
];

/** Returns evenly spread values between 0 and 1 for consecutive values of `index`. */
function getFraction(index: number): number {
  return (index * 0.6180339887) % 1;
}

function buildFishFields(key: keyof typeof SPECIES, catchNumber: number) {
  const {
    name,
    lengthsIn: [minIn, maxIn],
    weightDivisor,
    technique,
    baits,
  } = SPECIES[key];
  const sizeFraction = getFraction(catchNumber);
  const lengthIn = Math.round((minIn + (maxIn - minIn) * sizeFraction) * 2) / 2;
  return {
    species: name,
    lengthIn,
    weightLb: Number((lengthIn ** 3 / weightDivisor).toFixed(1)),
    bait: baits[catchNumber % baits.length],
    technique,
    disposition: key === 'snapper' || key === 'spanish' ? ('kept' as const) : ('released' as const),
    isPersonalBest: sizeFraction >= MIN_TROPHY_FRACTION,
    photoIds: [],
  };
}

/** Tides and the moon are calculated; the weather is synthetic. */
function buildSnapshotFields(snapshotKey: SnapshotKey) {
  const { caughtAt, lon } = snapshotKey;
  const query = { ...snapshotKey, tideStation: selectTideStation(snapshotKey) };
  const dayFraction = getFraction(Math.floor(caughtAt / DAY_MS));
  const windKt = 4 + 10 * dayFraction;
  const isInGulf = lon < -82.75;
  return {
    ...snapshotKey,
    ...calculateReadings(query, () => undefined),
    ...calculateMoonValues(snapshotKey),
    sstF: (MONTHLY_SST_F[new Date(caughtAt).getUTCMonth()] as number) + 2 - 4 * dayFraction,
    windKt,
    windFromDeg: 360 * dayFraction,
    pressureHpa: 1022 - 12 * dayFraction,
    waveHeightFt: windKt * (isInGulf ? 0.2 : 0.08),
  };
}

async function seedPhotos(store: AppStore): Promise<void> {
  for (const [index, bests] of calculatePersonalBests(getRecords(store, 'catches')).entries()) {
    const appearance = APPEARANCES[bests.name];
    const ownerId = bests.bestCatches.weightLb?.id;
    if (!appearance || !ownerId) continue;
    const id = `photo-${ownerId}`;
    const newPhotos = [{ id, jpeg: drawFishPhoto(appearance, index, 720) }];
    await saveWithPhotos(
      store,
      { ownerType: 'catch', ownerId },
      { newPhotos, removedIds: [] },
      () => updateRecord(store, 'catches', ownerId, { photoIds: [id] }),
    );
    // The fake picker cannot resize a photo.
    await cachePhoto(store, id, 'thumbnail', drawFishPhoto(appearance, index, 360));
  }
  await transferPhotos(store, getSessionScope(store).signal);
}

export async function seedRecords(store: AppStore): Promise<void> {
  await seedSpots(store);
  const today = getLocalDate(store.services.clock.getTimeMs(), TIME_ZONE);

  const catches = FISHING_DAYS.flatMap(({ ageDays, startHour, spotId, fish }) => {
    const startMs = getInstantMs(addDays(today, -ageDays), startHour * HOUR_MS, TIME_ZONE);
    return fish.map((key, index) => ({
      key,
      spotId,
      caughtAt: startMs + (12 + index * 37) * MINUTE_MS,
    }));
  }).map(({ key, spotId, caughtAt }, index) => {
    const spot = getRecord(store, 'spots', spotId) as Spot;
    const lat = spot.lat + 0.001 * Math.sin(index);
    const lon = spot.lon + 0.001 * Math.cos(index * 2);
    return {
      id: `catch-${index + 1}`,
      fields: { ...buildFishFields(key, index + 1), caughtAt, spotId, lat, lon },
    };
  });
  const snapshots = catches
    .map(({ id, fields }) => getSnapshotKey({ ...fields, id }))
    .map((snapshotKey) => ({
      id: getSnapshotId(snapshotKey),
      fields: buildSnapshotFields(snapshotKey),
    }));

  await saveRecords(store, 'catches', catches);
  await saveRecords(store, 'catchConditions', snapshots);
  await seedPhotos(store);
}
