import { COASTAL_REGIONS } from '@domain/coastalRegions';
import { RADIANS_PER_DEGREE } from '@domain/geo';
import { runStepsSync } from '@domain/steps';
import { findZones, listZonesInBounds } from '@domain/zones/findZones';
import { createNwsProviders } from '@functions/providers/nws/createNwsProviders';
import { fetchZoneOutlines } from '@functions/providers/nws/zoneFiles';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createCellLookup } from '@tests/support/zones';
import { createAdvisoryReport } from '@/conditions/calculations/advisories';
import { listRemainingPeriods } from '@/conditions/calculations/forecastPeriods';
import { serveNwsSamples } from './serveMarineSamples';

const NOW_MS = Date.parse('2027-01-07T12:00Z');

const server = setUpLoopbackServer();
let getCell;

beforeAll(async () => {
  serveNwsSamples(server);
  getCell = createCellLookup((await fetchZoneOutlines(server.httpClient, NOW_MS)).outlines);
});

test.each([
  ['Ocean Beach', 37.76, -122.54, 'PZZ545'],
  ['Elliott Key', 25.46, -80.16, 'AMZ651'],
  ['Core Banks', 34.96, -76.24, 'AMZ156'],
  ['Fire Island', 40.66, -72.96, 'ANZ353'],
  ['Captiva', 26.56, -82.24, 'GMZ856'],
  ['Point Loma', 32.75, -117.27, 'PZZ740'],
])('the ocean off %s (%d, %d) is in %s', (_name, lat, lon, zoneId) => {
  expect(findZones({ lat, lon }, getCell)).toMatchObject({ zone: { zoneId }, isNearby: false });
});

test('water in San Diego Bay, 0.3 nm outside the simplified polygon, gets its zone', () => {
  expect(findZones({ lat: 32.66, lon: -117.12 }, getCell)).toMatchObject({
    zone: { zoneId: 'PZZ740' },
    isNearby: false,
  });
});

test('no 150 nm area has more than 60 zones', () => {
  const zoneCounts = COASTAL_REGIONS.map(({ lat, lon }) => {
    const lonRadius = 1.25 / Math.cos(lat * RADIANS_PER_DEGREE);
    const bounds = {
      south: lat - 1.25,
      west: lon - lonRadius,
      north: lat + 1.25,
      east: lon + lonRadius,
    };
    return runStepsSync(listZonesInBounds(bounds, getCell)).length;
  });

  expect(Math.max(...zoneCounts)).toBeLessThanOrEqual(60);
});

describe('the recorded forecast off Westport', () => {
  const timeZone = 'America/Los_Angeles';
  let forecast;

  beforeAll(async () => {
    serveNwsSamples(server);
    const { zone } = findZones({ lat: 46.8, lon: -124.6 }, getCell);
    forecast = await createNwsProviders(server.httpClient, () => NOW_MS).marineForecast(zone);
  });

  test.each([
    ['2026-11-27T21:59-08:00', 1],
    ['2026-11-27T22:00-08:00', 0],
  ])('at %s has %d headlines, since its advisory lasts "until 10 PM"', (time, expectedCount) => {
    const report = createAdvisoryReport(undefined, forecast, { nowMs: Date.parse(time), timeZone });

    expect(report.headlines).toHaveLength(expectedCount);
  });

  test.each([
    ['2026-12-03T05:59-08:00', ['WED NIGHT']],
    ['2026-12-03T06:00-08:00', []],
  ])('at %s has the periods %j', (time, expectedNames) => {
    const periods = listRemainingPeriods(forecast, { nowMs: Date.parse(time), timeZone });

    expect(periods.map(({ name }) => name)).toEqual(expectedNames);
  });
});
