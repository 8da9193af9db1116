import { NetCDFReader } from 'netcdfjs';
import { z } from 'zod';
import { HISTORY_DAY_COUNT } from '@domain/conditions/keys';
import { DAY_MS, SECOND_MS } from '@domain/durations';
import type { Bounds } from '@domain/geo';
import { roundToDigits } from '@domain/numbers';
import type { GridSource } from '../gridSource';
import { retryRequest, type HttpClient } from '../httpClient';
import {
  clipBounds,
  convertImageValues,
  createEmptyTiles,
  fillMissingValues,
  type ImageField,
  type SourceGrid,
  type TileLattice,
} from '../tiles/tileBuilder';
import { convertCelsiusToFahrenheit, estimateVisibilityFt } from '../tiles/unitConversions';

// Exceeds the margin of a detail tile, and is a multiple of the SST cell size.
const MARGIN_DEG = 0.1;

// The slowest dataset is published up to 8 days late.
const MAX_RUN_AGE_MS = 10 * DAY_MS;

const COORDINATE_DIGIT_COUNT = 5;

/** A griddap dataset with the axes time, [altitude], latitude and longitude. */
type Dataset = {
  url: string;
  /** Shown to the user. */
  name: string;
  field: ImageField;
  hasAltitudeAxis?: boolean;
  /** The outermost grid points to read. ERDDAP rejects a coordinate beyond its axes. */
  extent: Bounds;
  stride: number;
  /** Replaces the lattice of the layer. */
  lattice?: TileLattice;
};

export const DATASETS = {
  sst: {
    url: 'https://coastwatch.pfeg.noaa.gov/erddap/griddap/jplMURSST41',
    name: 'NASA JPL MUR via NOAA CoastWatch',
    field: {
      layer: 'sst',
      name: 'analysed_sst',
      landMaskName: 'mask',
      convertValue: convertCelsiusToFahrenheit,
    },
    extent: { south: -89.98, west: -179.98, north: 89.98, east: 180 },
    // At full resolution, the largest area would be a response of 40 MB.
    stride: 2,
    lattice: { cellSizesDeg: { detail: 0.02, overview: 0.1 } },
  },
  chlorophyll: {
    url: 'https://coastwatch.noaa.gov/erddap/griddap/noaacwN20VIIRSchlaDaily',
    name: 'NOAA CoastWatch VIIRS',
    field: { layer: 'chlorophyll', name: 'chlor_a' },
    hasAltitudeAxis: true,
    extent: { south: -89.98125, west: -179.98125, north: 89.98125, east: 179.98125 },
    stride: 1,
  },
  // Lacks Hawaii, the Pacific territories and most of Alaska.
  clarity: {
    url: 'https://coastwatch.noaa.gov/erddap/griddap/noaacwN21VIIRSkd490NSWUSDaily',
    name: 'NOAA CoastWatch VIIRS',
    field: { layer: 'clarity', name: 'kd_490', convertValue: estimateVisibilityFt },
    hasAltitudeAxis: true,
    extent: { south: 0.00375, west: -142.38375, north: 59.99625, east: -52.39125 },
    stride: 5,
  },
} satisfies Record<string, Dataset>;

const timeAxisSchema = z.object({
  table: z.object({ rows: z.array(z.tuple([z.iso.datetime()])) }),
});

export function createErddapSources(httpClient: HttpClient) {
  return {
    erddapSst: createSource(httpClient, DATASETS.sst),
    erddapChlorophyll: createSource(httpClient, DATASETS.chlorophyll),
    erddapClarity: createSource(httpClient, DATASETS.clarity),
  };
}

function createSource(httpClient: HttpClient, dataset: Dataset): GridSource {
  const { url, name, field, extent, lattice } = dataset;
  return {
    name,
    kind: 'satellite',
    cadenceMs: DAY_MS,

    async listRunTimesMs(nowMs) {
      const durationS = ((HISTORY_DAY_COUNT - 1) * DAY_MS) / SECOND_MS;
      const query = encodeURI(`time[(last-${durationS}):1:(last)]`);
      const body = await retryRequest(() => httpClient.getJson(`${url}.json?${query}`));
      const timesMs = timeAxisSchema.parse(body).table.rows.map(([time]) => Date.parse(time));
      return timesMs.filter((timeMs) => nowMs - timeMs <= MAX_RUN_AGE_MS).reverse();
    },

    async fetchRun(runMs, areas) {
      const tiles = createEmptyTiles(field.layer, areas, [runMs], lattice);
      for (const bounds of areas.flatMap((area) => clipBounds(area, extent, MARGIN_DEG))) {
        const gridUrl = buildGridUrl(dataset, runMs, bounds);
        const grid = parseNetcdfGrid(await retryRequest(() => httpClient.getBytes(gridUrl)), field);
        for (const { tile } of tiles) fillMissingValues(tile, grid);
      }
      return tiles;
    },
  };
}

function buildGridUrl(dataset: Dataset, runMs: number, bounds: Bounds): string {
  const { url, field, hasAltitudeAxis, stride } = dataset;
  const formatRange = (...limitsDeg: number[]) =>
    limitsDeg
      .map((degrees) => `(${roundToDigits(degrees, COORDINATE_DIGIT_COUNT)})`)
      .join(`:${stride}:`);
  const ranges = [
    `(${new Date(runMs).toISOString().replace('.000', '')})`,
    ...(hasAltitudeAxis ? ['(0.0)'] : []),
    formatRange(bounds.south, bounds.north),
    formatRange(bounds.west, bounds.east),
  ];
  const constraint = ranges.map((range) => `[${range}]`).join('');
  const names = [field.name].concat(field.landMaskName ?? []);
  return `${url}.nc?${encodeURI(names.map((name) => name + constraint).join(','))}`;
}

/** Parses a griddap `.nc` response of one time into tile units, with NaN for fill values and land. */
export function parseNetcdfGrid(bytes: Uint8Array, field: ImageField): SourceGrid {
  const reader = new NetCDFReader(bytes);
  const lats = readVariable(reader, 'latitude');
  const lons = readVariable(reader, 'longitude');
  const values = convertImageValues(field, (name) => new Float32Array(readVariable(reader, name)));

  const expectedCount = lats.length * lons.length;
  const valueCount = Object.values(values)[0]?.length;
  if (valueCount !== expectedCount) {
    throw new Error(`${field.name} has ${valueCount} values, expected ${expectedCount}`);
  }
  return { lats, lons, values };
}

function readVariable(reader: NetCDFReader, name: string): number[] {
  const variable = reader.variables.find((candidate) => candidate.name === name);
  if (!variable) throw new Error(`NetCDF response has no variable ${name}`);
  if (variable.offset + variable.size > reader.buffer.byteLength) {
    throw new Error(`NetCDF response is truncated in variable ${name}`);
  }
  const attributes: { name: string; value: unknown }[] = variable.attributes;
  const fillValue = Number(attributes.find((attribute) => attribute.name === '_FillValue')?.value);
  // `Number` also unwraps byte values, which netcdfjs returns as one-element arrays.
  return reader
    .getDataVariable(variable)
    .map(Number)
    .map((value) => (value === fillValue ? NaN : value));
}
