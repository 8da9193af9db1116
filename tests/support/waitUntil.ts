const POLL_INTERVAL_MS = 10;

/** Polls `predicate` in tests that render nothing. Screen tests use `waitFor`. */
export async function waitUntil(predicate, timeoutMs = 30_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await predicate())) {
    if (Date.now() > deadlineMs) throw new Error(`Still false after ${timeoutMs} ms: ${predicate}`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
