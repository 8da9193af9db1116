import { parseCatchText } from '@/import-export/importing/readImportFile';
import { loadFixtureFile } from '../importFile';

/** Parses one Snook for each of `rows`, which hold the cells under `titles`. */
function parseColumns(titles, rows, formats?) {
  const [dateTitle, dateCell] = /^Date/.test(titles) ? ['', ''] : ['Date;', '2026-06-13;'];
  const lines = [`Species;${dateTitle}${titles}`, ...rows.map((row) => `Snook;${dateCell}${row}`)];
  return parseCatchText(lines.join('\n'), { formats });
}

const listDates = ({ catches }) => catches.map(({ time }) => time.date);
const listWeights = ({ catches }) => catches.map(({ weightLb }) => weightLb);

test('reads the export of Anglers’ Log with no question', () => {
  const position = { lat: 27.7, lon: -82.58 };
  expect(
    parseCatchText(new TextDecoder().decode(loadFixtureFile('catch-log.csv').bytes)),
  ).toMatchObject({
    catches: [
      {
        ...position,
        species: 'Redfish',
        caughtAt: Date.parse('2026-06-13T11:42Z'),
        weightLb: 8.25,
        lengthIn: 27.5,
        bait: 'Shrimp',
        disposition: 'released',
      },
      {
        ...position,
        species: 'Snook',
        caughtAt: Date.parse('2026-06-14T22:05Z'),
        weightLb: undefined,
        lengthIn: 24,
        notes: 'Outgoing tide',
      },
    ],
    waypoints: [],
    questions: [],
    warnings: [],
  });
});

describe('dates', () => {
  test.each([
    '6/13/26',
    '13.06.2026',
    '2026/06/13',
    '13-Jun-26',
    'Saturday, June 13th, 2026',
    '20260613',
    '46186',
  ])('reads %s as local noon on June 13', (date) => {
    expect(parseColumns('Date', [date])).toMatchObject({
      catches: [{ caughtAt: Date.parse('2026-06-13T12:00-04:00') }],
      questions: [],
    });
  });

  test.each([
    'Timestamp,Date,Species\n7/20/2026 10:00:00,6/13/2026,Snook',
    'Date Entered,Date of Trip,Species\n7/20/2026,6/13/2026,Snook',
    'Year,Month,Day,Species\n2026,6,13,Snook',
    'Year,Month,Day,Species\n2026,June,13,Snook',
    'Year,Month,Date,Species\n2026,June,6/13/2026,Snook',
    'caught_at_gmt,species\n2026-06-13 11:42:00,Snook',
  ])('finds the date of the catch in %j', (text) => {
    expect(listDates(parseCatchText(text))).toEqual(['2026-06-13']);
  });

  test('one day above 12 makes the whole column day-first', () => {
    const result = parseColumns('Date', ['05/06/2026', '13/06/2026']);
    expect(listDates(result)).toEqual(['2026-06-05', '2026-06-13']);
    expect(result.questions).toEqual([]);
  });

  test('asks for the order if no date shows it', () => {
    expect(parseColumns('Date', ['05/06/2026']).questions).toMatchObject([
      { formatName: 'dateOrder' },
    ]);
  });

  test('skips a date that contradicts the chosen order', () => {
    const result = parseColumns('Date', ['05/06/2026', '06/13/2026'], { dateOrder: 'dayFirst' });
    expect(listDates(result)).toEqual(['2026-06-05']);
    expect(result.skippedEntries).toMatchObject([
      { reason: '“06/13/2026” isn’t a date with the day first.' },
    ]);
  });

  test.each([
    ['', 'The date is missing.'],
    ['6/13', 'The date “6/13” has no year.'],
    ['2/30/2026', '“2/30/2026” isn’t a date.'],
    ['2 days ago', '“2 days ago” isn’t a date.'],
    ['6/13/1968', 'The year of “6/13/1968” must be from 1970 to 2100.'],
  ])('skips the date "%s"', (date, reason) => {
    expect(parseColumns('Date', [date])).toMatchObject({
      catches: [],
      skippedEntries: [{ reason }],
    });
  });
});

