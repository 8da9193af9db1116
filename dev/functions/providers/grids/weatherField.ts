import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';

import { calculateNormalTemperatureF } from './climate';

const { PI, cos, max, min, sin } = Math;

// A low passes from west to east at this interval, so every forecast has calm and rough days.
const SYSTEM_PERIOD_MS = 5.3 * DAY_MS;
const SYSTEM_WAVELENGTH_DEG = 36;

export function calculateWeather({ lat, lon }: Position, timeMs: number) {
  const systemPhase =
    2 * PI * (timeMs / SYSTEM_PERIOD_MS - lon / SYSTEM_WAVELENGTH_DEG) +
    lat / 9 +
    0.4 * sin(lat / 2.5);
  const intensity = ((1 + sin(systemPhase)) / 2) ** 2.5;
  // 1 at 15:00 local solar time.
  const diurnal = cos(2 * PI * (timeMs / DAY_MS + lon / 360 - 15 / 24));
  const variation = sin((lon * PI) / 3 + systemPhase + sin(lat)) * cos(lat * 0.8 - systemPhase);

  const speedKt = (6 + 17 * intensity + 1.5 * diurnal) * (1 + 0.12 * variation);
  const fromRad = systemPhase + 1.2 * PI + 0.2 * variation;
  const normalF = calculateNormalTemperatureF(lat, timeMs);
  // Rain falls only near the center of a low.
  const rainInPerH = max(intensity - 0.7, 0) * (0.8 + 0.5 * variation);
  return {
    windEastKt: -speedKt * sin(fromRad),
    windNorthKt: -speedKt * cos(fromRad),
    gustKt: 1.25 * speedKt + 1.5,
    airTemperatureF: normalF - 3 + 3 * diurnal - 4 * cos(fromRad),
    pressureHpa: 1016 - 8 * sin(systemPhase + 0.8) - 0.6 * diurnal,
    rainInPerH,
    cloudCoverPercent: min(15 + 130 * intensity + 15 * variation, 100),
    airVisibilityNm: 13 / (1 + 20 * rainInPerH),
    thunderSignal: Number(rainInPerH > 0.15 && diurnal > 0),
  };
}
