import { formatQuantity, type UnitSystem } from '@domain/units';
import type { Wreck } from '@domain/wrecks';

/** Returns the known facts in one line: "Tugboat · Sunk 1987 · 80 ft to seabed". */
export function summarizeWreck(wreck: Wreck, units: UnitSystem): string {
  const { type, yearSunk, leastDepthFt, seabedDepthFt } = wreck;
  const facts = [
    type,
    yearSunk && `Sunk ${yearSunk}`,
    leastDepthFt && `${formatQuantity('depth', leastDepthFt, units)} over wreck`,
    seabedDepthFt && `${formatQuantity('depth', seabedDepthFt, units)} to seabed`,
  ];
  return facts.filter(Boolean).join(' · ');
}
