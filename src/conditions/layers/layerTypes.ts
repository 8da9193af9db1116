import type { TileLayer } from '@domain/conditions/keys';
import type { Tile, TileVariable } from '@domain/conditions/payloads';
import type { Quantity, UnitSystem } from '@domain/units';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import type { ColorScale, LayerColors } from './palettes';
import type { GridLayer, LoadedTile } from './viewTiles';

/** The colored value: one variable, or the speed of a velocity. A direction adds arrows. */
export type LayerField =
  { variable: TileVariable; fromDegVariable?: TileVariable } | { velocity: 'wind' | 'current' };

/** Returns one unrounded palette index for each of `length` cells from `startIndex`. */
export type RowReader = (startIndex: number, length: number) => Float32Array;

/** Lets the user narrow a layer's scale. */
export type RangeControl = {
  label: string;
  limitLabels: Record<keyof ValueRange, string>;
  resetLabel: string;
  /** Lists the selectable limits in ascending order, in stored units. */
  listStops(defaultRange: ValueRange, units: UnitSystem): number[];
};

/** All that the map, the legend, the slider and the Layers sheet know about a layer. */
export type OceanLayer = {
  name: string;
  description: string;
  /** Precedes the source in the legend, where the name alone could be misread. */
  sourceLabel?: string;
  /** A `forecast` has 3-hour steps, an `image` has an age, and a `survey` has neither. */
  kind: 'forecast' | 'image' | 'survey';
  tileLayer: GridLayer;
  field: LayerField;
  /** A quantity follows the user's units. */
  unit: { quantity: Quantity } | { symbol: string };
  /** In stored units. */
  scale: ColorScale;
  colors: LayerColors;
  /** The picture in the Layers sheet. `shore` and `offshore` are positions on the ramp. */
  artwork: { shore: number; offshore: number; curvature: number; arrowDeg?: number };
  /** Replaces the range of `scale` with one that suits the values in view. */
  fitRange?(visibleRange: ValueRange, units: UnitSystem): ValueRange;
  rangeControl?: RangeControl;
  /** Continues an `image` layer into the coming days. */
  dailyForecast?: {
    tileLayer: TileLayer;
    calculateTile(imageTile: Tile, modelTile: Tile, timeMs: number): Tile | undefined;
  };
  /** Colors the cells by more than their own value. */
  createRowReader?(tile: Tile, scale: ColorScale): RowReader;
  /** Some missing cells are clouds, not land. */
  hasCloudGaps?: boolean;
  printsValues?: boolean;
  allowsBreaks?: boolean;
  showsCurrentStations?: boolean;
};

/** What the map shows. Only a `forecast` layer has a `timeMs`. */
export type LayerScene = {
  layer: OceanLayer;
  tiles: LoadedTile[];
  scale: ColorScale;
  timeMs?: number;
};