describe('times', () => {
  test.each([
    ['Time', '7:42\u202fPM', '19:42-04:00'],
    ['Time', '7:42p', '19:42-04:00'],
    ['Time', '7:42 PM EST', '19:42-04:00'],
    ['Date;Time', '2026-06-13T00:00:00Z;19:42', '19:42-04:00'],
    ['Time', '1942', '19:42-04:00'],
    ['Time', '12:05 am', '00:05-04:00'],
    ['Time', '0.75', '18:00-04:00'],
    ['Time', '1942 hrs', '19:42-04:00'],
    ['Time Landed', '7:42 PM', '19:42-04:00'],
    ['Time;AM/PM', '07:42;PM', '19:42-04:00'],
    ['Date', '6-13-26 7:42p', '19:42-04:00'],
    ['Time (UTC)', '19:42', '19:42Z'],
    ['Time (PST)', '19:42', '19:42-07:00'],
    ['Time (UTC-10)', '19:42', '19:42-10:00'],
    ['Time;Lat;Lon', '19:42;32.7;-117.3', '19:42-07:00'],
    ['Time;Time Zone', '19:42;America/Los Angeles', '19:42-07:00'],
    ['Time;Time Zone', '19:42;CST', '19:42-05:00'],
    ['Time;UTC offset', '19:42;-10', '19:42-10:00'],
    ['Date', '2026-06-13T19:42:00+05:30', '19:42+05:30'],
    ['Date', '2026-06-13 19:42:00Z', '19:42Z'],
    ['Date', '1781379720', '19:42Z'],
  ])('reads %s of %s as %s', (titles, row, expectedTime) => {
    expect(parseColumns(titles, [row]).catches).toMatchObject([
      { caughtAt: Date.parse(`2026-06-13T${expectedTime}`) },
    ]);
  });

  test('warns if no time shows whether it is am or pm', () => {
    expect(parseColumns('Time', ['11:30', '1:15']).warnings).toEqual([
      expect.stringContaining('no am or pm'),
    ]);
  });

  test('does not warn if another column has am or pm', () => {
    expect(parseColumns('Time;AM/PM', ['1:15;pm']).warnings).toEqual([]);
  });
});

describe('sizes', () => {
  test.each([
    ['Weight', '8.25', 8.25],
    ['Weight (kg)', '4.5E+00', 9.921],
    ['Weight (kg)', '4,5', 9.921],
    ['weight_g', '4500', 9.921],
    ['Weight (oz)', '20', 1.25],
    ['Weight (lb-oz)', '8-4', 8.25],
    ['Weight (kg)', '8 lb 4 oz', 8.25],
    ['Lbs;Oz', '8;4', 8.25],
    ['Lbs;Oz', '8 lb;4 oz', 8.25],
    ['Lbs;Oz', ';12', 0.75],
    ['Weight (oz);Weight (lbs)', '4;8', 8.25],
    ['Weight (lb);Weight (oz)', '0.75;12', 0.75],
    ['Weight (kg);Weight (oz)', '1;35.3', 2.205],
    ['Size (kilos)', '4.5', 9.921],
    ['Weight;Unit', '4.5;kg', 9.921],
  ])('reads %s of %s as %d lb', (titles, row, expectedLb) => {
    expect(parseColumns(titles, [row])).toMatchObject({
      catches: [{ weightLb: expect.closeTo(expectedLb, 3) }],
      questions: [],
    });
  });

  test.each([
    ['Feet;Inches', '5;6'],
    ['Length (ft);Length (in)', '5;6'],
    ['Length (ft);Length (in)', '5.5;66'],
    ['Feet;Bait;Inches', '12;Crab;66'],
  ])('reads %s of %s as 66 in', (titles, row) => {
    expect(parseColumns(titles, [row]).catches).toMatchObject([{ lengthIn: 66 }]);
  });

  test('does not take the size of the gear for that of the fish', () => {
    expect(parseColumns('Bait Weight;Hook Length', ['2;3']).catches).toMatchObject([
      { weightLb: undefined, lengthIn: undefined },
    ]);
  });

  test('reads the units from a second row of titles', () => {
    const { catches } = parseCatchText('Date,Species,Length\n,,cm\n2026-06-13,Snook,127');
    expect(catches).toMatchObject([{ lengthIn: 50 }]);
  });

  test('does not take the M of a Sex column for meters', () => {
    expect(parseColumns('Length;Sex', ['4;M']).catches).toMatchObject([{ lengthIn: 4 }]);
  });

  test('other values show that a comma marks decimals', () => {
    expect(listWeights(parseColumns('Weight', ['1,250', '3,5']))).toEqual([1.25, 3.5]);
  });

  test.each([
    [['1,250'], 'decimalMark'],
    [['8-4', '5'], 'weightUnit'],
    [['3.2 kg', '5'], 'weightUnit'],
  ])('the weights %j leave %s open', (rows, formatName) => {
    expect(parseColumns('Weight', rows).questions).toMatchObject([{ formatName }]);
  });

  test.each(['0', 'n/a', '-'])('the weight %s means that the fish was not weighed', (weight) => {
    expect(parseColumns('Weight', [weight])).toMatchObject({
      catches: [{ weightLb: undefined, notes: undefined }],
      warnings: [],
    });
  });

  test('an unreadable weight goes into the notes with a warning', () => {
    expect(parseColumns('Weight;Notes', ['about 8;Windy'])).toMatchObject({
      catches: [{ weightLb: undefined, notes: 'Windy\nWeight: about 8' }],
      warnings: ['1 value will go in the notes instead. Row 2: Saltmark can’t read “about 8”.'],
    });
  });
});

