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
  const keys = position ? listPositionDepthKeys(position) : [];
  const getEntry = useCachedConditions(keys);
  const request = useConditions(position && findRequiredDepthKey(position, getEntry));
  // The coarse tile can have depths where the fine one fails, as it does if it has no value at all.
  useConditions(request.status === 'failed' ? keys.at(-1) : undefined);
  const depth = position && calculateDepth(position, getEntry);
  return { depth, text: depth && formatApproximateDepth(depth.depthFt, units), request };
}
