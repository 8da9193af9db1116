import { groupItems } from '@domain/arrays';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { calculateRange, type ValueRange } from '@/ui/charts/chartGeometry';
import type { ForecastStep, ForecastStepWithTrend } from './forecast';
import type { LocationTime } from './locationTime';

export type ForecastDay = {
  date: LocalDate;
  steps: ForecastStepWithTrend[];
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

export const FORECAST_DAY_COUNT = 7;

function calculateFieldRange(
  steps: ForecastStep[],
  field: Exclude<keyof ForecastStep, 'isThunderPossible'>,
): ValueRange | undefined {
  return calculateRange(steps.map((step) => step[field] ?? NaN)) ?? undefined;
}

function summarizeDay(date: LocalDate, steps: ForecastStepWithTrend[]): ForecastDay {
  const windKt = calculateFieldRange(steps, 'windKt');
  const waveHeightFt = calculateFieldRange(steps, 'waveHeightFt');
  const maxWindStep = steps.find((step) => step.windKt === windKt?.max);
  const maxWaveStep = steps.find((step) => step.waveHeightFt === waveHeightFt?.max);
  return {
    date,
    steps,
    windKt,
    windFromDeg: maxWindStep?.windFromDeg,
    maxGustKt: calculateFieldRange(steps, 'gustKt')?.max,
    waveHeightFt,
    wavePeriodS: maxWaveStep?.wavePeriodS,
    waveFromDeg: maxWaveStep?.waveFromDeg,
    airTemperatureF: calculateFieldRange(steps, 'airTemperatureF'),
  };
}

/** Groups `steps` into at most seven local days. The present step can have begun yesterday. */
export function summarizeForecastDays(
  steps: ForecastStepWithTrend[],
  { today, timeZone }: LocationTime,
): ForecastDay[] {
  const stepsByDate = groupItems(steps, ({ timeMs }) => getLocalDate(timeMs, timeZone));
  return [...stepsByDate]
    .filter(([date]) => date >= today)
    .slice(0, FORECAST_DAY_COUNT)
    .map(([date, daySteps]) => summarizeDay(date, daySteps));
}
