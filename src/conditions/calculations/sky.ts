import { joinText } from '@domain/text/joinText';
import { MISSING_VALUE } from '@domain/text/numberText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { formatRoundedQuantity } from './conditionsText';
import type { ForecastStep } from './forecast';
import { FOG_TEXT, hasFog, THUNDER_TEXT } from './weather';

// No name denies a thunderstorm, because the model misses single storms.
const SKY_NAMES = {
  thunder: THUNDER_TEXT,
  snow: 'Rain or snow',
  heavyRain: 'Heavy rain',
  rain: 'Rain',
  lightRain: 'Light rain',
  fog: FOG_TEXT,
  cloudy: 'Cloudy',
  partlyCloudy: 'Partly cloudy',
  mostlyClear: 'Mostly clear',
};

export type SkyKind = keyof typeof SKY_NAMES;

export const MIN_RAIN_RATES_IN_PER_H = { lightRain: 0.01, rain: 0.1, heavyRain: 0.3 };

const MIN_CLOUD_COVERS_PERCENT = { partlyCloudy: 30, cloudy: 70 };
const MAX_SNOW_TEMPERATURE_F = 36;
const MAX_MODEL_VISIBILITY_NM = 13;

/** Returns the kind that matters most to a boat, or undefined if `step` has no sky values. */
export function classifySky(step: ForecastStep): SkyKind | undefined {
  const { rainInPerH = 0, airTemperatureF = Infinity, cloudCoverPercent } = step;
  if (step.isThunderPossible) return 'thunder';
  if (rainInPerH >= MIN_RAIN_RATES_IN_PER_H.lightRain) {
    if (airTemperatureF <= MAX_SNOW_TEMPERATURE_F) return 'snow';
    if (rainInPerH >= MIN_RAIN_RATES_IN_PER_H.heavyRain) return 'heavyRain';
    return rainInPerH >= MIN_RAIN_RATES_IN_PER_H.rain ? 'rain' : 'lightRain';
  }
  if (hasFog(step)) return 'fog';
  if (cloudCoverPercent === undefined) return undefined;
  if (cloudCoverPercent >= MIN_CLOUD_COVERS_PERCENT.cloudy) return 'cloudy';
  return cloudCoverPercent >= MIN_CLOUD_COVERS_PERCENT.partlyCloudy
    ? 'partlyCloudy'
    : 'mostlyClear';
}

/** Returns text such as "Partly cloudy" or "Light rain, 0.05 in/h". */
export function formatSky(step: ForecastStep, units: UnitSystem): string {
  const kind = classifySky(step);
  if (!kind) return MISSING_VALUE;
  const hasRain = (step.rainInPerH ?? 0) >= MIN_RAIN_RATES_IN_PER_H.lightRain;
  const rainRate = hasRain && formatQuantity('rainRate', step.rainInPerH, units);
  return joinText([SKY_NAMES[kind], rainRate], ', ');
}

/** Returns text such as "2.5 nm" or "13+ nm". */
export function formatAirVisibility(visibilityNm: number, units: UnitSystem): string {
  return Math.round(visibilityNm) >= MAX_MODEL_VISIBILITY_NM
    ? formatRoundedQuantity('distance', MAX_MODEL_VISIBILITY_NM, units).replace(/\d+/, '$&+')
    : formatQuantity('distance', visibilityNm, units);
}
