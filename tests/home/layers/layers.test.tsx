import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createMemoizedProviders } from '@dev/fakes/memoizedProviders';
import { COVERAGE_TEXT } from '@domain/conditions/coverage';
import { OCEAN_MODEL_SOURCE } from '@domain/conditions/payloads';
import { HOUR_MS } from '@domain/durations';
import { readOverlayColor } from '@tests/support/layerTiles';
import { buildCatchFields, buildSpotFields } from '@tests/support/recordFields';
import {
  findMap,
  pressButton,
  renderApp,
  restartApp,
  waitForMapSummary,
} from '@tests/support/renderApp';
import { updateLayerState } from '@/conditions/layers/layerState';
import { updateLayerSelection } from '@/home/layers/layerSelection';
import { followUser } from '@/map/homeCamera';
import { createRegion } from '@/map/regions';
import { getRecords, saveRecord } from '@/store/records';

const NOW_MS = Date.parse('2027-06-05T16:00:00Z');
const HUDSON_CANYON = { lat: 39.55, lon: -72.45 };
const OFFSHORE = createRegion({ lat: 27, lon: -83.4 }, 0.9);

async function renderMap(selection = {}, { networkState = 'online', providers, url } = {}) {
  const device = await signUpInMemory({ timeMs: NOW_MS, timeZone: 'America/New_York', providers });
  await updateLayerSelection(device.store, selection);
  device.services.network.setState(networkState);
  await renderApp(device, url);
  return device;
}

async function panMap(region) {
  const map = await findMap();
  await act(async () => fireEvent(map, 'pan', region));
}

/** Waits until the map has loaded and shows one image, other than `previousUri`. */
function waitForOverlay(previousUri?) {
  return waitFor(() => {
    const overlay = screen.getByTestId('map-overlay');
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(overlay.props.uri).not.toBe(previousUri);
    return overlay;
  });
}

/** Waits until the map shows one image, of `region`, with `alpha` at its center. */
function waitForAlpha({ cacheFiles }, region, alpha) {
  return waitFor(async () => {
    const { uri, bounds } = screen.getByTestId('map-overlay').props;
    const png = await cacheFiles.readUri(uri);
    expect(Math.floor((bounds.east - bounds.west) / region.lonSpan)).toBe(1);
    expect(readOverlayColor([{ png, bounds }], region)[3]).toBe(alpha);
  });
}

