import { HOUR_MS } from '@domain/durations';
import type { RecordFields } from '@domain/records/collections';
import { addDays, getInstantMs, getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { saveRecord, saveRecords } from '@/store/records';

const SAMPLE_PLANS: (Omit<RecordFields<'plans'>, 'date'> & { dayOffset: number })[] = [
  {
    dayOffset: 2,
    windowStartMinute: 7 * 60,
    windowEndMinute: 10 * 60,
    species: 'Redfish',
    spotId: 'spot-5',
    bait: 'Live shrimp',
    technique: 'Casting',
    conditionsNote: 'Last two hours of the incoming tide',
    outcome: 'pending',
  },
  {
    dayOffset: 12,
    species: 'King Mackerel',
    spotId: 'spot-7',
    bait: 'Spoon',
    technique: 'Trolling',
    outcome: 'pending',
  },
  {
    dayOffset: -1,
    species: 'Spotted Seatrout',
    spotId: 'spot-3',
    bait: 'Soft plastic',
    outcome: 'pending',
  },
  { dayOffset: -9, species: 'Snook', spotId: 'spot-4', bait: 'Topwater plug', outcome: 'success' },
  {
    dayOffset: -23,
    species: 'Tarpon',
    spotId: 'spot-2',
    technique: 'Drifting',
    conditionsNote: 'Muddy water after the front',
    outcome: 'fail',
  },
];

const SAMPLE_RUN: Omit<RecordFields<'runs'>, 'departAt' | 'returnAt'> = {
  boatId: 'boat-1',
  dockName: 'St. Petersburg Harbor',
  dockLat: 27.7695,
  dockLon: -82.6205,
  // Down the bay, under the Skyway and out through Egmont Channel.
  waypoints: [
    { lat: 27.7, lon: -82.59 },
    { lat: 27.6, lon: -82.69 },
    { lat: 27.609, lon: -82.765 },
  ],
  destinationName: 'Grouper Ledge',
  destinationLat: 27.62,
  destinationLon: -83.35,
  cruiseSpeedKt: 22,
  nmPerGal: 2.4,
  fishingFuelGal: 10,
};

export async function seedRecords(store: AppStore): Promise<void> {
  const { clock } = store.services;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const records = SAMPLE_PLANS.map(({ dayOffset, ...fields }, index) => ({
    id: `plan-${index + 1}`,
    fields: { ...fields, date: addDays(today, dayOffset) },
  }));
  await saveRecords(store, 'plans', records);

  const departAt = getInstantMs(addDays(today, 3), 6 * HOUR_MS, 'America/New_York');
  await saveRecord(store, 'runs', 'run-1', {
    ...SAMPLE_RUN,
    departAt,
    returnAt: departAt + 10 * HOUR_MS,
  });
}
