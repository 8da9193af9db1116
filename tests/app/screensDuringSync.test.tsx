import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import {
  buildBoatFields,
  buildCatchFields,
  buildChecklistFields,
  buildChecklistItemFields,
  buildPlanFields,
  buildRunFields,
  buildServiceItemFields,
  buildServiceRecordFields,
  buildSpotFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { fillField, pressButton, renderApp } from '@tests/support/renderApp';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

const RECORDS = {
  spots: { id: 'spot-1', fields: buildSpotFields() },
  catches: { id: 'catch-1', fields: buildCatchFields() },
  plans: { id: 'plan-1', fields: buildPlanFields() },
  runs: { id: 'run-1', fields: buildRunFields() },
  boats: { id: 'boat-1', fields: buildBoatFields() },
  trips: { id: 'trip-1', fields: buildTripFields({ endAt: Date.UTC(2026, 5, 15, 18) }) },
  serviceItems: { id: 'service-item-1', fields: buildServiceItemFields({ intervalDays: 365 }) },
  serviceRecords: { id: 'service-record-1', fields: buildServiceRecordFields() },
  checklists: { id: 'checklist-1', fields: buildChecklistFields() },
  checklistItems: { id: 'checklist-item-1', fields: buildChecklistItemFields() },
};

let device;

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: Date.UTC(2026, 5, 18) });
  device.services.network.setState('offline');
  for (const [collection, { id, fields }] of Object.entries(RECORDS)) {
    await saveRecord(device.store, collection, id, fields);
  }
});

/** The screens receive the same change as from a tombstone that sync pulled. */
function deleteOutsideEditor(collection) {
  return act(() => deleteRecord(device.store, collection, RECORDS[collection].id));
}

test.each([
  ['spots', '/spots/edit', 'Name', 'name'],
  ['catches', '/catches/edit', 'Notes', 'notes'],
  ['plans', '/plans/edit', 'Bait', 'bait'],
  ['runs', '/runs/edit', 'Dock name', 'dockName'],
  ['boats', '/boats/edit', 'Name', 'name'],
  ['trips', '/trips/edit', 'Notes', 'notes'],
  ['serviceItems', '/service/edit', 'Task', 'task'],
  ['serviceRecords', '/service/log', 'Note', 'note'],
  ['checklists', '/checklists/edit', 'Title', 'title'],
  ['checklistItems', '/checklists/item', 'Item', 'text'],
])(
  'the editor of %s saves its input after the record is deleted',
  async (collection, path, label, fieldName) => {
    const { id } = RECORDS[collection];
    await renderApp(device, `${path}?id=${id}`);
    await fillField(label, 'Typed text');

    await deleteOutsideEditor(collection);
    await screen.findByText(/was deleted on another phone. Saving adds it again.$/);
    await pressButton('Save');

    await waitFor(() => expect(screen.queryByLabelText(label)).not.toBeOnTheScreen());
    expect(getRecord(device.store, collection, id)).toMatchObject({ [fieldName]: 'Typed text' });
  },
);

test.each([
  ['/trips/edit?id=trip-1', 'boats', 'Notes', 'boat'],
  ['/trips/edit?boatId=boat-1', 'boats', 'Notes', 'boat'],
  ['/service/starter?boatId=boat-1', 'boats', 'Engine hours', 'boat'],
  ['/service/log?itemId=service-item-1', 'serviceItems', 'Note', 'service task'],
  ['/checklists/item?id=checklist-item-1', 'checklists', 'Item', 'checklist'],
])(
  '%s keeps its input and refuses to save after its parent in %s is deleted',
  async (url, parentCollection, label, parentName) => {
    await renderApp(device, url);
    await fillField(label, '42');

    await deleteOutsideEditor(parentCollection);
    await pressButton('Save');

    await screen.findByText(`The ${parentName} this belongs to was deleted`, { exact: false });
    expect(screen.getByLabelText(label)).toHaveDisplayValue('42');
  },
);

test('a checklist keeps its new item and refuses to add it after the checklist is deleted', async () => {
  await renderApp(device, '/checklists/detail?id=checklist-1');
  await fillField('New item', 'Ice');

  await deleteOutsideEditor('checklists');
  await pressButton('Add');

  await screen.findByText('The checklist this belongs to was deleted', { exact: false });
  expect(screen.getByLabelText('New item')).toHaveDisplayValue('Ice');
});

/** Resolves once the server has the edit. */
async function editOnSecondPhone(collection, id, patch) {
  const secondPhone = await addMemoryDevice(device);
  await syncNow(secondPhone.store);
  await updateRecord(secondPhone.store, collection, id, patch);
  await syncNow(secondPhone.store);
}

