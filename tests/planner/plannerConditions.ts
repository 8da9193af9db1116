import { signUpInMemory } from '@dev/devices/memoryDevice';
import { getCacheId } from '@domain/conditions/keys';
import { HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import { buildRunFields } from '@tests/support/recordFields';
import { createTile } from '@tests/support/tiles';
import { buildOutline, createCellLookup } from '@tests/support/zones';
import { floorToStep } from '@/conditions/calculations/forecast';

/** `text` is a day of January 2027 and a time in New York, such as "09T05:00". The 9th is a Saturday. */
export function getJanuaryMs(text) {
  return Date.parse(`2027-01-${text}-05:00`);
}

/** Forecast steps fall at 1, 4, 7 and 10 o'clock. */
export const NOW_MS = getJanuaryMs('07T10:00');

/** 91.5 nm due south from off Fire Island. It leaves the coastal zone after 36 nm. */
export const CANYON_RUN = buildRunFields({
  dockName: 'Fire Island',
  dockLat: 40.6,
  dockLon: -73,
  destinationName: 'The Canyon',
  destinationLat: 39.0777,
  destinationLon: -73,
  departAt: getJanuaryMs('09T05:00'),
  returnAt: getJanuaryMs('09T18:00'),
  cruiseSpeedKt: 28,
  nmPerGal: 0.9,
});

export const COASTAL_ZONE_ID = 'ANZ353';
export const OFFSHORE_ZONE_ID = 'ANZ820';

/** 25 kt and 7 ft from the north. */
export const FRONT = {
  windEastKt: 0,
  windNorthKt: -25,
  gustKt: 32,
  waveHeightFt: 7,
  waveFromDeg: 0,
};

// 8 kt from the west, and 1 ft from the south.
const CALM_VALUES_BY_LAYER = {
  weather: { windEastKt: 8, windNorthKt: 0, gustKt: 11, airVisibilityNm: 13, thunderSignal: 0 },
  waves: { waveHeightFt: 1, wavePeriodS: 6, waveFromDeg: 180 },
};

const CELL_SIZE_DEG = 0.25;
const CELL_OFFSETS_DEG = Array.from({ length: 9 }, (_, index) => index * CELL_SIZE_DEG);

const getZoneCell = createCellLookup([
  buildOutline(COASTAL_ZONE_ID, { south: 40, west: -74, north: 41, east: -72 }, 'Coastal waters'),
  buildOutline(OFFSHORE_ZONE_ID, { south: 38, west: -74, north: 40, east: -72 }, 'Offshore waters'),
  buildOutline('GMZ853', { south: 27, west: -84, north: 28, east: -82 }, 'Tampa Bay waters'),
]);

function createForecastTile({ layer, level, south, west }, { nowMs, hourCount, getValues }) {
  const calmValues = level === 'detail' && CALM_VALUES_BY_LAYER[layer];
  if (!calmValues) return createTile({ sstF: [[[65]]] });

  const timesMs = Array.from(
    { length: hourCount / 3 + 1 },
    (_, index) => floorToStep(nowMs) + index * 3 * HOUR_MS,
  );
  const steps = timesMs.map((timeMs) =>
    CELL_OFFSETS_DEG.map((offsetDeg) => ({
      ...calmValues,
      ...getValues({ timeMs, lat: south + offsetDeg }),
    })),
  );
  const listGrids = (name) =>
    steps.map((rows) => rows.map((row) => CELL_OFFSETS_DEG.map(() => row[name])));
  const grids = Object.fromEntries(Object.keys(calmValues).map((name) => [name, listGrids(name)]));
  return createTile(grids, {
    originLat: south,
    originLon: west,
    cellSizeDeg: CELL_SIZE_DEG,
    timesMs,
  });
}

/**
 * The weather is calm, except for what `getValues({ timeMs, lat })` returns. `advisories` is keyed
 * by zone id.
 */
function createEntry(
  key,
  { nowMs = NOW_MS, hourCount = 180, getValues = () => ({}), advisories = {} },
) {
  const createPayload = {
    tile: () => createForecastTile(key, { nowMs, hourCount, getValues }),
    zonePolygons: () => getZoneCell(key),
    advisories: () => advisories[key.zoneId] ?? [],
    marineForecast: () => ({ headlines: [], periods: [] }),
  }[key.type];
  return buildEntry(createPayload(), { issuedAt: nowMs, fetchedAt: nowMs });
}

/** Returns the `getEntry` parameter of a calculation. */
export function createScenarioLookup(scenario = {}) {
  const entries = {};
  return (key) => (entries[getCacheId(key)] ??= createEntry(key, scenario));
}

/** The device's server reads `scenario` at each fetch, so a test can change the forecast. */
export function createScenarioDevice(scenario = {}, providers = {}) {
  const fetchEntry = async (key) => createEntry(key, scenario);
  return signUpInMemory({
    timeMs: NOW_MS,
    providers: {
      tile: fetchEntry,
      zonePolygons: fetchEntry,
      advisories: fetchEntry,
      marineForecast: fetchEntry,
      ...providers,
    },
  });
}

export function buildAdvisory(times = {}) {
  return { id: 'advisory-1', event: 'Small Craft Advisory', description: '', ...times };
}
