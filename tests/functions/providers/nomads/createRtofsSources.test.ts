import { HOUR_MS } from '@domain/durations';
import { setUpGridIngestion } from '@tests/support/gridIngestion';
import { createRisingRtofsResponse } from '@tests/support/gridProviders';

jest.mock('firebase-functions/logger');

const RUN_MS = Date.parse('2027-01-07T00:00Z');
const RUN_URL = 'https://nomads.ncep.noaa.gov/pub/data/nccf/com/rtofs/prod/rtofs.20270107';

const { server, runSchedule, getResult, sampleLayer, listLoggedErrors } = setUpGridIngestion();

function sampleHour(layer, variable, forecastHour) {
  return sampleLayer(layer, variable, { timeMs: RUN_MS + forecastHour * HOUR_MS });
}

test('requests the files of the region that overlaps the area, starting with the last', async () => {
  await runSchedule('rtofs');

  expect(server.requestUrls).toEqual(
    ['144', '072', '048', '024'].map(
      (hour) => `${RUN_URL}/rtofs_glo.t00z.f${hour}_west_atl_std.grb2`,
    ),
  );
});

test('stores the surface current in knots, not the depth average', async () => {
  await runSchedule('rtofs');

  // 1.25 m/s east and 0.25 m/s south.
  expect(sampleHour('currents', 'currentEastKt', 96)).toBeCloseTo(2.43, 1);
  expect(sampleHour('currents', 'currentNorthKt', 96)).toBeCloseTo(-0.49, 1);
});

test('stores the temperature of each day in °F', async () => {
  await runSchedule('rtofs');

  expect([1, 96].map((hour) => sampleHour('sstForecast', 'sstF', hour))).toEqual([
    expect.closeTo(68),
    expect.closeTo(69.35),
  ]);
});

test.each(['currents', 'sstForecast'])('%s ends at hour 144', async (layer) => {
  await runSchedule('rtofs');

  expect(getResult(layer).payload.timesMs.at(-1)).toBe(RUN_MS + 144 * HOUR_MS);
});

test("uses yesterday's run until today's last file is published", async () => {
  server.setResponse(`${RUN_URL}/rtofs_glo.t00z.f144`, { status: 404 });

  await runSchedule('rtofs');

  expect(getResult('currents').issuedAt).toBe(RUN_MS - 24 * HOUR_MS);
  expect(listLoggedErrors()).toEqual([]);
});

test('finds the files under the names of version 3', async () => {
  server.setResponse('_std.grb2', { status: 404 });
  server.setResponse('.west_atl_std.grib2', createRisingRtofsResponse);

  await runSchedule('rtofs');

  expect(getResult('currents').issuedAt).toBe(RUN_MS);
});

test('stores no run in which a file lacks a step', async () => {
  server.setResponse('.f048_', createRisingRtofsResponse('.f024'));

  await runSchedule('rtofs');

  expect(getResult('currents')).toBeUndefined();
  expect(listLoggedErrors()[0]).toContain('no field 10.1.2 at hour 27');
});
