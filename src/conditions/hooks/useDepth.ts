import type { Position } from '@domain/geo';
import { useUnits } from '@/ui/hooks/useUnits';
import type { ConditionsRequest } from '../cache/conditionsState';
import { useCachedConditions, useConditions } from '../cache/useConditions';
import {
  calculateDepth,
  findRequiredDepthKey,
  formatApproximateDepth,
  listPositionDepthKeys,
  type Depth,
} from '../calculations/depth';

/** `text` is such as "about 62 ft". It and `depth` are absent on land and without data. */
type DepthResult = { depth?: Depth; text?: string; request: ConditionsRequest };

/** Downloads the tile at `position` unless the device has it. A saved coarse one serves meanwhile. */
export function useDepth(position: Position | undefined): DepthResult {
  const { units } = useUnits();
  const getEntry = useCachedConditions(position ? listPositionDepthKeys(position) : []);
  const request = useConditions(position && findRequiredDepthKey(position, getEntry));
  const depth = position && calculateDepth(position, getEntry);
  return { depth, text: depth && formatApproximateDepth(depth.depthFt, units), request };
}
