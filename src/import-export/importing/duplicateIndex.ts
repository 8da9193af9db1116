import type { Position } from '@domain/geo';

// About 5 m, which covers the rounding of a position that has passed through a plotter.
const TOLERANCE_DEG = 0.00005;
const CELL_SIZE_DEG = 0.001;

/** The name key of an unnamed waypoint, which matches an entry of any name. */
export const ANY_NAME_KEY = '';

type Entry<Value> = { position: Position; value: Value };

function getCellIndex(degrees: number): number {
  return Math.round(degrees / CELL_SIZE_DEG);
}

function getNearbyCellIndexes(degrees: number): number[] {
  const first = getCellIndex(degrees - TOLERANCE_DEG);
  const last = getCellIndex(degrees + TOLERANCE_DEG);
  return first === last ? [first] : [first, last];
}

function isSamePosition(first: Position, second: Position): boolean {
  return (
    Math.abs(first.lat - second.lat) <= TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) <= TOLERANCE_DEG
  );
}

/** Finds a value by name and approximate position, in a time independent of the entry count. */
export function createDuplicateIndex<Value>() {
  const entriesByCell = new Map<string, Entry<Value>[]>();

  function addValue(nameKey: string, position: Position, value: Value): void {
    const cell = `${getCellIndex(position.lat)},${getCellIndex(position.lon)}`;
    for (const key of [`${cell},${nameKey}`, `${cell},${ANY_NAME_KEY}`]) {
      const entries = entriesByCell.get(key);
      if (entries) entries.push({ position, value });
      else entriesByCell.set(key, [{ position, value }]);
    }
  }

  function findValue(nameKey: string, position: Position): Value | undefined {
    for (const row of getNearbyCellIndexes(position.lat)) {
      for (const column of getNearbyCellIndexes(position.lon)) {
        const entries = entriesByCell.get(`${row},${column},${nameKey}`);
        const match = entries?.find((entry) => isSamePosition(entry.position, position));
        if (match) return match.value;
      }
    }
    return undefined;
  }

  return { addValue, findValue };
}
