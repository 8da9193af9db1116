import { InputError } from '@domain/InputError';
import { parseAxisText, type Axis } from '@domain/text/coordinateText';
import { truncateText } from '../truncateText';
import { describeEncodingProblem } from './encodingProblems';

export const AXIS_NAMES = { lat: 'latitude', lon: 'longitude' };

const MAX_DEGREES = { lat: 90, lon: 180 };
const MAX_QUOTED_LENGTH = 40;
const NUMERIC_PATTERN = /^[\d.e+-]{1,40}$/i;

export function createCoordinateError(valueName: string, text: string): InputError {
  if (!text) return new InputError(`The ${valueName} is missing.`);
  return new InputError(
    describeEncodingProblem(text) ??
      `“${truncateText(text, MAX_QUOTED_LENGTH)}” isn’t a ${valueName}.`,
  );
}

/** Reads a number as programs write it, or any form that search accepts. Throws `InputError`. */
export function readDegrees(text: string, axis: Axis): number {
  const number = NUMERIC_PATTERN.test(text) ? Number(text) : NaN;
  const degrees = Math.abs(number) <= MAX_DEGREES[axis] ? number : parseAxisText(text, axis);
  if (degrees === null) throw createCoordinateError(AXIS_NAMES[axis], text);
  return degrees;
}
