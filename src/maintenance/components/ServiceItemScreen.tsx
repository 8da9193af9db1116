import { router } from 'expo-router';
import { useMemo } from 'react';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { ServiceRecord } from '@domain/records/collections';
import { HeaderButton } from '@/ui/HeaderBar';
import { useUnits } from '@/ui/hooks/useUnits';
import { ListHeading } from '@/ui/List';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { RecordList } from '@/ui/RecordList';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useScheduleEntry } from '../hooks/useScheduleEntry';
import { sortHistory } from '../serviceList';
import { formatCompletion } from '../serviceText';
import { ServiceItemSummary } from './ServiceItemSummary';

function HistoryRow({ record }: { record: ServiceRecord }) {
  const { formatQuantity } = useUnits();
  return (
    <Row
      icon="wrench"
      iconColor="service"
      title={formatCompletion(record.doneAt, record.hours)}
      subtitle={record.note}
      value={record.cost === undefined ? undefined : formatQuantity('money', record.cost)}
      hasChevron
      onPress={() => router.push(`/service/log?id=${record.id}`)}
    />
  );
}

function ServiceItemDetail({ entry }: { entry: ScheduleEntry }) {
  const { item, boat, records } = entry;
  const history = useMemo(() => sortHistory(records), [records]);
  return (
    <Sheet
      title={item.task}
      subtitle={boat.name}
      left={
        <HeaderButton
          label="Edit"
          accessibilityLabel="Edit task"
          onPress={() => router.push(`/service/edit?id=${item.id}`)}
        />
      }
    >
      <RecordList
        data={history}
        keyExtractor={({ id }) => id}
        renderItem={({ item: record }) => <HistoryRow record={record} />}
        ListHeaderComponent={
          <>
            <ServiceItemSummary entry={entry} />
            <ListHeading title="History" />
          </>
        }
        ListEmptyComponent={
          <Row title="Nothing logged yet" subtitle="Tap Log Service when the work is done." />
        }
      />
    </Sheet>
  );
}

export function ServiceItemScreen({ id }: { id: string }) {
  const entry = useScheduleEntry(id);
  return entry ? <ServiceItemDetail entry={entry} /> : <MissingRecord recordType="service task" />;
}
