import { router } from 'expo-router';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { describeSchedule } from '../serviceText';
import { ServiceProgress } from './ServiceProgress';

export function ServiceItemRow({ entry }: { entry: ScheduleEntry }) {
  const { item } = entry;
  return (
    <Row
      title={item.task}
      subtitle={describeSchedule(entry)}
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
