import type { ConditionsKey, TileLayer } from '@domain/conditions/keys';
import { getKeyKind, type KeyKind } from '../areaParts';

// Typical file sizes. Those of tiles lie between the smooth and the noisy fields of the benchmarks.
const FILE_SIZES_BYTES: Record<KeyKind, number> = {
  waves: 15_000,
  weather: 20_000,
  sst: 10_000,
  sstForecast: 2000,
  chlorophyll: 2000,
  clarity: 2000,
  currents: 9000,
  tideExtremes: 5500,
  tideCurve: 3200,
  waterLevel: 200,
  currentEvents: 1800,
  buoys: 1500,
  marineZone: 150,
  marineForecast: 1000,
  zonePolygons: 40_000,
  advisories: 500,
  notices: 100_000,
  depth: 22_000,
};

const OVERVIEW_SIZES_BYTES: Record<TileLayer, number> = {
  waves: 30_000,
  weather: 38_000,
  sst: 6000,
  sstForecast: 4000,
  chlorophyll: 5000,
  clarity: 5000,
  currents: 18_000,
};

function estimateFileSize(key: ConditionsKey): number {
  const isOverview = key.type === 'tile' && key.level === 'overview';
  return isOverview ? OVERVIEW_SIZES_BYTES[key.layer] : FILE_SIZES_BYTES[getKeyKind(key)];
}

export function estimateSizeBytes(keys: readonly ConditionsKey[]): number {
  return keys.reduce((sum, key) => sum + estimateFileSize(key), 0);
}
