import { existsSync } from 'node:fs';
import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { DAY_MS } from '@domain/durations';
import { setUpGridIngestion } from '@tests/support/gridIngestion';
import {
  createMurResponse,
  createViirsResponse,
  LOGIN_PAGE,
  setEarthdataResponses,
  VIIRS_POSITIONS,
} from '@tests/support/gridProviders';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createNetcdf4Bytes, defineAxis } from '@tests/support/netcdf4File';

jest.mock('firebase-functions/logger');

const backend = setUpGridIngestion();
const { server, runSchedule, getResult, sampleLayer, listLoggedErrors } = backend;

function sampleChlorophyll(date?) {
  return VIIRS_POSITIONS.map((position) =>
    sampleLayer('chlorophyll', 'chlorophyllMgM3', { position, date })?.toFixed(1),
  );
}

test.each([
  [
    'mur',
    'https://archive.podaac.earthdata.nasa.gov/podaac-ops-cumulus-protected/MUR-JPL-L4-GLOB-v4.1/20270106090000-JPL-L4_GHRSST-SSTfnd-MUR-GLOB-v02.0-fv04.1.nc',
  ],
  [
    'viirsChlorophyll',
    'https://oceandata.sci.gsfc.nasa.gov/ob/getfile/JPSS2_VIIRS.20270106.L3m.DAY.CHL.chlor_a.4km.NRT.nc',
  ],
])('the newest file of %s is that of yesterday', async (sourceId, expectedUrl) => {
  await runSchedule(sourceId);

  expect(server.requestUrls.at(-1)).toBe(expectedUrl);
});

test('MUR is unpacked to °F, without land and fill values', async () => {
  await runSchedule('mur');

  expect(
    [-83.04, -83.03, -83.02].map((lon) =>
      sampleLayer('sst', 'sstF', { position: { lat: 27.04, lon } }),
    ),
  ).toEqual([expect.closeTo(71.6), undefined, undefined]);
});

test('a Kd490 of 0.17 per meter is a visibility of about 33 ft', async () => {
  await runSchedule('viirsClarity');

  expect(sampleLayer('clarity', 'visibilityFt')).toBeCloseTo(33, 0);
});

test('a tile at the antimeridian gets its margin from the other end of the image', async () => {
  const body = await createNetcdf4Bytes({
    lat: defineAxis([51 + 1 / 48]),
    lon: defineAxis([-180 + 1 / 48, 0, 180 - 1 / 48]),
    chlor_a: { data: [1, 9, 3], shape: [1, 3], dtype: '<f' },
  });
  server.setResponse('chlor_a', { body });

  await runSchedule('viirsChlorophyll', {
    areas: [{ south: 50, west: -180, north: 52, east: -178 }],
  });

  const position = { lat: 51.02, lon: -180 };
  expect(sampleLayer('chlorophyll', 'chlorophyllMgM3', { position })).toBeCloseTo(2, 1);
});

test("the second satellite fills the first one's gaps", async () => {
  server.setResponse('JPSS1', await createViirsResponse('chlor_a', [2, null]));

  await runSchedule('viirsChlorophyll');

  expect(sampleChlorophyll()).toEqual(['2.0', '1.0']);
});

test('a failed satellite is logged, and the other one is stored', async () => {
  server.setResponse('JPSS1', { status: 500 });

  await runSchedule('viirsChlorophyll');

  expect(sampleChlorophyll()).toEqual(['1.0', '1.0']);
  expect(listLoggedErrors()[0]).toContain('HTTP 500');
});

