import { act, fireEvent, screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildBoatFields, buildServiceItemFields } from '@tests/support/recordFields';
import {
  fillField,
  findMap,
  pressButton,
  pressDialogButton,
  renderApp,
} from '@tests/support/renderApp';
import { logService } from '@/maintenance/serviceActions';
import { STARTER_TASKS } from '@/maintenance/starterSchedule';
import { getRecords, saveRecord, updateRecord } from '@/store/records';

let device;

function saveItem(fields = { lastDoneHours: 100 }) {
  return saveRecord(
    device.store,
    'serviceItems',
    'oil',
    buildServiceItemFields({ intervalHours: 100, ...fields }),
  );
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: Date.parse('2026-06-15T22:00:00-04:00') });
  device.services.network.setState('offline');
  await saveRecord(device.store, 'boats', 'boat-1', buildBoatFields({ engineHours: 230 }));
});

test('the starter schedule adds the chosen tasks with their last service', async () => {
  await renderApp(device, '/service');
  await pressButton('Use Outboard Starter Schedule');
  fireEvent(await screen.findByRole('switch', { name: 'Spark plugs' }), 'valueChange', false);
  await pressButton('Just Done');
  await pressButton('Save');

  expect(await screen.findAllByText('Due at 330 h or Jun 15, 2027')).not.toHaveLength(0);
  const tasks = getRecords(device.store, 'serviceItems').map(({ task }) => task);
  expect(tasks.sort()).toEqual(STARTER_TASKS.filter((task) => task !== 'Spark plugs').sort());
});

test('an item with no last service has a status once that is added', async () => {
  await saveItem({});
  await renderApp(device, '/service/item?id=oil');
  expect(await screen.findByText('Last service unknown')).toBeOnTheScreen();

  await pressButton('Add Last Service');
  await fillField('Engine hours', '135');
  await pressButton('Save');
  expect(await screen.findByText('Due soon')).toBeOnTheScreen();
});

describe('an overdue item', () => {
  beforeEach(() => saveItem());

  test('Log Service defaults to today and the boat’s hours', async () => {
    await renderApp(device, '/service');
    await pressButton('Log service for Oil change');
    await pressButton('Save');

    expect(await screen.findByText('Due at 330 h')).toBeOnTheScreen();
    expect(getRecords(device.store, 'serviceRecords')).toMatchObject([
      { doneAt: '2026-06-15', hours: 230 },
    ]);
  });

  test('Log Service also logs the other tasks that were done', async () => {
    const fields = buildServiceItemFields({ task: 'Gear oil', intervalHours: 100 });
    await saveRecord(device.store, 'serviceItems', 'gear-oil', fields);
    await renderApp(device, '/service');
    await pressButton('Log service for Oil change');
    fireEvent(await screen.findByRole('switch', { name: 'Gear oil' }), 'valueChange', true);
    await pressButton('Save');

    expect(await screen.findAllByText('Due at 330 h')).toHaveLength(2);
  });

  test('Log Service requires the hours', async () => {
    await renderApp(device, '/service/log?itemId=oil');
    await fillField('Engine hours', '');
    await pressButton('Save');
    expect(await screen.findByText('Engine hours is required')).toBeOnTheScreen();
  });

  test('Log Service names the range of the hours', async () => {
    await renderApp(device, '/service/log?itemId=oil');
    await fillField('Engine hours', '-1');
    await pressButton('Save');
    expect(
      await screen.findByText('Engine hours must be between 0 and 100,000 h'),
    ).toBeOnTheScreen();
  });

  test('deleting it returns to the list', async () => {
    await renderApp(device, '/service');
    await pressButton(/^Oil change/);
    await pressButton('Edit task');
    await pressButton('Delete Task');
    await pressDialogButton('Delete');
    expect(await screen.findByText('No service tasks yet')).toBeOnTheScreen();
  });

  test('tapping its notification opens it', async () => {
    await renderApp(device);
    await findMap();
    await act(async () => device.services.notifications.tapNotification('/service/item?id=oil'));
    expect(await screen.findByRole('heading', { name: 'Oil change' })).toBeOnTheScreen();
  });

  test('a phone that was never asked offers to allow notifications', async () => {
    device.services.notifications.setPermission('undetermined');
    await renderApp(device, '/service');
    await pressButton('Allow Notifications');
    expect(await act(device.services.notifications.getPermission)).toBe('granted');
  });
});

