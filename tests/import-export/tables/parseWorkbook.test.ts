import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { runStepsSync } from '@domain/steps';
import { readImportFile, readSourceEntries } from '@/import-export/importing/readImportFile';
import { readWorkbook } from '@/import-export/tables/readWorkbook';
import { createWorkbookFile } from '../createWorkbookFile';
import { createFile } from '../importFile';

const JUNE_13_SERIAL = 46_186;
const SPOT_TITLES = ['Name', 'Lat', 'Lon'];

const createNumberCell = (value, format) => ({ t: 'n', v: value, z: format });

async function readEntries(rowsBySheetName, options?, choices?) {
  const source = await readImportFile(createWorkbookFile(rowsBySheetName, options));
  return runStepsSync(readSourceEntries(source, choices));
}

test.each([
  [{ bookType: 'xlsx' }, JUNE_13_SERIAL],
  [{ bookType: 'xls' }, JUNE_13_SERIAL],
  [{ date1904: true }, JUNE_13_SERIAL - 1462],
])('reads the date and time cells of a workbook with %j', async (options, serial) => {
  const row = [createNumberCell(serial, 'd/m/yy'), createNumberCell(7.7 / 24, 'h:mm'), 'Snook'];
  const { catches } = await readEntries({ Log: [['Date', 'Time', 'Species'], row] }, options);
  expect(catches).toMatchObject([{ caughtAt: Date.parse('2026-06-13T07:42-04:00') }]);
});

test('reads the stored position, not the rounded one that a cell shows', async () => {
  const row = ['Reef', createNumberCell(27.60251, '0.0'), createNumberCell(-83.09049, '0.0')];
  expect((await readEntries({ Spots: [SPOT_TITLES, row] })).waypoints).toMatchObject([
    { lat: 27.60251, lon: -83.09049 },
  ]);
});

test('keeps the leading zeros that a name shows', async () => {
  const row = [createNumberCell(7, '000'), 27.5, -83.5];
  expect((await readEntries({ Spots: [SPOT_TITLES, row] })).waypoints[0].name).toBe('007');
});

test('reads a row that has a value in an untitled column', async () => {
  expect(
    (await readEntries({ Spots: [SPOT_TITLES, ['Reef', 27.5, -83.5, 'Rocks']] })).waypoints,
  ).toHaveLength(1);
});

test('applies a merged date to each of its rows', async () => {
  const rows = [
    ['Date', 'Species'],
    ['2026-06-13', 'Snook'],
    [undefined, 'Redfish'],
  ];
  const { catches } = await readEntries({ Log: rows }, { merges: ['A2:A3'] });
  expect(catches.map(({ time }) => time.date)).toEqual(['2026-06-13', '2026-06-13']);
});

describe('a workbook with several sheets', () => {
  const SHEETS = {
    About: [['My numbers']],
    Gulf: [SPOT_TITLES, ['Reef', 27.5, -83.5]],
    Keys: [SPOT_TITLES, ['Hump', 24.8, -80.4]],
  };

  test('is read from its first list, with a warning about the other sheets', async () => {
    expect(await readEntries(SHEETS)).toMatchObject({
      waypoints: [{ name: 'Reef' }],
      warnings: [expect.stringContaining('3 sheets, and only “Gulf” is read')],
    });
  });

  test('is read from the sheet that the user chose', async () => {
    expect((await readEntries(SHEETS, {}, { tableIndex: 2 })).waypoints).toMatchObject([
      { name: 'Hump' },
    ]);
  });
});

describe('a large workbook with shared strings', () => {
  const ROWS = Array.from({ length: 2000 }, (_, index) => [
    `Peña 🐟 <row r="${index}"> t="s"><v>1`,
    index % 2 ? 'Snook' : 'Redfish',
    String(index),
  ]);
  const FILE = createWorkbookFile({ Log: ROWS }, { bookSST: true });

  async function readCells(file) {
    const { tables } = await readImportFile(file);
    return tables[0].rows.map(({ cells }) => cells);
  }

  test('gives every cell', async () => {
    expect(await readCells(FILE)).toEqual(ROWS);
  });

  test('reports progress through to its last rows', () => {
    const fractions = [...readWorkbook(unzipSync(FILE.bytes))];
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions.at(-1)).toBeGreaterThan(0.8);
  });

  test('keeps an early row that has a link', async () => {
    const link = { t: 's', v: 'Chart', l: { Target: 'https://example.com' } };
    const [firstRow] = await readCells(createWorkbookFile({ Log: [[link, 'Snook'], ...ROWS] }));
    expect(firstRow).toEqual(['Chart', 'Snook']);
  });

  test('applies a cell that is merged down to its last row', async () => {
    const rows = [['Tampa'], ...ROWS.map((row) => [undefined, ...row])];
    const cells = await readCells(createWorkbookFile({ Log: rows }, { merges: ['A1:A2001'] }));
    expect(cells.at(-1)[0]).toBe('Tampa');
  });

  test('gives every cell if its XML is indented', async () => {
    const parts = unzipSync(FILE.bytes);
    const path = 'xl/worksheets/sheet1.xml';
    parts[path] = strToU8(strFromU8(parts[path]).replaceAll('<v>', '\n  <v>'));
    expect(await readCells(createFile('log.xlsx', zipSync(parts)))).toEqual(ROWS);
  });
});
