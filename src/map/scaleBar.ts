import { METERS_PER_NM, NM_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from '@domain/geo';
import { formatNumber } from '@domain/text/numberText';
import { METERS_PER_FOOT, type UnitSystem } from '@domain/units';
import type { MapRegion } from '@/services/mapView';
import { getViewCenter } from './regions';

const SCALE_UNITS = {
  imperial: {
    long: { symbol: 'nm', lengthM: METERS_PER_NM },
    short: { symbol: 'ft', lengthM: METERS_PER_FOOT },
  },
  metric: { long: { symbol: 'km', lengthM: 1000 }, short: { symbol: 'm', lengthM: 1 } },
};

const MAX_BAR_WIDTH = 110;

/** Returns the longest round distance that fits, and its width at the center. Widths are in points. */
export function calculateScaleBar(region: MapRegion, mapWidth: number, units: UnitSystem) {
  const lonScale = Math.cos(getViewCenter(region).lat * RADIANS_PER_DEGREE);
  const viewWidthM = region.lonSpan * lonScale * NM_PER_DEGREE_LAT * METERS_PER_NM;
  const maxLengthM = (viewWidthM * MAX_BAR_WIDTH) / mapWidth;
  const { long, short } = SCALE_UNITS[units];
  const unit = maxLengthM >= long.lengthM ? long : short;

  const maxLength = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return {
    label: `${formatNumber(length)} ${unit.symbol}`,
    width: (mapWidth * length * unit.lengthM) / viewWidthM,
  };
}
