import { signUpInMemory } from '@dev/devices/memoryDevice';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { buildBoatFields, buildTripFields } from '@tests/support/recordFields';
import { loadNewRunValues, runFormSchema } from '@/planner/runs/runForm';
import { saveRecord } from '@/store/records';
import { saveTrack } from '@/trips/trackRecords';
import { CANYON_RUN, getJanuaryMs, NOW_MS } from '../plannerConditions';

test.each([
  [72, undefined],
  [73, 'A run can last up to three days'],
  [6, 'Getting there and back takes 6 h 32 min'],
  [-1, 'The run must end after it starts'],
])('a canyon run of %d hours has the error %p', (hourCount, expectedMessage) => {
  const returnAt = CANYON_RUN.departAt + hourCount * HOUR_MS;
  const { error } = runFormSchema.safeParse({ ...CANYON_RUN, returnAt });
  expect(error?.issues[0].message).toBe(expectedMessage);
});

describe('a new run', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await signUpInMemory({ timeMs: NOW_MS }));
    await saveRecord(store, 'boats', 'boat-1', buildBoatFields());
  });

  function saveTrip() {
    const fields = buildTripFields({ startHours: 100, endHours: 104, distanceNm: 72, fuelGal: 80 });
    return saveRecord(store, 'trips', 'trip-1', fields);
  }

  /** Returns a northward track with one point per minute at each of `speedsKt`. */
  function buildTrack(speedsKt) {
    let lat = 27;
    return speedsKt.map((speedKt, index) => {
      lat += speedKt / 3600;
      return { lat, lon: -84, timeMs: NOW_MS + index * MINUTE_MS };
    });
  }

  test('takes the speed and economy of a trip with no track', async () => {
    await saveTrip();
    expect(await loadNewRunValues(store, {})).toMatchObject({ cruiseSpeedKt: 18, nmPerGal: 0.9 });
  });

  test('takes the running speed of a track, not its average with trolling', async () => {
    await saveTrip();
    await saveTrack(store, 'trip-1', buildTrack([...Array(60).fill(28), ...Array(180).fill(6)]));
    expect(await loadNewRunValues(store, {})).toMatchObject({ cruiseSpeedKt: 28 });
  });

  test('assumes no speed or economy for a boat with no trips', async () => {
    const values = await loadNewRunValues(store, {});
    expect(values).toMatchObject({
      boatId: 'boat-1',
      cruiseSpeedKt: undefined,
      nmPerGal: undefined,
    });
  });

  test('leaves the dock of the last run at 6 am on the given date', async () => {
    await saveRecord(store, 'runs', 'run-1', CANYON_RUN);
    const values = await loadNewRunValues(store, { date: '2027-01-12' });
    expect(values).toMatchObject({
      dockName: 'Fire Island',
      dockLat: 40.6,
      departAt: getJanuaryMs('12T06:00'),
    });
  });
});
