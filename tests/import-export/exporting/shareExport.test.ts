import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import Papa from 'papaparse';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import {
  buildBoatFields,
  buildCatchConditionsFields,
  buildCatchFields,
  buildServiceItemFields,
  buildServiceRecordFields,
  buildSpotFields,
  buildTrackFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { SPOT_COLORS, SPOT_SYMBOLS } from '@domain/records/spots';
import { encodeTrack } from '@domain/tracks/trackCodec';
import { shareExport } from '@/import-export/exporting/shareExport';
import { updateProfile } from '@/store/profile';
import { saveRecord } from '@/store/records';
import { getUserId, removeLocalUserData } from '@/store/session';
import { createFile, planFile } from '../importFile';

const FORMULA_NAME = "=1+1 <Bob & Al's>";
let device;

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: Date.UTC(2026, 11, 2, 3), timeZone: 'America/New_York' });
});

async function exportText(kind) {
  await shareExport(device.store, kind);
  return new TextDecoder().decode(device.services.sharing.sharedFiles.at(-1).bytes);
}

async function exportRows(kind) {
  return Papa.parse(await exportText(kind), { header: true, skipEmptyLines: true }).data;
}

async function exportGpx(kind) {
  const text = await exportText(kind);
  expect(XMLValidator.validate(text)).toBe(true);
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(text).gpx;
}

const saveSpot = (fields?) => saveRecord(device.store, 'spots', 'spot-1', buildSpotFields(fields));
const saveCatch = (fields?, id = 'catch-1') =>
  saveRecord(device.store, 'catches', id, buildCatchFields(fields));

describe('the shared file', () => {
  test('is named after its content and the local date', async () => {
    await shareExport(device.store, 'spots');
    expect(device.services.sharing.sharedFiles).toMatchObject([
      {
        uri: expect.stringMatching(/\/saltmark-spots-2026-12-01\.gpx$/),
        mimeType: 'application/gpx+xml',
      },
    ]);
  });

  test('is removed with the user’s data', async () => {
    await shareExport(device.store, 'spots');
    await removeLocalUserData(device.store, getUserId(device.store));
    expect(device.services.cacheFiles.contents.size).toBe(0);
  });
});

describe('spots', () => {
  test('markup in a name stays text', async () => {
    await saveSpot({ name: FORMULA_NAME });
    expect((await exportGpx('spots')).wpt.name).toBe(FORMULA_NAME);
  });

  test('characters that XML forbids are left out', async () => {
    await saveSpot({ name: 'Re\x00ef\x1b' });
    expect((await exportGpx('spots')).wpt.name).toBe('Reef');
  });

  test('any spot imports unchanged', async () => {
    const otherAccount = await signUpInMemory();
    const unit = fc.oneof(
      fc.constantFrom(...'<>&"\'=0 é🐟', ']]>', '&lt;', '<br>'),
      fc.string({ unit: 'grapheme-composite', maxLength: 1 }),
    );
    const lineArbitrary = fc
      .string({ unit, maxLength: 12 })
      .map((text) => text.trim())
      .filter(Boolean);
    const createDegreesArbitrary = (max) =>
      fc.oneof(
        fc.double({ min: 1e-6, max, noNaN: true }),
        fc.double({ min: -max, max: -1e-6, noNaN: true }),
      );
    const spotArbitrary = fc.record({
      name: lineArbitrary,
      note: fc.array(lineArbitrary, { maxLength: 3 }).map((lines) => lines.join('\n') || undefined),
      lat: createDegreesArbitrary(90),
      lon: createDegreesArbitrary(180),
      symbol: fc.constantFrom(undefined, ...SPOT_SYMBOLS),
      color: fc.constantFrom(undefined, ...SPOT_COLORS),
      depthFt: fc.constantFrom(undefined, 0.5, 62, 18.37, 12_000),
      group: fc.option(lineArbitrary, { nil: undefined }),
      isFavorite: fc.constantFrom(undefined, true),
      tideStationId: fc.constantFrom(undefined, '8726520'),
      createdAt: fc.integer({ min: 1, max: Date.UTC(2100, 0) }),
    });
    const property = fc.asyncProperty(spotArbitrary, async (fields) => {
      await saveSpot(fields);
      const plan = await planFile(
        otherAccount.store,
        createFile('spots.gpx', await exportText('spots')),
      );
      expect(plan.items.map((item) => item.fields)).toEqual([fields]);
    });
    await fc.assert(property, { seed: 20270107, numRuns: 100 });
  });

  test('importing the export into the same account adds nothing', async () => {
    await saveSpot({ name: FORMULA_NAME });
    const plan = await planFile(device.store, createFile('spots.gpx', await exportText('spots')));
    expect(plan).toMatchObject({ items: [], duplicates: [{ name: FORMULA_NAME }] });
  });
});

