import type { RecordFields } from '@domain/records/collections';
import { addDays, getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { saveRecords } from '@/store/records';

const SAMPLE_PLANS: (Omit<RecordFields<'plans'>, 'date'> & { dayOffset: number })[] = [
  {
    dayOffset: 2,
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

export async function seedRecords(store: AppStore): Promise<void> {
  const { clock } = store.services;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const records = SAMPLE_PLANS.map(({ dayOffset, ...fields }, index) => ({
    id: `plan-${index + 1}`,
    fields: { ...fields, date: addDays(today, dayOffset) },
  }));
  await saveRecords(store, 'plans', records);
}
