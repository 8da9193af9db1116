import { StyleSheet, View } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import type { Trip } from '@domain/records/collections';
import { formatDuration } from '@domain/time/timeText';
import { useRecord } from '@/store/useRecords';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useRecordedTrack, useRecordingState } from '../hooks/useRecording';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;
const MAX_POINT_AGE_MS = 2 * MINUTE_MS;

/** The status, elapsed time and distance of the trip that this device records. */
export function RecordingReadings({ trip }: { trip: Trip }) {
  const boat = useRecord('boats', trip.boatId);
  const { points, distanceNm } = useRecordedTrack();
  const { failure } = useRecordingState();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { formatQuantity } = useUnits();

  const hasRecentPoint = nowMs - (points.at(-1)?.timeMs ?? -Infinity) <= MAX_POINT_AGE_MS;
  const gpsStatus = hasRecentPoint ? 'Recording' : 'Waiting for GPS';
  // With full storage, the points are kept in memory.
  const isPaused = failure !== null && failure !== 'storageFull';

  return (
    <View style={styles.readings}>
      <View style={styles.status}>
        <Icon
          name={isPaused ? 'pause' : 'record'}
          size={18}
          color={isPaused ? 'warning' : 'danger'}
        />
        <Text variant="label">{isPaused ? 'Paused' : gpsStatus}</Text>
        <Text variant="caption" align="right" numberOfLines={1} style={styles.boatName}>
          {boat?.name}
        </Text>
      </View>
      <View style={styles.values}>
        <Text variant="value">{formatDuration(Math.max(0, nowMs - trip.startAt))}</Text>
        <Text variant="value">
          {formatQuantity('distance', points.length > 0 ? distanceNm : undefined)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: -3 },
  boatName: { flex: 1, marginLeft: 8 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
});
