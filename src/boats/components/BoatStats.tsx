import {
  calculateAverageEfficiency,
  calculateRangeNm,
  type FillUp,
} from '@domain/boats/fuelEfficiency';
import type { Boat } from '@domain/records/collections';
import { useUnits } from '@/ui/hooks/useUnits';
import { Section } from '@/ui/Section';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { useEngineHours } from '../hooks/useEngineHours';

function describeRange({ fuelCapacityGal }: Boat, fillUpCount: number): string {
  if (fillUpCount === 0) return 'Log a trip’s distance and fuel to see economy and range.';
  if (fuelCapacityGal === undefined) return 'Add the boat’s fuel capacity to see its range.';
  const fillUpsText = fillUpCount === 1 ? 'fill-up' : `${fillUpCount} fill-ups`;
  return `Range is the total distance on a full tank, keeping one-third in reserve, based on your last ${fillUpsText}. Seas and load can cut it.`;
}

export function BoatStats({ boat, fillUps }: { boat: Boat; fillUps: readonly FillUp[] }) {
  const { formatQuantityParts } = useUnits();
  const engineHours = useEngineHours(boat);
  const { nmPerGal, galPerHour, fillUpCount } = calculateAverageEfficiency(fillUps);
  const rangeNm = calculateRangeNm(boat.fuelCapacityGal, nmPerGal);

  return (
    <Section variant="plain" footer={describeRange(boat, fillUpCount)}>
      <StatGrid>
        <StatCell label="Engine hours" {...formatQuantityParts('engineHours', engineHours)} />
        <StatCell label="Estimated range" {...formatQuantityParts('range', rangeNm)} />
        <StatCell label="Average economy" {...formatQuantityParts('fuelEconomy', nmPerGal)} />
        <StatCell label="Average burn" {...formatQuantityParts('fuelRate', galPerHour)} />
      </StatGrid>
    </Section>
  );
}
