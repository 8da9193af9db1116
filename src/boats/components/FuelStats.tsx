import type { FuelTotals } from '@domain/boats/fuelEfficiency';
import { useUnits } from '@/ui/hooks/useUnits';
import { StatCell, StatGrid } from '@/ui/StatCell';

export function FuelStats({ totals }: { totals: FuelTotals | undefined }) {
  const { formatQuantityParts } = useUnits();
  return (
    <StatGrid>
      <StatCell label="Economy" {...formatQuantityParts('fuelEconomy', totals?.nmPerGal)} />
      <StatCell label="Burn rate" {...formatQuantityParts('fuelRate', totals?.galPerHour)} />
    </StatGrid>
  );
}
