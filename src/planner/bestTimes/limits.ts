import type { z } from 'zod';
import { profileFields } from '@domain/records/account';

export const limitsSchema = profileFields.pick({
  maxWindKt: true,
  maxGustKt: true,
  maxWaveHeightFt: true,
});

export type Limits = z.infer<typeof limitsSchema>;

/** The forecast variables that have a limit in the user's profile. */
export const LIMITED_VARIABLES = [
  { name: 'windKt', limitName: 'maxWindKt', label: 'Wind', quantity: 'windSpeed' },
  { name: 'gustKt', limitName: 'maxGustKt', label: 'Gusts', quantity: 'windSpeed' },
  { name: 'waveHeightFt', limitName: 'maxWaveHeightFt', label: 'Seas', quantity: 'height' },
] as const;

export type LimitedVariable = (typeof LIMITED_VARIABLES)[number];

export type HourReadings = Partial<Record<LimitedVariable['name'], number>>;

/** Returns the maximum of each variable. It is absent if any of `samples` lacks the variable. */
export function calculateMaxReadings(samples: readonly HourReadings[]): HourReadings {
  const maxReadings: HourReadings = {};
  for (const { name } of LIMITED_VARIABLES) {
    const maxValue = Math.max(...samples.map((sample) => sample[name] ?? NaN));
    if (Number.isFinite(maxValue)) maxReadings[name] = maxValue;
  }
  return maxReadings;
}

export function listMissingVariables(readings: HourReadings): LimitedVariable[] {
  return LIMITED_VARIABLES.filter(({ name }) => readings[name] === undefined);
}

export function listExceededVariables(readings: HourReadings, limits: Limits): LimitedVariable[] {
  return LIMITED_VARIABLES.filter(({ name, limitName }) => {
    const value = readings[name];
    return value !== undefined && value > limits[limitName];
  });
}
