import { Pressable, StyleSheet, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import { Chip, Chips } from '@/ui/Chips';
import { useUnits } from '@/ui/hooks/useUnits';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { Text } from '@/ui/Text';
import { PRESSED_OPACITY, SCREEN_MARGIN } from '@/ui/theme/metrics';
import { formatCatchCount } from '../catchLog';
import { sortNewestFirst } from '../catchOrder';
import { openCatch } from '../catchRoutes';
import { formatCatchSize } from '../catchText';
import { getCatchDate } from '../catchTimes';
import { MEASUREMENTS, type Measurement, type SpeciesBests } from '../personalBests';

// The chips are not virtualized. The Catch Log's filter lists all trophies.
const MAX_TROPHY_COUNT = 20;

const MISSING_VALUE_HINTS = { weightLb: 'Add a weight', lengthIn: 'Add a length' };

/** A cell with no value opens the newest catch of the species, in which the user can add one. */
function BestCell({ measurement, bests }: { measurement: Measurement; bests: SpeciesBests }) {
  const { label, quantity, field } = measurement;
  const { formatQuantity, formatQuantityParts } = useUnits();
  const bestCatch = bests.bestCatches[field];
  const valueText = bestCatch && formatQuantity(quantity, bestCatch[field]);
  const detail = bestCatch ? formatDate(getCatchDate(bestCatch)) : MISSING_VALUE_HINTS[field];

  function openBestCatch() {
    const catchRecord = bestCatch ?? sortNewestFirst(bests.catches)[0];
    if (catchRecord) openCatch(catchRecord);
  }

  return (
    <Pressable
      role="button"
      aria-label={joinText([`${label} ${bests.name}`, valueText, detail], ', ')}
      onPress={openBestCatch}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View aria-hidden style={styles.cell}>
        <StatCell
          label={label}
          detail={detail}
          {...formatQuantityParts(quantity, bestCatch?.[field])}
        />
      </View>
    </Pressable>
  );
}

export function SpeciesBestsRow({ bests }: { bests: SpeciesBests }) {
  const { units } = useUnits();
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.name}>
          {bests.name}
        </Text>
        <Text variant="caption">{formatCatchCount(bests.catches.length)}</Text>
      </View>
      <StatGrid>
        {MEASUREMENTS.map((measurement) => (
          <BestCell key={measurement.field} measurement={measurement} bests={bests} />
        ))}
      </StatGrid>
      {bests.trophies.length > 0 && (
        <Chips key={bests.key}>
          {bests.trophies.slice(0, MAX_TROPHY_COUNT).map((trophy) => (
            <Chip
              key={trophy.id}
              icon="trophy"
              label={`Trophy · ${formatCatchSize(trophy, units) || formatDate(getCatchDate(trophy))}`}
              onPress={() => openCatch(trophy)}
            />
          ))}
        </Chips>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 12, paddingHorizontal: 4 },
  name: { flex: 1 },
  cell: { flexGrow: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
