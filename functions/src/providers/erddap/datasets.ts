import type { TileLayer } from '@domain/conditions/keys';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Bounds } from '@domain/geo';

import {
  convertCelsiusToFahrenheit,
  convertKelvinToFahrenheit,
  convertMetersPerSecondToKnots,
  convertMetersToFeet,
  convertPascalsToHectopascals,
  estimateVisibilityFt,
} from '../tiles/unitConversions';
import type { Dataset, DatasetField } from './dataset';

const PACIOOS = 'pae-paha.pacioos.hawaii.edu';
const COASTWATCH_WEST = 'coastwatch.pfeg.noaa.gov';
const COASTWATCH_CENTRAL = 'coastwatch.noaa.gov';

/** Describes a global grid whose points are the centers of cells of `spacingDeg`. */
function describeGlobalGrid(spacingDeg: number) {
  const offsetDeg = spacingDeg / 2;
  const north = 90 - offsetDeg;
  const east = 180 - offsetDeg;
  return { spacingDeg, offsetDeg, coverage: { south: -north, west: -east, north, east } };
}

function describeCurrentFields(eastName: string, northName: string): DatasetField[] {
  return [
    { variable: 'currentEastKt', name: eastName, convertValue: convertMetersPerSecondToKnots },
    { variable: 'currentNorthKt', name: northName, convertValue: convertMetersPerSecondToKnots },
  ];
}

// The radar grids are 6 km, not square in degrees; they are resampled to slightly larger cells.
function describeRadarDataset(id: string, spacingDeg: number, coverage: Bounds): Dataset {
  return {
    kind: 'analysis',
    host: COASTWATCH_WEST,
    id,
    source: 'NOAA IOOS coastal radar',
    fields: describeCurrentFields('water_u', 'water_v'),
    coverage,
    spacingDeg,
    offsetDeg: 0,
    strides: { detail: 1, overview: 4 },
    maxAgeMs: DAY_MS,
  };
}

const PACIOOS_FORECAST = {
  kind: 'forecast',
  host: PACIOOS,
  spacingDeg: 0.5,
  offsetDeg: 0,
  strides: { detail: 1, overview: 2 },
  maxAgeMs: 2 * DAY_MS,
} as const;

const VIIRS_US_SECTOR = {
  kind: 'image',
  host: COASTWATCH_CENTRAL,
  hasVerticalAxis: true,
  coverage: { south: 0.00375, west: -142.38375, north: 59.99625, east: -52.39125 },
  spacingDeg: 0.0075,
  offsetDeg: 0.00375,
  strides: { detail: 2, overview: 15 },
  maxAgeMs: 9 * DAY_MS,
} as const;

const SST_FIELD: DatasetField = {
  variable: 'sstF',
  name: 'analysed_sst',
  convertValue: convertCelsiusToFahrenheit,
};
const CHLOROPHYLL_FIELD: DatasetField = { variable: 'chlorophyllMgM3', name: 'chlor_a' };
const CLARITY_FIELD: DatasetField = {
  variable: 'visibilityFt',
  name: 'kd_490',
  convertValue: estimateVisibilityFt,
};

