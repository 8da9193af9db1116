import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { buildSpotFields } from '@tests/support/recordFields';
import {
  findMap,
  pressButton,
  pressDialogButton,
  renderApp,
  restartApp,
} from '@tests/support/renderApp';
import { saveBoat } from '@tests/trips/tripSupport';
import { getRecords, saveRecord, updateRecord } from '@/store/records';
import { getWrecks } from '@/wrecks/wrecks';

const mockWakeLockTags = new Set();
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag) => mockWakeLockTags.add(tag),
  deactivate: async (tag) => mockWakeLockTags.delete(tag),
}));

// 8 am off Tampa Bay, where the variation is 6° west.
const NOW_MS = Date.parse('2026-06-15T12:00Z');
const POSITION = { lat: 27.6, lon: -82.9 };
const RUNNING_WEST = { ...POSITION, speedKt: 20, courseDeg: 270 };
const SPOT_POSITION = { lat: 27.6, lon: -83.1 };
const SPOT_URL = '/conditions?lat=27.6&lon=-83.1&spotId=spot-1';

let device;

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: NOW_MS });
  device.services.network.setState('offline');
  device.services.location.setPosition(RUNNING_WEST);
});

const reportFix = (fix) => act(async () => device.services.location.setPosition(fix));

function simulateGpsOutage(durationMs) {
  const { location, clock, lifecycle } = device.services;
  location.setPosition(null);
  clock.advanceTime(durationMs);
  return act(async () => lifecycle.enterForeground());
}

async function followBoat() {
  await renderApp(device);
  await pressButton('My position');
  await screen.findByLabelText('Speed, 20.0 kt');
}

async function goToSpot() {
  const fields = buildSpotFields({ name: 'Rock Pile', ...SPOT_POSITION });
  await saveRecord(device.store, 'spots', 'spot-1', fields);
  await renderApp(device, SPOT_URL);
  await pressButton('Go To');
  await screen.findByLabelText('Range, 10.7 nm');
}

describe('while the map follows the boat', () => {
  beforeEach(followBoat);

  test('the instruments show the magnetic course and the position', () => {
    expect(screen.getByLabelText('Course, 276° M')).toBeOnTheScreen();
    expect(screen.getByText('27° 36.000′ N, 82° 54.000′ W')).toBeOnTheScreen();
  });

  test('the boat points along its true course', () => {
    expect(screen.getByLabelText('Your boat')).toHaveProp('rotationDeg', 270);
  });

  test('the camera keeps up with the boat', async () => {
    await reportFix({ ...RUNNING_WEST, lon: -83.2 });

    expect((await findMap()).props.region.lon).toBe(-83.2);
  });

  test('the camera still follows after a look at Spot Detail', async () => {
    fireEvent(await findMap(), 'press', { lat: 27.4, lon: -82.9 });
    await pressButton('Close');
    await screen.findByLabelText('Stop following');
    await reportFix({ ...RUNNING_WEST, lon: -83.2 });

    expect((await findMap()).props.region.lon).toBe(-83.2);
  });

  test('the screen stays awake until a pan ends following', async () => {
    const map = await findMap();
    expect(mockWakeLockTags.size).toBe(1);
    await act(async () => fireEvent(map, 'pan', { ...map.props.region, lon: -84 }));

    await waitFor(() => expect(mockWakeLockTags.size).toBe(0));
  });

  test('a stale fix shows its age and no speed', async () => {
    await simulateGpsOutage(3 * MINUTE_MS);

    expect(await screen.findByText('No GPS · last fix 3 min ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed, not available')).toBeOnTheScreen();
  });

  test('a fix from a cell tower shows its error and no speed', async () => {
    await reportFix({ ...POSITION, speedKt: 0, accuracyM: 926 });

    expect(await screen.findByText('Weak GPS · within 0.50 nm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed, not available')).toBeOnTheScreen();
  });

  test('two taps on Mark save one spot', async () => {
    await pressButton('Mark');
    await screen.findByText('Position marked');
    const markButton = await screen.findByRole('button', { name: 'Mark', disabled: false });
    await act(async () => fireEvent.press(markButton));

    expect(getRecords(device.store, 'spots')).toMatchObject([
      { name: 'Mark, Jun 15, 8:00 am', ...POSITION },
    ]);
  });

  test('a second Mark at one position offers no Undo of the first', async () => {
    await pressButton('Mark');
    await screen.findByText('Position marked');
    await pressButton('Mark');

    await screen.findByText('Already marked here');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('Mark does not save a stale position', async () => {
    await simulateGpsOutage(MINUTE_MS);
    await pressButton('Mark');

    expect(await screen.findByText('No GPS position')).toBeOnTheScreen();
    expect(getRecords(device.store, 'spots')).toEqual([]);
  });

  test('a drift past a mark shows its speed and where to start the next', async () => {
    const { clock, location } = device.services;
    await reportFix({ ...POSITION, speedKt: 1, courseDeg: 90 });
    await pressButton('Mark');
    await screen.findByText('Position marked');
    for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
      clock.advanceTime(45 * SECOND_MS);
      await act(async () => location.advancePosition(45 * SECOND_MS));
    }

    expect(screen.getByLabelText('Drift, 1.0 kt 096°M')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Start, 6[01]\d ft 276°M$/)).toBeOnTheScreen();
  });
});

