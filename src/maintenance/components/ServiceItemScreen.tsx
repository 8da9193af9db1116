import { router } from 'expo-router';
import { formatHours } from '@domain/boats/engineHours';
import type { Engine } from '@domain/boats/engines';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { ServiceRecord } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import { useEngines, useServiceSchedule } from '@/boats/boatRecords';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { ListHeader, ListHeading, RecordList } from '@/ui/List';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { calculateTotalCost, groupByTask, sortHistory, type TaskStatus } from '../serviceList';
import {
  formatCompletion,
  formatIntervals,
  formatMissingValues,
  formatRemaining,
  formatServiceReadings,
} from '../serviceText';
import { ServiceProgress } from './ServiceItemRow';

function MissingValuesBanner({ entry }: { entry: ScheduleEntry }) {
  const request = formatMissingValues(entry);
  if (!request) return null;
  const { cycleId } = entry.due;
  const editorPath = cycleId === entry.item.id ? '/service/edit' : '/service/log';
  return (
    <Banner
      title={entry.engine?.name}
      message={`${request} to see when the next one is due.`}
      action={{
        label: 'Add Last Service',
        onPress: () => router.navigate(`${editorPath}?id=${cycleId}`),
      }}
    />
  );
}

function OutdatedHoursBanner({ entry: { boat, engine, due } }: { entry: ScheduleEntry }) {
  if (!engine || !due.hours || due.hours.elapsedFraction >= 0) return null;
  return (
    <Banner
      severity="warning"
      message={`This was last done at ${formatHours(due.lastDoneHours)}, but ${engine.name ?? boat.name} shows ${formatHours(engine.meterHours)}. Reminders go by the engine’s hours.`}
      action={{
        label: 'Update Engine Hours',
        onPress: () => router.navigate(`/boats/edit?id=${boat.id}`),
      }}
    />
  );
}

function EngineSchedule({ entry }: { entry: ScheduleEntry }) {
  const { hours, days, lastDoneAt, lastDoneHours } = entry.due;
  return (
    <>
      <MissingValuesBanner entry={entry} />
      <OutdatedHoursBanner entry={entry} />
      <Section title={entry.engine?.name}>
        {hours && (
          <Row
            title="Due at"
            subtitle={formatRemaining(hours)}
            value={formatHours(hours.dueHours)}
          />
        )}
        {days && (
          <Row title="Due on" subtitle={formatRemaining(days)} value={formatDate(days.dueDate)} />
        )}
        <Row title="Last done" value={formatCompletion(lastDoneAt, lastDoneHours)} />
      </Section>
    </>
  );
}

function TaskSummary({ task: { item, records, entries } }: { task: TaskStatus }) {
  const { formatQuantity } = useUnits();
  return (
    <ListHeader>
      <Section variant="padded">
        {entries.map((entry, index) => (
          <ServiceProgress key={index} entry={entry} />
        ))}
        <Button
          icon="wrench"
          label="Log Service"
          onPress={() => router.navigate(`/service/log?itemId=${item.id}`)}
        />
      </Section>
      {entries.map((entry, index) => (
        <EngineSchedule key={index} entry={entry} />
      ))}
      <Section>
        <Row title="Interval" value={formatIntervals(item)} />
        <Row title="Total cost" value={formatQuantity('money', calculateTotalCost(records))} />
      </Section>
    </ListHeader>
  );
}

type HistoryRowProps = { task: TaskStatus; record: ServiceRecord; engines: readonly Engine[] };

function HistoryRow({ task, record, engines }: HistoryRowProps) {
  const { formatQuantity } = useUnits();
  const readingsText = formatServiceReadings(record, 'hours', task.item, engines);
  return (
    <Row
      icon="wrench"
      iconColor="service"
      title={formatDate(record.doneAt)}
      subtitle={joinText([readingsText, record.vendor, record.note])}
      value={record.cost === undefined ? undefined : formatQuantity('money', record.cost)}
      hasChevron
      onPress={() => router.navigate(`/service/log?id=${record.id}`)}
    />
  );
}

function TaskDetail({ task }: { task: TaskStatus }) {
  const { item, boat, records } = task;
  const engines = useEngines(boat);
  const history = sortHistory(records);
  return (
    <Sheet
      title={item.task}
      subtitle={boat.name}
      left={
        <HeaderButton
          label="Edit"
          accessibilityLabel="Edit task"
          onPress={() => router.navigate(`/service/edit?id=${item.id}`)}
        />
      }
    >
      <RecordList
        data={history}
        keyExtractor={({ id }) => id}
        renderItem={({ item: record }) => (
          <HistoryRow task={task} record={record} engines={engines} />
        )}
        ListHeaderComponent={
          <>
            <TaskSummary task={task} />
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
  const [task] = groupByTask(useServiceSchedule().filter(({ item }) => item.id === id));
  return task ? <TaskDetail task={task} /> : <MissingRecord recordType="service task" />;
}
