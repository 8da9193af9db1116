import { MINUTE_MS } from '../durations';

// The server's limit on one user's `refreshConditions` calls. The app paces bulk downloads by it.
export const RATE_WINDOW_MS = MINUTE_MS;
export const MAX_COST_PER_WINDOW = 12_000;

export const COST_PER_KEY = 1;

/** Added for each key that the server has to fetch from its provider. */
export const COST_PER_FETCH = 20;