describe('a row with several fish', () => {
  test('gives one catch for each', () => {
    expect(parseColumns('Qty', ['3'])).toMatchObject({ catches: { length: 3 }, questions: [] });
  });

  test.each([
    ['Kept;Released', '1;2', ['kept', 'released', 'released']],
    ['Kept;Released', '1.0;1.0', ['kept', 'released']],
    ['# Caught;# Kept', '3;2', ['kept', 'kept', 'released']],
    ['Qty;Released', '3;2', ['kept', 'released', 'released']],
    ['Qty;Released', '2;1', ['released', 'released']],
    ['Kept;Released', '0;', []],
  ])('reads the counts %s of %s', (titles, row, expectedDispositions) => {
    const { catches } = parseColumns(titles, [row]);
    expect(catches.map(({ disposition }) => disposition)).toEqual(expectedDispositions);
  });

  test.each([
    ['Qty;Weight', '2;9'],
    ['Qty;Weight', 'x2;9'],
    ['Kept;Released;Weight', '1;1;9'],
  ])('asks whose weight it is in %s of %s', (titles, row) => {
    expect(parseColumns(titles, [row]).questions).toMatchObject([{ formatName: 'sizeScope' }]);
  });

  test.each([
    ['each', [9, 9]],
    ['largest', [9, undefined]],
    ['total', [undefined, undefined]],
  ])('applies the answer %s', (sizeScope, expectedWeights) => {
    expect(listWeights(parseColumns('Qty;Weight', ['2;9'], { sizeScope }))).toEqual(
      expectedWeights,
    );
  });

  test('keeps a total weight in the notes', () => {
    expect(parseColumns('Qty;Total weight', ['2;9']).catches[0].notes).toBe(
      'Qty: 2\nTotal weight: 9',
    );
  });

  test.each(['0', '1.5', 'many', '501'])('is skipped if the number is %s', (quantity) => {
    expect(parseColumns('Qty', [quantity]).skippedEntries).toMatchObject([
      { reason: expect.stringContaining('must be from 1 to 500') },
    ]);
  });
});

test.each([
  ['Kept?', 'Y', 'kept'],
  ['Kept?', 'no', 'released'],
  ['Kept', '0', 'released'],
  ['Released', '0', 'kept'],
  ['Released', 'TRUE', 'released'],
  ['Disposition', 'Harvested', 'kept'],
])('%s of %s means %s', (title, value, disposition) => {
  expect(parseColumns(title, [value]).catches).toMatchObject([{ disposition }]);
});

test.each([';', '0;0'])('the position "%s" is absent, not a problem', (row) => {
  expect(parseColumns('Lat;Lon', [row]).catches.map(({ lat }) => lat)).toEqual([undefined]);
});

test('a Rod Position column is not the position of the catch', () => {
  expect(parseColumns('Rod Position', ['Long rigger']).catches).toHaveLength(1);
});

test('a column titled Fish # is not the species', () => {
  const { catches } = parseCatchText('Date,Fish #,Fish\n6/13/2026,1,Snook');
  expect(catches).toMatchObject([{ species: 'Snook' }]);
});

test('names the column that it cannot find', () => {
  expect(() => parseCatchText('Species,Weight\nSnook,8')).toThrow('which column holds the date');
});

describe('conditions', () => {
  test.each([
    ['Wind (mph)', '23', { windKt: 19.99 }],
    ['Wind km/h', '18.52', { windKt: 10 }],
    ['Wind (kt)', '23 mph', { windKt: 19.99 }],
    ['WaterTempC', '20', { sstF: 68 }],
    ['Water temp（C）', '20', { sstF: 68 }],
    ['Water temp (°C)', '-1,5', { sstF: 29.3 }],
    ['Weight;Depth (ft)', '180,5;1.650', { depthFt: 1650 }],
    ['Weight;Depth (ft)', '180.5;1,650', { depthFt: 1650 }],
    ['Pressure (hPa)', '1 013,2', { pressureHpa: 1013.2 }],
    ['Wind from', 'ssw', { windFromDeg: 202.5 }],
  ])('under %s, %s is converted', (title, cell, expectedFields) => {
    expect(parseColumns(title, [cell]).catches).toMatchObject([expectedFields]);
  });

  test.each(['10-15', '900', '5 m/s'])('the wind %s is kept in the notes', (cell) => {
    expect(parseColumns('Wind (kt)', [cell]).catches).toMatchObject([
      { windKt: undefined, notes: `Wind (kt): ${cell}` },
    ]);
  });

  test('a Tide column in the angler’s own words is not used', () => {
    expect(parseColumns('Tide', ['Slack']).catches).toMatchObject([{ notes: undefined }]);
  });
});
