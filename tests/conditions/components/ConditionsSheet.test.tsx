import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createMemoizedProviders } from '@dev/fakes/memoizedProviders';
import { COVERAGE_TEXT } from '@domain/conditions/coverage';
import { getCacheId } from '@domain/conditions/keys';
import { findStation } from '@domain/conditions/stations';
import { HOUR_MS } from '@domain/durations';
import { getZoneCellKey } from '@domain/zones/zoneCells';
import { createFixedProvider, rejectFetch } from '@tests/support/fixedProviders';
import { openFormat1Device } from '@tests/support/format1/format1Device';
import { buildOutline, createCellLookup } from '@tests/support/zones';
import { ConditionsSheet } from '@/conditions/components/ConditionsSheet';
import { DayConditions } from '@/conditions/components/DayConditions';
import { OfficialForecastDetails } from '@/conditions/components/details/OfficialForecastDetails';
import { AdvisoryLine } from '@/conditions/components/summary/AdvisoryLine';
import { useLocationTime } from '@/conditions/hooks/useLocationTime';
import { useZoneConditions } from '@/conditions/hooks/useZoneConditions';
import { getLayerState, PRESENT_TIME, updateLayerState } from '@/conditions/layers/layerState';
import { updateProfile } from '@/store/profile';
import { recordServerTime } from '@/store/serverClock';
import { StoreProvider } from '@/store/StoreContext';
import { UiProvider } from '@/ui/UiProvider';

const NOW_MS = Date.parse('2027-01-07T10:00-05:00');
const OFF_TAMPA_BAY = { lat: 27.6, lon: -82.9 };
const OLD_TAMPA_BAY = { lat: 27.95, lon: -82.63 };
const ST_PETERSBURG = findStation('tide', '8726520');
const MEMOIZED_PROVIDERS = createMemoizedProviders(() => NOW_MS);

function createDevice(providers = {}, timeZone?) {
  return signUpInMemory({ timeMs: NOW_MS, timeZone, providers });
}

// For tests that read no grid, which is slow to encode and to draw.
const FAILING_GRID_PROVIDERS = { tile: rejectFetch, depth: rejectFetch };

function createExtremesDevice(extremes) {
  const tideExtremes = createFixedProvider(extremes);
  return createDevice({ ...FAILING_GRID_PROVIDERS, tideExtremes, tideCurve: rejectFetch });
}

function createZoneProviders(advisories, headlines = []) {
  const periods = ['TODAY', 'TONIGHT', 'FRI', 'FRI NIGHT'].map((name) => ({ name, text: 'Calm.' }));
  return {
    advisories: createFixedProvider(advisories),
    marineForecast: createFixedProvider({ headlines, periods }, NOW_MS),
    ...FAILING_GRID_PROVIDERS,
  };
}

const CALM_VALUES = {
  windEastKt: 8,
  windNorthKt: 0,
  gustKt: 10,
  waveHeightFt: 1,
  rainInPerH: 0,
  cloudCoverPercent: 10,
  airVisibilityNm: 13,
  thunderSignal: 0,
};

/** Each of `values` replaces a tile variable at sea, by a number or a function of the hours from now. */
function createForecastProviders(values = {}, advisories = []) {
  const replacements = { ...CALM_VALUES, ...values };
  async function fetchTile(key) {
    const result = await MEMOIZED_PROVIDERS.tile(key);
    const { timesMs, rowCount, columnCount } = result.payload;
    const replaceCell = (replacement, value, index) => {
      if (Number.isNaN(value)) return value;
      const hour = (timesMs[Math.floor(index / (rowCount * columnCount))] - NOW_MS) / HOUR_MS;
      return typeof replacement === 'function' ? replacement(hour) : replacement;
    };
    const entries = Object.entries(result.payload.values).map(([name, cells]) => [
      name,
      name in replacements
        ? cells.map((value, index) => replaceCell(replacements[name], value, index))
        : cells,
    ]);
    return { ...result, payload: { ...result.payload, values: Object.fromEntries(entries) } };
  }
  return { ...createZoneProviders(advisories), tile: fetchTile };
}

// Tests that only read share these devices, and so their caches.
let sampleDevice;
let calmDevice;

