import type { BuoyReading } from '@domain/conditions/payloads';
import { HOUR_MS } from '@domain/durations';
import { calculateDistanceNm, type Position } from '@domain/geo';

type MeasurementKind = 'waves' | 'wind' | 'water';

export type NearbyMeasurement<Kind extends MeasurementKind = MeasurementKind> = {
  buoy: BuoyReading;
  distanceNm: number;
  measurement: NonNullable<BuoyReading[Kind]>;
};

export const BUOY_RADIUS_NM = 60;

const MAX_MEASUREMENT_AGE_MS = 3 * HOUR_MS;

/** Most stations lack some sensor, so each kind of measurement has its own nearest station. */
export function findNearestMeasurement<Kind extends MeasurementKind>(
  buoys: BuoyReading[],
  kind: Kind,
  position: Position,
  nowMs: number,
): NearbyMeasurement<Kind> | undefined {
  return buoys
    .flatMap((buoy) => {
      const measurement = buoy[kind];
      if (!measurement || nowMs - measurement.timeMs > MAX_MEASUREMENT_AGE_MS) return [];
      return { buoy, measurement, distanceNm: calculateDistanceNm(position, buoy) };
    })
    .filter(({ distanceNm }) => distanceNm <= BUOY_RADIUS_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm)[0];
}
