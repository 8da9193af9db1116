import { signUpInMemory } from '@dev/devices/memoryDevice';
import {
  buildBoatFields,
  buildCatchConditionsFields,
  buildCatchFields,
} from '@tests/support/recordFields';
import { shareExport } from '@/import-export/exporting/shareExport';
import { createSpot } from '@/spots/spotActions';
import { updateProfile } from '@/store/profile';
import { getRecords, saveRecord, updateRecord } from '@/store/records';
import { loadTrack } from '@/trips/trackRecords';
import {
  createCsvFile,
  createFile,
  createTrackFile,
  importFile,
  loadFixtureFile,
  planFile,
} from '../importFile';

const REEF_FILE = createCsvFile('Reef,27.5,-82.5');
let device;

const getSpots = () => getRecords(device.store, 'spots');
const getCatches = () => getRecords(device.store, 'catches');
const getTrips = () => getRecords(device.store, 'trips');

beforeEach(async () => {
  device = await signUpInMemory();
});

async function exportFile(kind) {
  await shareExport(device.store, kind);
  return createFile('export', device.services.sharing.sharedFiles.at(-1).bytes);
}

describe('duplicate spots', () => {
  test('a second import of a file adds nothing', async () => {
    const file = createCsvFile(
      'Reef,27.5,-82.5',
      ',27.6,-82.6',
      `${'Long '.repeat(20)},27.7,-82.7`,
    );
    await importFile(device.store, file);
    expect((await importFile(device.store, file)).items).toEqual([]);
    expect(getSpots()).toHaveLength(3);
  });

  test('a saved spot matches despite a plotter’s rounding and capitals', async () => {
    await createSpot(device.store, { name: 'Reef', lat: 27.50049, lon: -82.50051 });
    const { duplicates } = await planFile(device.store, createCsvFile('REEF,27.50051,-82.50049'));
    expect(duplicates).toMatchObject([{ reason: 'Already saved as “Reef”.' }]);
  });

  test.each(["Bob's Reef", 'Bob’s\u00a0Reef'])('a saved Bob’s Reef matches %j', async (name) => {
    await createSpot(device.store, { name: 'Bob’s Reef', lat: 27.5, lon: -82.5 });
    expect((await planFile(device.store, createCsvFile(`${name},27.5,-82.5`))).items).toEqual([]);
  });

  test('an unnamed waypoint matches a saved spot of any name', async () => {
    await createSpot(device.store, { name: 'Reef', lat: 27.5, lon: -82.5 });
    expect((await planFile(device.store, createCsvFile(',27.5,-82.5'))).items).toEqual([]);
  });

  test('a repeated row names the row that it repeats', async () => {
    const { duplicates } = await planFile(
      device.store,
      createCsvFile('Reef,27.5,-82.5', 'Reef,27.5,-82.5'),
    );
    expect(duplicates).toEqual([{ label: 'Row 3', name: 'Reef', reason: 'Repeats row 2.' }]);
  });

  test('waypoints that share only a name or only a position are all imported', async () => {
    await importFile(
      device.store,
      createCsvFile('Reef,27.5,-82.5', 'Reef,27.5002,-82.5', 'Ledge,27.5,-82.5'),
    );
    expect(getSpots()).toHaveLength(3);
  });

  test('a spot that was renamed and moved is not imported again', async () => {
    await importFile(device.store, REEF_FILE);
    await updateRecord(device.store, 'spots', getSpots()[0].id, {
      name: 'Snapper Reef',
      lat: 27.6,
    });
    await importFile(device.store, REEF_FILE);
    expect(getSpots()).toMatchObject([{ name: 'Snapper Reef', lat: 27.6 }]);
  });
});

describe('spot content', () => {
  test('an overlong name is kept whole in the note', async () => {
    const name = `${'a'.repeat(58)}🐟 ledge`;
    await importFile(device.store, createCsvFile(`${name},27.5,-82.5,Rocks`));
    expect(getSpots()).toMatchObject([{ name: `${'a'.repeat(58)}…`, note: `${name}\nRocks` }]);
  });

  test('an overlong note is cut with a warning', async () => {
    const { warnings } = await importFile(
      device.store,
      createCsvFile(`Reef,27.5,-82.5,${'a'.repeat(5000)}`),
    );
    expect(warnings).toEqual(['1 note will be cut to 4,000 characters.']);
    expect(getSpots()[0].note).toHaveLength(4000);
  });

  test('folders that differ only in case join one group', async () => {
    await createSpot(device.store, { name: 'Reef', lat: 27.5, lon: -82.5, group: 'Offshore' });
    const text = 'Lat,Lon,Folder\n27.1,-83.1,OFFSHORE\n27.2,-83.2,Bay\n27.3,-83.3,bay';
    const { items } = await planFile(device.store, createFile('marks.csv', text));
    expect(items.map(({ fields }) => fields.group)).toEqual(['Offshore', 'Bay', 'Bay']);
  });

  test('the position 0, 0 is skipped', async () => {
    const plan = await planFile(device.store, createCsvFile('Reef,0,0'));
    expect(plan).toMatchObject({ items: [], invalidEntries: [{ label: 'Row 2' }] });
  });
});

