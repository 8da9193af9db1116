import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE } from '@domain/text/numberText';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { formatReading, type ReadingParts } from '../readings';

// The numbers are already large, and the panel must leave the map visible.
const MAX_TEXT_SCALE = 1.15;

/** One line that shrinks to fit. */
export function InstrumentText(props: ComponentProps<typeof Text>) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
    />
  );
}

type ReadingProps = ReadingParts & {
  label: string;
  variant: 'instrument' | 'value';
  isStale?: boolean;
};

export function Reading({ label, value, unit, variant, isStale = false }: ReadingProps) {
  const spokenValue = value === MISSING_VALUE ? 'not available' : formatReading({ value, unit });
  return (
    <View accessible aria-label={`${label}, ${spokenValue}`} style={styles.reading}>
      <InstrumentText variant="instrumentLabel" color="secondaryText">
        {label}
      </InstrumentText>
      <View style={styles.valueRow}>
        <InstrumentText
          variant={variant}
          color={isStale ? 'tertiaryText' : 'text'}
          style={styles.value}
        >
          {value}
        </InstrumentText>
        {!!unit && <InstrumentText variant="unit">{unit}</InstrumentText>}
      </View>
    </View>
  );
}

/** A filled band across the panel. */
export function WarningBand({ icon, message }: { icon: IconName; message: string }) {
  const { colors } = useTheme();
  return (
    <View accessible role="alert" style={[styles.band, { backgroundColor: colors.warning }]}>
      <Icon name={icon} size={16} color="onAccent" />
      <InstrumentText variant="label" color="onAccent" style={styles.value}>
        {message}
      </InstrumentText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Equal widths keep a column still when its neighbor's digits change.
  reading: { flex: 1 },
  // The font's own leading would separate the number from its label.
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3, marginTop: -2 },
  value: { flexShrink: 1, includeFontPadding: false },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 2,
  },
});