/** The datasets of each layer, in order of preference. */
export const DATASETS: Record<TileLayer, [Dataset, ...Dataset[]]> = {
  get sstForecast() {
    return this.sst;
  },
  waves: [
    {
      ...PACIOOS_FORECAST,
      id: 'ww3_global_lon180',
      source: 'PacIOOS WaveWatch III',
      fields: [
        { variable: 'waveHeightFt', name: 'Thgt', convertValue: convertMetersToFeet },
        { variable: 'wavePeriodS', name: 'Tper' },
        { variable: 'waveFromDeg', name: 'Tdir' },
      ],
      hasVerticalAxis: true,
      coverage: { south: -77.5, west: -180, north: 77.5, east: 179.5 },
      horizonMs: 180 * HOUR_MS,
      timeStride: 3,
    },
  ],
  weather: [
    {
      ...PACIOOS_FORECAST,
      id: 'ncep_global_lon180',
      source: 'PacIOOS GFS',
      fields: [
        { variable: 'windEastKt', name: 'ugrd10m', convertValue: convertMetersPerSecondToKnots },
        { variable: 'windNorthKt', name: 'vgrd10m', convertValue: convertMetersPerSecondToKnots },
        { variable: 'airTemperatureF', name: 'tmp2m', convertValue: convertKelvinToFahrenheit },
        { variable: 'pressureHpa', name: 'prmslmsl', convertValue: convertPascalsToHectopascals },
      ],
      coverage: { south: -90, west: -180, north: 90, east: 179.5 },
      horizonMs: 192 * HOUR_MS,
      timeStride: 1,
    },
  ],
  sst: [
    {
      kind: 'analysis',
      host: COASTWATCH_WEST,
      id: 'jplMURSST41',
      source: 'NASA JPL MUR',
      fields: [SST_FIELD],
      landMaskName: 'mask',
      coverage: { south: -89.99, west: -179.99, north: 89.99, east: 180 },
      spacingDeg: 0.01,
      offsetDeg: 0,
      strides: { detail: 1, overview: 10 },
      maxAgeMs: 4 * DAY_MS,
    },
    {
      kind: 'analysis',
      host: COASTWATCH_CENTRAL,
      id: 'noaacwBLENDEDsstDNDaily',
      source: 'NOAA CoastWatch blended SST',
      fields: [SST_FIELD],
      ...describeGlobalGrid(0.05),
      strides: { detail: 1, overview: 2 },
      maxAgeMs: 4 * DAY_MS,
    },
  ],
  chlorophyll: [
    {
      kind: 'image',
      host: COASTWATCH_CENTRAL,
      id: 'noaacwN20VIIRSchlaDaily',
      source: 'NOAA-20 VIIRS',
      fields: [CHLOROPHYLL_FIELD],
      hasVerticalAxis: true,
      ...describeGlobalGrid(0.0375),
      strides: { detail: 1, overview: 3 },
      maxAgeMs: 6 * DAY_MS,
    },
    {
      ...VIIRS_US_SECTOR,
      id: 'noaacwN21VIIRSchlaSectorUSDaily',
      source: 'NOAA-21 VIIRS',
      fields: [CHLOROPHYLL_FIELD],
    },
  ],
  clarity: [
    {
      ...VIIRS_US_SECTOR,
      id: 'noaacwN21VIIRSkd490NSWUSDaily',
      source: 'NOAA-21 VIIRS',
      fields: [CLARITY_FIELD],
    },
    {
      ...VIIRS_US_SECTOR,
      id: 'noaacwN20VIIRSkd490NSWUSDaily',
      source: 'NOAA-20 VIIRS',
      fields: [CLARITY_FIELD],
    },
    // The only source for Hawaii and most of Alaska.
    {
      kind: 'image',
      host: COASTWATCH_WEST,
      id: 'erdMH1kd4901day_R2022NRT',
      source: 'NASA Aqua MODIS',
      fields: [{ ...CLARITY_FIELD, name: 'Kd_490' }],
      ...describeGlobalGrid(1 / 24),
      strides: { detail: 1, overview: 3 },
      maxAgeMs: 6 * DAY_MS,
    },
  ],
  currents: [
    {
      kind: 'analysis',
      host: COASTWATCH_CENTRAL,
      id: 'noaacwBLENDEDNRTcurrentsDaily',
      source: 'NOAA CoastWatch satellite altimetry',
      fields: describeCurrentFields('u_current', 'v_current'),
      ...describeGlobalGrid(0.25),
      strides: { detail: 1, overview: 1 },
      maxAgeMs: 5 * DAY_MS,
    },
    describeRadarDataset('ucsdHfrE6', 0.06, { south: 21.8, west: -97.8, north: 46.4, east: -57.3 }),
    describeRadarDataset('ucsdHfrW6', 0.075, { south: 31, west: -130, north: 49, east: -116 }),
  ],
};
