export class TimeoutError extends Error {
  constructor(operation: string, timeoutMs: number) {
    super(`${operation} exceeded its timeout of ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` if `promise` is pending after `timeoutMs`. Does not cancel it. */
export function withTimeout<Result>(
  operation: string,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(operation, timeoutMs)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
