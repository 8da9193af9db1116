import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';

import { addFront, calculateAdvectedPosition, calculateCirculation } from './circulation';
import { calculateNormalTemperatureF } from './weatherField';
import { getLandFraction } from './landFraction';

const { PI, cos, exp, max, sin, sqrt } = Math;

const SEAWATER_FREEZING_POINT_F = 28.8;
const MODEL_SST_CYCLE_MS = 11 * DAY_MS;

export function calculateSstF(position: Position, timeMs: number): number {
  const { origin, anomaly, shelf, coast } = calculateWaterMass(position, timeMs);
  const normalF = calculateNormalTemperatureF(origin.lat, timeMs);
  return max(normalF + 5.5 * anomaly - 5 * shelf - 2.5 * coast, SEAWATER_FREEZING_POINT_F);
}

/** Like the real model, this lacks the satellite's fine structure. It drifts by a degree or two. */
export function calculateModelSstF({ lat, lon }: Position, timeMs: number): number {
  const phase = 2 * PI * (timeMs / MODEL_SST_CYCLE_MS + lon / 12) + lat / 2;
  return max(calculateNormalTemperatureF(lat, timeMs) + sin(phase), SEAWATER_FREEZING_POINT_F);
}

export function calculateChlorophyllMgM3(position: Position, timeMs: number): number {
  const { origin, anomaly, shelf, coast } = calculateWaterMass(position, timeMs);
  const openOceanMgM3 = 0.05 + 0.9 * sin((origin.lat * PI) / 180) ** 4;
  return openOceanMgM3 * exp(2.6 * shelf + 2.4 * coast - 0.9 * anomaly);
}

export function calculateVisibilityFt(position: Position, timeMs: number): number {
  return 22 * calculateChlorophyllMgM3(position, timeMs) ** -0.58;
}

export function calculateCurrent(position: Position, timeMs: number) {
  const { eastKt, northKt } = calculateCirculation(position);
  const origin = calculateAdvectedPosition(position, timeMs);
  const latPhase = (origin.lat * PI) / 3 + sin((origin.lon * PI) / 6);
  const lonPhase = (origin.lon * PI) / 4 + sin(origin.lat / 2);
  return {
    currentEastKt: eastKt + 0.35 * cos(latPhase) * sin(lonPhase),
    currentNorthKt: northKt - 0.3 * sin(latPhase) * cos(lonPhase),
  };
}

// `shelf` and `coast` rise from 0 offshore to about 1 inshore; `shelf` includes a front.
function calculateWaterMass(position: Position, timeMs: number) {
  const origin = calculateAdvectedPosition(position, timeMs);
  const variation = sin(origin.lat * 3.3 + sin(origin.lon * PI)) * sin((origin.lon * PI) / 1.25);
  return {
    origin,
    anomaly: calculateCirculation(origin).anomaly + 0.09 * variation,
    shelf: addFront(sqrt(getLandFraction(origin, 'shelf')), 0.42),
    coast: getLandFraction(position, 'coast'),
  };
}
