import { addDays, getLocalDate } from '@domain/time/localDates';
import { addDefaultChecklists, setItemsChecked } from '@/checklists/checklistActions';
import type { AppStore } from '@/store/appStore';
import { saveRecord, saveRecords, updateRecord } from '@/store/records';

const CHECKED_ITEM_IDS = ['safety-lifeJackets', 'safety-throwable', 'safety-soundSignal'];

const DAYS_UNTIL_EXPIRY = {
  'safety-distressSignals': 19,
  'safety-extinguisher': 1400,
  'safety-registration': 210,
  'safety-fishingLicense': -6,
};

const TRAILERING_ITEMS = [
  'Coupler locked, chains crossed',
  'Trailer lights working',
  'Tire pressure and hubs checked',
  'Transom straps and winch tight',
  'Engine trimmed up, antenna down',
];

export async function seedRecords(store: AppStore): Promise<void> {
  const { clock } = store.services;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  await addDefaultChecklists(store);
  await setItemsChecked(store, CHECKED_ITEM_IDS, true);
  for (const [id, dayCount] of Object.entries(DAYS_UNTIL_EXPIRY)) {
    await updateRecord(store, 'checklistItems', id, { expiresOn: addDays(today, dayCount) });
  }

  const checklistId = 'trailering';
  await saveRecord(store, 'checklists', checklistId, { kind: 'custom', title: 'Trailering' });
  const items = TRAILERING_ITEMS.map((text, order) => ({
    id: `${checklistId}-${order}`,
    fields: { checklistId, text, order, checked: false },
  }));
  await saveRecords(store, 'checklistItems', items);
}
