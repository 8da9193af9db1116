import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { getSampleZoneCell } from '@dev/functions/providers/fakeZones';
import { HOUR_MS } from '@domain/durations';
import { findZones, listMatchedZones } from '@domain/zones/findZones';
import { createFixedProvider, rejectFetch } from '@tests/support/fixedProviders';
import { findMap, pressButton, renderApp, restartApp } from '@tests/support/renderApp';
import { updateLayerState } from '@/conditions/layers/layerState';
import { followUser } from '@/map/homeCamera';
import { createRegion, LON_SPANS } from '@/map/regions';

const NOW_MS = Date.parse('2027-01-07T10:00-05:00');
const SATURDAY_MS = NOW_MS + 48 * HOUR_MS;
const SATURDAY_GALE = {
  id: '1',
  event: 'Gale Warning',
  description: 'Gale.',
  onsetMs: SATURDAY_MS,
};

// The summary waits for the map to rest.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderMap(advisories = createFixedProvider([SATURDAY_GALE])) {
  const marineForecast = createFixedProvider({ headlines: [], periods: [] }, NOW_MS);
  const device = await signUpInMemory({
    timeMs: NOW_MS,
    providers: { advisories, marineForecast },
  });
  await renderApp(device);
  return device;
}

function findSummary(pattern) {
  return screen.findByLabelText(new RegExp(`^Conditions at the map’s center, ${pattern.source}`));
}

async function panMap(position) {
  const map = await findMap();
  await act(async () => fireEvent(map, 'pan', createRegion(position, LON_SPANS.spot)));
}

test('the map shows wind, tide and advisories without a tap', async () => {
  await renderMap();

  expect(
    await findSummary(
      /Now, wind [NESW]+ \d+ kt, .*computed tide -?[\d.]+ ft \w+, No marine advisories/,
    ),
  ).toBeOnTheScreen();
});

test("the summary has the advisory of the slider's time, until Now is pressed", async () => {
  const { store } = await renderMap();

  updateLayerState(store, { selectedTimeMs: SATURDAY_MS });
  await findSummary(/Sat 10 am, .*Gale Warning/);
  await pressButton('Back to Now');

  expect(await findSummary(/Now, .*No marine advisories/)).toBeOnTheScreen();
});

test('unavailable advisories do not read as none', async () => {
  await renderMap(rejectFetch);

  expect(await findSummary(/.*Advisories unavailable/)).toBeOnTheScreen();
});

test('the summary leads with a warning, and counts the other advisories', async () => {
  const advisories = ['Small Craft Advisory', 'Gale Warning'].map((event) => ({
    id: event,
    event,
    description: 'Wind.',
  }));

  await renderMap(createFixedProvider(advisories));

  expect(await findSummary(/.*, Gale Warning \+1$/)).toBeOnTheScreen();
});

test('an old forecast states its age', async () => {
  const device = await renderMap();
  await findSummary(/Now, wind [NESW]+ \d+ kt/);
  device.services.network.setState('offline');
  device.services.clock.advanceTime(30 * HOUR_MS);

  await restartApp(device);

  expect(await findSummary(/.* kt.*forecast updated 30 h ago/)).toHaveTextContent(/30 h ago/);
});

test('a press opens Spot Detail at the center', async () => {
  await renderMap();
  await findSummary(/Now/);
  await panMap({ lat: 27.5, lon: -82.9 });

  fireEvent.press(await findSummary(/Now/));

  expect(
    await screen.findByLabelText(/^Copy coordinates, 27° 30.000′ N, 82° 54.000′ W/),
  ).toBeOnTheScreen();
});

test('a pan along the coast requests only the zone at its end', async () => {
  const { services } = await renderMap();
  await findSummary(/.*No marine advisories/);
  const refreshKeys = jest.spyOn(services.remoteConditions, 'refreshKeys');
  const positions = [27.2, 26.9, 26.6, 26.3].map((lat) => ({ lat, lon: -82.7 }));

  for (const position of positions) await panMap(position);
  await waitFor(() => expect(refreshKeys).toHaveBeenCalled());
  await findSummary(/.*No marine advisories/);

  const requestedKeys = refreshKeys.mock.calls.flatMap(([{ keys }]) => keys);
  const endZones = listMatchedZones(findZones(positions.at(-1), getSampleZoneCell));
  expect(new Set(requestedKeys.map(({ zoneId }) => zoneId))).toEqual(
    new Set(endZones.map(({ zoneId }) => zoneId)),
  );
});

describe('under way', () => {
  const FIX = { lat: 27.6, lon: -82.9, speedKt: 20, courseDeg: 90 };

  async function followBoat({ store, services }, lonSpan?) {
    followUser(store, lonSpan);
    await screen.findByLabelText('Mark');
    services.location.setPosition(FIX);
    await screen.findByText(/^27° 36.000′ N/);
  }

  test('a GPS fix does not redraw the summary', async () => {
    const device = await renderMap();
    await followBoat(device);
    const { props } = await findSummary(/.* kt.* ft \w+, No marine advisories/);

    device.services.location.setPosition({ ...FIX, lat: 27.601 });
    await screen.findByText(/^27° 36.060′ N/);

    expect((await findSummary(/Now/)).props === props).toBe(true);
  });

  test('the summary has the warning in force, although the slider is at a later time', async () => {
    const gale = { ...SATURDAY_GALE, onsetMs: NOW_MS, endMs: NOW_MS + HOUR_MS };
    const device = await renderMap(createFixedProvider([gale]));
    updateLayerState(device.store, { selectedTimeMs: SATURDAY_MS });

    await followBoat(device);

    expect(await findSummary(/Now, .*Gale Warning/)).toBeOnTheScreen();
  });

  test('the summary follows the boat while a wide view stays still', async () => {
    const device = await renderMap();
    await followBoat(device);
    followUser(device.store, 40);
    await findSummary(/.*tide -?[\d.]+ ft/);

    device.services.location.setPosition({ ...FIX, lon: -84.5 });

    expect(await findSummary(/.*tide —/)).toBeOnTheScreen();
  });
});
