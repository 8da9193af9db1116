import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/ui/ProgressBar';
import { calculateProgress } from '../areaStatus';
import type { OfflineArea } from '../offlineAreas';

export function AreaProgress({ area }: { area: OfflineArea }) {
  return (
    <View style={styles.bar}>
      <ProgressBar fraction={calculateProgress(area.parts)} label={`Downloading ${area.name}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 4 },
});
