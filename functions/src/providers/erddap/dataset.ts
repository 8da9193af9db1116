import type { TileLevel } from '@domain/conditions/keys';
import type { TileVariable } from '@domain/conditions/payloads';
import type { Bounds } from '@domain/geo';

export type DatasetField = {
  variable: TileVariable;
  /** Name of the variable in the dataset. */
  name: string;
  convertValue?: (sourceValue: number) => number;
};

type DatasetTiming =
  /** `horizonMs` is the length of a model run. `timeStride` selects 3-hour steps. */
  | { kind: 'forecast'; horizonMs: number; timeStride: number }
  /** An analysis has no gaps. An image has gaps under cloud, which earlier days fill. */
  | { kind: 'analysis' | 'image' };

/** An ERDDAP griddap dataset with the axes time, [depth or altitude], latitude and longitude. */
export type Dataset = DatasetTiming & {
  host: string;
  id: string;
  /** Shown to the user. Identifies the dataset of a stored tile, so it is unique in its layer. */
  source: string;
  fields: DatasetField[];
  /** Name of a GHRSST mask variable that flags land. */
  landMaskName?: string;
  hasVerticalAxis?: boolean;
  /** The outermost grid points. ERDDAP rejects a coordinate beyond them. */
  coverage: Bounds;
  /** Grid points lie at `offsetDeg` plus a multiple of `spacingDeg`. */
  spacingDeg: number;
  offsetDeg: number;
  strides: Record<TileLevel, number>;
  /** A dataset whose newest data is older than this is outdated, and the next one is tried. */
  maxAgeMs: number;
};
