import { useState } from 'react';
import type { FillUp } from '@domain/boats/fuelLog';
import { getLocalDate } from '@domain/time/localDates';
import { formatMonthDay } from '@domain/time/timeText';
import { convertToDisplay, getUnitSymbol } from '@domain/units';
import { LineChart } from '@/ui/charts/LineChart';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

const MAX_POINT_COUNT = 24;
const MAX_TICK_COUNT = 4;
const QUANTITIES = ['fuelEconomy', 'fuelRate'] as const;

export function EfficiencyChart({ fillUps }: { fillUps: readonly FillUp[] }) {
  const timeZone = usePhoneTimeZone();
  const { units, formatQuantity } = useUnits();
  const [quantity, setQuantity] = useState<(typeof QUANTITIES)[number]>('fuelEconomy');

  const points = fillUps
    .flatMap(({ fill: { timeMs }, nmPerGal, galPerHour, isConfirmed }) => {
      const value = quantity === 'fuelEconomy' ? nmPerGal : galPerHour;
      return value === undefined || !isConfirmed ? [] : { timeMs, value };
    })
    .slice(-MAX_POINT_COUNT)
    .map(({ timeMs, value }, index) => ({
      x: index,
      y: convertToDisplay(quantity, value, units),
      label: formatMonthDay(getLocalDate(timeMs, timeZone)),
      valueText: formatQuantity(quantity, value),
    }));
  const readouts = points.map(({ label, valueText }) => `${label} · ${valueText}`);
  const tickStep = Math.ceil(points.length / MAX_TICK_COUNT);

  return (
    <Section title="Efficiency by fill-up" variant="padded">
      <SegmentedControl
        label="Efficiency measure"
        options={QUANTITIES.map((value) => ({ value, label: getUnitSymbol(value, units) }))}
        value={quantity}
        onChange={setQuantity}
      />
      {points.length < 2 ? (
        <Text variant="caption" align="center">
          The chart appears after two fill-ups with{' '}
          {quantity === 'fuelEconomy' ? 'distances' : 'engine hours'}.
        </Text>
      ) : (
        <LineChart
          accessibilityLabel={`Efficiency chart. ${readouts.join(', ')}`}
          series={[{ points, color: 'trips', isFilled: true, hasDots: true }]}
          xTicks={points.filter(({ x }) => (points.length - 1 - x) % tickStep === 0)}
          includesZero
          formatPoint={(_point, index) => readouts[index] ?? ''}
          height={160}
        />
      )}
    </Section>
  );
}
