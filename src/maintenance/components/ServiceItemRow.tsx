import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { getLeadingInterval, type ServiceStatus } from '@domain/maintenance/serviceDue';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import { joinText } from '@domain/text/joinText';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import type { ThemeColor } from '@/ui/theme';
import type { TaskStatus } from '../serviceList';
import { formatRemaining, formatSchedule } from '../serviceText';

const STATUS_BADGES: Record<ServiceStatus, { label: string; icon: IconName; color: ThemeColor }> = {
  overdue: { label: 'Overdue', icon: 'alert-circle', color: 'danger' },
  dueSoon: { label: 'Due soon', icon: 'clock-outline', color: 'warning' },
  unknown: { label: 'Last service unknown', icon: 'help-circle-outline', color: 'secondaryText' },
  ok: { label: 'OK', icon: 'check', color: 'success' },
};

/** The item's status, and the progress of the interval that is nearer its end. */
export function ServiceProgress({ entry }: { entry: ScheduleEntry }) {
  const badge = STATUS_BADGES[entry.due.status];
  // With an unknown status, the interval that cannot be counted may already have ended.
  const interval = entry.due.status === 'unknown' ? undefined : getLeadingInterval(entry.due);
  return (
    <View style={styles.progress}>
      <View style={styles.status}>
        <Badge {...badge} label={joinText([entry.engine?.name, badge.label], ': ')} />
        {interval && <Text variant="label">{formatRemaining(interval)}</Text>}
      </View>
      {interval && (
        <ProgressBar
          fraction={interval.elapsedFraction}
          label="Interval used"
          color={badge.color}
        />
      )}
    </View>
  );
}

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

const styles = StyleSheet.create({
  progress: { gap: 8, paddingVertical: 4 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
