import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/useTheme';

/** Identifies a window by the same numbered block in the chart and in the list. */
export function RankBadge({ rank, style }: { rank: number; style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.plans }, style]}>
      <Text variant="label" color="onAccent" allowFontScaling={false}>
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 18, borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
});
