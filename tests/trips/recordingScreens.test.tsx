import { act, fireEvent, screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildTripFields } from '@tests/support/recordFields';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { TRACK_START_MS } from '@tests/support/syntheticTracks';
import { deleteRecord, getRecord, getRecords, saveRecord } from '@/store/records';
import { defineTrackTask } from '@/trips/recording/defineTrackTask';
import { buildFixes, deliverTrack, saveBoat, startBoatTrip, waitForRecording } from './tripSupport';

let device;

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: TRACK_START_MS });
});

test('the record button prompts to add a boat when there is none', async () => {
  await renderApp(device);
  await pressButton('Start Trip');

  expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
});

test('the record button asks which of several boats', async () => {
  await saveBoat(device);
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
    await saveBoat(device);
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
    await act(() => waitForRecording(device));

    expect(getRecord(device.store, 'tracks', tripId).pointCount).toBe(121);
  });
});
