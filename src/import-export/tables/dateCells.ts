import type { ParsedComponents } from 'chrono-node';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { InputError } from '@domain/InputError';
import { normalizePastedText } from '@domain/text/pastedText';
import { getUtcOffsetMs } from '@domain/time/timeZones';
import { createValueError, quoteText, type WallClockTime } from '../parsing/entries';

type DateOrder = 'monthFirst' | 'dayFirst';

type TimeOfDay = Omit<WallClockTime, 'date'>;
type DateCell = Pick<WallClockTime, 'date'> & Partial<TimeOfDay>;

/** Captures the two numbers before the year, whose order depends on the country, and the year. */
export const NUMERIC_DATE_PATTERN = /(?<![\d:./-])(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}|\d{2})\b/;

const MAX_TEXT_LENGTH = 60;
const MAX_CACHED_TEXT_COUNT = 5000;
const MIN_YEAR = 1970;
const MAX_YEAR = 2100;
// Spreadsheets count days from the end of 1899. These are 1970-01-01 and 9999-12-31.
const UNIX_EPOCH_SERIAL = 25_569;
const MAX_SERIAL = 2_958_465;
// Supplies the date for a time, and keeps results independent of the phone's clock.
const REFERENCE_DATE = new Date(Date.UTC(2000, 0, 15));
const UTC_OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-]?)(\d{1,2}(?:\.\d+)?)(?::?(\d\d))?$/i;
const SHORT_DAY_PERIOD_PATTERN = /\d ?[ap]$/i;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

// People write "EST" all year, so an abbreviation selects a zone and not an offset.
const ZONE_NAME_PATTERNS = {
  'America/New_York': /^(e[sd]?t$|eastern)/i,
  'America/Chicago': /^(c[sd]?t$|central)/i,
  'America/Denver': /^(m[sd]?t$|mountain)/i,
  'America/Los_Angeles': /^(p[sd]?t$|pacific(?!\/))/i,
  'America/Anchorage': /^(ak[sd]?t$|alaska)/i,
  'Pacific/Honolulu': /^(hs?t$|hawaii)/i,
  'America/Puerto_Rico': /^ast$/i,
  UTC: /^(utc|gmt|z)$/i,
};

/** Formats a spreadsheet's day number as "2026-06-13", "2026-06-13 07:42:00" or "07:42:00". */
export function formatSerialDate(serial: number): string {
  if (!(serial >= 0 && serial <= MAX_SERIAL)) return String(serial);
  const seconds = Math.round(((serial - UNIX_EPOCH_SERIAL) * DAY_MS) / SECOND_MS);
  const [date = '', time = ''] = new Date(seconds * SECOND_MS).toISOString().split(/[T.]/);
  if (serial < 1) return time;
  return Number.isInteger(serial) ? date : `${date} ${time}`;
}

// A log repeats its dates and times, and is read again after each answer or change of columns.
const componentsByText = new Map<string, ParsedComponents | undefined>();

/** Returns the components of `text`, or undefined unless all of it is one date. */
function parseComponents(text: string): ParsedComponents | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  if (componentsByText.has(text)) return componentsByText.get(text);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loads on first use.
  const { strict }: typeof import('chrono-node/en') = require('chrono-node/en');
  const [result] = strict.parse(text, REFERENCE_DATE);
  const components = result?.text === text && !result.end ? result.start : undefined;
  if (componentsByText.size >= MAX_CACHED_TEXT_COUNT) componentsByText.clear();
  componentsByText.set(text, components);
  return components;
}

function findNamedZone(text: string): string | undefined {
  return Object.entries(ZONE_NAME_PATTERNS).find(([, pattern]) => pattern.test(text))?.[0];
}

function parseTimeOfDay(text: string): TimeOfDay | undefined {
  const components = parseComponents(text);
  if (!components?.isCertain('hour')) return undefined;
  const getValue = (name: 'hour' | 'minute' | 'second' | 'timezoneOffset') =>
    components.get(name) ?? 0;
  const timeOfDayMs =
    getValue('hour') * HOUR_MS + getValue('minute') * MINUTE_MS + getValue('second') * SECOND_MS;
  if (!components.isCertain('timezoneOffset')) return { timeOfDayMs };
  const namedZone = findNamedZone(text.split(' ').at(-1) ?? '');
  return { timeOfDayMs, zone: namedZone ?? getValue('timezoneOffset') * MINUTE_MS };
}

