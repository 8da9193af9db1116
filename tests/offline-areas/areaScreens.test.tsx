import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@domain/durations';
import {
  fillField,
  findMap,
  pressButton,
  pressDialogButton,
  renderApp,
} from '@tests/support/renderApp';
import { createRegion } from '@/map/regions';
import { createArea } from '@/offline-areas/areaActions';
import { createDownloadDevice, HUDSON_CANYON } from './areaDevice';

const AREA_NAME = 'Near Jersey Shore';

let device;

async function frameRegion(lonSpan) {
  const map = await screen.findByLabelText('Map of the area to save');
  fireEvent(map, 'pan', createRegion({ lat: 39.83, lon: -73.24 }, lonSpan));
}

async function renderListWithArea() {
  await createArea(device.store, HUDSON_CANYON);
  await renderApp(device, '/offline-areas');
}

async function openSavedArea() {
  await renderListWithArea();
  await screen.findByLabelText(`Refresh: ${AREA_NAME}`);
  await pressButton(AREA_NAME);
}

beforeEach(async () => {
  device = await createDownloadDevice();
});

describe('framing', () => {
  beforeEach(() => renderApp(device, '/offline-areas/new'));

  test('updates the estimate as the map moves', async () => {
    await frameRegion(0.5);
    expect(await screen.findByText(/^21 nm across · About \d+ KB$/)).toBeOnTheScreen();

    await frameRegion(3);
    expect(await screen.findByText(/^125 nm across · About \d\.\d MB$/)).toBeOnTheScreen();
  });

  test('refuses an area over the limit', async () => {
    await frameRegion(4);

    expect(await screen.findByText('166 nm across · Zoom in to 150 nm')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  test('says that the base map is not included', async () => {
    expect(await screen.findByText(/Google’s base map is not included/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('shows the progress of a download', async () => {
    device.services.network.setState('hanging');
    await renderListWithArea();

    const bar = await screen.findByRole('progressbar', { name: `Downloading ${AREA_NAME}` });
    expect(bar).toHaveAccessibilityValue({ now: 0 });
  });

  test('names what a cancelled download is missing', async () => {
    device.services.network.setState('hanging');
    await renderListWithArea();

    await pressButton(`Cancel Download: ${AREA_NAME}`);

    expect(await screen.findByText(/^Missing: Waves and wind, /)).toBeOnTheScreen();
  });

  test('says that a download waits for a connection', async () => {
    device.services.network.setState('offline');
    await renderListWithArea();

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  });

  test('resumes a download that full storage stopped', async () => {
    device.services.documentFiles.isFull = true;
    await renderListWithArea();
    await screen.findByText(/^This phone’s storage is full/);

    device.services.documentFiles.isFull = false;
    await pressButton(`Resume Download: ${AREA_NAME}`);

    expect(await screen.findByLabelText(`Refresh: ${AREA_NAME}`)).toBeOnTheScreen();
  });
});

describe('a saved area', () => {
  beforeEach(openSavedArea);

  test('lists the size of each part', async () => {
    expect(await screen.findByLabelText(/^Waves and wind, \d+ KB$/)).toBeOnTheScreen();
  });

  test('marks the parts that a refresh could not update', async () => {
    device.services.clock.advanceTime(2 * HOUR_MS);
    device.services.remoteConditions.readVersionIndex = () => Promise.reject(new Error('HTTP 500'));

    await pressButton('Refresh');

    expect(await screen.findByLabelText('Waves and wind, Not updated')).toBeOnTheScreen();
  });

  test('a double tap on Refresh does not cancel the download', async () => {
    device.services.clock.advanceTime(2 * HOUR_MS);
    device.services.remoteConditions.readVersionIndex = () => new Promise(() => {});

    for (const [name, timeStamp] of [
      ['Refresh', 1000],
      ['Cancel Download', 1150],
    ]) {
      const button = await screen.findByRole('button', { name });
      await fireEventAsync.press(button, { timeStamp, nativeEvent: { pageX: 30, pageY: 200 } });
    }

    expect(screen.getByRole('button', { name: 'Cancel Download' })).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    await pressButton('Rename');
    await fillField('Name', 'The Canyon');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'The Canyon' })).toBeOnTheScreen();
  });

  test('can be shown on the map', async () => {
    await pressButton('Show on Map');

    await waitFor(() => expect(screen.queryByText(AREA_NAME)).not.toBeOnTheScreen());
    const center = { lat: expect.closeTo(39.55), lon: expect.closeTo(-72.4) };
    expect((await findMap()).props.region).toMatchObject(center);
  });

  test('is deleted after a confirmation', async () => {
    await pressButton('Delete Area');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No offline areas yet')).toBeOnTheScreen();
  });
});
