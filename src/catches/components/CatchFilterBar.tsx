import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, type LocalDate } from '@domain/time/localDates';
import { useRecord, useRecords } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { DatePicker } from '@/ui/DatePicker';
import { useToday } from '@/ui/hooks/useNow';
import { OptionPicker } from '@/ui/OptionPicker';
import { Text } from '@/ui/Text';
import {
  formatCatchCount,
  getSeasonYear,
  listSeasons,
  listSpeciesFilterOptions,
  listSpotFilterOptions,
  type CatchFilter,
  type DateRange,
} from '../catchLog';

const INITIAL_RANGE_DAY_COUNT = 30;
const CUSTOM_RANGE_LABEL = 'Custom dates';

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

type Props = { filter: CatchFilter; onChange(filter: CatchFilter): void };

export function CatchFilterBar({ filter, onChange }: Props) {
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
          label="Personal best"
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

const styles = StyleSheet.create({
  dateRange: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