describe('Go To a spot', () => {
  beforeEach(goToSpot);

  test('shows the magnetic bearing and the arrival time', () => {
    expect(screen.getByLabelText('Bearing, 276° M')).toBeOnTheScreen();
    expect(screen.getByLabelText('Arrival, 8:31 am')).toBeOnTheScreen();
  });

  test('draws a line from the boat', () => {
    const lines = screen.getAllByTestId('map-polyline').map(({ props }) => props.points);

    expect(lines).toContainEqual([POSITION, SPOT_POSITION].map(expect.objectContaining));
  });

  test('warns once the line crosses land', async () => {
    expect(screen.queryByText('This line crosses land')).toBeNull();
    // In Tampa Bay, east of St. Petersburg.
    await reportFix({ ...RUNNING_WEST, lat: 27.8, lon: -82.55 });

    expect(await screen.findByText('This line crosses land')).toBeOnTheScreen();
  });

  test('keeps its view when a trip starts', async () => {
    const { region } = (await findMap()).props;
    await act(() => saveBoat(device));
    await pressButton('Start Trip');
    await screen.findByRole('button', { name: 'End Trip' });

    expect((await findMap()).props.region).toBe(region);
  });

  test('follows an edit of the spot', async () => {
    await act(() => updateRecord(device.store, 'spots', 'spot-1', { lat: 27.6, lon: -83 }));

    expect(await screen.findByLabelText('Range, 5.33 nm')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    await restartApp(device);

    expect(await screen.findByLabelText('Range, 10.7 nm')).toBeOnTheScreen();
  });

  test('stays stopped after a restart', async () => {
    await pressButton('Stop Go To');
    await waitFor(() => expect(screen.queryByLabelText(/^Range/)).not.toBeOnTheScreen());
    await restartApp(device);

    expect(await screen.findByRole('button', { name: 'My position' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Range/)).toBeNull();
  });
});

test.each([
  ['pin', () => '/pin?lat=27.6&lon=-83.1'],
  ['wreck', ({ id, lat, lon }) => `/wreck?id=${id}&lat=${lat}&lon=${lon}`],
])('Go To starts from a %s', async (_name, getUrl) => {
  await renderApp(device, getUrl(getWrecks(device.store)[0]));
  await pressButton('Go To');

  expect(await screen.findByLabelText(/^Range, [\d.,]+ nm$/)).toBeOnTheScreen();
});

describe('the emergency card', () => {
  beforeEach(async () => {
    await saveBoat(device, { name: 'Osprey', registration: 'FL 1234 AB' });
    await renderApp(device);
    await pressButton('SOS, emergency');
    await screen.findByText('27° 36.000′ N');
  });

  test('fills the call in with the boat', () => {
    expect(screen.getByText('THIS IS Osprey, Osprey, Osprey, FL 1234 AB')).toBeOnTheScreen();
  });

  test('keeps an old position, with its age', async () => {
    await simulateGpsOutage(20 * MINUTE_MS);

    expect(await screen.findByText(/^Last fix 20 min ago/)).toBeOnTheScreen();
    expect(screen.getByText('82° 54.000′ W')).toBeOnTheScreen();
  });

  test('Man Overboard saves the position as a spot', async () => {
    await pressButton('Man Overboard');

    await waitFor(() => expect(getRecords(device.store, 'spots')).toMatchObject([POSITION]));
  });

  test('Man Overboard leads back to the position, also with a full storage', async () => {
    device.services.storage.setFull(true);
    await pressButton('Man Overboard');
    await screen.findByText('Man overboard · just now');
    await reportFix({ ...RUNNING_WEST, lon: -82.901 });

    expect(await screen.findByLabelText('Range, 324 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bearing, 096° M')).toBeOnTheScreen();
  });

  test('Man Overboard falls back on a position from a minute ago', async () => {
    await simulateGpsOutage(MINUTE_MS);
    await pressButton('Man Overboard');

    expect(await screen.findByText('Marked your last known position')).toBeOnTheScreen();
  });

  test('a second Man Overboard can keep the first position', async () => {
    await pressButton('Man Overboard');
    await screen.findByText('Man overboard · just now');
    await reportFix({ ...RUNNING_WEST, lon: -82.901 });
    await pressButton('SOS, emergency');
    await pressButton('Man Overboard');
    await pressDialogButton('Keep the First');

    expect(await screen.findByLabelText('Range, 324 ft')).toBeOnTheScreen();
  });
});

describe('the Auto theme at 11 pm', () => {
  beforeEach(() => device.services.clock.setTimeMs(Date.parse('2026-06-16T03:00Z')));

  test('is Dusk while the map follows a phone at rest', async () => {
    device.services.location.setPosition({ ...POSITION, speedKt: 0 });
    await renderApp(device);
    await pressButton('My position');
    await screen.findByLabelText('Speed, 0.0 kt');

    expect(await findMap()).toHaveProp('themeMode', 'dusk');
  });

  test('is Night while the map follows a moving boat', async () => {
    await followBoat();
    await reportFix(RUNNING_WEST);

    expect(await findMap()).toHaveProp('themeMode', 'night');
  });

  test('is Night during a trip', async () => {
    await saveBoat(device);
    await renderApp(device);
    await pressButton('Start Trip');
    await screen.findByRole('button', { name: 'End Trip' });

    expect(await findMap()).toHaveProp('themeMode', 'night');
  });
});