function incrementSlider(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('the legend', () => {
  test('of a new account shows SST with its unit, its source and the age of the image', async () => {
    await renderMap();
    await waitForOverlay();

    expect(screen.getByText('SST °F')).toBeOnTheScreen();
    expect(screen.getByText('Sample data')).toBeOnTheScreen();
    expect(screen.getByLabelText('Imaged 28 h ago')).toBeOnTheScreen();
  });

  test('names the covered waters when the map is outside them', async () => {
    await renderMap();

    await panMap(createRegion({ lat: 35, lon: -50 }, 0.9));

    expect(await screen.findByText(COVERAGE_TEXT)).toBeOnTheScreen();
  });

  test('does not call SST from the ocean model an image', async () => {
    const { tile: fetchTile } = createMemoizedProviders(() => NOW_MS);
    const fetchModelTile = async (key) => ({
      ...(await fetchTile(key)),
      source: OCEAN_MODEL_SOURCE,
    });

    await renderMap({}, { providers: { tile: fetchModelTile } });

    expect(await screen.findByText('No satellite image · NOAA RTOFS model')).toBeOnTheScreen();
  });

  test('narrows the chlorophyll range', async () => {
    await renderMap({ oceanLayer: 'chlorophyll' });

    await pressButton('Chlorophyll range');
    incrementSlider('Bluest color');

    expect(await screen.findByLabelText(/^Color scale from 0.1 to/)).toBeOnTheScreen();
  });

  test('shows progress while tiles load', async () => {
    await renderMap({}, { networkState: 'hanging' });
    expect(await screen.findByRole('progressbar', { name: 'Loading SST' })).toBeOnTheScreen();
  });

  test('narrows the SST range, which redraws the map', async () => {
    const { services } = await renderMap();
    const { uri } = (await waitForOverlay()).props;

    await pressButton('Temperature range');
    incrementSlider('Coolest color');

    const narrowedPng = await services.cacheFiles.readUri((await waitForOverlay(uri)).props.uri);
    expect(Buffer.compare(narrowedPng, await services.cacheFiles.readUri(uri))).not.toBe(0);
    expect(screen.getByRole('button', { name: 'Fit to Visible Water' })).toBeEnabled();
  });
});

describe('the time slider', () => {
  test('is hidden for a layer with one image', async () => {
    await renderMap({ oceanLayer: 'clarity' });
    await waitForOverlay();

    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });

  test('steps back to the chlorophyll image of the day before', async () => {
    await renderMap({ oceanLayer: 'chlorophyll' });

    await pressButton('1 day earlier');

    expect(await screen.findByLabelText('Imaged 3 days ago')).toBeOnTheScreen();
    expect(screen.getByText('Past, Wed Jun 2')).toBeOnTheScreen();
  });

  test('says that a day has no image, and colors nothing', async () => {
    const { services } = await renderMap({ oceanLayer: 'chlorophyll' });
    await waitForOverlay();
    jest.spyOn(services.remoteConditions, 'readDocument').mockResolvedValue(null);

    await pressButton('1 day earlier');

    expect(await screen.findByText('No image for this day')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByTestId('map-overlay')).not.toBeOnTheScreen());
  });

  test('steps forward to the SST forecast, which has no breaks', async () => {
    await renderMap({ showsBreaks: true });
    await screen.findAllByTestId('map-polyline');

    await pressButton('1 day later');

    expect(await screen.findByText('Forecast, Sat Jun 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Issued 40 h ago')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-polyline')).not.toBeOnTheScreen();
  });

  test('is replaced by the name of its step while the range is open', async () => {
    await renderMap();
    await pressButton('1 day later');

    await pressButton('Temperature range');

    expect(await screen.findByText('Forecast, Sat Jun 5')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Day')).not.toBeOnTheScreen();
  });

  test('exposes the day and time of each step to a screen reader', async () => {
    await renderMap({ oceanLayer: 'wind' });
    await waitForOverlay();

    incrementSlider('Forecast time');

    expect(
      await screen.findByRole('adjustable', { value: { text: 'Today, 2 pm' } }),
    ).toBeOnTheScreen();
  });

  test('redraws the mounted overlay without a request', async () => {
    const { services } = await renderMap({ oceanLayer: 'waves' });
    const overlay = await waitForOverlay();
    const { uri } = overlay.props;
    await waitForMapSummary();
    const requests = Object.keys(services.remoteConditions).map((methodName) =>
      jest.spyOn(services.remoteConditions, methodName),
    );

    await pressButton('3 hours later');
    await waitForOverlay(uri);

    expect(overlay).toBeOnTheScreen();
    expect(requests.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  test('changes the tidal currents at stations', async () => {
    await renderMap({ oceanLayer: 'currents' });
    await waitForOverlay();
    const [marker] = await screen.findAllByRole('button', { name: /^Tidal current at .* kt/ });
    const { accessibilityLabel } = marker.props;

    await pressButton('3 hours later');

    await waitFor(() => expect(marker.props.accessibilityLabel).not.toBe(accessibilityLabel));
  });
});

describe('offline', () => {
  test('the bundled coast and its names are drawn', async () => {
    await renderMap({ oceanLayer: null }, { networkState: 'offline' });

    await waitFor(() => expect(screen.getByLabelText('Tampa Bay')).toBeOnTheScreen());
    await expect(waitForOverlay()).resolves.toBeDefined();
  });

  test('missing contours are explained', async () => {
    await renderMap({ oceanLayer: null, showsContours: true }, { networkState: 'offline' });
    expect(await screen.findByText('Contours not saved here')).toBeOnTheScreen();
  });

  test('an unavailable layer loads on reconnection', async () => {
    const { services } = await renderMap({}, { networkState: 'offline' });
    await screen.findByText('Offline – layer unavailable');

    act(() => services.network.setState('online'));

    expect(await screen.findByText('SST °F')).toBeOnTheScreen();
  });

  test('zooming in keeps the cached tiles of the wider view on the map', async () => {
    const { services } = await renderMap({ oceanLayer: 'chlorophyll' });
    await panMap(createRegion(HUDSON_CANYON, 4));
    await waitForOverlay();
    await act(async () => services.network.setState('offline'));

    await panMap(createRegion(HUDSON_CANYON, 0.9));

    expect(await screen.findByText('Offline · Updated just now · Less detail')).toBeOnTheScreen();
    // The layer over the offline base map, which alone has an alpha of 204.
    await waitForAlpha(services, createRegion(HUDSON_CANYON, 0.9), 250);
  });

  test('cached tiles show with their age after a restart', async () => {
    const device = await renderMap();
    await waitForOverlay();
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);

    await restartApp(device);

    expect(await screen.findByText('Offline · Updated 30 h ago')).toBeOnTheScreen();
    await expect(waitForOverlay()).resolves.toBeDefined();
  });
});

test('full storage is reported instead of leaving the colors of another time', async () => {
  const { services } = await renderMap({ oceanLayer: 'waves' });
  await waitForOverlay();
  services.cacheFiles.isFull = true;

  await pressButton('3 hours later');

  expect(await screen.findByText(/^Couldn’t draw this layer/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByTestId('map-overlay')).not.toBeOnTheScreen());
});

describe('under a full-screen page', () => {
  const queryHidden = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });

  test('that a link opened, the map waits until the page closes', async () => {
    await renderMap({}, { url: '/emergency' });
    await screen.findByText('Man Overboard');
    expect(queryHidden('map')).toBeNull();

    act(() => router.back());

    await expect(waitForOverlay()).resolves.toBeDefined();
  });

  test('the map keeps its image, and draws a change once the page closes', async () => {
    const { store } = await renderMap({ oceanLayer: 'waves' });
    const { uri } = (await waitForOverlay()).props;
    act(() => router.push('/emergency'));

    jest.useFakeTimers();
    await act(async () => updateLayerState(store, { selectedTimeMs: NOW_MS + 2 * HOUR_MS }));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    jest.useRealTimers();
    expect(queryHidden('map-overlay').props.uri).toBe(uri);

    act(() => router.back());
    await expect(waitForOverlay(uri)).resolves.toBeDefined();
  });
});

test('a contour label moves away from a spot that is saved on it', async () => {
  const { store } = await renderMap({ oceanLayer: null, showsContours: true });
  const findPositions = async () =>
    (await screen.findAllByLabelText(/^\d+ (ft|fm)$/)).map(({ props }) => props.position);
  const [position] = await findPositions();

  await saveRecord(store, 'spots', 'spot-1', buildSpotFields(position));

  await waitFor(async () => expect(await findPositions()).not.toContainEqual(position));
});

describe('the crosshair', () => {
  const findReadout = () =>
    screen.findByRole('button', {
      name: /^At the crosshair: SST [\d.]+ °F, Chlorophyll [\d.]+ mg\/m³, Depth about \d+ ft, From you [\d.]+ nm · \d{3}°/,
    });

  beforeEach(async () => {
    await renderMap({ oceanLayer: null });
    await panMap(OFFSHORE);
    await pressButton('Show crosshair');
  });

  test('reads the water while the map is still moving', async () => {
    await findReadout();

    fireEvent(await findMap(), 'cameraMove', createRegion({ lat: 27.1, lon: -83.1 }, 0.9));

    expect(await screen.findByText(/^27° 0?6.000′ N, 83° 0?6.000′ W$/)).toBeOnTheScreen();
    expect(await findReadout()).toBeOnTheScreen();
  });

  test('drops a pin when its readout is pressed', async () => {
    fireEvent.press(await findReadout());
    expect(await screen.findByRole('button', { name: 'Go To' })).toBeOnTheScreen();
  });
});

test('under way, Mark saves a spot while the catch tray is open', async () => {
  const { store } = await renderMap({ oceanLayer: null });
  followUser(store);
  await pressButton('Quick catch');
  await pressButton('Redfish');
  await screen.findByLabelText('Close catch tray');

  await pressButton('Mark');

  await waitFor(() => expect(getRecords(store, 'spots')).toHaveLength(1));
});

test('the opacity chosen in Layers is that of the image', async () => {
  const { services } = await renderMap({ oceanLayer: 'wind' });
  await panMap(OFFSHORE);

  await pressButton('Layers');
  fireEvent.press(await screen.findByRole('radio', { name: '50%' }));
  await pressButton('Close');

  await waitForAlpha(services, OFFSHORE, 128);
});

test('the selection and the camera survive a restart', async () => {
  const device = await renderMap();
  await panMap(OFFSHORE);
  await pressButton('Layers');
  fireEvent.press(await screen.findByRole('radio', { name: 'Chlorophyll' }));
  await screen.findByRole('radio', { name: 'Chlorophyll', checked: true });

  await restartApp(device);

  expect(await screen.findByText('Chlorophyll mg/m³')).toBeOnTheScreen();
  expect((await findMap()).props.region).toEqual(OFFSHORE);
});

test.each([
  ['Saved Spots', 'spots', buildSpotFields({ name: 'Ledge' }), /^Ledge/],
  ['My Catches', 'catches', buildCatchFields({ species: 'Cobia' }), /^Cobia/],
])('the %s switch hides its markers', async (switchName, collection, fields, markerName) => {
  const { store } = await renderMap({ oceanLayer: null });
  await saveRecord(store, collection, 'record-1', { ...fields, lat: 27, lon: -83.4 });
  await panMap(OFFSHORE);
  await screen.findByRole('button', { name: markerName });

  await pressButton('Layers');
  fireEvent(await screen.findByRole('switch', { name: switchName }), 'valueChange', false);
  await pressButton('Close');

  await screen.findByRole('button', { name: 'Layers' });
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: markerName })).not.toBeOnTheScreen(),
  );
});

