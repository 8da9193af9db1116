import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildCatchFields, buildSpotFields } from '@tests/support/recordFields';
import {
  findMap,
  pressButton,
  pressDialogButton,
  renderApp,
  restartApp,
} from '@tests/support/renderApp';
import { saveHomeRegion } from '@/account/homeRegion';
import { RemoteError } from '@/services/RemoteError';
import { getRecord, getRecords, saveRecord, updateRecord } from '@/store/records';

const SPOT_POSITION = { lat: 27.62, lon: -82.8 };
const OTHER_POSITION = { lat: 27.6, lon: -82.78 };
const SPOT_URL = '/conditions?lat=27.62&lon=-82.8&spotId=spot-1';

let device;

beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
  await saveHomeRegion(device.store, SPOT_POSITION);
  const fields = buildSpotFields({ name: 'Rock Pile', note: '22 ft', ...SPOT_POSITION });
  await saveRecord(device.store, 'spots', 'spot-1', fields);
});

async function tapMap(position) {
  const map = await findMap();
  await act(async () => fireEvent(map, 'press', position));
}

async function selectTideStation(name) {
  await pressButton(/^Tide station/);
  fireEvent.press(await screen.findByText(name));
  await screen.findByLabelText(new RegExp(`^Tide station, ${name}`));
}

function queryPin() {
  return screen.queryByLabelText('Selected position', { includeHiddenElements: true });
}

describe('the map hint', () => {
  const HINT = 'Tap the water for conditions';

  test('is shown to a new user', async () => {
    await renderApp(device);
    expect(await screen.findByText(HINT)).toBeOnTheScreen();
  });

  test.each([
    ['a tap on the map', () => tapMap(OTHER_POSITION)],
    ['its dismissal', () => pressButton('Dismiss tip')],
  ])('does not return after %s', async (_, performAction) => {
    await renderApp(device);
    await performAction();
    await waitFor(() => expect(screen.queryByText(HINT)).not.toBeOnTheScreen());

    await restartApp(device);

    await screen.findByRole('button', { name: 'Menu' });
    expect(screen.queryByText(HINT)).toBeNull();
  });
});

test('an expired sign-in can be renewed from the map', async () => {
  const { network, remoteRecords } = device.services;
  network.setState('online');
  for (const methodName of Object.keys(remoteRecords)) {
    jest
      .spyOn(remoteRecords, methodName)
      .mockRejectedValue(new RemoteError('unauthenticated', 'Token revoked'));
  }
  await renderApp(device);

  await pressButton(/Sign-in expired/);

  expect(await screen.findByRole('button', { name: 'Sign In Again' })).toBeOnTheScreen();
});

describe('a spot with a catch at its position', () => {
  beforeEach(async () => {
    await saveRecord(device.store, 'catches', 'catch-1', buildCatchFields(SPOT_POSITION));
    await renderApp(device);
    await pressButton('Rock Pile and Redfish');
  });

  test('can be opened', async () => {
    fireEvent.press(await screen.findByText('Rock Pile'));
    expect(await screen.findByRole('heading', { name: 'Rock Pile' })).toBeOnTheScreen();
  });

  test('does not hide the catch', async () => {
    fireEvent.press(await screen.findByText('Redfish'));
    expect(await screen.findByRole('button', { name: 'Delete Catch' })).toBeOnTheScreen();
  });
});

describe('the selection pin', () => {
  test('moves to a second tap', async () => {
    await renderApp(device);
    await tapMap(SPOT_POSITION);
    await tapMap(OTHER_POSITION);

    await waitFor(() => expect(queryPin().props.position).toEqual(OTHER_POSITION));
  });

  test('is removed with its sheet', async () => {
    await renderApp(device);
    await tapMap(OTHER_POSITION);
    await waitFor(() => expect(queryPin()).not.toBeNull());

    await pressButton('Close');

    await waitFor(() => expect(queryPin()).not.toBeOnTheScreen());
  });

  test('follows a spot that is moved', async () => {
    await renderApp(device);
    await pressButton('Rock Pile');

    await act(() => updateRecord(device.store, 'spots', 'spot-1', OTHER_POSITION));

    await waitFor(() => expect(queryPin().props.position).toEqual(OTHER_POSITION));
  });
});

describe('Spot Detail', () => {
  test('shows the note of a spot', async () => {
    await renderApp(device, SPOT_URL);
    expect(await screen.findByText('22 ft')).toBeOnTheScreen();
  });

  test('deletes a spot after a confirmation', async () => {
    await renderApp(device, SPOT_URL);
    await pressButton('Delete spot');
    await pressDialogButton('Delete');

    await screen.findByRole('button', { name: 'Zoom in' });
    expect(getRecord(device.store, 'spots', 'spot-1')).toBeUndefined();
  });

  test('keeps the tide station of a spot after a restart', async () => {
    await renderApp(device, SPOT_URL);
    await selectTideStation('Tierra Verde');

    await restartApp(device, SPOT_URL);

    expect(await screen.findByLabelText(/^Tide station, Tierra Verde/)).toBeOnTheScreen();
  });

  test('does not apply the tide station of one point to the next', async () => {
    await renderApp(device);
    await tapMap(SPOT_POSITION);
    await selectTideStation('Tierra Verde');

    await tapMap(OTHER_POSITION);

    expect(await screen.findByLabelText(/^Tide station, Anna Maria Key/)).toBeOnTheScreen();
  });

  test('"Best times" is not limited to today when no time was selected', async () => {
    device.services.network.setState('online');
    await renderApp(device, SPOT_URL);
    await pressButton('Best times');

    expect(await screen.findByText('Best windows this week')).toBeOnTheScreen();
  });

  test('"Log catch here" saves a catch at the spot', async () => {
    await renderApp(device, SPOT_URL);
    await pressButton('Log catch here');
    await pressButton('Redfish');
    await pressButton('Save');

    await waitFor(() =>
      expect(getRecords(device.store, 'catches')).toMatchObject([
        { spotId: 'spot-1', ...SPOT_POSITION },
      ]),
    );
  });

  test('"Plan trip" saves a plan for the spot', async () => {
    await renderApp(device, SPOT_URL);
    await pressButton('Plan trip');
    await pressButton('Save');

    await waitFor(() =>
      expect(getRecords(device.store, 'plans')).toMatchObject([{ spotId: 'spot-1' }]),
    );
  });
});
