import { CoordinateFormat } from 'coordinate-format';
import { isPositionCovered } from '../conditions/coverage';
import type { Position } from '../geo';
import { InputError } from '../InputError';
import { extractGeneratedPosition, normalizeCoordinateText } from './coordinateNotation';

export type Axis = keyof Position;

export type ParsedPosition = Position & {
  /** `lon` is positive only because the text gives it neither a sign nor a hemisphere. */
  isLonUnsigned?: boolean;
};

type ParsedPair = {
  position: Position;
  isLonUnsigned: boolean;
  hasLatHemisphere: boolean;
  hasSpacedDash: boolean;
};

/** One latitude or longitude whose syntax is valid. Its ranges are not yet checked. */
type Angle = {
  /** Degrees, then optionally minutes and seconds. */
  components: number[];
  /** The third component is thousandths of a minute instead of seconds. */
  hasThousandths: boolean;
  sign?: string;
  hemisphere?: string;
  /** Set when a label or a hemisphere identifies the axis. */
  axis?: Axis;
};

export const AXES = {
  lat: { name: 'Latitude', maxDeg: 90, positive: 'N', negative: 'S' },
  lon: { name: 'Longitude', maxDeg: 180, positive: 'E', negative: 'W' },
};

export const UNSIGNED_LON_MESSAGE = 'Add E or W to the longitude.';

const MAX_TEXT_LENGTH = 160;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const LABEL = '(?:(LAT|LATITUDE|LON|LONG|LONGITUDE|LNG)[.:= ]*)?';
const MAGNITUDE = `${NUMBER}°?(?:[ :-]${NUMBER}'?(?:[ :-]${NUMBER}"?)?)?`;
const ANGLE_PATTERN = new RegExp(`^${LABEL}([NSEW])? ?([+-])?${MAGNITUDE}(?:[ ,]?([NSEW]))?$`);
// NMEA writes degrees and minutes with no separator: 2730.000 is 27° 30.000′.
const NMEA_PATTERN = /^(\d{2,3})(\d{2}(?:\.\d+)?)$/;
// A separator, or the empty string on either side of a hemisphere letter.
const PAIR_SEPARATOR_PATTERN = / ?[,;/|] ?| |(?=[NSEW])|(?<=[NSEW])/g;
// In 27 35.1 - 82 48.4 the dash can be a separator or a sign. In 27 - 35.1 it precedes minutes.
const SPACED_DASH_PATTERN = /(?<!^[NSEW ]*\d+°?) - /;
// Seconds never have three digits: 27 30 125 is 27° 30.125′.
const THOUSANDTHS_PATTERN = /^\d{3}$/;
// In 27.30.50 the last group can be seconds or hundredths of a minute.
const DOTTED_PAIR_PATTERN = /^(?:[NSEW ,;/+-]*\b\d{1,3}\.\d{2}\.\d{2}){2}[NSEW ]*$/;
// A fraction or date such as 20/30, or three numbers such as 27.5,-82,10.
const OTHER_NUMBERS_PATTERN = /^\d+\/\d+$|^-?\d+\.\d+,-?\d+,\d+$/;

/** Returns the empty string for long text, because matching a pair takes quadratic time. */
function normalizeShortText(text: string): string {
  return text.trim().length > MAX_TEXT_LENGTH ? '' : normalizeCoordinateText(text);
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
  const hasThousandths = THOUSANDTHS_PATTERN.test(seconds ?? '') && !text.includes('"');
  return { components, hasThousandths, sign, hemisphere, axis: identifyAxis(label, hemisphere) };
}

function convertToDegrees(angle: Angle, axis: Axis): number {
  const { name, maxDeg, positive, negative } = AXES[axis];
  const { sign, hemisphere } = angle;
  const [degrees = 0, minutes = 0, subminutes = 0] = angle.components;
  const seconds = angle.hasThousandths ? (subminutes * 60) / 1000 : subminutes;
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
  const sameNotationPairs = candidates.filter(
    ([first, second]) => first.components.length === second.components.length,
  );
  // The N of "27.5 N -82.5" could also start the second angle, but latitude usually comes first.
  const pair =
    sameNotationPairs.length === 1
      ? sameNotationPairs[0]
      : sameNotationPairs.find(([first]) => first.axis === 'lat');
  if (pair) return pair;
  throw new InputError(
    'It isn’t clear where the latitude ends. Mark both parts, as in 27 30.0 N 82 30.0 W.',
  );
}

