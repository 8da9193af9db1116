import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createFakeProviders } from '@dev/functions/providers/createFakeProviders';
import { COVERAGE_TEXT } from '@domain/conditions/coverage';
import { findStation } from '@domain/conditions/stations';
import { HOUR_MS } from '@domain/durations';
import { getZoneCellKey } from '@domain/zones/zoneCells';
import { createFixedProvider, failingProvider } from '@tests/support/fixedProviders';
import { openFormat1Device } from '@tests/support/format1/format1Device';
import { buildOutline, createCellLookup } from '@tests/support/zones';
import { ConditionsReport } from '@/conditions/components/ConditionsReport';
import { DayConditions } from '@/conditions/components/DayConditions';
import { updateProfile } from '@/store/profile';
import { recordServerTime } from '@/store/serverClock';
import { StoreProvider } from '@/store/StoreContext';
import { UiProvider } from '@/ui/UiProvider';

const NOW_MS = Date.parse('2027-01-07T10:00-05:00');
const OFF_TAMPA_BAY = { lat: 27.6, lon: -82.9 };
const OLD_TAMPA_BAY = { lat: 27.95, lon: -82.63 };
const ST_PETERSBURG = findStation('tide', '8726520');

function createDevice(providers = {}, timeZone?) {
  return signUpInMemory({ timeMs: NOW_MS, timeZone, providers });
}

function createZoneProviders(advisories, headlines = []) {
  const periods = ['TODAY', 'TONIGHT', 'FRI', 'FRI NIGHT'].map((name) => ({ name, text: 'Calm.' }));
  return {
    advisories: createFixedProvider(advisories),
    marineForecast: createFixedProvider({ headlines, periods }, NOW_MS),
  };
}

function StatefulReport({ position }) {
  const [stationId, setStationId] = useState();
  return (
    <ConditionsReport
      position={position}
      tideStationId={stationId}
      onTideStationChange={setStationId}
    />
  );
}

function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryAllByText(/…/).length).toBe(0));
}

function startRendering(device, element) {
  render(
    <StoreProvider store={device.store}>
      <UiProvider mode="day">{element}</UiProvider>
    </StoreProvider>,
  );
}

async function renderOnDevice(device, element) {
  startRendering(device, element);
  await waitUntilLoaded();
}

async function renderReport(position, device?) {
  await renderOnDevice(device ?? (await createDevice()), <StatefulReport position={position} />);
}

async function cacheReport(position, providers?) {
  const device = await createDevice(providers);
  await renderReport(position, device);
  screen.unmount();
  await restartDevice(device);
  return device;
}

function listExtremeTitles() {
  return screen.getAllByText(/^(High|Low) · /).map((element) => element.props.children);
}