describe('with a second phone', () => {
  beforeEach(async () => {
    device.services.network.setState('online');
    await syncNow(device.store);
  });

  test.each([
    ['spots', '/spots/edit', 'Name', { name: '12' }, { note: 'Synced' }],
    ['catches', '/catches/edit', 'Notes', { notes: '12' }, { weightLb: 8, photoIds: ['synced'] }],
    ['plans', '/plans/edit', 'Bait', { bait: '12' }, { outcome: 'success' }],
    [
      'runs',
      '/runs/edit',
      'Fuel for fishing',
      { fishingFuelGal: 12 },
      { waypoints: [{ lat: 27.6, lon: -83 }] },
    ],
    ['boats', '/boats/edit', 'Name', { name: '12' }, { engineHours: 250, registration: 'FL 1' }],
    ['trips', '/trips/edit', 'Notes', { notes: '12' }, { distanceNm: 40 }],
    ['serviceItems', '/service/edit', 'Task', { task: '12' }, { intervalDays: 180 }],
    ['serviceRecords', '/service/log', 'Note', { note: '12' }, { cost: 90 }],
    ['checklists', '/checklists/edit', 'Title', { title: '12' }, { kind: 'safety' }],
    ['checklistItems', '/checklists/item', 'Item', { text: '12' }, { expiresOn: '2027-08-31' }],
    ['profiles', '/best-times/limits', 'Wind', { maxWindKt: 12 }, { maxGustKt: 28 }],
  ])(
    'the editor of %s keeps a change that arrives while it is open',
    async (collection, path, label, typedPatch, syncedPatch) => {
      const id = RECORDS[collection]?.id ?? 'profile';
      await renderApp(device, `${path}?id=${id}`);
      await fillField(label, '12');

      await editOnSecondPhone(collection, id, syncedPatch);
      await act(() => syncNow(device.store));
      await pressButton('Save');

      await waitFor(() =>
        expect(getRecord(device.store, collection, id)).toMatchObject(typedPatch),
      );
      expect(getRecord(device.store, collection, id)).toMatchObject(syncedPatch);
    },
  );

  describe('an open editor', () => {
    const getPlan = () => getRecord(device.store, 'plans', 'plan-1');

    async function receiveEdit(patch) {
      await editOnSecondPhone('plans', 'plan-1', patch);
      await act(() => syncNow(device.store));
    }

    beforeEach(async () => {
      await receiveEdit({ bait: 'Shrimp' });
      await renderApp(device, '/plans/edit?id=plan-1');
    });

    test('shows a change in a field that the user has not edited', async () => {
      await receiveEdit({ bait: 'Pinfish' });
      expect(screen.getByLabelText('Bait')).toHaveDisplayValue('Pinfish');
    });

    test('keeps typed text when a change of that field arrives', async () => {
      await fillField('Bait', 'Crab');
      await receiveEdit({ bait: 'Pinfish' });
      expect(screen.getByLabelText('Bait')).toHaveDisplayValue('Crab');
    });

    test('saves the previous value when it is typed over a change', async () => {
      await receiveEdit({ bait: 'Pinfish' });
      await receiveEdit({ technique: 'Drifting' });
      await fillField('Bait', 'Shrimp');
      await pressButton('Save');
      await waitFor(() => expect(getPlan().bait).toBe('Shrimp'));
    });

    test('closes without a question if its only change arrived by sync', async () => {
      await receiveEdit({ bait: 'Pinfish' });
      await pressButton('Cancel');
      await waitFor(() => expect(screen.queryByLabelText('Bait')).not.toBeOnTheScreen());
    });
  });

  test('opening an editor checks for changes', async () => {
    await renderApp(device, '/spots');
    await act(() => syncNow(device.store));
    await editOnSecondPhone('spots', 'spot-1', { note: 'Synced' });

    act(() => router.push('/spots/edit?id=spot-1'));

    await waitFor(() => expect(getRecord(device.store, 'spots', 'spot-1').note).toBe('Synced'));
  });
});

describe('on a new phone', () => {
  test.each(['/catches', '/boats', '/spots', '/plans'])(
    '%s says that it is getting the records',
    async (url) => {
      const newPhone = await addMemoryDevice(device);
      newPhone.services.network.setState('hanging');
      await renderApp(newPhone, url);
      expect(await screen.findByText('Getting your records')).toBeOnTheScreen();
    },
  );

  test('an offline list claims to be empty only after its first sync', async () => {
    const newPhone = await addMemoryDevice(device);
    newPhone.services.network.setState('offline');
    await renderApp(newPhone, '/catches');
    await screen.findByText('Waiting to get your records');

    act(() => newPhone.services.network.setState('online'));

    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });
});
