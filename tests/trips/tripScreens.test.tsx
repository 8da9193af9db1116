import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { buildCatchFields, buildTripFields } from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { deleteRecord, getRecord, getRecords, saveRecord } from '@/store/records';
import { defineTrackTask } from '@/trips/recording/defineTrackTask';
import { saveTrack } from '@/trips/trackRecords';
import { buildFixes, deliverTrack, saveBoat, startBoatTrip } from './tripSupport';

const NOW_MS = Date.UTC(2026, 6, 1, 20);

let device;

function saveTrip(ageDays, fields) {
  const startAt = NOW_MS - ageDays * DAY_MS;
  const times = { startAt, endAt: startAt + 4 * HOUR_MS, createdAt: startAt };
  return saveRecord(
    device.store,
    'trips',
    `trip-${ageDays}`,
    buildTripFields({ ...times, ...fields }),
  );
}

async function openNewTrip() {
  await renderApp(device, '/trips');
  await pressButton('Add trip');
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: NOW_MS });
  await saveBoat(device, { engineHoursReadAt: NOW_MS - 10 * DAY_MS });
});

describe('entering fuel after two trips with none', () => {
  beforeEach(async () => {
    await saveTrip(1, { distanceNm: 40 });
    await saveTrip(2, { distanceNm: 40 });
    await openNewTrip();
    await fillField('Distance', '40');
    await fillField('Fuel added', '60');
    await fillField('Fuel price', '5');
  });

  test('requires an answer to what the fuel covers', async () => {
    await pressButton('Save');
    expect(await screen.findByText('Choose what this fuel covers')).toBeOnTheScreen();
  });

  test('for all of them gives each the economy and a share of the cost', async () => {
    fireEvent.press(screen.getByRole('radio', { name: /All trips since the last fill-up/ }));
    await pressButton('Save');

    expect(await screen.findAllByText('40 nm · 2.0 nm/gal')).toHaveLength(3);
    expect(screen.getAllByText('$100.00')).toHaveLength(3);
  });
});

test('a trip entered before an existing fill-up prompts for what that fuel covers', async () => {
  await saveTrip(1, { distanceNm: 40, fuelGal: 40 });
  await saveTrip(2, { distanceNm: 40 });
  await renderApp(device, '/trips');
  await pressButton('Choose Trips');
  fireEvent.press(await screen.findByRole('radio', { name: /^2 trips since Jun 29/ }));

  expect(await screen.findByLabelText('Average economy, 2.0 nm/gal')).toBeOnTheScreen();
});

