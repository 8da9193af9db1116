import { StyleSheet } from 'react-native';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { DISABLED_OPACITY, MIN_TARGET_SIZE } from './theme/metrics';
import type { ThemeColor } from './theme/themes';
import { useTheme } from './theme/useTheme';

type Props = ButtonAction & { icon: IconName; color?: ThemeColor; isDisabled?: boolean };

export function IconButton({ icon, label, onPress, color = 'action', isDisabled }: Props) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.pressed },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