describe('a new, partly cloudy day', () => {
  beforeEach(async () => {
    await runSchedule('viirsChlorophyll');
    backend.nowMs += DAY_MS;
    server.requestUrls = [];
    server.setResponse('chlor_a', await createViirsResponse('chlor_a', [2, null]));
    await runSchedule('viirsChlorophyll', { dayCount: 7 });
  });

  test('is the only day that is downloaded', () => {
    expect(server.requestUrls.flatMap((url) => url.match(/\d{8}/) ?? [])).toEqual([
      '20270107',
      '20270107',
    ]);
  });

  test('is added to the stored composite', () => {
    expect(sampleChlorophyll()).toEqual(['2.0', '1.0']);
  });

  test('leaves the composite of the day before unchanged', () => {
    expect(sampleChlorophyll('2027-01-06')).toEqual(['1.0', '1.0']);
  });
});

describe('Earthdata', () => {
  test('downloads continue after the token has expired', async () => {
    await runSchedule('mur');
    backend.nowMs += 61 * DAY_MS;
    setEarthdataResponses(server, 'second-token');

    await runSchedule('mur');

    expect(getResult('sst').issuedAt).toBe(Date.parse('2027-03-08T09:00Z'));
  });

  test.each([
    ['operator:wrong', 'find_or_create_token returned HTTP 401'],
    ['', 'EARTHDATA_LOGIN must be username:password'],
  ])('the login %j is logged as an error', async (earthdataLogin, expectedMessage) => {
    backend.configureSources({ earthdataLogin });

    await runSchedule('mur');

    expect(listLoggedErrors()[0]).toContain(expectedMessage);
  });

  test('a refused password is sent once, so that the account is not locked', async () => {
    backend.configureSources({ earthdataLogin: 'operator:wrong' });

    await runSchedule('viirsChlorophyll', { dayCount: 7 });

    expect(server.requestUrls).toHaveLength(1);
  });

  test('a login page with HTTP 200 is logged as a refused token', async () => {
    server.setResponse('podaac', LOGIN_PAGE);

    await runSchedule('mur');

    expect(listLoggedErrors()[0]).toContain('login page for a refused token');
  });

  test.each(['find_or_create_token', 'podaac'])(
    'a refusal of %s logs no secret',
    async (urlPart) => {
      server.setResponse(urlPart, { status: 403 });

      await runSchedule('mur');

      expect(listLoggedErrors()[0]).toContain('HTTP 403');
      expect(inspect(logger.error.mock.calls, { depth: null })).not.toMatch(
        new RegExp(`first-token|operator:secret|${btoa('operator:secret')}`),
      );
    },
  );

  describe('a download that redirects to another host', () => {
    const storageServer = setUpLoopbackServer();

    beforeEach(async () => {
      const location = storageServer.getLoopbackUrl('signed.nc');
      server.setResponse('/20270106090000', { status: 303, headers: { location } });
      storageServer.setResponse('signed.nc', () => createMurResponse(25));
      await runSchedule('mur');
    });

    test('is stored', () => {
      expect(sampleLayer('sst', 'sstF')).toBeCloseTo(77);
    });

    test('does not send the token there', () => {
      expect(storageServer.requestHeaders).toEqual([
        expect.not.objectContaining({ authorization: expect.anything() }),
      ]);
    });
  });
});

test.each([
  ['truncated', (body) => body.subarray(0, 1000)],
  // 0x785e is the zlib header of the only deflated chunk.
  ['corrupt', (body) => body.fill(0, body.indexOf('785e', 'hex'), body.indexOf('785e', 'hex') + 8)],
])('a %s file is not stored', async (_name, corruptBody) => {
  const { body } = await createMurResponse();
  server.setResponse('podaac', { body: corruptBody(body) });

  await runSchedule('mur');

  expect(getResult('sst')).toBeUndefined();
});

test('a rejected download is deleted', async () => {
  const httpClient = server.createClient();
  const downloadFile = jest.spyOn(httpClient, 'downloadFile');
  server.setResponse('podaac', LOGIN_PAGE);
  backend.configureSources({ httpClient });

  await runSchedule('mur');

  const [, filePath] = downloadFile.mock.lastCall;
  expect(existsSync(filePath)).toBe(false);
});
