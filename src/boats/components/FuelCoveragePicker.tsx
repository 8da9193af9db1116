import { calculateFuelTotals, isTrip } from '@domain/boats/fuelEfficiency';
import { selectCoveredEntries, type LogEntry } from '@domain/boats/fuelLog';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { formatInstantDate } from '@domain/time/timeText';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { OptionPicker } from '@/ui/OptionPicker';
import type { Option } from '@/ui/options';

// No tank lasts for more trips.
const MAX_TRIP_COUNT = 50;

const TOP_OFF_OPTION = { value: 1, label: 'No trips', subtitle: 'It tops off the last fill-up' };
const UNKNOWN_OPTION = {
  value: 0,
  label: 'Not sure',
  subtitle: 'Leave this fuel out of economy and range',
};

type Props = {
  /** Everything since the previous full fill, ending with the fill in question. */
  entries: LogEntry[];
  tripCount?: number;
  onSelect(tripCount: number): void;
  onClose(): void;
};

/** Offers each trip since the previous fill-up as the first one that a fill covers. */
export function FuelCoveragePicker({ entries, tripCount, ...pickerProps }: Props) {
  const timeZone = usePhoneTimeZone();
  const { formatQuantity } = useUnits();
  const newestTrips = entries.filter(isTrip).slice(-MAX_TRIP_COUNT).reverse();

  const options = newestTrips.map(({ timeMs }, index): Option<number> => {
    const value = index + 1;
    const { distanceNm, nmPerGal } = calculateFuelTotals(selectCoveredEntries(entries, value));
    const dateText = formatInstantDate(timeMs, timeZone);
    return {
      value,
      label: `${formatCount(value, 'trip')} ${value === 1 ? 'on' : 'since'} ${dateText}`,
      subtitle: joinText([
        !!distanceNm && formatQuantity('distance', distanceNm),
        !!nmPerGal && formatQuantity('fuelEconomy', nmPerGal),
      ]),
    };
  });

  return (
    <OptionPicker
      {...pickerProps}
      title="This Fuel Covers"
      options={[...(options.length > 0 ? options : [TOP_OFF_OPTION]), UNKNOWN_OPTION]}
      value={tripCount}
    />
  );
}