describe('catches', () => {
  const SAN_DIEGO = { lat: 32.7, lon: -117.3 };
  const createLogFile = (...rows) =>
    createFile('log.csv', ['Date,Species,Spot', ...rows].join('\n'));
  const importLog = (...rows) =>
    importFile(device.store, createLogFile(...rows), { fallbackPosition: SAN_DIEGO });

  describe.each(['imperial', 'metric'])('exported in %s units', (units) => {
    const FIELDS = buildCatchFields({
      species: '=Red Drum',
      weightLb: 8.125,
      lengthIn: 27.375,
      // The second 1:30 am of the night on which the clocks go back.
      caughtAt: Date.parse('2025-11-02T01:30:15-05:00'),
      bait: 'Shrimp, live',
      technique: 'Drift',
      notes: 'Two "runs"\nOutgoing tide',
      disposition: 'kept',
      isPersonalBest: true,
    });

    beforeEach(async () => {
      await updateProfile(device.store, { units });
      await saveRecord(device.store, 'catches', 'catch-1', FIELDS);
    });

    test('import unchanged into another account', async () => {
      const { store } = await signUpInMemory();
      await importFile(store, await exportFile('catches'));
      expect(getRecords(store, 'catches')).toMatchObject([
        { ...FIELDS, weightLb: expect.closeTo(8.125), lengthIn: expect.closeTo(27.375) },
      ]);
    });

    test('keep their recorded conditions', async () => {
      const readings = {
        sstF: 71.3,
        waveHeightFt: 2.4,
        windKt: 0,
        windFromDeg: 215,
        pressureHpa: 1016.2,
        depthFt: 62,
      };
      const snapshot = { ...readings, tideStage: 'falling', caughtAt: FIELDS.caughtAt };
      await saveRecord(device.store, 'catchConditions', 'a', buildCatchConditionsFields(snapshot));
      const { store } = await signUpInMemory();
      await importFile(store, await exportFile('catches'));

      const [imported] = getRecords(store, 'catches');
      expect(imported.tideStage).toBe('falling');
      for (const [name, value] of Object.entries(readings))
        expect(imported[name]).toBeCloseTo(value, 1);
    });

    test('add nothing to the same account', async () => {
      expect(await planFile(device.store, await exportFile('catches'))).toMatchObject({
        items: [],
        duplicates: [{ reason: 'Already in your log.' }],
      });
    });
  });

  test('equal rows are separate fish, and a longer file adds only the new ones', async () => {
    await importLog('2026-06-13,Bonito,', '2026-06-13,Bonito,');
    await importLog('2026-06-13,Bonito,', '2026-06-13,Bonito,', '2026-06-13,Bonito,');
    expect(getCatches()).toHaveLength(3);
  });

  test('a catch that was corrected is not imported again', async () => {
    await importLog('2026-06-13,Bonito,');
    await updateRecord(device.store, 'catches', getCatches()[0].id, { species: 'Skipjack' });
    await importLog('2026-06-13,Bonito,');
    expect(getCatches()).toMatchObject([{ species: 'Skipjack' }]);
  });

  test.each(['KELP BED', 'Kelp Bed (Pacific)'])(
    'the spot name %s gives the position and its time zone',
    async (name) => {
      const spotId = await createSpot(device.store, { name: 'Kelp Bed', ...SAN_DIEGO });
      await importFile(device.store, createLogFile(`2026-06-13 07:00,Bonito,${name}`));
      expect(getCatches()).toMatchObject([
        { ...SAN_DIEGO, spotId, caughtAt: Date.parse('2026-06-13T07:00-07:00') },
      ]);
    },
  );

  test('a name that two spots share gives no position', async () => {
    await createSpot(device.store, { name: 'Ledge', ...SAN_DIEGO });
    await createSpot(device.store, { name: 'Ledge', lat: 27.5, lon: -83 });
    expect(await planFile(device.store, createLogFile('2026-06-13,Bonito,Ledge'))).toMatchObject({
      items: [],
      unlocatedCatchCount: 1,
    });
  });

  test('an unknown spot name stays in the notes of a catch at the chosen location', async () => {
    await importLog('2026-06-13,Bonito,Kelp Bed');
    expect(getCatches()).toMatchObject([{ ...SAN_DIEGO, notes: 'Spot: Kelp Bed' }]);
  });

  test('a size with no unit follows the user’s settings', async () => {
    await updateProfile(device.store, { units: 'metric' });
    const file = createFile(
      'log.csv',
      'Date,Species,Length,Lat,Lon\n2026-06-13,Snook,127,27.5,-83',
    );
    await importFile(device.store, file);
    expect(getCatches()).toMatchObject([{ lengthIn: 50 }]);
  });

  test('their named positions become spots on request', async () => {
    await importFile(device.store, loadFixtureFile('catch-log.csv'), { savesCatchSpots: true });
    expect(getSpots()).toMatchObject([{ name: 'Grass Flat', lat: 27.7, lon: -82.58 }]);
  });

  test('a date in the future causes a warning', async () => {
    expect((await importLog('2062-06-13,Bonito,')).warnings).toEqual([
      '1 catch is dated in the future, starting with row 2.',
    ]);
  });
});

