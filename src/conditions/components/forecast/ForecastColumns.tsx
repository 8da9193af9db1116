import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE, SCREEN_MARGIN } from '@/ui/theme/metrics';
import type { ThemeColor } from '@/ui/theme/themes';
import { DirectionArrow } from '../DirectionArrow';

type ColumnsProps = Partial<Record<'time' | 'trend' | 'wind' | 'waves' | 'air', ReactNode>>;

/** The column widths that the forecast's header, days and steps share. */
export function ForecastColumns({ time, trend, wind, waves, air }: ColumnsProps) {
  return (
    <View style={styles.row}>
      <View style={styles.time}>{time}</View>
      <View style={styles.trend}>{trend}</View>
      <View style={styles.measurement}>{wind}</View>
      <View style={styles.measurement}>{waves}</View>
      <View style={styles.air}>{air}</View>
    </View>
  );
}

type TextProps = { variant?: 'rowTitle' | 'caption'; color?: ThemeColor; children: string };

/** Shrinks to its column, so that the table stays aligned on a narrow phone. */
export function ColumnText({ variant = 'caption', ...textProps }: TextProps) {
  return (
    <Text
      {...textProps}
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      style={styles.text}
    />
  );
}

type CellProps = { value: string; detail?: string; fromDeg?: number; color?: ThemeColor };

export function ForecastCell({ value, detail, fromDeg, color }: CellProps) {
  return (
    <>
      <View style={styles.valueRow}>
        <ColumnText variant="rowTitle" color={color}>
          {value}
        </ColumnText>
        {fromDeg !== undefined && (
          <DirectionArrow towardDeg={fromDeg + 180} size={15} color={color} />
        )}
      </View>
      {!!detail && <ColumnText>{detail}</ColumnText>}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 12,
    paddingVertical: 8,
    gap: 8,
  },
  time: { flex: 54 },
  trend: { flex: 53 },
  measurement: { flex: 78 },
  air: { flex: 34, alignItems: 'flex-end' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
