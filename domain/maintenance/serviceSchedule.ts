import { groupItems } from '../arrays';
import { calculateEngineLogs, type EngineLog, type MeterRecords } from '../boats/engineLog';
import { getEngineValue, hasOwnValues, type Engine } from '../boats/engines';
import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Boat, Profile, ServiceItem, ServiceRecord } from '../records/collections';
import type { LocalDate } from '../time/localDates';
import { getLocationTimeZone } from '../time/timeZones';
import { calculateServiceDue, type ServiceDue } from './serviceDue';

export type ScheduleRecords = MeterRecords & { boats: readonly Boat[] };

/** The status of a task on one of its engines. */
export type ScheduleEntry = {
  item: ServiceItem;
  boat: Boat;
  /** Absent for a hull or trailer task. */
  engine?: EngineLog;
  /** The item's history on all of its engines, in no defined order. */
  records: readonly ServiceRecord[];
  due: ServiceDue;
};

type TaskScope = Pick<ServiceItem, 'engineNumbers' | 'intervalHours'>;

/** Days are counted in the home region's zone, which is the same on all devices and the server. */
export function getServiceTimeZone({ homeLat, homeLon }: Profile): string {
  return getLocationTimeZone({ lat: homeLat, lon: homeLon });
}

function isEngineTask({ engineNumbers = [], intervalHours }: TaskScope): boolean {
  return engineNumbers.length > 0 || intervalHours !== undefined;
}

/** Returns those of a boat's `engines` that have the task `item`. */
export function selectTaskEngines<Item extends Engine>(
  item: TaskScope,
  engines: readonly Item[],
): Item[] {
  const { engineNumbers = [] } = item;
  if (!isEngineTask(item)) return [];
  return engines.filter(({ number, hasSharedHistory }) =>
    engineNumbers.length > 0 ? engineNumbers.includes(number) : hasSharedHistory,
  );
}

/** A record covers the engines for which it has a reading, or all of them if it has none. */
export function isEngineCovered(record: ServiceRecord, engine: Engine): boolean {
  if (getEngineValue(record, 'hours', engine) !== undefined) return true;
  return engine.hasSharedHistory && !hasOwnValues(record, 'hours');
}

// The store replaces its array of records only when a record changes.
const groupRecordsByItemId = memoizeByIdentity((records: readonly ServiceRecord[]) =>
  groupItems(records, ({ serviceItemId }) => serviceItemId),
);

/** Returns an entry for each service item of `boats` and each of its engines. */
export function calculateServiceSchedule(
  allRecords: ScheduleRecords,
  today: LocalDate,
): ScheduleEntry[] {
  const recordsByItemId = groupRecordsByItemId(allRecords.serviceRecords);
  return allRecords.boats.flatMap((boat) => {
    const items = allRecords.serviceItems.filter(({ boatId }) => boatId === boat.id);
    const engines = items.some(isEngineTask) ? calculateEngineLogs(boat, allRecords, today) : [];
    return items.flatMap((item): ScheduleEntry[] => {
      const records = recordsByItemId.get(item.id) ?? [];
      if (!isEngineTask(item)) {
        return [{ item, boat, records, due: calculateServiceDue(item, records, undefined, today) }];
      }
      return selectTaskEngines(item, engines).map((engine) => {
        const engineRecords = records.filter((record) => isEngineCovered(record, engine));
        const due = calculateServiceDue(item, engineRecords, engine, today);
        return { item, boat, engine, records, due };
      });
    });
  });
}
