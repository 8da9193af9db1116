import type { PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** Labels the app, so that nobody mistakes its conditions for a forecast. */
export function SampleDataFrame({ children }: PropsWithChildren) {
  return (
    <View style={styles.frame}>
      {children}
      <View style={styles.banner}>
        <Text style={styles.label}>Sample data</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  banner: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: 10,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: '#FFC53D',
    pointerEvents: 'none',
  },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '600', color: '#3D2A00' },
});
