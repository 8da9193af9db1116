import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { ItemValues } from './serviceActions';

const ANNUAL_SERVICE = { intervalHours: 100, intervalDays: 365 };
const MAJOR_SERVICE = { intervalHours: 300, intervalDays: 3 * 365 };

/** Typical intervals of a four-stroke outboard. They are not those of any one manufacturer. */
const STARTER_ITEMS: readonly ItemValues[] = [
  { task: 'Engine oil and filter', ...ANNUAL_SERVICE },
  { task: 'Lower unit gear oil', ...ANNUAL_SERVICE },
  { task: 'Fuel-water separator', ...ANNUAL_SERVICE },
  { task: 'Grease prop shaft and fittings', ...ANNUAL_SERVICE },
  { task: 'Inspect anodes', ...ANNUAL_SERVICE },
  { task: 'Inspect thermostat', ...ANNUAL_SERVICE },
  { task: 'Water pump impeller', ...MAJOR_SERVICE },
  { task: 'Spark plugs', ...MAJOR_SERVICE },
  { task: 'Inspect belts', ...MAJOR_SERVICE },
];

export const STARTER_TASKS = STARTER_ITEMS.map(({ task }) => task);

/** Returns the starter items whose task is not in one boat's `schedule`. */
export function listMissingStarterItems(schedule: readonly ScheduleEntry[]): ItemValues[] {
  return STARTER_ITEMS.filter(({ task }) => !schedule.some(({ item }) => item.task === task));
}
