import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, useTheme } from '@/ui/theme';

type BadgeProps = { rank: number; style?: StyleProp<ViewStyle> };

/** A numbered block. Without `style`, it has the size of a row's icon. */
export function RankBadge({ rank, style = styles.rowIcon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.plans }, style]}>
      <Text variant="label" color="onAccent" allowFontScaling={false}>
        {rank}
      </Text>
    </View>
  );
}

/** The compact button that accepts a ranked window or departure. */
export function RankedRowButton(props: ButtonProps) {
  return <Button {...props} variant="secondary" style={styles.button} />;
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
  rowIcon: { width: 32, height: 32 },
  // `minWidth` fits every label, so that accepting a row does not rewrap its text.
  button: { minWidth: 60, minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8, marginLeft: -8 },
});
