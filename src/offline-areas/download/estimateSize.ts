import type { ConditionsKey, TileLayer } from '@domain/conditions/keys';
import { getKeyKind, type KeyKind } from '../areaParts';
import type { AreaPlan } from './areaPlan';

// Typical file sizes. Those of tiles lie between the smooth and the noisy fields of the benchmarks.
const FILE_SIZES_BYTES: Record<KeyKind, number> = {
  waves: 15_000,
  weather: 16_000,
  sst: 10_000,
  sstForecast: 5000,
  chlorophyll: 2000,
  clarity: 8000,
  currents: 300,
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
};

const OVERVIEW_SIZES_BYTES: Record<TileLayer, number> = {
  waves: 30_000,
  weather: 28_000,
  sst: 6000,
  sstForecast: 6000,
  chlorophyll: 5000,
  clarity: 5000,
  currents: 2000,
};

const DISTRICT_SIZE_BYTES = 100_000;
const LOOKUPS_PER_ZONE = 20;

function estimateFileSize(key: ConditionsKey): number {
  if (key.type === 'tile' && key.level === 'overview') return OVERVIEW_SIZES_BYTES[key.layer];
  if (key.type !== 'marineZone') return FILE_SIZES_BYTES[getKeyKind(key)];
  const { marineZone, marineForecast, advisories } = FILE_SIZES_BYTES;
  return marineZone + (marineForecast + advisories) / LOOKUPS_PER_ZONE;
}

export function estimateSizeBytes({ tileKeys, pointKeys, districtIds }: AreaPlan): number {
  const noticeBytes = districtIds.length * DISTRICT_SIZE_BYTES;
  return [...tileKeys, ...pointKeys].reduce((sum, key) => sum + estimateFileSize(key), noticeBytes);
}
