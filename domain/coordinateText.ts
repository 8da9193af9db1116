import { CoordinateFormat } from 'coordinate-format';
import type { Position } from './geo';
import { InputError } from './InputError';

type Axis = keyof Position;

/** One latitude or longitude whose syntax is valid. Its ranges are not yet checked. */
type Angle = {
  /** Degrees, then optionally minutes and seconds. */
  components: number[];
  sign?: string;
  hemisphere?: string;
  /** Set when a label or a hemisphere identifies the axis. */
  axis?: Axis;
};

const AXES = {
  lat: { name: 'Latitude', maxDeg: 90, positive: 'N', negative: 'S' },
  lon: { name: 'Longitude', maxDeg: 180, positive: 'E', negative: 'W' },
};

const MAX_TEXT_LENGTH = 120;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const LABEL = '(?:(LAT|LATITUDE|LON|LONG|LONGITUDE|LNG)[.:= ]*)?';
const MAGNITUDE = `${NUMBER}°?(?:[ :-]${NUMBER}'?(?:[ :-]${NUMBER}"?)?)?`;
const ANGLE_PATTERN = new RegExp(`^${LABEL}([NSEW])? ?([+-])?${MAGNITUDE}(?:[ ,]?([NSEW]))?$`);
// NMEA writes degrees and minutes with no separator: 2730.000 is 27° 30.000′.
const NMEA_PATTERN = /^(\d{2,3})(\d{2}\.\d+)$/;
// A separator, or the empty string on either side of a hemisphere letter.
const PAIR_SEPARATOR_PATTERN = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g;
const MAP_LINK_PATTERN =
  /^(?:https?:|geo:)(?:.*[?&](?:q|query|ll|coordinate)=)?(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)(?:$|[&;(]|\?z=)/i;

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[º˚*]|DEG/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/ ?([°'"]) ?/g, '$1 ')
    .replace(/^ ?[([](.*)[)\]] ?$/, '$1')
    .trim();
}

function identifyAxis(label?: string, hemisphere?: string): Axis | undefined {
  if (label) return label.startsWith('LAT') ? 'lat' : 'lon';
  if (hemisphere) return 'NS'.includes(hemisphere) ? 'lat' : 'lon';
  return undefined;
}

function matchAngle(text: string): Angle | null {
  const [, label, prefix, sign, degrees, minutes, seconds, suffix] = ANGLE_PATTERN.exec(text) ?? [];
  if (degrees === undefined || (prefix && suffix)) return null;
  const hemisphere = prefix ?? suffix;
  const nmeaMatch = hemisphere && !minutes ? NMEA_PATTERN.exec(degrees) : null;
  const parts =
    nmeaMatch?.slice(1) ?? [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasInnerFraction) return null;
  const components = parts.map((part) => Number(part.replace(',', '.')));
  return { components, sign, hemisphere, axis: identifyAxis(label, hemisphere) };
}

function convertToDegrees(angle: Angle, axis: Axis): number {
  const { name, maxDeg, positive, negative } = AXES[axis];
  const { sign, hemisphere } = angle;
  const [degrees = 0, minutes = 0, seconds = 0] = angle.components;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const hasOtherHemisphere = hemisphere && hemisphere !== positive && hemisphere !== negative;
  if (hasOtherHemisphere || (angle.axis && angle.axis !== axis)) {
    throw new InputError(`${name} must be ${positive} or ${negative}.`);
  }
  if ((sign === '-' && hemisphere === positive) || (sign === '+' && hemisphere === negative)) {
    throw new InputError(`${name} has both “${sign}” and ${hemisphere}. Keep one of them.`);
  }
  if (minutes >= 60) throw new InputError(`${name} minutes must be less than 60.`);
  if (seconds >= 60) throw new InputError(`${name} seconds must be less than 60.`);
  if (magnitude > maxDeg) throw new InputError(`${name} can’t be more than ${maxDeg}°.`);
  // Subtraction, unlike negation, never produces -0.
  return sign === '-' || hemisphere === negative ? 0 - magnitude : magnitude;
}

/** Tries every separator, because commas and spaces also occur inside an angle. */
function matchAnglePair(text: string): [Angle, Angle] | null {
  const pairs = new Map<string, [Angle, Angle]>();
  for (const separator of text.matchAll(PAIR_SEPARATOR_PATTERN)) {
    const first = matchAngle(text.slice(0, separator.index));
    const second = matchAngle(text.slice(separator.index + separator[0].length));
    if (first && second) pairs.set(JSON.stringify([first, second]), [first, second]);
  }
  const candidates = [...pairs.values()];
  if (candidates.length <= 1) return candidates[0] ?? null;
  const [pair, ...otherPairs] = candidates.filter(
    ([first, second]) => first.components.length === second.components.length,
  );
  if (pair && otherPairs.length === 0) return pair;
  throw new InputError(
    'It isn’t clear where the latitude ends. Mark both parts, as in 27 30.0 N 82 30.0 W.',
  );
}

/**
 * Parses a position in degrees, degrees and minutes, or degrees, minutes and seconds. Latitude
 * comes first unless labels or hemispheres say otherwise. Returns null if `text` is not a pair of
 * coordinates, and throws `InputError` if it is ambiguous or out of range.
 */
export function parseCoordinateText(text: string): { lat: number; lon: number } | null {
  const linkMatch = MAP_LINK_PATTERN.exec(text.trim());
  const pairText = linkMatch ? linkMatch.slice(1).join('; ') : normalizeText(text);
  if (pairText.length > MAX_TEXT_LENGTH || matchAngle(pairText)) return null;
  const pair = matchAnglePair(pairText);
  if (!pair) return null;

  const [first, second] = pair;
  const isLonFirst = first.axis === 'lon' || (!first.axis && second.axis === 'lat');
  const [latAngle, lonAngle] = isLonFirst ? [second, first] : pair;
  const position = {
    lat: convertToDegrees(latAngle, 'lat'),
    lon: convertToDegrees(lonAngle, 'lon'),
  };
  // Reading "27 30 N, 82 30" as east would put a Florida position in Nepal.
  if (latAngle.hemisphere && !lonAngle.hemisphere && !lonAngle.sign) {
    throw new InputError('Add E or W to the longitude.');
  }
  return position;
}

/** Parses a single latitude or longitude, with the forms and errors of `parseCoordinateText`. */
export function parseAxisText(text: string, axis: Axis): number | null {
  const angle = text.length > MAX_TEXT_LENGTH ? null : matchAngle(normalizeText(text));
  return angle && convertToDegrees(angle, axis);
}

const MINUTES_FORMAT = new CoordinateFormat('minutes');
const DISPLAY_STEPS_PER_DEGREE = 60 * 1000;

// Rounding before formatting carries 59.9996′ into the degrees.
function roundToDisplayStep(degrees: number): number {
  return Math.round(degrees * DISPLAY_STEPS_PER_DEGREE) / DISPLAY_STEPS_PER_DEGREE;
}

/** Returns degrees and decimal minutes: "27° 30.000′ N, 82° 30.000′ W". */
export function formatCoordinates({ lat, lon }: Position): string {
  const [lonText, latText] = MINUTES_FORMAT.format(
    roundToDisplayStep(lon),
    roundToDisplayStep(lat),
  );
  return `${latText}, ${lonText}`;
}
