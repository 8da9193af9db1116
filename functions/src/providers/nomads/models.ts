import type { TileLayer, TileLevel } from '@domain/conditions/keys';
import type { TileVariable } from '@domain/conditions/payloads';

import {
  convertKelvinToFahrenheit,
  convertMetersPerSecondToKnots,
  convertMetersToFeet,
  convertPascalsToHectopascals,
} from '../tiles/unitConversions';

/** A level's name in the filter URL, and its type in GRIB2 code table 4.5. */
type Level = { name: string; type: number };

type ModelField = {
  variable: TileVariable;
  /** Name in the filter URL. */
  name: string;
  parameterId: string;
  level: Level;
  convertValue?: (sourceValue: number) => number;
};

export type ForecastModel = {
  layer: TileLayer;
  source: string;
  cellSizesDeg: Record<TileLevel, number>;
  script: string;
  directory: string;
  getFileName(cycleHour: string, forecastHour: string): string;
  fields: ModelField[];
};

const SURFACE_LEVEL: Level = { name: 'surface', type: 1 };
const WIND_LEVEL: Level = { name: '10_m_above_ground', type: 103 };

export const FORECAST_MODELS: ForecastModel[] = [
  {
    layer: 'waves',
    source: 'NOAA GFS-Wave',
    cellSizesDeg: { detail: 0.25, overview: 0.5 },
    script: 'filter_gfswave.pl',
    directory: 'wave/gridded',
    getFileName: (cycleHour, forecastHour) =>
      `gfswave.t${cycleHour}z.global.0p25.f${forecastHour}.grib2`,
    fields: [
      {
        variable: 'waveHeightFt',
        name: 'HTSGW',
        parameterId: '10.0.3',
        level: SURFACE_LEVEL,
        convertValue: convertMetersToFeet,
      },
      { variable: 'wavePeriodS', name: 'PERPW', parameterId: '10.0.11', level: SURFACE_LEVEL },
      { variable: 'waveFromDeg', name: 'DIRPW', parameterId: '10.0.10', level: SURFACE_LEVEL },
    ],
  },
  {
    layer: 'weather',
    source: 'NOAA GFS',
    cellSizesDeg: { detail: 0.25, overview: 1 },
    script: 'filter_gfs_0p25.pl',
    directory: 'atmos',
    getFileName: (cycleHour, forecastHour) => `gfs.t${cycleHour}z.pgrb2.0p25.f${forecastHour}`,
    fields: [
      {
        variable: 'windEastKt',
        name: 'UGRD',
        parameterId: '0.2.2',
        level: WIND_LEVEL,
        convertValue: convertMetersPerSecondToKnots,
      },
      {
        variable: 'windNorthKt',
        name: 'VGRD',
        parameterId: '0.2.3',
        level: WIND_LEVEL,
        convertValue: convertMetersPerSecondToKnots,
      },
      {
        variable: 'gustKt',
        name: 'GUST',
        parameterId: '0.2.22',
        level: SURFACE_LEVEL,
        convertValue: convertMetersPerSecondToKnots,
      },
      {
        variable: 'airTemperatureF',
        name: 'TMP',
        parameterId: '0.0.0',
        level: { name: '2_m_above_ground', type: 103 },
        convertValue: convertKelvinToFahrenheit,
      },
      {
        variable: 'pressureHpa',
        name: 'PRMSL',
        parameterId: '0.3.1',
        level: { name: 'mean_sea_level', type: 101 },
        convertValue: convertPascalsToHectopascals,
      },
    ],
  },
];
