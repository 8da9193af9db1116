import { useDeferredValue, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Catch } from '@domain/records/collections';
import { formatNumber } from '@domain/text/numberText';
import { addDays, type LocalDate } from '@domain/time/localDates';
import { useRecord, useRecords } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { DatePicker } from '@/ui/DatePicker';
import { useToday } from '@/ui/hooks/useNow';
import { NoRecords } from '@/ui/List';
import { OptionPicker } from '@/ui/OptionPicker';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import {
  filterCatches,
  formatCatchCount,
  getSeasonYear,
  listSeasons,
  listSpeciesFilterOptions,
  listSpotFilterOptions,
  type CatchFilter,
  type DateRange,
} from '../catchLog';
import { openNewCatch } from '../catchRoutes';

const INITIAL_RANGE_DAY_COUNT = 30;
const CUSTOM_RANGE_LABEL = 'Custom dates';

export function useFilteredCatches(
  createInitialFilter?: (catches: readonly Catch[]) => CatchFilter,
) {
  const catches = useRecords('catches');
  const spots = useRecords('spots');
  const [filter, setFilter] = useState(() => createInitialFilter?.(catches) ?? {});
  // Typed text appears before a long log is searched for it.
  const appliedFilter = useDeferredValue(filter);
  const matches = filterCatches(catches, appliedFilter, spots);
  const totalText = formatCatchCount(catches.length);
  const countText =
    matches.length < catches.length ? `${formatNumber(matches.length)} of ${totalText}` : totalText;
  return { matches, filter, appliedFilter, setFilter, countText, hasCatches: catches.length > 0 };
}

function formatDateRange(dates: DateRange): string {
  return getSeasonYear(dates) ?? CUSTOM_RANGE_LABEL;
}

type SeasonPickerProps = { dates?: DateRange; onSelect(dates?: DateRange): void; onClose(): void };

function SeasonPicker({ dates, ...pickerProps }: SeasonPickerProps) {
  const today = useToday();
  const seasons = listSeasons(useRecords('catches'));
  const recentDates = { startDate: addDays(today, -INITIAL_RANGE_DAY_COUNT), endDate: today };
  const options = [
    { value: undefined, label: 'All dates' },
    { value: dates && !getSeasonYear(dates) ? dates : recentDates, label: CUSTOM_RANGE_LABEL },
    ...seasons.map((season) => ({
      value: season.dates,
      label: season.year,
      subtitle: formatCatchCount(season.catchCount),
    })),
  ];
  const selectedOption = dates && options.find(({ label }) => label === formatDateRange(dates));
  return (
    <OptionPicker {...pickerProps} title="Dates" options={options} value={selectedOption?.value} />
  );
}

/** Moving one end past the other moves both. */
function DateRangePickers({
  dates,
  onChange,
}: {
  dates: DateRange;
  onChange(dates: DateRange): void;
}) {
  const { startDate, endDate } = dates;
  const setStartDate = (date: LocalDate) =>
    onChange({ startDate: date, endDate: date > endDate ? date : endDate });
  const setEndDate = (date: LocalDate) =>
    onChange({ startDate: date < startDate ? date : startDate, endDate: date });
  return (
    <View style={styles.dateRange}>
      <DatePicker label="First date" date={startDate} onChange={setStartDate} />
      <Text variant="caption">to</Text>
      <DatePicker label="Last date" date={endDate} onChange={setEndDate} />
    </View>
  );
}

type BarProps = { filter: CatchFilter; onChange(filter: CatchFilter): void };

export function CatchFilterBar({ filter, onChange }: BarProps) {
  const { dates, species, spotId, isPersonalBest = false } = filter;
  const catches = useRecords('catches');
  const spots = useRecords('spots');
  const spotName = useRecord('spots', spotId)?.name;
  const [openPicker, setOpenPicker] = useState<'dates' | 'species' | 'spot'>();
  const closePicker = () => setOpenPicker(undefined);

  return (
    <>
      <Chips>
        <Chip
          label={dates ? formatDateRange(dates) : 'Dates'}
          hasMenu
          isSelected={dates !== undefined}
          onPress={() => setOpenPicker('dates')}
        />
        <Chip
          label={species ?? 'Species'}
          hasMenu
          isSelected={species !== undefined}
          onPress={() => setOpenPicker('species')}
        />
        <Chip
          label={spotName ?? 'Spot'}
          hasMenu
          isSelected={spotId !== undefined}
          onPress={() => setOpenPicker('spot')}
        />
        <Chip
          label="Best"
          accessibilityLabel="Personal best"
          icon="trophy"
          isSelected={isPersonalBest}
          onPress={() => onChange({ ...filter, isPersonalBest: !isPersonalBest })}
        />
      </Chips>
      {dates && !getSeasonYear(dates) && (
        <DateRangePickers
          dates={dates}
          onChange={(value) => onChange({ ...filter, dates: value })}
        />
      )}
      {openPicker === 'dates' && (
        <SeasonPicker
          dates={dates}
          onSelect={(value) => onChange({ ...filter, dates: value })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'species' && (
        <OptionPicker
          title="Species"
          options={[
            { value: undefined, label: 'All species' },
            ...listSpeciesFilterOptions(catches),
          ]}
          value={species}
          onSelect={(value) => onChange({ ...filter, species: value })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'spot' && (
        <OptionPicker
          title="Spot"
          options={[
            { value: undefined, label: 'All spots' },
            ...listSpotFilterOptions(catches, spots),
          ]}
          value={spotId}
          onSelect={(value) => onChange({ ...filter, spotId: value })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

/** The empty state of a filtered list. `hasCatches` is true if the filter hides them all. */
export function NoCatches({ hasCatches, onClear }: { hasCatches: boolean; onClear(): void }) {
  return hasCatches ? (
    <EmptyState
      icon="filter-variant"
      title="No matching catches"
      message="No catch fits this search and these filters."
      action={{ label: 'Clear Filters', onPress: onClear }}
    />
  ) : (
    <NoRecords
      collection="catches"
      icon="fish"
      color="catches"
      title="No catches yet"
      message="Add one here, or tap the fish on the map when you land one. Both work offline."
      action={{ label: 'Add Catch', onPress: openNewCatch }}
    />
  );
}

/** `catches` are those that match `filter`. There is at least one. */
export type FilteredCatches = { catches: readonly Catch[]; filter: CatchFilter };

type SheetProps = {
  title: string;
  Body: ComponentType<FilteredCatches>;
  createInitialFilter?(catches: readonly Catch[]): CatchFilter;
};

/** A screen that shows the catches that match its filters. */
export function FilteredCatchSheet({ title, Body, createInitialFilter }: SheetProps) {
  const { matches, filter, appliedFilter, setFilter, countText, hasCatches } =
    useFilteredCatches(createInitialFilter);
  return (
    <Sheet
      title={title}
      subtitle={hasCatches ? countText : undefined}
      toolbar={hasCatches && <CatchFilterBar filter={filter} onChange={setFilter} />}
    >
      {matches.length > 0 ? (
        <Body catches={matches} filter={appliedFilter} />
      ) : (
        <ScrollBody>
          <NoCatches hasCatches={hasCatches} onClear={() => setFilter({})} />
        </ScrollBody>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dateRange: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
