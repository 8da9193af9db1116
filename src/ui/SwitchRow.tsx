import { Platform, Switch } from 'react-native';
import { Row, type RowProps } from './Row';
import { getStrongTint } from './theme/themes';
import { useTheme } from './theme/useTheme';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const { colors, isDark } = useTheme();
  const offThumbColor = isDark ? colors.secondaryText : colors.grouped;
  // Android's thumb is larger than its track, so it must contrast with the card as well.
  const onColors =
    Platform.OS === 'android'
      ? { thumb: colors.action, track: getStrongTint(colors.action) }
      : { thumb: colors.onAccent, track: colors.action };
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={isOn}
          disabled={rowProps.isDisabled}
          onValueChange={onChange}
          thumbColor={isOn ? onColors.thumb : offThumbColor}
          trackColor={{ true: onColors.track, false: colors.divider }}
          ios_backgroundColor={colors.divider}
        />
      }
    />
  );
}
