import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getTint, useTheme, type ThemeColor } from './theme';

type Props = { label: string; color?: ThemeColor; icon?: IconName };

export function Badge({ label, color = 'secondaryText', icon }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