beforeAll(async () => {
  sampleDevice = await createDevice();
  calmDevice = await createDevice(createForecastProviders());
});

function StatefulSheet({ position, depthFt }) {
  const [stationId, setStationId] = useState();
  return (
    <ConditionsSheet
      title="Conditions"
      position={position}
      depthFt={depthFt}
      tideStationId={stationId}
      onTideStationChange={setStationId}
    />
  );
}

/** The parts of the sheet that show a marine zone. They render in a tenth of its time. */
function ZoneTexts({ position }) {
  const time = useLocationTime(position);
  const props = { zoneConditions: useZoneConditions(position, time), time, timeMs: time.nowMs };
  return (
    <>
      <AdvisoryLine {...props} />
      <OfficialForecastDetails {...props} />
    </>
  );
}

function waitUntilLoaded() {
  return waitFor(() => {
    expect(screen.queryAllByText(/…/).length).toBe(0);
    expect(screen.root.findAllByProps({ 'aria-busy': true }).length).toBe(0);
  });
}

async function renderOnDevice({ store }, element, selectedTime = PRESENT_TIME) {
  updateLayerState(store, selectedTime);
  render(
    <StoreProvider store={store}>
      <UiProvider mode="day">{element}</UiProvider>
    </StoreProvider>,
  );
  await waitUntilLoaded();
}

function renderSheet(position, device = sampleDevice, selectedTime?) {
  return renderOnDevice(device, <StatefulSheet position={position} />, selectedTime);
}

function renderZoneTexts(position, device) {
  return renderOnDevice(device, <ZoneTexts position={position} />);
}

async function cacheConditions(renderPoint, position, providers?) {
  const device = await createDevice(providers);
  await renderPoint(position, device);
  screen.unmount();
  await restartDevice(device);
  return device;
}

async function renderForecast(values, advisories?) {
  await renderSheet(OFF_TAMPA_BAY, await createDevice(createForecastProviders(values, advisories)));
}

function renderCalmForecast() {
  return renderSheet(OFF_TAMPA_BAY, calmDevice);
}

function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
}

