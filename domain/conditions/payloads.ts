import type { Position } from '../geo';
import type { DistrictNotices } from '../notices/notice';
import type { ZoneCell } from '../zones/zoneCells';

/** Heights are relative to MLLW. */
export type TideExtreme = { kind: 'high' | 'low'; timeMs: number; heightFt: number };

export type TideCurve = { startMs: number; stepMs: number; heightsFt: number[] };

/** `speedKt` is unsigned. `towardDeg` is absent at slack. */
export type CurrentEvent = {
  kind: 'flood' | 'ebb' | 'slack';
  timeMs: number;
  speedKt: number;
  towardDeg?: number;
};

export type WaterLevel = { timeMs: number; heightFt: number };

/** Each group of measurements has its own time, because waves are reported less often than wind. */
export type BuoyReading = Position & {
  stationId: string;
  name?: string;
  waves?: { timeMs: number; heightFt: number; periodS?: number; fromDeg?: number };
  wind?: { timeMs: number; speedKt: number; gustKt?: number; fromDeg?: number };
  water?: { timeMs: number; temperatureF: number };
};

export type MarineZone = { zoneId: string; name?: string };

export type MarineForecast = {
  /** Only in files of release 1.0, whose offshore zones have no other name. */
  zoneName?: string;
  headlines: string[];
  periods: { name: string; text: string }[];
};

export type Advisory = {
  id: string;
  event: string;
  headline?: string;
  description: string;
  instruction?: string;
  onsetMs?: number;
  endMs?: number;
};

/** The variables of each tile layer. A tile omits a variable that its source lacks. */
export const TILE_VARIABLES = {
  waves: ['waveHeightFt', 'wavePeriodS', 'waveFromDeg'],
  weather: [
    'windEastKt',
    'windNorthKt',
    'gustKt',
    'airTemperatureF',
    'pressureHpa',
    'rainInPerH',
    'cloudCoverPercent',
    'airVisibilityNm',
    // 1 in a cell in which the model signals a thunderstorm, otherwise 0.
    'thunderSignal',
  ],
  sst: ['sstF'],
  sstForecast: ['sstF'],
  // These two are composites. A cell was imaged `cellAgeDays` before the tile's time.
  chlorophyll: ['chlorophyllMgM3', 'cellAgeDays'],
  clarity: ['visibilityFt', 'cellAgeDays'],
  currents: ['currentEastKt', 'currentNorthKt'],
  // Negative on land, so in a depth tile NaN marks only a missing cell.
  depth: ['depthFt'],
} as const;

/** The source of the currents and the SST forecast, and of `sst` while no satellite supplies it. */
export const OCEAN_MODEL_SOURCE = 'NOAA RTOFS model';

export type TileVariable = (typeof TILE_VARIABLES)[keyof typeof TILE_VARIABLES][number];

/**
 * A regular grid that covers its key's square plus a margin of at least one cell, so that
 * interpolation inside the square needs no neighboring tile.
 */
export type Tile = {
  /** Center of the south-west cell. `originLon` is not normalized and can be below -180. */
  originLat: number;
  originLon: number;
  cellSizeDeg: number;
  rowCount: number;
  columnCount: number;
  /** Ascending valid times. An observed layer has one. */
  timesMs: number[];
  /**
   * Indexed by `(timeIndex * rowCount + rowIndex) * columnCount + columnIndex`, with rows south to
   * north and columns west to east. NaN marks land and missing cells.
   */
  values: Partial<Record<TileVariable, Float32Array>>;
};

/** The payload of each key type. `null` means that the provider reported that none exists. */
export type ConditionsPayloads = {
  tideExtremes: TideExtreme[];
  tideCurve: TideCurve;
  currentEvents: CurrentEvent[];
  waterLevel: WaterLevel | null;
  /** Stations in the key's square or within 1° of it. */
  buoys: BuoyReading[];
  marineZone: MarineZone | null;
  zonePolygons: ZoneCell;
  marineForecast: MarineForecast;
  advisories: Advisory[];
  notices: DistrictNotices;
  tile: Tile;
  depth: Tile;
};
