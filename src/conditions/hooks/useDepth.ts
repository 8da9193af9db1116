import type { Position } from '@domain/geo';
import { useUnits } from '@/ui/hooks/useUnits';
import type { ConditionsRequest } from '../cache/conditionsState';
import { useConditionsSet } from '../cache/useConditions';
import {
  calculateDepth,
  formatApproximateDepth,
  listPositionDepthKeys,
  type Depth,
} from '../calculations/depth';

/** `text` is such as "about 62 ft". It and `depth` are absent on land and without data. */
type DepthResult = { depth?: Depth; text?: string; request: ConditionsRequest };

/** Downloads the tiles at `position` unless the device has them. */
export function useDepth(position: Position | undefined): DepthResult {
  const { units } = useUnits();
  const request = useConditionsSet(position ? listPositionDepthKeys(position) : []);
  const depth = position && calculateDepth(position, request.getEntry);
  return { depth, text: depth && formatApproximateDepth(depth.depthFt, units), request };
}
