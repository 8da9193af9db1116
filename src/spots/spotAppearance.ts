import type { Spot } from '@domain/records/collections';
import type { SpotColor, SpotSymbol } from '@domain/records/spots';
import { capitalizeText } from '@domain/text/capitalizeText';
import { joinText } from '@domain/text/joinText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import type { MarkerGlyph } from '@/map/markerGroups';
import type { IconName } from '@/ui/Icon';

const SYMBOL_ICONS: Record<SpotSymbol, IconName> = {
  fish: 'hook',
  wreck: 'sail-boat-sink',
  reef: 'dots-hexagon',
  rock: 'hexagon-multiple',
  hump: 'terrain',
  hole: 'circle-double',
  grass: 'grass',
  bridge: 'bridge',
  pier: 'pier',
  ramp: 'slope-downhill',
  buoy: 'lighthouse',
  anchor: 'anchor',
  dive: 'diving-scuba-flag',
  danger: 'alert',
};

export function getSpotGlyph({ symbol, color }: Pick<Spot, 'symbol' | 'color'>): MarkerGlyph {
  return { icon: symbol ? SYMBOL_ICONS[symbol] : 'map-marker', color: color ?? 'spots' };
}

export function formatSpotSymbol(symbol: SpotSymbol | null | undefined): string {
  return capitalizeText(symbol ?? 'mark');
}

export function formatSpotColor(color: SpotColor | null | undefined): string {
  return capitalizeText(color ?? 'standard');
}

/** Returns text such as "62 ft deep · Offshore", which is empty with no depth or group. */
export function formatSpotAttributes(
  { depthFt, group }: Pick<Spot, 'depthFt' | 'group'>,
  units: UnitSystem,
): string {
  return joinText([
    depthFt !== undefined && `${formatQuantity('depth', depthFt, units)} deep`,
    group,
  ]);
}
