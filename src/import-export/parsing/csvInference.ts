import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { parseCsvHeader, type CsvLayout } from './csvHeader';
import { getCell, readCsvPosition } from './csvPosition';
import { ANTARCTIC_LAT } from './waypoints';

const MAX_COLUMN_COUNT = 20;
const POSITION_TITLES = [
  ['Latitude', 'Longitude'],
  ['Longitude', 'Latitude'],
  ['Lat/Lon'],
  ['Lon/Lat'],
];

/** Counts and depths can also be read as angles, but they are whole or have no sign. */
function readPlausiblePosition(cells: string[], layout: CsvLayout): Position | null {
  try {
    const { lat, lon, isLonUnsigned } = readCsvPosition(cells, layout);
    const hasFractions = !Number.isInteger(lat) && !Number.isInteger(lon);
    const isSigned = lat < 0 || !isLonUnsigned;
    return hasFractions && isSigned && lat > ANTARCTIC_LAT ? { lat, lon } : null;
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

/** The name is the first column of text before the position, or else the first other column. */
function createTitles(rows: string[][], positionTitles: string[], positionIndex: number): string[] {
  const titles = Array<string>(countColumns(rows)).fill('Notes');
  titles.splice(positionIndex, positionTitles.length, ...positionTitles);
  const textIndex = titles
    .slice(0, positionIndex)
    .findIndex((_title, index) => rows.some((cells) => /[a-z]/i.test(getCell(cells, index))));
  const nameIndex = textIndex === -1 ? titles.indexOf('Notes') : textIndex;
  return titles.map((title, index) => (index === nameIndex ? 'Name' : title));
}

function countColumns(rows: string[][]): number {
  return Math.min(Math.max(0, ...rows.map((cells) => cells.length)), MAX_COLUMN_COUNT);
}

/**
 * Infers the layout of `rows`, which have no header. Returns undefined if no columns hold a position
 * in at least half of the rows, and throws `InputError` if several readings are plausible.
 */
export function inferCsvLayout(rows: string[][]): CsvLayout | undefined {
  // Both orders of a single column give the same positions if it states the hemispheres.
  const layoutsByPositions = new Map<string, CsvLayout>();
  for (let index = 0; index < countColumns(rows); index++) {
    for (const positionTitles of POSITION_TITLES) {
      const layout = parseCsvHeader(createTitles(rows, positionTitles, index))!;
      const positions = rows.flatMap((cells) => readPlausiblePosition(cells, layout) ?? []);
      const key = JSON.stringify(positions);
      if (positions.length >= rows.length / 2 && !layoutsByPositions.has(key)) {
        layoutsByPositions.set(key, layout);
      }
    }
  }
  if (layoutsByPositions.size > 1) {
    throw new InputError(
      'This file has no column titles, and more than one value could be the latitude. Add a first row with titles such as Name, Latitude and Longitude.',
    );
  }
  return [...layoutsByPositions.values()][0];
}
