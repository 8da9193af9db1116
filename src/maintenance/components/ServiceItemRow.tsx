import { router } from 'expo-router';
import { formatNextDue } from '@domain/serviceReminders';
import type { ScheduleEntry } from '@domain/serviceSchedule';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { formatIntervals } from '../serviceText';
import { ServiceProgress } from './ServiceProgress';

export function ServiceItemRow({ entry }: { entry: ScheduleEntry }) {
  const { item, due } = entry;
  return (
    <Row
      title={item.task}
      subtitle={formatNextDue(due) ?? formatIntervals(item)}
      trailing={
        <Button
          variant="plain"
          label="Log"
          accessibilityLabel={`Log service for ${item.task}`}
          onPress={() => router.push(`/service/log?itemId=${item.id}`)}
        />
      }
      onPress={() => router.push(`/service/item?id=${item.id}`)}
    >
      <ServiceProgress entry={entry} />
    </Row>
  );
}
