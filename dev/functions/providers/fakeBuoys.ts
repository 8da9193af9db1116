import { isOnLand } from '@domain/coastline/land';
import type { BuoyReading } from '@domain/conditions/payloads';
import { MINUTE_MS } from '@domain/durations';
import { normalizeLon, type Bounds } from '@domain/geo';
import { floorToMultiple } from '@domain/numbers';
import { calculateSstF } from './grids/oceanFields';
import { calculateSeaState } from './grids/weatherField';

const REPORT_INTERVAL_MS = 30 * MINUTE_MS;

export function getBuoyReportTimeMs(nowMs: number): number {
  return floorToMultiple(nowMs, REPORT_INTERVAL_MS);
}

/** Simulates a buoy at the center of each 1° cell of `bounds` that is at sea. */
export function simulateBuoyReadings(bounds: Bounds, timeMs: number): BuoyReading[] {
  const readings: BuoyReading[] = [];
  for (let south = bounds.south; south < bounds.north; south += 1) {
    for (let west = bounds.west; west < bounds.east; west += 1) {
      const position = { lat: south + 0.5, lon: normalizeLon(west + 0.5) };
      if (isOnLand(position)) continue;
      const stationId = String((south + 90) * 360 + normalizeLon(west) + 180);
      readings.push({
        stationId,
        name: `Sample buoy ${stationId}`,
        ...position,
        ...calculateSeaState(position, timeMs),
        water: { timeMs, temperatureF: calculateSstF(position, timeMs) },
      });
    }
  }
  return readings;
}
