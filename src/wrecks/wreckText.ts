import { joinText } from '@domain/text/joinText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import type { Wreck } from '@domain/wrecks';

/** Returns the known attributes, such as "Tugboat · Sunk 1987", then each depth on its own line. */
export function formatWreckAttributes(wreck: Wreck, units: UnitSystem): string {
  const { type, yearSunk, leastDepthFt, seabedDepthFt } = wreck;
  const lines = [
    joinText([type, !!yearSunk && `Sunk ${yearSunk}`]),
    !!leastDepthFt && `${formatQuantity('depth', leastDepthFt, units)} over wreck`,
    !!seabedDepthFt && `${formatQuantity('depth', seabedDepthFt, units)} to seabed`,
  ];
  return joinText(lines, '\n');
}
