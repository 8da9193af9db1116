import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE } from '@domain/text/numberText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CARD_RADIUS, useIsLargeText, useTheme } from './theme';

type Props = {
  label: string;
  value: string;
  unit?: string;
  /** A line under the value, such as a direction or an age. */
  detail?: string;
  icon?: IconName;
};

export function StatCell({ label, value, unit, detail, icon }: Props) {
  const { colors } = useTheme();
  const reading =
    value === MISSING_VALUE ? 'not available' : [value, unit].filter(Boolean).join(' ');
  return (
    <View
      accessible
      aria-label={[label, reading, detail].filter(Boolean).join(', ')}
      style={[styles.cell, { backgroundColor: colors.grouped }]}
    >
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={16} color="secondaryText" />}
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="value">
        {value}
        {!!unit && <Text variant="unit" style={styles.unit}>{` ${unit}`}</Text>}
      </Text>
      {!!detail && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

/** Lays cells out two per row, or one per row when the user's text size is large. */
export function StatGrid({ children }: { children: ReactNode }) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexBasis }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, padding: 12, borderRadius: CARD_RADIUS, gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  unit: { fontWeight: '400' },
});
