import { addDays, getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { saveRecords } from '@/store/records';

const BOAT_ID = 'boat-1';

const SAMPLE_EXPENSES = [
  {
    ageDays: 4,
    category: 'repair',
    title: 'Bilge pump and float switch',
    cost: 189.5,
    vendor: 'Marina shop',
  },
  { ageDays: 7, category: 'storage', title: 'Dry rack, one quarter', cost: 1140 },
  { ageDays: 45, category: 'gear', title: 'Anchor rode', cost: 129.99 },
  { ageDays: 98, category: 'storage', title: 'Dry rack, one quarter', cost: 1140 },
  {
    ageDays: 160,
    category: 'repair',
    title: 'Trim motor',
    cost: 642,
    note: 'Water in the housing',
  },
  { ageDays: 200, category: 'insurance', cost: 865 },
] as const;

const SAMPLE_PAPERS = [
  { remainingDays: 140, kind: 'license', name: 'Florida saltwater', number: '000-000-001' },
  { remainingDays: 21, kind: 'registration', boatId: BOAT_ID, number: 'FL 0000 ZZ' },
  { remainingDays: 165, kind: 'insurance', boatId: BOAT_ID, number: 'POL-0000001' },
  {
    remainingDays: 300,
    kind: 'towing',
    boatId: BOAT_ID,
    number: '0000001',
    note: 'Hail on VHF 16.',
  },
] as const;

export async function seedRecords(store: AppStore): Promise<void> {
  const { clock } = store.services;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const expenses = SAMPLE_EXPENSES.map(({ ageDays, ...fields }, index) => ({
    id: `expense-${index + 1}`,
    fields: { ...fields, boatId: BOAT_ID, date: addDays(today, -ageDays) },
  }));
  const papers = SAMPLE_PAPERS.map(({ remainingDays, ...fields }, index) => ({
    id: `paper-${index + 1}`,
    fields: { ...fields, expiresOn: addDays(today, remainingDays) },
  }));
  await saveRecords(store, 'expenses', expenses);
  await saveRecords(store, 'papers', papers);
}
