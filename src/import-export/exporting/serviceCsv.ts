import type { ServiceItem, ServiceRecord } from '@domain/records/collections';
import type { Steps } from '@domain/steps';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords } from '@/store/records';
import { formatCsv, type CsvColumn } from './csvText';

type ServiceRow = Partial<ServiceRecord> & { item?: ServiceItem };

/** True if the task's editor states when it was last done. That service has no record. */
export function hasInitialService({ lastDoneAt, lastDoneHours }: ServiceItem): boolean {
  return lastDoneAt !== undefined || lastDoneHours !== undefined;
}

function getDoneTimeMs({ doneAt }: ServiceRow): number {
  return doneAt ? Date.parse(doneAt) : 0;
}

export function buildServiceCsv(store: AppStore): Steps<string> {
  const loggedRows = getRecords(store, 'serviceRecords').map((record) => ({
    ...record,
    item: getRecord(store, 'serviceItems', record.serviceItemId),
  }));
  const initialRows = getRecords(store, 'serviceItems')
    .filter(hasInitialService)
    .map((item) => ({ item, doneAt: item.lastDoneAt, hours: item.lastDoneHours }));
  const rows = [...loggedRows, ...initialRows].sort(
    (first, second) => getDoneTimeMs(second) - getDoneTimeMs(first),
  );

  const columns: CsvColumn<ServiceRow>[] = [
    { title: 'Date', getValue: (row) => row.doneAt },
    { title: 'Boat', getValue: ({ item }) => item && getRecord(store, 'boats', item.boatId)?.name },
    { title: 'Task', getValue: ({ item }) => item?.task },
    { title: 'Engine reading', quantity: 'engineHours', getValue: (row) => row.hours },
    { title: 'Cost', quantity: 'money', getValue: (row) => row.cost },
    { title: 'Note', getValue: (row) => row.note },
  ];
  return formatCsv(rows, columns, getProfile(store).units);
}
