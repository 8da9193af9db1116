import { METERS_PER_NM } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { roundToDigits } from '@domain/numbers';
import { READING_NAMES, readingFields, type Readings } from '@domain/records/catches';
import { parseDecimalText } from '@domain/text/decimalText';
import { createSearchKey } from '@domain/text/searchText';
import { convertToStored, formatCompassPoint, type Quantity } from '@domain/units';
import { quoteText } from '../parsing/entries';
import type { RowReader } from './rowReader';

const KNOTS_PER_MPH = 1609.344 / METERS_PER_NM;
const FEET_PER_FATHOM = 6;
const FRACTION_DIGITS = 2;
const COMPASS_DIRECTIONS_DEG = Array.from({ length: 16 }, (_, index) => index * 22.5);
const NUMBER_AND_UNIT_PATTERN = /^(-?[\d.,\s]{1,20})(\D{0,20})$/;
// The end of a normalized title, in which "km/h", "inHg" and "hPa" are two words.
const TITLE_UNIT_PATTERN = /\b(km h|in hg|h pa|\w+)$/;

/** Each pattern tests a unit with no spaces or punctuation. `scale` converts to the stored unit. */
type ReadingUnits = {
  quantity: Quantity;
  imperial: RegExp;
  metric: RegExp;
  other?: { pattern: RegExp; scale: number };
};

const LENGTH_UNITS = { imperial: /^(ft|feet)$/, metric: /^(m|meters)$/ };

const READING_UNITS = {
  sstF: { quantity: 'temperature', imperial: /^(f|fahrenheit)$/, metric: /^(c|celsius)$/ },
  waveHeightFt: { quantity: 'height', ...LENGTH_UNITS },
  windKt: {
    quantity: 'windSpeed',
    imperial: /^(kts?|kn|knots)$/,
    metric: /^(kmh|kph)$/,
    other: { pattern: /^mph$/, scale: KNOTS_PER_MPH },
  },
  pressureHpa: { quantity: 'pressure', imperial: /^(inhg|in)$/, metric: /^(hpa|mb|mbar)$/ },
  depthFt: {
    quantity: 'depth',
    ...LENGTH_UNITS,
    other: { pattern: /^(fm|fathoms)$/, scale: FEET_PER_FATHOM },
  },
} satisfies Record<string, ReadingUnits>;

type MeasuredName = keyof typeof READING_UNITS;

/** Returns undefined if `unitText` is not a unit of the reading. */
function convertReading(name: MeasuredName, value: number, unitText: string): number | undefined {
  const { quantity, imperial, metric, other }: ReadingUnits = READING_UNITS[name];
  const unit = createSearchKey(unitText);
  if (imperial.test(unit)) return convertToStored(quantity, value, 'imperial');
  if (metric.test(unit)) return convertToStored(quantity, value, 'metric');
  return other?.pattern.test(unit) ? value * other.scale : undefined;
}

/** A unit in `text` overrides one in the title, which overrides the user's setting. */
function parseMeasuredReading(reader: RowReader, name: MeasuredName, text: string) {
  const [, numberText = '', cellUnit = ''] =
    NUMBER_AND_UNIT_PATTERN.exec(reader.normalizeNumber(text)) ?? [];
  const value = parseDecimalText(numberText);
  if (value === null) return undefined;
  if (/[a-z]/i.test(cellUnit)) return convertReading(name, value, cellUnit);

  const { columns, roles } = reader.layout;
  const { title = '', titleKeys = [] } = columns[roles.indexOf(name)] ?? {};
  const bracketedUnit = /[([].*[a-z].*/i.exec(title)?.[0];
  if (bracketedUnit) return convertReading(name, value, bracketedUnit);
  const titleUnit = TITLE_UNIT_PATTERN.exec(titleKeys[0] ?? '')?.[0] ?? '';
  const convertedValue = convertReading(name, value, titleUnit);
  if (convertedValue !== undefined) return convertedValue;

  if (name === 'windKt') {
    throw new InputError(`${quoteText(text)} could be knots or mph. Add the unit to the title.`);
  }
  return convertToStored(READING_UNITS[name].quantity, value, reader.units);
}

function parseDirectionDeg(text: string): number | null {
  const compassDeg = COMPASS_DIRECTIONS_DEG.find(
    (directionDeg) => formatCompassPoint(directionDeg) === text.toUpperCase(),
  );
  return compassDeg ?? parseDecimalText(text.replace(/°$/, ''));
}

function parseReading(reader: RowReader, name: keyof Readings, text: string): unknown {
  if (name === 'tideStage') return text.toLowerCase();
  if (name === 'windFromDeg') return parseDirectionDeg(reader.normalizeNumber(text));
  const value = parseMeasuredReading(reader, name, text);
  return value && roundToDigits(value, FRACTION_DIGITS);
}

/** Returns the conditions in the row. One that is unreadable or out of range goes into the note. */
export function readConditions(reader: RowReader): Readings {
  const names = READING_NAMES.filter((name) => reader.getValue(name));
  return Object.fromEntries(
    names.map((name) => [
      name,
      reader.readOptionalValue(
        name,
        (text) => readingFields.shape[name].safeParse(parseReading(reader, name, text)).data,
      ),
    ]),
  );
}
