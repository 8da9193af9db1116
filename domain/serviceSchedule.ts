import { calculateEngineHours } from './engineHours';
import type { Boat, Profile, ServiceItem, ServiceRecord, Trip } from './records/collections';
import { calculateServiceDue, type ServiceDue } from './serviceDue';
import type { LocalDate } from './time/localDates';
import { getTimeZoneAt } from './time/timeZones';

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

/** Days are counted in the home region's zone, which every phone and the server know. */
export function getServiceTimeZone({ homeLat, homeLon }: Profile): string {
  return getTimeZoneAt({ lat: homeLat, lon: homeLon });
}

/** Returns an entry for each service item that belongs to one of `boats`. */
export function calculateServiceSchedule(
  { boats, trips, serviceItems, serviceRecords }: ScheduleRecords,
  today: LocalDate,
): ScheduleEntry[] {
  const recordsByItemId = new Map<string, ServiceRecord[]>(serviceItems.map(({ id }) => [id, []]));
  for (const record of serviceRecords) recordsByItemId.get(record.serviceItemId)?.push(record);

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
