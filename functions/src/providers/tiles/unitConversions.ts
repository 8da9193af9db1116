import { convertToStored } from '@domain/units';

const KMH_PER_METER_PER_SECOND = 3.6;
const ZERO_CELSIUS_K = 273.15;
const SECONDS_PER_HOUR = 3600;
const MILLIMETERS_PER_INCH = 25.4;

// Secchi depth is about 1.7 / Kd (Poole and Atkins, 1929), which overestimates the clearest water.
const SECCHI_COEFFICIENT = 1.7;
const MAX_VISIBILITY_M = 50;

export function convertMetersToFeet(meters: number): number {
  return convertToStored('height', meters, 'metric');
}

export function convertMetersPerSecondToKnots(metersPerSecond: number): number {
  return convertToStored('speed', metersPerSecond * KMH_PER_METER_PER_SECOND, 'metric');
}

export function convertCelsiusToFahrenheit(celsius: number): number {
  return convertToStored('temperature', celsius, 'metric');
}

export function convertKelvinToFahrenheit(kelvin: number): number {
  return convertCelsiusToFahrenheit(kelvin - ZERO_CELSIUS_K);
}

export function convertMillimetersPerSecondToInchesPerHour(millimetersPerSecond: number): number {
  return (millimetersPerSecond * SECONDS_PER_HOUR) / MILLIMETERS_PER_INCH;
}

export function convertPascalsToHectopascals(pascals: number): number {
  return pascals / 100;
}

/** Estimates visibility from the diffuse attenuation coefficient at 490 nm. */
export function estimateVisibilityFt(kd490PerMeter: number): number {
  if (!(kd490PerMeter > 0)) return NaN;
  return convertMetersToFeet(Math.min(SECCHI_COEFFICIENT / kd490PerMeter, MAX_VISIBILITY_M));
}
