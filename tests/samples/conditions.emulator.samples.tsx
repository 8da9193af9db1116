import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createIsolatedClient } from '@dev/devices/emulatorDevice';
import { createFakeDevice, signUpDevice } from '@dev/devices/fakeDevice';
import { DEV_PROJECT_ID } from '@dev/emulatorSettings';
import { createFakeClock } from '@dev/fakes/fakeSystem';
import { COVERED_AREAS } from '@domain/conditions/coverage';
import { findStation } from '@domain/conditions/stations';
import { getTileBounds, getTileKey } from '@domain/conditions/tileGrid';
import { createConditionsFunctions } from '@functions/conditions/createConditionsFunctions';
import { createGridStore } from '@functions/grids/gridStore';
import { createLiveProviders } from '@functions/providers/createLiveProviders';
import { fetchZoneOutlines } from '@functions/providers/nws/zoneFiles';
import { createZoneFunctions } from '@functions/zones/createZoneFunctions';
import { connectAdminApp } from '@tests/support/adminApp';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { importH5wasm } from '@tests/support/netcdf4File';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { createBackendServices } from '@/adapters/firebase/createBackendServices';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import { getSamplePath, readSampleJson } from './readSample';
import { ingestRecordedGrid, readErddapGrid, RECORDED_GRIDS } from './recordedGrids';
import { serveNwsSamples } from './serveMarineSamples';

jest.mock('firebase-functions/logger');

const GRID_NOW_MS = Date.parse('2027-01-07T17:00Z');

// Half of a stored quantization step, plus half of the last digit shown.
const MAX_SST_ERROR_F = 0.076;
const MAX_WAVE_HEIGHT_ERROR_FT = 0.076;
const MAX_WAVE_PERIOD_ERROR_S = 0.55;
const MAX_CHLOROPHYLL_ERROR_RATIO = 0.02;

const server = setUpLoopbackServer();
const { firestore, disconnect } = connectAdminApp(DEV_PROJECT_ID);
const functionCalls = [];

afterAll(async () => {
  // A test ends once its own value is shown, while calls for the other sections can be running.
  await Promise.allSettled(functionCalls);
  await disconnect();
});

/**
 * The Functions emulator has the sample providers and the real clock. This phone instead calls the
 * production function in this process, at `nowMs`, and reads its documents from the emulator.
 */
function signUpWithRecordings(nowMs) {
  const client = createIsolatedClient();
  const services = createBackendServices(client);
  const getTimeMs = () => nowMs;
  const providers = createLiveProviders(server.httpClient, getTimeMs);
  const { refreshConditions } = createConditionsFunctions({ firestore, getTimeMs, providers });
  function refreshKeys(data) {
    const call = refreshConditions.run({ auth: client.auth.currentUser, data });
    functionCalls.push(call);
    return call;
  }
  const backend = {
    ...services,
    remoteRecords: { ...services.remoteRecords, readServerTimeMs: async () => nowMs },
    remoteConditions: { ...services.remoteConditions, refreshKeys },
    createMediaStore: createFirestoreMediaStore.bind(null, client),
  };
  return signUpDevice(createFakeDevice(backend, createFakeClock(nowMs)));
}

async function openSpotDetail({ lat, lon }, nowMs) {
  await renderApp(await signUpWithRecordings(nowMs), `/conditions?lat=${lat}&lon=${lon}`);
}

async function openRecordedGrid(recording, position = recording.position) {
  const store = createGridStore({ firestore, getTimeMs: () => GRID_NOW_MS });
  await ingestRecordedGrid(recording, { server, store, nowMs: GRID_NOW_MS });
  await openSpotDetail(position, GRID_NOW_MS);
}

