import type { TileLayer } from '@domain/conditions/keys';
import type { TileVariable } from '@domain/conditions/payloads';
import type { Quantity } from '@domain/units';
import type { ColorScale } from './colorScale';

export const OCEAN_LAYER_IDS = [
  'sst',
  'waves',
  'wind',
  'currents',
  'chlorophyll',
  'clarity',
] as const;

export type OceanLayerId = (typeof OCEAN_LAYER_IDS)[number];

export type OceanLayer = {
  id: OceanLayerId;
  name: string;
  description: string;
  /** Precedes the source in the legend, where the name alone could be misread. */
  sourceLabel?: string;
  tileLayer: TileLayer;
  /** The colored value: one variable, or the speed of a velocity. */
  field: { variable: TileVariable } | { velocity: 'wind' | 'current' };
  /** A quantity follows the user's units. */
  unit: { quantity: Quantity } | { symbol: string };
  /** In stored units. SST uses it only until a range is fitted. */
  scale: ColorScale;
  isForecast: boolean;
};

export const OCEAN_LAYERS: Record<OceanLayerId, OceanLayer> = {
  sst: {
    id: 'sst',
    name: 'SST',
    description: 'Sea surface temperature by satellite. Tap the legend to narrow its range.',
    tileLayer: 'sst',
    field: { variable: 'sstF' },
    unit: { quantity: 'temperature' },
    scale: { min: 50, max: 86 },
    isForecast: false,
  },
  waves: {
    id: 'waves',
    name: 'Waves',
    description:
      'Forecast height of open-water seas; bays show the nearest open water. Arrows point the way the waves travel.',
    tileLayer: 'waves',
    field: { variable: 'waveHeightFt' },
    unit: { quantity: 'height' },
    scale: { min: 0, max: 12 },
    isForecast: true,
  },
  wind: {
    id: 'wind',
    name: 'Wind',
    description: 'Forecast sustained wind. Arrows point the way it blows.',
    tileLayer: 'weather',
    field: { velocity: 'wind' },
    unit: { quantity: 'windSpeed' },
    scale: { min: 0, max: 30 },
    isForecast: true,
  },
  currents: {
    id: 'currents',
    name: 'Currents',
    description:
      'Colors and arrows are surface currents by satellite, without the tide. Labels are tidal currents predicted at NOAA stations.',
    sourceLabel: 'Observed',
    tileLayer: 'currents',
    field: { velocity: 'current' },
    unit: { quantity: 'speed' },
    scale: { min: 0, max: 3 },
    isForecast: false,
  },
  chlorophyll: {
    id: 'chlorophyll',
    name: 'Chlorophyll',
    description: 'Water color by satellite, from clean blue to rich green. Gaps are clouds.',
    tileLayer: 'chlorophyll',
    field: { variable: 'chlorophyllMgM3' },
    unit: { symbol: 'mg/m³' },
    scale: { min: 0.03, max: 20, isLogarithmic: true },
    isForecast: false,
  },
  clarity: {
    id: 'clarity',
    name: 'Water Clarity',
    description: 'How far down you can see, estimated by satellite. Gaps are clouds.',
    sourceLabel: 'Estimate',
    tileLayer: 'clarity',
    field: { variable: 'visibilityFt' },
    unit: { quantity: 'depth' },
    scale: { min: 0, max: 120 },
    isForecast: false,
  },
};
