import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import type { ThemeColor } from './theme/themes';
import { useTheme } from './theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ThemeColor };

/** Hidden from screen readers: the control that contains it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconDisc({ name, size = 32, color = 'action' }: Props) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.disc, shape, { backgroundColor: colors[color] }]}>
      <Icon name={name} size={Math.round(size * 0.6)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
