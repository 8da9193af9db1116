import { runStepsSync } from '@domain/steps';
import { readImportFile, readSourceEntries } from '@/import-export/importing/readImportFile';
import { createWorkbookFile } from '../createWorkbookFile';

const JUNE_13_SERIAL = 46_186;
const SPOT_TITLES = ['Name', 'Lat', 'Lon'];

const createNumberCell = (value, format) => ({ t: 'n', v: value, z: format });

async function readWorkbook(rowsBySheetName, options?, choices?) {
  const source = await readImportFile(createWorkbookFile(rowsBySheetName, options));
  return runStepsSync(readSourceEntries(source, choices));
}

test.each([
  [{ bookType: 'xlsx' }, JUNE_13_SERIAL],
  [{ bookType: 'xls' }, JUNE_13_SERIAL],
  [{ date1904: true }, JUNE_13_SERIAL - 1462],
])('reads the date and time cells of a workbook with %j', async (options, serial) => {
  const row = [createNumberCell(serial, 'd/m/yy'), createNumberCell(7.7 / 24, 'h:mm'), 'Snook'];
  const { catches } = await readWorkbook({ Log: [['Date', 'Time', 'Species'], row] }, options);
  expect(catches).toMatchObject([{ caughtAt: Date.parse('2026-06-13T07:42-04:00') }]);
});

test('reads the stored position, not the rounded one that a cell shows', async () => {
  const row = ['Reef', createNumberCell(27.60251, '0.0'), createNumberCell(-83.09049, '0.0')];
  expect((await readWorkbook({ Spots: [SPOT_TITLES, row] })).waypoints).toMatchObject([
    { lat: 27.60251, lon: -83.09049 },
  ]);
});

test('keeps the leading zeros that a name shows', async () => {
  const row = [createNumberCell(7, '000'), 27.5, -83.5];
  expect((await readWorkbook({ Spots: [SPOT_TITLES, row] })).waypoints[0].name).toBe('007');
});

test('reads a row that has a value in an untitled column', async () => {
  expect(
    (await readWorkbook({ Spots: [SPOT_TITLES, ['Reef', 27.5, -83.5, 'Rocks']] })).waypoints,
  ).toHaveLength(1);
});

test('applies a merged date to each of its rows', async () => {
  const rows = [
    ['Date', 'Species'],
    ['2026-06-13', 'Snook'],
    [undefined, 'Redfish'],
  ];
  const { catches } = await readWorkbook({ Log: rows }, { merges: ['A2:A3'] });
  expect(catches.map(({ time }) => time.date)).toEqual(['2026-06-13', '2026-06-13']);
});

describe('a workbook with several sheets', () => {
  const SHEETS = {
    About: [['My numbers']],
    Gulf: [SPOT_TITLES, ['Reef', 27.5, -83.5]],
    Keys: [SPOT_TITLES, ['Hump', 24.8, -80.4]],
  };

  test('is read from its first list, with a warning about the other sheets', async () => {
    expect(await readWorkbook(SHEETS)).toMatchObject({
      waypoints: [{ name: 'Reef' }],
      warnings: [expect.stringContaining('3 sheets, and only “Gulf” is read')],
    });
  });

  test('is read from the sheet that the user chose', async () => {
    expect((await readWorkbook(SHEETS, {}, { tableIndex: 2 })).waypoints).toMatchObject([
      { name: 'Hump' },
    ]);
  });
});