describe('catches', () => {
  test('a spot name that looks like a formula stays text', async () => {
    await saveSpot({ name: FORMULA_NAME });
    await saveCatch({ spotId: 'spot-1' });
    expect(await exportRows('catches')).toMatchObject([{ Spot: `'${FORMULA_NAME}` }]);
  });

  test('a catch names the spot that was later saved at its position', async () => {
    await saveCatch({ lat: 27.7, lon: -82.58 });
    await saveSpot({ name: 'Grass Flat', lat: 27.7, lon: -82.58 });
    expect(await exportRows('catches')).toMatchObject([{ Spot: 'Grass Flat' }]);
  });

  test.each(['+1', '-1+2', '@SUM(A1)', ' =1', '=1\n+2'])(
    'the note %j stays text',
    async (notes) => {
      await saveCatch({ notes });
      expect(await exportRows('catches')).toMatchObject([{ Notes: `'${notes}` }]);
    },
  );

  test('negative numbers stay numbers and missing ones are empty', async () => {
    await saveCatch();
    await saveRecord(
      device.store,
      'catchConditions',
      'snapshot-1',
      buildCatchConditionsFields({ tideHeightFt: -0.4 }),
    );
    expect(await exportRows('catches')).toMatchObject([
      { Longitude: '-82.58', 'Tide height (ft)': '-0.4', 'Wind (kt)': '', Moon: 'New moon' },
    ]);
  });

  test('values and titles use the user’s units', async () => {
    await updateProfile(device.store, { units: 'metric' });
    await saveCatch({ weightLb: 10, lengthIn: 30 });
    expect(await exportRows('catches')).toMatchObject([
      { 'Weight (kg)': '4.536', 'Length (cm)': '76.2' },
    ]);
  });

  test('the offset distinguishes the two 1:30 am times at the end of daylight saving', async () => {
    const position = { lat: 32.7, lon: -117.25 };
    await saveCatch({ ...position, caughtAt: Date.UTC(2026, 10, 1, 8, 30) }, 'earlier');
    await saveCatch({ ...position, caughtAt: Date.UTC(2026, 10, 1, 9, 30) }, 'later');
    expect(await exportRows('catches')).toMatchObject([
      { 'Caught (local time)': '2026-11-01 01:30:00', 'Caught UTC offset (h)': '-8' },
      { 'Caught (local time)': '2026-11-01 01:30:00', 'Caught UTC offset (h)': '-7' },
    ]);
  });
});

describe('a boat’s records', () => {
  const startAt = Date.UTC(2026, 5, 15, 14);
  const points = [
    { lat: 27.5, lon: -82.5, timeMs: startAt },
    { lat: 27.501, lon: -82.502, timeMs: startAt + 60_000 },
  ];

  beforeEach(async () => {
    const { store } = device;
    await saveRecord(store, 'boats', 'boat-1', buildBoatFields({ name: 'Salt & Lime' }));
    await saveRecord(
      store,
      'trips',
      'trip-1',
      buildTripFields({ startAt, startHours: 100, endHours: 104, fuelGal: 20, fuelPrice: 4.25 }),
    );
    await saveRecord(
      store,
      'tracks',
      'trip-1',
      buildTrackFields({ pointCount: 2, distanceNm: 40, encodedPoints: encodeTrack(points) }),
    );
    await saveRecord(store, 'serviceItems', 'service-item-1', buildServiceItemFields());
    await saveRecord(
      store,
      'serviceRecords',
      'record-1',
      buildServiceRecordFields({ hours: 104, cost: 89.5 }),
    );
  });

  test('a track has its date, boat and timed points', async () => {
    expect((await exportGpx('tracks')).trk).toEqual({
      name: '2026-06-15 Salt & Lime',
      trkseg: {
        trkpt: [
          { lat: '27.5', lon: '-82.5', time: '2026-06-15T14:00:00Z' },
          { lat: '27.501', lon: '-82.502', time: '2026-06-15T14:01:00Z' },
        ],
      },
    });
  });

  test('a trip has its track’s distance and its efficiency', async () => {
    expect(await exportRows('trips')).toMatchObject([
      {
        'Start (local time)': '2026-06-15 10:00:00',
        'Distance (nm)': '40',
        'Economy (nm/gal)': '2',
        'Burn rate (gal/h)': '5',
        'Trip cost ($)': '85',
      },
    ]);
  });

  test('the history includes the last service entered with a task', async () => {
    await saveRecord(
      device.store,
      'serviceItems',
      'service-item-1',
      buildServiceItemFields({ lastDoneAt: '2025-05-01' }),
    );
    expect(await exportRows('service')).toMatchObject([
      { Date: '2026-06-15' },
      { Date: '2025-05-01', Task: 'Oil change' },
    ]);
  });

  test('a service record names its boat and task', async () => {
    expect(await exportRows('service')).toEqual([
      {
        Date: '2026-06-15',
        Boat: 'Salt & Lime',
        Task: 'Oil change',
        'Engine reading (h)': '104',
        'Cost ($)': '89.5',
        Note: '',
      },
    ]);
  });
});