async function expandDetails(title) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title}(:|$)`)));
}

/** Reads the text in the same tick as it is found, because a later render can reuse the element. */
function findShownNumber(pattern) {
  return waitFor(() => Number(pattern.exec(screen.getByText(pattern).props.children)[1]));
}

async function findShownSstF() {
  await expandDetails('Water');
  return findShownNumber(/^Surface · ([\d.]+) °F$/);
}

async function findShownChlorophyll() {
  await expandDetails('Water');
  return findShownNumber(/^Chlorophyll ([\d.]+) mg/);
}

function findNearestValue({ lats, lons, values }, { lat, lon }) {
  function findNearestIndex(axis, degrees) {
    const distances = Array.from(axis, (coordinate) => Math.abs(coordinate - degrees));
    return distances.indexOf(Math.min(...distances));
  }
  return values[findNearestIndex(lats, lat) * lons.length + findNearestIndex(lons, lon)];
}

describe('Monterey Bay', () => {
  test.each([
    { lat: 36.8, lon: -121.9 },
    { lat: 36.8, lon: -122.2 },
  ])('shows the recorded SST at %j', async (position) => {
    const celsius = findNearestValue(readErddapGrid('mur-sst-grid.nc', 'analysed_sst'), position);

    await openRecordedGrid(RECORDED_GRIDS.montereySst, position);

    expect(Math.abs((await findShownSstF()) - (celsius * 1.8 + 32))).toBeLessThan(MAX_SST_ERROR_F);
  });

  test('shows the recorded chlorophyll at the center of a stored cell', async () => {
    const position = { lat: 36.8125, lon: -122.1875 };
    const grid = readErddapGrid('chlorophyll-n21-750m-grid.nc', 'chlor_a');

    await openRecordedGrid(RECORDED_GRIDS.montereyChlorophyll, position);

    const ratio = (await findShownChlorophyll()) / findNearestValue(grid, position);
    expect(Math.abs(ratio - 1)).toBeLessThan(MAX_CHLOROPHYLL_ERROR_RATIO);
  });
});

// These files are served unchanged, so their squares are added to the covered waters.
describe('outside US waters', () => {
  const { aegeanWaves, southPacificSst, rossSeaChlorophyll } = RECORDED_GRIDS;

  async function readNasaGrid(fileName, name) {
    const h5wasm = await importH5wasm();
    await h5wasm.ready;
    const file = new h5wasm.File(getSamplePath(`netcdf4/${fileName}`), 'r');
    const [lats, lons, values] = ['lat', 'lon', name].map((path) => file.get(path).value);
    file.close();
    return { lats, lons, values };
  }

  beforeAll(() => {
    for (const { position } of [aegeanWaves, southPacificSst, rossSeaChlorophyll]) {
      COVERED_AREAS.push(getTileBounds(getTileKey('sst', 'detail', position)));
    }
  });

  // An independent decoder reads 0.44 m, 21.72° and 3.47 s.
  test('the Aegean shows the recorded waves', async () => {
    await openRecordedGrid(aegeanWaves);

    const heightFt = await findShownNumber(/^([\d.]+) ft, NNE, \d+ s$/);
    const periodS = await findShownNumber(/^[\d.]+ ft, NNE, (\d+) s$/);
    expect(Math.abs(heightFt - 0.44 / 0.3048)).toBeLessThan(MAX_WAVE_HEIGHT_ERROR_FT);
    expect(Math.abs(periodS - 3.47)).toBeLessThan(MAX_WAVE_PERIOD_ERROR_S);
  });

  test("the South Pacific shows the SST of NASA's file", async () => {
    const grid = await readNasaGrid('mur-crop.nc4', 'analysed_sst');
    const celsius = findNearestValue(grid, southPacificSst.position) / 1000 + 25;

    await openRecordedGrid(southPacificSst);

    expect(Math.abs((await findShownSstF()) - (celsius * 1.8 + 32))).toBeLessThan(MAX_SST_ERROR_F);
  });

  test("the Ross Sea shows the chlorophyll of NASA's file", async () => {
    const grid = await readNasaGrid('nasa-level3-chlorophyll.nc', 'chlor_a');

    await openRecordedGrid(rossSeaChlorophyll);

    const ratio =
      (await findShownChlorophyll()) / findNearestValue(grid, rossSeaChlorophyll.position);
    expect(Math.abs(ratio - 1)).toBeLessThan(MAX_CHLOROPHYLL_ERROR_RATIO);
  });
});

test("Boston shows NOAA's next four highs and lows", async () => {
  const nowMs = Date.parse('2025-06-15T12:00Z');
  const body = readSampleJson('coops/predictions-hilo-8443970-13-months-english.json');
  server.setResponse('interval=hilo', { body });
  const timeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/New_York',
    timeStyle: 'short',
  });
  const expectedLabels = body.predictions
    .map((row) => ({ ...row, timeMs: Date.parse(`${row.t}Z`) }))
    .filter(({ timeMs }) => timeMs > nowMs)
    .slice(0, 4)
    .map(({ type, timeMs, v }) => {
      const time = timeFormat.format(timeMs).toLowerCase().replace(/\s/, ' ');
      return new RegExp(`^${type}\\w+ · (Mon )?${time}, ${Number(v).toFixed(1)} ft$`);
    });

  await openSpotDetail(findStation('tide', '8443970'), nowMs);
  // A computed tide is shown, with another label, until NOAA's has loaded.
  await screen.findByText(/^Tide at Boston$/i);

  for (const label of expectedLabels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

describe('with the recorded zone polygons', () => {
  beforeAll(async () => {
    const nowMs = Date.parse('2026-11-01T12:00Z');
    serveNwsSamples(server);
    const fetchZones = () => fetchZoneOutlines(server.httpClient, nowMs);
    await createZoneFunctions({
      firestore,
      getTimeMs: () => nowMs,
      fetchZones,
    }).ingestMarineZones.run({});
  });

  beforeEach(() => serveNwsSamples(server));

  test('Saturday off Westport shows the Saturday period of zone PZZ156', async () => {
    await openSpotDetail({ lat: 46.9, lon: -124.25 }, Date.parse('2026-11-27T15:00-08:00'));

    await pressButton('Next day');

    expect(
      await screen.findByText(
        'Sat: E wind 10 to 15 kt. Seas 5 to 8 ft. Wave Detail: E 2 ft at 3 seconds and W 6 ft at 12 seconds.',
      ),
    ).toBeOnTheScreen();
  });

  test('the water off San Diego shows the advisory of zone PZZ745 with its end', async () => {
    await openSpotDetail({ lat: 32.8, lon: -117.9 }, Date.parse('2026-11-03T14:00-08:00'));

    fireEvent.press(await screen.findByText('Small Craft Advisory'));

    expect(screen.getByText('Small Craft Advisory until Wed 4:00 am')).toBeOnTheScreen();
    expect(screen.getByText(/^Zone PZZ745/)).toBeOnTheScreen();
  });
});
