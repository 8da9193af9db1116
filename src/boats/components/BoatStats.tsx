import { formatHours } from '@domain/boats/engineHours';
import type { EngineLog } from '@domain/boats/engineLog';
import {
  calculateAverageEfficiency,
  calculateRangeNm,
  type FuelTotals,
} from '@domain/boats/fuelEfficiency';
import type { FillUp } from '@domain/boats/fuelLog';
import type { Boat } from '@domain/records/collections';
import { useUnits } from '@/ui/hooks/useUnits';
import { Section } from '@/ui/Section';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { useEngines } from '../boatRecords';
import { formatHoursLabel } from '../boatText';

function formatRangeNote({ fuelCapacityGal }: Boat, fillUpCount: number): string {
  if (fillUpCount === 0) return 'Log a trip’s distance and fuel to see economy and range.';
  if (fuelCapacityGal === undefined) return 'Add the boat’s fuel capacity to see its range.';
  const fillUpsText = fillUpCount === 1 ? 'fill-up' : `${fillUpCount} fill-ups`;
  return `Range is the total distance on a full tank, keeping one-third in reserve, based on your last ${fillUpsText}. Seas and load can cut it.`;
}

export function EngineHoursCell({ engine }: { engine: EngineLog }) {
  const { formatQuantityParts } = useUnits();
  const { meterHours, totalHours } = engine;
  return (
    <StatCell
      label={formatHoursLabel(engine)}
      {...formatQuantityParts('engineHours', meterHours)}
      detail={totalHours === meterHours ? undefined : `${formatHours(totalHours)} lifetime`}
    />
  );
}

export function BoatStats({ boat, fillUps }: { boat: Boat; fillUps: readonly FillUp[] }) {
  const { formatQuantityParts } = useUnits();
  const engines = useEngines(boat);
  const { nmPerGal, galPerHour, fillUpCount } = calculateAverageEfficiency(fillUps);
  const rangeNm = calculateRangeNm(boat.fuelCapacityGal, nmPerGal);

  return (
    <Section variant="plain" footer={formatRangeNote(boat, fillUpCount)}>
      <StatGrid>
        {engines.map((engine) => (
          <EngineHoursCell key={engine.number} engine={engine} />
        ))}
        <StatCell label="Estimated range" {...formatQuantityParts('range', rangeNm)} />
        <StatCell label="Average economy" {...formatQuantityParts('fuelEconomy', nmPerGal)} />
        <StatCell label="Average burn" {...formatQuantityParts('fuelRate', galPerHour)} />
      </StatGrid>
    </Section>
  );
}

export function FuelStats({ totals }: { totals: FuelTotals | undefined }) {
  const { formatQuantityParts } = useUnits();
  return (
    <StatGrid>
      <StatCell label="Economy" {...formatQuantityParts('fuelEconomy', totals?.nmPerGal)} />
      <StatCell label="Burn rate" {...formatQuantityParts('fuelRate', totals?.galPerHour)} />
    </StatGrid>
  );
}