/** Turns breaks on once the view has loaded, and taps the strongest. Returns that position. */
async function pressBreak(store) {
  await panMap(OFFSHORE);
  await waitForOverlay();
  await updateLayerSelection(store, { showsBreaks: true });
  const { points } = (await screen.findAllByTestId('map-polyline'))[0].props;
  const position = points[Math.floor(points.length / 2)];
  fireEvent(await findMap(), 'press', position);
  return position;
}

test('a temperature break over Chlorophyll states its depth', async () => {
  const { store } = await renderMap({ oceanLayer: 'chlorophyll' });

  await pressBreak(store);

  expect(await screen.findByText(/^Depth about [\d,]+ ft$/)).toBeOnTheScreen();
});

test('a tap on a temperature break gives its change and saves it as a spot', async () => {
  const { store } = await renderMap();

  const position = await pressBreak(store);
  const change = (await screen.findByText(/^\d+\.\d °F in \d+ nm$/)).props.children;
  await pressButton('Save spot');
  await pressButton('Save');

  await waitFor(() => expect(getRecords(store, 'spots')).toHaveLength(1));
  expect(getRecords(store, 'spots')[0]).toMatchObject({
    name: 'Break, Jun 4',
    note: expect.stringContaining(change),
    lat: expect.closeTo(position.lat, 4),
    lon: expect.closeTo(position.lon, 4),
  });
});

test('Satellite in Layers selects the satellite base map', async () => {
  await renderMap({ oceanLayer: null }, { url: '/layers' });

  fireEvent.press(await screen.findByText('Satellite'));

  await waitFor(async () => expect((await findMap()).props.baseMap).toBe('satellite'));
});
