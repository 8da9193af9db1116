import { StyleSheet, View } from 'react-native';
import type { Trip } from '@domain/records/collections';
import { useRecord } from '@/store/useRecords';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useRecordingSummary } from '../hooks/useRecording';

/** The status, elapsed time and distance of the trip that this device records. */
export function RecordingReadings({ trip }: { trip: Trip }) {
  const boat = useRecord('boats', trip.boatId);
  const { status, duration, distance } = useRecordingSummary(trip);
  const isPaused = status === 'Paused';

  return (
    <View style={styles.readings}>
      <View style={styles.status}>
        <Icon
          name={isPaused ? 'pause' : 'record'}
          size={18}
          color={isPaused ? 'warning' : 'danger'}
        />
        <Text variant="label">{status}</Text>
        <Text variant="caption" align="right" numberOfLines={1} style={styles.boatName}>
          {boat?.name}
        </Text>
      </View>
      <View style={styles.values}>
        <Text variant="value">{duration}</Text>
        <Text variant="value">{distance}</Text>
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
