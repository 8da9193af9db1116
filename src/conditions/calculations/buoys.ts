import { calculateExposure } from '@domain/coastline/exposure';
import { rankStationsByWater } from '@domain/coastline/sameWater';
import type { BuoyReading } from '@domain/conditions/payloads';
import { HOUR_MS } from '@domain/durations';
import { calculateDistanceNm, type Position } from '@domain/geo';

type MeasurementKind = 'waves' | 'wind' | 'water';

export type NearbyMeasurement<Kind extends MeasurementKind = MeasurementKind> = {
  buoy: BuoyReading;
  distanceNm: number;
  measurement: NonNullable<BuoyReading[Kind]>;
  /** True for a buoy at sea when the position is in a bay, and the reverse. */
  isInOtherWater: boolean;
};

export const BUOY_RADIUS_NM = 60;

export const MAX_MEASUREMENT_AGE_MS = 3 * HOUR_MS;

/** Prefers the same water. Most stations lack some sensor, so each `kind` has its own station. */
export function findNearestMeasurement<Kind extends MeasurementKind>(
  buoys: BuoyReading[],
  kind: Kind,
  position: Position,
  nowMs: number,
): NearbyMeasurement<Kind> | undefined {
  const stations = buoys
    .flatMap((buoy) => {
      const { lat, lon, [kind]: measurement } = buoy;
      if (!measurement || nowMs - measurement.timeMs > MAX_MEASUREMENT_AGE_MS) return [];
      return { lat, lon, buoy, measurement, distanceNm: calculateDistanceNm(position, buoy) };
    })
    .filter(({ distanceNm }) => distanceNm <= BUOY_RADIUS_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm);
  const [nearest] = rankStationsByWater(calculateExposure(position), stations);
  return nearest && { ...nearest.station, isInOtherWater: nearest.isInOtherWater };
}
