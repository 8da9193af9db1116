import type { Position } from './geo';

/**
 * `high` and `medium` are an agency's rating. `reported` is a published position with no rating.
 * `approximate` is rated low, or is published with little precision.
 */
export type PositionQuality = 'high' | 'medium' | 'reported' | 'approximate';

/** An absent field is unknown. */
export type Wreck = Position & {
  /** Unique across all wreck files, and unchanged when a file is generated again. */
  id: string;
  name?: string;
  /** The vessel type or, if that is unknown, the chart category. */
  type?: string;
  yearSunk?: number;
  /** Depth of water over the highest point of the wreck. */
  leastDepthFt?: number;
  seabedDepthFt?: number;
  positionQuality?: PositionQuality;
  /** The publishers of the facts, as shown to the user. */
  source: string;
  /** The pages against which a notable wreck was checked. */
  sourceUrls?: string[];
};

/** The content of each JSON file in `assets/wrecks/`. */
export type WreckFile = { wrecks: Wreck[] };
