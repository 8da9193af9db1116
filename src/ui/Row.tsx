import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View, type AccessibilityProps } from 'react-native';
import { Icon, IconDisc, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import {
  DISABLED_OPACITY,
  getStrongTint,
  SCREEN_MARGIN,
  useIsLargeText,
  useTheme,
  type DiscColor,
  type ThemeColor,
} from './theme';

export type RowProps = Pick<
  AccessibilityProps,
  'role' | 'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
> & {
  title: string;
  titleColor?: ThemeColor;
  subtitle?: string;
  subtitleColor?: ThemeColor;
  value?: string;
  icon?: IconName;
  iconColor?: DiscColor;
  /** Replaces the icon disc, for example with a thumbnail. */
  leading?: ReactNode;
  /** A control beside the row. It is outside the pressable area, so screen readers reach it. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row one choice of several, with a checkmark when true. */
  isSelected?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  onLongPress?(): void;
  /** Content under the subtitle, such as badges. */
  children?: ReactNode;
};

/** Inserts no-break spaces, so that a line does not end inside "0.3 m" or "9:40 am". */
function bindUnitsToNumbers(text: string): string {
  return text.replace(/(\d) (?=[a-z°])/gi, '$1\u00a0');
}

/** With `isLargeText`, no text is truncated and the value moves under the title. */
function renderContent(props: RowProps, isLargeText: boolean) {
  const { title, titleColor, subtitle, subtitleColor, value, icon, iconColor } = props;
  const valueText = !!value && (
    <Text
      variant="unit"
      // Beside a chevron the value only previews another screen. Otherwise it is the reading itself.
      color={props.hasChevron ? 'secondaryText' : 'text'}
      style={!isLargeText && styles.inlineValue}
    >
      {value}
    </Text>
  );
  return (
    <>
      {props.leading || (icon && <IconDisc name={icon} color={iconColor} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={isLargeText ? undefined : 3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={subtitleColor} numberOfLines={isLargeText ? undefined : 4}>
            {bindUnitsToNumbers(subtitle)}
          </Text>
        )}
        {props.children}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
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

function getDefaultRole({ isSelected, isChecked }: RowProps) {
  if (isSelected !== undefined) return 'radio';
  return isChecked === undefined ? 'button' : 'checkbox';
}

export function Row(props: RowProps) {
  const { trailing, isDisabled, onPress, onLongPress } = props;
  const { accessibilityLabel, accessibilityActions, onAccessibilityAction } = props;
  const { colors } = useTheme();
  const content = renderContent(props, useIsLargeText());
  const contentStyle = [styles.content, !!trailing && styles.besideTrailing];
  const accessibilityProps = { accessibilityLabel, accessibilityActions, onAccessibilityAction };

  const body =
    onPress || onLongPress ? (
      <Pressable
        {...accessibilityProps}
        role={props.role ?? getDefaultRole(props)}
        aria-checked={props.isSelected ?? props.isChecked}
        disabled={isDisabled}
        onPress={() => onPress?.()}
        onLongPress={onLongPress && (() => onLongPress())}
        style={({ pressed }) => [
          contentStyle,
          pressed && { backgroundColor: colors.pressed },
          isDisabled && { opacity: DISABLED_OPACITY },
        ]}
      >
        {content}
      </Pressable>
    ) : (
      <View {...accessibilityProps} accessible style={contentStyle}>
        {content}
      </View>
    );

  if (!trailing) return body;
  return (
    <View style={styles.row}>
      {body}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** A press on the text also toggles the switch, which is smaller than `MIN_TARGET_SIZE`. */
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
      role="none"
      onPress={() => onChange(!isOn)}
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
    minHeight: 52,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  besideTrailing: { flex: 1 },
  texts: { flex: 1, gap: 2 },
  inlineValue: { maxWidth: '55%', textAlign: 'right' },
  chevron: { marginHorizontal: -6 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
});
