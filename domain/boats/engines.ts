import type { Boat, LiveRecord } from '../records/collections';
import { ENGINE_NUMBERS, type EngineFieldName, type EngineNumber } from '../records/engineFields';

const DEFAULT_NAMES_BY_COUNT: Record<number, string[]> = {
  2: ['Port', 'Starboard'],
  3: ['Port', 'Center', 'Starboard'],
};

export type MeterReading = LiveRecord<'meterReadings'>;

export type Engine = {
  number: EngineNumber;
  /** Absent on a boat with one engine. */
  name?: string;
  /** False for an engine that was added with a reading of its own. */
  hasSharedHistory: boolean;
};

/**
 * A shared field, such as `endHours`, is written on a boat with one engine, and by release 1.0. It
 * applies to each engine with `hasSharedHistory` whose own field, such as `endHours2`, is absent.
 */
type SharedName = 'startHours' | 'endHours' | 'lastDoneHours' | 'hours';

export type HoursValues = Partial<Record<SharedName | EngineFieldName<SharedName>, number>>;

/** A boat with no engine still has one meter. */
export function listEngineNumbers(engineCount: number): EngineNumber[] {
  return ENGINE_NUMBERS.slice(0, engineCount > 1 ? engineCount : 1);
}

export function getDefaultEngineName(number: EngineNumber, engineCount: number): string {
  return DEFAULT_NAMES_BY_COUNT[engineCount]?.[number - 1] ?? `Engine ${number}`;
}

export function listEngines(boat: Boat, readings: readonly MeterReading[]): Engine[] {
  const { id, engineCount } = boat;
  const firstReadings = readings.filter(({ boatId, isNewEngine }) => boatId === id && isNewEngine);
  return listEngineNumbers(engineCount).map((number) => ({
    number,
    name:
      engineCount > 1
        ? (boat[`engineName${number}`] ?? getDefaultEngineName(number, engineCount))
        : undefined,
    hasSharedHistory: !firstReadings.some(({ engineNumber }) => engineNumber === number),
  }));
}

export function getEngineValue(
  record: HoursValues,
  name: SharedName,
  engine: Engine,
): number | undefined {
  return record[`${name}${engine.number}`] ?? (engine.hasSharedHistory ? record[name] : undefined);
}

/** True if `record` has the value `name` for an individual engine. */
export function hasOwnValues(record: HoursValues, name: SharedName): boolean {
  return ENGINE_NUMBERS.some((number) => record[`${name}${number}`] !== undefined);
}

/** Returns the field to which a form writes the value of `engine`. */
export function getEngineFieldName<Name extends SharedName>(
  name: Name,
  engine: Engine,
  record: HoursValues = {},
): Name | EngineFieldName<Name> {
  const sharedName: SharedName = name;
  const hasOwnValue = record[`${sharedName}${engine.number}`] !== undefined;
  return engine.name || hasOwnValue ? `${name}${engine.number}` : name;
}

/** Returns the fields of a new record in which each of `engines` has its present reading. */
export function buildPresentReadings(
  name: SharedName,
  engines: readonly (Engine & { meterHours: number })[],
): HoursValues {
  return Object.fromEntries(
    engines.map((engine) => [getEngineFieldName(name, engine), engine.meterHours]),
  );
}

/** Returns the form values that show, for each of `engines`, its value in `record`. */
export function expandSharedValue(
  name: SharedName,
  engines: readonly Engine[],
  record: HoursValues,
): HoursValues {
  return Object.fromEntries(
    engines.map((engine) => [
      getEngineFieldName(name, engine, record),
      getEngineValue(record, name, engine),
    ]),
  );
}

/**
 * If the form cleared the value of one engine, the shared value of `record` would apply to it again.
 * The result then clears the shared value too, and writes those of the other engines.
 */
export function separateSharedValue<Values extends HoursValues>(
  name: SharedName,
  record: HoursValues,
  edit: { values: Values; initialValues: Partial<Values> },
): typeof edit {
  const { values, initialValues } = edit;
  const ownNames = ENGINE_NUMBERS.map((number) => `${name}${number}` as const);
  const isCleared = ownNames.some(
    (ownName) => values[ownName] === undefined && initialValues[ownName] !== undefined,
  );
  if (!isCleared) return edit;
  const storedValues = Object.fromEntries(ownNames.map((ownName) => [ownName, record[ownName]]));
  return {
    values: { ...values, [name]: undefined },
    initialValues: { ...initialValues, ...storedValues },
  };
}
