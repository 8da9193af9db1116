import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { setUpGridIngestion } from '@tests/support/gridIngestion';
import { createGfsResponse, createMurResponse } from '@tests/support/gridProviders';

jest.mock('firebase-functions/logger');

const backend = setUpGridIngestion();
const { server, runSchedule, getResult, sampleLayer, listLoggedErrors } = backend;

function advanceDays(dayCount) {
  backend.nowMs += dayCount * DAY_MS;
  const runTime = new Date(backend.nowMs - DAY_MS).toISOString();
  server.setResponse('.json?time', { body: { table: { rows: [[runTime]] } } });
}

// One source of each adapter. Its other sources differ only in their fields.
describe.each([
  ['gfsWaves', 'filter_gfswave'],
  ['rtofs', '/rtofs/'],
  ['mur', 'podaac'],
  ['viirsChlorophyll', 'oceandata'],
  ['erddapSst', '.nc?'],
])('%s', (sourceId, fileUrlPart) => {
  test.each([
    ['refuses', { status: 403, body: 'Access denied' }, /HTTP 403/],
    ['fails', { status: 503 }, /HTTP 503/],
    ['hangs', { body: 'partial', isStalled: true }, /abort/],
    [
      'sends a web page with HTTP 200',
      { body: '<html>Try again later</html>' },
      /GRIB2|HDF5|NetCDF/,
    ],
  ])(
    'keeps its tiles and logs an error if its provider %s',
    async (_name, reply, expectedError) => {
      await runSchedule(sourceId);
      const documents = new Map(backend.store.documents);
      advanceDays(1);
      server.setResponse(fileUrlPart, reply);
      const httpClient = server.createClient({ timeoutMs: reply.isStalled && 20 });
      backend.configureSources({ httpClient });

      await runSchedule(sourceId);

      expect(documents.size).toBeGreaterThan(0);
      expect(backend.store.documents).toEqual(documents);
      expect(listLoggedErrors()[0]).toMatch(expectedError);
    },
  );
});

test.each(['gfsWaves', 'rtofs', 'mur'])('%s requests no run that is stored', async (sourceId) => {
  await runSchedule(sourceId);
  server.requestUrls = [];

  await runSchedule(sourceId);

  expect(server.requestUrls).toEqual([]);
});

test('a run whose tiles were not all written gets no watermark', async () => {
  backend.store.writeTiles = () => Promise.reject(new Error('unavailable'));

  await runSchedule('rtofsSst');

  expect(backend.store.watermarks.size).toBe(0);
});

test('a run that holds only fill values is not stored', async () => {
  const fields = { HTSGW: ['10.0.3', 1, 0], PERPW: ['10.0.11', 1, 0], DIRPW: ['10.0.10', 1, 0] };
  server.setResponse('filter_gfswave', createGfsResponse(fields));

  await runSchedule('gfsWaves');

  expect(getResult('waves')).toBeUndefined();
  expect(listLoggedErrors()[0]).toContain('All 2 tiles are empty');
});

test.each([
  [48, []],
  [49, ['The watermark of mur is stale; last stored: 2027-01-07T17:00:00.000Z']],
])('%d hours without a new daily run log %j', async (hourCount, expectedErrors) => {
  await runSchedule('mur');
  server.setResponse('podaac', { status: 404 });
  backend.nowMs += hourCount * HOUR_MS;

  await runSchedule('mur');

  expect(listLoggedErrors()).toEqual(expectedErrors);
});

describe('history', () => {
  const ingestAllDays = () => runSchedule('mur', { dayCount: Infinity });

  test('the first run stores seven days', async () => {
    await ingestAllDays();

    const dates = [...backend.store.documents.keys()].flatMap(
      (id) => id.match(/detail.*_(\d{4}-.*)/)?.[1] ?? [],
    );
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([7, '2026-12-31', '2027-01-06']);
  });

  test('each day keeps its own values, and the undated tile has the newest', async () => {
    server.setResponse('/20270106090000', () => createMurResponse(25));

    await ingestAllDays();

    expect(sampleLayer('sst', 'sstF', { date: '2027-01-05' })).toBeCloseTo(71.6);
    expect(sampleLayer('sst', 'sstF', { date: '2027-01-06' })).toBeCloseTo(77);
    expect(sampleLayer('sst', 'sstF')).toBeCloseTo(77);
  });

  test('a failed day does not block the later ones', async () => {
    server.setResponse('/20270103090000', { status: 500 });

    await ingestAllDays();

    expect(getResult('sst').issuedAt).toBe(Date.parse('2027-01-06T09:00Z'));
  });

  test('no day starts in the second half of the timeout', async () => {
    server.setResponse('podaac', () => {
      backend.nowMs += 6 * MINUTE_MS;
      return createMurResponse();
    });

    await ingestAllDays();

    expect(backend.store.watermarks.get('mur').runMs).toBe(Date.parse('2027-01-01T09:00Z'));
  });
});

describe('SST fallbacks', () => {
  beforeEach(() => runSchedule('mur'));

  async function runFallbacks() {
    await runSchedule('erddapSst');
    await runSchedule('rtofsSst');
  }

  test('send no request while NASA is current', async () => {
    advanceDays(2);
    server.requestUrls = [];

    await runFallbacks();

    expect(server.requestUrls).toEqual([]);
  });

  test('ERDDAP takes over when NASA is stale', async () => {
    advanceDays(3);

    await runFallbacks();

    expect(getResult('sst').source).toBe('NASA JPL MUR via NOAA CoastWatch');
  });

  test('the ocean model takes over when ERDDAP has nothing newer than NASA', async () => {
    backend.nowMs += 3 * DAY_MS;

    await runFallbacks();

    expect(getResult('sst').source).toBe('NOAA RTOFS model');
  });

  test('NASA replaces the ocean model when it recovers', async () => {
    backend.nowMs += 3 * DAY_MS;
    await runFallbacks();

    await runSchedule('mur');

    expect(getResult('sst').source).toBe('NASA JPL MUR');
  });
});
