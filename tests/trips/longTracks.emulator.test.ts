import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { restartDevice } from '@dev/devices/fakeDevice';
import { buildTripFields } from '@tests/support/recordFields';
import { TRACK_START_MS } from '@tests/support/syntheticTracks';
import { HOUR_MS } from '@domain/durations';
import { decodeTrack, encodeTrack } from '@domain/tracks/trackCodec';
import { getRecords, saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { endTrip } from '@/trips/recording/recordingActions';
import { loadTrack } from '@/trips/trackRecords';
import { buildFixes, deliverTrack, launchRecording, saveBoat, startBoatTrip } from './tripSupport';

let device;
let fixes;

beforeEach(async () => {
  device = await signUpOnEmulator();
  device.services.clock.setTimeMs(TRACK_START_MS);
  await saveBoat(device);
  fixes = buildFixes(device, { speedKt: 8, durationMs: 30 * HOUR_MS });
});

test('a 30-hour track reaches a second device whole', async () => {
  await launchRecording(device);
  const tripId = await startBoatTrip(device);
  await deliverTrack(device, fixes);
  await endTrip(device.store, tripId);
  await syncNow(device.store);

  const secondDevice = await addEmulatorDevice(device);
  await syncNow(secondDevice.store);

  expect(await loadTrack(secondDevice.store, tripId)).toEqual(decodeTrack(encodeTrack(fixes)));
});

test('forty 30-hour trips load after a restart that reads none of their points', async () => {
  const tripIds = Array.from({ length: 40 }, (_, index) => `trip-${index}`);
  const track = { pointCount: fixes.length, encodedPoints: encodeTrack(fixes) };
  for (const tripId of tripIds) {
    await saveRecord(device.store, 'trips', tripId, buildTripFields());
    await saveRecord(device.store, 'tracks', tripId, { ...track, tripId });
  }
  const readSpies = ['getItem', 'multiGet'].map((method) =>
    jest.spyOn(device.services.storage, method),
  );

  readSpies.push(jest.spyOn(device.services.documentFiles, 'readBytes'));

  await restartDevice(device);
  await launchRecording(device);

  const readKeys = readSpies.flatMap((spy) => spy.mock.calls.flat(2));
  expect(readKeys.filter((key) => /records\/tracks|trackChunks/.test(key))).toEqual([]);
  expect(getRecords(device.store, 'trips')).toHaveLength(40);
  for (const tripId of tripIds) expect(await loadTrack(device.store, tripId)).toHaveLength(3601);
});
