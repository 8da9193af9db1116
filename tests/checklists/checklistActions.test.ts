import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import {
  addDefaultChecklists,
  addItem,
  createChecklist,
  resetChecklist,
  setItemsChecked,
} from '@/checklists/checklistActions';
import { listSortedItems } from '@/checklists/checklistContents';
import { TEMPLATES } from '@/checklists/templates';
import { deleteRecord, getRecord, getRecords, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

const FLARES_ID = 'safety-distressSignals';

let device;
let store;

function listTexts(checklistId) {
  return listSortedItems(getRecords(store, 'checklistItems'), checklistId).map(({ text }) => text);
}

/** The second phone adds the templates before it has pulled anything. */
async function synchronizeSecondPhone() {
  await syncNow(store);
  const secondStore = (await addMemoryDevice(device)).store;
  await addDefaultChecklists(secondStore);
  await syncNow(secondStore);
  await syncNow(store);
  return [store, secondStore];
}

beforeEach(async () => {
  device = await signUpInMemory();
  store = device.store;
  await addDefaultChecklists(store);
});

test('a second phone does not duplicate the templates', async () => {
  for (const phoneStore of await synchronizeSecondPhone()) {
    expect(getRecords(phoneStore, 'checklists')).toHaveLength(2);
    expect(getRecords(phoneStore, 'checklistItems')).toHaveLength(38);
  }
});

test('a second phone does not overwrite an edited item', async () => {
  await updateRecord(store, 'checklistItems', FLARES_ID, { expiresOn: '2028-05-01' });

  for (const phoneStore of await synchronizeSecondPhone()) {
    expect(getRecord(phoneStore, 'checklistItems', FLARES_ID).expiresOn).toBe('2028-05-01');
  }
});

test.each([
  ['checklistItems', FLARES_ID],
  ['checklists', 'safety'],
])('neither phone restores the deleted record %s/%s', async (collection, id) => {
  await deleteRecord(store, collection, id);
  await addDefaultChecklists(store);

  for (const phoneStore of await synchronizeSecondPhone()) {
    expect(getRecord(phoneStore, collection, id)).toBeUndefined();
  }
});

test('a new checklist gets the items of its template, not of the edited list', async () => {
  await deleteRecord(store, 'checklistItems', FLARES_ID);

  const id = await createChecklist(store, { kind: 'safety', title: 'Skiff Safety' });

  expect(listTexts(id)).toEqual(Object.values(TEMPLATES.safety.items));
});

test('added items are trimmed and keep the sequence in which they were typed', async () => {
  const id = await createChecklist(store, { kind: 'custom', title: 'Offshore' });

  await addItem(store, id, ' Ditch bag ');
  await addItem(store, id, 'Bait');

  expect(listTexts(id)).toEqual(['Ditch bag', 'Bait']);
});

test('a reset keeps expiry dates', async () => {
  await updateRecord(store, 'checklistItems', FLARES_ID, {
    checked: true,
    expiresOn: '2028-05-01',
  });

  await resetChecklist(store, 'safety');

  expect(getRecord(store, 'checklistItems', FLARES_ID)).toMatchObject({
    checked: false,
    expiresOn: '2028-05-01',
  });
});

test('a reset leaves other checklists checked', async () => {
  await setItemsChecked(store, [FLARES_ID], true);

  await resetChecklist(store, 'sandbar');

  expect(getRecord(store, 'checklistItems', FLARES_ID).checked).toBe(true);
});