function parsePairText(text: string): ParsedPair | null {
  const pairText = extractGeneratedPosition(text.trim()) ?? normalizeShortText(text);
  if (OTHER_NUMBERS_PATTERN.test(pairText) || matchAngle(pairText)) return null;
  if (DOTTED_PAIR_PATTERN.test(pairText)) {
    throw new InputError(
      'The last two digits could be seconds or decimals. Write 27 30 50 for seconds, or 27 30.50 for decimal minutes.',
    );
  }
  const pair = matchAnglePair(pairText.replace(SPACED_DASH_PATTERN, '; '));
  if (!pair) return null;

  const [first, second] = pair;
  const isLonFirst = first.axis === 'lon' || (!first.axis && second.axis === 'lat');
  const [latAngle, lonAngle] = isLonFirst ? [second, first] : pair;
  const position = {
    lat: convertToDegrees(latAngle, 'lat'),
    lon: convertToDegrees(lonAngle, 'lon'),
  };
  const hasLonDirection = Boolean(lonAngle.hemisphere ?? lonAngle.sign);
  return {
    position,
    isLonUnsigned: position.lon > 0 && !hasLonDirection,
    hasLatHemisphere: latAngle.hemisphere !== undefined,
    hasSpacedDash: SPACED_DASH_PATTERN.test(pairText),
  };
}

/** Returns the readings of an unsigned longitude that are in US waters, or both. West is first. */
function listLonReadings({ lat, lon }: Position): Position[] {
  const readings = [-lon, lon].map((signedLon) => ({ lat, lon: signedLon }));
  const coveredReadings = readings.filter(isPositionCovered);
  return coveredReadings.length > 0 ? coveredReadings : readings;
}

/** Like `parseCoordinateText`, for callers that ask about a longitude with no sign or hemisphere. */
export function parseCoordinatePair(text: string): ParsedPosition | null {
  const pair = parsePairText(text);
  if (!pair) return null;
  const { position, isLonUnsigned, hasLatHemisphere, hasSpacedDash } = pair;
  if (isLonUnsigned && hasSpacedDash) return listLonReadings(position)[0]!;
  // Reading "27 30 N, 82 30" as east would put a Florida position in Nepal.
  if (isLonUnsigned && hasLatHemisphere) throw new InputError(UNSIGNED_LON_MESSAGE);
  return { ...position, isLonUnsigned };
}

/**
 * Like `parseCoordinateText`, for callers that show the result. An unsigned longitude takes the side
 * in US waters; if that does not decide it, there are two positions. Other text gives none.
 */
export function parseTypedPositions(text: string): Position[] {
  const pair = parsePairText(text);
  if (!pair) return [];
  return pair.isLonUnsigned ? listLonReadings(pair.position) : [pair.position];
}

/**
 * Parses a map link, or a position in degrees, degrees and minutes, or degrees, minutes and seconds.
 * Latitude comes first unless labels or hemispheres say otherwise. Returns null if `text` is not a
 * pair of coordinates, and throws `InputError` if it is ambiguous or out of range.
 */
export function parseCoordinateText(text: string): { lat: number; lon: number } | null {
  const position = parseCoordinatePair(text);
  return position && { lat: position.lat, lon: position.lon };
}

/** Parses a single latitude or longitude, with the forms and errors of `parseCoordinateText`. */
export function parseAxisText(text: string, axis: Axis): number | null {
  const angle = matchAngle(normalizeShortText(text));
  return angle && convertToDegrees(angle, axis);
}

const MINUTES_FORMAT = new CoordinateFormat('minutes');
const DISPLAY_STEPS_PER_DEGREE = 60 * 1000;

// Rounding before formatting carries 59.9996′ into the degrees.
function roundToDisplayStep(degrees: number): number {
  return Math.round(degrees * DISPLAY_STEPS_PER_DEGREE) / DISPLAY_STEPS_PER_DEGREE;
}

/** Returns degrees and two-digit decimal minutes, as on a plotter: "27° 05.000′ N, 82° 30.000′ W". */
export function formatCoordinates({ lat, lon }: Position): string {
  const [lonText, latText] = MINUTES_FORMAT.format(
    roundToDisplayStep(lon),
    roundToDisplayStep(lat),
  );
  return `${latText}, ${lonText}`.replace(/° (?=\d\.)/g, '° 0');
}
