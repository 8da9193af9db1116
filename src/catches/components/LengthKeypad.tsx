import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { floorToMultiple, roundToDigits } from '@domain/numbers';
import { catchFields } from '@domain/records/catches';
import type { Catch } from '@domain/records/collections';
import { convertToDisplay, convertToStored, getUnitSymbol, type UnitSystem } from '@domain/units';
import { useRecords } from '@/store/useRecords';
import { IconButton } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { KeypadKey } from '@/ui/KeypadKey';
import { HeaderButton } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { filterCatches } from '../catchLog';
import { sortNewestFirst } from '../catchTimes';

const PAGE_SIZE = 30;
/** Puts most inshore fish, 10 to 39 in, on one page. */
const PAGE_OFFSET = 10;
const TYPICAL_LENGTH_IN = 20;

const HALF = { fraction: 0.5, glyph: '½' };
const FRACTIONS = {
  imperial: [{ fraction: 0.25, glyph: '¼' }, HALF, { fraction: 0.75, glyph: '¾' }],
  metric: [HALF],
};

/** Rounding removes the error of a conversion, which would turn 70 cm into 69.999. */
function getDisplayLength(lengthIn: number, units: UnitSystem): number {
  return roundToDigits(convertToDisplay('fishLength', lengthIn, units), 3);
}

function listPageLengths(firstLength: number, units: UnitSystem): number[] {
  return Array.from({ length: PAGE_SIZE }, (_, index) => firstLength + index).filter(
    (length) =>
      catchFields.shape.lengthIn.safeParse(convertToStored('fishLength', length, units)).success,
  );
}

type KeypadProps = { catchRecord: Catch; onSelect(lengthIn: number): void; onClose(): void };

/** Has one key for each whole length. It opens at the latest length of the species. */
export function LengthKeypad({ catchRecord, onSelect, onClose }: KeypadProps) {
  const { units } = useUnits();
  const catches = useRecords('catches');
  const unitSymbol = getUnitSymbol('fishLength', units);
  const [firstLength, setFirstLength] = useState(() => {
    const speciesCatches = filterCatches(catches, { species: catchRecord.species }, []);
    const [latestCatch] = sortNewestFirst(speciesCatches.filter(({ lengthIn }) => lengthIn));
    const length = getDisplayLength(latestCatch?.lengthIn ?? TYPICAL_LENGTH_IN, units);
    return floorToMultiple(length - PAGE_OFFSET, PAGE_SIZE) + PAGE_OFFSET;
  });

  function renderPageButton(label: string, offset: number) {
    return (
      <HeaderButton
        label={label}
        isDisabled={listPageLengths(firstLength + offset, units).length === 0}
        onPress={() => setFirstLength(firstLength + offset)}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <Text
          variant="label"
          numberOfLines={1}
          style={styles.title}
        >{`Length, ${unitSymbol}`}</Text>
        {renderPageButton('Shorter', -PAGE_SIZE)}
        {renderPageButton('Longer', PAGE_SIZE)}
        <IconButton icon="close" label="Close lengths" color="secondaryText" onPress={onClose} />
      </View>
      <View style={styles.grid}>
        {listPageLengths(firstLength, units).map((length) => (
          <KeypadKey
            key={length}
            label={String(length)}
            accessibilityLabel={`${length} ${unitSymbol}`}
            style={styles.lengthKey}
            onPress={() => onSelect(convertToStored('fishLength', length, units))}
          />
        ))}
      </View>
    </>
  );
}

type FractionProps = { lengthIn: number; onSelect(lengthIn: number): void };

/** Refines a whole length. Pressing the selected fraction removes it. */
export function FractionKeys({ lengthIn, onSelect }: FractionProps) {
  const { units } = useUnits();
  const length = getDisplayLength(lengthIn, units);
  const wholeLength = Math.floor(length);
  return FRACTIONS[units].map(({ fraction, glyph }) => {
    const isSelected = length === wholeLength + fraction;
    const nextLength = isSelected ? wholeLength : wholeLength + fraction;
    return (
      <KeypadKey
        key={glyph}
        label={wholeLength + glyph}
        isSelected={isSelected}
        style={styles.fractionKey}
        onPress={() => onSelect(convertToStored('fishLength', nextLength, units))}
      />
    );
  });
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: 8 },
  // The height of a full page, so that the header does not move on a partial one.
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', minHeight: 250 },
  lengthKey: { width: '16.66%' },
  fractionKey: { minWidth: 60 },
});
