import type { Tile } from '@domain/conditions/payloads';
import { METERS_PER_NM } from '@domain/geo';

import {
  convertKelvinToFahrenheit,
  convertMetersPerSecondToKnots,
  convertMetersToFeet,
  convertMillimetersPerSecondToInchesPerHour,
  convertPascalsToHectopascals,
} from '../tiles/unitConversions';

// GFS has no thunder field. Instability alone shows only that storms could form, so the signal also
// needs heavy precipitation. These thresholds are uncalibrated, and are not NOAA's.
const MIN_THUNDER_CAPE_J_PER_KG = 1000;
const MIN_THUNDER_REFLECTIVITY_DBZ = 35;

/** A level's name in the filter URL, and its type in GRIB2 code table 4.5. */
type Level = { name: string; type: number };

type Parameter = {
  /** Name in the filter URL. */
  name: string;
  parameterId: string;
  level: Level;
  /** A run that lacks an optional parameter is still stored, because it has wind or waves. */
  isOptional?: boolean;
};

export type GfsModel = {
  layer: 'waves' | 'weather';
  /** Shown to the user. */
  name: string;
  script: string;
  directory: string;
  getFileName(cycleHour: string, forecastHour: string): string;
  parameters: Parameter[];
  /** Converts the values of one step, by parameter name, to tile variables. */
  convertValues(valuesByName: Partial<Record<string, Float32Array>>): Tile['values'];
};

const SURFACE: Level = { name: 'surface', type: 1 };
const ENTIRE_ATMOSPHERE: Level = { name: 'entire_atmosphere', type: 10 };
const SEA_LEVEL: Level = { name: 'mean_sea_level', type: 101 };
const TWO_METERS: Level = { name: '2_m_above_ground', type: 103 };
const TEN_METERS: Level = { name: '10_m_above_ground', type: 103 };

export const GFS_WAVES: GfsModel = {
  layer: 'waves',
  name: 'NOAA GFS-Wave',
  script: 'filter_gfswave.pl',
  directory: 'wave/gridded',
  getFileName: (cycleHour, forecastHour) =>
    `gfswave.t${cycleHour}z.global.0p25.f${forecastHour}.grib2`,
  parameters: [
    { name: 'HTSGW', parameterId: '10.0.3', level: SURFACE },
    { name: 'PERPW', parameterId: '10.0.11', level: SURFACE },
    { name: 'DIRPW', parameterId: '10.0.10', level: SURFACE },
  ],
  convertValues: ({ HTSGW, PERPW, DIRPW }) => ({
    waveHeightFt: HTSGW?.map(convertMetersToFeet),
    wavePeriodS: PERPW,
    waveFromDeg: DIRPW,
  }),
};

export const GFS_WEATHER: GfsModel = {
  layer: 'weather',
  name: 'NOAA GFS',
  script: 'filter_gfs_0p25.pl',
  directory: 'atmos',
  getFileName: (cycleHour, forecastHour) => `gfs.t${cycleHour}z.pgrb2.0p25.f${forecastHour}`,
  parameters: [
    { name: 'UGRD', parameterId: '0.2.2', level: TEN_METERS },
    { name: 'VGRD', parameterId: '0.2.3', level: TEN_METERS },
    { name: 'GUST', parameterId: '0.2.22', level: SURFACE },
    { name: 'TMP', parameterId: '0.0.0', level: TWO_METERS, isOptional: true },
    { name: 'PRMSL', parameterId: '0.3.1', level: SEA_LEVEL, isOptional: true },
    { name: 'PRATE', parameterId: '0.1.7', level: SURFACE, isOptional: true },
    { name: 'TCDC', parameterId: '0.6.1', level: ENTIRE_ATMOSPHERE, isOptional: true },
    { name: 'VIS', parameterId: '0.19.0', level: SURFACE, isOptional: true },
    { name: 'CAPE', parameterId: '0.7.6', level: SURFACE, isOptional: true },
    // NCEP's local number, not the standard 0.16.5.
    { name: 'REFC', parameterId: '0.16.196', level: ENTIRE_ATMOSPHERE, isOptional: true },
  ],
  convertValues: ({ UGRD, VGRD, GUST, TMP, PRMSL, PRATE, TCDC, VIS, CAPE, REFC }) => ({
    windEastKt: UGRD?.map(convertMetersPerSecondToKnots),
    windNorthKt: VGRD?.map(convertMetersPerSecondToKnots),
    gustKt: GUST?.map(convertMetersPerSecondToKnots),
    airTemperatureF: TMP?.map(convertKelvinToFahrenheit),
    pressureHpa: PRMSL?.map(convertPascalsToHectopascals),
    // 1 kg/m² of water is 1 mm deep.
    rainInPerH: PRATE?.map(convertMillimetersPerSecondToInchesPerHour),
    cloudCoverPercent: TCDC,
    airVisibilityNm: VIS?.map((meters) => meters / METERS_PER_NM),
    thunderSignal: REFC && CAPE?.map((cape, index) => calculateThunderSignal(cape, REFC[index]!)),
  }),
};

function calculateThunderSignal(capeJPerKg: number, reflectivityDbz: number): number {
  return Number(
    capeJPerKg >= MIN_THUNDER_CAPE_J_PER_KG && reflectivityDbz >= MIN_THUNDER_REFLECTIVITY_DBZ,
  );
}
