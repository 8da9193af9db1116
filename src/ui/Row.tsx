import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View, type AccessibilityProps } from 'react-native';
import { Icon, IconDisc, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import {
  DISABLED_OPACITY,
  getStrongTint,
  SCREEN_MARGIN,
  useTheme,
  type DiscColor,
  type ThemeColor,
} from './theme';

type ContentProps = {
  title: string;
  titleColor?: ThemeColor;
  subtitle?: string;
  subtitleColor?: ThemeColor;
  value?: string;
  icon?: IconName;
  iconColor?: DiscColor;
  /** Replaces the icon disc, for example with a thumbnail. */
  leading?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row one choice of several, with a checkmark when true. */
  isSelected?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Content under the subtitle, such as badges. */
  children?: ReactNode;
};

export type RowProps = ContentProps &
  Pick<
    AccessibilityProps,
    'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
  > & {
    /** A control beside the row. It is outside the pressable area, so screen readers reach it. */
    trailing?: ReactNode;
    isDisabled?: boolean;
    onPress?(): void;
    onLongPress?(): void;
  };

function RowContent(props: ContentProps) {
  const { title, titleColor, subtitle, value, icon, iconColor, leading, children } = props;
  // Beside a chevron the value only previews another screen. Otherwise it is the reading itself.
  const valueColor = props.hasChevron ? 'secondaryText' : 'text';
  return (
    <>
      {leading || (icon && <IconDisc name={icon} color={iconColor} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={props.subtitleColor} numberOfLines={4}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {!!value && (
        <Text variant="unit" color={valueColor} align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {props.isSelected && <Icon name="check" color="action" />}
      {props.isChecked === true && <Icon name="check-circle" color="action" />}
      {props.isChecked === false && <Icon name="circle-outline" color="tertiaryText" />}
      {props.hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} color="tertiaryText" />
        </View>
      )}
    </>
  );
}

function getRole({ isSelected, isChecked }: ContentProps) {
  if (isSelected !== undefined) return 'radio';
  return isChecked === undefined ? 'button' : 'checkbox';
}

export function Row({
  trailing,
  isDisabled,
  onPress,
  onLongPress,
  accessibilityLabel,
  accessibilityActions,
  onAccessibilityAction,
  ...contentProps
}: RowProps) {
  const { colors } = useTheme();
  const accessibilityProps = { accessibilityLabel, accessibilityActions, onAccessibilityAction };
  const content = <RowContent {...contentProps} />;

  return (
    <View style={styles.row}>
      {onPress || onLongPress ? (
        <Pressable
          {...accessibilityProps}
          role={getRole(contentProps)}
          aria-checked={contentProps.isSelected ?? contentProps.isChecked}
          disabled={isDisabled}
          onPress={() => onPress?.()}
          onLongPress={onLongPress && (() => onLongPress())}
          style={({ pressed }) => [
            styles.content,
            pressed && { backgroundColor: colors.pressed },
            isDisabled && { opacity: DISABLED_OPACITY },
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View {...accessibilityProps} accessible style={styles.content}>
          {content}
        </View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '55%' },
  chevron: { marginHorizontal: -6 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
});
