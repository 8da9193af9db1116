import { sampleTile, sampleVelocity } from '@domain/conditions/tileSampling';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createNetcdfResponse, FILL_VALUE } from '@tests/support/netcdfResponse';
import { fetchTileResults, GULF_POSITION, NOW_MS } from '@tests/support/tileProvider';

jest.mock('firebase-functions/logger');

const server = setUpLoopbackServer();

const PACIOOS = 'https://pae-paha.pacioos.hawaii.edu/erddap/griddap';
const WEST = 'https://coastwatch.pfeg.noaa.gov/erddap/griddap';
const CENTRAL = 'https://coastwatch.noaa.gov/erddap/griddap';
const US_SECTOR_RANGES = '[(last)][(0.0)][(25.98375):2:(28.02375)][(-84.02625):2:(-81.97125)]';

function buildExpectedUrl(datasetUrl, names, ranges) {
  const encodedRanges = ranges.replaceAll('[', '%5B').replaceAll(']', '%5D');
  return `${datasetUrl}.nc?${names.map((name) => name + encodedRanges).join(',')}`;
}

/** Every dataset answers 404, so that each is requested once. */
async function listRequestUrls(layer, options) {
  await expect(fetchTileResults(server.httpClient, layer, options)).rejects.toThrow('HTTP 404');
  return server.requestUrls;
}

function setGrid(urlPart, grid) {
  const defaults = { timesMs: [NOW_MS - DAY_MS], lats: [27], lons: [-83] };
  server.setResponse(urlPart, createNetcdfResponse({ ...defaults, ...grid }));
}

async function fetchResult(layer, options) {
  server.setResponse('.json?time', { body: { table: { rows: [] } } });
  return (await fetchTileResults(server.httpClient, layer, options)).at(-1);
}

describe('request URLs', () => {
  test('waves are requested in 3-hour steps with a 1° margin', async () => {
    const ranges = '[(2027-01-07T06:00:00Z):3:(last)][(0.0)][(25):1:(29)][(-85):1:(-81)]';

    expect(await listRequestUrls('waves')).toEqual([
      buildExpectedUrl(`${PACIOOS}/ww3_global_lon180`, ['Thgt', 'Tper', 'Tdir'], ranges),
    ]);
  });

  test('a weather overview is requested with a stride', async () => {
    const names = ['ugrd10m', 'vgrd10m', 'tmp2m', 'prmslmsl'];
    const ranges = '[(2027-01-07T06:00:00Z):1:(last)][(19):2:(31)][(-91):2:(-79)]';

    expect(await listRequestUrls('weather', { level: 'overview' })).toEqual([
      buildExpectedUrl(`${PACIOOS}/ncep_global_lon180`, names, ranges),
    ]);
  });

  test('SST is requested from MUR with its mask, then from the blended analysis', async () => {
    const murRanges = '[(last)][(25.99):1:(28.01)][(-84.01):1:(-81.99)]';
    const blendedRanges = '[(last)][(25.925):1:(28.075)][(-84.075):1:(-81.925)]';

    expect(await listRequestUrls('sst')).toEqual([
      buildExpectedUrl(`${WEST}/jplMURSST41`, ['analysed_sst', 'mask'], murRanges),
      buildExpectedUrl(`${CENTRAL}/noaacwBLENDEDsstDNDaily`, ['analysed_sst'], blendedRanges),
    ]);
  });

  test('chlorophyll is requested from NOAA-20, then from NOAA-21', async () => {
    const ranges = '[(last)][(0.0)][(25.93125):1:(28.06875)][(-84.05625):1:(-81.95625)]';

    expect(await listRequestUrls('chlorophyll')).toEqual([
      buildExpectedUrl(`${CENTRAL}/noaacwN20VIIRSchlaDaily`, ['chlor_a'], ranges),
      buildExpectedUrl(`${CENTRAL}/noaacwN21VIIRSchlaSectorUSDaily`, ['chlor_a'], US_SECTOR_RANGES),
    ]);
  });

  test('clarity is requested from NOAA-21, NOAA-20 and MODIS', async () => {
    const modisRanges = '[(last)][(25.9375):1:(28.0625)][(-84.0625):1:(-81.9375)]';

    expect(await listRequestUrls('clarity')).toEqual([
      buildExpectedUrl(`${CENTRAL}/noaacwN21VIIRSkd490NSWUSDaily`, ['kd_490'], US_SECTOR_RANGES),
      buildExpectedUrl(`${CENTRAL}/noaacwN20VIIRSkd490NSWUSDaily`, ['kd_490'], US_SECTOR_RANGES),
      buildExpectedUrl(`${WEST}/erdMH1kd4901day_R2022NRT`, ['Kd_490'], modisRanges),
    ]);
  });

  test('currents are requested from altimetry, then from the radar of that coast', async () => {
    const names = ['u_current', 'v_current'];
    const ranges = '[(last)][(25.625):1:(28.375)][(-84.375):1:(-81.625)]';
    const radarRanges = '[(last)][(25.92):1:(28.08)][(-84.06):1:(-81.9)]';

    expect(await listRequestUrls('currents')).toEqual([
      buildExpectedUrl(`${CENTRAL}/noaacwBLENDEDNRTcurrentsDaily`, names, ranges),
      buildExpectedUrl(`${WEST}/ucsdHfrE6`, ['water_u', 'water_v'], radarRanges),
    ]);
  });

  test('datasets that do not cover the tile are skipped', async () => {
    const urls = await listRequestUrls('clarity', { position: { lat: 21, lon: -158 } });

    expect(urls).toEqual([expect.stringContaining('erdMH1kd4901day')]);
  });

  test('a range ends at the edge of the dataset', async () => {
    const [url] = await listRequestUrls('waves', { position: { lat: 77, lon: 0 } });

    expect(url).toContain('(75):1:(77.5)');
  });
});

