import { StyleSheet, View } from 'react-native';
import { getLeadingInterval, type ServiceStatus } from '@domain/maintenance/serviceDue';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import { joinText } from '@domain/text/joinText';
import { Badge } from '@/ui/Badge';
import type { IconName } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import type { ThemeColor } from '@/ui/theme';
import { formatRemaining } from '../serviceText';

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
