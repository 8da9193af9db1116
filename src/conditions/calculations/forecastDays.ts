import { isFiniteNumber } from '@domain/numberText';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import type { ForecastStep } from './forecast';

export type ValueRange = { min: number; max: number };

export type ForecastDay = {
  date: LocalDate;
  steps: ForecastStep[];
  windKt?: ValueRange;
  /** The direction of the day's strongest wind. */
  windFromDeg?: number;
  maxGustKt?: number;
  waveHeightFt?: ValueRange;
  /** The period and direction of the day's highest waves. */
  wavePeriodS?: number;
  waveFromDeg?: number;
  airTemperatureF?: ValueRange;
};

const FORECAST_DAY_COUNT = 7;

function calculateRange(steps: ForecastStep[], field: keyof ForecastStep): ValueRange | undefined {
  const values = steps.map((step) => step[field]).filter(isFiniteNumber);
  return values.length > 0 ? { min: Math.min(...values), max: Math.max(...values) } : undefined;
}

function summarizeDay(date: LocalDate, steps: ForecastStep[]): ForecastDay {
  const windKt = calculateRange(steps, 'windKt');
  const waveHeightFt = calculateRange(steps, 'waveHeightFt');
  const maxWindStep = steps.find((step) => step.windKt === windKt?.max);
  const maxWaveStep = steps.find((step) => step.waveHeightFt === waveHeightFt?.max);
  return {
    date,
    steps,
    windKt,
    windFromDeg: maxWindStep?.windFromDeg,
    maxGustKt: calculateRange(steps, 'gustKt')?.max,
    waveHeightFt,
    wavePeriodS: maxWaveStep?.wavePeriodS,
    waveFromDeg: maxWaveStep?.waveFromDeg,
    airTemperatureF: calculateRange(steps, 'airTemperatureF'),
  };
}

/** Groups `steps` into at most seven local days. */
export function summarizeForecastDays(steps: ForecastStep[], timeZone: string): ForecastDay[] {
  const stepsByDate = new Map<LocalDate, ForecastStep[]>();
  for (const step of steps) {
    const date = getLocalDate(step.timeMs, timeZone);
    stepsByDate.set(date, [...(stepsByDate.get(date) ?? []), step]);
  }
  return [...stepsByDate]
    .slice(0, FORECAST_DAY_COUNT)
    .map(([date, daySteps]) => summarizeDay(date, daySteps));
}
