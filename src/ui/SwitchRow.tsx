import { Switch } from 'react-native';
import { Row, type RowProps } from './Row';
import { useTheme } from './theme/useTheme';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const { colors, isDark } = useTheme();
  const offThumbColor = isDark ? colors.secondaryText : colors.grouped;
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
          thumbColor={isOn ? colors.onAccent : offThumbColor}
          trackColor={{ true: colors.action, false: colors.divider }}
          ios_backgroundColor={colors.divider}
        />
      }
    />
  );
}
