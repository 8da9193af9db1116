import { NetCDFReader } from 'netcdfjs';
import { getTileBounds, getTileKey } from '@domain/conditions/tileGrid';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { ingestSource } from '@functions/grids/ingestSource';
import { createGridSources } from '@functions/providers/createLiveProviders';
import { GRID_SOURCE_OPTIONS } from '@tests/support/gridProviders';
import { createNetcdfResponse } from '@tests/support/netcdfResponse';

import { readSampleBytes, readSampleJson } from './readSample';

/** Reads a griddap `.nc` file without the production parser. A fill value becomes NaN. */
export function readErddapGrid(fileName, name) {
  const reader = new NetCDFReader(readSampleBytes(`erddap/${fileName}`));
  const { attributes } = reader.variables.find((variable) => variable.name === name);
  const fillValue = attributes.find((attribute) => attribute.name === '_FillValue').value;
  return {
    lats: reader.getDataVariable('latitude'),
    lons: reader.getDataVariable('longitude'),
    values: reader.getDataVariable(name).map((value) => (value === fillValue ? NaN : value)),
  };
}

function createFileReply(relativePath) {
  return () => ({ body: readSampleBytes(relativePath) });
}

/** The recorded request did not include the mask, so this adds one that flags no cell. */
function createMontereySstResponse() {
  const { lats, lons, values } = readErddapGrid('mur-sst-grid.nc', 'analysed_sst');
  const mask = new Uint8Array(values.length).fill(1);
  return createNetcdfResponse({ timesMs: [0], lats, lons, mask, analysed_sst: values });
}

/** The adapter requests NetCDF, so this encodes the values of a recorded JSON response as such. */
function encodeJsonResponse(fileName, names) {
  const { columnNames, rows } = readSampleJson(`erddap/${fileName}`).table;
  const readColumn = (name) => rows.map((row) => row[columnNames.indexOf(name)] ?? NaN);
  return createNetcdfResponse({
    timesMs: [0],
    lats: [...new Set(readColumn('latitude'))],
    lons: [...new Set(readColumn('longitude'))],
    ...Object.fromEntries(names.map((name) => [name, readColumn(name)])),
  });
}

/**
 * Each recording has values in the detail tile of `position`. A GRIB recording is of one or two
 * steps, which are served for every step.
 */
export const RECORDED_GRIDS = {
  aegeanWaves: {
    sourceId: 'gfsWaves',
    position: { lat: 37.75, lon: 24.25 },
    replies: { 'filter_gfswave.pl': createFileReply('grib/gfswave-filter-f003.grib2') },
  },
  californiaWeather: {
    sourceId: 'gfsWeather',
    position: { lat: 36.75, lon: -118.75 },
    replies: {
      'filter_gfs_0p25.pl': createFileReply('grib/gfs-filter-california-f003.grib2'),
      'pgrb2.0p25.f006': createFileReply('grib/gfs-filter-california-f006.grib2'),
    },
  },
  southPacificSst: {
    sourceId: 'mur',
    position: { lat: -34.99, lon: -124.99 },
    replies: { podaac: createFileReply('netcdf4/mur-crop.nc4') },
  },
  // SeaWiFS at 9 km, which has the layout of the VIIRS files.
  rossSeaChlorophyll: {
    sourceId: 'viirsChlorophyll',
    position: { lat: -75.96, lon: 170.54 },
    replies: { oceandata: createFileReply('netcdf4/nasa-level3-chlorophyll.nc') },
  },
  montereySst: {
    sourceId: 'erddapSst',
    position: { lat: 36.8, lon: -122.2 },
    area: { south: 36, west: -124, north: 38, east: -120 },
    replies: { 'jplMURSST41.nc': createMontereySstResponse },
  },
  // From NOAA-21's 750 m dataset, which has the variable and the axes of the one in use.
  montereyChlorophyll: {
    sourceId: 'erddapChlorophyll',
    position: { lat: 36.8, lon: -122.2 },
    area: { south: 36, west: -124, north: 38, east: -120 },
    replies: { 'chlaDaily.nc': createFileReply('erddap/chlorophyll-n21-750m-grid.nc') },
  },
  newYorkSst: {
    sourceId: 'erddapSst',
    position: { lat: 40.2, lon: -73.6 },
    replies: {
      'jplMURSST41.nc': () =>
        encodeJsonResponse('mur-sst-mask-grid.json', ['analysed_sst', 'mask']),
    },
  },
  newYorkClarity: {
    sourceId: 'erddapClarity',
    position: { lat: 40.2, lon: -73.6 },
    replies: { 'NSWUSDaily.nc': () => encodeJsonResponse('kd490-n21-grid.json', ['kd_490']) },
  },
};

/**
 * Serves `recording` from `server` as its source's newest run at `nowMs`, and passes it through the
 * production adapter into `store`: `createMemoryGridStore()`, or `createGridStore` on the emulator.
 * Resolves to the time of that run.
 */
export async function ingestRecordedGrid(recording, { server, store, nowMs }) {
  const { sourceId, position, replies } = recording;
  const { area = getTileBounds(getTileKey('sst', 'detail', position)) } = recording;
  const erddapTime = new Date(nowMs - DAY_MS).toISOString();
  server.setResponse('.json?time', { body: { table: { rows: [[erddapTime]] } } });
  server.setResponse('find_or_create_token', { body: { access_token: 'token' } });
  for (const [urlPart, reply] of Object.entries(replies)) server.setResponse(urlPart, reply);

  const getTimeMs = () => nowMs;
  const source = createGridSources(server.httpClient, GRID_SOURCE_OPTIONS, getTimeMs)[sourceId];
  const [runMs] = await source.listRunTimesMs(nowMs);
  await store.writeWatermark(sourceId, { runMs: runMs - source.cadenceMs, storedAt: nowMs });
  await ingestSource({ sourceId, source, store, areas: [area], timeoutMs: HOUR_MS, getTimeMs });
  return runMs;
}