describe('tracks', () => {
  const START_TIME = '2026-06-13T11:00Z';

  beforeEach(() => saveRecord(device.store, 'boats', 'boat-1', buildBoatFields()));

  test('a track becomes an ended trip of the only boat', async () => {
    await importFile(device.store, createTrackFile(START_TIME));
    expect(getTrips()).toMatchObject([
      {
        boatId: 'boat-1',
        state: 'ended',
        startAt: Date.parse(START_TIME),
        endAt: Date.parse('2026-06-13T11:10Z'),
        notes: 'Ledges',
      },
    ]);
    expect(await loadTrack(device.store, getTrips()[0].id)).toHaveLength(21);
    expect(getRecords(device.store, 'tracks')[0].distanceNm).toBeCloseTo(3, 1);
  });

  test('a track that spans two days out becomes two trips', async () => {
    await importFile(device.store, createTrackFile(START_TIME, '2026-06-14T11:00Z'));
    expect(getTrips()).toHaveLength(2);
  });

  test('a track that overlaps a trip is a duplicate', async () => {
    await importFile(device.store, createTrackFile(START_TIME));
    expect(await planFile(device.store, createTrackFile('2026-06-13T11:05Z'))).toMatchObject({
      items: [],
      duplicates: [{ label: 'Track 1' }],
    });
  });

  test('with two boats, no trip is planned until the user chooses one', async () => {
    await saveRecord(device.store, 'boats', 'boat-2', buildBoatFields());
    expect(await planFile(device.store, createTrackFile(START_TIME))).toMatchObject({
      items: [],
      trackCount: 1,
    });
  });
});

describe('an export of release 1.0', () => {
  const TIME_MS = Date.parse('2026-06-13T11:42Z');
  const POSITION = { lat: 27.602, lon: -83.09 };

  test('gives its spots', async () => {
    await importFile(device.store, loadFixtureFile('spots-v1.gpx'));
    expect(getSpots()).toMatchObject([
      {
        ...POSITION,
        name: 'Peña & <Ledge>',
        note: 'Depth: 62 ft\nGags <b>here</b>',
        createdAt: TIME_MS,
      },
    ]);
  });

  test('gives its catches, with their conditions', async () => {
    await importFile(device.store, loadFixtureFile('catches-v1.csv'));
    expect(getCatches()).toMatchObject([
      {
        ...POSITION,
        species: 'Redfish',
        caughtAt: TIME_MS,
        weightLb: 8.25,
        lengthIn: 27.5,
        bait: 'Shrimp, live',
        technique: 'Drift',
        notes: '-2 "runs"',
        isPersonalBest: true,
        tideStage: 'falling',
        sstF: 82.5,
        waveHeightFt: 2.4,
        windKt: 12,
      },
    ]);
  });

  test('gives its tracks', async () => {
    await saveRecord(device.store, 'boats', 'boat-1', buildBoatFields());
    await importFile(device.store, loadFixtureFile('tracks-v1.gpx'));
    expect(await loadTrack(device.store, getTrips()[0].id)).toEqual([
      { lat: 27.5, lon: -83, timeMs: TIME_MS },
      { lat: 27.501, lon: -83, timeMs: TIME_MS + 30_000 },
      { lat: 27.502, lon: -83, timeMs: TIME_MS + 60_000 },
    ]);
  });
});
