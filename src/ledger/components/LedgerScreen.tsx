import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { groupItems } from '@domain/arrays';
import { formatHours } from '@domain/boats/engineHours';
import type { Boat } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { MONTH_NAMES } from '@domain/time/timeText';
import { useEngines } from '@/boats/boatRecords';
import { BoatSheet } from '@/boats/components/BoatSheet';
import { IconButton } from '@/ui/Button';
import { BarChart } from '@/ui/charts/BarChart';
import { Chip, Chips } from '@/ui/Chips';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { ListHeader, ListHeading, NoRecords, RecordList } from '@/ui/List';
import { OptionPicker } from '@/ui/OptionPicker';
import { Section } from '@/ui/Section';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { Text } from '@/ui/Text';
import {
  CATEGORIES,
  listNewEntryRoutes,
  useLedger,
  type LedgerCategory,
  type LedgerEntry,
} from '../ledgerEntries';
import { calculateLedgerTotals, filterByPeriod, getYear, isInCategory } from '../ledgerTotals';
import { LedgerRow } from './LedgerRow';

/** Puts a heading such as "Jan 2027" before the entries of each month. */
function insertMonthHeadings(entries: readonly LedgerEntry[]): (string | LedgerEntry)[] {
  return [...groupItems(entries, ({ date }) => date.slice(0, 7))].flatMap(
    ([month, monthEntries]) => [
      `${MONTH_NAMES[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`,
      ...monthEntries,
    ],
  );
}

type TotalsProps = { boat: Boat; entries: readonly LedgerEntry[]; year: number | undefined };

function LedgerTotals({ boat, entries, year }: TotalsProps) {
  const timeZone = usePhoneTimeZone();
  const { formatQuantity, formatQuantityParts } = useUnits();
  const engines = useEngines(boat);
  const totals = calculateLedgerTotals(entries, engines, year, timeZone);
  const costText = formatQuantity('money', totals.cost);
  const bars = totals.categories.map(({ category, cost }) => ({
    label: CATEGORIES[category].name,
    color: CATEGORIES[category].color,
    value: cost,
    valueText: formatQuantity('money', cost),
  }));

  if (bars.length === 0) {
    return <Text variant="caption">Totals appear once an entry has a cost.</Text>;
  }
  return (
    <Section variant="plain">
      <Section variant="padded">
        <Text variant="display" aria-label={`Total cost, ${costText}`}>
          {costText}
        </Text>
        <BarChart accessibilityLabel="Cost by category" bars={bars} />
      </Section>
      <StatGrid>
        <StatCell
          label="Per engine hour"
          {...formatQuantityParts('money', totals.costPerHour)}
          detail={formatHours(totals.hours)}
        />
        <StatCell
          label="Per trip"
          {...formatQuantityParts('money', totals.costPerTrip)}
          detail={formatCount(totals.tripCount, 'trip')}
        />
      </StatGrid>
    </Section>
  );
}

function Timeline({ boat }: { boat: Boat }) {
  const entries = useLedger(boat);
  const [selectedYear, setYear] = useState<number>();
  const [selectedCategory, setCategory] = useState<LedgerCategory>();

  // A selection lapses when its last entry is deleted or moved.
  const years = [...new Set(entries.map(getYear))];
  const year = years.find((other) => other === selectedYear);
  const periodEntries = filterByPeriod(entries, year);
  const categories = (Object.keys(CATEGORIES) as LedgerCategory[]).filter((other) =>
    periodEntries.some((entry) => isInCategory(entry, other)),
  );
  const category = categories.find((other) => other === selectedCategory);
  const rows = useMemo(
    () =>
      insertMonthHeadings(
        periodEntries.filter((entry) => !category || isInCategory(entry, category)),
      ),
    [periodEntries, category],
  );

  const header = (
    <ListHeader>
      <Chips>
        {[undefined, ...years].map((other) => (
          <Chip
            key={String(other)}
            label={String(other ?? 'All time')}
            isSelected={other === year}
            onPress={() => setYear(other)}
          />
        ))}
      </Chips>
      <LedgerTotals boat={boat} entries={entries} year={year} />
      <Chips>
        {[undefined, ...categories].map((other) => (
          <Chip
            key={String(other)}
            label={other ? CATEGORIES[other].name : 'Everything'}
            isSelected={other === category}
            onPress={() => setCategory(other)}
          />
        ))}
      </Chips>
    </ListHeader>
  );

  return (
    <RecordList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? <ListHeading title={row} /> : <LedgerRow entry={row} />
      }
      ListHeaderComponent={entries.length > 0 ? header : null}
      ListEmptyComponent={
        <NoRecords
          collection="expenses"
          icon="receipt-text"
          color="success"
          title="Nothing logged yet"
          message="Tap + to add fuel, a repair or any other expense. Trips and service appear here too."
        />
      }
    />
  );
}

function AddEntryButton({ boat }: { boat: Boat }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <IconButton icon="plus" label="Add entry" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <OptionPicker
          title="Add"
          options={listNewEntryRoutes(boat.id)}
          onSelect={(href) => router.navigate(href)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function LedgerScreen({ boatId }: { boatId?: string }) {
  return (
    <BoatSheet title="Ledger" boatId={boatId} renderLeft={(boat) => <AddEntryButton boat={boat} />}>
      {(boat) => <Timeline boat={boat} />}
    </BoatSheet>
  );
}
