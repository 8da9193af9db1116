import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { buildTrack, TRACK_START_MS } from '@tests/support/syntheticTracks';
import { createAppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';
import { recordServerTime } from '@/store/serverClock';
import { restoreSession } from '@/store/session';
import { defineTrackTask } from '@/trips/recording/defineTrackTask';
import { endTrip } from '@/trips/recording/recordingActions';
import { loadTrack } from '@/trips/trackRecords';
import { launchRecording, saveBoat, startBoatTrip } from './tripSupport';

const YEAR_MS = 365 * DAY_MS;
// 40 nm, with the true times.
const TRUE_FIXES = buildTrack({ speedKt: 20, durationMs: 2 * HOUR_MS });

/** The errors are functions of a fix's index. By default the receiver uses the phone's clock. */
async function recordTrip({
  fixes = TRUE_FIXES,
  getPhoneErrorMs = () => 0,
  getFixErrorMs = getPhoneErrorMs,
  isHeadless = false,
  hasSignal = false,
}) {
  const device = await signUpInMemory({ timeMs: fixes[0].timeMs + getPhoneErrorMs(0) });
  const { clock, location, backgroundLocation } = device.services;
  await saveBoat(device);
  if (hasSignal) await recordServerTime(device.store, fixes[0].timeMs);
  await launchRecording(device);
  const tripId = await startBoatTrip(device);
  for (const [index, fix] of fixes.entries()) {
    if (isHeadless) defineTrackTask((device.store = createAppStore(device.services)));
    clock.setTimeMs(fix.timeMs + getPhoneErrorMs(index));
    await backgroundLocation.deliverFixes([{ ...fix, timeMs: fix.timeMs + getFixErrorMs(index) }]);
  }
  location.setPosition(null);
  await restoreSession(device.store);
  if (hasSignal) await recordServerTime(device.store, fixes.at(-1).timeMs);
  await endTrip(device.store, tripId);
  return {
    trip: getRecord(device.store, 'trips', tripId),
    timesMs: (await loadTrack(device.store, tripId)).map(({ timeMs }) => timeMs),
  };
}

const listTimesMs = (fixes) => fixes.map(({ timeMs }) => timeMs);

describe.each([
  ['5 minutes', 5 * MINUTE_MS],
  ['an hour', HOUR_MS],
  ['a year', YEAR_MS],
])('a clock that is %s ahead and is corrected during the trip', (_name, errorMs) => {
  const getPhoneErrorMs = (index) => (index < 40 ? errorMs : 0);

  test('gives every point its true time', async () => {
    expect((await recordTrip({ getPhoneErrorMs })).timesMs).toEqual(listTimesMs(TRUE_FIXES));
  });

  test('gives the trip its true start, end and distance', async () => {
    expect((await recordTrip({ getPhoneErrorMs })).trip).toMatchObject({
      startAt: TRACK_START_MS,
      endAt: TRACK_START_MS + 2 * HOUR_MS,
      distanceNm: expect.closeTo(40, 0),
    });
  });
});

test('a correction loses no point when each fix starts a new runtime', async () => {
  const getPhoneErrorMs = (index) => (index < 200 ? HOUR_MS : 0);
  const { timesMs } = await recordTrip({ getPhoneErrorMs, isHeadless: true });

  expect(timesMs).toEqual(listTimesMs(TRUE_FIXES));
});

test('a clock that is a day behind and is corrected loses no distance', async () => {
  const { trip } = await recordTrip({ getPhoneErrorMs: (index) => (index < 40 ? -DAY_MS : 0) });

  expect(trip.distanceNm).toBeCloseTo(40, 0);
});

describe.each([
  ['that clock', undefined],
  ['the satellites', () => 0],
])(
  'a clock that is known to be a day behind is corrected, with fixes dated by %s',
  (_name, getFixErrorMs) => {
    const getPhoneErrorMs = (index) => (index < 40 ? -DAY_MS : 0);
    const options = { getPhoneErrorMs, getFixErrorMs, hasSignal: true };

    test('every point has its true time', async () => {
      expect((await recordTrip(options)).timesMs).toEqual(listTimesMs(TRUE_FIXES));
    });

    test('the trip has its true start and end', async () => {
      expect((await recordTrip(options)).trip).toMatchObject({
        startAt: TRACK_START_MS,
        endAt: TRACK_START_MS + 2 * HOUR_MS,
      });
    });
  },
);

test('an hour with no fix counts as trip time', async () => {
  const { trip } = await recordTrip({ fixes: TRUE_FIXES.toSpliced(40, 120), hasSignal: true });

  expect(trip.endAt - trip.startAt).toBe(2 * HOUR_MS);
});

test('one fix with a future time moves no other point', async () => {
  const { timesMs } = await recordTrip({ getFixErrorMs: (index) => (index === 40 ? DAY_MS : 0) });

  expect(timesMs).toEqual(listTimesMs(TRUE_FIXES));
});

test('one cached fix during the trip is not taken for a corrected clock', async () => {
  const { timesMs } = await recordTrip({ getFixErrorMs: (index) => (index === 40 ? -HOUR_MS : 0) });

  expect(timesMs).toEqual(listTimesMs(TRUE_FIXES.toSpliced(40, 1)));
});

test('a phone that stays ahead of the satellites records from the third fix', async () => {
  const { timesMs } = await recordTrip({ getPhoneErrorMs: () => DAY_MS, getFixErrorMs: () => 0 });

  expect(timesMs).toEqual(listTimesMs(TRUE_FIXES.slice(2)));
});

test('fixes dated 1,024 weeks early are recorded with their true times', async () => {
  const fixes = [27.6, 27.6025, 27.605, 27.6075, 27.61].map((lat, index) => ({
    lat,
    lon: -82.9,
    timeMs: Date.parse('2026-06-15T14:00:00Z') + index * 30_000,
  }));
  const { trip, timesMs } = await recordTrip({ fixes, getFixErrorMs: () => -7168 * DAY_MS });

  expect(timesMs).toEqual(listTimesMs(fixes));
  expect(trip.distanceNm).toBe(0.6);
});