/** Rewrites the forms that programs write and the date library does not read. */
function normalizeDateText(text: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return formatSerialDate(Number(text.replace(',', '.')));
  if (/^1\d{9}(\d{3})?$/.test(text)) return new Date(Number(text.padEnd(13, '0'))).toISOString();
  return text
    .replace(/^(\d{4}):?(\d\d):?(\d\d)\b/, '$1-$2-$3')
    .replace(/^([\d-]{10}) (?=[\d:.]+Z$)/, '$1T')
    .replace(SHORT_DAY_PERIOD_PATTERN, '$&m');
}

/** The library would swap a month above 12 with the day, against the order of the column. */
function convertToMonthFirst(text: string, order: DateOrder): string {
  return text.replace(
    NUMERIC_DATE_PATTERN,
    (_match, first: string, second: string, year: string) => {
      const [month, day] = order === 'dayFirst' ? [second, first] : [first, second];
      if (Number(month) > 12) {
        throw createValueError(
          `date with the ${order === 'dayFirst' ? 'day' : 'month'} first`,
          text,
        );
      }
      return `${month}/${day}/${year}`;
    },
  );
}

/** Reads a date, with the time and UTC offset if it has them. Throws `InputError`. */
export function parseDateCell(cell: string, order: DateOrder = 'monthFirst'): DateCell {
  const text = convertToMonthFirst(normalizeDateText(normalizePastedText(cell)), order);
  const components = parseComponents(text);
  // "2 days ago" also yields a date, relative to the reference.
  const isRelative = /\b(ago|later|before|after|in|within)\b/i.test(text);
  if (!components?.isCertain('day') || isRelative) throw createValueError('date', cell);
  if (!components.isCertain('year'))
    throw new InputError(`The date ${quoteText(cell)} has no year.`);

  const [year = 0, month = 0, day] = (['year', 'month', 'day'] as const).map(
    (name) => components.get(name) ?? 0,
  );
  if (year < MIN_YEAR || year > MAX_YEAR) {
    throw new InputError(`The year of ${quoteText(cell)} must be from ${MIN_YEAR} to ${MAX_YEAR}.`);
  }
  const date = new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
  return { date, ...parseTimeOfDay(text) };
}

/** Reads "7:42 am", "7:42p", "19:42", "0742" or a spreadsheet's fraction of a day. */
export function parseTimeCell(cell: string): TimeOfDay | undefined {
  const text = normalizePastedText(cell)
    .replace(/^0[.,]\d+$/, (fraction) => formatSerialDate(Number(fraction.replace(',', '.'))))
    .replace(/^(\d{4}|\d\d:\d\d) ?(h|hrs?|hours)$/i, '$1')
    .replace(/^(\d{1,2})(\d\d)(?= ?[ap]|$)/i, '$1:$2')
    .replace(SHORT_DAY_PERIOD_PATTERN, '$&m');
  return parseTimeOfDay(`1/15/2000 ${text}`) ?? parseTimeOfDay(text);
}

/** Reads a zone's name, also with Anglers' Log's spaces, or a UTC offset in hours. */
export function parseZoneCell(cell: string): WallClockTime['zone'] {
  const text = normalizePastedText(cell)
    .replace(/^\((\d.*)\)$/, '-$1')
    .replace(',', '.');
  const [, sign, hours, minutes = 0] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  if (hours) {
    const magnitudeMs = Math.round(Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
    if (magnitudeMs > MAX_UTC_OFFSET_MS) return undefined;
    return sign === '-' ? -magnitudeMs : magnitudeMs;
  }
  const namedZone = findNamedZone(text);
  if (namedZone || !text.includes('/')) return namedZone;

  const timeZone = text.replaceAll(' ', '_');
  try {
    getUtcOffsetMs(REFERENCE_DATE.getTime(), timeZone);
    return timeZone;
  } catch {
    // Intl throws for a zone that it does not know.
    return undefined;
  }
}

/** Returns the zone of a title such as "Time (PST)". Plain UTC is the `clock` format instead. */
export function findTitleZone(title: string): WallClockTime['zone'] {
  const words = title.match(/(utc|gmt) ?[+−-][\d:]+|[a-z]+/gi) ?? [];
  return words.map(parseZoneCell).find((zone) => zone !== undefined && zone !== 'UTC');
}
