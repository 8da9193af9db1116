import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { formatCoordinates } from '@domain/text/coordinateText';
import { buildSpotFields } from '@tests/support/recordFields';
import { findMap, pressButton, renderApp } from '@tests/support/renderApp';
import { saveRecord } from '@/store/records';

const POSITION = { lat: 27.5, lon: -83 };
const COORDINATES = formatCoordinates(POSITION);

const findHeading = (name) => screen.findByRole('heading', { name });
const findMenuButton = () => screen.findByRole('button', { name: 'Menu' });

let device;
beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
});
afterEach(() => jest.restoreAllMocks());

describe('a link', () => {
  test('opens its sheet above the map', async () => {
    await renderApp(device, '/spots');
    await findHeading('Saved Spots');
    act(() => router.back());
    expect(await findMenuButton()).toBeOnTheScreen();
  });

  test.each(['/unknown', '/conditions?lat=91&lon=-83'])('to %s is explained', async (url) => {
    await renderApp(device, url);
    expect(await screen.findByText('This link doesn’t work')).toBeOnTheScreen();
  });

  test.each(['/spots', '/unknown'])('to %s opens sign-in on a signed-out phone', async (url) => {
    await renderApp(createMemoryDevice(), url);
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('a press on the map', () => {
  test.each(['/conditions?lat=28&lon=-84', '/pin?lat=28&lon=-84', '/menu'])(
    'under %s leaves one sheet open',
    async (url) => {
      await renderApp(device, url);
      fireEvent(await findMap(), 'press', POSITION);
      await screen.findAllByText(COORDINATES);
      await pressButton('Close');
      expect(await findMenuButton()).toBeOnTheScreen();
    },
  );

  test('replaces the open spot with the pressed position', async () => {
    await saveRecord(device.store, 'spots', 'spot-1', buildSpotFields({ name: 'Ledge' }));
    await renderApp(device, '/conditions?lat=28&lon=-84&spotId=spot-1');
    await findHeading('Ledge');
    fireEvent(await findMap(), 'press', POSITION);
    await screen.findAllByText(COORDINATES);
    expect(screen.queryByRole('heading', { name: 'Ledge' })).toBeNull();
  });
});

test('an open sheet removes the map control that opens a modal', async () => {
  await renderApp(device);
  await screen.findByLabelText('Start Trip');
  await pressButton('Menu');
  await screen.findByRole('button', { name: 'Close' });
  expect(screen.queryByLabelText('Start Trip', { includeHiddenElements: true })).toBeNull();
});

describe('a render error', () => {
  let renderMap;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    renderMap = jest.spyOn(device.services.map, 'MapView').mockImplementation(() => {
      throw new Error('MapView failed');
    });
    return renderApp(device);
  });

  test('shows the recovery screen', async () => {
    expect(await findHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('is cleared by Try Again', async () => {
    await findHeading('Something went wrong');
    renderMap.mockRestore();
    await pressButton('Try Again');
    expect(await findMenuButton()).toBeOnTheScreen();
  });
});