describe('an item with a history', () => {
  beforeEach(async () => {
    await saveItem();
    await logService(device.store, 'oil', { doneAt: '2026-02-01', hours: 120, cost: 80 });
    await logService(device.store, 'oil', { doneAt: '2026-06-01', hours: 220, cost: 92.5 });
  });

  test('editing the latest entry corrects the next service', async () => {
    await renderApp(device, '/service/item?id=oil');
    await pressButton(/^Jun 1, 2026/);
    await fillField('Engine hours', '210');
    await pressButton('Save');
    expect(await screen.findByText('310 h')).toBeOnTheScreen();
  });

  test('deleting the latest entry counts from the previous one', async () => {
    await renderApp(device, '/service/item?id=oil');
    await pressButton(/^Jun 1, 2026/);
    await pressButton('Delete Entry');
    await pressDialogButton('Delete');
    expect(await screen.findAllByText('10 h over')).not.toHaveLength(0);
  });
});

test('deleting the boat from a task’s page leaves no missing screen', async () => {
  await saveItem({ lastDoneHours: 250 });
  await renderApp(device, '/service/item?id=oil');
  await pressButton('Update Engine Hours');
  await pressButton('Delete Boat');
  await pressDialogButton('Delete');

  await screen.findByText('No boats yet');
  expect(screen.queryByText('Not Found', { includeHiddenElements: true })).toBeNull();
});

describe('on a boat with two engines', () => {
  const deselectEngine = async (name) =>
    fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false);

  beforeEach(() => updateRecord(device.store, 'boats', 'boat-1', { engineCount: 2 }));

  test('a new task has a status for each engine', async () => {
    await renderApp(device, '/service');
    await pressButton('Add Task');
    await fillField('Task', 'Oil change');
    await fillField('Hours between', '100');
    await fillField('Port hours', '126');
    await fillField('Starboard hours', '145');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Oil change/ })).toHaveTextContent(
      /Port: Overdue4 h over.*Starboard: OK15 h left/,
    );
  });

  test('a trailer task belongs to no engine', async () => {
    await renderApp(device, '/service');
    await pressButton('Add Task');
    await fillField('Task', 'Trailer bearings');
    await pressButton('Select None');
    await pressButton('1 year');
    await pressButton('Just Done');
    await pressButton('Save');

    expect(await screen.findByText('OK')).toBeOnTheScreen();
  });

  test('Log Service covers both engines with one entry', async () => {
    await saveItem();
    await renderApp(device, '/service');
    await pressButton('Log service for Oil change');
    await pressButton('Save');

    expect(await screen.findAllByText('100 h left')).toHaveLength(2);
    expect(getRecords(device.store, 'serviceRecords')).toHaveLength(1);
  });

  test('the total cost counts an entry for both engines once', async () => {
    await saveItem();
    await logService(device.store, 'oil', { doneAt: '2026-06-01', hours: 220, cost: 450 });
    await renderApp(device, '/service');

    expect(await screen.findByLabelText(/^Total cost/)).toHaveTextContent(/\$450\.00/);
  });

  test('Log Service can leave an engine out', async () => {
    await saveItem();
    await renderApp(device, '/service');
    await pressButton('Log service for Oil change');
    await deselectEngine('Starboard');
    await pressButton('Save');

    expect(await screen.findByText('Port: OK')).toBeOnTheScreen();
    expect(screen.getByText('Starboard: Overdue')).toBeOnTheScreen();
  });

  test('an engine can be removed from an entry that has one reading for both', async () => {
    await saveItem();
    await logService(device.store, 'oil', { doneAt: '2026-06-01', hours: 220 });
    await renderApp(device, '/service/item?id=oil');
    await pressButton(/^Jun 1, 2026/);
    await deselectEngine('Starboard');
    await pressButton('Save');

    expect(await screen.findByText('Starboard: Overdue')).toBeOnTheScreen();
    expect(screen.getByText('Port: OK')).toBeOnTheScreen();
  });
});
