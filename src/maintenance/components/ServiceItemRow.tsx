import { router } from 'expo-router';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import type { TaskStatus } from '../serviceList';
import { formatSchedule } from '../serviceText';
import { ServiceProgress } from './ServiceProgress';

export function ServiceItemRow({ task }: { task: TaskStatus }) {
  const { item, entries } = task;
  return (
    <Row
      title={item.task}
      subtitle={formatSchedule(task)}
      trailing={
        <Button
          variant="plain"
          label="Log"
          accessibilityLabel={`Log service for ${item.task}`}
          onPress={() => router.navigate(`/service/log?itemId=${item.id}`)}
        />
      }
      onPress={() => router.navigate(`/service/item?id=${item.id}`)}
    >
      {entries.map((entry, index) => (
        <ServiceProgress key={index} entry={entry} />
      ))}
    </Row>
  );
}