describe('results', () => {
  test('waves are in feet at each time, issued at the start of their run', async () => {
    const timesMs = [NOW_MS, NOW_MS + 160 * HOUR_MS];
    setGrid('ww3', { timesMs, Thgt: [1, 2], Tper: [8, 9], Tdir: [90, 100] });

    const { issuedAt, payload } = await fetchResult('waves');

    expect(issuedAt).toBe(NOW_MS - 20 * HOUR_MS);
    expect(sampleTile(payload, 'waveHeightFt', GULF_POSITION, timesMs[1])).toBeCloseTo(6.56);
    expect(sampleTile(payload, 'wavePeriodS', GULF_POSITION, timesMs[1])).toBe(9);
    expect(sampleTile(payload, 'waveFromDeg', GULF_POSITION, timesMs[0])).toBe(90);
  });

  test('weather is converted to knots, °F and hPa, and has no gust', async () => {
    setGrid('ncep', { ugrd10m: [-10], vgrd10m: [0], tmp2m: [293.15], prmslmsl: [101_500] });

    const { payload } = await fetchResult('weather');

    const wind = sampleVelocity(payload, 'wind', GULF_POSITION);
    expect(wind).toMatchObject({ speedKt: expect.closeTo(19.44), fromDeg: 90 });
    expect(sampleTile(payload, 'airTemperatureF', GULF_POSITION)).toBeCloseTo(68);
    expect(sampleTile(payload, 'pressureHpa', GULF_POSITION)).toBe(1015);
    expect(payload.values.gustKt).toBeUndefined();
  });

  test('SST has no value at a fill value or where the mask flags land', async () => {
    const lons = [-83, -82.99, -82.98];
    setGrid('MUR', { lons, analysed_sst: [25, FILL_VALUE, 24], mask: Uint8Array.of(1, 1, 2) });

    const { payload } = await fetchResult('sst');

    const values = lons.map((lon) => sampleTile(payload, 'sstF', { lat: 27, lon }));
    expect(values).toEqual([77, undefined, undefined]);
  });

  test('rows with descending latitudes keep their positions', async () => {
    const lats = [27.05625, 27.01875];
    setGrid('chla', { lats, lons: [-83.00625], chlor_a: [4, 0.5] });

    const { payload } = await fetchResult('chlorophyll');

    const values = lats.map((lat) => sampleTile(payload, 'chlorophyllMgM3', { lat, lon: -83 }));
    expect(values).toEqual([4, 0.5]);
  });

  test.each([
    [0.17, 32.8],
    [0.01, 164],
  ])('Kd490 of %d per meter is a visibility of %d ft', async (kd490, expectedFt) => {
    setGrid('kd490', { lats: [27.00375], lons: [-83.00625], kd_490: [kd490] });

    const { payload } = await fetchResult('clarity');

    expect(sampleTile(payload, 'visibilityFt', GULF_POSITION)).toBeCloseTo(expectedFt, 1);
  });

  test('radar currents are resampled from their non-square grid', async () => {
    const grid = { lats: [26.968, 27.022], lons: [-83.016, -82.958] };
    setGrid('HfrE6', { ...grid, water_u: [0, 0, 0, 0], water_v: [1, 1, 1, 1] });

    const { payload } = await fetchResult('currents');

    const current = sampleVelocity(payload, 'current', GULF_POSITION);
    expect(current).toMatchObject({ speedKt: expect.closeTo(1.94), towardDeg: 0 });
  });

  test.each([-179, 179])('the tile at %d° joins both sides of the antimeridian', async (lon) => {
    const grid = { lats: [51], mask: Uint8Array.of(1) };
    setGrid(':1:(180)', { ...grid, lons: [180], analysed_sst: [5] });
    setGrid('(-179.99):1:', { ...grid, lons: [-179.99], analysed_sst: [10] });

    const { payload } = await fetchResult('sst', { position: { lat: 51, lon } });

    expect(sampleTile(payload, 'sstF', { lat: 51, lon: -179.995 })).toBeCloseTo(45.5);
  });

  test('a tile that no dataset covers is empty and needs no request', async () => {
    const { payload } = await fetchResult('waves', { position: { lat: 85, lon: 0 } });

    expect(payload.values.waveHeightFt.every(Number.isNaN)).toBe(true);
    expect(server.requestUrls).toEqual([]);
  });
});
