import { HOUR_MS } from '@domain/durations';
import { assessHours } from '@/planner/bestTimes/assessHours';

export const LIMITS = { maxWindKt: 15, maxGustKt: 20, maxWaveHeightFt: 3 };

const CALM_WEATHER = {
  windKt: 8,
  gustKt: 11,
  waveHeightFt: 1,
  isSheltered: false,
  isThunderPossible: false,
  isFogPossible: false,
  isIncomplete: false,
};

/** Builds consecutive hours from time 0. Each is calm and in daylight except for its overrides. */
export function buildAssessedHours(overridesByIndex, { hourCount = 24, ...criteria } = {}) {
  const hours = Array.from({ length: hourCount }, (_, index) => {
    const { light = 'day', solunarPeriod, movingTide, ...weather } = overridesByIndex[index] ?? {};
    const range = { startMs: index * HOUR_MS, endMs: (index + 1) * HOUR_MS };
    return { ...range, light, solunarPeriod, movingTide, weather: { ...CALM_WEATHER, ...weather } };
  });
  return assessHours(hours, { limits: LIMITS, advisoryRanges: [], nowMs: 0, ...criteria });
}
