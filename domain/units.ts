import { METERS_PER_NM } from './geo';
import {
  formatNumber,
  isFiniteNumber,
  MISSING_VALUE,
  type OptionalNumber,
} from './text/numberText';

export type UnitSystem = 'imperial' | 'metric';

/** The displayed value is `(storedValue - zeroPoint) * scale`. */
type Unit = {
  symbol: string;
  scale?: number;
  zeroPoint?: number;
  /** Minimum and maximum fraction digits. */
  digits: [number, number];
};

export const METERS_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;
const CENTIMETERS_PER_INCH = 2.54;
const KILOMETERS_PER_NM = METERS_PER_NM / 1000;
const LITERS_PER_GALLON = 3.785411784;
const HPA_PER_INHG = 33.8639;
const CURRENCY_SYMBOL = '$';

// Pressure is stored in hPa. Every other quantity is stored in its imperial unit.
const UNITS = {
  weight: {
    imperial: { symbol: 'lb', digits: [0, 2] },
    metric: { symbol: 'kg', scale: KILOGRAMS_PER_POUND, digits: [0, 2] },
  },
  fishLength: {
    imperial: { symbol: 'in', digits: [0, 2] },
    metric: { symbol: 'cm', scale: CENTIMETERS_PER_INCH, digits: [0, 1] },
  },
  height: {
    imperial: { symbol: 'ft', digits: [1, 1] },
    metric: { symbol: 'm', scale: METERS_PER_FOOT, digits: [1, 1] },
  },
  tideHeight: {
    imperial: { symbol: 'ft', digits: [1, 1] },
    metric: { symbol: 'm', scale: METERS_PER_FOOT, digits: [2, 2] },
  },
  depth: {
    imperial: { symbol: 'ft', digits: [0, 0] },
    metric: { symbol: 'm', scale: METERS_PER_FOOT, digits: [0, 1] },
  },
  boatLength: {
    imperial: { symbol: 'ft', digits: [0, 1] },
    metric: { symbol: 'm', scale: METERS_PER_FOOT, digits: [0, 1] },
  },
  distance: {
    imperial: { symbol: 'nm', digits: [0, 1] },
    metric: { symbol: 'km', scale: KILOMETERS_PER_NM, digits: [0, 1] },
  },
  range: {
    imperial: { symbol: 'nm', digits: [0, 0] },
    metric: { symbol: 'km', scale: KILOMETERS_PER_NM, digits: [0, 0] },
  },
  speed: {
    imperial: { symbol: 'kt', digits: [1, 1] },
    metric: { symbol: 'km/h', scale: KILOMETERS_PER_NM, digits: [1, 1] },
  },
  windSpeed: {
    imperial: { symbol: 'kt', digits: [0, 0] },
    metric: { symbol: 'km/h', scale: KILOMETERS_PER_NM, digits: [0, 0] },
  },
  temperature: {
    imperial: { symbol: '°F', digits: [1, 1] },
    metric: { symbol: '°C', scale: 5 / 9, zeroPoint: 32, digits: [1, 1] },
  },
  airTemperature: {
    imperial: { symbol: '°F', digits: [0, 0] },
    metric: { symbol: '°C', scale: 5 / 9, zeroPoint: 32, digits: [0, 0] },
  },
  temperatureDifference: {
    imperial: { symbol: '°F', digits: [1, 1] },
    metric: { symbol: '°C', scale: 5 / 9, digits: [1, 1] },
  },
  volume: {
    imperial: { symbol: 'gal', digits: [0, 1] },
    metric: { symbol: 'L', scale: LITERS_PER_GALLON, digits: [0, 1] },
  },
  pricePerVolume: {
    imperial: { symbol: `${CURRENCY_SYMBOL}/gal`, digits: [2, 2] },
    metric: { symbol: `${CURRENCY_SYMBOL}/L`, scale: 1 / LITERS_PER_GALLON, digits: [2, 2] },
  },
  pressure: {
    imperial: { symbol: 'inHg', scale: 1 / HPA_PER_INHG, digits: [2, 2] },
    metric: { symbol: 'hPa', digits: [0, 0] },
  },
  rainRate: {
    imperial: { symbol: 'in/h', digits: [2, 2] },
    metric: { symbol: 'mm/h', scale: 10 * CENTIMETERS_PER_INCH, digits: [1, 1] },
  },
  fuelEconomy: {
    imperial: { symbol: 'nm/gal', digits: [1, 1] },
    metric: { symbol: 'km/L', scale: KILOMETERS_PER_NM / LITERS_PER_GALLON, digits: [2, 2] },
  },
  fuelRate: {
    imperial: { symbol: 'gal/h', digits: [1, 1] },
    metric: { symbol: 'L/h', scale: LITERS_PER_GALLON, digits: [1, 1] },
  },
  engineHours: {
    imperial: { symbol: 'h', digits: [0, 1] },
    metric: { symbol: 'h', digits: [0, 1] },
  },
  money: {
    imperial: { symbol: CURRENCY_SYMBOL, digits: [2, 2] },
    metric: { symbol: CURRENCY_SYMBOL, digits: [2, 2] },
  },
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type Quantity = keyof typeof UNITS;

export function getUnitSymbol(quantity: Quantity, units: UnitSystem): string {
  return UNITS[quantity][units].symbol;
}

export function convertToDisplay(
  quantity: Quantity,
  storedValue: number,
  units: UnitSystem,
): number {
  const { scale = 1, zeroPoint = 0 }: Unit = UNITS[quantity][units];
  return (storedValue - zeroPoint) * scale;
}

export function convertToStored(
  quantity: Quantity,
  displayValue: number,
  units: UnitSystem,
): number {
  const { scale = 1, zeroPoint = 0 }: Unit = UNITS[quantity][units];
  return displayValue / scale + zeroPoint;
}

/** Splits `symbol` into the text before a number and the text after it, as in "$4.25/gal". */
export function splitUnitSymbol(symbol: string): { prefix: string; suffix: string } {
  const prefix = symbol.startsWith(CURRENCY_SYMBOL) ? CURRENCY_SYMBOL : '';
  return { prefix, suffix: symbol.slice(prefix.length) };
}

/** Formats the number and the unit separately. A missing value has no `unit`. */
export function formatQuantityParts(
  quantity: Quantity,
  storedValue: OptionalNumber,
  units: UnitSystem,
): { value: string; unit?: string } {
  if (!isFiniteNumber(storedValue)) return { value: MISSING_VALUE };
  const { symbol, digits } = UNITS[quantity][units];
  const [minDigits, maxDigits] = digits;
  const value = formatNumber(convertToDisplay(quantity, storedValue, units), maxDigits, minDigits);
  const { prefix, suffix } = splitUnitSymbol(symbol);
  return prefix ? { value: prefix + value + suffix } : { value, unit: symbol };
}

/** Returns text such as "8.2 lb", "$4.25/gal" or "—". */
export function formatQuantity(
  quantity: Quantity,
  storedValue: OptionalNumber,
  units: UnitSystem,
): string {
  const { value, unit } = formatQuantityParts(quantity, storedValue, units);
  return unit ? `${value} ${unit}` : value;
}

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** Returns the nearest of the 16 compass points. `directionDeg` can be outside [0, 360). */
export function formatCompassPoint(directionDeg: OptionalNumber): string {
  if (!isFiniteNumber(directionDeg)) return MISSING_VALUE;
  const index = Math.round((directionDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return COMPASS_POINTS.at(index) ?? MISSING_VALUE;
}
