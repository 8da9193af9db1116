import type { z } from 'zod';
import { isGustLimitValid, profileFields } from '@domain/records/account';
import type { Weather } from './weather';

export const limitsSchema = profileFields
  .pick({ maxWindKt: true, maxGustKt: true, maxWaveHeightFt: true })
  .refine(isGustLimitValid, {
    path: ['maxGustKt'],
    message: 'Your gust limit can’t be below your wind limit',
  });

export type Limits = z.infer<typeof limitsSchema>;

/** The forecast variables that have a limit in the user's profile. */
export const LIMITED_VARIABLES = [
  { name: 'windKt', limitName: 'maxWindKt', label: 'Wind', quantity: 'windSpeed' },
  { name: 'gustKt', limitName: 'maxGustKt', label: 'Gusts', quantity: 'windSpeed' },
  { name: 'waveHeightFt', limitName: 'maxWaveHeightFt', label: 'Waves', quantity: 'height' },
] as const;

export type LimitedVariable = (typeof LIMITED_VARIABLES)[number];

/** Only a period that is `withinLimits` can be recommended. */
export type LimitStatus = 'advisory' | 'overLimit' | 'noForecast' | 'withinLimits';

export type LimitResult = {
  status: LimitStatus;
  weather: Weather;
  exceededVariables: LimitedVariable[];
};

const WIND_VARIABLES = LIMITED_VARIABLES.filter(({ quantity }) => quantity === 'windSpeed');

function listApplicableVariables({ isSheltered }: Weather): readonly LimitedVariable[] {
  return isSheltered ? WIND_VARIABLES : LIMITED_VARIABLES;
}

export function listMissingVariables(weather: Weather): LimitedVariable[] {
  return listApplicableVariables(weather).filter(({ name }) => weather[name] === undefined);
}

export function listExceededVariables(weather: Weather, limits: Limits): LimitedVariable[] {
  return listApplicableVariables(weather).filter(
    ({ name, limitName }) => (weather[name] ?? 0) > limits[limitName],
  );
}

/** Returns the highest ratio of a value to its limit: 0 in a flat calm, and 1 at a limit. */
export function calculateLimitFraction(weather: Weather, limits: Limits): number {
  return listApplicableVariables(weather).reduce(
    (fraction, { name, limitName }) => Math.max(fraction, (weather[name] ?? 0) / limits[limitName]),
    0,
  );
}

export function getLimitStatus(
  weather: Weather,
  hasAdvisory: boolean,
  limits: Limits,
): LimitStatus {
  if (hasAdvisory) return 'advisory';
  if (calculateLimitFraction(weather, limits) > 1) return 'overLimit';
  return weather.isIncomplete ? 'noForecast' : 'withinLimits';
}

/** Returns text such as "wind, waves", naming each variable once. */
export function formatVariables(variables: readonly LimitedVariable[]): string {
  return LIMITED_VARIABLES.filter((variable) => variables.includes(variable))
    .map(({ label }) => label.toLowerCase())
    .join(', ');
}

export function formatStatus({ status, weather, exceededVariables }: LimitResult): string {
  switch (status) {
    case 'advisory':
      return 'Under an advisory';
    case 'overLimit':
      return `Over your limits: ${formatVariables(exceededVariables)}`;
    case 'noForecast':
      return weather.windKt === undefined ? 'No forecast' : 'Forecast incomplete';
    case 'withinLimits':
      return 'Within your limits';
  }
}
