import {
  COST_PER_FETCH,
  COST_PER_KEY,
  MAX_COST_PER_WINDOW,
  RATE_WINDOW_MS,
} from '@domain/conditions/requestCost';
import type { Clock } from '@/services/system';

/** The app cannot determine which keys the server has cached, so it assumes none. */
export const FIRST_REQUEST_COST = COST_PER_KEY + COST_PER_FETCH;

// Together these are 85% of the server's limit, which leaves the rest for the open screens.
const BUCKET_CAPACITY = 0.25 * MAX_COST_PER_WINDOW;
const DRAIN_PER_MS = (0.6 * MAX_COST_PER_WINDOW) / RATE_WINDOW_MS;

/** A leaky bucket that estimates how much of the server's rate limit this device has used. */
export type RequestBudget = {
  addCost(cost: number): void;
  /** Reserves `cost` until the returned function is called. Returns null if over capacity. */
  reserveCost(cost: number): (() => void) | null;
};

export function createRequestBudget(clock: Clock): RequestBudget {
  let level = 0;
  let reservedCost = 0;
  let updatedAt = clock.getTimeMs();

  function drainBucket(): void {
    const nowMs = clock.getTimeMs();
    const elapsedMs = Math.max(nowMs - updatedAt, 0);
    level = Math.max(level - elapsedMs * DRAIN_PER_MS, 0);
    updatedAt = nowMs;
  }

  return {
    addCost(cost) {
      drainBucket();
      level += cost;
    },
    reserveCost(cost) {
      drainBucket();
      if (level + reservedCost + cost > BUCKET_CAPACITY) return null;
      reservedCost += cost;
      return () => {
        reservedCost -= cost;
      };
    },
  };
}
