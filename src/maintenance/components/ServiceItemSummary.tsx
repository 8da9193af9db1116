import { router } from 'expo-router';
import { formatHours } from '@domain/boats/engineHours';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import { formatDate } from '@domain/time/timeText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { ListHeader } from '@/ui/ListHeader';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { calculateTotalCost } from '../serviceList';
import {
  describeMissingValues,
  formatCompletion,
  formatIntervals,
  formatRemaining,
} from '../serviceText';
import { ServiceProgress } from './ServiceProgress';

function MissingValuesBanner({ entry }: { entry: ScheduleEntry }) {
  const description = describeMissingValues(entry);
  if (!description) return null;
  const { cycleId } = entry.due;
  const editorPath = cycleId === entry.item.id ? '/service/edit' : '/service/log';
  return (
    <Banner
      message={`${description} to see when the next one is due.`}
      action={{
        label: 'Add Last Service',
        onPress: () => router.push(`${editorPath}?id=${cycleId}`),
      }}
    />
  );
}

function OutdatedHoursBanner({ entry: { boat, engineHours, due } }: { entry: ScheduleEntry }) {
  if (due.lastDoneHours === undefined || due.lastDoneHours <= engineHours) return null;
  return (
    <Banner
      severity="warning"
      message={`This was last done at ${formatHours(due.lastDoneHours)}, but ${boat.name} shows ${formatHours(engineHours)}. Reminders go by the boat’s hours.`}
      action={{
        label: 'Update Engine Hours',
        onPress: () => router.push(`/boats/edit?id=${boat.id}`),
      }}
    />
  );
}

export function ServiceItemSummary({ entry }: { entry: ScheduleEntry }) {
  const { formatQuantity } = useUnits();
  const { item, records, due } = entry;
  const { hours, days } = due;
  return (
    <ListHeader>
      <Section variant="padded">
        <ServiceProgress entry={entry} />
        <Button
          icon="wrench"
          label="Log Service"
          onPress={() => router.push(`/service/log?itemId=${item.id}`)}
        />
      </Section>
      <MissingValuesBanner entry={entry} />
      <OutdatedHoursBanner entry={entry} />
      <Section>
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
        <Row title="Interval" value={formatIntervals(item)} />
        <Row title="Last done" value={formatCompletion(due.lastDoneAt, due.lastDoneHours)} />
        <Row title="Total cost" value={formatQuantity('money', calculateTotalCost(records))} />
      </Section>
    </ListHeader>
  );
}
