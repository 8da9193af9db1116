import { groupItems } from '../arrays';
import { calculateEngineHours } from '../boats/engineHours';
import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Boat, Profile, ServiceItem, ServiceRecord, Trip } from '../records/collections';
import type { LocalDate } from '../time/localDates';
import { getLocationTimeZone } from '../time/timeZones';
import { calculateServiceDue, type ServiceDue } from './serviceDue';

export type ScheduleRecords = {
  boats: readonly Boat[];
  trips: readonly Trip[];
  serviceItems: readonly ServiceItem[];
  serviceRecords: readonly ServiceRecord[];
};

export type ScheduleEntry = {
  item: ServiceItem;
  boat: Boat;
  engineHours: number;
  /** The item's history, in no defined order. */
  records: readonly ServiceRecord[];
  due: ServiceDue;
};

/** Days are counted in the home region's zone, which is the same on all devices and the server. */
export function getServiceTimeZone({ homeLat, homeLon }: Profile): string {
  return getLocationTimeZone({ lat: homeLat, lon: homeLon });
}

// The store replaces its array of records only when a record changes.
const groupRecordsByItemId = memoizeByIdentity((records: readonly ServiceRecord[]) =>
  groupItems(records, ({ serviceItemId }) => serviceItemId),
);

/** Returns an entry for each service item that belongs to one of `boats`. */
export function calculateServiceSchedule(
  { boats, trips, serviceItems, serviceRecords }: ScheduleRecords,
  today: LocalDate,
): ScheduleEntry[] {
  const recordsByItemId = groupRecordsByItemId(serviceRecords);
  return boats.flatMap((boat) => {
    const items = serviceItems.filter(({ boatId }) => boatId === boat.id);
    if (items.length === 0) return [];
    const engineHours = calculateEngineHours(boat, trips);
    return items.map((item) => {
      const records = recordsByItemId.get(item.id) ?? [];
      const due = calculateServiceDue(item, records, engineHours, today);
      return { item, boat, engineHours, records, due };
    });
  });
}