function expandDetails(title) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${title}(:|$)`)));
}

async function selectDate(date) {
  fireEvent(screen.getByLabelText('Date'), 'change', Date.parse(`${date}T12:00-05:00`));
  await waitUntilLoaded();
}

/** Calls a handler of the timeline's drag at `hour`. Before its layout a chart is 256 wide. */
async function fireDragEvent(handlerName, hour) {
  const { handlers } = getByGestureTestId('timeline-scrub');
  await act(async () => handlers[handlerName]({ x: (256 * hour) / 24 }, true));
}

function listExtremeTitles() {
  return screen.getAllByText(/^(High|Low) · /).map((element) => element.props.children);
}

describe('summary', () => {
  test('shows waves, wind, tide, water, air, pressure, moon and depth', async () => {
    await renderSheet(OFF_TAMPA_BAY);

    expect(screen.getByLabelText(/^Waves, \d+\.\d ft, [NESW]+, every \d+ s$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wind, \d+ kt, [NESW]+, gusts \d+$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tide, -?\d\.\d ft, rising$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Water, \d+\.\d °F, \d+ \w+ ago$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Air, \d+ °F$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Pressure, [\d.]+ inHg, \w+$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Moon, New moon')).toBeOnTheScreen();
    expect(screen.getByText(/ W · about \d+ ft$/)).toBeOnTheScreen();
  });

  test('gives the next high its own height, apart from the present one', async () => {
    const extremes = [
      { kind: 'high', timeMs: NOW_MS - 11 * HOUR_MS, heightFt: 4 },
      { kind: 'low', timeMs: NOW_MS, heightFt: 0.5 },
      { kind: 'high', timeMs: NOW_MS + 6 * HOUR_MS, heightFt: 4.2 },
    ];

    await renderSheet(ST_PETERSBURG, await createExtremesDevice(extremes));

    expect(screen.getByLabelText('Tide, 0.5 ft, rising')).toBeOnTheScreen();
    expect(screen.getByText('Next high tide 4:00 pm (4.2 ft)')).toBeOnTheScreen();
  });

  test('shows rain, cloud and visibility', async () => {
    await renderForecast({ rainInPerH: 0.05, cloudCoverPercent: 80, airVisibilityNm: 4 });

    expect(screen.getByLabelText('Sky, Light rain, 0.05 in/h, 80% cloud')).toBeOnTheScreen();
    expect(screen.getByLabelText('Visibility, 4 nm')).toBeOnTheScreen();
  });

  test('uses the units of the profile', async () => {
    const device = await createDevice(createForecastProviders());
    await updateProfile(device.store, { units: 'metric' });

    await renderSheet(OFF_TAMPA_BAY, device);

    expect(screen.getByLabelText(/^Waves, [\d.]+ m,/)).toBeOnTheScreen();
    expect(screen.queryByText(/\bft\b|°F/)).toBeNull();
  });

  test('says why it has no tide offshore', async () => {
    await renderSheet({ lat: 26.1, lon: -83.9 });

    expect(screen.getByLabelText('Tide, not available, no station')).toBeOnTheScreen();
  });

  test('says that land has no marine data', async () => {
    await renderSheet({ lat: 28.54, lon: -81.38 });

    expect(screen.getByText('No marine data at this point')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waves, not available')).toBeOnTheScreen();
  });

  test('says how far from a bay the waves are sampled', async () => {
    await renderSheet(OLD_TAMPA_BAY);

    expect(screen.getAllByText(/Waves are for open water [\d.]+ nm away/)).not.toHaveLength(0);
  });

  test('leads with the wind in a bay, and labels the waves as those of open water', async () => {
    await renderSheet(OLD_TAMPA_BAY);

    const readings = screen.getAllByLabelText(/^(Waves|Wind|Open-water waves), \d/);
    expect(readings).toHaveLength(2);
    expect(readings[0]).toHaveAccessibleName(/^Wind/);
    expect(readings[1]).toHaveAccessibleName(/^Open-water waves/);
  });

  test('names the time zone when the phone is in another', async () => {
    await renderSheet(OFF_TAMPA_BAY, await createDevice(FAILING_GRID_PROVIDERS, 'America/Denver'));

    expect(screen.getByText('Now, 10:00 am EST')).toBeOnTheScreen();
  });
});

describe('the selected time', () => {
  // 8 kt now, and 1 kt more every 3 hours.
  const RISING_WIND = { windEastKt: (hour) => 8 + hour / 3, gustKt: 0 };

  let device;

  beforeAll(async () => {
    const getWaveHeightFt = (hour) => (hour === 12 ? 2.5 : 1);
    device = await createDevice(
      createForecastProviders({ ...RISING_WIND, waveHeightFt: getWaveHeightFt }),
    );
  });

  function renderAtSliderHour(hour) {
    return renderSheet(OFF_TAMPA_BAY, device, { selectedTimeMs: NOW_MS + hour * HOUR_MS });
  }

  test("starts at the slider's last step, which has numbers", async () => {
    await renderAtSliderHour(168);

    expect(screen.getByText('Thu, Jan 14, 10:00 am')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wind, 64 kt, W,/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Thu, Jan 14, wind up to/)).toBeSelected();
  });

  test('returns to the present together with the map', async () => {
    await renderAtSliderHour(48);

    pressButton('Back to Now');

    expect(screen.getByText('Now, 10:00 am')).toBeOnTheScreen();
    expect(getLayerState(device.store).selectedTimeMs).toBeNull();
  });

  test('moves every section to a picked day', async () => {
    await renderAtSliderHour(0);
    const todayTitles = listExtremeTitles();

    pressButton(/^Tomorrow, wind/);

    expect(screen.getByText('Tomorrow, 7:00 am')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wind, 15 kt/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Timeline for Tomorrow')).toBeOnTheScreen();
    expect(listExtremeTitles()).not.toEqual(todayTitles);
    expect(screen.getByText('Fri: Calm.')).toBeOnTheScreen();
    expect(screen.queryByText('Buoys and tide gauge')).toBeNull();
  });

  test('a drag along the timeline reads every row at one time', async () => {
    await renderAtSliderHour(0);

    await fireDragEvent('onUpdate', 22);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '10:00 pm' });
    expect(screen.getByLabelText('Wind: W 12 kt, gusts 12')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Waves: 2.5 ft/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Fish activity 4 of 4: Dark')).toBeOnTheScreen();
  });

  test('the end of a drag selects its time, and the nearest step on the map', async () => {
    await renderAtSliderHour(0);

    await fireDragEvent('onEnd', 15.5);

    expect(screen.getByText('Today, 3:30 pm')).toBeOnTheScreen();
    expect(getLayerState(device.store).selectedTimeMs).toBe(Date.parse('2027-01-07T16:00-05:00'));
  });

  test('a screen reader moves the timeline by an hour', async () => {
    await renderCalmForecast();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByText('Today, 11:00 am')).toBeOnTheScreen();
  });
});

describe('the verdict', () => {
  test("says when a calm morning passes the user's limits", async () => {
    await renderForecast({ windEastKt: (hour) => (hour < 6 ? 8 : 20) });

    expect(screen.getByText('Within your limits')).toBeOnTheScreen();
    expect(screen.getByText('Over them by 3 pm · No marine advisories')).toBeOnTheScreen();
  });

  test('names what is over the limits', async () => {
    await renderForecast({ waveHeightFt: 5 });

    expect(screen.getByText('Over your limits: waves')).toBeOnTheScreen();
  });

  test('judges a bay without the open-water waves, but mentions them', async () => {
    await renderSheet(
      OLD_TAMPA_BAY,
      await createDevice(createForecastProviders({ waveHeightFt: 5 })),
    );

    expect(screen.getByText('Within your limits')).toBeOnTheScreen();
    expect(screen.getByText(/^Open-water waves are over your limit/)).toBeOnTheScreen();
  });

  test('leads with a thunder signal on a calm day', async () => {
    await renderForecast({ thunderSignal: 1 });

    expect(screen.getByText(/^Otherwise within your limits/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sky: Thunderstorms possible')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tomorrow, .*Thunderstorms possible$/)).toBeOnTheScreen();
  });

  test('says nothing of storms without a signal', async () => {
    await renderCalmForecast();

    expect(screen.queryByText(/storm|thunder/i)).toBeNull();
  });

  test('is never "within your limits" beyond the forecast', async () => {
    await renderCalmForecast();

    await selectDate('2027-01-20');

    expect(screen.getByText('No forecast')).toBeOnTheScreen();
  });

  test('gives no all-clear for a past time', async () => {
    await renderCalmForecast();

    await fireDragEvent('onEnd', 6);

    expect(screen.getByText('This time has passed')).toBeOnTheScreen();
    expect(screen.queryByText(/No marine advisories/)).toBeNull();
  });
});

describe('the ocean model', () => {
  const OFFSHORE = { lat: 27.2, lon: -83.6 };
  const VALUES = { currentEastKt: 1.2, currentNorthKt: 0, sstF: (hour) => (hour < 24 ? 70 : 73) };

  let device;

  beforeAll(async () => {
    device = await createDevice(createForecastProviders(VALUES));
  });
  beforeEach(() => renderSheet(OFFSHORE, device));

  test('gives a later day a water temperature that is labelled as a forecast', async () => {
    await selectDate('2027-01-10');

    expect(screen.getByLabelText('Water, 73.0 °F, forecast')).toBeOnTheScreen();
  });

  test('gives the timeline its surface current', () => {
    expect(screen.getByLabelText('Surface current: 1.2 kt toward E')).toBeOnTheScreen();
  });

  test('has no water temperature after its end', async () => {
    await selectDate('2027-01-14');

    expect(screen.getByLabelText('Water, not available, no forecast')).toBeOnTheScreen();
  });

  test('says when its current ends', async () => {
    await selectDate('2027-01-14');
    expandDetails('Currents');

    expect(await screen.findByText(/^Forecast ends /)).toBeOnTheScreen();
  });
});

describe('the first download', () => {
  async function listDownloadedIds(element) {
    const device = await createDevice();
    const readDocument = jest.spyOn(device.services.remoteConditions, 'readDocument');
    await renderOnDevice(device, element);
    return readDocument.mock.calls.map(([key]) => getCacheId(key)).join();
  }

  test('omits the surface current and the coarse depths beside a current station', async () => {
    const cacheIds = await listDownloadedIds(<StatefulSheet position={OFF_TAMPA_BAY} />);

    expect(cacheIds).toContain('depth_fine');
    expect(cacheIds).not.toMatch(/tile_currents|depth_coarse/);
  });

  test('falls back to the coarse depths if the fine ones fail', async () => {
    const fetchDepth = (key) =>
      key.level === 'fine' ? rejectFetch() : MEMOIZED_PROVIDERS.depth(key);
    await renderSheet(
      OFF_TAMPA_BAY,
      await createDevice({ ...FAILING_GRID_PROVIDERS, depth: fetchDepth }),
    );

    expect(await screen.findByText(/ W · about \d+ ft$/)).toBeOnTheScreen();
  });

  test('has no depth tile for a spot with its own depth', async () => {
    const cacheIds = await listDownloadedIds(
      <StatefulSheet position={OFF_TAMPA_BAY} depthFt={12} />,
    );

    expect(screen.getByText(/ W · 12 ft$/)).toBeOnTheScreen();
    expect(cacheIds).not.toContain('depth_');
  });
});

describe('advisories', () => {
  const advisory = {
    id: 'advisory-1',
    event: 'Small Craft Advisory',
    description: 'North winds\n20 to 25 kt.',
    endMs: NOW_MS + 6 * HOUR_MS,
  };

  test('an advisory expands to its full text', async () => {
    await renderZoneTexts(OFF_TAMPA_BAY, await createDevice(createZoneProviders([advisory])));

    fireEvent.press(screen.getByText('until 4:00 pm'));

    expect(screen.getByText('North winds 20 to 25 kt.')).toBeOnTheScreen();
  });

  test('an advisory is not shown on a day after its end', async () => {
    await renderForecast({}, [advisory]);

    pressButton('Next day');

    expect(screen.queryByText('Small Craft Advisory')).toBeNull();
    expect(screen.getByText('No advisories issued yet')).toBeOnTheScreen();
  });

  test('an advisory that begins in two hours replaces the all-clear', async () => {
    await renderForecast({}, [{ ...advisory, onsetMs: NOW_MS + 2 * HOUR_MS }]);

    expect(screen.getByText('from 12:00 pm')).toBeOnTheScreen();
    expect(screen.queryByText(/No marine advisories/)).toBeNull();
  });

  test('a warning that is only a forecast headline does not read as none', async () => {
    await renderZoneTexts(
      OFF_TAMPA_BAY,
      await createDevice(createZoneProviders([], ['GALE WARNING'])),
    );

    expect(screen.getByText('Gale Warning')).toBeOnTheScreen();
    expect(screen.queryByText(/No marine advisories/)).toBeNull();
  });

  test.each(['advisories', 'zonePolygons', 'marineForecast'])(
    'a failed %s source reads as unavailable',
    async (type) => {
      const providers = { ...createZoneProviders([]), [type]: rejectFetch };

      await renderZoneTexts(OFF_TAMPA_BAY, await createDevice(providers));

      expect(screen.getByText(/Advisories unavailable/)).toBeOnTheScreen();
    },
  );
});

describe('tides', () => {
  test('Cedar Run, a subordinate station, has a curve marked as estimated', async () => {
    await renderSheet(findStation('tide', '8533941'));

    expect(screen.getByLabelText('48-hour tide curve for Cedar Run')).toBeOnTheScreen();
    expect(screen.getByText('Estimated curve')).toBeOnTheScreen();
  });

  test('stations 8724405 and 8724378, in one 0.1° cell, each have their own tides', async () => {
    await renderSheet(findStation('tide', '8724405'));
    const saddlebunchTitles = listExtremeTitles();

    fireEvent.press(screen.getByLabelText(/^Tide station, Saddlebunch Keys, Channel No. 3/));
    fireEvent.press(await screen.findByText('Perky'));
    await screen.findByLabelText('48-hour tide curve for Perky');
    await waitUntilLoaded();

    expect(listExtremeTitles().filter((title) => saddlebunchTitles.includes(title))).toEqual([]);
  });

  test('a day with a single high and a negative low lists exactly those', async () => {
    const extremes = [
      { kind: 'high', timeMs: Date.parse('2027-03-09T21:40-05:00'), heightFt: 2.2 },
      { kind: 'low', timeMs: Date.parse('2027-03-10T08:15-05:00'), heightFt: -0.7 },
      { kind: 'high', timeMs: Date.parse('2027-03-10T22:30-05:00'), heightFt: 2.3 },
      { kind: 'low', timeMs: Date.parse('2027-03-11T09:05-05:00'), heightFt: -0.6 },
    ];
    await renderSheet(ST_PETERSBURG, await createExtremesDevice(extremes));

    await selectDate('2027-03-10');

    expect(listExtremeTitles()).toEqual(['Low · 8:15 am', 'High · 10:30 pm']);
    expect(screen.getByText('Next low tide 8:15 am (-0.7 ft)')).toBeOnTheScreen();
  });

  test('scrubbing to the end of the curve reads the time and height 42 hours ahead', async () => {
    await renderSheet(ST_PETERSBURG);

    await act(async () => getByGestureTestId('chart-scrub').handlers.onUpdate({ x: 1000 }));

    expect(screen.getByText(/^Sat, Jan 9, 4:00 am · -?\d\.\d ft$/)).toBeOnTheScreen();
  });

  test('a point first opened offline has a tide and a current, both marked as computed', async () => {
    const device = await createDevice();
    device.services.network.setState('offline');

    await renderSheet(OFF_TAMPA_BAY, device);

    expect(listExtremeTitles()).toHaveLength(4);
    expect(screen.getByText(/^Tide at .* \(computed\)$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Current \(computed\): /)).toBeOnTheScreen();
  });

  test('a point that counts as inland lets the user choose a station', async () => {
    await renderSheet({ lat: 28.54, lon: -81.38 });

    fireEvent.press(screen.getByText('No tide station nearby'));
    fireEvent.press(await screen.findByText('Cocoa Beach'));
    await waitUntilLoaded();

    expect(await screen.findByLabelText(/^48-hour tide curve for Cocoa Beach/)).toBeOnTheScreen();
  });

  test('a station with a gauge shows the observed level', async () => {
    const waterLevel = createFixedProvider({ timeMs: NOW_MS, heightFt: 5.5 });

    await renderSheet(ST_PETERSBURG, await createDevice({ ...FAILING_GRID_PROVIDERS, waterLevel }));
    expandDetails('Buoys and tide gauge');

    expect(screen.getByText('Tide 5.5 ft')).toBeOnTheScreen();
    expect(screen.getByText(/ ft above predicted/)).toBeOnTheScreen();
  });
});

describe('details', () => {
  test.each([
    ['Official marine forecast', /^Tonight$/],
    ['Water', /^Clarity · About \d+ ft$/],
    ['Currents', /^Peak (flood|ebb)$/],
    ['Currents', /^Surface current · [\d.]+ kt toward/],
    ['Sun and moon', /^Sunrise 7:2\d am$/],
    ['Buoys and tide gauge', /^Waves \d+\.\d ft/],
  ])('"%s" expands to %s', async (title, expectedText) => {
    await renderSheet(OFF_TAMPA_BAY);
    expect(screen.queryByText(expectedText)).toBeNull();

    expandDetails(title);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  test('a peak current has its speed, direction and time', async () => {
    await renderSheet(OFF_TAMPA_BAY);

    expandDetails('Currents');

    await screen.findAllByText('Peak ebb');
    expect(screen.root).toHaveTextContent(/Peak ebb[\d.]+ kt toward [NESW]+\d+:\d\d [ap]m/);
  });

  test('a solunar period that crosses midnight has its true times on both days', async () => {
    await renderSheet(OFF_TAMPA_BAY);
    expandDetails('Sun and moon');
    expect(screen.getByText(/^Wed 11:0\d pm – 1:0\d am/)).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('Previous day'));
    await waitUntilLoaded();

    expect(screen.getByText(/11:0\d pm – Thu 1:0\d am$/)).toBeOnTheScreen();
  });

  test('a forecast day expands to eight 3-hour steps, each with its pressure trend', async () => {
    await renderSheet(OFF_TAMPA_BAY);

    pressButton(/^Wed, Jan 13, wind/);
    expandDetails('3-hour forecast');

    expect(
      screen.getAllByLabelText(/^\d+ [ap]m, wind [NESW]+ \d+ kt.* inHg, (rising|falling|steady)$/),
    ).toHaveLength(8);
  });
});

describe('a failed source', () => {
  test('leaves the other sections intact', async () => {
    await renderSheet(OFF_TAMPA_BAY, await createDevice({ tile: rejectFetch }));

    expect(screen.getByText('Couldn’t update forecast, water')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^48-hour tide curve/)).toBeOnTheScreen();
    expect(screen.queryByText('No marine data at this point')).toBeNull();
  });

  test('loads when the user tries again', async () => {
    const buoys = jest.fn(rejectFetch);
    await renderSheet(OFF_TAMPA_BAY, await createDevice({ buoys }));
    buoys.mockImplementation(MEMOIZED_PROVIDERS.buoys);

    fireEvent.press(screen.getByText('Try Again'));
    expandDetails('Buoys and tide gauge');

    expect(await screen.findByText(/^Waves \d+\.\d ft/)).toBeOnTheScreen();
  });
});

test('a point outside the covered waters names those waters', async () => {
  await renderSheet({ lat: 35, lon: -50 });

  expect(screen.getByText(COVERAGE_TEXT, { exact: false })).toBeOnTheScreen();
});

describe('a cached point', () => {
  test('states the true age of advisories when the clock is a day behind', async () => {
    const device = await cacheConditions(renderZoneTexts, OFF_TAMPA_BAY, createZoneProviders([]));
    const serverTimeMs = NOW_MS + 20 * HOUR_MS;
    device.services.clock.setTimeMs(serverTimeMs - 24 * HOUR_MS);
    await recordServerTime(device.store, serverTimeMs);
    device.services.network.setState('offline');

    await renderZoneTexts(OFF_TAMPA_BAY, device);

    expect(screen.getByText(/last checked 20 h ago/)).toBeOnTheScreen();
    expect(screen.queryByText(/No marine advisories/)).toBeNull();
  });

  test('renders with no request', async () => {
    const device = await cacheConditions(renderSheet, OFF_TAMPA_BAY);
    const refreshKeys = jest.spyOn(device.services.remoteConditions, 'refreshKeys');

    await renderSheet(OFF_TAMPA_BAY, device);

    expect(screen.getByLabelText(/^Waves, \d/)).toBeOnTheScreen();
    expect(refreshKeys).not.toHaveBeenCalled();
  });

  test('has one age and one Try Again offline, and does not claim that there are no advisories', async () => {
    const device = await cacheConditions(renderSheet, OFF_TAMPA_BAY, createForecastProviders());
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);

    await renderSheet(OFF_TAMPA_BAY, device);

    expect(screen.getByLabelText(/^Waves, \d/)).toBeOnTheScreen();
    expect(screen.getByText(/Updated /)).toHaveTextContent('Offline · Updated 30 h ago');
    expect(screen.getAllByText('Try Again')).toHaveLength(1);
    expect(screen.getByText(/Advisories unavailable/)).toBeOnTheScreen();
  });

  test('omits the "Today" and "Tonight" of the previous day', async () => {
    const device = await cacheConditions(renderZoneTexts, OFF_TAMPA_BAY, createZoneProviders([]));
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);

    await renderZoneTexts(OFF_TAMPA_BAY, device);
    expandDetails('Official marine forecast');

    expect(screen.getByText('Fri Night')).toBeOnTheScreen();
    expect(screen.queryByText('Tonight')).toBeNull();
  });

  test('attributes a gap in its image to clouds, not to being offline', async () => {
    const device = await cacheConditions(
      renderSheet,
      OFF_TAMPA_BAY,
      createForecastProviders({ visibilityFt: NaN }),
    );
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);

    await renderSheet(OFF_TAMPA_BAY, device);
    expandDetails('Water');

    expect(screen.getAllByText(/^Under clouds/)).not.toHaveLength(0);
  });

  test('says that its official forecast has expired once every period has passed', async () => {
    const headlines = ['SMALL CRAFT ADVISORY IN EFFECT THROUGH FRIDAY MORNING'];
    const device = await cacheConditions(
      renderZoneTexts,
      OFF_TAMPA_BAY,
      createZoneProviders([], headlines),
    );
    device.services.network.setState('offline');
    device.services.clock.advanceTime(72 * HOUR_MS);

    await renderZoneTexts(OFF_TAMPA_BAY, device);

    expect(screen.getByText('This forecast has expired')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Tonight|Small Craft)/)).toBeNull();
  });
});

describe('beside a bay', () => {
  // The bay begins at longitude -82.76. Both points round to -82.8.
  const BAY_POINT = { lat: 27.6, lon: -82.755 };
  const OCEAN_POINT = { lat: 27.6, lon: -82.84 };
  const getCell = createCellLookup([
    buildOutline('GMZ830', { south: 27, west: -82.76, north: 28, east: -82.4 }, 'Tampa Bay waters'),
    buildOutline('GMZ853', { south: 27, west: -83.2, north: 28, east: -82.76 }, 'Coastal waters'),
  ]);
  const gale = { id: '1', event: 'Gale Warning', description: 'Gale.' };

  function createProviders(oceanAdvisories, bayAdvisories = []) {
    const providers = createZoneProviders(bayAdvisories);
    return {
      ...providers,
      zonePolygons: createFixedProvider(getCell(getZoneCellKey(BAY_POINT))),
      advisories: ({ zoneId }) =>
        zoneId === 'GMZ853' ? oceanAdvisories() : providers.advisories(),
    };
  }

  test('a point within 1 nm of the ocean shows its warning by name, and no all-clear', async () => {
    await renderZoneTexts(
      BAY_POINT,
      await createDevice(createProviders(createFixedProvider([gale]))),
    );

    expect(screen.getByRole('button', { name: /Gale Warning/ })).toHaveTextContent(
      /next zone: Coastal waters/,
    );
    expect(screen.queryByText(/No marine advisories/)).toBeNull();
  });

  test("a neighbor's warning comes before an advisory of the point's own zone", async () => {
    const advisory = { ...gale, event: 'Small Craft Advisory' };
    const providers = createProviders(createFixedProvider([gale]), [advisory]);

    await renderZoneTexts(BAY_POINT, await createDevice(providers));

    expect(screen.getAllByText(/Gale|Small Craft/)[0]).toHaveTextContent('Gale Warning');
  });

  test('the unavailable advisories of a neighbor do not read as none', async () => {
    await renderZoneTexts(BAY_POINT, await createDevice(createProviders(rejectFetch)));

    expect(screen.getByText(/Advisories unavailable/)).toBeOnTheScreen();
    expect(screen.getByText(/next zone: Coastal waters/)).toBeOnTheScreen();
  });

  test('a point that is first opened offline gets its own zone', async () => {
    const device = await cacheConditions(
      renderZoneTexts,
      BAY_POINT,
      createProviders(createFixedProvider([])),
    );
    device.services.network.setState('offline');

    await renderZoneTexts(OCEAN_POINT, device);
    expandDetails('Official marine forecast');

    expect(screen.getByText('Coastal waters')).toBeOnTheScreen();
  });
});

test('an offline area of release 1.0, which has no polygons, keeps its official forecast', async () => {
  const device = await openFormat1Device();
  device.services.network.setState('offline');

  await renderZoneTexts({ lat: 27.58, lon: -82.85 }, device);

  expandDetails('Official marine forecast');

  expect(await screen.findByText(/^Nearest zone/)).toBeOnTheScreen();
  expect(screen.getByText('Tonight')).toBeOnTheScreen();
});

describe('DayConditions', () => {
  test.each([
    ['2027-01-09', 1],
    ['2027-01-20', 0],
  ])('%s has tides, solunar periods and %d wind rows', async (date, expectedRowCount) => {
    const element = <DayConditions position={OFF_TAMPA_BAY} date={date} />;

    await renderOnDevice(sampleDevice, element);

    expect(listExtremeTitles()).not.toHaveLength(0);
    expect(screen.getByLabelText(/^Fish activity \d of 4: /)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Wind: /)).toHaveLength(expectedRowCount);
  });
});
