import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restartDevice } from '@dev/devices/fakeDevice';
import { getSampleZoneCell } from '@dev/functions/providers/fakeZones';
import { HOUR_MS } from '@domain/durations';
import { isInBounds } from '@domain/geo';
import { findZones } from '@domain/zones/findZones';
import { createFormat1Device } from '@tests/support/format1/format1Device';
import { findMap, pressButton, renderApp } from '@tests/support/renderApp';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { FORECAST_DURATION_MS, listForecastSteps } from '@/conditions/calculations/forecast';
import { locateMarinePoint } from '@/conditions/calculations/marinePoint';
import { listForecastKeys } from '@/conditions/calculations/requiredKeys';
import { updateLayerSelection } from '@/home/layers/layerSelection';
import { createRegion } from '@/map/regions';
import { getAreas } from '@/offline-areas/offlineAreas';
import { getRecords } from '@/store/records';
import { recordTraffic } from '../../benchmarks/support/traffic';
import { createAreaDevice } from './areaDevice';

const MANASQUAN_INLET = { lat: 40.1, lon: -74.03 };
const HUDSON_CANYON = { lat: 39.55, lon: -72.45 };
const TRIP_REGION = createRegion({ lat: 39.83, lon: -73.24 }, 2);
const UNOPENED_POINT = { lat: 39.9, lon: -73.4 };
const POINT_QUERY = `lat=${UNOPENED_POINT.lat}&lon=${UNOPENED_POINT.lon}`;

const DOWNLOAD_MS = Date.parse('2027-12-31T15:00Z');
const REMAINING_STEP_COUNT = (7 * 24 - 30) / 3;

const listOverlayUris = () => screen.queryAllByTestId('map-overlay').map(({ props }) => props.uri);

async function showLayer(device, oceanLayer, region) {
  await updateLayerSelection(device.store, { oceanLayer });
  await renderApp(device);
  fireEvent(await findMap(), 'pan', region);
  await screen.findAllByTestId('map-overlay');
}

describe('30 hours after a download, offline and across the end of a year', () => {
  let device;
  let traffic;

  const showTripOnMap = (oceanLayer) =>
    showLayer(device, oceanLayer, createRegion(UNOPENED_POINT, 0.9));

  beforeAll(async () => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    device = await createAreaDevice(DOWNLOAD_MS);
    await updateLayerSelection(device.store, { oceanLayer: null });
    await renderApp(device, '/offline-areas');
    await pressButton('Save an Area');
    fireEvent(await screen.findByLabelText('Map of the area to save'), 'pan', TRIP_REGION);
    await screen.findByText('Jersey Shore');
    traffic = recordTraffic(device);
    await pressButton('Download');
    await screen.findByLabelText('Refresh: Jersey Shore');
    screen.unmount();

    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);
  });

  beforeEach(() => restartDevice(device));

  test('the area reaches from Manasquan Inlet to Hudson Canyon in under 5 MB', () => {
    const [{ bounds }] = getAreas(device.store);
    expect(isInBounds(MANASQUAN_INLET, bounds)).toBe(true);
    expect(isInBounds(HUDSON_CANYON, bounds)).toBe(true);
    expect(traffic.byteCount).toBeLessThan(5_000_000);
  });

  test('the list shows its age and size', async () => {
    await renderApp(device, '/offline-areas');

    expect(await screen.findByText(/^Updated 30 h ago · [\d.]+ [KM]B$/)).toBeOnTheScreen();
  });

  test.each(['waves', 'wind', 'sst', 'chlorophyll', 'clarity', 'currents'])(
    'the %s layer is drawn with no part missing',
    async (oceanLayer) => {
      await showTripOnMap(oceanLayer);

      expect(await screen.findByText('Offline · Updated 30 h ago')).toBeOnTheScreen();
    },
  );

  test.each([0.05, 0.9, 4])('a view %d° wide has labeled depth contours', async (lonSpan) => {
    await showLayer(device, 'depth', createRegion(HUDSON_CANYON, lonSpan));

    expect(await screen.findAllByLabelText(/^[\d,]+ fm$/)).not.toHaveLength(0);
  });

  test('the forecast has wind and waves for each remaining step', async () => {
    const nowMs = device.services.clock.getTimeMs();
    const getEntry = await readCachedConditions(device.store, listForecastKeys(UNOPENED_POINT));

    const steps = listForecastSteps(locateMarinePoint(UNOPENED_POINT, getEntry), {
      startMs: nowMs + 1,
      endMs: DOWNLOAD_MS + FORECAST_DURATION_MS + 1,
    });

    const expectedStep = { windKt: expect.any(Number), waveHeightFt: expect.any(Number) };
    expect(steps).toMatchObject(Array(REMAINING_STEP_COUNT).fill(expectedStep));
  });

  test('the slider draws its next step', async () => {
    await showTripOnMap('waves');
    const previousUris = listOverlayUris();

    await pressButton('3 hours later');

    await waitFor(() => expect(listOverlayUris()).not.toEqual(previousUris));
    expect(screen.queryByText('No forecast for this time')).toBeNull();
  });

  test('Spot Detail works at a point never opened before', async () => {
    await renderApp(device, `/conditions?${POINT_QUERY}`);

    expect(await screen.findByLabelText(/^Waves, \d/)).toBeOnTheScreen();
    expect(await screen.findAllByText(/^High · /)).not.toHaveLength(0);
    expect(await screen.findByLabelText(/^Water, \d/)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Surface current: [\d.]+ kt/)).toBeOnTheScreen();
    expect(screen.queryByText('Not available offline')).toBeNull();
  });

  test('that point has the forecast of its own zone', async () => {
    await renderApp(device, `/conditions?${POINT_QUERY}`);
    await pressButton(/^Official marine forecast/);

    const { zone } = findZones(UNOPENED_POINT, getSampleZoneCell);
    expect(await screen.findByText(zone.name)).toBeOnTheScreen();
    expect(screen.queryByText(/^Nearest zone/)).toBeNull();
  });

  test('a catch gets every reading of its snapshot', async () => {
    await renderApp(device, `/catches/edit?${POINT_QUERY}`);
    await pressButton('Striped Bass');
    await pressButton('Save');

    await waitFor(() =>
      expect(getRecords(device.store, 'catchConditions')).toMatchObject([
        {
          tideStage: expect.any(String),
          tideHeightFt: expect.any(Number),
          sstF: expect.any(Number),
          waveHeightFt: expect.any(Number),
          windKt: expect.any(Number),
        },
      ]),
    );
  });
});

describe('an area that release 1.0 saved, offline 30 hours later', () => {
  let device;

  beforeEach(async () => {
    device = await createFormat1Device();
    // The unfinished catch would reopen over every screen.
    await device.services.storage.multiRemove(['users/user-1/state/quickCatchDrafts']);
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);
    await restartDevice(device);
  });

  test('is listed as complete', async () => {
    await renderApp(device, '/offline-areas');

    expect(await screen.findByLabelText('Refresh: Near Tampa Bay')).toBeOnTheScreen();
    expect(screen.queryByText(/^Missing/)).toBeNull();
  });

  test.each(['wind', 'sst', 'currents'])('draws the %s layer', async (oceanLayer) => {
    await showLayer(device, oceanLayer, createRegion({ lat: 27.58, lon: -82.87 }, 0.1));

    expect(await screen.findByText(/^Offline · Updated [^·]+$/)).toBeOnTheScreen();
  });
});
