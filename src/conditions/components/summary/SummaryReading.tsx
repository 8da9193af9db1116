import { StyleSheet, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { MISSING_VALUE } from '@domain/text/numberText';
import { Text } from '@/ui/Text';
import type { ThemeColor } from '@/ui/theme/themes';
import { DirectionArrow } from '../DirectionArrow';

type Props = {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  fromDeg?: number;
  color?: ThemeColor;
};

/** A reading in two lines, so that four fit in the sheet's lowest position. `StatCell` has three. */
export function SummaryReading({ label, value, unit, detail, fromDeg, color }: Props) {
  const spokenValue = value === MISSING_VALUE ? 'not available' : joinText([value, unit], ' ');
  return (
    <View accessible aria-label={joinText([label, spokenValue, detail], ', ')} style={styles.cell}>
      <Text variant="caption">
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
        {!!detail && ` ${detail}`}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="value" color={color}>
          {value}
        </Text>
        {!!unit && <Text variant="unit">{unit}</Text>}
        {fromDeg !== undefined && (
          <View style={styles.arrow}>
            <DirectionArrow towardDeg={fromDeg + 180} size={20} color={color} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  arrow: { alignSelf: 'center', marginLeft: 2 },
});
