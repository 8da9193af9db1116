import type { TripFuel } from '@domain/boats/fuelEfficiency';
import { useUnits } from '@/ui/hooks/useUnits';
import { StatCell, StatGrid } from '@/ui/StatCell';

export function TripFuelStats({ fuel }: { fuel: TripFuel | undefined }) {
  const { formatQuantityParts } = useUnits();
  return (
    <StatGrid>
      <StatCell label="Economy" {...formatQuantityParts('fuelEconomy', fuel?.fillUp.nmPerGal)} />
      <StatCell label="Burn rate" {...formatQuantityParts('fuelRate', fuel?.fillUp.galPerHour)} />
    </StatGrid>
  );
}