describe('summary', () => {
  test('shows waves, wind, tide, water, air and pressure', async () => {
    await renderReport(OFF_TAMPA_BAY);

    expect(screen.getByLabelText(/^Waves, \d+\.\d ft, [NESW]+, \d+ s$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wind, \d+ kt, [NESW]+, gusts \d+$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tide, -?\d\.\d ft rising, high /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Water, \d+\.\d °F, \d+ \w+ ago$/)).toBeOnTheScreen();
    expect(screen.getByText(/Air \d+ °F · Pressure [\d.]+ inHg, \w+$/)).toBeOnTheScreen();
  });

  test('uses the units of the profile', async () => {
    const device = await createDevice(createZoneProviders([]));
    await updateProfile(device.store, { units: 'metric' });

    await renderReport(OFF_TAMPA_BAY, device);

    expect(screen.getByLabelText(/^Waves, [\d.]+ m,/)).toBeOnTheScreen();
    expect(screen.queryByText(/\bft\b|°F/)).toBeNull();
  });

  test('says why it has no tide offshore', async () => {
    await renderReport({ lat: 26.1, lon: -83.9 });

    expect(screen.getByLabelText('Tide, not available, no station')).toBeOnTheScreen();
  });

  test('says that land has no marine data', async () => {
    await renderReport({ lat: 28.54, lon: -81.38 });

    expect(screen.getByText('No marine data at this point')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waves, not available')).toBeOnTheScreen();
  });

  test('says how far from a bay the waves are sampled', async () => {
    await renderReport(OLD_TAMPA_BAY);

    expect(screen.getAllByText(/Waves are for open water [\d.]+ nm away/)).not.toHaveLength(0);
  });

  test('leads with the wind in a bay, and labels the waves as those of open water', async () => {
    await renderReport(OLD_TAMPA_BAY);

    const readings = screen.getAllByLabelText(/^(Waves|Wind|Open-water waves), \d/);
    expect(readings).toHaveLength(2);
    expect(readings[0]).toHaveAccessibleName(/^Wind/);
    expect(readings[1]).toHaveAccessibleName(/^Open-water waves/);
  });

  test('names the station of its tide', async () => {
    await renderReport({ lat: 39.85, lon: -74.07 });

    expect(screen.getByText(/^Tide at Seaside Heights, Ocean\sAir/)).toBeOnTheScreen();
  });

  test('names the time zone when the phone is in another', async () => {
    await renderReport(OFF_TAMPA_BAY, await createDevice({}, 'America/Denver'));

    expect(screen.getByText(/^Sunrise 7:2\d am/)).toBeOnTheScreen();
    expect(screen.getAllByText(/Times in EST/)).not.toHaveLength(0);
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
    await renderReport(OFF_TAMPA_BAY, await createDevice(createZoneProviders([advisory])));

    fireEvent.press(screen.getByText('until 4:00 pm'));

    expect(screen.getByText('North winds 20 to 25 kt.')).toBeOnTheScreen();
  });

  test('an ended advisory is hidden', async () => {
    const providers = createZoneProviders([{ ...advisory, endMs: NOW_MS - 1 }]);

    await renderReport(OFF_TAMPA_BAY, await createDevice(providers));

    expect(screen.getByText('No marine advisories')).toBeOnTheScreen();
  });

  test('a warning that is only a forecast headline does not read as none', async () => {
    await renderReport(
      OFF_TAMPA_BAY,
      await createDevice(createZoneProviders([], ['GALE WARNING'])),
    );

    expect(screen.getAllByText('Gale Warning')).toHaveLength(2);
    expect(screen.queryByText('No marine advisories')).toBeNull();
  });

  test.each(['advisories', 'zonePolygons', 'marineForecast'])(
    'a failed %s source reads as unavailable',
    async (type) => {
      const providers = { ...createZoneProviders([]), [type]: failingProvider };

      await renderReport(OFF_TAMPA_BAY, await createDevice(providers));

      expect(screen.getByText('Advisories unavailable')).toBeOnTheScreen();
    },
  );
});

describe('tides', () => {
  test('Cedar Run, a subordinate station, has a curve marked as estimated', async () => {
    await renderReport(findStation('tide', '8533941'));

    expect(screen.getByLabelText('48-hour tide curve for Cedar Run')).toBeOnTheScreen();
    expect(screen.getByText('Estimated curve')).toBeOnTheScreen();
  });

  test('stations 8724405 and 8724378, in one 0.1° cell, each have their own tides', async () => {
    await renderReport(findStation('tide', '8724405'));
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
    const providers = { tideExtremes: createFixedProvider(extremes), tideCurve: failingProvider };
    await renderReport(ST_PETERSBURG, await createDevice(providers));

    fireEvent(screen.getByLabelText('Tide date'), 'change', Date.parse('2027-03-10T12:00-05:00'));
    await waitUntilLoaded();

    expect(listExtremeTitles()).toEqual(['Low · 8:15 am', 'High · 10:30 pm']);
    expect(screen.getByText('-0.7 ft')).toBeOnTheScreen();
  });

  test('scrubbing to the end of the curve reads the time and height 42 hours ahead', async () => {
    await renderReport(ST_PETERSBURG);

    await act(async () => getByGestureTestId('chart-scrub').handlers.onUpdate({ x: 1000 }));

    expect(screen.getByText(/^Sat, Jan 9, 4:00 am · -?\d\.\d ft$/)).toBeOnTheScreen();
  });

  test('a point first opened offline has a tide and a current, both marked as computed', async () => {
    const device = await createDevice();
    device.services.network.setState('offline');

    await renderReport(OFF_TAMPA_BAY, device);

    expect(listExtremeTitles()).toHaveLength(4);
    expect(screen.getByText(/^Slack · /)).toBeOnTheScreen();
    expect(screen.getAllByText('Computed')).toHaveLength(2);
  });

  test('a tidal lake that counts as inland lets the user choose a station', async () => {
    await renderReport({ lat: 30.2, lon: -90.1 });

    fireEvent.press(screen.getByText('No tide station nearby'));
    fireEvent.press(await screen.findByText(/^New Canal/));
    await waitUntilLoaded();

    expect(await screen.findByLabelText(/^48-hour tide curve for New Canal/)).toBeOnTheScreen();
  });

  test('a station with a gauge shows the observed level', async () => {
    const waterLevel = createFixedProvider({ timeMs: NOW_MS, heightFt: 5.5 });

    await renderReport(ST_PETERSBURG, await createDevice({ waterLevel }));

    expect(await screen.findByText('5.5 ft')).toBeOnTheScreen();
    expect(screen.getByText(/ ft above predicted$/)).toBeOnTheScreen();
  });
});

describe('other sections', () => {
  test('show the current, buoys, water color, clarity and solunar rating', async () => {
    await renderReport(OFF_TAMPA_BAY);

    expect(screen.getByText(/^Slack · /)).toBeOnTheScreen();
    expect(screen.getByText(/^Peak (flood|ebb) · /)).toBeOnTheScreen();
    expect(screen.getByText(/^Waves \d+\.\d ft/)).toBeOnTheScreen();
    expect(screen.getByText(/^Color · \w/)).toBeOnTheScreen();
    expect(screen.getByText(/^Clarity · About \d+ ft$/)).toBeOnTheScreen();
    expect(screen.getByText('Fish activity · 4 of 4')).toBeOnTheScreen();
  });

  test('a solunar period that crosses midnight has its true times on both days', async () => {
    await renderReport(OFF_TAMPA_BAY);
    expect(screen.getByText(/^Wed 11:0\d pm – 1:0\d am/)).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('Previous day'));
    await waitUntilLoaded();

    expect(screen.getByText(/11:0\d pm – Thu 1:0\d am$/)).toBeOnTheScreen();
  });

  test('a forecast day expands to eight 3-hour steps, each with its pressure trend', async () => {
    await renderReport(OFF_TAMPA_BAY);

    fireEvent.press(screen.getByLabelText(/^Wed, Jan 13, wind/));

    expect(
      screen.getAllByLabelText(/^\d+ [ap]m, wind \d+ kt.* inHg, (rising|falling|steady)$/),
    ).toHaveLength(8);
  });

  test('the forecast says that it has no water temperature', async () => {
    await renderReport(OFF_TAMPA_BAY);

    expect(screen.getByText(/Water temperature is measured, not forecast/)).toBeOnTheScreen();
  });

  test('the official forecast expands to every period', async () => {
    await renderReport(OFF_TAMPA_BAY, await createDevice(createZoneProviders([])));

    fireEvent.press(screen.getByText('Show all 4 periods'));

    expect(screen.getByText('Fri Night')).toBeOnTheScreen();
  });
});

