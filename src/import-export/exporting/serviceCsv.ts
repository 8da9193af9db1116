import { getEngineValue, hasOwnValues, listEngines, type HoursValues } from '@domain/boats/engines';
import { selectTaskEngines } from '@domain/maintenance/serviceSchedule';
import type { ServiceItem, ServiceRecord } from '@domain/records/collections';
import type { Steps } from '@domain/steps';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords } from '@/store/records';
import { formatCsv, type CsvColumn } from './csvText';

type ServiceRow = Partial<ServiceRecord> & { boatName?: string; task?: string };

const COLUMNS: CsvColumn<ServiceRow>[] = [
  { title: 'Date', getValue: (row) => row.doneAt },
  { title: 'Boat', getValue: (row) => row.boatName },
  { title: 'Task', getValue: (row) => row.task },
  { title: 'Engine reading', quantity: 'engineHours', getValue: (row) => row.hours },
  { title: 'Cost', quantity: 'money', getValue: (row) => row.cost },
  { title: 'Note', getValue: (row) => row.note },
];

/** True if the task's editor states when it was last done. That service has no record. */
export function hasInitialService(item: ServiceItem): boolean {
  const isStated = item.lastDoneAt !== undefined || item.lastDoneHours !== undefined;
  return isStated || hasOwnValues(item, 'lastDoneHours');
}

function getDoneTimeMs({ doneAt }: ServiceRow): number {
  return doneAt ? Date.parse(doneAt) : 0;
}

/** A service with readings of individual engines has a row for each. The first has the cost. */
function createRows(
  store: AppStore,
  item: ServiceItem | undefined,
  service: Partial<ServiceRecord> & HoursValues,
  name: 'hours' | 'lastDoneHours',
): ServiceRow[] {
  const boat = item && getRecord(store, 'boats', item.boatId);
  const row = { ...service, boatName: boat?.name, task: item?.task, hours: service[name] };
  if (!boat || !hasOwnValues(service, name)) return [row];

  const engineRows = selectTaskEngines(item, listEngines(boat, getRecords(store, 'meterReadings')))
    .filter((engine) => getEngineValue(service, name, engine) !== undefined)
    .map((engine, index) => ({
      ...row,
      task: engine.name ? `${item.task} (${engine.name})` : item.task,
      hours: getEngineValue(service, name, engine),
      cost: index === 0 ? row.cost : undefined,
    }));
  return engineRows.length > 0 ? engineRows : [row];
}

export function buildServiceCsv(store: AppStore): Steps<string> {
  const loggedRows = getRecords(store, 'serviceRecords').flatMap((record) =>
    createRows(store, getRecord(store, 'serviceItems', record.serviceItemId), record, 'hours'),
  );
  const initialRows = getRecords(store, 'serviceItems')
    .filter(hasInitialService)
    .flatMap((item) =>
      createRows(store, item, { ...item, doneAt: item.lastDoneAt }, 'lastDoneHours'),
    );
  const rows = [...loggedRows, ...initialRows].sort(
    (first, second) => getDoneTimeMs(second) - getDoneTimeMs(first),
  );
  return formatCsv(rows, COLUMNS, getProfile(store).units);
}