test('an open list stops calling a trip today’s on the next day', async () => {
  await saveTrip(0);
  await renderApp(device, '/trips');
  await screen.findByText('Today');

  device.services.clock.advanceTime(DAY_MS);
  await act(async () => device.services.lifecycle.enterForeground());

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('an open trip with no position follows a change of the phone’s time zone', async () => {
  await saveTrip(1);
  await renderApp(device, '/trips/detail?id=trip-1');
  await screen.findByText('4:00 pm – 8:00 pm');

  jest.spyOn(device.services.clock, 'getTimeZone').mockReturnValue('America/Chicago');
  await act(async () => device.services.lifecycle.enterForeground());

  expect(screen.getByText('3:00 pm – 7:00 pm')).toBeOnTheScreen();
});

test('the editor warns of hours that another trip already has', async () => {
  await saveTrip(1, { startHours: 100, endHours: 104 });
  await renderApp(device, '/trips/edit?boatId=boat-1');
  await fillField('Start hours', '100');
  await fillField('End hours', '108');

  expect(
    await screen.findByText(/Jun 30, 2026 has some of the same hours: 100 h to 104 h/),
  ).toBeOnTheScreen();
});

test('the editor does not warn of the same hours on a replaced meter', async () => {
  await saveTrip(2, { startHours: 100, endHours: 104 });
  const newMeter = { engineNumber: 1, readAt: NOW_MS - DAY_MS, oldMeterHours: 104, hours: 100 };
  await saveRecord(device.store, 'meterReadings', 'meter-1', { boatId: 'boat-1', ...newMeter });
  await renderApp(device, '/trips/edit?boatId=boat-1');
  await fillField('End hours', '108');

  expect(screen.queryByText(/has some of the same hours/)).not.toBeOnTheScreen();
});

test('end hours below the start hours block the save', async () => {
  await renderApp(device, '/trips/edit?boatId=boat-1');
  await fillField('End hours', '99');
  await pressButton('Save');

  expect(await screen.findByText('End hours can’t be less than start hours')).toBeOnTheScreen();
});

test('deleting a trip corrects the engine hours', async () => {
  await saveTrip(2, { startHours: 100, endHours: 104 });
  await saveTrip(1, { startHours: 104, endHours: 107 });
  await renderApp(device, '/trips');
  await pressButton(/Yesterday/);
  await pressButton('Edit');
  await pressButton('Delete Trip');
  await pressDialogButton('Delete');

  expect(await screen.findByLabelText('Engine hours, 104 h')).toBeOnTheScreen();
});

test('the chart has a point for each fill-up', async () => {
  await saveTrip(2, { distanceNm: 40, fuelGal: 20 });
  await saveTrip(1, { distanceNm: 30, fuelGal: 20 });
  await renderApp(device, '/trips');

  expect(
    await screen.findByLabelText('Efficiency chart. Jun 29 · 2.0 nm/gal, Jun 30 · 1.5 nm/gal'),
  ).toBeOnTheScreen();
});

test('the boat selector shows another boat’s trips', async () => {
  await saveBoat(device, { name: 'Tender' }, 'boat-2');
  await saveTrip(1, { boatId: 'boat-2' });
  await renderApp(device, '/trips');
  await screen.findByText('No past trips yet');
  await pressButton('Tender');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test('the detail lists only the catches made during the trip', async () => {
  await saveTrip(1);
  await saveRecord(
    device.store,
    'catches',
    'catch-1',
    buildCatchFields({ species: 'Cobia', caughtAt: NOW_MS - DAY_MS + HOUR_MS }),
  );
  await saveRecord(
    device.store,
    'catches',
    'catch-2',
    buildCatchFields({ species: 'Snook', caughtAt: NOW_MS }),
  );
  await renderApp(device, '/trips/detail?id=trip-1');

  expect(await screen.findByText('Cobia')).toBeOnTheScreen();
  expect(screen.queryByText('Snook')).toBeNull();
});

test('the detail opens the track on a map', async () => {
  await saveTrip(1);
  await saveTrack(device.store, 'trip-1', buildFixes(device));
  await renderApp(device, '/trips/detail?id=trip-1');
  await pressButton('Show track on map');

  expect((await screen.findAllByTestId('map-polyline'))[0].props.points).toHaveLength(121);
});

describe('1,080 h after a 4-hour trip', () => {
  beforeEach(async () => {
    await openNewTrip();
    await fillField('End hours', '1080');
    await pressButton('Save');
  });

  test('is questioned before it is saved', async () => {
    await screen.findByText(/from 100 h to 1,080 h .* which lasted 4 h/);
    await pressDialogButton('Keep Editing');
    await fillField('End hours', '108');
    await pressButton('Save');

    expect(await screen.findByLabelText('Engine hours, 108 h')).toBeOnTheScreen();
  });

  test('can be saved anyway', async () => {
    await pressDialogButton('Save Anyway');
    expect(await screen.findByLabelText('Engine hours, 1,080 h')).toBeOnTheScreen();
  });
});

test('one running time can be applied to all engines', async () => {
  await saveBoat(device, { engineCount: 2 });
  await openNewTrip();
  await fillField('Starboard start', '101');
  await fillField('Port end', '104');
  await pressButton('Same Time for All');
  await pressButton('Save');

  expect(await screen.findByLabelText('Starboard hours, 105 h')).toBeOnTheScreen();
});

test('moving the end of a trimmed trip whose track has not arrived keeps the trim', async () => {
  const trim = {
    trackEndAt: NOW_MS - DAY_MS + 4 * HOUR_MS,
    distanceNm: 40,
    endLat: 27.6,
    endLon: -82.8,
  };
  const endAt = trim.trackEndAt - HOUR_MS;
  await saveTrip(1, trim);
  await renderApp(device, '/trips/edit?id=trip-1');
  fireEvent(await screen.findByLabelText('End time'), 'change', endAt);
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('End time')).toBeNull());

  expect(getRecord(device.store, 'trips', 'trip-1')).toMatchObject({ ...trim, endAt });
});

describe('a recorded trip of one hour at 20 knots', () => {
  const startAt = NOW_MS - DAY_MS;
  const getTrip = () => getRecord(device.store, 'trips', 'trip-1');
  let fixes;

  async function openEditor() {
    await renderApp(device, '/trips/detail?id=trip-1');
    await pressButton('Edit');
    await screen.findByText('Trim Track');
  }

  async function saveEditor() {
    await pressButton('Save');
    await screen.findByLabelText('Show track on map');
  }

  beforeEach(async () => {
    fixes = buildFixes(device, { startMs: startAt });
    const { lat, lon, timeMs } = fixes.at(-1);
    await saveTrip(1, { endAt: timeMs, endLat: lat, endLon: lon });
    await saveTrack(device.store, 'trip-1', fixes);
  });

  describe('whose end is moved half an hour earlier', () => {
    beforeEach(async () => {
      await openEditor();
      fireEvent(screen.getByLabelText('End time'), 'change', startAt + HOUR_MS / 2);
      await saveEditor();
    });

    test('shows half the track', async () => {
      const [line] = await screen.findAllByTestId('map-polyline', { includeHiddenElements: true });
      expect(line.props.points).toHaveLength(61);
    });

    test('has the distance and the position of that time', () => {
      const { lat, lon } = fixes[60];
      expect(getTrip()).toMatchObject({
        distanceNm: expect.closeTo(10, 1),
        endLat: expect.closeTo(lat, 4),
        endLon: expect.closeTo(lon, 4),
      });
    });

    test('is restored by Undo', async () => {
      await pressButton('Undo');
      await screen.findByLabelText('Distance, 20 nm');
      expect(getTrip()).toMatchObject({ endAt: startAt + HOUR_MS, endLon: fixes.at(-1).lon });
    });
  });

  test('moving its start date moves its end, and keeps its distance', async () => {
    await openEditor();
    fireEvent(screen.getByLabelText('Start date'), 'change', startAt - 3 * DAY_MS);
    await saveEditor();

    expect(getTrip().endAt).toBe(startAt - 3 * DAY_MS + HOUR_MS);
    expect(screen.getByLabelText('Distance, 20 nm')).toBeOnTheScreen();
  });

  test('it can move to another boat', async () => {
    await saveBoat(device, { name: 'Tender' }, 'boat-2');
    await openEditor();
    await pressButton(/^Boat/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Tender' }));
    await saveEditor();

    expect(getTrip().boatId).toBe('boat-2');
  });

  test('the dialog for deleting it says that the boat’s location goes with it', async () => {
    await openEditor();
    await pressButton('Delete Trip');
    expect(
      await screen.findByText(/location came from this trip, so it is cleared/),
    ).toBeOnTheScreen();
  });

  describe('with no fix for 20 minutes', () => {
    beforeEach(() =>
      saveTrack(device.store, 'trip-1', [...fixes.slice(0, 41), ...fixes.slice(80)]),
    );

    test('no line crosses the gap', async () => {
      await renderApp(device, '/trips/map?id=trip-1');
      const lines = await screen.findAllByTestId('map-polyline');
      expect(new Set(lines.map(({ props }) => props.points.length))).toEqual(new Set([41]));
    });

    test('the editor asks for the distance to be checked', async () => {
      await openEditor();
      expect(screen.getByText(/no GPS positions for 20 min.*Check the distance/)).toBeOnTheScreen();
    });
  });
});

test('the record button prompts to add a boat when there is none', async () => {
  await deleteRecord(device.store, 'boats', 'boat-1');
  await renderApp(device);
  await pressButton('Start Trip');

  expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
});

test('the record button asks which of several boats', async () => {
  await saveBoat(device, { name: 'Tender' }, 'boat-2');
  await renderApp(device);
  await pressButton('Start Trip');
  fireEvent.press(await screen.findByRole('radio', { name: 'Tender' }));

  expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  expect(getRecords(device.store, 'trips')).toMatchObject([{ boatId: 'boat-2' }]);
});

describe('an hour into a trip', () => {
  let tripId;

  beforeEach(async () => {
    defineTrackTask(device.store);
    tripId = await startBoatTrip(device);
    await deliverTrack(device, buildFixes(device));
  });

  test('the map shows the track, the time and the distance', async () => {
    await renderApp(device);

    expect(await screen.findByText('20 nm')).toBeOnTheScreen();
    expect(screen.getByText('1 h')).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-polyline')[0].props.points).toHaveLength(121);
  });

  test('the map explains a revoked permission', async () => {
    device.services.location.setPermission('denied');
    await renderApp(device);

    expect(await screen.findByText(/paused because location access is off/)).toBeOnTheScreen();
  });

  test('Trips also shows another phone’s active trip, and no Start Trip', async () => {
    await saveRecord(
      device.store,
      'trips',
      'trip-2',
      buildTripFields({ state: 'active', recordingDeviceId: 'device-2' }),
    );
    await renderApp(device, '/trips');

    expect(await screen.findByText('2 trips are under way')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'End Trip' })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Start Trip' })).toBeNull();
  });

  test('the map offers to keep a trip that was deleted', async () => {
    await deleteRecord(device.store, 'trips', tripId);
    await renderApp(device);
    await pressButton('Keep Trip');

    await waitFor(() => expect(getRecord(device.store, 'tracks', tripId)?.pointCount).toBe(121));
  });
});