describe('a failed source', () => {
  test('leaves the other sections intact', async () => {
    await renderReport(OFF_TAMPA_BAY, await createDevice({ tile: failingProvider }));

    expect(screen.getByText('Couldn’t load the forecast')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^48-hour tide curve/)).toBeOnTheScreen();
    expect(screen.queryByText('No marine data at this point')).toBeNull();
  });

  test('loads when the user tries again', async () => {
    const buoys = jest.fn(failingProvider);
    await renderReport(OFF_TAMPA_BAY, await createDevice({ buoys }));
    buoys.mockImplementation(createFakeProviders(() => NOW_MS).buoys);

    fireEvent.press(screen.getByLabelText('Try Again: buoy readings'));

    expect(await screen.findByText(/^Waves \d+\.\d ft/)).toBeOnTheScreen();
  });
});

test('a point outside the covered waters names those waters', async () => {
  await renderReport({ lat: 35, lon: -50 }, await createDevice());

  expect(screen.getByText(COVERAGE_TEXT, { exact: false })).toBeOnTheScreen();
});

describe('a cached report', () => {
  test('states the true age of advisories when the clock is a day behind', async () => {
    const device = await cacheReport(OFF_TAMPA_BAY, createZoneProviders([]));
    const serverTimeMs = NOW_MS + 20 * HOUR_MS;
    device.services.clock.setTimeMs(serverTimeMs - 24 * HOUR_MS);
    await recordServerTime(device.store, serverTimeMs);
    device.services.network.setState('offline');

    await renderReport(OFF_TAMPA_BAY, device);

    expect(screen.getByText(/last checked 20 h ago/)).toBeOnTheScreen();
    expect(screen.queryByText('No marine advisories')).toBeNull();
  });

  test('renders with no request', async () => {
    const device = await cacheReport(OFF_TAMPA_BAY);
    const refreshKeys = jest.spyOn(device.services.remoteConditions, 'refreshKeys');

    await renderReport(OFF_TAMPA_BAY, device);

    expect(screen.getByLabelText(/^Waves, \d/)).toBeOnTheScreen();
    expect(refreshKeys).not.toHaveBeenCalled();
  });

  test('states its age offline, and does not claim that there are no advisories', async () => {
    const device = await cacheReport(OFF_TAMPA_BAY, createZoneProviders([]));
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);

    await renderReport(OFF_TAMPA_BAY, device);

    expect(screen.getByLabelText(/^Waves, \d/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Offline · Updated 30 h ago/)).not.toHaveLength(0);
    expect(screen.getByText('Advisories unavailable')).toBeOnTheScreen();
  });

  test('omits the "Today" and "Tonight" of the previous day', async () => {
    const device = await cacheReport(OFF_TAMPA_BAY, createZoneProviders([]));
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);

    await renderReport(OFF_TAMPA_BAY, device);

    expect(screen.getByText('Fri Night')).toBeOnTheScreen();
    expect(screen.queryByText('Tonight')).toBeNull();
  });

  test('attributes a gap in its image to clouds, not to being offline', async () => {
    const tile = async (key) => {
      const result = await createFakeProviders(() => NOW_MS).tile(key);
      if (key.layer !== 'clarity') return result;
      const visibilityFt = result.payload.values.visibilityFt.map(() => NaN);
      return { ...result, payload: { ...result.payload, values: { visibilityFt } } };
    };
    const device = await cacheReport(OFF_TAMPA_BAY, { tile });
    device.services.network.setState('offline');
    device.services.clock.advanceTime(30 * HOUR_MS);

    await renderReport(OFF_TAMPA_BAY, device);

    expect(screen.getAllByText(/^Under clouds/)).not.toHaveLength(0);
  });

  test('says that its official forecast has expired once every period has passed', async () => {
    const headlines = ['SMALL CRAFT ADVISORY IN EFFECT THROUGH FRIDAY MORNING'];
    const device = await cacheReport(OFF_TAMPA_BAY, createZoneProviders([], headlines));
    device.services.network.setState('offline');
    device.services.clock.advanceTime(72 * HOUR_MS);

    await renderReport(OFF_TAMPA_BAY, device);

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

  function createProviders(oceanAdvisories) {
    const providers = createZoneProviders([]);
    return {
      ...providers,
      zonePolygons: createFixedProvider(getCell(getZoneCellKey(BAY_POINT))),
      advisories: ({ zoneId }) =>
        zoneId === 'GMZ853' ? oceanAdvisories() : providers.advisories(),
    };
  }

  test('a point within 1 nm of the ocean shows its warning by name, and no all-clear', async () => {
    await renderReport(BAY_POINT, await createDevice(createProviders(createFixedProvider([gale]))));

    expect(screen.getByRole('button', { name: /Gale Warning/ })).toHaveTextContent(
      /next zone: Coastal waters/,
    );
    expect(screen.queryByText('No marine advisories')).toBeNull();
  });

  test('the unavailable advisories of a neighbor do not read as none', async () => {
    await renderReport(BAY_POINT, await createDevice(createProviders(failingProvider)));

    expect(screen.getByText('Advisories unavailable')).toBeOnTheScreen();
    expect(screen.getByText('next zone: Coastal waters')).toBeOnTheScreen();
  });

  test('a point that is first opened offline gets its own zone', async () => {
    const device = await cacheReport(BAY_POINT, createProviders(createFixedProvider([])));
    device.services.network.setState('offline');

    await renderReport(OCEAN_POINT, device);

    expect(screen.getByText('Coastal waters')).toBeOnTheScreen();
  });
});

test('an offline area of release 1.0, which has no polygons, keeps its official forecast', async () => {
  const device = await openFormat1Device();
  device.services.network.setState('offline');

  await renderReport({ lat: 27.58, lon: -82.85 }, device);

  expect(await screen.findByText(/^Nearest zone/)).toBeOnTheScreen();
  expect(screen.getByText('Tonight')).toBeOnTheScreen();
});

describe('DayConditions', () => {
  test.each([
    ['2027-01-09', 1],
    ['2027-01-20', 0],
  ])('%s has tides, solunar periods and %d forecast days', async (date, expectedDayCount) => {
    const element = <DayConditions position={OFF_TAMPA_BAY} date={date} />;

    await renderOnDevice(await createDevice(), element);

    expect(screen.getByLabelText(/^24-hour tide curve/)).toBeOnTheScreen();
    expect(screen.getByText('Major periods')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/, wind \d/)).toHaveLength(expectedDayCount);
  });
});
