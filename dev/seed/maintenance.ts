import { addDays, getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { saveRecords } from '@/store/records';

// The sample boat has 304 h, so the first item is overdue and the second is due soon.
const SAMPLE_ITEMS = [
  {
    fields: { task: 'Engine oil and filter', intervalHours: 100, intervalDays: 365 },
    history: [
      { ageDays: 610, hours: 21, cost: 168, note: 'Break-in service at the dealer' },
      { ageDays: 430, hours: 103, cost: 84.5 },
      { ageDays: 215, hours: 198, cost: 92.75, note: '6 qt of 10W-30 and a new drain gasket' },
    ],
  },
  {
    fields: { task: 'Lower unit gear oil', intervalHours: 100, intervalDays: 365 },
    history: [
      { ageDays: 430, hours: 103, cost: 31 },
      { ageDays: 190, hours: 211, cost: 34.25, note: 'No water in the old oil' },
    ],
  },
  {
    fields: { task: 'Fuel-water separator', intervalHours: 100, intervalDays: 365 },
    history: [{ ageDays: 80, hours: 262, cost: 38.99 }],
  },
  {
    fields: { task: 'Water pump impeller', intervalHours: 300, intervalDays: 1095 },
    history: [{ ageDays: 190, hours: 211, cost: 285, note: 'Full kit with the housing' }],
  },
  {
    fields: { task: 'Repack trailer bearings', intervalDays: 365 },
    history: [{ ageDays: 250, cost: 46 }],
  },
];

export async function seedRecords(store: AppStore): Promise<void> {
  const { clock } = store.services;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const items = SAMPLE_ITEMS.map(({ fields, history }, index) => ({
    id: `service-item-${index + 1}`,
    fields: { ...fields, boatId: 'boat-1' },
    history,
  }));
  const records = items.flatMap(({ id, history }) =>
    history.map(({ ageDays, ...fields }, index) => ({
      id: `${id}-record-${index + 1}`,
      fields: { ...fields, serviceItemId: id, doneAt: addDays(today, -ageDays) },
    })),
  );
  await saveRecords(store, 'serviceItems', items);
  await saveRecords(store, 'serviceRecords', records);
}
